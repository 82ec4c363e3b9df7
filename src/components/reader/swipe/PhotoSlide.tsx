import { memo, type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';

import Tappable from '@/components/buttons/Tappable';
import ChromeLayer from '@/components/reader/parts/ChromeLayer';
import PhotoFacts from '@/components/reader/parts/PhotoFacts';
import Picture from '@/components/reader/parts/Picture';
import AppText from '@/components/text/AppText';
import usePageFrame from '@/hooks/reader/pager/usePageFrame';
import { placePhoto, toggleZoom } from '@/hooks/reader/pager/zoomMotion';
import useReaderScreen from '@/hooks/reader/useReaderScreen';
import { PHOTO_SIZE } from '@/lib/constants/limits';
import { SWIPE_VEIL } from '@/lib/constants/reader';
import { WORDING } from '@/lib/constants/wording';
import type { IPhotoPage } from '@/lib/types/reader/TPage';
import { describePhoto } from '@/utils/reader/pageNames';
import {
  getFoldedLines,
  getHeaderBottom,
  getPageLayout,
  getSwipeLayout,
  isLongPicture,
  isSideways
} from '@/utils/reader/photoLayout';
import { isBlank } from '@/utils/textUtils';

import Caption from './Caption';
import type { ISlideProps } from './ISlideProps';
import MovingPhoto from './MovingPhoto';
import PhotoWords from './PhotoWords';

interface IPhotoSlideProps extends ISlideProps<IPhotoPage> {
  isEnlarged: boolean;
  /** A day's first photo has the day's words under it, but not in the zoom view. */
  hasWords?: boolean;
}

const words = WORDING.reader;

/** A photo, whole, with its details directly under it. What has no room there rises over it. */
const PhotoSlide = ({
  page,
  pager,
  index,
  isEnlarged,
  hasWords
}: IPhotoSlideProps): ReactElement => {
  const screen = useReaderScreen();
  const handleLayout = usePageFrame(pager, index);

  const { photo } = page;
  // An import may bring a picture past the limits that a phone's bitmaps set.
  const isOversize =
    photo.width * photo.height > PHOTO_SIZE.maxPixels ||
    Math.max(photo.width, photo.height) > PHOTO_SIZE.maxEdge;
  const zoomDetail = isOversize ? 'closeUp' : 'all';
  const layout = hasWords ? getPageLayout(page, screen) : getSwipeLayout(photo, screen);
  const photoBottom = (screen.height + layout.height * layout.tuck.scale) / 2 + layout.tuck.y;
  const isBeside = hasWords && isSideways(screen);

  useEffect(() => scheduleOnUI(placePhoto, pager, index, layout), [pager, index, layout]);

  return (
    <>
      <MovingPhoto
        accessible
        role="img"
        aria-label={describePhoto(page)}
        testID={`reader-photo-${photo.id}`}
        pager={pager}
        index={index}
        layout={layout}
      >
        <Picture fileUri={photo.fileUri} detail={isEnlarged ? zoomDetail : 'screen'} />
      </MovingPhoto>
      <ChromeLayer chrome={pager.chrome} slide={60} style={StyleSheet.absoluteFill}>
        <View pointerEvents="none" style={{ height: photoBottom, flexShrink: 1 }} />
        <View
          style={{
            backgroundColor: SWIPE_VEIL,
            maxHeight: screen.height - getHeaderBottom(screen) - screen.bottom,
            paddingLeft: isBeside ? 0 : screen.side,
            paddingRight: screen.side,
            marginLeft: isBeside ? '50%' : 0,
            marginBottom: screen.bottom
          }}
          onLayout={handleLayout}
        >
          <View className="shrink px-4">
            {!isBlank(photo.caption) && (
              <Caption text={photo.caption} lines={getFoldedLines(screen)} />
            )}
            <View className="flex-row flex-wrap items-center justify-between gap-x-4">
              <PhotoFacts date={page.day.date} photo={photo} />
              {page.isDiaryStart && (
                <AppText variant="note" maxScale={1.3}>
                  {words.start}
                </AppText>
              )}
              {isLongPicture(photo) && (
                <Tappable
                  testID="reader-enlarge"
                  className="min-h-11 min-w-11 justify-center"
                  // From the top left corner, where a long picture begins.
                  onPress={() => scheduleOnUI(toggleZoom, pager, 0, 0)}
                >
                  <AppText variant="strong" maxScale={1.5}>
                    {isEnlarged ? words.showWhole : words.enlarge}
                  </AppText>
                </Tappable>
              )}
            </View>
          </View>
          {hasWords && <PhotoWords page={page} pager={pager} index={index} />}
        </View>
      </ChromeLayer>
    </>
  );
};

export default memo(PhotoSlide);
