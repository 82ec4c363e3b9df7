import { act, screen, waitFor } from '@testing-library/react-native';
import { chooseDocument } from 'expo-document-picker';
import { AccessibilityInfo } from 'react-native';

import { exportBytes, listPhotoFiles } from '../support/archives';
import { seedEntry } from '../support/diary';
import { press, renderApp, setAppState } from '../support/renderApp';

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

test('Undo waits while the app is away or a screen reader is on, and then lasts ten seconds', async () => {
  await renderApp({ seed: (services) => seedEntry(services, DATE) });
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
  expect(listPhotoFiles()).toHaveLength(1);
  expect(await isOfferedAfter('active', false, 13_000)).toBe(false);
  await waitFor(() => expect(listPhotoFiles()).toEqual([]));
});

test('Undo leaves an editor that is rewriting the day, and an import ends the offer', async () => {
  let empty;
  // So that the offer cannot run out on a slow machine.
  jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValue(true);
  await renderApp({
    seed: async (services) => {
      empty = await exportBytes(services);
      await seedEntry(services, DATE, { ball: 7 });
    }
  });
  await deleteDay();
  await press(`slot-${DATE}`);
  await screen.findByTestId('editor-body');
  await press('delete-undo');
  await waitFor(() => expect(screen.getByTestId(`slot-${DATE}`)).toHaveAccessibleName(/ball 7$/));

  await deleteDay();
  await press('tab-Settings');
  chooseDocument(empty);
  await press('settings-import');
  await press('import-confirm');
  await press('import-done');
  expect(screen.queryByTestId('delete-undo')).toBeNull();
  expect(listPhotoFiles()).toEqual([]);
});
