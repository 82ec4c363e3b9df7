import '../support/layout/realSheet';

import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { THEMES } from '@/lib/constants/themes';
import { getDraft } from '@/storage/draftsStorage';

import { seedEntry, seedWeek } from '../support/diary';
import { settle } from '../support/layout/display';
import { getField } from '../support/layout/fields';
import { findTapObstacle, getBox, see, tap, typeOn } from '../support/layout/finger';
import { getFrame } from '../support/layout/frames';
import { changeWindow, holdPhone } from '../support/layout/holdPhone';
import { addPhoto, fillIn, stopAt } from '../support/layout/journey';
import { keyboard } from '../support/layout/keyboard';
import { renderApp, setAppState } from '../support/renderApp';
import { takePhoto } from '../support/writing';

const TODAY = '2027-01-06';
const THIRTY_LINES = Array.from({ length: 30 }, (_, index) => `${index + 1}번째 줄`).join('\n');

const getFoot = (testID) => {
  const { y, height } = getFrame(getBox(testID));
  return y + height;
};

beforeEach(() => holdPhone());

test('thirty lines in a blank body and a blank caption keep the caret and the photo in sight', async () => {
  await takePhoto(`${TODAY}T09:00`);
  await renderApp({ path: `write/${TODAY}` });
  await addPhoto();

  await fillIn('editor-body', THIRTY_LINES, 'editor-complete');
  expect(getFrame(getBox('editor-body')).y - getFoot('editor-hide-keyboard')).toBeLessThan(16);
  expect(getFrame(getBox('editor-complete')).y - getFoot('editor-body')).toBeLessThan(16);
  expect(getBox('editor-body').host.props.selectionColor).toContain(THEMES.retail.colors.accent);

  await tap('editor-hide-keyboard');
  expect(findTapObstacle('editor-view')).toBeUndefined();
  await fillIn('editor-caption', THIRTY_LINES, 'editor-complete');
  expect(findTapObstacle('editor-view')).toBeUndefined();
});

test.each([
  ['editor-body', (draft) => draft.body],
  ['editor-caption', (draft) => draft.photos[0].caption]
])('typing in %s goes on through a change of text size', async (testID, getText) => {
  const { services } = await renderApp({
    path: `write/${TODAY}`,
    seed: (diary) => seedEntry(diary, TODAY, { body: '아침.', photos: [{ caption: '아침.' }] })
  });
  await tap(testID);
  await typeOn(' 점심.');

  changeWindow({ fontScale: 1.3 });
  await settle();
  await typeOn(' 저녁.');

  await setAppState('background');
  expect(getField(getBox(testID).host).text).toBe('아침. 점심. 저녁.');
  expect(getText(await services.database.read((sql) => getDraft(sql, TODAY)))).toBe(
    '아침. 점심. 저녁.'
  );
});

test('the caret stays in sight under a warning, and a draft that locks can be read to its end', async () => {
  const app = await renderApp({ path: 'write/2027-01-08', at: '2027-01-08T23:50' });
  await fillIn('editor-body', THIRTY_LINES, 'editor-complete');
  expect(screen.getByRole('alert')).toBeOnTheScreen();

  await app.setTime('2027-01-09T00:01');
  await stopAt('locked draft', 'editor-copy');

  const { host, inner } = getBox('editor-body');
  expect(getField(host).text).toBe(THIRTY_LINES);
  expect(inner.height).toBeGreaterThanOrEqual(30 * 31);
});

test('a pull on a sheet puts the keyboard away, though the sheet stays', async () => {
  await renderApp({
    path: 'purchase/2027-01-03',
    at: '2027-01-10T09:00',
    seed: (diary) => seedWeek(diary, '2027-01-03', [1, 2, 3, 4, 5, 6, 7])
  });
  await tap('purchase-tickets');
  expect(keyboard.height).toBeGreaterThan(0);

  await act(async () =>
    fireGestureHandler(getByGestureTestId('sheet-pull'), [
      { translationY: 0 },
      { translationY: 30 },
      { translationY: 60, velocityY: -500 }
    ])
  );
  await see('purchase-tickets');

  expect(keyboard.height).toBe(0);
});
