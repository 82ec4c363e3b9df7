import { rmSync } from 'node:fs';

import { act } from '@testing-library/react-native';
import { compact } from 'es-toolkit';
import { Platform } from 'react-native';

import { draw } from './draw';
import { findFaults } from './faults';
import { findCaretObstacle, findTapObstacle, see, seeGone, tap, typeOn } from './finger';
import { getWords } from './hosts';
import { layOut } from './layOut';

const IS_DRAWING = process.env.npm_lifecycle_event === 'tour';
const FOLDER = `.cache/tour/${Platform.OS}`;
const SPOKEN = [
  'accessibilityLabel',
  'aria-label',
  'accessibilityHint',
  'placeholder',
  'inputAccessoryViewButtonLabel'
];

const faults = [];
let stops = 0;

/** All that was shown or read out at the stops. */
export const wordsMet = [];

const getOwnWords = ({ host, text }) =>
  compact([text && getWords(host), ...SPOKEN.map((name) => host.props[name])]);

if (IS_DRAWING) rmSync(FOLDER, { recursive: true, force: true });

// Reported at the end, so that one run shows them all.
afterEach(() => expect(faults.splice(0)).toEqual([]));

/** Waits for a test id, and inspects the screen that has it. `npm run tour` also draws it. */
export const stopAt = async (name, testID) => {
  await see(testID);
  faults.push(...findFaults().map((fault) => `${name}: ${fault}`));
  const hidden = findCaretObstacle();
  if (hidden) faults.push(`${name}: the caret ${hidden}`);
  wordsMet.push(...layOut().boxes.flatMap(getOwnWords));
  if (IS_DRAWING) await act(() => draw(`${FOLDER}/${`${++stops}`.padStart(2, '0')} ${name}.png`));
};

export const visit = async (name, tapID, readyID) => {
  await tap(tapID);
  await stopAt(name, readyID);
};

export const goBack = () => tap(/^(Back|Close|뒤로|닫기)$/, -1);

/** Types into a field. Its caret and the button that confirms it must be in sight all the while. */
export const fillIn = async (testID, text, confirmID) => {
  await tap(testID);
  await typeOn(text);
  expect(findTapObstacle(confirmID)).toBeUndefined();
};

/** Adds the day's first photo to the open editor. */
export const addPhoto = async () => {
  for (const testID of ['editor-add-photos', 'sheet-photo', 'sheet-confirm', 'crop-confirm'])
    await tap(testID);
  await seeGone('crop-confirm');
};
