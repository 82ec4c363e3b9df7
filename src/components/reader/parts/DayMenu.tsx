import { type ReactElement, useState } from 'react';

import Overlay from '@/components/views/Overlay';
import Prompt from '@/components/views/Prompt';
import Row from '@/components/views/Row';
import RowGroup from '@/components/views/RowGroup';
import useRouter from '@/hooks/useRouter';
import { WORDING } from '@/lib/constants/wording';
import type { IReaderDay } from '@/lib/types/reader/IReaderPage';
import { formatDay } from '@/utils/formatUtils';

import DeletePrompt from './DeletePrompt';

interface IDayMenuProps {
  day: IReaderDay;
  onClose: () => void;
}

const words = WORDING.reader;

const DayMenu = ({ day, onClose }: IDayMenuProps): ReactElement => {
  const router = useRouter();
  const [isDeleting, setIsDeleting] = useState(false);

  const handleOpen = (screen: 'Editor' | 'DayMap' | 'ShareDay'): void => {
    onClose();
    router.navigate(screen, { date: day.date });
  };

  return (
    <Overlay label={formatDay(day.date)} onClose={onClose}>
      {isDeleting ? (
        <DeletePrompt day={day} onClose={onClose} />
      ) : (
        <Prompt title={formatDay(day.date)}>
          <RowGroup>
            <Row
              icon="edit"
              testID="reader-edit"
              label={words.edit}
              note={words.editNote}
              onPress={() => handleOpen('Editor')}
            />
            <Row
              icon="map"
              testID="reader-map"
              label={words.map}
              onPress={() => handleOpen('DayMap')}
            />
            <Row
              icon="share"
              testID="reader-share"
              label={words.share}
              onPress={() => handleOpen('ShareDay')}
            />
            <Row
              icon="delete"
              testID="reader-delete"
              color="danger"
              label={words.delete}
              onPress={() => setIsDeleting(true)}
            />
          </RowGroup>
          <RowGroup>
            <Row icon="close" label={WORDING.common.close} onPress={onClose} />
          </RowGroup>
        </Prompt>
      )}
    </Overlay>
  );
};

export default DayMenu;
