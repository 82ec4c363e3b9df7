import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppText from '@/components/text/AppText';
import { formatShortWeekday } from '@/utils/formatUtils';
import { getSixNumbers } from '@/utils/weekUtils';

import Ball from './Ball';

interface IBallLineProps {
  /** The week's seven slots. */
  balls: (number | null)[];
  size?: number;
  maxScale?: number;
  testID?: string;
}

/** The six main numbers, ascending, each over the weekday that issued it. */
const BallLine = ({ balls, size = 38, maxScale, testID }: IBallLineProps): ReactElement => (
  <View testID={testID} className="flex-row justify-between">
    {getSixNumbers(balls).map((ball) => (
      <View key={ball} className="items-center gap-1">
        <Ball number={ball} size={size} />
        <AppText variant="label" maxScale={maxScale}>
          {formatShortWeekday(balls.indexOf(ball)).toUpperCase()}
        </AppText>
      </View>
    ))}
  </View>
);

export default BallLine;
