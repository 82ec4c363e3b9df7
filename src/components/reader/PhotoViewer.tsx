import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';

import BarHeader from '@/components/headers/BarHeader';
import ThemeScope from '@/components/views/ThemeScope';
import { createPagerState } from '@/hooks/reader/pager/pagerState';
import useDismissal from '@/hooks/reader/pager/useDismissal';
import useEnlarged from '@/hooks/reader/pager/useEnlarged';
import useChrome from '@/hooks/reader/useChrome';
import useReaderScreen from '@/hooks/reader/useReaderScreen';
import useReaderThemes from '@/hooks/reader/useReaderThemes';
import useRouter from '@/hooks/useRouter';
import { BAR_HEIGHT } from '@/lib/constants/layout';
import { SWIPE_VEIL } from '@/lib/constants/reader';
import type { IPhotoPage } from '@/lib/types/reader/TPage';
import { formatDay } from '@/utils/formatUtils';
import { getPageName } from '@/utils/reader/pageNames';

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

/** Swipe mode's own zoom view, for a single photo. */
const PhotoViewer = ({ page }: { page: IPhotoPage }): ReactElement => {
  const router = useRouter();
  const isFocused = useIsFocused();
  const { top, side } = useReaderScreen();
  const chrome = useChrome();
  const [pager] = useState(() => createPagerState(chrome));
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
      <Backdrop chrome={chrome} />
      <ChromeLayer
        chrome={chrome}
        slide={-BAR_HEIGHT}
        style={{ ...HEADER, paddingTop: top, paddingHorizontal: side }}
      >
        <BarHeader
          leave="close"
          title={formatDay(page.day.date)}
          subtitle={getPageName(page)}
          onLeave={router.goBack}
        />
      </ChromeLayer>
      <PagerSurface pager={pager}>
        <Slide isInView pager={pager} index={0}>
          <PhotoSlide isEnlarged={enlarged === 0} page={page} pager={pager} index={0} />
        </Slide>
      </PagerSurface>
    </ThemeScope>
  );
};

export default PhotoViewer;
