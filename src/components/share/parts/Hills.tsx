import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

/** Fills a frame whose photo's file is lost. */
const Hills = (): ReactElement => (
  <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
    <Rect width={100} height={100} fill="#E9B98A" />
    <Circle cx={60} cy={42} r={9} fill="#FFF1D6" />
    <Path d="M0 58Q25 40 52 56T100 50V100H0Z" fill="#B9705C" />
    <Path d="M0 66Q30 78 58 66T100 70V100H0Z" fill="#5C3A45" />
  </Svg>
);

export default Hills;
