import type { ReactElement } from 'react';

import Ball from '@/components/balls/Ball';

import Box from './Box';

interface IPlacedBallProps {
  x: number;
  y: number;
  size: number;
  number: number;
  turn?: number;
}

const PlacedBall = ({ size, number, ...place }: IPlacedBallProps): ReactElement => (
  <Box {...place} w={size} h={size}>
    <Ball number={number} size={size} />
  </Box>
);

export default PlacedBall;
