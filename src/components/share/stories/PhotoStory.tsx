import type { ReactElement } from 'react';

import { CARD_COLORS } from '@/lib/constants/cards';
import type { IStory } from '@/lib/types/share/IStory';
import { formatDay } from '@/utils/formatUtils';

import Backdrop from '../parts/Backdrop';
import Label from '../parts/Label';
import Passage from '../parts/Passage';
import PlacedBall from '../parts/PlacedBall';

const { white } = CARD_COLORS;

/** The cover from edge to edge, with the first words at its foot. */
const PhotoStory = ({ date, ball, headline, photos }: IStory): ReactElement => (
  <>
    <Backdrop photos={photos} clearing={{ y: 190, w: 540, h: 400 }} />
    <Passage
      x={40}
      y={596}
      w={460}
      h={164}
      font="PretendardBold"
      sizes={[26, 46]}
      leading={1.28}
      color={white}
      anchor="bottom"
    >
      {headline}
    </Passage>
    <PlacedBall x={40} y={780} size={48} number={ball} />
    <Label x={102} y={791} w={400} font="Pretendard" size={20} color={white}>
      {formatDay(date)}
    </Label>
  </>
);

export default PhotoStory;
