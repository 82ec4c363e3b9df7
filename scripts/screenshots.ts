import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { chromium } from '@playwright/test';
import sharp from 'sharp';

import type { TThemeName } from '@/lib/types/ITheme';

import { getLaunchOptions } from './chromium';
import { importArchive, passWelcome } from './driveApp';
import { writeArchive } from './sampleDiary/writeArchive';
import { serveFolder } from './staticServer';
import { createTourDiary, takeTour, TOUR_TIME } from './tour';

const SHOTS: [TThemeName, screen: string][] = [
  ['retail', 'week'],
  ['retail', 'swipe'],
  ['grid', 'found'],
  ['night', 'result'],
  ['retail', 'receipt']
];
const SCREEN = { width: 390, height: 844 };
const GAP = 16;
const SETTLE_MS = 1500;

/** Writes the README's picture from the built app. */
const main = async (): Promise<void> => {
  const folder = mkdtempSync(join(tmpdir(), 'lucky-diary-'));
  const server = await serveFolder('dist');
  const browser = await chromium.launch(getLaunchOptions());

  for (const theme of new Set(SHOTS.map(([name]) => name))) {
    const page = await browser.newPage({
      baseURL: server.url,
      viewport: SCREEN,
      isMobile: true,
      timezoneId: 'Asia/Seoul'
    });
    await page.clock.setSystemTime(new Date(TOUR_TIME));
    await writeArchive(join(folder, 'diary.zip'), createTourDiary(theme, 3));
    await page.goto('/settings');
    await passWelcome(page);
    await importArchive(page, join(folder, 'diary.zip'));
    await page.goto('/');
    await takeTour(page, async (screen) => {
      if (!SHOTS.some((shot) => shot[0] === theme && shot[1] === screen)) return;
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: join(folder, `${theme}-${screen}.png`) });
    });
  }

  mkdirSync('docs/images', { recursive: true });
  const files = SHOTS.map((shot) => join(folder, `${shot.join('-')}.png`));
  await sharp(files, { join: { across: files.length, shim: GAP, background: '#0000' } })
    .webp({ quality: 88 })
    .toFile('docs/images/screens.webp');
  await browser.close();
  server.close();
  rmSync(folder, { recursive: true });
};

void main();
