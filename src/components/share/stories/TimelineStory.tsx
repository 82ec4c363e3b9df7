import type { ReactElement } from 'react';

import { CARD_COLORS } from '@/lib/constants/cards';
import type { IStory } from '@/lib/types/share/IStory';
import { getBallColor } from '@/utils/ballUtils';
import { getBestInOrder } from '@/utils/cardPhotoUtils';
import { formatDay, formatStoredTime } from '@/utils/formatUtils';

import Box from '../parts/Box';
import Label from '../parts/Label';
import Passage from '../parts/Passage';
import Picture from '../parts/Picture';
import PlacedBall from '../parts/PlacedBall';

const { white } = CARD_COLORS;
const MAX_STOPS = 4;
const MIST = '#A9B4CC';

/** The day from morning to night: each photo at its hour, with its caption. */
const TimelineStory = ({ date, ball, headline, photos }: IStory): ReactElement => {
  const stops = getBestInOrder(photos, MAX_STOPS);
  const count = Math.max(1, stops.length);
  const step = 520 / count;
  // One or two photos have room for a caption above them. More go beside theirs.
  const isWide = count <= 2;
  return (
    <Box fill="#151B2E">
      <Label x={36} y={128} font="PretendardBold" size={38} tracking={-1} color={white}>
        {formatDay(date)}
      </Label>
      <Box x={59} y={210} w={2} h={570} fill="#3A4568" />
      {Array.from({ length: count }, (_, index) => {
        const stop = stops[index];
        return (
          <Box key={index} y={204 + index * step} h={step}>
            <Box x={53} y={6} w={14} h={14} radius={7} fill={getBallColor(ball)} />
            <Label x={88} w={80} font="PretendardBold" size={21} color={getBallColor(ball)}>
              {stop ? formatStoredTime(stop.takenAt) : ''}
            </Label>
            <Passage
              {...(isWide
                ? { x: 164, y: 2, w: 340, h: 26 }
                : { x: 88, y: 32, w: 150, h: step - 50 })}
              font="Pretendard"
              sizes={[17, 17]}
              color={MIST}
            >
              {stop?.caption ?? ''}
            </Passage>
            <Picture
              {...(isWide
                ? { x: 88, y: 38, w: 416, h: step - 54 }
                : { x: 252, w: 252, h: step - 14 })}
              radius={12}
              photos={stops}
              index={index}
            />
          </Box>
        );
      })}
      <PlacedBall x={36} y={754} size={48} number={ball} />
      <Passage
        x={100}
        y={726}
        w={404}
        h={104}
        font="GowunBatang"
        sizes={[20, 32]}
        leading={1.35}
        color={white}
        anchor="middle"
      >
        {headline}
      </Passage>
    </Box>
  );
};

export default TimelineStory;
