import type { ReactElement } from 'react';

import { CARD_COLORS } from '@/lib/constants/cards';
import { WORDING } from '@/lib/constants/wording';
import type { IStory } from '@/lib/types/share/IStory';
import { getWholeFrame } from '@/utils/cardPhotoUtils';
import { formatFullDate } from '@/utils/formatUtils';

import Box from '../parts/Box';
import Label from '../parts/Label';
import Passage from '../parts/Passage';
import Picture from '../parts/Picture';
import PlacedBall from '../parts/PlacedBall';

const { white, paper, faded } = CARD_COLORS;
const { print } = WORDING.share;
const WALL_SPACE = { width: 384, height: 400 };
const MOUNT = 44;

/** The cover, uncropped, framed on a museum wall beside its label. */
const GalleryStory = ({ date, ball, headline, photos }: IStory): ReactElement => {
  const art = getWholeFrame(photos[0] ?? WALL_SPACE, WALL_SPACE);
  const [w, h] = [art.width + 2 * MOUNT, art.height + 2 * MOUNT];
  const y = 400 - h / 2;
  return (
    <Box fill="#DDD8CF">
      <Box y={884} h={76} fill="#8D6B4B" style={{ borderTopWidth: 14, borderColor: paper }} />
      <Box x={270 - w / 2} y={y} w={w} h={h} fill="#2A211B" isLifted>
        <Box x={11} y={11} fill={paper} />
        <Picture x={MOUNT} y={MOUNT} photos={photos} />
      </Box>
      <Box
        x={214}
        y={y + h + 38}
        w={292}
        h={148}
        fill={white}
        style={{ boxShadow: '0 2px 4px rgba(0,0,0,0.25)' }}
      >
        <Passage
          x={18}
          y={12}
          w={256}
          h={76}
          font="GowunBatangBold"
          sizes={[17, 28]}
          leading={1.35}
          anchor="middle"
        >
          {photos[0]?.caption || headline}
        </Passage>
        <Label x={18} y={94} font="Pretendard" size={14} color={faded}>
          {formatFullDate(date)}
        </Label>
        <Label x={18} y={114} font="Pretendard" size={14} color={faded}>
          {print.medium}
        </Label>
        <PlacedBall x={240} y={98} size={34} number={ball} />
      </Box>
    </Box>
  );
};

export default GalleryStory;
