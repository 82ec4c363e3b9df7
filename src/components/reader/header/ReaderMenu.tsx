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

/** The reader's settings and Find, then what can be done with the day. A week's close has no such row. */
const ReaderMenu = ({ page, onClose }: IReaderMenuProps): ReactElement => {
  const router = useRouter();
  const { paper } = useReaderThemes();
  const [isDeleting, setIsDeleting] = useState(false);

  const handleFind = (): void => {
    onClose();
    router.push('Find');
  };

  return (
    <ThemeContext value={paper}>
      <Overlay
        label={isDeleting ? words.delete : words.menu}
        isUndimmed={!isDeleting}
        onClose={onClose}
      >
        {isDeleting ? (
          <DeletePrompt date={page.day.date} onClose={onClose} />
        ) : (
          <>
            <ComfortRows />
            <Row icon="search" testID="reader-find" label={words.find} onPress={handleFind} />
            {page.kind !== 'close' && (
              <EntryActions page={page} onClose={onClose} onDelete={() => setIsDeleting(true)} />
            )}
          </>
        )}
      </Overlay>
    </ThemeContext>
  );
};

export default ReaderMenu;
