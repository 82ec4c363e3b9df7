import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { omit } from 'es-toolkit/object';
import { chooseDocument } from 'expo-document-picker';
import { sharedFiles } from 'expo-sharing';

import { ALL_DATES } from '@/lib/constants/dates';
import { commitImport } from '@/operations/archive/commitImport';
import { exportDiary } from '@/operations/archive/exportDiary';
import { stageImport } from '@/operations/archive/stageImport';
import { checkResult } from '@/operations/checkResult';
import { logPurchase } from '@/operations/logPurchase';
import { getWholeDiary } from '@/storage/diaryStorage';
import { saveDrafts } from '@/storage/draftsStorage';
import { getRemovedBetween } from '@/storage/removedStorage';
import { getSetting, saveSetting } from '@/storage/settingsStorage';
import { saveEnvelopeOpened } from '@/storage/weeksStorage';

import { createPhoto, seedEntry, seedWeek } from './diary';
import { phone } from './phone';
import { listFiles, readZip, writeZip } from './zips';

export const createTask = (onProgress = () => undefined, controller = new AbortController()) => ({
  onProgress,
  signal: controller.signal
});

export const hash = (bytes) => createHash('sha256').update(bytes).digest('hex');

export const getPhotoPath = (fileUri) => join(phone.root, 'documents', fileUri);
export const listPhotoFiles = () =>
  listFiles(join(phone.root, 'documents')).filter((path) => path.startsWith('photos/'));

/** The app's temporary copies of a diary. */
export const listLeftovers = () =>
  listFiles(phone.root).filter((path) => /^(cache\/archives|tmp)\//.test(path));

export const exportBytes = async (services) => {
  const ready = await exportDiary(services, createTask());
  await ready.deliver('share');
  await ready.close();
  return sharedFiles.at(-1).bytes;
};

export const stageBytes = async (services, bytes, task = createTask()) => {
  chooseDocument(bytes);
  return stageImport(services, await services.device.archiveFiles.pick(), task);
};

/** Resolves with what the question said that Keep would do. */
export const importBytes = async (services, bytes, choice = 'replace') => {
  const staged = await stageBytes(services, bytes);
  await commitImport(services, staged, choice);
  return staged.present?.keeping;
};

export const listRemoved = ({ database }) =>
  database.read((sql) => getRemovedBetween(sql, ...ALL_DATES));

export const openArchive = async (bytes) => {
  const { 'diary.json': json, 'diary.html': _page, ...files } = await readZip(bytes);
  return { records: JSON.parse(json.toString()), files };
};

export const packArchive = ({ records, files }, options = {}) =>
  writeZip({ 'diary.json': JSON.stringify(records), ...files }, options);

/** All that the diarist has, with each photo's hash (null if it has no file) in place of its name. */
export const getState = async (services) => {
  const diary = await services.database.read(getWholeDiary);
  const removed =
    diary.removed.length > 0 ? diary.removed.map((item) => omit(item, ['id'])) : undefined;
  const toHash = (key, value) =>
    key === 'fileUri'
      ? existsSync(getPhotoPath(value))
        ? hash(readFileSync(getPhotoPath(value)))
        : null
      : value;
  return {
    ...JSON.parse(JSON.stringify({ ...diary, removed }, toHash)),
    theme: getSetting('theme'),
    reminderOn: getSetting('reminderOn')
  };
};

/** Something in every table, no two photos alike, and text that is awkward to carry. */
export const seedFullDiary = async (services) => {
  await seedWeek(services, '2026-12-27', [7, 34, 28, 18, 3, 41, 12]);
  await checkResult(services, '2026-12-27', { winning: [3, 7, 18, 28, 34, 45], winningBonus: 41 });
  await services.database.write((sql) => saveEnvelopeOpened(sql, '2026-12-27'));
  const purchase = { bought: true, tickets: 5, spent: 5000 };
  await logPurchase(services, { ...purchase, weekId: '2026-12-27', won: 40_722_959_400 });
  await logPurchase(services, { ...purchase, weekId: '2026-11-01', won: 0 });
  const monday = await seedEntry(services, '2027-01-04', {
    ball: 45,
    readMode: 'scroll',
    body: ' 바람이 좋았다 🌇\r\n"quoted" \\ </script>\'); DROP TABLE entries;--\n',
    photos: [
      { isCover: false, caption: '집으로 가는 길', lat: 37.5665, lng: 126.978 },
      { isCover: true, cropRect: { x: 0.125, y: 0, w: 0.75, h: 1 } }
    ]
  });
  const [kept, replaced] = monday.photos;
  const drafts = [
    {
      date: '2027-01-04',
      body: 'An edit',
      photos: [kept, await createPhoto(services, { id: replaced.id })]
    },
    { date: '2027-01-05', body: '', photos: [await createPhoto(services)] }
  ];
  await services.database.write((sql) => saveDrafts(sql, drafts));
  for (const fileUri of listPhotoFiles())
    writeFileSync(getPhotoPath(fileUri), fileUri, { flag: 'a' });
  saveSetting('disclaimerAccepted', true);
  saveSetting('theme', 'night');
  saveSetting('reminderOn', true);
};
