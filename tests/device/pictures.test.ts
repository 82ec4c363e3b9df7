import { existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { diskCache } from 'expo-image';
import sharp from 'sharp';

import { cardImages } from '@/device/cardImages/cardImages';
import { photoCropper } from '@/device/photoCropper/photoCropper';
import { photoFiles } from '@/device/photoFiles/photoFiles';

import { heldReferences } from '../support/nativeImage';
import { phone } from '../support/phone';

const FILE = 'photos/kept.jpg';

const paint = (width, height, background = 'teal') =>
  sharp({ create: { width, height, channels: 4, background } });

const keep = async (picture) => {
  const path = join(phone.root, 'original');
  await picture.toFile(path);
  const { href } = pathToFileURL(path);
  const shape = await photoCropper.getShape(href);
  const { uri } = await photoCropper.crop(href, shape, { x: 0, y: 0, w: 1, h: 1 });
  await photoFiles.save(FILE, uri);
};

const open = async (size) => sharp(fileURLToPath(await photoFiles.getUri(FILE, size)));

const getSize = async (size) => {
  const { width, height } = await (await open(size)).metadata();
  return [width, height];
};

/** Each of red, green and blue as off or on. */
const getColour = async () =>
  (await (await open('full')).stats()).channels.map(({ mean }) => Math.round(mean / 255));

const listFiles = (folder) =>
  readdirSync(join(phone.root, folder), { recursive: true }).filter((name) => name.includes('.'));

const leaveFile = (folder, name) => {
  mkdirSync(join(phone.root, folder), { recursive: true });
  writeFileSync(join(phone.root, folder, name), 'left');
};

// First, since it is about what a run does before its own first JPEG.
test('the sweep takes a crop that a kill stranded, but not one of this run', async () => {
  leaveFile('cache/ImageManipulator', 'earlier.jpg');
  await photoFiles.sweep();
  leaveFile('cache/ImageManipulator', 'current.jpg');
  await photoFiles.sweep();

  expect(listFiles('cache')).toEqual(['ImageManipulator/current.jpg']);
});

test('a scrolling screenshot keeps every pixel, and a thumbnail that fills a square', async () => {
  await keep(paint(1080, 12_000).jpeg());

  expect(await getSize('full')).toEqual([1080, 12_000]);
  expect((await getSize('thumbnail'))[0]).toBeGreaterThan(200);
  expect(heldReferences.size).toBe(0);
});

test('a panorama is kept 1,440 high', async () => {
  await keep(paint(7000, 1500).jpeg());

  expect((await getSize('full'))[1]).toBe(1440);
  expect((await getSize('thumbnail'))[1]).toBe(225);
});

test('a thumbnail of the old size is not drawn, and is swept', async () => {
  await keep(paint(300, 200).jpeg());
  leaveFile('cache/thumbnails/photos', 'kept.jpg');

  expect(await getSize('thumbnail')).toEqual([300, 200]);
  await photoFiles.sweep();
  expect(existsSync(join(phone.root, 'cache/thumbnails'))).toBe(false);
});

test('a GIF is kept as its first frame', async () => {
  const frames = await Promise.all(
    ['red', 'blue'].map((one) => paint(40, 30, one).png().toBuffer())
  );
  await keep(sharp(frames, { join: { animated: true } }).gif());

  expect(await getSize('full')).toEqual([40, 30]);
  expect(await getColour()).toEqual([1, 0, 0]);
  expect(heldReferences.size).toBe(0);
});

test('what was transparent is white', async () => {
  await keep(paint(40, 30, 'transparent').png());

  expect(await getColour()).toEqual([1, 1, 1]);
});

test("a removed photo leaves no thumbnail, and none of the loader's late copies", async () => {
  await keep(paint(40, 30).jpeg());
  await getSize('thumbnail');
  expect(diskCache.size).toBe(2);

  await photoFiles.remove([FILE]);

  expect([...listFiles('cache'), ...listFiles('documents'), ...diskCache]).toEqual([]);
});

test('a full disk gives up every cache and no photo', async () => {
  await keep(paint(40, 30).jpeg());
  await getSize('thumbnail');

  await photoFiles.clearCaches();

  expect([...listFiles('cache'), ...diskCache]).toEqual([]);
  expect(await getSize('thumbnail')).toEqual([40, 30]);
});

test('a sent card stays for the other app, and only until the sweep', async () => {
  await cardImages.send(await cardImages.capture({}), 'card');
  expect(listFiles('cache')).toHaveLength(1);

  await cardImages.sweep();

  expect([...listFiles('cache'), ...listFiles('captures')]).toEqual([]);
});
