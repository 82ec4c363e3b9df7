import type { ReactElement } from 'react';

import DatePrompt from '@/components/deletion/DeletePrompt';
import type { IReaderDay } from '@/lib/types/reader/IReaderPage';

const DeletePrompt = ({ day, onClose }: { day: IReaderDay; onClose: () => void }): ReactElement => (
  <DatePrompt date={day.date} onClose={onClose} />
);

export default DeletePrompt;
