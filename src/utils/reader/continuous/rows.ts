import { clamp } from 'es-toolkit/math';

import type { IPosition } from '@/lib/types/reader/IPosition';
import type { TPage } from '@/lib/types/reader/TPage';
import { cutParagraphs } from '@/utils/reader/paragraphUtils';
import { getPageStart } from '@/utils/reader/windowUtils';

import type { IPin, IReading } from './IStrip';
import type { TRow } from './TRow';

/** A word that was searched for is shown with about this many characters before it. */
const LEAD_IN = 60;

const createRows = (page: TPage): TRow[] => {
  const { key, day } = page;
  if (page.kind === 'close') return [{ kind: 'close', key, page }];
  if (page.kind === 'photo') {
    const photo: TRow = { kind: 'photo', key, page };
    return page.number > 0 ? [photo] : [{ kind: 'title', key: `title ${day.date}`, page }, photo];
  }
  const paragraphs = cutParagraphs(day.body);
  return [
    ...paragraphs.map((paragraph): TRow => ({
      ...paragraph,
      kind: 'paragraph',
      key: `${key} ${paragraph.start}`,
      page
    })),
    { kind: 'ending', key: `${key} end`, page, start: paragraphs.at(-1)?.start ?? 0 }
  ];
};

const rowsByPage = new WeakMap<TPage, TRow[]>();

/** The same page gives the same rows, so they are not drawn again. */
export const getRows = (page: TPage): TRow[] => {
  const rows = rowsByPage.get(page) ?? createRows(page);
  rowsByPage.set(page, rows);
  return rows;
};

/** The row of a position's page that holds it, and how far in. */
export const getPin = (rows: TRow[], page: TPage | undefined, position: IPosition): IPin => {
  const { offset = 0, fraction } = position;
  const index = rows.findLastIndex(
    (row) =>
      row.page.key === page?.key &&
      row.kind !== 'ending' &&
      (row.kind !== 'paragraph' || row.start <= offset)
  );
  const row = rows[index];
  const within = row?.kind === 'paragraph' ? (offset - row.start - LEAD_IN) / row.text.length : 0;
  return { index: Math.max(0, index), fraction: fraction ?? clamp(within, 0, 1) };
};

export const getPosition = ({ row, fraction }: IReading): IPosition => {
  const start = getPageStart(row.page);
  if (row.kind === 'ending') return { ...start, offset: row.start, fraction: 1 };
  return row.kind === 'paragraph'
    ? { ...start, offset: row.start, fraction }
    : { ...start, fraction };
};
