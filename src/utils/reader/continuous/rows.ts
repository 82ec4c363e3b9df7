import { clamp } from 'es-toolkit/math';

import type { IPosition } from '@/lib/types/reader/IPosition';
import type { IPhotoPage, IWritingPage, TPage } from '@/lib/types/reader/TPage';
import { cutParagraphs, isLongCaption } from '@/utils/reader/paragraphUtils';
import { getPageStart } from '@/utils/reader/windowUtils';

import type { IPin, IReading } from './IStrip';
import type { TRow } from './TRow';

/** A word that was searched for is shown with about this many characters before it. */
const CONTEXT = 60;

const createPhotoRows = (page: IPhotoPage): TRow[] => {
  const { key, day, photo, number } = page;
  const heading = number === 0 ? (['title', 'lead'] as const) : [];
  const pieces = isLongCaption(photo.caption) ? cutParagraphs(photo.caption) : [];
  return [
    ...heading.map((kind): TRow => ({ kind, key: `${kind} ${day.date}`, page })),
    { kind: 'photo', key, page },
    ...pieces.map((piece): TRow => ({
      ...piece,
      kind: 'caption',
      key: `${key} ${piece.start}`,
      page,
      isLast: piece === pieces.at(-1)
    }))
  ];
};

const createWritingRows = (page: IWritingPage | IPhotoPage): TRow[] => {
  const { date, body } = page.day;
  return [
    ...cutParagraphs(body).map((paragraph): TRow => ({
      ...paragraph,
      kind: 'paragraph',
      key: `paragraph ${date} ${paragraph.start}`,
      page
    })),
    { kind: 'ending', key: `ending ${date}`, page, start: body.length }
  ];
};

const createRows = (page: TPage): TRow[] => {
  if (page.kind === 'close') return [{ kind: 'close', key: page.key, page }];
  if (page.kind === 'writing') return createWritingRows(page);
  return [...createPhotoRows(page), ...(page.hasWriting ? createWritingRows(page) : [])];
};

export const isWritingRow = ({ kind }: TRow): boolean => kind === 'paragraph' || kind === 'ending';

const rowsByPage = new WeakMap<TPage, TRow[]>();

/** The same page gives the same rows, so they are not drawn again. */
export const getRows = (page: TPage): TRow[] => {
  const rows = rowsByPage.get(page) ?? createRows(page);
  rowsByPage.set(page, rows);
  return rows;
};

const isReached = (
  row: TRow,
  { offset = -1, captionOffset = -1, fraction }: IPosition
): boolean => {
  if (row.kind === 'caption') return row.start <= captionOffset;
  if (row.kind === 'paragraph') return row.start <= offset;
  // Only a scroll leads past the last line.
  if (row.kind === 'ending') return row.start <= offset && fraction !== undefined;
  return row.kind === 'photo' || row.kind === 'close';
};

/** The row of a position's page that holds it, and how far in. A day's start includes its lead. */
export const getPin = (rows: TRow[], page: TPage | undefined, position: IPosition): IPin => {
  const { offset = 0, fraction } = position;
  const isOfPage = (row: TRow): boolean => row.page.key === page?.key;
  const reached = rows.findLastIndex((row) => isOfPage(row) && isReached(row, position));
  const index = reached < 0 ? Math.max(0, rows.findIndex(isOfPage)) : reached;
  if (fraction !== undefined) return { index, fraction };
  const row = rows[index];
  const within = row?.kind === 'paragraph' ? (offset - row.start - CONTEXT) / row.text.length : 0;
  const first = rows[index - 1]?.kind === 'lead' ? index - 1 : index;
  return { index: first, fraction: clamp(within, 0, 1) };
};

export const getPosition = ({ row, fraction }: IReading): IPosition => {
  const { date } = row.page.day;
  if (row.kind === 'paragraph' || row.kind === 'ending')
    return { date, offset: row.start, fraction };
  const position = { ...getPageStart(row.page), fraction };
  return row.kind === 'caption' ? { ...position, captionOffset: row.start } : position;
};
