import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Glyph from '@/components/icons/Glyph';
import ChromeLayer from '@/components/reader/parts/ChromeLayer';
import { getStepProps } from '@/components/reader/parts/getStepProps';
import AppText from '@/components/text/AppText';
import type { IChrome } from '@/hooks/reader/chrome';
import useDayHandle from '@/hooks/reader/continuous/useDayHandle';
import { BAR_HEIGHT, GUTTER, TOUCH_TARGET } from '@/lib/constants/layout';
import { WORDING } from '@/lib/constants/wording';
import { formatFullDate } from '@/utils/formatUtils';

const words = WORDING.continuous;

/** The label stands clear of the thumb. */
const LABEL_LIFT = 64;
const SLIDE = 64;

/** A handle that drags through the whole diary. It comes and goes with the header. */
const DayHandle = ({ chrome }: { chrome: IChrome }): ReactElement | null => {
  const insets = useSafeAreaInsets();
  const trackTop = insets.top + BAR_HEIGHT + LABEL_LIFT;
  const floor = insets.bottom + GUTTER;
  const trackLength = useWindowDimensions().height - trackTop - floor - 2 * TOUCH_TARGET;
  const { gesture, count, date, place, isHeld, isCoarse, handleStep } = useDayHandle(trackLength);

  if (count < 2) return null;
  const { right } = insets;
  const y = trackTop + (trackLength * place) / (count - 1);
  return (
    <>
      <ChromeLayer
        chrome={chrome}
        slide={SLIDE}
        style={{ position: 'absolute', top: 0, bottom: 0, right }}
      >
        <GestureDetector gesture={gesture}>
          {/* A thumb's width takes the touch, but only the margin beside the text is drawn on. */}
          <View
            accessible
            collapsable={false}
            testID="reader-handle"
            aria-label={words.goToDay}
            aria-valuemin={1}
            aria-valuemax={count}
            aria-valuenow={place + 1}
            aria-valuetext={formatFullDate(date)}
            className="h-11 w-11 items-end"
            style={{ transform: [{ translateY: y }] }}
            {...getStepProps(handleStep)}
          >
            <View
              pointerEvents="none"
              className="w-[22px] flex-1 items-center justify-center rounded-l-xl border border-r-0 border-line bg-surface"
            >
              <Glyph name="handle" color="accent" size={18} />
            </View>
          </View>
        </GestureDetector>
      </ChromeLayer>
      {isHeld && (
        <View
          pointerEvents="none"
          testID="reader-handle-label"
          className="absolute top-0 items-end rounded-xl bg-accent px-4 py-2"
          style={{ right: right + GUTTER, transform: [{ translateY: y - LABEL_LIFT }] }}
        >
          <AppText variant="barTitle" color="onAccent">
            {formatFullDate(date)}
          </AppText>
          {isCoarse && (
            <AppText variant="label" color="onAccent">
              {words.finer}
            </AppText>
          )}
        </View>
      )}
    </>
  );
};

export default DayHandle;
