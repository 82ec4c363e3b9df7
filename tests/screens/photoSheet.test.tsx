import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Linking, Modal } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getDraft } from '@/storage/draftsStorage';

import { createCapturedPicture } from '../../scripts/sampleDiary/createCapturedPicture';
import { createPicture } from '../../scripts/sampleDiary/pictures';
import { addToGallery, gallery } from '../support/gallery';
import { phone } from '../support/phone';
import { press, renderApp, setAppState } from '../support/renderApp';
import {
  addPhotos,
  pressNth,
  pressWhenEnabled,
  takePhoto,
  waitUntilGone
} from '../support/writing';

const DAY = '2027-01-06';
const HIDDEN_TOO = { includeHiddenElements: true };

const openSheet = async (date = DAY, options = {}) => {
  const app = await renderApp({ path: `write/${date}`, ...options });
  await press('editor-add-photos');
  return app;
};
const getTimes = async () =>
  (await screen.findAllByTestId('sheet-photo')).map((cell) =>
    cell.props.accessibilityLabel.slice(-5)
  );
const layOutStage = async () =>
  fireEvent(await screen.findByTestId('crop-area'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } }
  });
const pressBack = () => act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());
const getPhotos = async ({ services }, date = DAY) =>
  (await services.database.read((sql) => getDraft(sql, date))).photos;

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
  await layOutStage();
  fireEvent.press(screen.getByText('1:1'));
  await screen.findByLabelText('Zoom in');
  fireGestureHandler(getByGestureTestId('crop-drag'), [
    { translationX: 0 },
    { translationX: -900 }
  ]);
  await pressWhenEnabled('crop-confirm');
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

test('adding all at once stops at a photo that will not load, and a full disk loses no other', async () => {
  await takePhoto(`${DAY}T07:00`);
  await takePhoto(`${DAY}T08:00`, { path: undefined });
  await takePhoto(`${DAY}T09:00`);
  const app = await openSheet();
  for (const index of [0, 1, 2]) await pressNth('sheet-photo', index);
  await press('sheet-confirm');
  await pressWhenEnabled('crop-all');
  expect(await screen.findByRole('alert')).toHaveTextContent(/could not be loaded/);
  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  await press('crop-skip');

  phone.isDiskFull = true;
  await pressWhenEnabled('crop-confirm');
  // The editor beneath may say so too, if it was about to save the first photo.
  await waitFor(() => expect(screen.getAllByRole('alert').at(-1)).toHaveTextContent(/space/));
  await waitFor(() => expect(screen.getByTestId('crop-whole')).toBeEnabled());
  phone.isDiskFull = false;
  const keepWhole = screen.getByTestId('crop-whole');
  await act(async () => [1, 2].forEach(() => fireEvent.press(keepWhole)));

  await waitUntilGone('crop-confirm');
  expect((await getPhotos(app)).map(({ takenAt }) => takenAt.slice(11, 16))).toEqual([
    '07:00',
    '09:00'
  ]);
});

test('Back steps back one photo, whose crop can be replaced, under the midnight warning', async () => {
  const friday = '2027-01-08';
  for (const time of ['08:00', '09:00']) await takePhoto(`${friday}T${time}`);
  const app = await openSheet(friday, { at: `${friday}T23:50` });
  const countWarnings = () => screen.getAllByText(/locks at midnight/, HIDDEN_TOO).length;
  for (const index of [0, 1]) await pressNth('sheet-photo', index);
  expect(countWarnings()).toBe(2);
  await press('sheet-confirm');
  await pressBack();
  await press('sheet-confirm');
  await layOutStage();
  expect(countWarnings()).toBe(2);
  fireEvent.press(screen.getByText('1:1'));
  await pressWhenEnabled('crop-confirm');
  await screen.findByText('2 of 2');
  await waitFor(() => expect(screen.getByTestId('crop-confirm')).toBeEnabled());

  await pressBack();
  expect(screen.getByLabelText('1:1')).toBeChecked();
  await pressWhenEnabled('crop-whole');
  await screen.findByText('2 of 2');
  await pressWhenEnabled('crop-confirm');

  await waitUntilGone('crop-confirm');
  expect(await getPhotos(app, friday)).toMatchObject([
    { width: 80, height: 60, isCover: true },
    { width: 80, height: 60, isCover: false }
  ]);
});

