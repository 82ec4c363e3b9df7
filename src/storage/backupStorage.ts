import type { ISettings } from '@/lib/types/ISettings';

import type { TSql } from './database';
import { getSetting, saveSetting } from './settingsStorage';

/** The newest export that is known to have left the app. One that was imported has proved it. */
export interface ILastExport {
  exportedAt: string;
  via: 'share' | 'folder' | 'download' | 'import';
}

export interface IBackupState {
  lastExport: ILastExport | null;
  /** Entries written or edited since. Triggers note them, so a wrong clock cannot hide one. */
  unexportedDays: number;
}

type TImportedSettings = Pick<ISettings, 'theme' | 'reminderOn'>;

// Save

/** Notes an export that holds every entry but those of `lackedDates`. */
export const saveLastExport = async (
  sql: TSql,
  { exportedAt, via }: ILastExport,
  lackedDates: string[] = []
): Promise<void> => {
  await sql.execAsync('DELETE FROM lastExport; DELETE FROM unexportedEntries');
  await sql.runAsync('INSERT INTO lastExport VALUES (?, ?)', exportedAt, via);
  await sql.runAsync(
    `INSERT INTO unexportedEntries
     SELECT id FROM entries WHERE date IN (SELECT value FROM json_each(?))`,
    JSON.stringify(lackedDates)
  );
};

/** Settings live outside the database, so an import's transaction can only leave a note of them. */
export const saveImportedSettings = async (
  sql: TSql,
  importId: string,
  { theme, reminderOn }: TImportedSettings
): Promise<void> => {
  await sql.execAsync('DELETE FROM importedSettings');
  await sql.runAsync(
    'INSERT INTO importedSettings VALUES (?)',
    JSON.stringify({ importId, theme, reminderOn })
  );
};

/**
 * Applies the last import's note, once. Settings may reach the disk long after the database, so
 * the note stays, and the mark that it was applied is a setting that is saved after the others.
 */
export const applyImportedSettings = async (sql: TSql): Promise<void> => {
  const note = await sql.getFirstAsync<{ json: string }>('SELECT json FROM importedSettings');
  if (!note || note.json === getSetting('appliedImport')) return;
  const { theme, reminderOn }: TImportedSettings = JSON.parse(note.json);
  saveSetting('readingPosition', null);
  saveSetting('exportPutOffAt', null);
  saveSetting('theme', theme);
  saveSetting('reminderOn', reminderOn);
  saveSetting('appliedImport', note.json);
};

// Read

export const getBackupState = async (sql: TSql): Promise<IBackupState> => {
  const [lastExport, changes] = await Promise.all([
    sql.getFirstAsync<ILastExport>('SELECT * FROM lastExport'),
    sql.getFirstAsync<{ days: number }>('SELECT count(*) AS days FROM unexportedEntries')
  ]);
  return { lastExport, unexportedDays: changes?.days ?? 0 };
};

export const getUnexportedDates = async (sql: TSql): Promise<string[]> => {
  const rows = await sql.getAllAsync<{ date: string }>(
    'SELECT date FROM unexportedEntries JOIN entries ON id = entryId'
  );
  return rows.map(({ date }) => date);
};
