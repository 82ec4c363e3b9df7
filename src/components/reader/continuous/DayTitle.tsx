import type { ReactElement } from 'react';

import { column } from '@/components/reader/writing/column';
import AppText from '@/components/text/AppText';
import { WORDING } from '@/lib/constants/wording';
import type { TPage } from '@/lib/types/reader/TPage';
import { useToday } from '@/providers/ClockProvider';
import { formatDayFrom } from '@/utils/formatUtils';

/** Heads a day. On opening it lies behind the header, which gives the same date. */
const DayTitle = ({ page: { day, isDiaryStart } }: { page: TPage }): ReactElement => (
  <>
    {isDiaryStart && (
      <AppText variant="subtitle" className="-mb-4 pt-4" style={column}>
        {WORDING.reader.start}
      </AppText>
    )}
    <AppText role="heading" variant="heading" className="pb-3 pt-5" style={column}>
      {formatDayFrom(day.date, useToday())}
    </AppText>
  </>
);

export default DayTitle;
