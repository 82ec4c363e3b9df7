import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import Ball from '@/components/balls/Ball';
import BallLine from '@/components/balls/BallLine';
import AppText from '@/components/text/AppText';
import { WORDING } from '@/lib/constants/wording';
import type { IWeekWithBalls } from '@/lib/types/diary/IWeek';
import { useMoment } from '@/providers/ClockProvider';
import { useTheme } from '@/providers/ThemeContext';
import { getSaturday } from '@/utils/dateUtils';
import { formatSales, getDrawNumber } from '@/utils/drawUtils';
import { formatFullWeekRange, formatShortDay } from '@/utils/formatUtils';

interface IReceiptProps {
  week: IWeekWithBalls;
  /** For a saved image, which depends on neither the system's text size nor the hour. */
  isCard?: boolean;
}

const TEETH = 24;
const TORN_EDGE = `M0 0${'l1 1l1 -1'.repeat(TEETH)}`;

const { envelope, common } = WORDING;

const Receipt = ({ week, isCard = false }: IReceiptProps): ReactElement => {
  const { colors } = useTheme();
  const moment = useMoment();
  const maxScale = isCard ? 1 : undefined;

  const rule = (
    <Svg width="100%" height={1}>
      <Line x1={0} x2="100%" y1={0.5} y2={0.5} stroke={colors.soft} strokeDasharray="4 3" />
    </Svg>
  );

  return (
    <View>
      <View className="gap-4 border-x border-t border-line bg-surface px-4 py-6">
        <View className="items-center">
          <AppText variant="heading" maxScale={maxScale}>
            {envelope.brand}
          </AppText>
          <AppText variant="note" maxScale={maxScale} className="text-center">
            {formatFullWeekRange(week.id)}
          </AppText>
        </View>
        {rule}
        <BallLine balls={week.balls} maxScale={maxScale} testID="receipt-main" />
        <View testID="receipt-bonus" className="flex-row items-center justify-center gap-2">
          <AppText variant="label" maxScale={maxScale}>
            {envelope.bonus}
          </AppText>
          {week.bonus !== null && <Ball number={week.bonus} size={34} />}
        </View>
        {rule}
        <View className="gap-1">
          <AppText variant="subtitle" color="ink" maxScale={maxScale}>
            {`${common.draw(getDrawNumber(week.id))} · ${formatShortDay(getSaturday(week.id))}`}
          </AppText>
          {!isCard && <AppText variant="note">{formatSales(week.id, moment)}</AppText>}
        </View>
        {rule}
        <AppText variant="chip" maxScale={maxScale} className="text-center">
          {envelope.smallPrint}
        </AppText>
      </View>
      <Svg
        width="100%"
        height={8}
        viewBox={`0 0 ${TEETH * 2} 1.1`}
        preserveAspectRatio="none"
        style={{ marginTop: -0.5 }}
      >
        <Path d={TORN_EDGE} fill={colors.surface} stroke={colors.line} strokeWidth={0.12} />
      </Svg>
    </View>
  );
};

export default Receipt;
