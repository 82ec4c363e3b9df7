import type { ReactElement } from 'react';

import { WORDING } from '@/lib/constants/wording';
import type { ILine } from '@/lib/types/share/ILine';
import { useTheme } from '@/providers/ThemeContext';

import Label from '../parts/Label';
import LineSheet from '../parts/LineSheet';
import PlacedBall from '../parts/PlacedBall';

const { print } = WORDING.share;

/** The numbers and nothing else. */
const BallsLine = ({ week }: ILine): ReactElement => {
  const { colors, fonts } = useTheme();
  return (
    <LineSheet weekId={week.id} title={print.myLine}>
      {week.mainNumbers.map((ball, index) => (
        <PlacedBall
          key={ball}
          x={44 + (index % 3) * 156}
          y={266 + Math.floor(index / 3) * 156}
          size={140}
          number={ball}
        />
      ))}
      <Label y={570} font={fonts.bold} size={36} color={colors.soft} align="center">
        +
      </Label>
      {week.bonus !== null && <PlacedBall x={218} y={624} size={104} number={week.bonus} />}
      <Label y={736} font={fonts.bold} size={16} tracking={2} color={colors.soft} align="center">
        {WORDING.envelope.bonus}
      </Label>
    </LineSheet>
  );
};

export default BallsLine;
