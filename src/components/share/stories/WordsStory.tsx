import type { ReactElement } from 'react';

import { CARD_COLORS } from '@/lib/constants/cards';
import { WORDING } from '@/lib/constants/wording';
import type { IStory } from '@/lib/types/share/IStory';
import { formatDay } from '@/utils/formatUtils';

import Box from '../parts/Box';
import Label from '../parts/Label';
import Passage from '../parts/Passage';
import PlacedBall from '../parts/PlacedBall';

const { paper } = CARD_COLORS;
const GOLD = '#D9B970';

/** The writing alone, set like a page of a book. */
const WordsStory = ({ date, ball, text }: IStory): ReactElement => (
  <Box fill="#17382F">
    <Box x={22} y={22} style={{ borderWidth: 1, borderColor: GOLD }} />
    <Label y={140} font="GowunBatangBold" size={18} tracking={4} color={GOLD} align="center">
      {WORDING.share.print.capitals(formatDay(date))}
    </Label>
    <Box x={250} y={184} h={1} fill={GOLD} />
    <Passage
      x={60}
      y={212}
      w={420}
      h={536}
      font="GowunBatang"
      sizes={[23, 96]}
      leading={1.6}
      color={paper}
      anchor="middle"
      align="center"
    >
      {text}
    </Passage>
    <PlacedBall x={246} y={776} size={48} number={ball} />
  </Box>
);

export default WordsStory;
