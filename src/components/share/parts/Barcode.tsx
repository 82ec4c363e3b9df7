import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { CARD_COLORS } from '@/lib/constants/cards';

import Box, { type IPlace } from './Box';

// Bars and gaps in turn. It is ornament, and encodes nothing.
const WIDTHS = '2 1 1 2 3 1 1 1 2 2 1 3 1 1 3 2 1 1 1 2 2 1 3 1 1 2';

const Barcode = (place: IPlace): ReactElement => (
  <Box {...place}>
    <Svg width="100%" height="100%" viewBox="0 0 84 2" preserveAspectRatio="none">
      <Path d="M0 1H84" stroke={CARD_COLORS.ink} strokeWidth={2} strokeDasharray={WIDTHS} />
    </Svg>
  </Box>
);

export default Barcode;
