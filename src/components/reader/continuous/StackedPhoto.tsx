import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import Tappable from '@/components/buttons/Tappable';
import PhotoFacts from '@/components/reader/parts/PhotoFacts';
import Picture from '@/components/reader/parts/Picture';
import { column } from '@/components/reader/writing/column';
import Passage from '@/components/reader/writing/Passage';
import useReaderWidth from '@/hooks/reader/useReaderWidth';
import useRouter from '@/hooks/useRouter';
import type { IPhotoPage } from '@/lib/types/reader/TPage';
import { getPhotoSize } from '@/utils/reader/continuous/rowSizes';
import { describePhoto } from '@/utils/reader/pageNames';
import { isBlank } from '@/utils/textUtils';

import Panorama from './Panorama';

interface IStackedPhotoProps {
  page: IPhotoPage;
  isSharp: boolean;
}

/** Its height comes from the stored size, so loading moves nothing. */
const StackedPhoto = ({ page, isSharp }: IStackedPhotoProps): ReactElement => {
  const router = useRouter();
  const screen = { width: useReaderWidth(), height: useWindowDimensions().height };
  const { day, photo } = page;
  const size = getPhotoSize(photo, screen);

  const picture = (
    <Tappable
      aria-label={describePhoto(page)}
      testID={`reader-photo-${photo.id}`}
      unstable_pressDelay={120}
      style={[size, { alignSelf: 'center' }]}
      onPress={() => router.navigate('Photo', { date: day.date, photoId: photo.id })}
    >
      <Picture fileUri={photo.fileUri} detail={isSharp ? 'screen' : 'thumbnail'} />
    </Tappable>
  );

  return (
    <>
      {size.width > screen.width ? <Panorama>{picture}</Panorama> : picture}
      <View className="pb-2" style={column}>
        {!isBlank(photo.caption) && (
          <Passage selectable variant="caption" text={photo.caption} className="-mb-2 pt-3" />
        )}
        <PhotoFacts date={day.date} photo={photo} />
      </View>
    </>
  );
};

export default StackedPhoto;
