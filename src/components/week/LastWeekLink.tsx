import type { ReactElement } from 'react';

import Glyph from '@/components/icons/Glyph';
import Row from '@/components/views/Row';
import RowGroup from '@/components/views/RowGroup';
import useRouter from '@/hooks/useRouter';
import { WORDING } from '@/lib/constants/wording';
import type { IWeekFacts } from '@/lib/types/diary/IRecentWeeks';
import { formatOutcome } from '@/utils/outcomeUtils';

const LastWeekLink = ({ week }: { week: IWeekFacts }): ReactElement | null => {
  const router = useRouter();

  const { id: weekId, balls, result, purchase } = week;

  if (balls.includes(null)) return null;
  return (
    <RowGroup>
      <Row
        icon="envelope"
        label={WORDING.week.lastEnvelope}
        note={result ? formatOutcome(result.rank, purchase?.won ?? 0) : undefined}
        testID="week-last-envelope"
        onPress={() => router.navigate('Envelope', { weekId })}
      >
        <Glyph name="next" color="soft" size={20} />
      </Row>
    </RowGroup>
  );
};

export default LastWeekLink;
