import { act, screen, waitFor } from '@testing-library/react-native';
import { chooseDocument } from 'expo-document-picker';
import { AccessibilityInfo } from 'react-native';

import { exportBytes, getState, listPhotoFiles, listRemoved } from '../support/archives';
import { seedEntry } from '../support/diary';
import { press, renderApp, setAppState } from '../support/renderApp';
import { type, waitUntilGone } from '../support/writing';

const DATE = '2027-01-05';

const deleteDay = async () => {
  await press(`slot-${DATE}`);
  await press('reader-menu');
  await press('reader-delete');
  await press('delete-confirm');
  await screen.findByTestId('delete-undo');
  await waitFor(() =>
    expect(screen.getByTestId(`slot-${DATE}`)).toHaveAccessibleName(/backfillable$/)
  );
};

afterEach(() => jest.useRealTimers());

test('Undo waits while the app is away or a screen reader is on, lasts ten seconds, and destroys nothing', async () => {
  const { services } = await renderApp({ seed: (fresh) => seedEntry(fresh, DATE) });
  await deleteDay();
  await setAppState('background');
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  const isOfferedAfter = async (state, isReaderOn, ms) => {
    jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValue(isReaderOn);
    await setAppState(state);
    await act(() => jest.advanceTimersByTimeAsync(ms));
    return screen.queryByTestId('delete-undo') !== null;
  };

  expect(await isOfferedAfter('background', false, 20_000)).toBe(true);
  expect(await isOfferedAfter('active', true, 20_000)).toBe(true);
  expect(await isOfferedAfter('active', false, 10_000)).toBe(true);
  expect(await isOfferedAfter('active', false, 13_000)).toBe(false);
  expect([(await listRemoved(services)).length, listPhotoFiles().length]).toEqual([1, 1]);
});

test('Undo leaves an editor that is rewriting the day, and an import ends the offer', async () => {
  let empty;
  // So that the offer cannot run out on a slow machine.
  jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValue(true);
  const { services } = await renderApp({
    seed: async (fresh) => {
      empty = await exportBytes(fresh);
      await seedEntry(fresh, DATE, { ball: 7 });
    }
  });
  await deleteDay();
  await press(`slot-${DATE}`);
  await type('editor-body', 'x');
  await press('delete-undo');
  await waitFor(() => expect(screen.getByTestId(`slot-${DATE}`)).toHaveAccessibleName(/ball 7$/));
  expect((await getState(services)).drafts).toMatchObject([{ body: `Written on ${DATE}\n\nx` }]);

  await deleteDay();
  await press('tab-Settings');
  chooseDocument(empty);
  await press('settings-import');
  await press('import-confirm');
  await press('import-done');
  expect(screen.queryByTestId('delete-undo')).toBeNull();
  expect(listPhotoFiles()).toEqual([]);
});

test('with the bar closed, a day can be read in Recently removed, brought back, and erased', async () => {
  const app = await renderApp({
    seed: (services) =>
      seedEntry(services, DATE, { ball: 7, body: 'One\nTwo', photos: [{ caption: 'Noon' }] })
  });
  await deleteDay();
  await press('delete-dismiss');
  await app.setTime('2027-01-16T21:00');
  await press('tab-Settings');
  await press('settings-removed');
  expect(await screen.findByTestId('removed-row')).toHaveTextContent(
    /Jan 5One TwoDeleted · 20 days left/
  );
  await press('removed-row');
  expect(await screen.findByTestId('removed-writing')).toHaveTextContent(
    /with its ball.OneTwo10:00Noon/
  );

  await press('removed-restore');
  await press('reader-menu');
  expect((await getState(app.services)).entries).toMatchObject([{ date: DATE, ball: 7 }]);

  await press('reader-delete');
  expect(await screen.findByText(/For 30 days you can bring it back/)).toBeOnTheScreen();
  await press('delete-confirm');
  await screen.findByTestId('delete-undo');
  await app.restart('removed');
  await press('removed-row');
  await press('removed-erase');
  await press('removed-keep');
  await press('removed-erase');
  expect(listPhotoFiles()).toHaveLength(1);
  await press('removed-erase-confirm');
  await waitUntilGone('removed-erase');
  expect(await screen.findByText('Recently removed is empty.')).toBeOnTheScreen();
  expect(listPhotoFiles()).toEqual([]);
});

test('the list lets go of what has had its time while the app was running', async () => {
  const app = await renderApp({ seed: (services) => seedEntry(services, DATE) });
  await deleteDay();
  await app.setTime('2027-02-06T09:00');
  await press('tab-Settings');
  await press('settings-removed');
  await screen.findByText('Recently removed is empty.');
  await waitFor(() => expect(listPhotoFiles()).toEqual([]));
});
