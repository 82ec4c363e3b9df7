import { createHash } from 'node:crypto';

import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';

import { ALL_DATES } from '@/lib/constants/dates';
import { getDraft, saveDrafts } from '@/storage/draftsStorage';
import { getEntriesBetween } from '@/storage/entriesStorage';

import { listRemoved } from '../support/archives';
import { createPhoto, seedEntry, seedWeek } from '../support/diary';
import { heldReferences } from '../support/nativeImage';
import { phone } from '../support/phone';
import { press, renderApp, setAppState } from '../support/renderApp';
import {
  addPhotos,
  completeDay,
  pressNth,
  takePhoto,
  type,
  waitUntilGone
} from '../support/writing';

const MONDAY = '2027-01-04';
const TUESDAY = '2027-01-05';
const WEDNESDAY = '2027-01-06';

afterEach(() => jest.useRealTimers());

const getEntries = ({ services }) =>
  services.database.read((sql) => getEntriesBetween(sql, ...ALL_DATES));
const getStoredDraft = ({ services }, date) => services.database.read((sql) => getDraft(sql, date));
const getText = async (testID) => (await screen.findByTestId(testID)).props.defaultValue;
const getStars = () =>
  screen.getAllByTestId('editor-cover').map((star) => star.props.accessibilityState.checked);
const expectAlert = (text) =>
  waitFor(() => expect(screen.getByRole('alert')).toHaveTextContent(text));
const countTaps = () => trigger.mock.calls.filter(([kind]) => kind === 'impactMedium').length;
const goBack = () => act(async () => fireEvent.press(screen.getByLabelText('Back')));

/** Opens the editor on a draft that is ready to complete. */
const openDraft = (date, options = {}) =>
  renderApp({
    path: `write/${date}`,
    seed: async (services) => {
      const draft = { date, body: 'A quiet day.', photos: [await createPhoto(services)] };
      await services.database.write((sql) => saveDrafts(sql, [draft]));
    },
    ...options
  });

test('acceptance check 2: text and a photo on Wednesday issue one ball, by the formula', async () => {
  await takePhoto('2027-01-06T09:15', { location: { latitude: 37.5, longitude: 127 } });
  const app = await renderApp({ at: '2027-01-06T21:00' });
  await press(`slot-${WEDNESDAY}`);
  await press('editor-complete');
  await expectAlert('Write a few words and add a photo first.');
  await type('editor-body', ' 바람이 좋았다.\n');
  await press('editor-complete');
  await expectAlert('Add at least one photo first.');
  await addPhotos();

  const ball = await completeDay(WEDNESDAY);

  const hash = createHash('sha256').update(
    ' 바람이 좋았다.\n|2027-01-06T12:00:00.000Z|2027-01-06|0'
  );
  expect(ball).toBe((hash.digest().readUInt32BE() % 45) + 1);
  expect(await getEntries(app)).toMatchObject([
    {
      date: WEDNESDAY,
      ball,
      photos: [{ takenAt: '2027-01-06T09:15:00.000+09:00', lat: 37.5, lng: 127, isCover: true }]
    }
  ]);
  expect(await getStoredDraft(app, WEDNESDAY)).toBeNull();
  expect(countTaps()).toBe(1);
  await waitFor(() => expect(heldReferences.size).toBe(0));
});

test('acceptance check 3: on Wednesday, Monday is backfilled and gets another ball', async () => {
  // The ball that Monday's text would get first.
  const hash = createHash('sha256').update('Monday|2027-01-06T12:00:00.000Z|2027-01-04|0');
  const taken = (hash.digest().readUInt32BE() % 45) + 1;
  await takePhoto('2027-01-04T10:00');
  await renderApp({ seed: (services) => seedEntry(services, WEDNESDAY, { ball: taken }) });
  expect((await screen.findByTestId(`slot-${MONDAY}`)).props.accessibilityLabel).toMatch(
    /backfillable$/
  );

  await press(`slot-${MONDAY}`);
  await type('editor-body', 'Monday');
  await addPhotos();

  expect(await completeDay(MONDAY)).not.toBe(taken);
});

