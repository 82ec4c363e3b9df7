import type { ReactElement } from 'react';

import { CARD_COLORS } from '@/lib/constants/cards';
import type { IStory } from '@/lib/types/share/IStory';
import { formatFullDate } from '@/utils/formatUtils';

import Box from '../parts/Box';
import Label from '../parts/Label';
import Passage from '../parts/Passage';
import Picture from '../parts/Picture';
import PlacedBall from '../parts/PlacedBall';
import Tape from '../parts/Tape';

const { white, paper, faded, navy } = CARD_COLORS;

/** Instant prints on a desk, the top one written on by hand. */
const InstantStory = ({ date, ball, headline, photos }: IStory): ReactElement => (
  <Box fill="#C9D3C0">
    <Box x={120} y={120} w={400} h={500} turn={9} fill={paper} isLifted>
      <Picture x={20} y={20} h={380} photos={photos} index={1} />
    </Box>
    <Box x={46} y={214} w={436} h={590} turn={-3} fill={white} isLifted>
      <Picture x={22} y={22} h={400} photos={photos} />
      <Passage
        x={28}
        y={432}
        w={380}
        h={112}
        font="NanumPenScript"
        sizes={[30, 54]}
        leading={1.1}
        color={navy}
        anchor="middle"
      >
        {headline}
      </Passage>
      <Label x={28} y={546} font="NanumPenScript" size={25} color={faded}>
        {formatFullDate(date)}
      </Label>
    </Box>
    <Tape x={190} y={196} turn={-7} />
    <PlacedBall x={430} y={744} size={80} number={ball} turn={10} />
  </Box>
);

export default InstantStory;
