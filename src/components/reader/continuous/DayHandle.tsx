import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Glyph from '@/components/icons/Glyph';
import { getStepProps } from '@/components/reader/parts/getStepProps';
import AppText from '@/components/text/AppText';
import useDayScrubber from '@/hooks/reader/useDayScrubber';
import { BAR_HEIGHT, GUTTER, TOUCH_TARGET } from '@/lib/constants/layout';
import { WORDING } from '@/lib/constants/wording';
import { formatFullDate } from '@/utils/formatUtils';

interface IDayHandleProps {
  date: string;
  onChoose: (date: string) => void;
}

const HEIGHT = 48;
const LABEL_LIFT = 64;

/** A handle at the right edge that drags through the whole diary. */
const DayHandle = ({ date, onChoose }: IDayHandleProps): ReactElement | null => {
  const { top, bottom } = useSafeAreaInsets();
  const trackTop = top + BAR_HEIGHT + LABEL_LIFT + GUTTER;
  const trackLength = useWindowDimensions().height - trackTop - bottom - GUTTER - HEIGHT;
  const { gesture, count, place, heldDate, isCoarse, handleStep } = useDayScrubber(
    date,
    trackLength,
    onChoose
  );

  if (count < 2) return null;
  const y = trackTop + (trackLength * place) / (count - 1);
  return (
    <>
      {heldDate !== undefined && (
        <View
          pointerEvents="none"
          testID="reader-handle-label"
          className="absolute right-6 top-0 items-end rounded-xl bg-accent px-4 py-2"
          style={{ transform: [{ translateY: y - LABEL_LIFT }] }}
        >
          <AppText variant="barTitle" color="onAccent">
            {formatFullDate(heldDate)}
          </AppText>
          {isCoarse && (
            <AppText variant="label" color="onAccent">
              {WORDING.reader.finer}
            </AppText>
          )}
        </View>
      )}
      <GestureDetector gesture={gesture}>
        <View
          accessible
          collapsable={false}
          role="slider"
          testID="reader-handle"
          aria-label={WORDING.reader.goToDay}
          aria-valuemin={1}
          aria-valuemax={count}
          aria-valuenow={place + 1}
          aria-valuetext={formatFullDate(heldDate ?? date)}
          style={{
            position: 'absolute',
            top: 0,
            right: 0,
            width: TOUCH_TARGET,
            height: HEIGHT,
            transform: [{ translateY: y }]
          }}
          {...getStepProps(handleStep)}
        >
          <View
            pointerEvents="none"
            className="h-full w-5 items-center justify-center self-end rounded-l-xl border border-r-0 border-line bg-surface"
          >
            <Glyph name="handle" color="accent" size={16} />
          </View>
        </View>
      </GestureDetector>
    </>
  );
};

export default DayHandle;
