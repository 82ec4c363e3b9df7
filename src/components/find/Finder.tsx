import { type ReactElement, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import AppText from '@/components/text/AppText';
import useMemories from '@/hooks/find/useMemories';
import useSearch, { type ISearch } from '@/hooks/find/useSearch';
import { WORDING } from '@/lib/constants/wording';

import FindBar from './parts/FindBar';
import Memories from './parts/Memories';
import Results from './parts/Results';

interface IFinderProps {
  /** Without it, a month opens in the reader. */
  onTurnCalendar?: (date: string) => void;
}

const words = WORDING.find;

const formatStatus = ({ days, months, reading, isWhole }: ISearch): string => {
  if (!isWhole) return words.searching;
  const counts = [
    months.length > 0 && words.foundMonths(months.length),
    days.length > 0 && words.found[reading](days.length)
  ];
  return counts.filter(Boolean).join(' · ') || words.nothingFound;
};

/** The content of the Find sheet: a field, over what it finds or the diary's months. */
const Finder = ({ onTurnCalendar }: IFinderProps): ReactElement => {
  const [typed, setTyped] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  // First, so that the months are read before the index is begun.
  const memories = useMemories();
  const search = useSearch(typed, isFocused, memories?.months);

  const status = search ? formatStatus(search) : '';

  return (
    <>
      <FindBar
        hasText={typed !== ''}
        isFocused={isFocused}
        onFocusChange={setIsFocused}
        onChange={setTyped}
        onSubmit={() => AccessibilityInfo.announceForAccessibility(status)}
      />
      <View role="status" aria-live="polite">
        {search && (
          <AppText testID="find-status" variant="subtitle" maxScale={1.5} className="px-4 pb-2">
            {status}
          </AppText>
        )}
      </View>
      {search && <Results search={search} onTurnCalendar={onTurnCalendar} />}
      {!search && memories && <Memories {...memories} onTurnCalendar={onTurnCalendar} />}
    </>
  );
};

export default Finder;
