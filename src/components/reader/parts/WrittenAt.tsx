import { type ReactElement, useState } from 'react';

import AppText from '@/components/text/AppText';
import { WORDING } from '@/lib/constants/wording';
import type { IReaderDay } from '@/lib/types/reader/IReaderPage';
import { useServices } from '@/providers/ServicesProvider';
import { getLocalDate } from '@/utils/dateUtils';
import { formatLocalDayTime, formatLocalTime } from '@/utils/formatUtils';

const words = WORDING.reader;

/** The time of Complete, with its day if the entry was filled in later. */
const WrittenAt = ({ day }: { day: IReaderDay }): ReactElement => {
  const { zone } = useState(useServices().device.clock.getMoment)[0];
  const moment = { instant: Date.parse(day.writtenAt), zone };
  return (
    <AppText variant="note" className="text-center">
      {getLocalDate(moment) === day.date
        ? words.writtenAt(formatLocalTime(moment))
        : words.writtenOn(formatLocalDayTime(moment))}
    </AppText>
  );
};

export default WrittenAt;
