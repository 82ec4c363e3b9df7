import type { Page } from '@playwright/test';

/** Goes through the first launch. */
export const passWelcome = async (page: Page): Promise<void> => {
  await page.getByTestId('welcome-accept').click();
  await page.getByTestId('reminder-skip').click();
};

/** Imports an archive through Settings, which must be showing. There is no other way in. */
export const importArchive = async (page: Page, path: string): Promise<void> => {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByTestId('settings-import').click()
  ]);
  await chooser.setFiles(path);
  await page.getByTestId('import-confirm').click({ timeout: 600_000 });
  await page.getByTestId('import-done').waitFor({ timeout: 600_000 });
};
