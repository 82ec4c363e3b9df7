import '../support/inKorean';
import '../support/layout/realSheet';

import { fireEvent, screen } from '@testing-library/react-native';
import { chooseDocument } from 'expo-document-picker';
import { databaseFile } from 'expo-sqlite';

import { checkResult } from '@/operations/checkResult';
import { deleteEntry } from '@/operations/deleteEntry';
import { logPurchase } from '@/operations/logPurchase';
import { saveDrafts } from '@/storage/draftsStorage';
import { getWeekDates } from '@/utils/dateUtils';

import { exportBytes } from '../support/archives';
import { seedEntry } from '../support/diary';
import { see, seeGone, tap, typeOn } from '../support/layout/finger';
import { holdPhone } from '../support/layout/holdPhone';
import { fillIn, goBack, stopAt, visit, wordsMet } from '../support/layout/journey';
import { renderApp } from '../support/renderApp';
import { takePhoto } from '../support/writing';

const [LAST_WEEK, THIS_WEEK] = ['2026-12-27', '2027-01-03'];
const BALLS = [7, 34, 28, 18, 3, 41, 12];
const BODY =
  '지수랑 북한산에 다녀왔다. 막상 오르니 땀이 났다.\n도토리묵이 오늘의 하이라이트.\n'.repeat(6);
const PHOTOS = [
  { caption: '백운대가 보이기 시작했다', lat: 37.6587, lng: 126.978 },
  { caption: '', lat: 33.4996, lng: 126.5312 }
];

const seedDays = async (services, weekId, count) => {
  for (const [index, date] of getWeekDates(weekId).slice(0, count).entries())
    await seedEntry(services, date, { ball: BALLS[index], body: BODY, photos: PHOTOS });
};

const seedWin = async (services) => {
  await seedDays(services, LAST_WEEK, 7);
  await checkResult(services, LAST_WEEK, { winning: [3, 7, 11, 28, 39, 45], winningBonus: 20 });
  await logPurchase(services, {
    weekId: LAST_WEEK,
    bought: true,
    tickets: 5,
    spent: 5000,
    won: 5000
  });
  await seedDays(services, THIS_WEEK, 2);
};

beforeEach(() => holdPhone());

afterEach(() => {
  const isEnglish = (words) =>
    /[a-z]{2}/i.test(words.replace(/Lucky Diary|iPhone|\S*zip|MB|km/gi, ''));
  expect(wordsMet.splice(0).filter(isEnglish)).toEqual([]);
});

test('first launch, and an empty diary', async () => {
  await renderApp({ isFirstLaunch: true, at: '2027-01-07T17:00' });
  await stopAt('welcome', 'welcome-accept');
  await visit('reminder', 'welcome-accept', 'reminder-enable');
  await visit('empty week', 'reminder-enable', 'week-status');
  await visit('day without a photo', 'slot-2027-01-05', 'editor-no-photo');
  await visit('empty photo sheet', 'editor-add-photos', 'sheet-browse');
  await goBack();
  await goBack();
  await visit('empty stats', 'tab-Stats', 'tab-Stats');
  await visit('empty calendar', 'tab-Calendar', 'calendar-previous');
  expect(wordsMet).toContain('이번 주');
});

test('writing the sixth day', async () => {
  for (const time of ['09:00', '12:30']) await takePhoto(`2027-01-08T${time}`);
  await renderApp({ at: '2027-01-08T17:00', seed: (services) => seedDays(services, THIS_WEEK, 5) });
  await stopAt('Friday', 'week-status');
  await visit('new entry', 'slot-2027-01-08', 'editor-body');
  await visit('refused', 'editor-complete', 'editor-body');
  await fillIn('editor-body', BODY, 'editor-complete');
  await stopAt('writing', 'editor-body');
  await visit('photo sheet', 'editor-add-photos', 'sheet-photo');
  await tap('sheet-photo', 0);
  await tap('sheet-photo', 1);
  await visit('cropper', 'sheet-confirm', 'crop-all');
  await tap('crop-all');
  await seeGone('crop-confirm');
  await fillIn('editor-caption', PHOTOS[0].caption, 'editor-complete');
  await stopAt('caption', 'editor-caption');
  await visit('page', 'editor-hide-keyboard', 'editor-photo');
  await visit('whole photo', 'editor-view', 'editor-whole');
  await goBack();
  await visit('photo removed', 'editor-remove', 'editor-undo');
  await visit('discard', 'editor-discard', 'editor-keep');
  await tap('editor-keep');
  await visit('ball', 'editor-complete', 'arrival-next');
  await visit('six numbers', 'arrival-next', 'numbers-line');
  await visit('purchase before the draw', 'numbers-purchase', 'purchase-save');
});

test('the envelope, the result and the purchase', async () => {
  await renderApp({ at: '2027-01-02T21:30', seed: (services) => seedDays(services, LAST_WEEK, 7) });
  await visit('sealed', 'week-status', 'envelope-open');
  await visit('receipt', 'envelope-open', 'receipt-main');
  await visit('line card', 'envelope-share', 'share-save');
  await goBack();
  await visit('result form', 'envelope-result', 'result-save');
  await fillIn('result-bonus', '20', 'result-save');
  await visit('wrong result', 'result-save', 'result-save');
  await fillIn('result-number-0', '3 7 11 28 39 45 20', 'result-save');
  await visit('result', 'result-save', 'result-rank');
  await tap('result-purchase');
  await fillIn('purchase-won', '5000', 'purchase-save');
  await stopAt('purchase', 'purchase-won');
  await goBack();
  await stopAt('unsaved', 'form-stay');
});

