import { useAtom, useSetAtom } from 'jotai';
import { type ReactElement, useEffect, useLayoutEffect, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

import { renewShieldAtom, SHIELD_REACH, tapShieldAtom } from '@/atoms/tapShieldAtom';
import { FOCUS_SPARING_PROPS } from '@/device/views/views';

/** An unseen patch over the last tap, which takes the second half of a double tap. One for each window. */
const TapShield = (): ReactElement | null => {
  const [shield, setShield] = useAtom(tapShieldAtom);
  const renewShield = useSetAtom(renewShieldAtom);
  // A patch that vanished under a finger would hand its tap to the control beneath.
  const [touched, setTouched] = useState<typeof shield>(null);

  useEffect(() => {
    if (!shield) return;
    const timer = setTimeout(() => setShield(null), shield.duration);
    return () => clearTimeout(timer);
  }, [shield, setShield]);

  // This window's closing uncovers the one beneath.
  useLayoutEffect(() => renewShield, [renewShield]);

  const place = touched ?? shield;
  if (!place) return null;

  // A browser's click follows the touch's end, unless that is prevented.
  const handleRelease = (event: GestureResponderEvent): void => {
    if (event.cancelable) event.preventDefault();
    setTouched(null);
  };

  return (
    // Clipped, or at the window's edge it would widen a browser's page.
    <View aria-hidden pointerEvents="box-none" className="absolute inset-0 overflow-hidden">
      <View
        testID="tap-shield"
        collapsable={false}
        onTouchStart={() => setTouched(place)}
        onTouchEnd={handleRelease}
        onTouchCancel={handleRelease}
        {...FOCUS_SPARING_PROPS}
        style={{
          position: 'absolute',
          left: place.x - SHIELD_REACH,
          top: place.y - SHIELD_REACH,
          width: 2 * SHIELD_REACH,
          height: 2 * SHIELD_REACH,
          // On Android, gestures pass through a view that has no background.
          backgroundColor: '#00000001'
        }}
      />
    </View>
  );
};

export default TapShield;
