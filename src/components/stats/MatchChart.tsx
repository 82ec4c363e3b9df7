import type { ReactElement } from 'react';
import { View } from 'react-native';

import GlyphButton from '@/components/buttons/GlyphButton';
import AppText from '@/components/text/AppText';
import TitledGroup from '@/components/views/TitledGroup';
import { CHART_WEEKS, type IChartPage } from '@/hooks/stats/useStats';
import { MAIN_COUNT } from '@/lib/constants/lottery';
import { WORDING } from '@/lib/constants/wording';
import { getCalendarDay, getSaturday } from '@/utils/dateUtils';
import { formatFullDate, formatShortMonth } from '@/utils/formatUtils';

const HEIGHT_OF_A_MATCH = 16;
// No match still leaves a mark, so that the week is seen to be checked.
const LEAST_HEIGHT = 2;
const FEWEST_FOR_A_PRIZE = 3;

const { stats, result } = WORDING;

/** A bar for each checked week, over the date of its draw, a page at a time. */
const MatchChart = ({ weeks, handleEarlier, handleLater }: IChartPage): ReactElement => {
  const bars = weeks.map(({ weekId, matches }) => {
    const date = getSaturday(weekId);
    const [month, { day }] = [formatShortMonth(date), getCalendarDay(date)];
    return { matches, month, day, fullDate: formatFullDate(date), monthId: date.slice(0, 7) };
  });
  const isPaged = !!(handleEarlier ?? handleLater);

  return (
    <TitledGroup title={stats.chart}>
      <View className="flex-row px-2 pb-2">
        {bars.map(({ matches, month, day, fullDate, monthId }, index) => (
          <View
            key={fullDate}
            accessible
            role="img"
            aria-label={`${fullDate}: ${result.matches(matches)}`}
            testID="stats-bar"
            className="flex-1 items-center"
            style={{ maxWidth: `${200 / CHART_WEEKS}%` }}
          >
            <View
              className="items-center justify-end self-stretch border-b border-line"
              style={{ height: (MAIN_COUNT + 2) * HEIGHT_OF_A_MATCH }}
            >
              <AppText variant="label" color="ink">
                {matches}
              </AppText>
              <View
                className={`w-3/5 rounded-t ${matches >= FEWEST_FOR_A_PRIZE ? 'bg-accent' : 'bg-soft'}`}
                style={{ height: LEAST_HEIGHT + matches * HEIGHT_OF_A_MATCH }}
              />
            </View>
            <AppText variant="label" className="pt-1">
              {day}
            </AppText>
            {monthId !== bars[index - 1]?.monthId && (
              <AppText variant="label" maxScale={1} className="w-8 text-center">
                {month}
              </AppText>
            )}
          </View>
        ))}
      </View>
      {isPaged && (
        <View className="flex-row items-center">
          <GlyphButton
            isRepeatable
            testID="stats-earlier"
            icon="previous"
            label={stats.earlier}
            disabled={!handleEarlier}
            onPress={() => handleEarlier?.()}
          />
          <AppText aria-live="polite" variant="label" className="flex-1 text-center">
            {`${bars[0]?.fullDate} – ${bars.at(-1)?.fullDate}`}
          </AppText>
          <GlyphButton
            isRepeatable
            testID="stats-later"
            icon="next"
            label={stats.later}
            disabled={!handleLater}
            onPress={() => handleLater?.()}
          />
        </View>
      )}
    </TitledGroup>
  );
};

export default MatchChart;
