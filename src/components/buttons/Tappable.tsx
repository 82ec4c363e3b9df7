import type { ReactElement } from 'react';
import { type GestureResponderEvent, Pressable, type PressableProps } from 'react-native';

import { CHOICE_PROPS } from '@/device/views/views';
import useTapShield from '@/hooks/useTapShield';

interface ITappableProps extends PressableProps {
  /** Every one of several quick taps counts, as on an arrow. Choices are so by default. */
  isRepeatable?: boolean;
}

// A browser's Pressable would wait 50 ms before it reports a touch. A phone's does not.
const PROMPT_PRESS = { delayPressIn: 0 };
const CHOICE_ROLES = ['checkbox', 'radio', 'switch', 'tab'];

/** Anything that can be tapped: a button by default, dimmed while pressed or disabled. */
const Tappable = ({
  role = 'button',
  isRepeatable = CHOICE_ROLES.includes(role),
  className = '',
  onPress,
  ...rest
}: ITappableProps): ReactElement => {
  const raiseShield = useTapShield();

  const handlePress = (event: GestureResponderEvent): void => {
    // A key or a screen reader presses at no place.
    const { pageX, pageY } = event?.nativeEvent ?? {};
    if (isRepeatable || !pageX || raiseShield(pageX, pageY)) onPress?.(event);
  };

  return (
    <Pressable
      role={role}
      className={`active:opacity-60 ${rest.disabled ? 'opacity-40' : ''} ${className}`}
      onPress={handlePress}
      {...PROMPT_PRESS}
      {...(CHOICE_ROLES.includes(role) && CHOICE_PROPS)}
      {...rest}
    />
  );
};

export default Tappable;
