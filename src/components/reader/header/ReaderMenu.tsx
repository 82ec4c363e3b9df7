import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import DeletePrompt from '@/components/deletion/DeletePrompt';
import AppText from '@/components/text/AppText';
import Overlay from '@/components/views/Overlay';
import Row from '@/components/views/Row';
import useReaderThemes from '@/hooks/reader/useReaderThemes';
import useCopy from '@/hooks/useCopy';
import useRouter from '@/hooks/useRouter';
import { WORDING } from '@/lib/constants/wording';
import type { TPage } from '@/lib/types/reader/TPage';
import { useToday } from '@/providers/ClockProvider';
import { ThemeContext } from '@/providers/ThemeContext';
import { formatDayFrom } from '@/utils/formatUtils';

import ComfortRows from './ComfortRows';

interface IReaderMenuProps {
  page: TPage;
  onClose: () => void;
}

const words = WORDING.reader;

const LINKS = [
  { name: 'edit', screen: 'Editor' },
  { name: 'map', screen: 'DayMap' },
  { name: 'share', screen: 'ShareDay' }
] as const;

/** Comfort and Find, then, under its date, what can be done with the entry. A week's close is none. */
const ReaderMenu = ({ page, onClose }: IReaderMenuProps): ReactElement => {
  const router = useRouter();
  const today = useToday();
  const { paper } = useReaderThemes();
  const { outcome, handleCopy } = useCopy();
  const [isDeleting, setIsDeleting] = useState(false);

  const { date, body } = page.day;

  const leave = (go: () => void): void => {
    onClose();
    go();
  };

  return (
    <ThemeContext value={paper}>
      <Overlay label={words.menu} isUndimmed={!isDeleting} onClose={onClose}>
        {isDeleting ? (
          <DeletePrompt date={date} onClose={onClose} />
        ) : (
          <View className="pb-2">
            <ComfortRows />
            <Row
              icon="search"
              testID="reader-find"
              label={words.find}
              onPress={() => leave(() => router.push('Find'))}
            />
            {page.kind !== 'close' && (
              <View className="border-t border-line">
                <AppText role="heading" variant="subtitle" className="px-4 pt-3">
                  {formatDayFrom(date, today)}
                </AppText>
                {LINKS.map(({ name, screen }) => (
                  <Row
                    key={name}
                    icon={name}
                    testID={`reader-${name}`}
                    label={words[name]}
                    onPress={() => leave(() => router.navigate(screen, { date }))}
                  />
                ))}
                <Row
                  icon={outcome?.isCopied ? 'check' : 'copy'}
                  testID="reader-copy"
                  label={outcome?.message ?? words.copy}
                  onPress={() => handleCopy(body)}
                />
                <Row
                  icon="delete"
                  testID="reader-delete"
                  color="danger"
                  label={words.delete}
                  onPress={() => setIsDeleting(true)}
                />
              </View>
            )}
          </View>
        )}
      </Overlay>
    </ThemeContext>
  );
};

export default ReaderMenu;
