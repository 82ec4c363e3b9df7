import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import BarHeader from '@/components/headers/BarHeader';
import { createChrome } from '@/hooks/reader/chrome';
import usePager from '@/hooks/reader/pager/usePager';
import useRouter from '@/hooks/useRouter';
import { BAR_HEIGHT } from '@/lib/constants/layout';
import type { IPhoto } from '@/lib/types/diary/IPhoto';
import type { IReaderPage } from '@/lib/types/reader/IReaderPage';
import { formatDay } from '@/utils/formatUtils';
import { getPageName } from '@/utils/reader/pageUtils';

import Backdrop from './parts/Backdrop';
import ChromeLayer from './parts/ChromeLayer';
import PagerSurface from './swipe/PagerSurface';
import PhotoSlide from './swipe/PhotoSlide';
import Slide from './swipe/Slide';

interface IPhotoViewerProps {
  page: IReaderPage;
  photo: IPhoto;
}

/** Swipe mode's own zoom view, for a single photo. */
const PhotoViewer = ({ page, photo }: IPhotoViewerProps): ReactElement => {
  const router = useRouter();
  const { top } = useSafeAreaInsets();
  const [chrome] = useState(createChrome);
  const { pager, gesture, handleLayout } = usePager(chrome);
  return (
    <View testID="reader-zoom" className="flex-1 overflow-hidden">
      <Backdrop chrome={chrome} />
      <PagerSurface pager={pager} gesture={gesture} onLayout={handleLayout}>
        <Slide isInView pager={pager} index={0}>
          <PhotoSlide hasAllPixels page={page} photo={photo} pager={pager} index={0} />
        </Slide>
      </PagerSurface>
      <ChromeLayer
        chrome={chrome}
        slide={-BAR_HEIGHT}
        style={{ position: 'absolute', top, left: 0, right: 0 }}
      >
        <BarHeader
          leave="close"
          title={formatDay(page.day.date)}
          subtitle={getPageName(page)}
          onLeave={router.goBack}
        />
      </ChromeLayer>
    </View>
  );
};

export default PhotoViewer;
