import { useEffect } from 'react';

import { logFailure } from '@/device/log';
import { allowTurning } from '@/device/orientation/orientation';
import { TURNING_SCREENS } from '@/lib/constants/reader';

const useTurning = (frontScreen: string): void => {
  const canTurn = TURNING_SCREENS.includes(frontScreen);
  useEffect(() => {
    allowTurning(canTurn).catch((error) => logFailure('Turning the screen', error));
  }, [canTurn]);
};

export default useTurning;
