import type { IBallTally, IStatTotals, IWeekMatches, IWinningWeek } from '@/lib/types/diary/IStats';

import type { TSql } from './database';

type TWinningRow = Omit<IWinningWeek, 'purchase'> & Record<'bought' | 'won', number | null>;

// Read. Only results and purchases count, so deleting an entry changes nothing here.

export const getStatTotals = (sql: TSql): Promise<IStatTotals | null> =>
  sql.getFirstAsync<IStatTotals>(
    `SELECT * FROM
       (SELECT count(*) AS checkedWeeks, count(rank) AS winningWeeks, min(rank) AS highestRank,
          max(json_array_length(matchedMain)) AS bestMatchCount FROM drawResults),
       (SELECT count(*) AS loggedWeeks, ifnull(sum(spent), 0) AS spent, ifnull(sum(won), 0) AS won
        FROM purchases)`
  );

/** The most often matched first. */
export const getBallTallies = (sql: TSql, limit: number): Promise<IBallTally[]> =>
  sql.getAllAsync<IBallTally>(
    `SELECT value AS ball, count(*) AS times FROM drawResults, json_each(matchedMain)
     GROUP BY ball ORDER BY times DESC, ball LIMIT ?`,
    limit
  );

/** The latest first. */
export const getWinningWeeks = async (sql: TSql, limit: number): Promise<IWinningWeek[]> => {
  const rows = await sql.getAllAsync<TWinningRow>(
    `SELECT weekId, rank, bought, won FROM drawResults LEFT JOIN purchases USING (weekId)
     WHERE rank IS NOT NULL ORDER BY weekId DESC LIMIT ?`,
    limit
  );
  return rows.map(({ bought, won, ...week }) => ({
    ...week,
    purchase: won === null ? null : { bought: bought === 1, won }
  }));
};

/** A run of checked weeks in date order, leaving out the latest `skipped`. */
export const getWeekMatches = async (
  sql: TSql,
  limit: number,
  skipped: number
): Promise<IWeekMatches[]> => {
  const latestFirst = await sql.getAllAsync<IWeekMatches>(
    `SELECT weekId, json_array_length(matchedMain) AS matches FROM drawResults
     ORDER BY weekId DESC LIMIT ? OFFSET ?`,
    limit,
    skipped
  );
  return latestFirst.reverse();
};
