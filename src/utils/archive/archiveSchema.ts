import { isPlainObject } from 'es-toolkit/predicate';
import { z } from 'zod';

import { ARCHIVE_FOLDERS, ARCHIVE_FORMAT, SCHEMA_VERSION } from '@/lib/constants/archive';
import { MAX_BODY_LENGTH, MAX_CAPTION_LENGTH } from '@/lib/constants/limits';
import { MAIN_COUNT, SATURDAY } from '@/lib/constants/lottery';
import { LASTING_REASONS } from '@/lib/constants/removal';
import { WORDING } from '@/lib/constants/wording';
import { photoSchema } from '@/lib/photoSchema';

import { isWeekId } from '../dateUtils';
import { getLimitProblem } from '../draftUtils';
import { amountSchema, ballSchema, ticketsSchema } from '../recordSchemas';
import { countCharacters, getStorableText } from '../textUtils';

type TRawIssue = z.core.$ZodRawIssue;

const { faults } = WORDING.damage;

const ID = '[A-Za-z0-9_-]{1,64}';
const FOLDER = Object.values(ARCHIVE_FOLDERS).join('|');

const id = z.string().regex(new RegExp(`^${ID}$`));
const date = z.iso.date();
const weekId = date.refine(isWeekId, faults.notSunday);
// Other programs write " 21:00+0900". It is stored as "T21:00:00+09:00", which every engine reads.
const datetime = z
  .string()
  .overwrite((stamp) =>
    stamp
      .replace(' ', 'T')
      .replace(/(T\d\d:\d\d)([Z+-])/, '$1:00$2')
      .replace(/([+-]\d\d)(\d\d)$/, '$1:$2')
  )
  .pipe(z.iso.datetime({ offset: true }));
const text = z.string().overwrite(getStorableText);
// Not `isBlank`: earlier releases completed a body of invisible characters.
const hasText = (body: string): boolean => body.trim() !== '';
const getLimitedText = (limit: number): z.ZodString =>
  text.refine((value) => countCharacters(value) <= limit, faults.tooLong(limit));

/** A list that stops at its first bad item. zod's own would describe a million of them. */
const list = <TItem>(item: z.ZodType<TItem>): z.ZodType<TItem[]> =>
  z.custom<unknown[]>(Array.isArray, faults.unreadable).transform((items, context) => {
    const parsed: TItem[] = [];
    for (const [index, each] of items.entries()) {
      const result = item.safeParse(each);
      if (!result.success) {
        const [issue] = result.error.issues as [z.core.$ZodIssue];
        context.issues.push({ ...issue, input: each, path: [index, ...issue.path] } as TRawIssue);
        return z.NEVER;
      }
      parsed.push(result.data);
    }
    return parsed;
  });

const balls = list(ballSchema);

const entry = z.object({
  id,
  date,
  weekId: date,
  body: getLimitedText(MAX_BODY_LENGTH).refine(hasText, faults.blank),
  writtenAt: datetime,
  ball: ballSchema,
  ballIndex: z.int().min(0).max(SATURDAY),
  readMode: z.enum(['swipe', 'scroll']),
  createdAt: datetime,
  updatedAt: datetime
});

// A draft may be past the limits on text: the editor says so, and cuts nothing.
const draftPhoto = photoSchema.extend({
  id,
  fileUri: z.string().regex(new RegExp(`^(${FOLDER})/${ID}\\.jpg$`)),
  takenAt: datetime,
  caption: text
});

const draft = z.object({ date, body: text, photos: list(draftPhoto) });

const removed = draft
  .extend({
    reason: z.enum(LASTING_REASONS),
    removedAt: datetime,
    entry: entry.omit({ date: true, weekId: true, ballIndex: true, body: true }).nullable(),
    editOf: text.nullable()
  })
  // What can come back as an entry must be fit for one.
  .refine(
    (item) =>
      !item.entry || (hasText(item.body) && item.photos.length > 0 && !getLimitProblem(item)),
    faults.unreadable
  );

const week = z.object({
  id: weekId,
  status: z.enum(['open', 'complete', 'incomplete', 'delivered']),
  mainNumbers: balls,
  bonus: ballSchema.nullable(),
  deliveredAt: datetime.nullable(),
  isOpened: z.boolean().default(false)
});

const drawResult = z
  .object({
    weekId,
    drawNo: z.int(),
    winning: balls.pipe(z.array(z.number()).length(MAIN_COUNT)),
    winningBonus: ballSchema,
    matchedMain: balls.pipe(z.array(z.number()).max(MAIN_COUNT)),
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
  entries: list(entry),
  photos: list(draftPhoto.extend({ entryId: id, caption: getLimitedText(MAX_CAPTION_LENGTH) })),
  weeks: list(week),
  drawResults: list(drawResult),
  purchases: list(purchase),
  drafts: list(draft).default([]),
  removed: list(removed).default([]),
  settings: z.object({
    theme: z.enum(['retail', 'night', 'grid']),
    reminderOn: z.boolean(),
    disclaimerAccepted: z.boolean()
  }),
  files: z
    .custom<object>(isPlainObject, faults.unreadable)
    .transform((files): unknown => Object.entries(files))
    .pipe(list(z.tuple([z.string(), fileFacts])))
    .transform((rows) => Object.fromEntries(rows))
});

export type TArchive = z.infer<typeof archiveSchema>;
export type TFileFacts = z.infer<typeof fileFacts>;
