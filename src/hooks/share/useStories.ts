import useDiaryQuery from '@/hooks/useDiaryQuery';
import type { IStory } from '@/lib/types/share/IStory';
import { createStory } from '@/operations/createStory';
import { useServices } from '@/providers/ServicesProvider';
import { getEntriesBetween } from '@/storage/entriesStorage';

/** The written days of a range, ready for cards, each with at most `photoCount` photos. */
const useStories = (from: string, to: string, photoCount: number): IStory[] | undefined => {
  const { photoFiles } = useServices().device;
  return useDiaryQuery(['stories', from, to, photoCount], async (sql) => {
    const entries = await getEntriesBetween(sql, from, to);
    return Promise.all(entries.map((entry) => createStory(photoFiles, entry, photoCount)));
  });
};

export default useStories;
