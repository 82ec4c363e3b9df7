import { createHash, webcrypto } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { Writable } from 'node:stream';

import { TextReader, Uint8ArrayReader, ZipWriter } from '@zip.js/zip.js';

import type { IEntry } from '@/lib/types/diary/IEntry';
import { createBall } from '@/utils/ballUtils';
import { getSaturday, getWeekdayIndex, getWeekId } from '@/utils/dateUtils';
import { getDrawNumber, getDrawScore } from '@/utils/drawUtils';
import { createWeek } from '@/utils/weekUtils';

import type { ISampleDay, ISampleDiary } from './ISampleDiary';
import { createDayPicture } from './pictures';

const KOREA_OFFSET_MS = 9 * 3_600_000;

/** The entries, and each week's seven slots of balls. */
const createEntries = async (
  days: ISampleDay[]
): Promise<[IEntry[], Map<string, (number | null)[]>]> => {
  const entries: IEntry[] = [];
  const weeks = new Map<string, (number | null)[]>();
  for (const { date, body = `Written on ${date}`, readMode = 'swipe', ball: chosen } of days) {
    const weekId = getWeekId(date);
    const ballIndex = getWeekdayIndex(date);
    const writtenAt = `${date}T11:14:00.000Z`;
    const balls = weeks.get(weekId) ?? Array(7).fill(null);
    const ball =
      chosen ??
      (await createBall({ body, writtenAt, date }, balls, (bytes) =>
        webcrypto.subtle.digest('SHA-256', bytes)
      ));
    weeks.set(weekId, balls.with(ballIndex, ball));
    entries.push({
      id: date,
      date,
      weekId,
      body,
      writtenAt,
      ball,
      ballIndex,
      readMode,
      createdAt: writtenAt,
      updatedAt: writtenAt
    });
  }
  return [entries, weeks];
};

/** Writes a diary in the format of docs/archive.md, as another program would. */
export const writeArchive = async (path: string, diary: ISampleDiary): Promise<void> => {
  const zip = new ZipWriter(Writable.toWeb(createWriteStream(path)) as WritableStream, {
    level: 0,
    useWebWorkers: false
  });
  const photos: object[] = [];
  const files: Record<string, { bytes: number; sha256: string }> = {};

  for (const { date, photos: outlines = [{}] } of diary.days) {
    for (const [index, outline] of outlines.entries()) {
      const { width = 400, height = 300, caption = '', lat = null, lng = null } = outline;
      const id = `${date}-${index}`;
      const fileUri = `photos/${id}.jpg`;
      const taken =
        Date.parse(`${date}T08:00+09:00`) + Math.floor((index * 720) / outlines.length) * 60_000;
      const takenAt = new Date(taken + KOREA_OFFSET_MS).toISOString().replace('Z', '+09:00');
      const cropRect = { x: 0, y: 0, w: 1, h: 1 };
      photos.push({
        id,
        entryId: date,
        fileUri,
        takenAt,
        caption,
        lat,
        lng,
        isCover: index === 0,
        cropRect,
        width,
        height
      });
      if (outline.isMissing) continue;
      const picture = outline.jpeg ?? (await createDayPicture(date, index, width, height));
      files[fileUri] = {
        bytes: picture.length,
        sha256: createHash('sha256').update(picture).digest('hex')
      };
      await zip.add(fileUri, new Uint8ArrayReader(picture));
    }
  }

  const [entries, slots] = await createEntries(diary.days);
  const exportedAt = entries.at(-1)?.writtenAt ?? '2027-01-06T12:00:00.000Z';
  const getEvening = (weekId: string): string => `${getSaturday(weekId)}T12:00:00.000Z`;
  const draws = diary.draws ?? [];
  const purchases = diary.purchases ?? [];
  const weekIds = new Set([
    ...slots.keys(),
    ...[...draws, ...purchases].map(({ weekId }) => weekId)
  ]);
  const weeks = [...weekIds].map((id) => {
    const balls = slots.get(id) ?? [];
    const isDelivered = balls.filter(Boolean).length === 7 && getEvening(id) < exportedAt;
    const moment = { instant: Date.parse(exportedAt), zone: 'Asia/Seoul' };
    return {
      ...createWeek(id, balls, isDelivered ? getEvening(id) : null, moment),
      balls: undefined
    };
  });

  const records = {
    format: 'lucky-diary-lottery',
    schemaVersion: 1,
    exportedAt,
    entries,
    photos,
    weeks,
    drawResults: draws.map((draw) => ({
      ...draw,
      ...getDrawScore(
        weeks.find(({ id }) => id === draw.weekId)?.mainNumbers ?? [],
        draw.winning,
        draw.winningBonus
      ),
      drawNo: getDrawNumber(draw.weekId),
      checkedAt: getEvening(draw.weekId)
    })),
    purchases: purchases.map((purchase) => ({ ...purchase, bought: purchase.tickets > 0 })),
    settings: { theme: diary.theme ?? 'retail', reminderOn: false, disclaimerAccepted: true },
    files
  };
  await zip.add('diary.json', new TextReader(JSON.stringify(records)));
  await zip.close();
};
