import type { ReactElement } from 'react';

import { WORDING } from '@/lib/constants/wording';
import type { ILine } from '@/lib/types/share/ILine';
import { useTheme } from '@/providers/ThemeContext';
import { formatShortWeekday } from '@/utils/formatUtils';

import Box from '../parts/Box';
import Label from '../parts/Label';
import LineSheet from '../parts/LineSheet';
import Picture from '../parts/Picture';
import PlacedBall from '../parts/PlacedBall';

const { print } = WORDING.share;
// From Sunday.
const FRAMES = [
  { x: 28, y: 232, w: 280, h: 180 },
  { x: 316, y: 232, w: 196, h: 180 },
  { x: 28, y: 420, w: 156, h: 168 },
  { x: 192, y: 420, w: 156, h: 168 },
  { x: 356, y: 420, w: 156, h: 168 },
  { x: 28, y: 596, w: 196, h: 180 },
  { x: 232, y: 596, w: 280, h: 180 }
];

/** The seven covers, each with its day's ball. */
const CollageLine = ({ week, days }: ILine): ReactElement => {
  const { colors, fonts } = useTheme();
  return (
    <LineSheet weekId={week.id} title={print.myWeek}>
      {days.map(({ date, ball, photos }, weekday) => (
        <Box key={date} {...FRAMES[weekday]}>
          <Picture radius={10} photos={photos} />
          <Box x={8} y={8} w={90} h={40} radius={20} fill={colors.surface}>
            <PlacedBall x={2} y={2} size={36} number={ball} />
            <Label
              x={38}
              y={10}
              w={46}
              font={fonts.bold}
              size={15}
              color={colors.ink}
              align="center"
            >
              {formatShortWeekday(weekday)}
            </Label>
          </Box>
        </Box>
      ))}
    </LineSheet>
  );
};

export default CollageLine;
