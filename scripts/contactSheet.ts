// Saves all twenty cards from the web build in dist/, and tiles them for the docs.
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { chromium } from '@playwright/test';
import sharp from 'sharp';

import { getLaunchOptions } from './chromium';
import { importArchive, passWelcome } from './driveApp';
import { createSampleDiary } from './sampleDiary/createSampleDiary';
import { writeArchive } from './sampleDiary/writeArchive';
import { type ISavedCard, mapStyles, saveCard } from './saveCards';
import { serveFolder } from './staticServer';

const SHEET = 'docs/images/cards.webp';
const WEEK = '2027-01-03';
const DAY = '2027-01-06';

const saveAllCards = async (archive: string): Promise<ISavedCard[]> => {
  const server = await serveFolder('dist');
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage({ baseURL: server.url });
    await page.clock.setSystemTime('2027-01-12T12:00Z');
    await page.goto('/settings');
    await passWelcome(page);
    await importArchive(page, archive);
    const cards: ISavedCard[] = [];
    for (const path of [`/share/day/${DAY}`, `/share/week/${WEEK}`]) {
      await page.goto(path);
      cards.push(...(await mapStyles(page, saveCard)));
    }
    return cards;
  } finally {
    await browser.close();
    server.close();
  }
};

const main = async (): Promise<void> => {
  const folder = mkdtempSync(join(tmpdir(), 'lucky-diary-cards-'));
  try {
    const archive = join(folder, 'diary.zip');
    await writeArchive(
      archive,
      createSampleDiary({ days: 7, fullSizeDays: 7, lastDate: '2027-01-09', seed: 1 })
    );
    const tiles = await Promise.all(
      (await saveAllCards(archive)).map(({ image }) => sharp(image).resize(270).toBuffer())
    );
    mkdirSync(dirname(SHEET), { recursive: true });
    await sharp(tiles, { join: { across: 5, shim: 12, background: '#8A857C' } })
      .webp({ quality: 80 })
      .toFile(SHEET);
    console.log(`Wrote ${SHEET}`);
  } finally {
    rmSync(folder, { recursive: true });
  }
};

void main();
