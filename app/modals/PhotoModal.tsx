import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import PhotoViewer from '@/components/reader/PhotoViewer';
import UnwrittenDay from '@/components/reader/UnwrittenDay';
import useKeys from '@/hooks/reader/useKeys';
import useReaderWindow from '@/hooks/reader/useReaderWindow';
import { WORDING } from '@/lib/constants/wording';
import type { TRoutes } from '@/lib/types/TRoutes';
import { getWeekId } from '@/utils/dateUtils';

const PhotoModal = ({
  route,
  navigation
}: StackScreenProps<TRoutes, 'Photo'>): ReactElement | null => {
  const { date, photoId } = route.params;
  const loaded = useReaderWindow(getWeekId(date));
  useKeys({ Escape: navigation.goBack });

  const page = loaded?.pages.find(({ photo }) => photo?.id === photoId);
  if (page?.photo) return <PhotoViewer page={page} photo={page.photo} />;
  return loaded ? <UnwrittenDay date={date} message={WORDING.reader.noSuchPhoto} /> : null;
};

export default PhotoModal;
