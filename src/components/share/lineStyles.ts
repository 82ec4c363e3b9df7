import { WORDING } from '@/lib/constants/wording';
import type { ILine } from '@/lib/types/share/ILine';

import type { TCardStyles } from './ICardStyle';
import BallsLine from './lines/BallsLine';
import CollageLine from './lines/CollageLine';
import QuoteLine from './lines/QuoteLine';
import ReceiptLine from './lines/ReceiptLine';

const names = WORDING.share.lineNames;

/** A week's styles, which follow the theme. */
export const LINE_STYLES: TCardStyles<ILine> = [
  { id: 'receipt', name: names.receipt, Card: ReceiptLine },
  { id: 'balls', name: names.balls, Card: BallsLine },
  { id: 'collage', name: names.collage, Card: CollageLine },
  { id: 'quote', name: names.quote, Card: QuoteLine }
];
