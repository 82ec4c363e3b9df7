import type { TSql } from '@/storage/database';
import { getDrawResultsBetween, saveDrawResults } from '@/storage/resultsStorage';
import { getLinesBetween } from '@/storage/weeksStorage';
import { getDrawScore } from '@/utils/drawUtils';

/** A result outlives a deleted day, so a line that is whole again is scored again. */
export const rescoreWeeks = async (sql: TSql, from: string, to: string = from): Promise<void> => {
  const results = await getDrawResultsBetween(sql, from, to);
  if (results.length === 0) return;
  const lines = await getLinesBetween(sql, from, to);
  const rescored = results.flatMap((result) => {
    const line = lines.get(result.weekId);
    return line ? { ...result, ...getDrawScore(line, result.winning, result.winningBonus) } : [];
  });
  await saveDrawResults(sql, rescored);
};
