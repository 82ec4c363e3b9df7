import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { CARD_COLORS } from '@/lib/constants/cards';
import { WORDING } from '@/lib/constants/wording';
import type { IStory } from '@/lib/types/share/IStory';
import { getBestInOrder } from '@/utils/cardPhotoUtils';
import { formatFullDate, formatStoredTime } from '@/utils/formatUtils';

import Box from '../parts/Box';
import Label from '../parts/Label';
import Passage from '../parts/Passage';
import Picture from '../parts/Picture';
import PlacedBall from '../parts/PlacedBall';

const { ink } = CARD_COLORS;
const { print } = WORDING.share;
const GROOVES = [176, 164, 150, 140, 124, 112, 96];
const MAX_TRACKS = 3;

/** A record half out of its sleeve, with the photos' captions as its tracks. */
const RecordStory = ({ date, ball, headline, photos }: IStory): ReactElement => {
  const tracks = getBestInOrder(
    photos.filter(({ caption }) => caption !== ''),
    MAX_TRACKS
  );
  return (
    <Box fill="#E2703A">
      <Box x={236} y={170} w={380} h={380} radius={190} fill="#141212" isLifted>
        <Svg width={380} height={380}>
          {GROOVES.map((radius) => (
            <Circle key={radius} cx={190} cy={190} r={radius} fill="none" stroke="#3A3636" />
          ))}
        </Svg>
        <PlacedBall x={128} y={128} size={124} number={ball} turn={18} />
      </Box>
      <Box x={-10} y={164} w={392} h={392} fill={ink} isLifted>
        <Picture photos={photos} />
      </Box>
      <Label
        x={36}
        y={592}
        font="NanumGothicCodingBold"
        size={17}
        tracking={2}
      >{`${print.sideA} · ${print.capitals(formatFullDate(date))}`}</Label>
      <Passage
        x={36}
        y={622}
        w={468}
        h={204 - tracks.length * 36}
        font="PretendardBold"
        sizes={[24, 60]}
        leading={1.2}
      >
        {headline}
      </Passage>
      {tracks.map(({ fileUri, caption, takenAt }, row) => (
        <Box
          key={fileUri}
          x={36}
          y={834 - (tracks.length - row) * 36}
          h={36}
          style={{ borderTopWidth: 1, borderColor: ink }}
        >
          <Label y={6} w={400} font="Pretendard" size={18}>{`${row + 1}. ${caption}`}</Label>
          <Label y={6} font="Pretendard" size={18} align="right">
            {formatStoredTime(takenAt)}
          </Label>
        </Box>
      ))}
    </Box>
  );
};

export default RecordStory;
