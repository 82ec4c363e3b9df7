import fc from 'fast-check';

import { keepDays } from '@/utils/archive/keepDays';
import { getWeekDates } from '@/utils/dateUtils';

const WEEK = '2027-01-03';
const DATES = getWeekDates(WEEK).slice(0, 4);

const createPhoto = (id, fileUri, caption = '') => ({
  id,
  fileUri,
  caption,
  takenAt: '2027-01-03T10:00:00Z',
  isCover: true,
  cropRect: { x: 0, y: 0, w: 1, h: 1 },
  width: 4,
  height: 3
});

// Few words, balls and ids, so that the two diaries often collide.
const words = fc.constantFrom('rain', 'rain and wind', 'snow', '비');
const someOrder = fc.shuffledSubarray([1, 2, 3, 4, 5], { minLength: 4 });
const day = fc.record({
  body: fc.option(words, { freq: 3 }),
  draft: fc.option(words, { freq: 2 }),
  caption: words
});
const diary = (side) =>
  fc
    .tuple(fc.array(day, { minLength: 4, maxLength: 4 }), someOrder, someOrder)
    .map(([days, balls, ids]) => {
      const records = { entries: [], photos: [], drafts: [], drawResults: [], purchases: [] };
      days.forEach(({ body, draft, caption }, index) => {
        const [date, id] = [DATES[index], String(ids[index])];
        const photo = createPhoto(id, `${side} ${date}`, caption);
        if (draft) records.drafts.push({ date, body: draft, photos: [photo] });
        if (!body) return;
        records.entries.push({
          id,
          date,
          weekId: WEEK,
          ballIndex: index,
          ball: balls[index],
          body
        });
        records.photos.push({ ...photo, entryId: id });
      });
      return records;
    });

const getWritings = ({ entries, photos, drafts }) => [
  ...entries.map((entry) => ({
    ...entry,
    photos: photos.filter(({ entryId }) => entryId === entry.id)
  })),
  ...drafts
];

const expectDistinct = (records, key) =>
  expect(new Set(records.map((record) => record[key])).size).toBe(records.length);

test('keeping loses no word or photo of either diary, changes no ball, and breaks no rule', () => {
  let made = 0;
  const createId = () => `new ${made++}`;
  fc.assert(
    fc.property(diary('archive'), diary('device'), (archive, present) => {
      const { records, kept } = keepDays(archive, present, { createId });

      const writings = getWritings(records);
      for (const { date, body, photos } of [archive, present].flatMap(getWritings)) {
        const ofDay = writings.filter((writing) => writing.date === date);
        expect(ofDay.map((writing) => writing.body).join()).toContain(body);
        expect(
          ofDay.flatMap((writing) => writing.photos.map(({ caption }) => caption)).join()
        ).toContain(photos[0].caption);
      }
      expect(records.entries).toEqual(expect.arrayContaining(archive.entries));
      for (const { date, ball } of present.entries) {
        const isFree = !archive.entries.some((other) => other.date === date || other.ball === ball);
        expect(kept.some((each) => each.date === date && each.as === 'entry')).toBe(isFree);
        if (isFree) expect(records.entries).toContainEqual(expect.objectContaining({ date, ball }));
      }
      ['id', 'date', 'ball'].forEach((key) => expectDistinct(records.entries, key));
      expectDistinct(records.photos, 'id');
      expectDistinct(records.drafts, 'date');
      for (const { photos } of writings) {
        expectDistinct(photos, 'id');
        expect(photos.filter(({ isCover }) => isCover)).toHaveLength(1);
      }
    }),
    { numRuns: 200 }
  );
});

test('the draft that a kept entry grew from does not come back as an edit of it', () => {
  const photo = createPhoto('1', 'a');
  const none = { entries: [], photos: [], drafts: [], drawResults: [], purchases: [] };
  const entry = { id: '1', date: WEEK, weekId: WEEK, ballIndex: 0, ball: 7, body: 'rain and wind' };
  const { records } = keepDays(
    { ...none, drafts: [{ date: WEEK, body: 'rain', photos: [photo] }] },
    { ...none, entries: [entry], photos: [{ ...photo, entryId: '1' }] },
    { createId: () => '2' }
  );
  expect(records).toMatchObject({ entries: [entry], drafts: [] });
});
