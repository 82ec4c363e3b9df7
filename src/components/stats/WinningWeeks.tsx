import { keepPreviousData } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import Glyph from '@/components/icons/Glyph';
import Row from '@/components/views/Row';
import TitledGroup from '@/components/views/TitledGroup';
import useDiaryQuery from '@/hooks/useDiaryQuery';
import useRouter from '@/hooks/useRouter';
import { WORDING } from '@/lib/constants/wording';
import type { IWinningWeek } from '@/lib/types/diary/IStats';
import { getWinningWeeks } from '@/storage/statsStorage';
import { formatDraw } from '@/utils/drawUtils';
import { formatWinnings } from '@/utils/outcomeUtils';

const SHOWN_AT_FIRST = 3;

const { stats, result } = WORDING;

const WinningWeeks = ({ count }: { count: number }): ReactElement | null => {
  const router = useRouter();
  const [isWhole, setIsWhole] = useState(false);
  const limit = isWhole ? count : SHOWN_AT_FIRST;
  const weeks = useDiaryQuery<IWinningWeek[]>(
    ['wins', limit],
    (sql) => getWinningWeeks(sql, limit),
    { placeholderData: keepPreviousData }
  );
  if (!weeks) return null;

  return (
    <TitledGroup title={stats.winningWeeks}>
      {weeks.length === 0 && <Row color="soft" label={stats.noWins} />}
      {weeks.map(({ weekId, rank, purchase }) => (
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
      {weeks.length < count && (
        <Row
          testID="stats-all-wins"
          color="accent"
          label={stats.showAll(count)}
          onPress={() => setIsWhole(true)}
        />
      )}
    </TitledGroup>
  );
};

export default WinningWeeks;