test('acceptance check 9: removing the starred photo makes the earliest the cover', async () => {
  for (const time of ['15:00', '08:00', '12:00']) await takePhoto(`${WEDNESDAY}T${time}`);
  const app = await renderApp({ path: `write/${WEDNESDAY}` });
  await type('editor-body', 'Three photos');
  await addPhotos(3);
  await type('editor-caption', 'Noon', 1);
  await pressNth('editor-cover', 1);
  expect(getStars()).toEqual([false, true, false]);

  await pressNth('editor-remove', 1);
  expect(getStars()).toEqual([true, false]);

  await press('editor-undo');
  expect(getStars()).toEqual([false, true, false]);
  expect(screen.getAllByTestId('editor-caption')[1].props.defaultValue).toBe('Noon');

  // Undo leaves a newer star where it is.
  await pressNth('editor-remove', 1);
  await pressNth('editor-cover', 1);
  await press('editor-undo');
  expect(getStars()).toEqual([false, false, true]);

  await pressNth('editor-cover', 1);
  await pressNth('editor-remove', 1);
  await completeDay(WEDNESDAY);
  const [{ photos }] = await getEntries(app);
  expect(photos.map(({ takenAt, isCover }) => [takenAt.slice(11, 16), isCover])).toEqual([
    ['08:00', true],
    ['15:00', false]
  ]);
  await waitFor(async () => expect(await app.device.photoFiles.list()).toHaveLength(2));
});

test('a body and a caption return after Back and after a kill, and no ball was issued', async () => {
  await takePhoto('2027-01-06T09:00');
  const app = await renderApp({ path: `write/${WEDNESDAY}` });
  await addPhotos();
  await type('editor-body', 'Before Back');
  await type('editor-caption', 'A caption');
  await goBack();
  await within(await screen.findByTestId(`slot-${WEDNESDAY}`)).findByText('Draft');

  await press(`slot-${WEDNESDAY}`);
  expect(await getText('editor-body')).toBe('Before Back');

  // The database gets nothing more, as when the process dies.
  phone.isDiskFull = true;
  await type('editor-body', 'Before the kill');
  await app.restart(`write/${WEDNESDAY}`);

  expect(await getText('editor-body')).toBe('Before the kill');
  expect(await getText('editor-caption')).toBe('A caption');
  expect(await getEntries(app)).toEqual([]);
});

test('started on Tuesday 23:59 and completed twice at 00:01, it is one entry for Tuesday', async () => {
  const app = await openDraft(TUESDAY, { at: '2027-01-05T23:59' });
  const complete = await screen.findByTestId('editor-complete');
  expect(screen.queryByRole('alert')).toBeNull();
  await app.setTime('2027-01-06T00:01');

  await act(async () => [1, 2].forEach(() => fireEvent.press(complete)));

  await waitUntilGone('editor-complete');
  expect(await getEntries(app)).toMatchObject([
    { date: TUESDAY, writtenAt: '2027-01-05T15:01:00.000Z' }
  ]);
  // Left alone, the animation leads back by itself.
  expect(await screen.findByTestId(`slot-${TUESDAY}`)).toBeOnTheScreen();
  expect(await getStoredDraft(app, TUESDAY)).toBeNull();
  expect(countTaps()).toBe(1);
});

test('from Friday into Saturday there is no ball, and the text stays until discarded', async () => {
  const friday = '2027-01-08';
  const app = await openDraft(friday, { at: '2027-01-08T23:45' });
  await expectAlert(/locks at midnight/);
  await type('editor-body', 'Too late');
  await type('editor-caption', 'Dinner');

  app.device.clock.set('2027-01-09T00:01');
  await press('editor-complete');
  await app.setTime('2027-01-09T00:01');

  await expectAlert(/Friday is locked/);
  expect(screen.queryByTestId('editor-complete')).toBeNull();
  expect(await getEntries(app)).toEqual([]);

  await app.restart();
  await press(`slot-${friday}`);
  expect(await getText('editor-body')).toBe('Too late');
  for (const field of ['editor-body', 'editor-caption'])
    expect(screen.getByTestId(field).props.readOnly).toBe(true);
  expect(screen.queryByTestId('editor-remove')).toBeNull();
  await press('editor-copy');
  expect(await getStringAsync()).toBe('Too late\n\nDinner');

  await press('editor-discard');
  await press('editor-agree');
  await waitUntilGone('editor-body');
  expect(await getStoredDraft(app, friday)).toBeNull();
  expect(await listRemoved(app.services)).toMatchObject([
    { reason: 'discarded', body: 'Too late' }
  ]);
  expect(await app.device.photoFiles.list()).toHaveLength(1);
});

