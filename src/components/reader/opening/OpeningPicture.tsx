import { type ReactElement, useEffect } from 'react';
import { scheduleOnUI } from 'react-native-worklets';

import Picture from '@/components/reader/parts/Picture';
import MovingPhoto from '@/components/reader/swipe/MovingPhoto';
import useRowSpace from '@/hooks/reader/continuous/useRowSpace';
import { type IPagerState, setPageFrame } from '@/hooks/reader/pager/pagerState';
import useReaderScreen from '@/hooks/reader/useReaderScreen';
import type { IStart } from '@/hooks/reader/useStart';
import type { TPage } from '@/lib/types/reader/TPage';
import {
  getPageLayout,
  getStackedLayout,
  getSwipeLayout,
  type IPhotoLayout
} from '@/utils/reader/photoLayout';

interface IOpeningPictureProps {
  pager: IPagerState;
  fileUri: string;
  /** Both are missing until the day has been read. */
  start?: IStart | null;
  page?: TPage;
  onDisplay: (fileUri: string) => void;
}

const UNKNOWN_SHAPE = { width: 1, height: 1, caption: '' };

/** The stage's picture, where the reader will have it. */
const OpeningPicture = ({
  pager,
  fileUri,
  start,
  page,
  onDisplay
}: IOpeningPictureProps): ReactElement => {
  const screen = useReaderScreen();
  const space = useRowSpace();

  const isPhoto = !!start && page?.kind === 'photo';
  const isSwiped = isPhoto && start.mode === 'swipe';

  const getLayout = (): IPhotoLayout => {
    if (isSwiped) return getPageLayout(page, screen);
    if (isPhoto) return getStackedLayout(page, start.position, { ...screen, ...space });
    return getSwipeLayout(page?.day.photos.find(({ isCover }) => isCover) ?? UNKNOWN_SHAPE, screen);
  };
  const layout = getLayout();

  // Only swipe mode's photo can be pinched or pulled. Over any other, a finger scrolls.
  useEffect(
    () => scheduleOnUI(setPageFrame, pager, 0, { photo: isSwiped ? layout : undefined }),
    [pager, isSwiped, layout]
  );

  return (
    <MovingPhoto testID="reader-stage" pager={pager} index={0} layout={layout}>
      <Picture
        key={fileUri}
        fileUri={fileUri}
        detail="screen"
        onDisplay={() => onDisplay(fileUri)}
      />
    </MovingPhoto>
  );
};

export default OpeningPicture;
