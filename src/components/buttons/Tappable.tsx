import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** Anything that can be tapped: a button by default, dimmed while pressed or disabled. */
const Tappable = ({ className = '', ...rest }: PressableProps): ReactElement => (
  <Pressable
    role="button"
    className={`active:opacity-60 ${rest.disabled ? 'opacity-40' : ''} ${className}`}
    {...rest}
  />
);

export default Tappable;
