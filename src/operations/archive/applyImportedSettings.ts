import { logFailure } from '@/device/log';
import type { IDatabase } from '@/storage/database';
import { deleteImportedSettings, getImportedSettings } from '@/storage/importedSettingsStorage';
import { saveSetting } from '@/storage/settingsStorage';

/** The last step of an import. What a kill or a failure cuts off is done at the next launch. */
export const applyImportedSettings = async (database: IDatabase): Promise<void> => {
  try {
    const settings = await database.read(getImportedSettings);
    if (!settings) return;
    saveSetting('readingPosition', null);
    saveSetting('theme', settings.theme);
    saveSetting('reminderOn', settings.reminderOn);
    await database.write(deleteImportedSettings);
  } catch (error) {
    logFailure('Applying imported settings', error);
  }
};
