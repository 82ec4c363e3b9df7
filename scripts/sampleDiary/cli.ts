import { parseArgs } from 'node:util';

import { DateTime } from 'luxon';
import { z } from 'zod';

import { createSampleDiary } from './createSampleDiary';
import { writeArchive } from './writeArchive';

const OPTIONS = z.object({
  days: z.coerce.number().int().min(1).max(36_500).default(30),
  seed: z.coerce.number().int().min(0).default(1),
  'full-size-days': z.coerce.number().int().min(0).default(30),
  characters: z.coerce.number().int().min(0).max(50_000).default(0),
  'last-date': z.iso.date().default(DateTime.now().minus({ days: 1 }).toISODate()),
  out: z.string().default('sample-diary.zip')
});

const main = async (): Promise<void> => {
  const flags = Object.keys(OPTIONS.shape).map((name) => [name, { type: 'string' }] as const);
  const parsed = OPTIONS.safeParse(parseArgs({ options: Object.fromEntries(flags) }).values);
  if (!parsed.success) throw new Error(z.prettifyError(parsed.error));
  const { out, 'full-size-days': fullSizeDays, 'last-date': lastDate, ...rest } = parsed.data;
  await writeArchive(out, createSampleDiary({ ...rest, fullSizeDays, lastDate }));
  console.log(`Wrote ${rest.days} days to ${out}. Import it in Settings.`);
};

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
