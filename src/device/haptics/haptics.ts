import { trigger } from 'react-native-haptic-feedback';

import type { IHaptics } from './IHaptics';

export const haptics: IHaptics = {
  tap: () => trigger('impactMedium'),
  tick: () => trigger('selection')
};
