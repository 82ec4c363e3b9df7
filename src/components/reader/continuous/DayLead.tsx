import type { ReactElement } from 'react';

import { jumpAtom } from '@/atoms/readerAtoms';
import { column } from '@/components/reader/writing/column';
import Lead from '@/components/reader/writing/Lead';
import useRowSpace from '@/hooks/reader/continuous/useRowSpace';
import type { IEntryWithPhotos } from '@/lib/types/diary/IEntry';
import { useReaderStore } from '@/providers/ReaderContext';
import { getLeadHeight } from '@/utils/reader/continuous/rowSizes';

/** Its height is known beforehand, so that the picture that opens the reader lands on its photo. */
const DayLead = ({ day }: { day: IEntryWithPhotos }): ReactElement => {
  const store = useReaderStore();
  const minHeight = getLeadHeight(day, useRowSpace());
  return (
    <Lead
      body={day.body}
      style={[column, { minHeight }]}
      onPress={() => store.set(jumpAtom, { date: day.date, offset: 0 })}
    />
  );
};

export default DayLead;
