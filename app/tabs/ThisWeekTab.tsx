import type { ReactElement } from 'react';

import TitleHeader from '@/components/headers/TitleHeader';
import Glyph from '@/components/icons/Glyph';
import Row from '@/components/views/Row';
import RowGroup from '@/components/views/RowGroup';
import Screen from '@/components/views/Screen';
import ScrollBody from '@/components/views/ScrollBody';
import DaySlot from '@/components/week/DaySlot';
import EnvelopeStatus from '@/components/week/EnvelopeStatus';
import SixNumbers from '@/components/week/SixNumbers';
import useRouter from '@/hooks/useRouter';
import useThisWeek from '@/hooks/week/useThisWeek';
import { WORDING } from '@/lib/constants/wording';
import { getDrawNumber } from '@/utils/drawUtils';
import { formatWeekRange } from '@/utils/formatUtils';
import { getSixNumbers } from '@/utils/weekUtils';

const ThisWeekTab = (): ReactElement => {
  const router = useRouter();
  const { weekId, week, slots, lastEnvelopeId } = useThisWeek();
  return (
    <Screen isTab>
      <TitleHeader
        title={WORDING.week.title}
        subtitle={`${formatWeekRange(weekId)} · ${WORDING.common.draw(getDrawNumber(weekId))}`}
      />
      {week && slots && (
        <ScrollBody>
          <RowGroup>
            <EnvelopeStatus week={week} />
            {getSixNumbers(week.balls).length > 0 && <SixNumbers week={week} />}
            {lastEnvelopeId !== null && (
              <Row
                icon="ticket"
                label={WORDING.week.lastEnvelope}
                testID="week-last-envelope"
                onPress={() => router.navigate('Envelope', { weekId: lastEnvelopeId })}
              >
                <Glyph name="next" color="soft" />
              </Row>
            )}
          </RowGroup>
          <RowGroup>
            {slots.map((slot) => (
              <DaySlot key={slot.date} slot={slot} />
            ))}
          </RowGroup>
        </ScrollBody>
      )}
    </Screen>
  );
};

export default ThisWeekTab;
