import type { IDrawResult } from '@/lib/types/diary/IDrawResult';

import type { TSql } from './database';
import { insertRows } from './insertRows';

const COLUMNS = [
  'weekId',
  'drawNo',
  'winning',
  'winningBonus',
  'matchedMain',
  'bonusMatched',
  'rank',
  'checkedAt'
] as const;

type TResultRow = Omit<IDrawResult, 'winning' | 'matchedMain' | 'bonusMatched'> & {
  winning: string;
  matchedMain: string;
  bonusMatched: number;
};

// Save

export const saveDrawResults = (sql: TSql, results: IDrawResult[]): Promise<void> =>
  insertRows(sql, 'drawResults', COLUMNS, results, 'replace');

// Read

export const getDrawResultsBetween = async (
  sql: TSql,
  from: string,
  to: string
): Promise<IDrawResult[]> => {
  const rows = await sql.getAllAsync<TResultRow>(
    'SELECT * FROM drawResults WHERE weekId BETWEEN ? AND ? ORDER BY weekId',
    from,
    to
  );
  return rows.map((row) => ({
    ...row,
    winning: JSON.parse(row.winning),
    matchedMain: JSON.parse(row.matchedMain),
    bonusMatched: row.bonusMatched === 1
  }));
};

export const getDrawResult = async (sql: TSql, weekId: string): Promise<IDrawResult | null> =>
  (await getDrawResultsBetween(sql, weekId, weekId))[0] ?? null;
