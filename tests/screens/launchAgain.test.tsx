import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { act, render, screen, waitFor } from '@testing-library/react-native';
import { chooseDocument } from 'expo-document-picker';
import { collectOldHandles, databaseFile } from 'expo-sqlite';
import { Platform } from 'react-native';

import { dayMarker } from '@/device/dayMarker/dayMarker';
import { getSetting, saveSetting } from '@/storage/settingsStorage';

import App from '../../app/App';
import { createCapturedPicture } from '../../scripts/sampleDiary/createCapturedPicture';
import { exportBytes } from '../support/archives';
import { createTestDevice, openTestServices, seedEntry, seedWeek } from '../support/diary';
import { gallery } from '../support/gallery';
import { phone, resetPhone } from '../support/phone';
import { press, renderApp } from '../support/renderApp';
import { addPhotos, completeDay, takePhoto, type } from '../support/writing';

const WEEK = '2027-01-03';
const TODAY = '2027-01-06';

/** Mounting again with the same device is what Android does to recreate its activity. */
const mount = async (device = createTestDevice()) => {
  render(<App device={device} />);
  await act(async () => undefined);
};

const createExport = async () => {
  const services = await openTestServices();
  await seedWeek(services, WEEK, [7, 12]);
  saveSetting('reminderOn', true);
  return exportBytes(services);
};

const restore = async (archive) => {
  chooseDocument(archive);
  for (const step of ['welcome-restore', 'import-confirm', 'import-done']) await press(step);
};

const expectSunday = async () =>
  expect(await screen.findByTestId(`slot-${WEEK}`)).toHaveAccessibleName(/ball 7$/);

test('mounted twice in one runtime, the app is where it was and can still save', async () => {
  const device = createTestDevice();
  saveSetting('disclaimerAccepted', true);
  await takePhoto(`${TODAY}T09:00`);
  await mount(device);
  await press(`slot-${TODAY}`);
  await type('editor-body', 'Before the text grew');

  screen.unmount();
  await mount(device);
  collectOldHandles();

  await addPhotos();
  expect(await completeDay(TODAY)).toBeGreaterThan(0);
  expect(screen.getByTestId(`slot-${TODAY}`)).toHaveTextContent(/Before the text grew/);
});

test('a screen beneath another takes no touch', async () => {
  await renderApp({ seed: (services) => seedEntry(services, TODAY), path: 'calendar' });
  const isReachable = () => {
    let view = screen.getByTestId('calendar-previous', { includeHiddenElements: true });
    while (view && view.props.pointerEvents !== 'none') view = view.parent;
    return !view;
  };
  await screen.findByTestId('calendar-previous');
  expect(isReachable()).toBe(true);

  await press(`calendar-day-${TODAY}`);
  await screen.findByTestId('reader-menu');

  expect(isReachable()).toBe(false);
});

if (Platform.OS === 'android') {
  test('killed behind the camera, the app returns to that day’s editor with the shot', async () => {
    const path = join(phone.root, 'shot.jpg');
    writeFileSync(path, await createCapturedPicture('2027:01:06 20:58:00', 80, 60));
    await renderApp({
      seed: async ({ device: { photoLibrary, clock } }) => {
        await photoLibrary.requestAccess();
        gallery.shots.push({ path, isKilled: true });
        void photoLibrary.takePhoto(clock.getMoment);
        await waitFor(() => expect(gallery.shots).toEqual([]));
      }
    });

    await screen.findByTestId('editor-body');
    expect(gallery.saved).toHaveLength(1);
  });
}

if (Platform.OS === 'ios') {
  test('a new iPhone says that the diary stayed on the old one, until it is restored', async () => {
    const archive = await createExport();
    await renderApp();
    await waitFor(() => expect(dayMarker.get()).toBe(2));
    screen.unmount();
    resetPhone();
    dayMarker.set(2);

    const app = await renderApp({ isFirstLaunch: true });
    await screen.findByTestId('welcome-absent');
    await app.restart();
    expect(await screen.findByTestId('welcome-absent')).toHaveTextContent(/2 days.*old iPhone/);

    await restore(archive);
    expect(screen.queryByTestId('welcome-absent')).toBeNull();
  });
}

test('after a restore, the welcome offers no other, and Not now means no reminder', async () => {
  const archive = await createExport();
  resetPhone();
  await renderApp({ isFirstLaunch: true });
  await screen.findByTestId('welcome-restore');
  expect(screen.queryByTestId('welcome-absent')).toBeNull();

  await restore(archive);
  expect(screen.getByTestId('welcome-days')).toHaveTextContent(/2 days/);
  expect(screen.queryByTestId('welcome-restore')).toBeNull();
  expect(getSetting('reminderOn')).toBe(true);

  await press('welcome-accept');
  await press('reminder-skip');
  await expectSunday();
  expect(getSetting('reminderOn')).toBe(false);
});

test.each([
  ['in its header', 0],
  // The launch reads the first page and the journal's, and This Week then meets the second.
  ['in its entries', 4096]
])('a database damaged %s is set aside, and an export takes its place', async (_name, start) => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const archive = await createExport();
  await databaseFile.write(databaseFile.read().fill(7, start, start + 4096));
  saveSetting('disclaimerAccepted', true);
  dayMarker.set(2);
  await mount();

  expect(await screen.findByRole('alert')).toHaveTextContent(/is damaged/);
  await screen.findByTestId('damage-save');
  await press('damage-restore');
  await press('damage-confirm');
  expect(await screen.findByTestId('welcome-absent')).toHaveTextContent(/has been set aside/);
  await restore(archive);
  await press('welcome-accept');
  await press('reminder-skip');

  await expectSunday();
  await press('tab-Settings');
  await screen.findByText('Save the damaged diary’s files');
});
