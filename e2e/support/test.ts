import { expect, test as base } from '@playwright/test';
import { DateTime } from 'luxon';

import { importArchive, passWelcome } from '../../scripts/driveApp';
import { writeArchive } from '../../scripts/sampleDiary/writeArchive';
import { serveFolder } from '../../scripts/staticServer';
import { Fingers } from '../../scripts/touch';

export { expect };

export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern.
    async ({}, provide) => {
      const server = await serveFolder('dist');
      await provide(server);
      server.close();
    },
    { scope: 'worker' }
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  // Every test also proves that the app throws nothing and asks nothing of another origin.
  isQuiet: [
    async ({ context, server }, provide) => {
      const faults = [];
      context.on('weberror', (error) => faults.push(error.error().stack));
      context.on('request', (request) => {
        const url = request.url().replace(/^blob:/, '');
        if (!url.startsWith(`${server.url}/`) && !url.startsWith('data:')) faults.push(url);
      });
      await provide(true);
      expect(faults).toEqual([]);
    },
    { auto: true }
  ],

  fingers: async ({ page }, provide) => provide(await Fingers.on(page)),

  app: async ({ page, timezoneId }, provide, testInfo) => {
    /** A local time, such as 2027-01-06T21:00. The clock runs on from there. */
    const setTime = (localTime) =>
      page.clock.setSystemTime(DateTime.fromISO(localTime, { zone: timezoneId }).toJSDate());

    /** Passes the first launch, imports `diary` (an ISampleDiary) if there is one, and opens `path`. */
    const launch = async ({ at = undefined, diary = undefined, path = '/' } = {}) => {
      if (at) await setTime(at);
      if (!diary) return page.goto(path).then(() => passWelcome(page));
      // The import needs none of the 15 MB of fonts.
      await page.route('**/*.ttf', (route) => route.abort());
      await page.goto('/settings');
      await passWelcome(page);
      const archive = testInfo.outputPath('diary.zip');
      await writeArchive(archive, diary);
      await importArchive(page, archive);
      await page.unroute('**/*.ttf');
      await page.goto(path);
    };

    await provide({ launch, setTime });
  }
});
