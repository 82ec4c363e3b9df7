import { Fragment, type ReactElement } from 'react';

import { CARD_COLORS } from '@/lib/constants/cards';
import { WORDING } from '@/lib/constants/wording';
import type { IStory } from '@/lib/types/share/IStory';
import { getWeekdayIndex } from '@/utils/dateUtils';
import { formatFullDate, formatWeekday } from '@/utils/formatUtils';

import Box from '../parts/Box';
import Dashes from '../parts/Dashes';
import Label from '../parts/Label';
import Lettering from '../parts/Lettering';
import Passage from '../parts/Passage';
import Picture from '../parts/Picture';

const { white, paper, faded, red, navy } = CARD_COLORS;
const { print } = WORDING.share;

/** Both sides of an airmail postcard. */
const PostcardStory = ({ date, ball, text, photos }: IStory): ReactElement => (
  <Box fill="#9DBFD1">
    <Box x={28} y={142} w={480} h={336} turn={-4} fill={white} isLifted>
      <Picture x={12} y={12} h={270} photos={photos} />
      <Label y={286} font="NanumPenScript" size={34} color={red} align="center">
        {print.greetings(formatWeekday(getWeekdayIndex(date)))}
      </Label>
    </Box>
    <Box x={32} y={494} w={480} h={336} turn={2} fill={paper} isLifted>
      {[0, 326].map((y) => (
        <Fragment key={y}>
          <Dashes x={0} y={y} w={480} h={10} color={red} pattern={[24, 52]} />
          <Dashes x={38} y={y} w={442} h={10} color={navy} pattern={[24, 52]} />
        </Fragment>
      ))}
      <Label x={24} y={26} font="GowunBatangBold" size={16} tracking={5} color={faded}>
        {print.postcard}
      </Label>
      <Passage
        x={24}
        y={56}
        w={280}
        h={256}
        font="NanumPenScript"
        sizes={[25, 52]}
        leading={1.12}
        color={navy}
        anchor="middle"
      >
        {text}
      </Passage>
      <Box x={318} y={36} w={1} fill="#CFC6B2" />
      <Box
        x={368}
        y={28}
        w={92}
        h={112}
        fill={white}
        style={{ borderWidth: 2, borderStyle: 'dotted', borderColor: faded }}
      >
        <Picture x={6} y={6} photos={photos} index={1} />
      </Box>
      <Box
        x={332}
        y={100}
        w={78}
        h={78}
        radius={39}
        turn={-14}
        fill="rgba(250,246,236,0.8)"
        style={{ borderWidth: 2, borderColor: navy }}
      >
        <Label y={17} font="PretendardBold" size={30} color={navy} align="center">
          {ball}
        </Label>
      </Box>
      {[formatWeekday(getWeekdayIndex(date)), formatFullDate(date)].map((line, row) => (
        <Box
          key={row}
          x={330}
          y={208 + row * 44}
          w={138}
          h={36}
          style={{ borderBottomWidth: 1, borderColor: faded }}
        >
          <Lettering font="NanumPenScript" size={24} color={navy}>
            {line}
          </Lettering>
        </Box>
      ))}
    </Box>
  </Box>
);

export default PostcardStory;
