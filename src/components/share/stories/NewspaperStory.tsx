import type { ReactElement } from 'react';

import { CARD_COLORS } from '@/lib/constants/cards';
import { WORDING } from '@/lib/constants/wording';
import type { IStory } from '@/lib/types/share/IStory';
import { getWeekdayIndex } from '@/utils/dateUtils';
import { formatFullDate, formatWeekday } from '@/utils/formatUtils';

import Box from '../parts/Box';
import Label from '../parts/Label';
import Passage from '../parts/Passage';
import Picture from '../parts/Picture';

const { ink, red } = CARD_COLORS;
const { print } = WORDING.share;

/** A front page. With nothing to run under the headline, the photo takes the space. */
const NewspaperStory = ({ date, ball, headline, rest, photos }: IStory): ReactElement => (
  <Box fill="#ECE6D6">
    <Box x={32} y={116} h={2} fill={ink} />
    <Label x={20} y={126} font="GowunBatangBold" size={46} tracking={-1} align="center">
      {print.masthead(formatWeekday(getWeekdayIndex(date)))}
    </Label>
    <Box
      x={32}
      y={196}
      h={34}
      style={{ borderTopWidth: 4, borderBottomWidth: 1, borderColor: ink }}
    >
      <Label y={5} font="GowunBatangBold" size={14}>
        {formatFullDate(date)}
      </Label>
      <Label y={5} font="GowunBatang" size={14} align="center">
        {print.edition}
      </Label>
      <Label y={5} font="GowunBatangBold" size={14} align="right" color={red}>
        {print.number(ball)}
      </Label>
    </Box>
    <Passage
      x={32}
      y={240}
      w={476}
      h={132}
      font="PretendardBold"
      sizes={[28, 64]}
      leading={1.16}
      anchor="middle"
      align="center"
    >
      {headline}
    </Passage>
    <Picture x={32} y={384} h={rest ? 280 : 448} photos={photos} />
    {rest !== '' && (
      <>
        <Passage x={32} y={676} w={310} h={156} font="GowunBatang" sizes={[17, 26]} leading={1.5}>
          {rest}
        </Passage>
        <Box x={352} y={680} w={1} h={152} fill={ink} />
        <Picture x={364} y={680} w={144} h={152} photos={photos} index={1} />
      </>
    )}
    <Box
      x={32}
      y={846}
      h={7}
      style={{ borderTopWidth: 1, borderBottomWidth: 3, borderColor: ink }}
    />
  </Box>
);

export default NewspaperStory;
