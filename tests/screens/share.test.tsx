import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { sharedFiles } from 'expo-sharing';
import { Linking, PixelRatio, Platform, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import sharp from 'sharp';

import { seedEntry, seedWeek } from '../support/diary';
import { gallery } from '../support/gallery';
import { phone } from '../support/phone';
import { press, renderApp } from '../support/renderApp';

const WEEK = '2027-01-03';
const DAY = '2027-01-05';
const BALLS = [7, 34, 28, 18, 3, 41, 12];
// A card is one picture to a screen reader.
const HIDDEN = { includeHiddenElements: true };

const openDay = async (fields = {}, afterSeed = undefined) => {
  let entry;
  await renderApp({
    path: `share/day/${DAY}`,
    seed: async (services) => {
      entry = await seedEntry(services, DAY, fields);
      await afterSeed?.(services, entry);
    }
  });
  await screen.findByTestId('share-save');
  return entry;
};

const openWeek = (at, balls = BALLS) =>
  renderApp({
    at,
    path: `share/week/${WEEK}`,
    seed: (services) => seedWeek(services, WEEK, balls)
  });

const choose = async (name) => fireEvent.press(await screen.findByRole('radio', { name }));
const getCard = () => screen.getByTestId('share-card', HIDDEN);
const getImages = (root) => root.findAll((node) => node.type === 'View' && node.props.source);
const getUris = (root) => getImages(root).map((image) => image.props.source.uri);
const getSize = async ({ bytes }) => {
  const { width, height } = await sharp(bytes).metadata();
  return [width, height];
};

const spies = [];
const spyOn = (...target) => spies[spies.push(jest.spyOn(...target)) - 1];
afterEach(() => spies.splice(0).forEach((spy) => spy.mockRestore()));

test('acceptance check 10: a saved story is 1080×1920 at every pixel ratio', async () => {
  await openDay();
  await choose('Postcard');
  const ratio = spyOn(PixelRatio, 'get');

  for (const [index, value] of [2, 2.625, 3].entries()) {
    ratio.mockReturnValue(value);
    await press('share-save');
    await waitFor(() => expect(gallery.saved).toHaveLength(index + 1));
    await screen.findByText('Saved to your photos');
    expect(await getSize(gallery.saved[index])).toEqual([1080, 1920]);
  }
  expect(gallery.wasAskedToRead).toBe(false);
});

test('a refusal says why and leads to the settings, and the card can still be sent', async () => {
  gallery.allowsSaving = false;
  await openDay();
  await press('share-save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/not allowed to add to your photos/);
  fireEvent.press(screen.getByText('Open settings'));
  expect(Linking.openSettings).toHaveBeenCalled();

  await press('share-send');
  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  expect(await getSize(sharedFiles[0])).toEqual([1080, 1920]);
  expect(gallery.saved).toEqual([]);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('from Android 11, saving asks for no permission', async () => {
  spyOn(Platform, 'Version', 'get').mockReturnValue(30);
  const create = spyOn(require('expo-media-library').Asset, 'create').mockResolvedValue({});
  await openDay();
  await press('share-save');

  await screen.findByText('Saved to your photos');
  expect(create).toHaveBeenCalledTimes(1);
  expect(gallery.wasAskedToSave).toBe(Platform.OS === 'ios');
});

test('a failed capture names its cause, and a double tap afterwards saves one image', async () => {
  await openDay();
  phone.isDiskFull = true;
  await press('share-save');
  expect(await screen.findByRole('alert')).toHaveTextContent(/could not be made.*out of space/);

  phone.isDiskFull = false;
  const save = screen.getByTestId('share-save');
  fireEvent.press(save);
  fireEvent.press(save);
  await screen.findByText('Saved to your photos');
  expect(captureRef).toHaveBeenCalledTimes(2);
  expect(gallery.saved).toHaveLength(1);
});

test('the capture waits until every photo is displayed or has failed', async () => {
  spyOn(require('expo-image'), 'Image').mockImplementation((props) => <View {...props} />);
  await openDay({ photos: [{}, {}] });
  await choose('Instant');
  await press('share-save');
  await screen.findByText('Making the image…');

  const [first, second] = getImages(getCard());
  await act(async () => first.props.onDisplay());
  expect(captureRef).not.toHaveBeenCalled();

  await act(async () => second.props.onError());
  await screen.findByText('Saved to your photos');
});

test('of 100 photos six are drawn, in full only on the card, and none that is missing', async () => {
  const entry = await openDay({ photos: Array(100).fill({}) }, ({ device }, { photos }) =>
    device.photoFiles.remove([photos[0].fileUri])
  );
  await choose('Grid');
  const chooser = screen.getByLabelText('Card style');
  await waitFor(() => expect(new Set(getUris(chooser)).size).toBe(6));

  expect(new Set(getUris(getCard())).size).toBe(6);
  expect(getUris(getCard()).join()).not.toContain('thumbnails');
  expect(getUris(getCard()).join()).not.toContain(entry.photos[0].fileUri);
  for (const uri of getUris(chooser)) expect(uri).toContain('/thumbnails');
});

test('every story draws on a phone, with text that ignores the system’s size', async () => {
  await openDay({ body: '하', photos: [{ lat: 37.75, lng: -119.53 }] });
  const styles = screen.getAllByTestId('share-style');
  expect(styles).toHaveLength(16);

  for (const style of styles) {
    fireEvent.press(style);
    expect(style).toBeChecked();
    const texts = getCard().findAll((node) => node.type === 'Text');
    expect(texts.length).toBeGreaterThan(0);
    expect(texts.filter((text) => text.props.allowFontScaling !== false)).toEqual([]);
    expect(within(getCard()).queryByText(/°|37\.7|119/, HIDDEN)).toBeNull();
  }
});

test('each line card shows the seven balls and says that it is not a ticket', async () => {
  await openWeek('2027-01-09T21:00');
  const styles = await screen.findAllByTestId('share-style');
  expect(styles).toHaveLength(4);

  for (const style of styles) {
    fireEvent.press(style);
    const card = within(getCard());
    expect(card.getAllByTestId('ball', HIDDEN)).toHaveLength(7);
    for (const ball of BALLS) expect(card.getByLabelText(`ball ${ball}`, HIDDEN)).toBeTruthy();
    expect(card.getByText(/Not a ticket/, HIDDEN)).toBeTruthy();
  }

  await choose('Tuesday');
  expect(within(getCard()).getByText(`Written on ${DAY}`, HIDDEN)).toBeTruthy();
});

test('a week has no cards before its envelope, and an unwritten day has none', async () => {
  const app = await openWeek('2027-01-09T20:59');
  await screen.findByText(/no cards until its envelope arrives/);
  expect(screen.queryByTestId('share-save')).toBeNull();

  for (const [address, message] of [
    ['share/week/2026-12-27', /fewer than seven entries/],
    ['share/day/2026-12-27', /no entry, so it has no cards/]
  ]) {
    await app.restart(address);
    await screen.findByText(message);
    expect(screen.queryByTestId('share-save')).toBeNull();
  }
});
