import type { ReactElement } from 'react';

import { CARD_COLORS } from '@/lib/constants/cards';
import { WORDING } from '@/lib/constants/wording';
import type { IStory } from '@/lib/types/share/IStory';
import { getWeekdayIndex } from '@/utils/dateUtils';
import { formatFullDate, formatShortWeekday } from '@/utils/formatUtils';

import Barcode from '../parts/Barcode';
import Box from '../parts/Box';
import Dashes from '../parts/Dashes';
import Label from '../parts/Label';
import Lettering from '../parts/Lettering';
import Passage from '../parts/Passage';
import Picture from '../parts/Picture';
import PlacedBall from '../parts/PlacedBall';

const { paper, faded } = CARD_COLORS;
const { print } = WORDING.share;
const VELVET = '#7C1F26';

/** An admission ticket to the day. */
const TicketStory = ({ date, ball, headline, photos }: IStory): ReactElement => (
  <Box fill={VELVET}>
    <Box x={70} y={126} radius={20} fill={paper}>
      <Label y={16} font="PretendardBold" size={18} tracking={8} color={VELVET} align="center">
        {print.admit}
      </Label>
      <Picture y={54} h={300} photos={photos} />
      <Passage
        x={28}
        y={368}
        w={344}
        h={122}
        font="PretendardBold"
        sizes={[22, 42]}
        leading={1.28}
        anchor="middle"
      >
        {headline}
      </Passage>
      {[
        { x: 28, name: print.date, value: formatFullDate(date) },
        { x: 246, name: print.day, value: formatShortWeekday(getWeekdayIndex(date)) },
        { x: 322, name: print.seat, value: ball }
      ].map(({ x, name, value }) => (
        <Box key={name} x={x} y={506} w={372 - x} h={52}>
          <Lettering font="Pretendard" size={13} tracking={2} color={faded}>
            {name}
          </Lettering>
          <Lettering font="NanumGothicCodingBold" size={24}>
            {value}
          </Lettering>
        </Box>
      ))}
      <Dashes x={28} y={581} w={344} h={2} color={faded} pattern={[8, 6]} />
      {[-18, 382].map((x) => (
        <Box key={x} x={x} y={564} w={36} h={36} radius={18} fill={VELVET} />
      ))}
      <Barcode x={28} y={612} w={252} h={68} />
      <PlacedBall x={304} y={612} size={68} number={ball} />
    </Box>
  </Box>
);

export default TicketStory;
