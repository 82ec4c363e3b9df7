import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import Box from './Box';

interface IDashesProps {
  x: number;
  y: number;
  w: number;
  h: number;
  color: string;
  /** The length of a dash, and of a gap. */
  pattern: [number, number];
}

/** A dashed line along the longer side of its box: a perforation, sprocket holes, airmail stripes. */
const Dashes = ({ color, pattern, ...place }: IDashesProps): ReactElement => {
  const { w, h } = place;
  return (
    <Box {...place}>
      <Svg width={w} height={h}>
        <Path
          d={w > h ? `M0 ${h / 2}H${w}` : `M${w / 2} 0V${h}`}
          stroke={color}
          strokeWidth={Math.min(w, h)}
          strokeDasharray={pattern}
        />
      </Svg>
    </Box>
  );
};

export default Dashes;
