import type { z } from 'zod';

import { WORDING } from '@/lib/constants/wording';

import { isDate } from '../dateUtils';
import { formatFullDate } from '../formatUtils';
import { formatPhoto } from './formatArchive';

const { records, parts, fields, faults, nth } = WORDING.failure;

export type TRecordKind = keyof typeof records;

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
  weeks: 'id',
  drawResults: 'weekId',
  purchases: 'weekId'
};

/** A record by its day or week, if that much of it can be read. */
const nameRecord = (kind: TRecordKind, record: unknown): string | undefined => {
  const stamp = (record as Record<string, unknown> | null)?.[DATE_KEYS[kind]];
  if (typeof stamp !== 'string' || !isDate(stamp.slice(0, 10))) return undefined;
  const date = stamp.slice(0, 10);
  const hasTime = kind === 'photos' && /^.{10}T\d\d:\d\d/.test(stamp);
  return records[kind](hasTime ? formatPhoto({ date, takenAt: stamp }) : formatFullDate(date));
};

export const describeFault = (kind: TRecordKind, record: object, fault: string): string =>
  WORDING.archive.causes.brokenRecord(nameRecord(kind, record) ?? parts[kind], fault);

/** In the diarist's words: zod's own messages and paths are for programmers. */
export const describeIssue = (archive: unknown, issue: z.core.$ZodIssue): string => {
  const [part, index, key] = issue.path as [keyof typeof parts, unknown?, string?];
  const field = Object.entries(FIELD_KEYS).find(([, keys]) => keys.includes(key ?? ''))?.[0];
  const invalid = field
    ? faults.invalidField(fields[field as keyof typeof fields])
    : faults.invalid;
  let name = parts[part];
  if (part in records && typeof index === 'number') {
    const record = (archive as Record<string, unknown[]>)[part]?.[index];
    name = nameRecord(part as TRecordKind, record) ?? nth(name, index + 1);
  }
  return WORDING.archive.causes.brokenRecord(
    name,
    issue.code === 'custom' ? issue.message : invalid
  );
};
