import { type ReactElement, useDeferredValue, useState } from 'react';

import Glyph from '@/components/icons/Glyph';
import Row from '@/components/views/Row';
import TitledGroup from '@/components/views/TitledGroup';
import useRouter from '@/hooks/useRouter';
import { WORDING } from '@/lib/constants/wording';
import type { IWinningWeek } from '@/lib/types/diary/IStats';
import { formatDraw } from '@/utils/drawUtils';
import { formatWinnings } from '@/utils/outcomeUtils';

const SHOWN_AT_FIRST = 3;

const { stats, result } = WORDING;

const WinningWeeks = ({ weeks }: { weeks: IWinningWeek[] }): ReactElement | null => {
  const router = useRouter();
  const [isWhole, setIsWhole] = useState(false);
  // It lies below the fold, so the first frame does not wait for it.
  const isDue = useDeferredValue(true, false);
  if (!isDue) return null;

  const shown = isWhole ? weeks : weeks.slice(0, SHOWN_AT_FIRST);

  return (
    <TitledGroup title={stats.winningWeeks}>
      {weeks.length === 0 && <Row color="soft" label={stats.noWins} />}
      {shown.map(({ weekId, rank, purchase }) => (
        <Row
          key={weekId}
          testID={`stats-win-${weekId}`}
          icon="trophy"
          label={result.rank(rank)}
          note={`${formatDraw(weekId)}\n${formatWinnings(purchase)}`}
          onPress={() => router.navigate('Result', { weekId })}
        >
          <Glyph name="next" color="soft" />
        </Row>
      ))}
      {shown.length < weeks.length && (
        <Row
          testID="stats-all-wins"
          color="accent"
          label={stats.showAll(weeks.length)}
          onPress={() => setIsWhole(true)}
        />
      )}
    </TitledGroup>
  );
};

export default WinningWeeks;
