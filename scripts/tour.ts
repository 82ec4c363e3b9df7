import type { Page } from '@playwright/test';

import type { TThemeName } from '@/lib/types/ITheme';

import { createSampleDiary } from './sampleDiary/createSampleDiary';
import type { ISampleDiary } from './sampleDiary/ISampleDiary';

/** The tour is made on this Wednesday evening. */
export const TOUR_TIME = '2027-01-27T17:00+09:00';

const LAST_WEEK = '2027-01-17';
const LAST_WEEK_BALLS = [7, 34, 28, 18, 3, 41, 12];

/** Four weeks up to yesterday. The last whole one has won. */
export const createTourDiary = (theme: TThemeName, fullSizeDays: number): ISampleDiary => {
  const diary = createSampleDiary({ days: 31, lastDate: '2027-01-26', seed: 4, fullSizeDays });
  return {
    theme,
    days: diary.days.map((day, index) => ({ ...day, ball: LAST_WEEK_BALLS[index - 21] })),
    draws: [
      ...(diary.draws ?? []).slice(0, -1),
      { weekId: LAST_WEEK, winning: [3, 7, 11, 28, 39, 45], winningBonus: 20 }
    ],
    purchases: diary.purchases?.map((purchase) => ({
      ...purchase,
      won: purchase.weekId === LAST_WEEK ? 5000 : 0
    }))
  };
};

/** Walks from This Week through every screen by tapping, and stops at each. */
export const takeTour = async (
  page: Page,
  onScreen: (name: string) => Promise<void>
): Promise<void> => {
  const visit = async (name: string, tapId: string, readyId: string): Promise<void> => {
    await page.getByTestId(tapId).first().click();
    await page.getByTestId(readyId).first().waitFor();
    await onScreen(name);
  };
  const leave = (name: string = 'Back'): Promise<void> =>
    page.getByRole('button', { name, exact: true }).last().click();

  await visit('week', 'tab-ThisWeek', 'slot-2027-01-27');
  await visit('swipe', 'slot-2027-01-25', 'picture-full');
  await visit('continuous', 'reader-mode-scroll', 'reader-handle');
  await visit('zoom', 'reader-photo-2027-01-25-0', 'reader-zoom');
  await leave('Close');
  await visit('menu', 'reader-menu', 'reader-map');
  await visit('map', 'reader-map', 'map-row');
  await leave();
  await page.getByTestId('reader-menu').click();
  await visit('story', 'reader-share', 'share-save');
  await leave();
  await page.getByTestId('reader-menu').click();
  await visit('edit', 'reader-edit', 'editor-photo');
  await visit('sheet', 'editor-add-photos', 'sheet-photo');
  await page.getByTestId('sheet-photo').first().click();
  await visit('crop', 'sheet-confirm', 'crop-stage');
  await page.getByTestId('crop-confirm').click();
  await page.getByTestId('crop-confirm').waitFor({ state: 'detached' });
  await page.getByTestId('editor-complete').click();
  await page.getByTestId('editor-complete').waitFor({ state: 'detached' });
  await leave();

  await visit('sealed', 'week-last-envelope', 'envelope-open');
  await visit('receipt', 'envelope-open', 'receipt-main');
  await visit('line-card', 'envelope-share', 'share-save');
  await leave();
  await visit('result', 'envelope-result', 'result-rank');
  await visit('purchase', 'result-purchase', 'purchase-save');
  await leave('Close');
  await visit('result-form', 'result-correct', 'result-save');

  await page.goto('/');
  await visit('calendar', 'tab-Calendar', 'calendar-day-2027-01-25');
  await visit('stats', 'tab-Stats', 'stats-net');
  await visit('settings', 'tab-Settings', 'settings-export');
  await visit('export', 'settings-export', 'export-close');
};
