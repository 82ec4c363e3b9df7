import type { ReactElement } from 'react';
import { View } from 'react-native';

import WeekLine from '@/components/balls/WeekLine';
import Tappable from '@/components/buttons/Tappable';
import Glyph from '@/components/icons/Glyph';
import AppText from '@/components/text/AppText';
import useWeekRecords from '@/hooks/results/useWeekRecords';
import useRouter from '@/hooks/useRouter';
import { GUTTER, MAX_COLUMN_WIDTH } from '@/lib/constants/layout';
import { DAYS_IN_WEEK } from '@/lib/constants/lottery';
import { WORDING } from '@/lib/constants/wording';
import type { IClosePage } from '@/lib/types/reader/TPage';
import { getWeekDates } from '@/utils/dateUtils';
import { getDrawNumber } from '@/utils/drawUtils';
import { formatWeekRange } from '@/utils/formatUtils';

const words = WORDING.continuous.close;

const CARD = 'w-full gap-2 self-center rounded-xl border border-line bg-surface p-3';
const HEAD = 'flex-row flex-wrap items-center justify-between gap-x-3';
const WIDTH = { maxWidth: MAX_COLUMN_WIDTH - 2 * GUTTER };

/** The page after a week's last day: its covers and balls, and the way to its envelope. */
const WeekClose = ({ page: { weekId, days } }: { page: IClosePage }): ReactElement => {
  const router = useRouter();
  const result = useWeekRecords(weekId)?.result;

  const places = getWeekDates(weekId).map((date) => days.find((day) => day.date === date));
  const range = formatWeekRange(weekId);
  const line = (
    <WeekLine
      balls={places.map((day) => day?.ball ?? null)}
      covers={places.map((day) => day?.photos.find(({ isCover }) => isCover)?.fileUri ?? null)}
    />
  );

  if (days.length < DAYS_IN_WEEK) {
    return (
      <View testID={`reader-close-${weekId}`} className={CARD} style={WIDTH}>
        <View className={HEAD}>
          <AppText variant="strong">{range}</AppText>
          <AppText variant="subtitle">{words.noLine}</AppText>
        </View>
        {line}
      </View>
    );
  }

  const title = `${range} · ${WORDING.common.draw(getDrawNumber(weekId))}`;
  const rank = result && WORDING.result.rank(result.rank);
  const balls = days.map(({ ball }) => ball).join(', ');
  return (
    <Tappable
      testID={`reader-close-${weekId}`}
      aria-label={[title, balls, rank, words.toEnvelope].filter(Boolean).join('. ')}
      className={CARD}
      style={WIDTH}
      onPress={() => router.navigate('Envelope', { weekId })}
    >
      <View className={HEAD}>
        <AppText variant="strong">{title}</AppText>
        <View className="flex-row items-center">
          <AppText variant="strong" color="accent">
            {rank ?? words.envelope}
          </AppText>
          <Glyph name="next" color="soft" />
        </View>
      </View>
      {line}
    </Tappable>
  );
};

export default WeekClose;
