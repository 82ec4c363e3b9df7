import { type ReactElement, useState } from 'react';

import DeletePrompt from '@/components/deletion/DeletePrompt';
import Overlay from '@/components/views/Overlay';
import Row from '@/components/views/Row';
import useReaderThemes from '@/hooks/reader/useReaderThemes';
import useRouter from '@/hooks/useRouter';
import { WORDING } from '@/lib/constants/wording';
import type { TPage } from '@/lib/types/reader/TPage';
import { ThemeContext } from '@/providers/ThemeContext';

import ComfortRows from './ComfortRows';
import EntryActions from './EntryActions';

interface IReaderMenuProps {
  page: TPage;
  onClose: () => void;
}

const words = WORDING.reader;

/** Comfort and Find, then what can be done with the entry. A week's close is none. */
const ReaderMenu = ({ page, onClose }: IReaderMenuProps): ReactElement => {
  const router = useRouter();
  const { paper } = useReaderThemes();
  const [isDeleting, setIsDeleting] = useState(false);

  const { date } = page.day;
  const photoId = page.kind === 'photo' ? page.photo.id : undefined;

  const leave = (go: () => void): void => {
    onClose();
    go();
  };

  return (
    <ThemeContext value={paper}>
      <Overlay
        label={isDeleting ? words.delete : words.menu}
        isUndimmed={!isDeleting}
        onClose={onClose}
      >
        {isDeleting ? (
          <DeletePrompt date={date} onClose={onClose} />
        ) : (
          <>
            <ComfortRows />
            <Row
              icon="search"
              testID="reader-find"
              label={words.find}
              onPress={() => leave(() => router.push('Find'))}
            />
            {page.kind !== 'close' && (
              <EntryActions
                entry={page.day}
                onOpen={(screen) =>
                  leave(() =>
                    screen === 'DayMap'
                      ? router.navigate(screen, { date, photoId })
                      : router.navigate(screen, { date })
                  )
                }
                onDelete={() => setIsDeleting(true)}
              />
            )}
          </>
        )}
      </Overlay>
    </ThemeContext>
  );
};

export default ReaderMenu;
