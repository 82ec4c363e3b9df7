import type { z } from 'zod';

import { WORDING } from '@/lib/constants/wording';

import { isDate } from '../dateUtils';
import { formatFullDate } from '../formatUtils';
import { formatPhoto } from './formatArchive';

const { sentence, named, unnamed, fields, faults } = WORDING.damage;

export type TRecordKind = keyof typeof named;

/** What a diarist would call each key whose value they can see. */
const FIELD_KEYS: Record<keyof typeof fields, string[]> = {
  date: ['date', 'weekId'],
  time: ['writtenAt', 'createdAt', 'updatedAt', 'takenAt', 'deliveredAt', 'checkedAt'],
  writing: ['body'],
  ball: ['ball'],
  photo: ['photos'],
  caption: ['caption'],
  place: ['lat', 'lng'],
  numbers: ['mainNumbers', 'bonus', 'winning', 'winningBonus', 'matchedMain'],
  amount: ['tickets', 'spent', 'won']
};

const DATE_KEYS: Record<TRecordKind, string> = {
  entries: 'date',
  photos: 'takenAt',
  drafts: 'date',
  removed: 'date',
  weeks: 'id',
  drawResults: 'weekId',
  purchases: 'weekId'
};

/** A record by its day or week, or by its kind if not even that can be read. */
const nameRecord = (kind: TRecordKind, record: unknown): string => {
  const stamp = (record as Record<string, unknown> | null)?.[DATE_KEYS[kind]];
  if (typeof stamp !== 'string' || !isDate(stamp.slice(0, 10))) return unnamed[kind];
  const date = stamp.slice(0, 10);
  const hasTime = kind === 'photos' && /^.{10}T\d\d:\d\d/.test(stamp);
  return named[kind](hasTime ? formatPhoto({ date, takenAt: stamp }) : formatFullDate(date));
};

export const describeFault = (kind: TRecordKind, record: object, fault: string): string =>
  sentence(nameRecord(kind, record), fault);

/** In the diarist's words: zod's own messages and paths are for programmers. */
export const describeIssue = (archive: unknown, issue: z.core.$ZodIssue): string => {
  const [part, index, key] = issue.path as [keyof typeof unnamed, number?, string?];
  const field = Object.entries(FIELD_KEYS).find(([, keys]) => keys.includes(key ?? ''))?.[0];
  const unreadable = field
    ? faults.unreadableField(fields[field as keyof typeof fields])
    : faults.unreadable;
  const record = (archive as Record<string, unknown[] | undefined>)[part]?.[index ?? NaN];
  return sentence(
    part in named ? nameRecord(part as TRecordKind, record) : unnamed[part],
    issue.code === 'custom' ? issue.message : unreadable
  );
};
