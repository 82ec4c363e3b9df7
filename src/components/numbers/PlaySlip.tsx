import { clamp, range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import AppText from '@/components/text/AppText';
import { HIGHEST_BALL } from '@/lib/constants/lottery';
import { WORDING } from '@/lib/constants/wording';
import { useTheme } from '@/providers/ThemeContext';

/** As on the shop's slip, so that a mark's place can be copied by eye. */
const COLUMNS = 7;
const ALL_NUMBERS = range(1, HIGHEST_BALL + 1);
/** Of the window's height, so that a small phone still shows every row. */
const BOX_SHARE = 0.05;

/** The 1–45 grid of a play slip, with some numbers inked in. */
const PlaySlip = ({ numbers }: { numbers: number[] }): ReactElement => {
  const { colors } = useTheme();
  const height = clamp(Math.round(useWindowDimensions().height * BOX_SHARE), 30, 44);
  return (
    <View accessible role="img" aria-label={WORDING.envelope.numbers.slip(numbers.join(', '))}>
      <View aria-hidden className="flex-row flex-wrap gap-y-1.5">
        {ALL_NUMBERS.map((number) => {
          const isMarked = numbers.includes(number);
          return (
            <View
              key={number}
              className="items-center"
              style={{ width: `${Math.floor(10_000 / COLUMNS) / 100}%` }}
            >
              <View
                testID={isMarked ? 'numbers-mark' : undefined}
                className={`w-8 items-center justify-center rounded-xl border ${isMarked ? 'bg-ink' : ''}`}
                style={{ height, borderColor: isMarked ? colors.ink : `${colors.accent}66` }}
              >
                <AppText
                  variant={isMarked ? 'tightTitle' : 'receipt'}
                  color={isMarked ? 'surface' : 'accent'}
                  maxScale={1.3}
                >
                  {number}
                </AppText>
              </View>
            </View>
          );
        })}
      </View>
    </View>
  );
};

export default PlaySlip;
