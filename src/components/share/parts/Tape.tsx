import type { ReactElement } from 'react';

import Box, { type IPlace } from './Box';

const Tape = (place: IPlace): ReactElement => (
  <Box w={120} h={34} fill="rgba(240,214,150,0.85)" {...place} />
);

export default Tape;
