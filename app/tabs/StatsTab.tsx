import type { ReactElement } from 'react';

import TitleHeader from '@/components/headers/TitleHeader';
import FigureRow from '@/components/stats/FigureRow';
import MatchChart from '@/components/stats/MatchChart';
import TopNumbers from '@/components/stats/TopNumbers';
import WinningWeeks from '@/components/stats/WinningWeeks';
import EmptyLine from '@/components/views/EmptyLine';
import RowGroup from '@/components/views/RowGroup';
import Screen from '@/components/views/Screen';
import ScrollBody from '@/components/views/ScrollBody';
import useStats from '@/hooks/stats/useStats';
import { WORDING } from '@/lib/constants/wording';
import { formatWon } from '@/utils/numberUtils';

const words = WORDING.stats;

const StatsTab = (): ReactElement => {
  const stats = useStats();
  if (!stats) {
    return (
      <Screen isTab>
        <TitleHeader title={WORDING.common.tabs.Stats} />
      </Screen>
    );
  }

  const { checkedWeeks, loggedWeeks, spent, won, bestMatchCount, highestRank } = stats.totals;
  return (
    <Screen isTab>
      <TitleHeader
        title={WORDING.common.tabs.Stats}
        subtitle={checkedWeeks > 0 ? words.checked(checkedWeeks) : undefined}
      />
      <ScrollBody>
        {loggedWeeks === 0 && checkedWeeks > 0 && (
          <RowGroup>
            <FigureRow testID="stats-net" label={words.net} figure={WORDING.purchase.notLogged} />
          </RowGroup>
        )}
        {loggedWeeks > 0 && (
          <RowGroup>
            <FigureRow testID="stats-spent" label={words.spent} figure={formatWon(spent)} />
            <FigureRow testID="stats-won" label={words.won} figure={formatWon(won)} />
            <FigureRow
              isMain
              testID="stats-net"
              label={words.net}
              figure={formatWon(won - spent)}
            />
          </RowGroup>
        )}
        {checkedWeeks === 0 ? (
          <EmptyLine message={words.empty} />
        ) : (
          <>
            <RowGroup>
              <FigureRow
                testID="stats-best"
                label={words.bestMatch}
                figure={words.matchCount(bestMatchCount ?? 0)}
              />
              <FigureRow
                testID="stats-rank"
                label={words.highestRank}
                figure={highestRank === null ? words.noRank : WORDING.result.rank(highestRank)}
              />
            </RowGroup>
            <MatchChart {...stats.chart} />
            {/* These make their own reads, so the first screenful does not wait for them. */}
            <TopNumbers />
            <WinningWeeks count={stats.totals.winningWeeks} />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
};

export default StatsTab;
