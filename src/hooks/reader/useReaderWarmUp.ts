import usePhotoPreparation from './usePhotoPreparation';
import useReaderWindow from './useReaderWindow';

/** Has a week's days and their first pictures at hand, so that a tap opens one without a read. */
const useReaderWarmUp = (weekId: string): void => {
  const pages = useReaderWindow(weekId)?.pages ?? [];
  usePhotoPreparation(pages.filter(({ block, day }) => block === 0 && day.date >= weekId));
};

export default useReaderWarmUp;
