import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { DateTime } from 'luxon';

import { createPicture } from '../../scripts/sampleDiary/pictures';
import { addToGallery, gallery } from './gallery';
import { phone } from './phone';
import { press } from './renderApp';

/** Puts a real picture in the phone's library, taken at a local time such as 2027-01-06T09:00. */
export const takePhoto = async (localTime, { zone = 'Asia/Seoul', ...fields } = {}) => {
  const path = join(phone.root, `photo-${gallery.assets.length}.jpg`);
  writeFileSync(path, await createPicture(0, 80, 60));
  const creationTime = DateTime.fromISO(localTime, { zone }).toMillis();
  return addToGallery({ path, creationTime, ...fields });
};

export const pressNth = async (testID, index) => {
  const target = (await screen.findAllByTestId(testID))[index];
  await act(async () => fireEvent.press(target));
};

export const type = async (testID, text, index = 0) =>
  fireEvent.changeText((await screen.findAllByTestId(testID))[index], text);

export const pressWhenEnabled = async (testID) => {
  await waitFor(() => expect(screen.getByTestId(testID)).toBeEnabled());
  await press(testID);
};

export const waitUntilGone = (testID) =>
  waitFor(() => expect(screen.queryAllByTestId(testID).length).toBe(0));

/** Adds the first photos that the sheet still offers to the open editor, whole. */
export const addPhotos = async (count = 1) => {
  await press('editor-add-photos');
  const offered = (await screen.findAllByTestId('sheet-photo')).filter(
    (cell) => !cell.props.accessibilityState.checked
  );
  await act(async () => offered.slice(0, count).forEach((cell) => fireEvent.press(cell)));
  await press('sheet-confirm');
  await pressWhenEnabled(count > 1 ? 'crop-all' : 'crop-confirm');
  await waitUntilGone('crop-confirm');
};

/** Taps Complete, and resolves with the ball that This Week then shows on the day. */
export const completeDay = async (date) => {
  await press('editor-complete');
  await waitUntilGone('editor-complete');
  // On a busy machine the animation may be over already.
  const arrival = screen.queryByTestId('ball-arrival');
  if (arrival) await act(async () => fireEvent.press(arrival));
  const ball = await waitFor(() => within(screen.getByTestId(`slot-${date}`)).getByTestId('ball'));
  return Number(ball.props['aria-label'].match(/\d+/)[0]);
};
