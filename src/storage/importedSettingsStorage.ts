import type { ISettings } from '@/lib/types/ISettings';

import type { TSql } from './database';

// Settings live outside the database, so an import's transaction can only leave a note of them.
// The table exists from that commit until they have been applied.

type TImportedSettings = Pick<ISettings, 'theme' | 'reminderOn'>;

// Save

export const saveImportedSettings = async (
  sql: TSql,
  { theme, reminderOn }: TImportedSettings
): Promise<void> => {
  await deleteImportedSettings(sql);
  await sql.execAsync('CREATE TABLE importedSettings (json TEXT NOT NULL)');
  await sql.runAsync(
    'INSERT INTO importedSettings VALUES (?)',
    JSON.stringify({ theme, reminderOn })
  );
};

// Read

export const getImportedSettings = async (sql: TSql): Promise<TImportedSettings | null> => {
  const table = await sql.getFirstAsync(
    "SELECT 1 FROM sqlite_schema WHERE name = 'importedSettings'"
  );
  if (!table) return null;
  const row = await sql.getFirstAsync<{ json: string }>('SELECT json FROM importedSettings');
  return row && JSON.parse(row.json);
};

// Delete

export const deleteImportedSettings = (sql: TSql): Promise<void> =>
  sql.execAsync('DROP TABLE IF EXISTS importedSettings');
