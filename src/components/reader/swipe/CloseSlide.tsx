import { memo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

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

const CENTERED = {
  flexGrow: 1,
  alignItems: 'center',
  justifyContent: 'center',
  paddingTop: SWIPE_HEADER_HEIGHT
} as const;

/** The week's close, as a card in the middle of the stage. Sideways, large text makes it scroll. */
const CloseSlide = ({ page, pager, index }: ICloseSlideProps): ReactElement => {
  const { paper } = useReaderThemes();
  const handleLayout = usePageFrame(pager, index);
  return (
    <ScrollView className="touch-pan-y" contentContainerStyle={CENTERED}>
      <View className="w-full" style={{ maxWidth: MAX_COLUMN_WIDTH }} onLayout={handleLayout}>
        <ThemeScope theme={paper} className="px-4">
          <WeekClose page={page} />
        </ThemeScope>
        <Onward page={page} pager={pager} index={index} />
      </View>
    </ScrollView>
  );
};

export default memo(CloseSlide);
