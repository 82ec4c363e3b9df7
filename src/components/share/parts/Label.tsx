import type { ReactElement } from 'react';

import Box, { type IPlace } from './Box';
import Lettering, { type ILetteringProps } from './Lettering';

type TLabelProps = Omit<IPlace, 'h'> & Omit<ILetteringProps, 'lines' | 'leading'>;

/** One placed line of text. */
const Label = ({ x, y, w, turn, ...lettering }: TLabelProps): ReactElement => (
  <Box x={x} y={y} w={w} h={Math.ceil(lettering.size * 1.3)} turn={turn}>
    <Lettering {...lettering} />
  </Box>
);

export default Label;
