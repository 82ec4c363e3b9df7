import { memo, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { getBookmarkAtom, moveAtom, pageAtom } from '@/atoms/readerAtoms';
import WritingSheet from '@/components/reader/writing/WritingSheet';
import ThemeScope from '@/components/views/ThemeScope';
import type { IPagerState } from '@/hooks/reader/pager/pagerState';
import usePageFrame from '@/hooks/reader/pager/usePageFrame';
import useReaderScreen from '@/hooks/reader/useReaderScreen';
import useReaderThemes from '@/hooks/reader/useReaderThemes';
import { MAX_MEASURE, SWIPE_HEADER_HEIGHT, TEXT_MARGIN } from '@/lib/constants/reader';
import type { IPosition } from '@/lib/types/reader/IPosition';
import type { IWritingPage } from '@/lib/types/reader/TPage';
import { useReaderStore } from '@/providers/ReaderContext';

import Onward from './Onward';

interface IWritingSlideProps {
  page: IWritingPage;
  pager: IPagerState;
  index: number;
  isInView: boolean;
}

const MARGIN = 10;

/** A day's writing on a sheet of the theme's paper, from the line that was last read in it. */
const WritingSlide = ({ page, pager, index, isInView }: IWritingSlideProps): ReactElement => {
  const store = useReaderStore();
  const screen = useReaderScreen();
  const { paper } = useReaderThemes();
  const handleLayout = usePageFrame(pager, index);
  const [start] = useState(() => store.get(getBookmarkAtom)(page));

  const width = Math.min(screen.width - (screen.side + MARGIN) * 2, MAX_MEASURE + TEXT_MARGIN * 2);

  const handleMove = (position: IPosition, isEndInView: boolean): void => {
    // It may still be coasting after it has been turned away from.
    if (store.get(pageAtom)?.key === page.key) store.set(moveAtom, position, { isEndInView });
  };

  return (
    <ThemeScope theme={paper} className="flex-1 self-center" style={{ width }}>
      <View
        className="flex-1 rounded-t-xl bg-surface pt-3"
        style={{ marginTop: screen.top + SWIPE_HEADER_HEIGHT }}
      >
        <WritingSheet page={page} start={start} isInView={isInView} onMove={handleMove} />
      </View>
      <View
        className="-mt-px min-h-3 rounded-b-xl bg-surface"
        style={{ marginBottom: Math.max(screen.bottom, MARGIN) }}
        onLayout={handleLayout}
      >
        <Onward page={page} pager={pager} index={index} />
      </View>
    </ThemeScope>
  );
};

export default memo(WritingSlide);
