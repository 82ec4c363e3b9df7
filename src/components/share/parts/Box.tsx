import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

/** In a card's points, from the parent's top left. Without `w` or `h` the far margin is the same. */
export interface IPlace {
  x?: number;
  y?: number;
  w?: number;
  h?: number;
  /** Degrees clockwise. */
  turn?: number;
}

export interface IBoxProps extends IPlace {
  fill?: string;
  radius?: number;
  /** Casts a shadow. */
  isLifted?: boolean;
  style?: ViewStyle;
  children?: ReactNode;
}

/** A placed rectangle, from which every card is built. With no place it fills its parent. */
const Box = ({
  x = 0,
  y = 0,
  w,
  h,
  turn,
  fill,
  radius,
  isLifted,
  style,
  children
}: IBoxProps): ReactElement => (
  <View
    style={[
      { position: 'absolute', left: x, top: y, backgroundColor: fill, borderRadius: radius },
      w === undefined ? { right: x } : { width: w },
      h === undefined ? { bottom: y } : { height: h },
      turn !== undefined && { transform: [{ rotate: `${turn}deg` }] },
      isLifted && { boxShadow: '0 8px 20px rgba(0,0,0,0.26)' },
      style
    ]}
  >
    {children}
  </View>
);

export default Box;
