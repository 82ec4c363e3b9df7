import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { CARD_COLORS } from '@/lib/constants/cards';
import type { IStory } from '@/lib/types/share/IStory';
import { getFrameHeight } from '@/utils/cardPhotoUtils';
import { formatDay } from '@/utils/formatUtils';

import Box from '../parts/Box';
import Label from '../parts/Label';
import Passage from '../parts/Passage';
import Picture from '../parts/Picture';
import PlacedBall from '../parts/PlacedBall';
import Tape from '../parts/Tape';

const { white, red, navy } = CARD_COLORS;
const RULING = 38;
/** The size that fills one rule. Writing that has the room goes across two. */
const HAND = 32;
const RULES = Array.from({ length: 23 }, (_, rule) => `M0 ${90 + rule * RULING}H540`).join('');

/** A ruled page in handwriting, with the cover taped in. */
const NotebookStory = ({ date, ball, text, photos }: IStory): ReactElement => {
  // Whole rules, so that the writing under the photo sits on the lines.
  const rules = Math.round(getFrameHeight(photos[0], 370, [190, 342]) / RULING);
  const writingTop = 246 + rules * RULING;
  return (
    <Box fill="#FDFBF3">
      <Svg width={540} height={960}>
        <Path d={RULES} stroke="#BFD3E6" />
        <Path d="M72 0V960" stroke="#E8A3A0" strokeWidth={2} />
        {[160, 480, 800].map((y) => (
          <Circle key={y} cx={34} cy={y} r={12} fill="#D8D2C2" />
        ))}
      </Svg>
      <Label x={88} y={126} w={350} font="NanumPenScript" size={46} color={red}>
        {formatDay(date)}
      </Label>
      <Box x={100} y={208} w={390} h={rules * RULING + 20} turn={2} fill={white} isLifted>
        <Picture x={10} y={10} photos={photos} />
        <Tape x={-36} y={-4} w={100} h={30} turn={-36} />
      </Box>
      <PlacedBall x={444} y={172} size={66} number={ball} turn={12} />
      <Passage
        x={88}
        y={writingTop}
        w={424}
        h={816 - writingTop}
        font="NanumPenScript"
        sizes={[HAND, 2 * HAND]}
        ruling={RULING}
        leading={RULING / HAND}
        color={navy}
      >
        {text}
      </Passage>
    </Box>
  );
};

export default NotebookStory;