test('adding all at once keeps every crop that was made, and the rest whole', async () => {
  for (const time of ['07:00', '08:00', '09:00']) await takePhoto(`${DAY}T${time}`);
  const app = await openSheet();
  for (const index of [0, 1, 2]) await pressNth('sheet-photo', index);
  await press('sheet-confirm');
  await layOutStage();
  for (const next of ['2 of 3', '3 of 3']) {
    fireEvent.press(screen.getByText('1:1'));
    await pressWhenEnabled('crop-confirm');
    await screen.findByText(next);
  }
  await waitFor(() => expect(screen.getByTestId('crop-confirm')).toBeEnabled());
  await press('crop-back');
  expect(screen.getByTestId('crop-all')).toHaveTextContent('Add the last 2 now');
  await press('crop-back');

  await pressWhenEnabled('crop-all');

  await waitUntilGone('crop-confirm');
  expect((await getPhotos(app)).map(({ width }) => width)).toEqual([60, 60, 80]);
});

test('at midnight the sheet says that the day has locked, and stays for a camera above it', async () => {
  const app = await openSheet('2027-01-08', { at: '2027-01-08T23:59' });
  await screen.findByTestId('sheet-camera');
  const modal = screen.UNSAFE_getByType(Modal);

  await app.setTime('2027-01-09T00:00');

  expect(await within(modal).findByText(/Friday is locked/)).toBeOnTheScreen();
  expect(screen.queryByTestId('sheet-camera')).toBeNull();
  fireEvent.press(within(modal).getByLabelText('Close'));
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test('a photo is marked once added, however it is reached, and its twin of that second is not', async () => {
  const path = join(phone.root, 'burst-1.jpg');
  writeFileSync(path, await createCapturedPicture('2027:01:06 14:02:00', 80, 60));
  const { nativeId } = await takePhoto(`${DAY}T14:02:00.100`, { path });
  await takePhoto(`${DAY}T14:02:00.600`);
  const app = await renderApp({ path: `write/${DAY}` });
  await addPhotos();
  await app.restart(`write/${DAY}`);

  await press('editor-add-photos');
  await pressNth('sheet-photo', 0);
  // Android's picker gives a pick its id for a name.
  gallery.picks.push({ path, assetId: nativeId, fileName: `${nativeId}.jpg` });
  await pressWhenEnabled('sheet-browse');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /burst-1.jpg is in this entry already/
  );
  expect(screen.getAllByTestId('sheet-photo').map((cell) => cell.props.accessibilityLabel)).toEqual(
    ['Photo taken at 14:02, already in the entry', 'Photo taken at 14:02']
  );
  expect(screen.getByTestId('sheet-confirm')).toBeDisabled();
});

test('a prompt that was dismissed is shown again, and an earlier day has no camera', async () => {
  await takePhoto('2027-01-05T09:00');
  gallery.dismissesPrompt = true;
  await renderApp({ path: 'write/2027-01-05' });
  expect(await screen.findByTestId('editor-no-photo')).toHaveTextContent(/not allowed to see/);

  await press('editor-no-photo');

  expect(await getTimes()).toEqual(['09:00']);
  expect(screen.queryByTestId('sheet-camera')).toBeNull();
});

test('Take a photo asks for the camera only then, and the shot reaches the library and the entry', async () => {
  const path = join(phone.root, 'shot.jpg');
  writeFileSync(path, await createPicture(0, 80, 60));
  gallery.shots.push({ path, creationTime: Date.parse(`${DAY}T20:58+09:00`) });
  gallery.allowsCamera = false;
  const app = await openSheet();
  await screen.findByText('Your library has no photo from this day.');
  expect(gallery.wasAskedForCamera).toBe(false);

  await pressWhenEnabled('sheet-camera');
  expect(await screen.findByRole('alert')).toHaveTextContent(/not allowed to use the camera/);
  expect(screen.getByText('Open settings')).toBeOnTheScreen();

  gallery.allowsCamera = true;
  await pressWhenEnabled('sheet-camera');
  await pressWhenEnabled('crop-whole');
  await waitUntilGone('crop-confirm');

  expect(gallery.saved).toHaveLength(1);
  expect(await getPhotos(app)).toMatchObject([{ takenAt: `${DAY}T20:58:00.000+09:00` }]);
  await press('editor-add-photos');
  expect((await screen.findByTestId('sheet-photo')).props.accessibilityLabel).toMatch(/already/);
});
