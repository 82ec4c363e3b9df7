import { appIcon } from './appIcon/appIcon';
import { archiveFiles } from './archiveFiles/archiveFiles';
import { cardImages } from './cardImages/cardImages';
import { clock } from './clock/clock';
import { diaryLock } from './diaryLock/diaryLock';
import { fonts } from './fonts/fonts';
import { haptics } from './haptics/haptics';
import { photoCropper } from './photoCropper/photoCropper';
import { photoFiles } from './photoFiles/photoFiles';
import { photoLibrary } from './photoLibrary/photoLibrary';
import { reminderScheduler } from './reminderScheduler/reminderScheduler';

/** Everything the phone does for the app. The bundler takes each part's `.web` twin for a browser. */
export const device = {
  appIcon,
  archiveFiles,
  cardImages,
  clock,
  diaryLock,
  fonts,
  haptics,
  photoCropper,
  photoFiles,
  photoLibrary,
  reminderScheduler
};

export type TDevice = typeof device;
