import { logFailure } from '@/device/log';
import { getLocalDate } from '@/utils/dateUtils';

import type { IServices } from './services';

/** The day to return to after a kill behind the camera. A shot that cannot be saved waits for the next launch. */
export const recoverShot = ({ device }: IServices): Promise<string | null> =>
  device.photoLibrary.recoverShot(getLocalDate(device.clock.getMoment())).catch((error) => {
    logFailure('Recovering a photo', error);
    return null;
  });
