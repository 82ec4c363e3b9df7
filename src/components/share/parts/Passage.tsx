import type { ReactElement } from 'react';

import type { TFontName } from '@/lib/constants/fonts';
import { getFittedType, type ITypeRange } from '@/utils/cardType';

import Box from './Box';
import Lettering, { type ILetteringProps } from './Lettering';

interface IPassageProps
  extends
    Pick<ILetteringProps, 'font' | 'color' | 'align' | 'leading'>,
    Pick<ITypeRange, 'sizes' | 'ruling'> {
  x: number;
  y: number;
  w: number;
  h: number;
  /** Where text that leaves room sits in the box. */
  anchor?: keyof typeof ANCHORS;
  children: string;
}

const ANCHORS = { top: 'flex-start', middle: 'center', bottom: 'flex-end' } as const;

const getWidths = (font: TFontName): ITypeRange['widths'] =>
  font === 'NanumPenScript' ? [0.38, 0.64] : [0.53, 0.94];

/** The diarist's own words in a box: large if they are few, and cut short if they are many. */
const Passage = ({
  x,
  y,
  w,
  h,
  sizes,
  ruling,
  anchor = 'top',
  leading = 1.45,
  children,
  ...lettering
}: IPassageProps): ReactElement => {
  const { text, isCut, size, lineHeight, lines } = getFittedType(
    children,
    { width: w, height: h },
    { sizes, ruling, leading, widths: getWidths(lettering.font) }
  );
  // Centred, a full last line would push its ellipsis out of the box.
  const align = isCut ? 'left' : lettering.align;
  // A line that takes two rules sits on the lower one.
  const drop = (lineHeight - Math.round(size * leading)) / 2;
  return (
    <Box x={x} y={y + drop} w={w} h={h} style={{ justifyContent: ANCHORS[anchor] }}>
      <Lettering {...lettering} size={size} lines={lines} leading={lineHeight / size} align={align}>
        {text}
      </Lettering>
    </Box>
  );
};

export default Passage;
