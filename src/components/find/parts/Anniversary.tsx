import type { ReactElement } from 'react';

import AppText from '@/components/text/AppText';
import { WORDING } from '@/lib/constants/wording';
import type { IEntrySummary } from '@/lib/types/diary/IEntrySummary';
import { useToday } from '@/providers/ClockProvider';
import { getCalendarDay } from '@/utils/dateUtils';
import { formatMonthDay } from '@/utils/formatUtils';
import { getOneLine } from '@/utils/textUtils';

import DayLink from './DayLink';

const words = WORDING.find;

const Anniversary = ({ day }: { day: IEntrySummary }): ReactElement => {
  const { date, firstWords } = day;
  const [then, now] = [getCalendarDay(date), getCalendarDay(useToday())];
  const years = now.year - then.year;
  const title =
    then.day === now.day ? words.yearsAgo(years) : words.yearsAgoOn(years, formatMonthDay(date));
  return (
    <DayLink
      testID={`find-anniversary-${date}`}
      day={day}
      target={{ date, marks: '' }}
      label={`${title}, ${getOneLine(firstWords)}`}
    >
      <AppText variant="strong" maxScale={1.7}>
        {title}
      </AppText>
      <AppText variant="subtitle" color="ink" numberOfLines={1} maxScale={1.7}>
        {getOneLine(firstWords)}
      </AppText>
    </DayLink>
  );
};

export default Anniversary;
