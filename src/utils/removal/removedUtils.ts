import { compact } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';

import { DAYS_KEPT, LASTING_REASONS } from '@/lib/constants/removal';
import type { IEntry } from '@/lib/types/diary/IEntry';
import type { IRemoved } from '@/lib/types/diary/IRemoved';
import type { IWrittenDay } from '@/lib/types/diary/IWrittenDay';

export type TRemoval = Pick<IRemoved, 'reason' | 'removedAt'>;

const DAY_MS = 86_400_000;

export const getVersion = ({ id, updatedAt }: Pick<IEntry, 'id' | 'updatedAt'>): string =>
  `${id} ${updatedAt}`;

/** A day's entry and its draft, each as a thing of its own in Recently removed. */
export const createRemoved = ({ entry, draft }: IWrittenDay, removal: TRemoval): IRemoved[] =>
  compact([
    entry && {
      ...removal,
      date: entry.date,
      body: entry.body,
      photos: entry.photos,
      entry: omit(entry, ['date', 'weekId', 'ballIndex', 'body', 'photos']),
      editOf: null
    },
    draft && { ...removal, ...draft, entry: null, editOf: entry ? getVersion(entry) : null }
  ]);

export const isLasting = ({ reason }: TRemoval): boolean =>
  LASTING_REASONS.some((lasting) => lasting === reason);

/** Begun days until it goes. Infinite for what stays until it is erased. */
export const getDaysLeft = (removal: TRemoval, instant: number): number =>
  isLasting(removal)
    ? Infinity
    : Math.ceil(DAYS_KEPT - Math.max(instant - Date.parse(removal.removedAt), 0) / DAY_MS);
