import { trigger } from 'react-native-haptic-feedback';

export interface IHaptics {
  /** A ball landing. */
  tap: () => void;
  /** A scrubber passing a mark. */
  tick: () => void;
}

export const haptics: IHaptics = {
  tap: () => trigger('impactMedium'),
  tick: () => trigger('selection')
};
