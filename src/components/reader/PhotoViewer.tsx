import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';

import BarHeader from '@/components/headers/BarHeader';
import ThemeScope from '@/components/views/ThemeScope';
import { createPagerState } from '@/hooks/reader/pager/pagerState';
import useDismissal from '@/hooks/reader/pager/useDismissal';
import useEnlarged from '@/hooks/reader/pager/useEnlarged';
import { createTransition } from '@/hooks/reader/transition';
import useChrome from '@/hooks/reader/useChrome';
import useReaderScreen from '@/hooks/reader/useReaderScreen';
import useReaderThemes from '@/hooks/reader/useReaderThemes';
import useRouter from '@/hooks/useRouter';
import { BAR_HEIGHT } from '@/lib/constants/layout';
import { SWIPE_VEIL } from '@/lib/constants/reader';
import type { IPhotoPage } from '@/lib/types/reader/TPage';
import { formatDay } from '@/utils/formatUtils';
import { getPageName } from '@/utils/reader/pageNames';
import { getSwipeLayout, isLongPicture } from '@/utils/reader/photoLayout';
import { getZoomAt } from '@/utils/reader/zoomUtils';

import Backdrop from './parts/Backdrop';
import ChromeLayer from './parts/ChromeLayer';
import PagerSurface from './swipe/PagerSurface';
import PhotoSlide from './swipe/PhotoSlide';
import Slide from './swipe/Slide';

const HEADER = {
  position: 'absolute',
  top: 0,
  left: 0,
  right: 0,
  zIndex: 1,
  backgroundColor: SWIPE_VEIL
} as const;

/** Swipe mode's own zoom view, for a single photo. A long one opens enlarged `at` the part that was tapped. */
const PhotoViewer = ({ page, at = NaN }: { page: IPhotoPage; at?: number }): ReactElement => {
  const router = useRouter();
  const isFocused = useIsFocused();
  const screen = useReaderScreen();
  const chrome = useChrome();
  const [pager] = useState(() => {
    const layout = getSwipeLayout(page.photo, screen);
    const isEnlarged = isLongPicture(layout) && Number.isFinite(at);
    return createPagerState(
      chrome,
      createTransition(),
      isEnlarged ? getZoomAt(layout, screen, at) : undefined
    );
  });
  const enlarged = useEnlarged(pager);
  useDismissal(pager, router.goBack);

  return (
    <ThemeScope
      theme={useReaderThemes().swipe}
      testID="reader-zoom"
      className="flex-1 overflow-hidden"
      onAccessibilityEscape={router.goBack}
    >
      {isFocused && <StatusBar style="light" />}
      <Backdrop transition={pager.transition} />
      <ChromeLayer
        chrome={chrome}
        slide={-BAR_HEIGHT}
        style={{ ...HEADER, paddingTop: screen.top, paddingHorizontal: screen.side }}
      >
        <BarHeader
          leave="close"
          title={formatDay(page.day.date)}
          subtitle={getPageName(page)}
          onLeave={router.goBack}
        />
      </ChromeLayer>
      <PagerSurface pager={pager}>
        <Slide isInView pager={pager} index={0} width={screen.width}>
          <PhotoSlide isEnlarged={enlarged === 0} page={page} pager={pager} index={0} />
        </Slide>
      </PagerSurface>
    </ThemeScope>
  );
};

export default PhotoViewer;
