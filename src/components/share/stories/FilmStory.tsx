import type { ReactElement } from 'react';

import { CARD_COLORS } from '@/lib/constants/cards';
import { WORDING } from '@/lib/constants/wording';
import type { IStory } from '@/lib/types/share/IStory';
import { formatFullDate } from '@/utils/formatUtils';

import Box from '../parts/Box';
import Dashes from '../parts/Dashes';
import Label from '../parts/Label';
import Passage from '../parts/Passage';
import Picture from '../parts/Picture';
import Tape from '../parts/Tape';

const { paper } = CARD_COLORS;
const { print } = WORDING.share;
const AMBER = '#F2A541';
const FRAME_TOPS = [30, 286, 542, 798];
// The cover takes the frame nearest the eye.
const FRAME_PHOTOS = [1, 0, 2, 3];

/** A strip of film on a light table, with a note beside it. */
const FilmStory = ({ date, ball, headline, photos }: IStory): ReactElement => (
  <Box fill="#EFE7D8">
    <Box x={66} y={-60} w={408} h={1090} turn={5} fill="#17120F" isLifted>
      <Dashes x={9} y={0} w={16} h={1090} color="#EFE7D8" pattern={[12, 20]} />
      <Dashes x={383} y={0} w={16} h={1090} color="#EFE7D8" pattern={[12, 20]} />
      {FRAME_TOPS.map((y, frame) => (
        <Picture
          key={y}
          x={36}
          y={y}
          h={232}
          radius={5}
          photos={photos}
          index={FRAME_PHOTOS[frame]}
        />
      ))}
      {FRAME_TOPS.slice(0, 2).map((y, frame) => (
        <Label
          key={y}
          x={42}
          y={y + 235}
          font="NanumGothicCodingBold"
          size={14}
          tracking={2}
          color={AMBER}
          align={frame === 1 ? 'right' : 'left'}
        >
          {print.capitals(frame === 1 ? print.number(ball) : formatFullDate(date))}
        </Label>
      ))}
    </Box>
    <Box x={196} y={676} w={316} h={146} turn={-4} fill={paper} isLifted>
      <Passage
        x={20}
        y={18}
        w={276}
        h={116}
        font="NanumPenScript"
        sizes={[26, 48]}
        leading={1.1}
        anchor="middle"
        align="center"
      >
        {headline}
      </Passage>
      <Tape x={108} y={-16} w={100} h={28} />
    </Box>
  </Box>
);

export default FilmStory;
