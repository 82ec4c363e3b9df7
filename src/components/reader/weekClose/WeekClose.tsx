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
const WIDTH = { maxWidth: MAX_COLUMN_WIDTH - 2 * GUTTER };
// As a page of swipe mode it does not scroll, and must fit a phone held sideways.
const MAX_SCALE = 1.3;

/** The page after a week's last day: its covers and balls, and the way to its envelope. */
const WeekClose = ({ page: { weekId, days } }: { page: IClosePage }): ReactElement => {
  const router = useRouter();
  const result = useWeekRecords(weekId)?.result;

  const places = getWeekDates(weekId).map((date) => days.find((day) => day.date === date));
  const balls = places.map((day) => day?.ball ?? null);
  const hasLine = days.length === DAYS_IN_WEEK;
  const range = formatWeekRange(weekId);
  const title = hasLine ? `${range} · ${WORDING.common.draw(getDrawNumber(weekId))}` : range;
  const rank = result && WORDING.result.rank(result.rank);
  const covers = places.map((day) => day?.photos.find(({ isCover }) => isCover)?.fileUri ?? null);

  const card = (
    <View testID={`reader-close-${weekId}`} className={CARD} style={WIDTH}>
      <AppText variant="strong" maxScale={MAX_SCALE} className="text-center">
        {title}
      </AppText>
      <WeekLine balls={balls} covers={hasLine ? covers : undefined} />
      {/* In the middle, since a tap near the edge turns swipe mode's page. */}
      <View className="flex-row items-center justify-center">
        <AppText
          variant={hasLine ? 'strong' : 'subtitle'}
          color={hasLine ? 'accent' : 'soft'}
          maxScale={MAX_SCALE}
        >
          {hasLine ? (rank ?? words.envelope) : words.noLine}
        </AppText>
        {hasLine && <Glyph name="next" color="soft" />}
      </View>
    </View>
  );

  if (!hasLine) return card;
  return (
    <Tappable
      aria-label={[title, balls.join(', '), rank, words.toEnvelope].filter(Boolean).join('. ')}
      onPress={() => router.navigate('Envelope', { weekId })}
    >
      {card}
    </Tappable>
  );
};

export default WeekClose;
