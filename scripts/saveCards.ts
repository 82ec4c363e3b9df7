import { buffer } from 'node:stream/consumers';

import type { Page } from '@playwright/test';

export interface ISavedCard {
  name: string;
  image: Buffer;
}

/** Saves the card that the Share screen is showing. */
export const saveCard = async (page: Page): Promise<ISavedCard> => {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByTestId('share-save').click()
  ]);
  return {
    name: download.suggestedFilename(),
    image: await buffer(await download.createReadStream())
  };
};

/** Chooses each style of the Share screen in turn, and does something with it. */
export const mapStyles = async <TResult>(
  page: Page,
  work: (page: Page) => Promise<TResult>
): Promise<TResult[]> => {
  const styles = page.getByTestId('share-style');
  await styles.first().waitFor();
  const results: TResult[] = [];
  for (const style of await styles.all()) {
    await style.click();
    results.push(await work(page));
  }
  return results;
};
