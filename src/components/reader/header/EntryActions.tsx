import type { ReactElement } from 'react';
import { View } from 'react-native';

import Tappable from '@/components/buttons/Tappable';
import Glyph from '@/components/icons/Glyph';
import AppText from '@/components/text/AppText';
import useCopy from '@/hooks/useCopy';
import { WORDING } from '@/lib/constants/wording';
import type { IEntry } from '@/lib/types/diary/IEntry';
import { useToday } from '@/providers/ClockProvider';
import { formatDayFrom } from '@/utils/formatUtils';

interface IEntryActionsProps {
  entry: IEntry;
  onOpen: (screen: 'Editor' | 'DayMap' | 'ShareDay') => void;
  onDelete: () => void;
}

/** What can be done with an entry, under its date. One row, so that the page shows above the menu. */
const EntryActions = ({ entry, onOpen, onDelete }: IEntryActionsProps): ReactElement => {
  const today = useToday();
  const { outcome, handleCopy } = useCopy();

  const actions = [
    ['edit', () => onOpen('Editor')],
    ['map', () => onOpen('DayMap')],
    ['share', () => onOpen('ShareDay')],
    ['copy', () => handleCopy(entry.body)],
    ['delete', onDelete]
  ] as const;

  return (
    <View className="mt-1 border-t border-line pb-1">
      <View className="flex-row flex-wrap justify-between gap-x-4 px-4 pt-3">
        <AppText role="heading" variant="subtitle">
          {formatDayFrom(entry.date, today)}
        </AppText>
        {outcome && (
          <AppText variant="subtitle" color={outcome.isCopied ? 'accent' : 'danger'}>
            {outcome.message}
          </AppText>
        )}
      </View>
      <View className="flex-row px-1">
        {actions.map(([name, handlePress]) => (
          <Tappable
            key={name}
            testID={`reader-${name}`}
            className="flex-1 items-center gap-1 py-3"
            onPress={handlePress}
          >
            <Glyph name={name} color={name === 'delete' ? 'danger' : 'accent'} />
            <AppText
              variant="note"
              maxScale={1.3}
              className="text-center"
              color={name === 'delete' ? 'danger' : 'ink'}
            >
              {WORDING.reader[name]}
            </AppText>
          </Tappable>
        ))}
      </View>
    </View>
  );
};

export default EntryActions;
