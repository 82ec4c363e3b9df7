import type { ReactElement } from 'react';

import { CARD_COLORS } from '@/lib/constants/cards';
import { BALL_COLORS } from '@/lib/constants/lottery';
import { WORDING } from '@/lib/constants/wording';
import type { IStory } from '@/lib/types/share/IStory';
import { getBallColor } from '@/utils/ballUtils';
import { formatDay } from '@/utils/formatUtils';

import Box from '../parts/Box';
import Label from '../parts/Label';
import Picture from '../parts/Picture';

const { white, ink } = CARD_COLORS;
const { print } = WORDING.share;

// As the balls, but with lilac for the grey ones, which would make a dull poster.
const getPosterColor = (ball: number): string =>
  getBallColor(ball) === BALL_COLORS[3] ? '#BBA9F2' : getBallColor(ball);

/** A poster in the colour of the day's ball, with the cover as a second ball. */
const LuckyStory = ({ date, ball, photos }: IStory): ReactElement => (
  <Box fill={getPosterColor(ball)}>
    <Box x={-130} y={690} w={380} h={380} radius={190} fill="rgba(255,255,255,0.25)" />
    <Box x={380} y={-70} w={240} h={240} radius={120} fill="rgba(255,255,255,0.25)" />
    <Label x={40} y={130} font="PretendardBold" size={52} tracking={-1.5}>
      {print.luckyNumber}
    </Label>
    <Label x={42} y={196} font="Pretendard" size={24}>
      {formatDay(date)}
    </Label>
    <Picture x={90} y={262} w={500} h={500} radius={250} photos={photos} />
    <Box x={36} y={570} w={256} h={256} radius={128} turn={-10} fill={white} isLifted>
      <Box x={14} y={14} radius={114} style={{ borderWidth: 5, borderColor: ink }} />
      <Label y={42} font="PretendardBold" size={132} tracking={-4} align="center">
        {ball}
      </Label>
    </Box>
  </Box>
);

export default LuckyStory;
