import { z } from 'zod';

import { ARCHIVE_FOLDERS, ARCHIVE_FORMAT, SCHEMA_VERSION } from '@/lib/constants/archive';
import { MAX_BODY_LENGTH, MAX_CAPTION_LENGTH } from '@/lib/constants/limits';
import { MAIN_COUNT, SATURDAY } from '@/lib/constants/lottery';
import { WORDING } from '@/lib/constants/wording';

import { isWeekId } from '../dateUtils';
import { amountSchema, ballSchema, ticketsSchema } from '../recordSchemas';
import { countCharacters, getStorableText, isBlank } from '../textUtils';

const { faults } = WORDING.archive;

const ID = '[A-Za-z0-9_-]{1,64}';
const FOLDER = Object.values(ARCHIVE_FOLDERS).join('|');

const id = z.string().regex(new RegExp(`^${ID}$`));
const date = z.iso.date();
const weekId = date.refine(isWeekId, faults.notSunday);
// 21:00+0900 is ISO 8601 too. It is stored as 21:00:00+09:00, which every engine reads.
const datetime = z
  .string()
  .overwrite((stamp) =>
    stamp.replace(/(T\d\d:\d\d)([Z+-])/, '$1:00$2').replace(/([+-]\d\d)(\d\d)$/, '$1:$2')
  )
  .pipe(z.iso.datetime({ offset: true }));
const text = z.string().overwrite(getStorableText);
const getLimitedText = (limit: number): z.ZodString =>
  text.refine((value) => countCharacters(value) <= limit, faults.tooLong(limit));
// A crop's arithmetic can end a hair outside the picture.
const fraction = z.number().min(-0.01).max(1.01);

const entry = z.object({
  id,
  date,
  weekId: date,
  body: getLimitedText(MAX_BODY_LENGTH).refine((body) => !isBlank(body), faults.blank),
  writtenAt: datetime,
  ball: ballSchema,
  ballIndex: z.int().min(0).max(SATURDAY),
  readMode: z.enum(['swipe', 'scroll']),
  createdAt: datetime,
  updatedAt: datetime
});

// A draft may be past the limits on text: the editor says so, and cuts nothing.
const draftPhoto = z.object({
  id,
  fileUri: z.string().regex(new RegExp(`^(${FOLDER})/${ID}\\.jpg$`)),
  takenAt: datetime,
  caption: text,
  lat: z.number().min(-90).max(90).nullable(),
  lng: z.number().min(-180).max(180).nullable(),
  isCover: z.boolean(),
  cropRect: z.object({ x: fraction, y: fraction, w: fraction, h: fraction }),
  width: z.int().positive(),
  height: z.int().positive()
});

const week = z.object({
  id: weekId,
  status: z.enum(['open', 'complete', 'incomplete', 'delivered']),
  mainNumbers: z.array(ballSchema),
  bonus: ballSchema.nullable(),
  deliveredAt: datetime.nullable(),
  isOpened: z.boolean().default(false)
});

const drawResult = z
  .object({
    weekId,
    drawNo: z.int(),
    winning: z.array(ballSchema).length(MAIN_COUNT),
    winningBonus: ballSchema,
    matchedMain: z.array(ballSchema).max(MAIN_COUNT),
    bonusMatched: z.boolean(),
    rank: z.int().min(1).max(5).nullable(),
    checkedAt: datetime
  })
  .refine(
    ({ winning, winningBonus }) => new Set([...winning, winningBonus]).size > MAIN_COUNT,
    faults.repeatedNumber
  );

const purchase = z.object({
  weekId,
  bought: z.boolean(),
  tickets: ticketsSchema,
  spent: amountSchema,
  won: amountSchema
});

const fileFacts = z.object({ bytes: z.int().min(0), sha256: z.hash('sha256').toLowerCase() });

/** What every version of the archive begins with. */
export const headerSchema = z.object({
  format: z.literal(ARCHIVE_FORMAT),
  schemaVersion: z.unknown().optional()
});

export const archiveSchema = headerSchema.extend({
  schemaVersion: z.literal(SCHEMA_VERSION),
  exportedAt: datetime,
  entries: z.array(entry),
  photos: z.array(draftPhoto.extend({ entryId: id, caption: getLimitedText(MAX_CAPTION_LENGTH) })),
  weeks: z.array(week),
  drawResults: z.array(drawResult),
  purchases: z.array(purchase),
  drafts: z.array(z.object({ date, body: text, photos: z.array(draftPhoto) })).default([]),
  settings: z.object({
    theme: z.enum(['retail', 'night', 'grid']),
    reminderOn: z.boolean(),
    disclaimerAccepted: z.boolean()
  }),
  files: z.record(z.string(), fileFacts)
});

export type TArchive = z.infer<typeof archiveSchema>;
export type TFileFacts = z.infer<typeof fileFacts>;