test('the address of a locked day says why, and offers nothing to write in', async () => {
  await renderApp({ path: 'write/2027-01-07' });
  await expectAlert(/Thursday has not come yet/);
  expect(screen.queryByTestId('editor-body')).toBeNull();
  expect(screen.queryByTestId('editor-complete')).toBeNull();
});

test('composing in mid-sentence while the draft saves never writes into the field', async () => {
  const app = await openDraft(WEDNESDAY);
  for (const word of ['ㅁ', '마', '맛', '맛이', '맛있', '맛있느', '맛있는']) {
    await type('editor-body', `오늘 ${word} 저녁`);
    await setAppState('inactive');
  }

  const { props } = screen.getByTestId('editor-body');
  expect([props.value, props.maxLength, props.defaultValue]).toEqual([
    undefined,
    undefined,
    'A quiet day.'
  ]);
  await waitFor(async () =>
    expect(
      await app.services.database.read((sql) => sql.getAllAsync('SELECT body FROM drafts'))
    ).toEqual([{ body: '오늘 맛있는 저녁' }])
  );
});

test('writing past the limit is kept whole and refused, until it is shortened', async () => {
  const app = await openDraft(WEDNESDAY);
  await type('editor-body', '가'.repeat(50_002));
  await expectAlert(/2 over the limit/);
  await press('editor-complete');
  await screen.findByText(/Shorten the writing/);
  expect((await getStoredDraft(app, WEDNESDAY)).body).toHaveLength(50_002);

  await type('editor-body', '🌰'.repeat(50_000));
  await waitFor(() => expect(screen.queryByRole('alert')).toBeNull());
});

test('on a full disk Complete says so, leaving asks first, and a retry succeeds', async () => {
  const app = await openDraft(WEDNESDAY);
  await screen.findByTestId('editor-body');
  phone.isDiskFull = true;
  await type('editor-body', 'Every word');
  await press('editor-complete');
  await expectAlert(/out of space/);

  await goBack();
  await press('editor-keep');
  phone.isDiskFull = false;
  await completeDay(WEDNESDAY);

  expect(await getEntries(app)).toMatchObject([{ body: 'Every word' }]);
});

test('an edit is a draft until it is saved or discarded, and the ball stays', async () => {
  const app = await renderApp({
    at: '2027-03-01T10:00',
    path: `write/${MONDAY}`,
    seed: (services) => seedEntry(services, MONDAY, { body: 'First', ball: 33, photos: [{}, {}] })
  });
  const [original] = await getEntries(app);
  await type('editor-body', 'Second thoughts');
  await pressNth('editor-remove', 0);
  await app.restart(`read/${MONDAY}`);
  await press('reader-unsaved');
  expect(await getText('editor-body')).toBe('Second thoughts');

  await press('editor-discard');
  await press('editor-agree');
  await screen.findByTestId('reader-menu');
  await waitUntilGone('reader-unsaved');
  expect(await getEntries(app)).toEqual([original]);
  expect(await app.device.photoFiles.list()).toHaveLength(2);

  await app.restart(`write/${MONDAY}`);
  expect(await getText('editor-body')).toBe('First');
  await type('editor-body', 'Third');
  await pressNth('editor-remove', 0);
  await press('editor-complete');
  await waitUntilGone('editor-body');

  expect(await getEntries(app)).toEqual([
    {
      ...original,
      body: 'Third',
      updatedAt: '2027-03-01T01:00:00.000Z',
      photos: [{ ...original.photos[1], isCover: true }]
    }
  ]);
  expect(await getStoredDraft(app, MONDAY)).toBeNull();
  await waitFor(async () =>
    expect(await app.device.photoFiles.list()).toEqual([original.photos[1].fileUri])
  );
});

