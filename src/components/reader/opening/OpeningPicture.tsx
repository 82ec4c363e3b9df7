import { type ReactElement, useEffect, useState } from 'react';
import { scheduleOnUI } from 'react-native-worklets';

import Picture from '@/components/reader/parts/Picture';
import MovingPhoto from '@/components/reader/swipe/MovingPhoto';
import { runAfterPaint } from '@/device/views/views';
import useRowSpace from '@/hooks/reader/continuous/useRowSpace';
import type { IOpening } from '@/hooks/reader/opening/opening';
import { setPageFrame } from '@/hooks/reader/pager/pagerState';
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
  opening: IOpening;
  cover: string;
  /** Both are missing until the day has been read. */
  start?: IStart | null;
  page?: TPage;
}

const UNKNOWN_SHAPE = { width: 1, height: 1, caption: '' };

/** The photo that the reader opens on, where it will lie. The cover stands in while there is none. */
const OpeningPicture = ({ opening, cover, start, page }: IOpeningPictureProps): ReactElement => {
  const screen = useReaderScreen();
  const space = useRowSpace();
  const [displayed, setDisplayed] = useState<string>();

  const { pager, openReader } = opening;
  const isPhoto = !!start && page?.kind === 'photo';
  const isSwiped = isPhoto && start.mode === 'swipe';
  const fileUri = isPhoto ? page.photo.fileUri : cover;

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

  // Any sooner, and drawing the reader would hold up the sharp picture.
  useEffect(() => {
    if (openReader && displayed === fileUri) runAfterPaint(openReader);
  }, [openReader, displayed, fileUri]);

  return (
    <MovingPhoto testID="reader-stage" pager={pager} index={0} layout={layout}>
      <Picture
        key={fileUri}
        fileUri={fileUri}
        detail="screen"
        onDisplay={() => setDisplayed(fileUri)}
      />
    </MovingPhoto>
  );
};

export default OpeningPicture;
