import type { ReactElement } from 'react';

import type { TFontName } from '@/lib/constants/fonts';
import { getFittedType, type ITypeRange } from '@/utils/cardUtils';

import Box from './Box';
import Lettering, { type ILetteringProps } from './Lettering';

interface IPassageProps
  extends
    Pick<ILetteringProps, 'font' | 'color' | 'align' | 'leading'>,
    Pick<ITypeRange, 'sizes' | 'step'> {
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
  font === 'NanumPenScript' ? [0.38, 0.72] : [0.53, 1];

/** The diarist's own words in a box: large if they are few, and cut short if they are many. */
const Passage = ({
  x,
  y,
  w,
  h,
  sizes,
  step,
  anchor = 'top',
  leading = 1.45,
  ...lettering
}: IPassageProps): ReactElement => {
  const { isCut, ...type } = getFittedType(
    lettering.children,
    { width: w, height: h },
    { sizes, step, leading, widths: getWidths(lettering.font) }
  );
  // Centred, a full last line would push its ellipsis out of the box.
  const align = isCut ? 'left' : lettering.align;
  return (
    <Box x={x} y={y} w={w} h={h} style={{ justifyContent: ANCHORS[anchor] }}>
      <Lettering {...lettering} {...type} leading={leading} align={align} />
    </Box>
  );
};

export default Passage;
