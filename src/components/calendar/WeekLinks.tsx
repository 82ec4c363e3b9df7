import type { ReactElement } from 'react';

import Glyph from '@/components/icons/Glyph';
import EmptyLine from '@/components/views/EmptyLine';
import Row from '@/components/views/Row';
import RowGroup from '@/components/views/RowGroup';
import useWeekRecords from '@/hooks/results/useWeekRecords';
import useRouter from '@/hooks/useRouter';
import useWeek from '@/hooks/useWeek';
import { WORDING } from '@/lib/constants/wording';
import { useToday } from '@/providers/ClockProvider';
import { formatMatches } from '@/utils/comparisonUtils';
import { formatNumbersOfDraw } from '@/utils/drawUtils';
import { formatPurchase, getLineStatus } from '@/utils/outcomeUtils';
import { getSixNumbers } from '@/utils/weekUtils';

const words = WORDING.calendar;

/** The ways to a week's numbers or envelope, its result and purchase, each with how it stands. */
const WeekLinks = ({ weekId }: { weekId: string }): ReactElement | null => {
  const router = useRouter();
  const week = useWeek(weekId);
  const records = useWeekRecords(weekId);
  const today = useToday();

  if (weekId > today) return <EmptyLine message={words.notStarted} />;
  if (!week || !records) return null;

  const { result, purchase } = records;
  const status = getLineStatus(week, today);
  const sixNumbers = getSixNumbers(week.balls);
  const whyNoRank = sixNumbers.length > 0 ? WORDING.week.noRank : words.nothingToCheck;
  const unchecked = status === 'incomplete' ? whyNoRank : words.notChecked;
  const links = [
    sixNumbers.length > 0 && status === 'incomplete'
      ? ({
          screen: 'Numbers',
          icon: 'ticket',
          label: WORDING.envelope.numbers.title,
          note: formatNumbersOfDraw(weekId, sixNumbers)
        } as const)
      : ({
          screen: 'Envelope',
          icon: 'envelope',
          label: words.envelope,
          note: words.envelopeStates[status]
        } as const),
    {
      screen: 'Result',
      icon: 'trophy',
      label: WORDING.result.title,
      note: result ? `${WORDING.result.rank(result.rank)} · ${formatMatches(result)}` : unchecked
    },
    {
      screen: 'Purchase',
      icon: 'wallet',
      label: WORDING.purchase.title,
      note: formatPurchase(purchase)
    }
  ] as const;

  return (
    <RowGroup>
      {links.map(({ screen, ...row }) => (
        <Row
          key={screen}
          {...row}
          testID={`calendar-${screen.toLowerCase()}`}
          onPress={() => router.navigate(screen, { weekId })}
        >
          <Glyph name="next" color="soft" />
        </Row>
      ))}
    </RowGroup>
  );
};

export default WeekLinks;
