import { once } from 'node:events';

import { chromium } from '@playwright/test';
import { attempt } from 'es-toolkit/util';
import { DateTime } from 'luxon';

import { test as base } from './test';

/**
 * Adds `killable`: a browser on a profile of its own, which can be killed as the system would kill
 * it. `localStorage` reaches the disk seconds late, so a kill can bring the first launch back.
 */
export const test = base.extend({
  killable: async (
    { launchOptions, baseURL, viewport, hasTouch, isMobile, locale, timezoneId },
    provide,
    testInfo
  ) => {
    let context;

    /** Starts the browser at an address and a local time, and resolves with its page. */
    const start = async (path, localTime) => {
      context = await chromium.launchPersistentContext(testInfo.outputPath('profile'), {
        ...launchOptions,
        ...{ baseURL, viewport, hasTouch, isMobile, locale, timezoneId }
      });
      await context.clock.setSystemTime(
        DateTime.fromISO(localTime, { zone: timezoneId }).toJSDate()
      );
      const [page] = context.pages();
      await page.goto(path);
      return page;
    };

    /** Sends SIGKILL to each of the browser's processes, so that nothing gets to flush. */
    const kill = async () => {
      const session = await context.browser().newBrowserCDPSession();
      const { processInfo } = await session.send('SystemInfo.getProcessInfo');
      const closed = once(context, 'close');
      for (const { id } of processInfo) attempt(() => process.kill(id, 'SIGKILL'));
      await closed;
    };

    /** Closes the browser in good order, with everything on disk. */
    const quit = () => context?.close();

    await provide({ start, kill, quit });
    await quit();
  }
});
