import type { ReactElement } from 'react';

import { WORDING } from '@/lib/constants/wording';
import type { ILine } from '@/lib/types/share/ILine';
import { useTheme } from '@/providers/ThemeContext';
import { formatDay } from '@/utils/formatUtils';

import Box from '../parts/Box';
import Label from '../parts/Label';
import LineSheet from '../parts/LineSheet';
import Passage from '../parts/Passage';
import PlacedBall from '../parts/PlacedBall';

const { print } = WORDING.share;

/** One sentence from the chosen day, over the week's numbers. */
const QuoteLine = ({ week, quoted }: ILine): ReactElement => {
  const { colors, fonts } = useTheme();
  return (
    <LineSheet weekId={week.id} title={print.myQuote}>
      <Box
        x={36}
        y={246}
        h={430}
        radius={16}
        fill={colors.surface}
        style={{ borderWidth: 1, borderColor: colors.line }}
      >
        <Label y={6} font="GowunBatangBold" size={96} color={colors.accent} align="center">
          “
        </Label>
        <Passage
          x={32}
          y={84}
          w={402}
          h={270}
          font={fonts.writing}
          sizes={[24, 50]}
          color={colors.ink}
          anchor="middle"
          align="center"
        >
          {quoted.headline}
        </Passage>
        <Label y={372} font={fonts.regular} size={19} color={colors.soft} align="center">
          {formatDay(quoted.date)}
        </Label>
      </Box>
      {week.mainNumbers.map((ball, index) => (
        <PlacedBall key={ball} x={44 + index * 62} y={704} size={54} number={ball} />
      ))}
      <Label x={408} y={715} w={34} font={fonts.bold} size={24} color={colors.soft} align="center">
        +
      </Label>
      {week.bonus !== null && <PlacedBall x={442} y={704} size={54} number={week.bonus} />}
    </LineSheet>
  );
};

export default QuoteLine;
