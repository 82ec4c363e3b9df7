import { useEffect } from 'react';

import { logFailure } from '@/device/log';
import { allowRotation } from '@/device/orientation/orientation';
import { ROTATING_SCREENS } from '@/lib/constants/reader';

const useRotation = (frontScreen: string): void => {
  const canRotate = ROTATING_SCREENS.includes(frontScreen);
  useEffect(() => {
    allowRotation(canRotate).catch((error) => logFailure('Rotating the screen', error));
  }, [canRotate]);
};

export default useRotation;
