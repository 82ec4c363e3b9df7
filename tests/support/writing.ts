import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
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

/** Confirms the crop of the photo that the cropper shows as `progress`, such as "1 of 2". */
export const confirmCrop = async (progress) => {
  await screen.findByText(progress);
  await waitFor(() => expect(screen.getByTestId('crop-confirm')).toBeEnabled());
  await press('crop-confirm');
};

export const waitUntilGone = (testID) =>
  waitFor(() => expect(screen.queryAllByTestId(testID).length).toBe(0));

/** Adds the sheet's first photos to the open editor. */
export const addPhotos = async (count = 1) => {
  await press('editor-add-photos');
  for (let index = 0; index < count; index++) await pressNth('sheet-photo', index);
  await press('sheet-confirm');
  for (let index = 1; index <= count; index++) await confirmCrop(`${index} of ${count}`);
  await waitUntilGone('crop-confirm');
};

/** Taps Complete, and resolves with the ball that This Week then shows on the day. */
export const completeDay = async (date) => {
  await press('editor-complete');
  await waitUntilGone('editor-complete');
  // On a busy machine the animation may be over already.
  const arrival = screen.queryByTestId('ball-arrival');
  if (arrival) await act(async () => fireEvent.press(arrival));
  return waitFor(() =>
    Number(screen.getByTestId(`slot-${date}`).props.accessibilityLabel.match(/ball (\d+)$/)[1])
  );
};
