import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { seedEntry } from '../support/diary';
import { renderApp } from '../support/renderApp';

const DATE = '2027-01-05';
const HARBOUR = { lat: -16.8, lng: 179.9 };
const PHOTOS = [
  { id: 'nowhere' },
  { id: 'first', ...HARBOUR },
  { id: 'island', lat: -16.7, lng: -179.8, caption: 'Over the line' },
  { id: 'second', ...HARBOUR }
];

const openMap = (photos, query = '') =>
  renderApp({
    path: `map/${DATE}${query}`,
    seed: (services) => seedEntry(services, DATE, { photos })
  });
const getShownId = () => screen.getByTestId(/^map-photo-/).props.testID.replace('map-photo-', '');

test('a pin or a row shows its photo, and photos at one spot take turns', async () => {
  await openMap(PHOTOS, '?photoId=island');
  expect(await screen.findAllByTestId('map-row')).toHaveLength(3);
  expect(screen.getByTestId(Platform.OS === 'ios' ? 'map-view' : 'map-plot')).toBeOnTheScreen();
  expect(screen.getAllByTestId('map-pin')).toHaveLength(2);
  expect(getShownId()).toBe('island');

  for (const id of ['first', 'second', 'first']) {
    fireEvent.press(screen.getByLabelText('Pin of photos 2, 4'));
    expect(getShownId()).toBe(id);
  }

  fireEvent.press(screen.getByLabelText('Photo 3, 10:02 · Over the line, 16.7000° S, 179.8000° W'));
  expect(getShownId()).toBe('island');
});

test('a shared pin opens out, until all pins or a photo from elsewhere are asked for', async () => {
  await openMap([
    { id: 'palace', lat: 37.5796, lng: 126.977 },
    { id: 'river', lat: 37.5284, lng: 126.9341 },
    { id: 'peak', lat: 33.4581, lng: 126.9425 },
    { id: 'beach', lat: 33.394, lng: 126.8 }
  ]);
  const getPins = () => screen.getAllByTestId('map-pin').map((pin) => pin.props.accessibilityLabel);
  const tap = async (label) => fireEvent.press(await screen.findByLabelText(label));
  const wholeDay = ['Pin of photos 1, 2', 'Pin of photos 3, 4'];

  await tap(wholeDay[1]);
  expect([getShownId(), getPins()]).toEqual(['peak', ['Pin of photo 3', 'Pin of photo 4']]);
  if (Platform.OS === 'ios')
    expect(screen.getByTestId('map-view').props.region.latitude).toBeCloseTo(33.43);
  await tap('Pin of photo 4');
  expect([getShownId(), getPins().length]).toEqual(['beach', 2]);
  await tap(/^Photo 2, /);
  expect(getPins()).toEqual(wholeDay);

  await tap(wholeDay[0]);
  expect([getShownId(), getPins()]).toEqual(['river', ['Pin of photo 1', 'Pin of photo 2']]);
  fireEvent.press(screen.getByTestId('map-whole-day'));
  expect(getPins()).toEqual(wholeDay);
  expect(screen.queryByTestId('map-whole-day')).toBeNull();
});

test('a photo without a place gives way to the nearest in time', async () => {
  await openMap([...PHOTOS, { id: 'last' }], '?photoId=last');
  expect(await screen.findByTestId('map-photo-second')).toBeOnTheScreen();
});

test('a day without locations says so', async () => {
  await openMap([{}]);
  expect(await screen.findByText('No locations for this day')).toBeOnTheScreen();
  expect(screen.queryByTestId('map-pin')).toBeNull();
});
