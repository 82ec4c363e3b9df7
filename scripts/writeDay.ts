import type { Page } from '@playwright/test';

type TFiles = Parameters<Page['setInputFiles']>[1];

interface IDayToWrite {
  body?: string;
  /** How many of the sheet's first photos to take. Its samples are there on every day. */
  photoCount?: number;
}

/** Hands files to the system's picker, from the photo sheet. */
export const browseFor = async (page: Page, files: TFiles): Promise<void> => {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByTestId('sheet-browse').click()
  ]);
  await chooser.setFiles(files);
};

/** Confirms the sheet's selection of `count` photos, and keeps each one uncropped. */
export const keepSelection = async (page: Page, count: number): Promise<void> => {
  await page.getByTestId('sheet-confirm').click();
  for (let position = 1; position <= count; position++) {
    await page.getByText(`${position} of ${count}`, { exact: true }).waitFor();
    await page.getByTestId('crop-confirm').click();
  }
  await page.getByTestId('crop-confirm').waitFor({ state: 'detached' });
};

/** Adds the first photos of the sheet to the open editor. */
export const addPhotos = async (page: Page, count: number = 1): Promise<void> => {
  await page.getByTestId('editor-add-photos').click();
  for (let index = 0; index < count; index++) {
    await page.getByTestId('sheet-photo').nth(index).click();
  }
  await keepSelection(page, count);
};

/** Taps Complete, and resolves with the day's ball once This Week shows it. */
export const completeDay = async (page: Page, date: string): Promise<number> => {
  await page.getByTestId('editor-complete').click();
  const ball = page.getByTestId(`slot-${date}`).getByTestId('ball');
  const arrival = page.getByTestId('ball-arrival');
  await ball.waitFor({ state: 'attached' });
  // On a busy machine the animation may be over already, so the tap that skips it waits for nothing.
  await arrival.evaluateAll((found) => found.forEach((each) => (each as HTMLElement).click()));
  await arrival.waitFor({ state: 'detached' });
  return Number(await ball.textContent());
};

/** Writes and completes a day from This Week, and resolves there with its ball. */
export const writeDay = async (
  page: Page,
  date: string,
  { body = `Written on ${date}`, photoCount = 1 }: IDayToWrite = {}
): Promise<number> => {
  await page.getByTestId(`slot-${date}`).click();
  await page.getByTestId('editor-body').fill(body);
  await addPhotos(page, photoCount);
  return completeDay(page, date);
};
