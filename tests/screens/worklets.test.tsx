import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { seedEntry } from '../support/diary';
import { press, renderApp } from '../support/renderApp';
import { takeWorkletFaults, workletFiles } from '../support/worklets';
import { pressNth, takePhoto } from '../support/writing';

// Every test ends with the check in support/worklets.ts. These show that it can fail, and that it
// reaches each screen that has gestures.
const expectWorkletsIn = (folder) =>
  waitFor(() => expect([...workletFiles].some((file) => folder.test(file))).toBe(true));

test('a worklet may call worklets and hand a plain function back, but not call it', () => {
  const plain = () => 1;
  const sound = () => {
    'worklet';
    return plain;
  };
  const faulty = () => {
    'worklet';
    return sound()() + plain();
  };

  expect(faulty()).toBe(2);
  expect(takeWorkletFaults()).toEqual([expect.stringMatching(/calls plain, which is no worklet$/)]);
});

test('the check reaches the calendar, the reader and the cropper', async () => {
  await takePhoto('2027-01-06T09:00');
  const app = await renderApp({
    path: 'calendar',
    seed: (services) => seedEntry(services, '2027-01-05')
  });
  await expectWorkletsIn(/(hooks|components)\/calendar\//);

  await press('calendar-day-2027-01-05');
  await screen.findByTestId('reader-menu');
  await expectWorkletsIn(/(hooks|components)\/reader\//);

  await app.restart('write/2027-01-06');
  await press('editor-add-photos');
  await pressNth('sheet-photo', 0);
  await press('sheet-confirm');
  fireEvent(await screen.findByTestId('crop-area'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } }
  });
  await expectWorkletsIn(/(hooks|components)\/.*Crop/);
});
