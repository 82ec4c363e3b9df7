import { act, screen } from '@testing-library/react-native';

import { press, renderApp } from '../support/renderApp';

const LATE_PARTS = {
  carousel: /node_modules\/react-native-reanimated-carousel\//,
  zod: /node_modules\/zod\//,
  exif: /node_modules\/exifreader\//,
  zip: /react-native-zip-archive/,
  forms: /node_modules\/react-hook-form\//,
  cards: /src\/components\/share\//,
  editor: /src\/components\/editor\//,
  reader: /src\/components\/reader\/Reader\./
};

const mockAfterPaint = [];
jest.mock('@/device/views/views', () => ({
  ...jest.requireActual('@/device/views/views'),
  runAfterPaint: (work) => mockAfterPaint.push(work)
}));

const getEvaluated = () =>
  Object.keys(LATE_PARTS).filter((name) =>
    Object.keys(require.cache).some((path) => LATE_PARTS[name].test(path))
  );

test('This Week shows before anything else is loaded, a day’s screens follow, and the rest waits for its use', async () => {
  await renderApp();
  await screen.findByTestId('week-status');
  expect(getEvaluated()).toEqual([]);

  await act(async () => mockAfterPaint.forEach((work) => work()));
  await press('tab-Calendar');
  await screen.findByTestId('calendar-previous');

  expect(getEvaluated()).toEqual(['carousel', 'editor', 'reader']);
});
