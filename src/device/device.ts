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
  clock,
  diaryLock,
  fonts,
  photoFiles,
  // This Week needs none of the rest. Behind a getter, a part and its libraries load on first use.
  get appIcon(): typeof appIcon {
    return appIcon;
  },
  get archiveFiles(): typeof archiveFiles {
    return archiveFiles;
  },
  get cardImages(): typeof cardImages {
    return cardImages;
  },
  get haptics(): typeof haptics {
    return haptics;
  },
  get photoCropper(): typeof photoCropper {
    return photoCropper;
  },
  get photoLibrary(): typeof photoLibrary {
    return photoLibrary;
  },
  get reminderScheduler(): typeof reminderScheduler {
    return reminderScheduler;
  }
};

export type TDevice = typeof device;
