import { useSetAtom } from 'jotai';
import { type GestureResponderEvent, Keyboard } from 'react-native';

import { renewShieldAtom } from '@/atoms/tapShieldAtom';

import useTapShield from './useTapShield';

/** A field's `onPress`. The keyboard that it raises may carry a final control up under the finger. */
const useFieldShield = (): ((event: GestureResponderEvent) => void) => {
  const raiseShield = useTapShield();
  const renewShield = useSetAtom(renewShieldAtom);
  return ({ nativeEvent: { pageX, pageY } }) => {
    if (!Keyboard.isVisible() && raiseShield(pageX, pageY)) renewShield();
  };
};

export default useFieldShield;
