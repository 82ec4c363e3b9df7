import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import Ball from '@/components/balls/Ball';
import AppText from '@/components/text/AppText';
import useColumnWidth from '@/hooks/useColumnWidth';
import { WORDING } from '@/lib/constants/wording';
import type { IWeekWithBalls } from '@/lib/types/diary/IWeek';
import { useMoment } from '@/providers/ClockProvider';
import { useTheme } from '@/providers/ThemeContext';
import { getSaturday } from '@/utils/dateUtils';
import { formatSales, getDrawNumber } from '@/utils/drawUtils';
import { formatFullWeekRange, formatShortDay, formatShortWeekday } from '@/utils/formatUtils';

interface IReceiptProps {
  week: IWeekWithBalls;
  /** For a saved image, which depends on neither the system's text size nor the hour. */
  isCard?: boolean;
}

const WIDE_COLUMN = 360;
const TEETH = 24;
const TORN_EDGE = `M0 0${'l1 1l1 -1'.repeat(TEETH)}`;

const { envelope, common } = WORDING;

const Receipt = ({ week, isCard = false }: IReceiptProps): ReactElement => {
  const { colors } = useTheme();
  const moment = useMoment();
  const isWide = useColumnWidth() >= WIDE_COLUMN;

  const maxScale = isCard ? 1 : undefined;
  const ballSize = isWide && !isCard ? 46 : 38;

  const rule = (
    <Svg width="100%" height={1}>
      <Line x1={0} x2="100%" y1={0.5} y2={0.5} stroke={colors.soft} strokeDasharray="4 3" />
    </Svg>
  );

  return (
    <View>
      <View className="gap-3 border-x border-t border-line bg-surface px-4 py-5">
        <View className="items-center">
          <AppText variant="receiptTitle" maxScale={maxScale}>
            {envelope.brand}
          </AppText>
          <AppText variant="receiptNote" maxScale={maxScale} className="text-center">
            {formatFullWeekRange(week.id)}
          </AppText>
        </View>
        {rule}
        <View testID="receipt-main" className="flex-row justify-between">
          {week.mainNumbers.map((ball) => (
            <View key={ball} className="items-center gap-1">
              <Ball number={ball} size={ballSize} />
              <AppText variant="receiptNote" maxScale={maxScale ?? 1.4}>
                {envelope.weekday(formatShortWeekday(week.balls.indexOf(ball)))}
              </AppText>
            </View>
          ))}
        </View>
        <View testID="receipt-bonus" className="flex-row items-center justify-center gap-2">
          <AppText variant="receiptNote" maxScale={maxScale}>
            {envelope.bonus}
          </AppText>
          {week.bonus !== null && <Ball number={week.bonus} size={34} />}
        </View>
        {rule}
        <View className="gap-1">
          <AppText variant="receipt" maxScale={maxScale}>
            {`${common.draw(getDrawNumber(week.id))} · ${formatShortDay(getSaturday(week.id))}`}
          </AppText>
          {!isCard && <AppText variant="receiptNote">{formatSales(week.id, moment)}</AppText>}
        </View>
        {rule}
        <AppText variant="receiptNote" maxScale={maxScale} className="text-center">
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
