import type { ReactElement } from 'react';

import ExportNudge from '@/components/archive/ExportNudge';
import TitleHeader from '@/components/headers/TitleHeader';
import RowGroup from '@/components/views/RowGroup';
import Screen from '@/components/views/Screen';
import ScrollBody from '@/components/views/ScrollBody';
import LastWeekLink from '@/components/week/LastWeekLink';
import LineRow from '@/components/week/LineRow';
import StatusRow from '@/components/week/StatusRow';
import UnwrittenDayRow from '@/components/week/UnwrittenDayRow';
import WrittenDayRow from '@/components/week/WrittenDayRow';
import useThisWeek from '@/hooks/week/useThisWeek';
import { WORDING } from '@/lib/constants/wording';
import { getDrawNumber } from '@/utils/drawUtils';
import { formatWeekRange } from '@/utils/formatUtils';

const ThisWeekTab = (): ReactElement => {
  const { weekId, weeks, slots } = useThisWeek();
  return (
    <Screen isTab>
      <TitleHeader
        title={WORDING.week.title}
        subtitle={`${formatWeekRange(weekId)} · ${WORDING.common.draw(getDrawNumber(weekId))}`}
      />
      {weeks && (
        <ScrollBody>
          <RowGroup>
            <LineRow week={weeks.thisWeek} />
            <StatusRow weeks={weeks} />
          </RowGroup>
          <RowGroup>
            {slots.map((slot) =>
              slot.entry ? (
                <WrittenDayRow
                  key={slot.date}
                  entry={slot.entry}
                  note={slot.hasDraft ? WORDING.week.unsavedEdit : undefined}
                  testID={`slot-${slot.date}`}
                />
              ) : (
                <UnwrittenDayRow key={slot.date} slot={slot} />
              )
            )}
          </RowGroup>
          <LastWeekLink week={weeks.lastWeek} />
          <ExportNudge />
        </ScrollBody>
      )}
    </Screen>
  );
};

export default ThisWeekTab;
