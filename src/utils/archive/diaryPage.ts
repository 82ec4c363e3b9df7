import { sortBy } from 'es-toolkit/array';
import { escape } from 'es-toolkit/string';

import { LANGUAGE } from '@/lib/constants/language';
import { WORDING } from '@/lib/constants/wording';
import type { IDiaryRecords } from '@/lib/types/diary/IDiaryRecords';
import type { IDraft } from '@/lib/types/diary/IDraft';
import type { IPhoto } from '@/lib/types/diary/IPhoto';

import { formatFullDay, formatStoredTime } from '../formatUtils';
import { nestEntries } from './diaryRecords';

const { archive, common } = WORDING;

const HEAD = `<!doctype html>
<html lang="${LANGUAGE}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${common.appName}</title>
<style>
body { max-width: 40rem; margin: auto; padding: 1rem; font: 1.125rem/1.7 serif; color: #2B2118; background: #F7EFDD }
article { border-top: 1px solid #CDB98F; padding: 1rem 0 }
h2 { font-size: 1.25rem }
small, time { font: 0.875rem sans-serif; color: #564433 }
p, figcaption { white-space: pre-wrap; overflow-wrap: anywhere; word-break: keep-all }
figure { margin: 1.5rem 0 }
img { display: block; max-width: 100%; height: auto }
</style>
<h1>${common.appName}</h1>
`;

const createFigure = (
  { fileUri, width, height, takenAt, caption }: IPhoto,
  hasFile: boolean
): string => {
  const picture = hasFile
    ? `<img src="${escape(fileUri)}" width="${width}" height="${height}" loading="lazy" alt="">`
    : `<small>${common.missingPhoto}</small>`;
  return `<figure>${picture}<figcaption><time>${formatStoredTime(takenAt)}</time> ${escape(caption)}</figcaption></figure>\n`;
};

/**
 * The diary as one page for people, which needs only a browser and the archive's photos beside it.
 * A day without an entry shows its draft. `paths` are the photo files that the archive holds.
 */
export const createDiaryPage = (records: IDiaryRecords, paths: Set<string>): string => {
  const days = new Map<string, IDraft & { ball?: number }>(
    [...records.drafts, ...nestEntries(records)].map((day) => [day.date, day])
  );
  const articles = sortBy([...days.values()], ['date']).map(
    ({ date, ball, body, photos }) => `<article id="${date}">
<h2>${formatFullDay(date)} <small>${ball ? common.ball(ball) : archive.pageDraft}</small></h2>
<p>${escape(body)}</p>
${photos.map((photo) => createFigure(photo, paths.has(photo.fileUri))).join('')}</article>
`
  );
  return HEAD + articles.join('');
};
