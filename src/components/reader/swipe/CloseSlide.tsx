import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import WeekClose from '@/components/reader/weekClose/WeekClose';
import ThemeScope from '@/components/views/ThemeScope';
import usePageFrame from '@/hooks/reader/pager/usePageFrame';
import useReaderScreen from '@/hooks/reader/useReaderScreen';
import useReaderThemes from '@/hooks/reader/useReaderThemes';
import { BAR_HEIGHT, MAX_COLUMN_WIDTH } from '@/lib/constants/layout';
import { EDGE_SHARE } from '@/lib/constants/reader';
import type { IClosePage } from '@/lib/types/reader/TPage';

import type { ISlideProps } from './ISlideProps';
import Onward from './Onward';

const CARD = { isCard: true, paperHeight: Infinity };
const CENTERED = { flex: 1, alignItems: 'center', justifyContent: 'center' } as const;

/** The week's close, as a card that turns and is pulled down like a photo. */
const CloseSlide = ({ page, pager, index }: ISlideProps<IClosePage>): ReactElement => {
  const { paper } = useReaderThemes();
  const { top, width } = useReaderScreen();
  const handleLayout = usePageFrame(pager, index, CARD);

  const edge = width * EDGE_SHARE - Math.max(0, width - MAX_COLUMN_WIDTH) / 2;
  const { growth, pull } = pager.transition;
  const motion = useAnimatedStyle(() => ({
    opacity: growth.get(),
    transform: [{ translateY: pull.get() }]
  }));

  return (
    <Animated.View style={[CENTERED, { paddingTop: top + BAR_HEIGHT }, motion]}>
      <View className="w-full" style={{ maxWidth: MAX_COLUMN_WIDTH }} onLayout={handleLayout}>
        <ThemeScope theme={paper} className="px-4">
          <WeekClose page={page} />
          {/* A tap on either edge turns the page, and so must not reach the card. */}
          {edge > 0 &&
            ['left', 'right'].map((side) => (
              <View
                key={side}
                collapsable={false}
                className="absolute inset-y-0"
                style={{ [side]: 0, width: edge }}
              />
            ))}
        </ThemeScope>
        <Onward page={page} pager={pager} index={index} />
      </View>
    </Animated.View>
  );
};

export default memo(CloseSlide);
