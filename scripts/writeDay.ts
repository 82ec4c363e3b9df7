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
  await page.getByTestId(count > 1 ? 'crop-all' : 'crop-confirm').click();
  await page.getByTestId('crop-confirm').waitFor({ state: 'detached' });
};

/** Adds the first photos that the sheet still offers to the open editor. */
export const addPhotos = async (page: Page, count: number = 1): Promise<void> => {
  await page.getByTestId('editor-add-photos').click();
  const offered = page.getByTestId('sheet-photo').and(page.locator(':not([aria-disabled=true])'));
  for (let index = 0; index < count; index++) await offered.nth(index).click();
  await keepSelection(page, count);
};

/** Goes on from the ball's arrival. On a busy machine that may be over already, so it waits for nothing. */
export const skipArrival = async (page: Page): Promise<void> => {
  const arrival = page.getByTestId('ball-arrival');
  await arrival.evaluateAll((found) => found.forEach((each) => (each as HTMLElement).click()));
  await arrival.waitFor({ state: 'detached' });
};

/** Taps Complete, and resolves with the day's ball once This Week shows it. */
export const completeDay = async (page: Page, date: string): Promise<number> => {
  await page.getByTestId('editor-complete').click();
  await page.getByTestId('editor-complete').waitFor({ state: 'detached' });
  await skipArrival(page);
  return Number(await page.getByTestId(`slot-${date}`).getByTestId('ball').textContent());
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
