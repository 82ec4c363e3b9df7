import type { IDraft } from '@/lib/types/diary/IDraft';
import type { IPhoto } from '@/lib/types/diary/IPhoto';

import type { TSql } from './database';
import { getJournal } from './draftJournal';
import { insertRows } from './insertRows';

// Save

export const saveDrafts = (sql: TSql, drafts: IDraft[]): Promise<void> =>
  insertRows(sql, 'drafts', ['date', 'photos', 'body'], drafts, 'replace');

// Read

/** The journal is newer than the table, so its days take the place of their rows. */
const applyJournal = <TRow extends { date: string }>(
  rows: TRow[],
  from: string,
  to: string
): (TRow | IDraft)[] => {
  const journal = getJournal();
  return [
    ...rows.filter(({ date }) => !(date in journal)),
    ...Object.values(journal).flatMap((draft) =>
      draft && draft.date >= from && draft.date <= to ? [draft] : []
    )
  ].sort((a, b) => (a.date < b.date ? -1 : 1));
};

const parsePhotos = async (stored: unknown[]): Promise<IPhoto[]> =>
  stored.length === 0 ? [] : (await import('./photoRecords')).parseDraftPhotos(stored);

export const getDraftsBetween = async (sql: TSql, from: string, to: string): Promise<IDraft[]> => {
  const rows = await sql.getAllAsync<Record<keyof IDraft, string>>(
    'SELECT * FROM drafts WHERE date BETWEEN ? AND ?',
    from,
    to
  );
  const drafts = rows.map((row) => ({ ...row, photos: JSON.parse(row.photos) as unknown[] }));
  return Promise.all(
    applyJournal(drafts, from, to).map(async (draft) => ({
      ...draft,
      photos: await parsePhotos(draft.photos)
    }))
  );
};

export const getDraft = async (sql: TSql, date: string): Promise<IDraft | null> =>
  (await getDraftsBetween(sql, date, date))[0] ?? null;

export const getDraftDates = async (sql: TSql, from: string, to: string): Promise<string[]> => {
  const rows = await sql.getAllAsync<{ date: string }>(
    'SELECT date FROM drafts WHERE date BETWEEN ? AND ?',
    from,
    to
  );
  return applyJournal(rows, from, to).map((row) => row.date);
};

// Delete

export const deleteDraftRow = async (sql: TSql, date: string): Promise<void> => {
  await sql.runAsync('DELETE FROM drafts WHERE date = ?', date);
};
