import { Duration } from 'luxon';
import type { ReactElement } from 'react';

import Glyph from '@/components/icons/Glyph';
import Row from '@/components/views/Row';
import useRouter from '@/hooks/useRouter';
import { WORDING } from '@/lib/constants/wording';
import type { IWeekWithBalls } from '@/lib/types/diary/IWeek';
import { useMoment, useToday } from '@/providers/ClockProvider';
import { getSaturday } from '@/utils/dateUtils';
import { getEnvelopeInstant, getIssuedBalls, getSixNumbers } from '@/utils/weekUtils';

const words = WORDING.week;

/** The countdown to the envelope, or what has taken its place. */
const EnvelopeStatus = ({ week }: { week: IWeekWithBalls }): ReactElement => {
  const router = useRouter();
  const { instant, zone } = useMoment();
  const today = useToday();

  if (week.status === 'delivered') {
    return (
      <Row
        isStrong
        icon="envelope"
        color="accent"
        label={words.arrived}
        note={words.arrivedNote}
        testID="week-envelope"
        onPress={() => router.navigate('Envelope', { weekId: week.id })}
      >
        <Glyph name="next" color="accent" />
      </Row>
    );
  }
  if (today === getSaturday(week.id) && getSixNumbers(week.balls).length === 0) {
    return <Row isStrong icon="envelope" label={words.noLine} note={words.noLineNote} />;
  }

  const minutesLeft = Math.ceil((getEnvelopeInstant(week.id, zone) - instant) / 60_000);
  const { days, hours, minutes } = Duration.fromObject({ minutes: minutesLeft }).shiftTo(
    'days',
    'hours',
    'minutes'
  );
  return (
    <Row
      isStrong
      icon="envelope"
      label={minutesLeft > 0 ? words.countdown(days, hours, minutes) : words.awaitingSaturday}
      note={words.written(getIssuedBalls(week.balls).length)}
    />
  );
};

export default EnvelopeStatus;
