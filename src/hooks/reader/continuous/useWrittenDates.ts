import useDiaryQuery from '@/hooks/useDiaryQuery';
import { getWrittenDates } from '@/storage/readerStorage';

/** Every written day, in order. Empty while it loads. */
const useWrittenDates = (): string[] =>
  useDiaryQuery(['writtenDates'], getWrittenDates, { structuralSharing: false }) ?? [];

export default useWrittenDates;
