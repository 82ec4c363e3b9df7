import type { IDraft } from '@/lib/types/diary/IDraft';

import type { TSql } from './database';
import { insertRows } from './insertRows';

// Save

export const saveDrafts = (sql: TSql, drafts: IDraft[]): Promise<void> =>
  insertRows(sql, 'drafts', ['date', 'photos', 'body'], drafts, 'replace');

// Read

export const getDraftsBetween = async (sql: TSql, from: string, to: string): Promise<IDraft[]> => {
  const rows = await sql.getAllAsync<Record<keyof IDraft, string>>(
    'SELECT * FROM drafts WHERE date BETWEEN ? AND ? ORDER BY date',
    from,
    to
  );
  return rows.map((row) => ({ ...row, photos: JSON.parse(row.photos) }));
};

export const getDraft = async (sql: TSql, date: string): Promise<IDraft | null> =>
  (await getDraftsBetween(sql, date, date))[0] ?? null;

export const getDraftDates = async (sql: TSql, from: string, to: string): Promise<string[]> => {
  const rows = await sql.getAllAsync<{ date: string }>(
    'SELECT date FROM drafts WHERE date BETWEEN ? AND ?',
    from,
    to
  );
  return rows.map((row) => row.date);
};

// Delete

export const deleteDraftRow = async (sql: TSql, date: string): Promise<void> => {
  await sql.runAsync('DELETE FROM drafts WHERE date = ?', date);
};
