import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import ChromeLayer from '@/components/reader/parts/ChromeLayer';
import DayHeading from '@/components/reader/parts/DayHeading';
import { getStepProps } from '@/components/reader/parts/getStepProps';
import PhotoFacts from '@/components/reader/parts/PhotoFacts';
import Picture from '@/components/reader/parts/Picture';
import { turnBy } from '@/hooks/reader/pager/pageMotion';
import type { IPagerState } from '@/hooks/reader/pager/pagerState';
import usePageFrame from '@/hooks/reader/pager/usePageFrame';
import type { IPhoto } from '@/lib/types/diary/IPhoto';
import type { IReaderPage } from '@/lib/types/reader/IReaderPage';
import { describePhoto } from '@/utils/reader/pageUtils';
import { isBlank } from '@/utils/textUtils';

import Caption from './Caption';

interface IPhotoSlideProps {
  page: IReaderPage;
  photo: IPhoto;
  pager: IPagerState;
  index: number;
  hasAllPixels: boolean;
}

const DETAILS = { paddingHorizontal: 16, paddingBottom: 8 };
const PULL_SHRINK = 1 / 1500;

/** A photo, whole, in the room that its details leave. */
const PhotoSlide = ({
  page,
  photo,
  pager,
  index,
  hasAllPixels
}: IPhotoSlideProps): ReactElement => {
  const handleLayout = usePageFrame(pager, index, photo);
  const { zoomedIndex, scale, x, y, chrome } = pager;
  const { pull } = chrome;

  const motion = useAnimatedStyle(() => {
    const isMine = zoomedIndex.get() === index;
    return {
      transform: [
        { translateX: isMine ? x.get() : 0 },
        { translateY: (isMine ? y.get() : 0) + pull.get() },
        { scale: (isMine ? scale.get() : 1) * (1 - pull.get() * PULL_SHRINK) }
      ]
    };
  });

  return (
    <>
      <Animated.View
        accessible
        role="img"
        aria-label={describePhoto(page, photo)}
        testID={`reader-photo-${photo.id}`}
        style={[{ flex: 1 }, motion]}
        onLayout={handleLayout}
        {...getStepProps((step) => scheduleOnUI(turnBy, pager, step))}
      >
        <Picture fileUri={photo.fileUri} detail={hasAllPixels ? 'all' : 'screen'} />
      </Animated.View>
      <ChromeLayer chrome={chrome} slide={40} style={DETAILS}>
        {page.block === 0 && (
          <View className="flex-row pt-2">
            <DayHeading page={page} />
          </View>
        )}
        <PhotoFacts date={page.day.date} photo={photo} />
        {!isBlank(photo.caption) && <Caption text={photo.caption} />}
      </ChromeLayer>
    </>
  );
};

export default memo(PhotoSlide);
