import type { IReadingPosition } from '@/lib/types/IReadingPosition';

import type { IReaderPage } from './IReaderPage';

/** Says where reading has got to, and whether the end of that day's writing is in view. */
export type TReportPosition = (position: IReadingPosition, isEndInView: boolean) => void;

/** What both reading modes are given. To move one by other means, mount it anew. */
export interface IReaderModeProps {
  pages: IReaderPage[];
  start: IReadingPosition;
  onMove: TReportPosition;
}
