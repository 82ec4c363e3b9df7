import { readFileSync, writeFileSync } from 'node:fs';

import fc from 'fast-check';
import { Platform } from 'react-native';

import { bringBack } from '@/operations/bringBack';
import { checkResult } from '@/operations/checkResult';
import { completeEntry } from '@/operations/completeEntry';
import { deleteEntry } from '@/operations/deleteEntry';
import { discardDraft } from '@/operations/discardDraft';
import { eraseRemoved } from '@/operations/eraseRemoved';
import { sweepLeftovers } from '@/operations/launch';
import { saveEdit } from '@/operations/saveEdit';
import { getDayInWeek, getWholeDiary } from '@/storage/diaryStorage';
import { saveToJournal } from '@/storage/draftJournal';
import { getWipe } from '@/utils/removal/wipedText';

import { exportBytes, getPhotoPath, getState, importBytes, listRemoved } from '../support/archives';
import { createPhoto, openTestServices, seedWeek } from '../support/diary';
import { resetPhone } from '../support/phone';
import { readZip } from '../support/zips';

// Every sentence is a mark of its own, and so is the content of every photo's file. The oracle knows
// only which marks were made, and which the diarist meant to be rid of.

const LAST_WEEK = '2026-12-27';
const LOCKED = '2026-12-29';
const DATES = [LOCKED, '2027-01-05', '2027-01-06'];

const findMarks = (text) => text.match(/<(sentence|photo) \d+ of the diary>/g) ?? [];
const getMarks = (writings) =>
  findMarks(
    JSON.stringify(writings, (key, value) =>
      key === 'fileUri' ? readFileSync(getPhotoPath(value), 'latin1') : value
    )
  );

const createWorld = () => {
  const [made, given] = [new Set(), new Set()];
  const archives = [];
  let services, wiped;
  let count = 0;
  let minutes = 0;

  const getTime = () => new Date(Date.UTC(2027, 0, 6, 10, minutes)).toISOString().slice(0, 16);
  const mark = (kind) => {
    const text = `<${kind} ${count++} of the diary>`;
    made.add(text);
    return text;
  };
  const giveUp = (writing) => getMarks(writing).forEach((each) => given.add(each));
  const getDay = (date) => services.database.read((sql) => getDayInWeek(sql, date));
  const openEditor = async (date) => {
    const { entry, draft } = await getDay(date);
    const { body, photos } = draft ?? entry ?? { body: '', photos: [] };
    return { date, body, photos };
  };
  const type = (draft, wipedText) => saveToJournal({ [draft.date]: draft }, wipedText);
  const choose = async (nth) => {
    const items = await listRemoved(services);
    return items[nth % items.length];
  };
  const restart = async () => {
    services = await openTestServices({ at: getTime() });
    await sweepLeftovers(services);
  };

  const actions = {
    write: async (date) => {
      const draft = await openEditor(date);
      const photo = await createPhoto(services, { caption: mark('sentence'), isCover: false });
      writeFileSync(getPhotoPath(photo.fileUri), mark('photo'));
      type({ date, body: `${draft.body}${mark('sentence')}`, photos: [...draft.photos, photo] });
    },
    editOut: async (date) => {
      const { body, photos } = await openEditor(date);
      const [sentence = ''] = findMarks(body);
      giveUp([sentence, photos[0]]);
      type({ date, body: body.replace(sentence, '…'), photos: photos.slice(1) });
    },
    wipe: async (date) => {
      const draft = await openEditor(date);
      const after = { ...draft, body: 'x' };
      const wipe = getWipe(draft, after);
      const removal = { reason: 'wiped', removedAt: `${getTime()}:00Z`, entry: null, editOf: null };
      type(after, wipe ? { ...wipe.wiped, ...removal } : undefined);
      await restart();
      // Only the longest of a day is promised, and of two as long the later.
      const [longest, other] = [draft.body, wiped[date] ?? ''].sort((a, b) => b.length - a.length);
      if (!wipe) return;
      wiped[date] = longest;
      giveUp(other);
    },
    finish: async (date) => {
      const [{ entry }, draft] = [await getDay(date), await openEditor(date)];
      if (!draft.body || draft.photos.length === 0 || (!entry && date === LOCKED)) return;
      await (entry ? saveEdit : completeEntry)(services, draft);
      giveUp(wiped[date] ?? '');
      delete wiped[date];
    },
    delete: async (date) => {
      if (await deleteEntry(services, date)) delete wiped[date];
    },
    discard: async (date) => {
      await discardDraft(services, date);
      delete wiped[date];
    },
    bringBack: async (_date, nth) => {
      const item = await choose(nth);
      if (item) await bringBack(services, item.id);
      if (item?.reason === 'wiped') delete wiped[item.date];
    },
    erase: async (_date, nth) => {
      const item = await choose(nth);
      if (!item) return;
      giveUp(item);
      await eraseRemoved(services, [item.id]);
      if (item.reason === 'wiped') delete wiped[item.date];
    },
    export: async () => archives.push([await exportBytes(services), { ...wiped }]),
    keep: async (_date, nth) => {
      const [archive, wipedThen] = archives[nth % archives.length] ?? [];
      if (!archive) return;
      // An export may hold the edit that wiped a text, which ends that text once it is saved.
      giveUp(wipedThen);
      const { entries, drawResults, theme } = await getState(services);
      await importBytes(services, archive, 'keep');
      const { 'diary.html': _page, ...files } = await readZip(archive);
      findMarks(Object.values(files).join()).forEach((each) => made.add(each));
      expect(await getState(services)).toMatchObject({
        entries: expect.arrayContaining(
          entries.map(({ date, ball }) => expect.objectContaining({ date, ball }))
        ),
        drawResults: drawResults.map(({ weekId, rank }) => ({ weekId, rank })),
        theme
      });
    },
    restart
  };

  /** Lives some steps on a new phone, which has only the earlier phones' exports. */
  return async ({ balls, steps }) => {
    resetPhone();
    made.clear();
    wiped = {};
    await restart();
    await seedWeek(services, LAST_WEEK, balls);
    await checkResult(services, LAST_WEEK, { winning: [1, 2, 3, 4, 5, 45], winningBonus: 44 });
    for (const { action, date, nth } of steps) {
      minutes++;
      services.device.clock.set(getTime());
      for (const each of action.split(' ')) await actions[each](date, nth);
      const reached = new Set(getMarks(await services.database.read(getWholeDiary)));
      expect([...made].filter((each) => !given.has(each) && !reached.has(each))).toEqual([]);
    }
    await actions.export();
  };
};

test('whatever the diarist does, every sentence and photo that they did not give up can be reached', async () => {
  const step = fc.record({
    action: fc.constantFrom(
      ...['write', 'write finish', 'write finish', 'editOut', 'wipe', 'finish', 'delete'],
      ...['discard', 'bringBack', 'bringBack finish', 'erase', 'export', 'keep', 'keep finish'],
      ...['restart', 'delete write bringBack finish', 'export write finish']
    ),
    date: fc.constantFrom(...DATES),
    nth: fc.nat(9)
  });
  const life = fc.record({
    balls: fc.shuffledSubarray([1, 2, 3, 4, 5, 6, 7, 8, 9], { minLength: 7, maxLength: 7 }),
    steps: fc.array(fc.noBias(step), { minLength: 15, maxLength: 25 })
  });
  await fc.assert(
    fc.asyncProperty(life, life, async (...lives) => {
      const live = createWorld();
      for (const each of lives) await live(each);
    }),
    // Each platform lives other lives.
    { numRuns: 10, seed: Platform.OS === 'ios' ? 645 : 646 }
  );
});
