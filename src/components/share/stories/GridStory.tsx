import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CARD_COLORS } from '@/lib/constants/cards';
import type { IStory } from '@/lib/types/share/IStory';
import { formatShortDay } from '@/utils/formatUtils';

import Box from '../parts/Box';
import Label from '../parts/Label';
import Picture from '../parts/Picture';
import PlacedBall from '../parts/PlacedBall';

const { white } = CARD_COLORS;
// How many frames each row holds, and its share of the height, for one to six photos. No frame is
// much taller than it is wide, so a wide photo keeps its middle half.
const LAYOUTS: [frames: number, share: number][][] = [
  [
    [1, 0.66],
    [2, 0.34]
  ],
  [
    [1, 0.56],
    [1, 0.44]
  ],
  [
    [1, 0.66],
    [2, 0.34]
  ],
  [
    [1, 0.4],
    [2, 0.26],
    [1, 0.34]
  ],
  [
    [1, 0.44],
    [2, 0.28],
    [2, 0.28]
  ],
  [
    [1, 0.44],
    [3, 0.24],
    [2, 0.32]
  ]
];

/** As many photos as the day has, up to six, in a tight mosaic. */
const GridStory = ({ date, ball, photos }: IStory): ReactElement => {
  const rows = LAYOUTS[Math.max(0, photos.length - 1)] ?? [];
  const countAbove = (row: number): number =>
    rows.slice(0, row).reduce((sum, [frames]) => sum + frames, 0);
  return (
    <Box fill={white}>
      <Box style={{ gap: 6 }}>
        {rows.map(([frames, share], row) => (
          <View key={row} style={{ flex: share, flexDirection: 'row', gap: 6 }}>
            {Array.from({ length: frames }, (_, column) => (
              <View key={column} style={{ flex: 1 }}>
                <Picture photos={photos} index={countAbove(row) + column} />
              </View>
            ))}
          </View>
        ))}
      </Box>
      <Box x={110} y={960 * (rows[0]?.[1] ?? 0) - 34} h={64} radius={32} fill={white}>
        <PlacedBall x={9} y={9} size={46} number={ball} />
        <Label x={58} y={16} w={246} font="PretendardBold" size={25} align="center">
          {formatShortDay(date)}
        </Label>
      </Box>
    </Box>
  );
};

export default GridStory;
