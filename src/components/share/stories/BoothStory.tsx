import type { ReactElement } from 'react';

import { CARD_COLORS } from '@/lib/constants/cards';
import type { IStory } from '@/lib/types/share/IStory';
import { getWeekdayIndex } from '@/utils/dateUtils';
import { formatWeekday } from '@/utils/formatUtils';

import Box from '../parts/Box';
import Label from '../parts/Label';
import Picture from '../parts/Picture';
import PlacedBall from '../parts/PlacedBall';

const { white, ink } = CARD_COLORS;
const STRIPS = [
  { x: 280, y: 86, turn: -3, fill: white, color: ink, order: [4, 5, 6, 7] },
  { x: 30, y: 62, turn: -3, fill: ink, color: white, order: [0, 1, 2, 3] }
];

/** Two four-cut strips from a photo booth. */
const BoothStory = ({ date, ball, photos }: IStory): ReactElement => (
  <Box fill="#F6C3CB">
    {STRIPS.map(({ color, order, ...strip }) => (
      <Box key={strip.x} {...strip} w={232} h={750} isLifted>
        {order.map((index, row) => (
          <Picture key={row} x={14} y={14 + row * 162} h={154} photos={photos} index={index} />
        ))}
        <Label y={664} font="NanumPenScript" size={36} color={color} align="center">
          {formatWeekday(getWeekdayIndex(date))}
        </Label>
        <Label y={708} font="NanumGothicCoding" size={14} tracking={2} color={color} align="center">
          {date.replaceAll('-', '.')}
        </Label>
      </Box>
    ))}
    <PlacedBall x={240} y={596} size={76} number={ball} turn={-8} />
  </Box>
);

export default BoothStory;