test('text that one key wiped comes back by Undo, and after a kill from Recently removed', async () => {
  const [body, caption] = ['가나다라 '.repeat(160), 'A caption that is worth keeping'];
  const app = await renderApp({
    path: `write/${MONDAY}`,
    seed: (services) => seedEntry(services, MONDAY, { body, photos: [{ caption }] })
  });
  await type('editor-body', 'ㅎ');
  await type('editor-caption', '');
  expect(await screen.findByTestId('editor-undo')).toHaveTextContent(/Text removed/);
  await press('editor-undo');
  await press('editor-undo');
  expect([await getText('editor-body'), await getText('editor-caption')]).toEqual([body, caption]);
  expect(screen.queryByTestId('editor-undo')).toBeNull();
  await waitFor(async () => expect(await listRemoved(app.services)).toEqual([]));

  // The database gets nothing more, as when the process dies.
  phone.isDiskFull = true;
  await type('editor-body', 'x');
  await app.restart();
  phone.isDiskFull = false;
  await press('tab-Settings');
  await press('settings-removed');
  await press('removed-row');
  await press('removed-restore');
  expect(await getText('editor-body')).toBe(`x\n\n${body}`);
});

test('a photo that was removed from an edit keeps its file behind another screen', async () => {
  await takePhoto('2027-01-04T18:00');
  const listen = jest.spyOn(Linking, 'addEventListener');
  const app = await renderApp({
    path: `write/${MONDAY}`,
    seed: (services) => seedEntry(services, MONDAY)
  });
  await addPhotos();
  await pressNth('editor-remove', 1);

  await act(async () => listen.mock.lastCall[1]({ url: `test://map/${MONDAY}` }));
  await screen.findByText('No locations for this day');
  await goBack();
  await press('editor-undo');
  await press('editor-complete');
  await waitUntilGone('editor-body');

  const [{ photos }] = await getEntries(app);
  expect(photos).toHaveLength(2);
  expect((await app.device.photoFiles.list()).sort()).toEqual(photos.map((p) => p.fileUri).sort());
});

test('writing begun at 00:30 moves to yesterday, which says that it has no photo', async () => {
  const app = await renderApp({ at: '2027-01-06T00:30', path: `write/${WEDNESDAY}` });
  await type('editor-body', 'About Tuesday');
  expect(screen.queryByTestId('editor-no-photo')).toBeNull();
  await press('editor-move');
  expect(screen.getAllByTestId(/^move-to/).map((row) => row.props.testID.slice(-2))).toEqual([
    '05',
    '04',
    '03'
  ]);
  await press(`move-to-${TUESDAY}`);

  expect(await screen.findByTestId('editor-no-photo')).toHaveTextContent(/no photo from Tuesday/);
  expect(await getText('editor-body')).toBe('About Tuesday');
  expect(await getStoredDraft(app, WEDNESDAY)).toBeNull();

  await takePhoto('2027-01-05T12:00');
  await waitUntilGone('editor-no-photo');
});

test('the ball that fills the last gap is the sixth, and leads to the six numbers', async () => {
  await takePhoto('2027-01-04T12:00');
  await renderApp({
    at: '2027-01-08T21:00',
    path: `write/${MONDAY}`,
    seed: (services) => seedWeek(services, '2027-01-03', [1, null, 3, 4, 5, 6])
  });
  await type('editor-body', 'Monday at last');
  await addPhotos();
  await press('editor-complete');

  expect((await screen.findByTestId('ball-arrival')).props.accessibilityLabel).toMatch(
    /^The sixth ball: \d+/
  );
  await press('arrival-next');
  await screen.findByRole('heading', { name: /six numbers/i });
  expect(screen.queryByTestId('ball-arrival')).toBeNull();
});

test('the seventh ball stays longer than a day’s, and then leads to This Week by itself', async () => {
  await takePhoto('2027-01-09T12:00');
  await renderApp({
    at: '2027-01-09T15:00',
    path: 'write/2027-01-09',
    seed: (services) => seedWeek(services, '2027-01-03', [1, 2, 3, 4, 5, 6])
  });
  await type('editor-body', 'Saturday');
  await addPhotos();
  await press('editor-complete');
  await screen.findByTestId('ball-arrival');
  await setAppState('background');
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  await setAppState('active');

  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(screen.getByTestId('ball-arrival')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(screen.getByTestId('week-status')).toHaveTextContent(/All seven days are written/);
});
