import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import WeekClose from '@/components/reader/weekClose/WeekClose';
import ThemeScope from '@/components/views/ThemeScope';
import type { IPagerState } from '@/hooks/reader/pager/pagerState';
import usePageFrame from '@/hooks/reader/pager/usePageFrame';
import useReaderThemes from '@/hooks/reader/useReaderThemes';
import { MAX_COLUMN_WIDTH } from '@/lib/constants/layout';
import { SWIPE_HEADER_HEIGHT } from '@/lib/constants/reader';
import type { IClosePage } from '@/lib/types/reader/TPage';

import Onward from './Onward';

interface ICloseSlideProps {
  page: IClosePage;
  pager: IPagerState;
  index: number;
}

/** The week's close, as a card in the middle of the stage. */
const CloseSlide = ({ page, pager, index }: ICloseSlideProps): ReactElement => {
  const { paper } = useReaderThemes();
  const handleLayout = usePageFrame(pager, index);
  return (
    <View
      className="flex-1 items-center justify-center"
      style={{ paddingTop: SWIPE_HEADER_HEIGHT }}
    >
      <View className="w-full" style={{ maxWidth: MAX_COLUMN_WIDTH }} onLayout={handleLayout}>
        <ThemeScope theme={paper} className="px-4">
          <WeekClose page={page} />
        </ThemeScope>
        <Onward page={page} pager={pager} index={index} />
      </View>
    </View>
  );
};

export default memo(CloseSlide);
