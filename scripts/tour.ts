import type { Page } from '@playwright/test';

import type { TThemeName } from '@/lib/types/ITheme';

import { createSampleDiary } from './sampleDiary/createSampleDiary';
import type { ISampleDiary } from './sampleDiary/ISampleDiary';

/** The tour is made on this Wednesday evening. */
export const TOUR_TIME = '2027-01-27T17:00+09:00';

const LAST_WEEK = '2027-01-17';
const LAST_WEEK_BALLS = [7, 34, 28, 18, 3, 41, 12];
const WAY_OUT = /^(Back|Close|뒤로|닫기)$/;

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

/** Walks from This Week through every screen and some failures, in either language, and stops at each. */
export const takeTour = async (
  page: Page,
  onScreen: (name: string) => Promise<void>
): Promise<void> => {
  const tap = (id: string): Promise<void> => page.getByTestId(id).first().click();
  const stop = async (name: string, readyId: string): Promise<void> => {
    await (readyId === 'alert' ? page.getByRole('alert') : page.getByTestId(readyId))
      .first()
      .waitFor();
    await onScreen(name);
  };
  const visit = async (name: string, tapId: string, readyId: string): Promise<void> => {
    await tap(tapId);
    await stop(name, readyId);
  };
  const leave = (): Promise<void> => page.getByRole('button', { name: WAY_OUT }).last().click();

  await visit('week', 'tab-ThisWeek', 'slot-2027-01-27');
  await visit('new-entry', 'slot-2027-01-27', 'editor-body');
  await visit('empty-entry', 'editor-complete', 'alert');
  await leave();

  await visit('swipe', 'slot-2027-01-25', 'reader-progress');
  await visit('continuous', 'reader-mode-scroll', 'reader-handle');
  await visit('find', 'reader-date', 'find-month-2027-01');
  await page.getByTestId('find-field').fill('하루');
  await stop('found', 'marked-word');
  await tap('find-close');
  await visit('menu', 'reader-menu', 'reader-map');
  await visit('map', 'reader-map', 'map-row');
  await leave();
  await tap('reader-menu');
  await visit('story', 'reader-share', 'share-save');
  await leave();
  await tap('reader-menu');
  await visit('edit', 'reader-edit', 'editor-photo');
  await visit('sheet', 'editor-add-photos', 'sheet-photo');
  await tap('sheet-photo');
  await visit('crop', 'sheet-confirm', 'crop-area');
  await tap('crop-confirm');
  await page.getByTestId('crop-confirm').waitFor({ state: 'detached' });
  await tap('editor-complete');
  await page.getByTestId('editor-complete').waitFor({ state: 'detached' });
  await tap('reader-menu');
  await visit('delete', 'reader-delete', 'delete-confirm');
  await tap('delete-keep');
  await visit('zoom', 'reader-photo-2027-01-25-0', 'reader-zoom');

  await page.goto(`/numbers/${LAST_WEEK}`);
  await stop('numbers', 'numbers-line');
  await leave();
  await visit('sealed', 'week-last-envelope', 'envelope-open');
  await visit('receipt', 'envelope-open', 'receipt-main');
  await visit('line-card', 'envelope-share', 'share-save');
  await leave();
  await visit('result', 'envelope-result', 'result-rank');
  await visit('purchase', 'result-purchase', 'purchase-save');
  await leave();
  await visit('result-form', 'result-correct', 'result-save');
  await page.getByTestId('result-bonus').fill('39');
  await visit('wrong-result', 'result-save', 'alert');

  await page.goto('/');
  await visit('calendar', 'tab-Calendar', 'calendar-day-2027-01-25');
  await visit('stats', 'tab-Stats', 'stats-net');
  await visit('settings', 'tab-Settings', 'settings-export');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap('settings-import')]);
  await chooser.setFiles({ name: '1.zip', mimeType: 'application/zip', buffer: Buffer.from('1') });
  await stop('wrong-import', 'alert');
  await tap('backup-close');
  await visit('export', 'settings-export', 'export-close');
};
