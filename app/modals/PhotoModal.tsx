import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import PhotoViewer from '@/components/reader/PhotoViewer';
import UnwrittenDay from '@/components/reader/UnwrittenDay';
import useKeys from '@/hooks/reader/useKeys';
import useReaderWindow from '@/hooks/reader/useReaderWindow';
import { WORDING } from '@/lib/constants/wording';
import type { TRoutes } from '@/lib/types/TRoutes';
import { useToday } from '@/providers/ClockProvider';
import { getWeekId } from '@/utils/dateUtils';
import { createPages, findPlace } from '@/utils/reader/windowUtils';

const PhotoModal = ({
  route,
  navigation
}: StackScreenProps<TRoutes, 'Photo'>): ReactElement | null => {
  const { date, photoId, at } = route.params;
  const loaded = useReaderWindow(getWeekId(date));
  const today = useToday();
  useKeys({ Escape: navigation.goBack });

  const pages = loaded ? createPages(loaded, today) : [];
  const page = pages[findPlace(pages, { date, photoId })];
  if (page?.kind === 'photo' && page.photo.id === photoId)
    return <PhotoViewer page={page} at={at} />;
  return loaded ? <UnwrittenDay date={date} message={WORDING.reader.noSuchPhoto} /> : null;
};

export default PhotoModal;
