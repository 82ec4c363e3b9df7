import { useQuery } from '@tanstack/react-query';

import type { IStory } from '@/lib/types/share/IStory';
import { createStories } from '@/operations/createStories';
import { useServices } from '@/providers/ServicesProvider';

/** The written days of a range, ready for cards, each with at most `photoCount` photos. */
const useStories = (from: string, to: string, photoCount: number): IStory[] | undefined => {
  const services = useServices();
  return useQuery({
    queryKey: ['diary', 'stories', from, to, photoCount],
    queryFn: () => createStories(services, from, to, photoCount),
    throwOnError: true
  }).data;
};

export default useStories;
