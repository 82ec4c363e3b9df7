import type { IPosition } from '@/lib/types/reader/IPosition';
import type { IWritingPage } from '@/lib/types/reader/TPage';

export interface IWritingSheetProps {
  page: IWritingPage;
  /** Where it opens. It is read once. */
  start: IPosition;
  isInView: boolean;
  /** Called as it comes into view, and on every scroll. */
  onMove: (position: IPosition, isEndInView: boolean) => void;
}
