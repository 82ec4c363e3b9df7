import type { z } from 'zod';

import { SCHEMA_VERSION } from '@/lib/constants/archive';
import { WORDING } from '@/lib/constants/wording';
import { DiaryError } from '@/lib/DiaryError';

import { archiveSchema, headerSchema, type TArchive } from './archiveSchema';
import { describeIssue } from './recordFaults';
import { findRecordFault } from './recordRules';

const { causes } = WORDING.archive;

const parseJson = (bytes: Uint8Array): unknown => {
  try {
    // Strict, or text that was saved in another encoding would be imported garbled.
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    throw new DiaryError(causes.unreadableRecords);
  }
};

/** Returns records that keep every rule, or throws the cause. Damage is followed by `advice`. */
export const checkArchive = (records: unknown, ...advice: string[]): TArchive => {
  const header = headerSchema.safeParse(records);
  if (!header.success) throw new DiaryError(causes.otherApp);
  if (Number(header.data.schemaVersion) > SCHEMA_VERSION) throw new DiaryError(causes.newerVersion);

  const { data, error } = archiveSchema.safeParse(records);
  const fault = error
    ? describeIssue(records, error.issues[0] as z.core.$ZodIssue)
    : findRecordFault(data);
  if (error || fault) throw new DiaryError([fault, ...advice].join(' '));
  return data;
};

export const parseArchive = (bytes: Uint8Array): TArchive =>
  checkArchive(parseJson(bytes), WORDING.damage.advice);
