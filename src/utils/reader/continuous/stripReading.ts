import type { IReading, IStrip } from './IStrip';
import { getHeight, getRowsInView, getTop, pinRow } from './stripLayout';

/** A row with less than this left under the line, and less than half of it, has been read. */
const LEAST_REMAINDER = 160;

export const getReading = (strip: IStrip): IReading | undefined => {
  const { rows, pin, viewTop, direction } = strip;
  const height = getHeight(strip, pin.index);
  const remainder = (1 - pin.fraction) * height;
  const isRead = remainder < Math.min(height / 2, LEAST_REMAINDER) && pin.index < rows.length - 1;
  const next = pin.index + (isRead ? 1 : 0);
  // A day's date and lead count as the top of its first photo.
  const index = rows.findIndex(({ kind }, at) => at >= next && kind !== 'title' && kind !== 'lead');
  const isAtStart = strip.hasStart && viewTop < getTop(strip, 0);
  const row = rows[index];
  return (
    row && {
      row,
      fraction: (index === pin.index ? pin : pinRow(strip, index).pin).fraction,
      isEndInView: getRowsInView(strip).some(
        ({ kind, page }) => kind === 'ending' && page === row.page
      ),
      direction,
      isOnwards: strip.isOnwards && !isAtStart
    }
  );
};

/** The largest thing that reading has left behind. */
export const getProgress = (before: IStrip, after: IStrip): 'day' | 'page' | 'line' => {
  const [from, to] = [getReading(before), getReading(after)];
  if (from?.row.page.day !== to?.row.page.day) return 'day';
  return from?.row.page === to?.row.page ? 'line' : 'page';
};
