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

test('a day without locations says so', async () => {
  await openMap([{}]);
  expect(await screen.findByText('No locations for this day')).toBeOnTheScreen();
  expect(screen.queryByTestId('map-pin')).toBeNull();
});
