import type { ReactElement } from 'react';

import { CARD_COLORS } from '@/lib/constants/cards';
import { WORDING } from '@/lib/constants/wording';
import type { IStory } from '@/lib/types/share/IStory';
import { getFrameHeight, isTooWideToFill } from '@/utils/cardPhotoUtils';
import { getWeekdayIndex } from '@/utils/dateUtils';
import { formatFullDate, formatMonth, formatWeekday } from '@/utils/formatUtils';

import Backdrop from '../parts/Backdrop';
import Barcode from '../parts/Barcode';
import Box from '../parts/Box';
import Label from '../parts/Label';
import Passage from '../parts/Passage';

const { white } = CARD_COLORS;
const { print } = WORDING.share;
const COVER = { y: 312, w: 508 };
const HEADLINE_FOOT = 750;

/** A magazine cover, with the weekday as its title. */
const MagazineStory = ({ date, ball, headline, rest, photos }: IStory): ReactElement => {
  const title = formatWeekday(getWeekdayIndex(date));
  const titleSize = Math.min(124, Math.floor(780 / title.length));
  const coverHeight = getFrameHeight(photos[0], COVER.w, [0, 332]);
  // A wide cover stands whole, and leaves the headline all that lies under it.
  const headlineTop = isTooWideToFill(photos[0]) ? COVER.y + coverHeight + 12 : 586;
  return (
    <>
      <Backdrop photos={photos} clearing={{ ...COVER, h: coverHeight }} topShade={0.55} />
      <Label x={36} y={132} font="PretendardBold" size={15} tracking={3} color={white}>
        {print.capitals(print.issue(formatMonth(date)))}
      </Label>
      <Label
        x={36}
        y={132}
        font="PretendardBold"
        size={15}
        tracking={3}
        color={white}
        align="right"
      >
        {print.capitals(print.number(ball))}
      </Label>
      <Box x={36} y={160} h={2} fill={white} />
      <Label
        x={10}
        y={156}
        font="GowunBatangBold"
        size={titleSize}
        tracking={-2}
        color={white}
        align="center"
      >
        {title}
      </Label>
      <Passage
        x={36}
        y={headlineTop}
        w={468}
        h={HEADLINE_FOOT - headlineTop}
        font="GowunBatangBold"
        sizes={[22, 52]}
        leading={1.2}
        color="#FFE58A"
        anchor="bottom"
      >
        {headline}
      </Passage>
      <Passage
        x={36}
        y={758}
        w={330}
        h={74}
        font="Pretendard"
        sizes={[17, 19]}
        color={white}
        leading={1.4}
      >
        {rest}
      </Passage>
      <Box x={380} y={760} w={124} h={70} fill={white}>
        <Barcode x={10} y={9} h={36} />
        <Label y={48} font="NanumGothicCodingBold" size={13} align="center">
          {formatFullDate(date)}
        </Label>
      </Box>
      <Box x={14} y={14} style={{ borderWidth: 2, borderColor: white }} />
    </>
  );
};

export default MagazineStory;
