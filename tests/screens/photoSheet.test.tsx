import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getDraft } from '@/storage/draftsStorage';

import { createCapturedPicture } from '../../scripts/sampleDiary/createCapturedPicture';
import { addToGallery, gallery } from '../support/gallery';
import { phone } from '../support/phone';
import { press, renderApp, setAppState } from '../support/renderApp';
import { confirmCrop, pressNth, takePhoto, waitUntilGone } from '../support/writing';

const DAY = '2027-01-06';

const openSheet = async (date = DAY, options = {}) => {
  const app = await renderApp({ path: `write/${date}`, ...options });
  await press('editor-add-photos');
  return app;
};
const getTimes = async () =>
  (await screen.findAllByTestId('sheet-photo')).map((cell) =>
    cell.props.accessibilityLabel.slice(-5)
  );
const getPhotos = async ({ services }) =>
  (await services.database.read((sql) => getDraft(sql, DAY))).photos;

test('Berlin on 2025-10-26, a 25-hour day: seven slots, and the 23:30 photo is offered', async () => {
  const zone = 'Europe/Berlin';
  for (const time of ['25T23:59', '26T23:30', '26T00:00', '27T00:00'])
    await takePhoto(`2025-10-${time}`, { zone });
  const noon = Date.parse('2025-10-26T12:00+01:00');
  addToGallery({ modificationTime: noon });
  addToGallery({ creationTime: noon, mediaType: 'video' });
  await takePhoto('2025-10-20T10:00', { zone, modificationTime: noon });
  await renderApp({ at: '2025-10-26T23:40', zone });
  expect(
    (await screen.findAllByTestId(/^slot-/)).map((slot) => slot.props.testID.slice(-5))
  ).toEqual(['10-26', '10-27', '10-28', '10-29', '10-30', '10-31', '11-01']);

  await press('slot-2025-10-26');
  await press('editor-add-photos');

  expect(await getTimes()).toEqual(['00:00', '12:00', '23:30']);
});

test('denied access is explained, and the sheet follows what is allowed on return', async () => {
  gallery.readAnswer = 'none';
  await takePhoto(`${DAY}T09:00`, { isShared: false });
  await openSheet();
  expect(await screen.findByRole('alert')).toHaveTextContent(/Allow access in the system settings/);
  expect(screen.queryByTestId('sheet-browse')).toBeNull();
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  fireEvent.press(screen.getByText('Open settings'));
  expect(openSettings).toHaveBeenCalled();

  gallery.readAnswer = 'limited';
  await setAppState('active');
  expect(await screen.findByText(/None of the photos that you have shared/)).toBeOnTheScreen();

  gallery.readAnswer = 'all';
  await setAppState('active');
  expect(await getTimes()).toEqual(['09:00']);
});

test('of 500 photos only a screenful is drawn', async () => {
  const start = Date.parse(`${DAY}T08:00+09:00`);
  for (let index = 0; index < 500; index++) addToGallery({ creationTime: start + index * 60_000 });
  await openSheet();

  const times = await getTimes();

  expect(times[0]).toBe('08:00');
  expect(times.length).toBeLessThan(50);
});

test('a pick from another day is refused by its date, and the rest come back selected', async () => {
  for (const [name, taken] of [
    ['old.jpg', '2026:12:25 10:00:00'],
    ['good.jpg', '2027:01:06 14:02:00']
  ]) {
    const path = join(phone.root, name);
    writeFileSync(path, await createCapturedPicture(taken, 200, 100));
    gallery.picks.push({ path });
  }
  const app = await openSheet();
  await screen.findByText('Your library has no photo from this day.');

  await press('sheet-browse');

  expect(await screen.findByRole('alert')).toHaveTextContent(/old\.jpg is from Dec 25, 2026/);
  expect(screen.getByTestId('sheet-photo')).toBeChecked();
  await press('sheet-confirm');
  fireEvent(await screen.findByTestId('crop-stage'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } }
  });
  fireEvent.press(screen.getByText('1:1'));
  await screen.findByLabelText('Zoom in');
  fireGestureHandler(getByGestureTestId('crop-drag'), [
    { translationX: 0 },
    { translationX: -900 }
  ]);
  await confirmCrop('1 of 1');
  await waitUntilGone('crop-confirm');
  expect(await getPhotos(app)).toMatchObject([
    {
      takenAt: '2027-01-06T14:02:00.000+09:00',
      cropRect: { x: 0.5, y: 0, w: 0.5, h: 1 },
      width: 100,
      height: 100
    }
  ]);
});

test('a photo that cannot be loaded is skipped, and a full disk loses no other', async () => {
  await takePhoto(`${DAY}T08:00`, { path: undefined });
  await takePhoto(`${DAY}T09:00`);
  const app = await openSheet();
  await pressNth('sheet-photo', 0);
  await pressNth('sheet-photo', 1);
  await press('sheet-confirm');
  expect(await screen.findByRole('alert')).toHaveTextContent(/could not be loaded/);
  await press('crop-skip');

  phone.isDiskFull = true;
  await confirmCrop('2 of 2');
  await waitFor(() => expect(screen.getByRole('alert')).toHaveTextContent(/out of space/));
  phone.isDiskFull = false;
  const keepWhole = screen.getByTestId('crop-whole');
  await act(async () => [1, 2].forEach(() => fireEvent.press(keepWhole)));

  await waitUntilGone('crop-confirm');
  expect(await getPhotos(app)).toMatchObject([{ takenAt: '2027-01-06T09:00:00.000+09:00' }]);
});
