import type { ReactElement } from 'react';

import { CARD_COLORS } from '@/lib/constants/cards';
import { WORDING } from '@/lib/constants/wording';
import type { IStory } from '@/lib/types/share/IStory';
import { getCalendarDay, getWeekdayIndex } from '@/utils/dateUtils';
import { formatMonth, formatWeekday } from '@/utils/formatUtils';

import Box from '../parts/Box';
import Label from '../parts/Label';
import Passage from '../parts/Passage';
import Picture from '../parts/Picture';
import PlacedBall from '../parts/PlacedBall';

const { white, red, navy } = CARD_COLORS;

/** A page of a tear-off calendar. */
const CalendarStory = ({ date, ball, headline, photos }: IStory): ReactElement => (
  <Box fill="#27405E">
    <Box x={60} y={140} w={420} h={708} fill="#D9D4C7" isLifted />
    <Box x={56} y={134} w={428} h={706} fill={white}>
      <Label x={26} y={64} font="PretendardBold" size={22} color={navy}>
        {formatMonth(date)}
      </Label>
      <Label x={26} y={64} font="PretendardBold" size={22} color={navy} align="right">
        {getCalendarDay(date).year}
      </Label>
      <Label y={58} font="PretendardBold" size={200} tracking={-6} color={red} align="center">
        {getCalendarDay(date).day}
      </Label>
      <Label y={286} font="PretendardBold" size={22} tracking={8} color={navy} align="center">
        {WORDING.share.print.capitals(formatWeekday(getWeekdayIndex(date)))}
      </Label>
      <Picture x={26} y={334} h={250} photos={photos} />
      <Passage
        x={26}
        y={596}
        w={308}
        h={96}
        font="GowunBatangBold"
        sizes={[18, 32]}
        leading={1.35}
        color={navy}
        anchor="middle"
      >
        {headline}
      </Passage>
      <PlacedBall x={348} y={617} size={54} number={ball} />
    </Box>
    <Box x={48} y={122} h={56} radius={6} fill={red}>
      {[90, 336].map((x) => (
        <Box key={x} x={x} y={19} w={18} h={18} radius={9} fill="#E9C877" />
      ))}
    </Box>
  </Box>
);

export default CalendarStory;
