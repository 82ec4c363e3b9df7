import type { ReactElement } from 'react';

import Glyph from '@/components/icons/Glyph';
import Row from '@/components/views/Row';
import RowGroup from '@/components/views/RowGroup';
import useRouter from '@/hooks/useRouter';
import { WORDING } from '@/lib/constants/wording';
import type { IRecentWeeks, IWeekFacts } from '@/lib/types/diary/IRecentWeeks';
import { useToday } from '@/providers/ClockProvider';
import { getWeekdayIndex } from '@/utils/dateUtils';
import { formatNumbersOfDraw } from '@/utils/drawUtils';
import { formatWeekday } from '@/utils/formatUtils';
import { formatOutcome } from '@/utils/outcomeUtils';
import { isStatusOfLastWeek } from '@/utils/week/homeStatus';
import { getSixNumbers } from '@/utils/weekUtils';

const words = WORDING.week.lastWeek;

const formatState = ({ balls, isOpened, result, purchase }: IWeekFacts): string => {
  if (result) return formatOutcome(result.rank, purchase?.won ?? 0);
  if (balls.includes(null)) return WORDING.week.noRank;
  return isOpened ? WORDING.calendar.notChecked : words.sealed;
};

/** What last week has left: its envelope or else its six numbers, and drafts whose days locked. */
const LastWeek = ({ weeks }: { weeks: IRecentWeeks }): ReactElement | null => {
  const router = useRouter();
  const today = useToday();

  const { lastWeek } = weeks;
  const { id: weekId, balls, draftDates } = lastWeek;
  const sixNumbers = getSixNumbers(balls);
  const hasLine = !balls.includes(null);
  const rows = [
    hasLine &&
      !isStatusOfLastWeek(weeks, today) && {
        testID: 'week-last-envelope',
        icon: 'envelope' as const,
        label: words.envelope,
        note: formatState(lastWeek),
        onPress: () => router.navigate('Envelope', { weekId })
      },
    !hasLine &&
      sixNumbers.length > 0 && {
        testID: 'week-last-numbers',
        icon: 'ticket' as const,
        label: words.numbers,
        note: `${formatNumbersOfDraw(weekId, sixNumbers)}\n${formatState(lastWeek)}`,
        onPress: () => router.navigate('Numbers', { weekId })
      },
    ...draftDates.map((date) => ({
      testID: `week-last-draft-${date}`,
      icon: 'edit' as const,
      label: words.draft(formatWeekday(getWeekdayIndex(date))),
      note: words.draftNote,
      onPress: () => router.navigate('Editor', { date })
    }))
  ].filter((row) => row !== false);

  if (rows.length === 0) return null;
  return (
    <RowGroup>
      {rows.map((row) => (
        <Row key={row.testID} {...row}>
          <Glyph name="next" color="soft" size={20} />
        </Row>
      ))}
    </RowGroup>
  );
};

export default LastWeek;
