import type { TSql } from './database';

export const getDayCount = async (sql: TSql): Promise<number> =>
  (await sql.getFirstAsync<{ days: number }>('SELECT count(*) AS days FROM entries'))?.days ?? 0;