test('a prize that is corrected to none', async () => {
  await renderApp({ path: `result/${LAST_WEEK}`, seed: seedWin });
  await tap('result-correct');
  await fillIn('result-number-0', ' 제1256회 1 2 4 5 6 8 + 9', 'result-save');
  await stopAt('another draw', 'result-save');
  expect(screen.getByRole('alert')).toHaveTextContent(/1256/);
  await fillIn('result-number-0', ' 제1257회 1 2 4 5 6 8 + 9', 'result-save');
  await visit('winnings to review', 'result-save', 'result-review');
});

test('weeks that went wrong', async () => {
  const { restart, setTime } = await renderApp({
    at: '2027-01-10T09:00',
    seed: async (services) => {
      await seedDays(services, THIS_WEEK, 6);
      await services.database.write((sql) =>
        saveDrafts(sql, [{ date: '2027-01-09', body: BODY, photos: [] }])
      );
    }
  });
  await stopAt('Saturday missed', 'week-last-numbers');
  await visit('numbers without a line', 'week-last-numbers', 'numbers-line');
  await goBack();
  await setTime('2027-01-13T23:50');
  await visit('locked draft', 'week-last-draft-2027-01-09', 'editor-copy');
  await visit('move', 'editor-move', 'move-to-2027-01-13');
  await tap(/취소/);
  await goBack();
  await setTime('2027-01-16T23:50');
  await stopAt('no line', 'week-noLine');
  await tap('tab-Calendar');
  await visit('week without a line', `calendar-week-${THIS_WEEK}`, 'calendar-numbers');
  await restart(`result/${THIS_WEEK}`);
  await stopAt('result without a line', 'numbers-purchase');
});

test('reading, finding and deleting', async () => {
  await renderApp({ seed: seedWin });
  await stopAt('Wednesday', 'week-status');
  await visit('swipe', 'slot-2027-01-03', 'reader-lead');
  await visit('swipe writing', 'reader-lead', 'reader-text-2027-01-03');
  await visit('continuous', 'reader-mode-scroll', 'reader-handle');
  await visit('find', 'reader-date', 'find-month-2027-01');
  await tap('find-field');
  await typeOn('도토리');
  await stopAt('found', 'find-result-2027-01-04');
  await visit('match', 'find-result-2027-01-04', 'reader-text-2027-01-04');
  await visit('menu', 'reader-menu', 'reader-map');
  await visit('map', 'reader-map', 'map-row');
  await goBack();
  await tap('reader-menu');
  await visit('story card', 'reader-share', 'share-save');
  await goBack();
  await tap('reader-menu');
  await visit('delete', 'reader-delete', 'delete-confirm');
  await visit('deleted', 'delete-confirm', 'delete-undo');
});

test('a photo by itself, and the close of a week', async () => {
  const seed = async (services) => {
    await seedWin(services);
    await seedEntry(services, '2027-01-06', { body: BODY, photos: [{ id: 'alone' }] });
  };
  const { restart } = await renderApp({ path: 'read/2027-01-02?offset=0', seed });
  await see('reader-text-2027-01-02');
  fireEvent(screen.getByTestId('reader-progress'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' }
  });
  await stopAt('week close', `reader-close-${LAST_WEEK}`);
  await restart('read/2027-01-06');
  await tap('reader-mode-scroll');
  await visit('photo', 'reader-photo-alone', 'reader-zoom');
});

test('a damaged diary', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { restart } = await renderApp({ seed: (services) => seedDays(services, THIS_WEEK, 1) });
  await see('week-status');
  await databaseFile.write(databaseFile.read().fill(7, 0, 4096));
  await restart();
  await stopAt('damaged', 'damage-save');
  await visit('restore', 'damage-restore', 'damage-confirm');
  await visit('set aside', 'damage-confirm', 'welcome-absent');
});

test('the calendar, Stats and Settings', async () => {
  let archive;
  const seed = async (services) => {
    await seedWin(services);
    archive = await exportBytes(services);
    await deleteEntry(services, '2027-01-03');
  };
  await renderApp({ path: 'calendar', seed });
  await stopAt('month', 'calendar-day-2027-01-04');
  await visit('week of the calendar', 'calendar-view-week', 'calendar-day-2027-01-04');
  await visit('stats', 'tab-Stats', 'stats-net');
  await visit('settings', 'tab-Settings', 'settings-export');
  await visit('removed', 'settings-removed', 'removed-row');
  await visit('removed day', 'removed-row', 'removed-restore');
  await visit('erase', 'removed-erase', 'removed-erase-confirm');
  await tap('removed-erase-confirm');
  await seeGone('removed-row');
  await goBack();
  await visit('export', 'settings-export', 'export-status');
  await tap('export-close');
  chooseDocument(Buffer.from('1'));
  await visit('wrong import', 'settings-import', 'backup-close');
  await tap('backup-close');
  chooseDocument(archive);
  await visit('import', 'settings-import', 'import-keep');
  await visit('imported', 'import-keep', 'import-done');
});
