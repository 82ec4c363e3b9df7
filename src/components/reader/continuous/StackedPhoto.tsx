import type { ReactElement } from 'react';
import { type GestureResponderEvent, useWindowDimensions } from 'react-native';

import Tappable from '@/components/buttons/Tappable';
import Picture from '@/components/reader/parts/Picture';
import useReaderWidth from '@/hooks/reader/useReaderWidth';
import useRouter from '@/hooks/useRouter';
import type { IPhotoPage } from '@/lib/types/reader/TPage';
import { getPhotoSize } from '@/utils/reader/continuous/rowSizes';
import { describePhoto } from '@/utils/reader/pageNames';
import { isLongCaption } from '@/utils/reader/paragraphUtils';

import Panorama from './Panorama';
import StackedCaption from './StackedCaption';

interface IStackedPhotoProps {
  page: IPhotoPage;
  isSharp: boolean;
}

type TTap = Partial<Record<'locationX' | 'locationY' | 'offsetX' | 'offsetY', number>>;

// A finger that lands to scroll must not dim the photo. A phone and a browser name this differently.
const LATE_PRESS = { unstable_pressDelay: 120, delayPressIn: 120 };

/** Its height comes from the stored size, so loading moves nothing. */
const StackedPhoto = ({ page, isSharp }: IStackedPhotoProps): ReactElement => {
  const router = useRouter();
  const screen = { width: useReaderWidth(), height: useWindowDimensions().height };
  const { day, photo } = page;
  const size = getPhotoSize(photo, screen);

  const handlePress = (event?: GestureResponderEvent): void => {
    // A phone's touch has a location, a browser's click an offset, and a key's press neither.
    const tap: TTap = event?.nativeEvent ?? {};
    const [x, y] = [tap.locationX ?? tap.offsetX ?? 0, tap.locationY ?? tap.offsetY ?? 0];
    const at = size.height > size.width ? y / size.height : x / size.width;
    router.navigate('Photo', { date: day.date, photoId: photo.id, at });
  };

  const picture = (
    <Tappable
      aria-label={describePhoto(page)}
      testID={`reader-photo-${photo.id}`}
      {...LATE_PRESS}
      style={[size, { alignSelf: 'center' }]}
      onPress={handlePress}
    >
      <Picture fileUri={photo.fileUri} detail={isSharp ? 'screen' : 'thumbnail'} />
    </Tappable>
  );

  return (
    <>
      {size.width > screen.width ? <Panorama>{picture}</Panorama> : picture}
      {!isLongCaption(photo.caption) && <StackedCaption page={page} text={photo.caption} />}
    </>
  );
};

export default StackedPhoto;
