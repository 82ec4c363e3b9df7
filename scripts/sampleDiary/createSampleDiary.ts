import { addDays, getSaturday, getWeekdayIndex } from '@/utils/dateUtils';

import { createMadeUpSentence } from './createMadeUpSentence';
import type { ISampleDay, ISampleDiary } from './ISampleDiary';
import { createRandom, type IRandom } from './random';

interface ISampleOptions {
  days: number;
  lastDate: string;
  seed: number;
  /** How many of the latest days get 2,560-pixel photos. Earlier ones get small ones. */
  fullSizeDays: number;
  /** Fills each day's writing up to this length with made-up words. */
  characters?: number;
}

const SENTENCES = [
  'We left before the others woke, and had the whole ridge to ourselves.',
  'The bus was late, so I walked, and found a bakery I had never noticed.',
  'Rain until noon, then a light so clear that everything looked newly made.',
  'Nothing much happened, which was exactly what I needed.',
  'I finally finished the book, and sat for a while with it closed on my knees.',
  'Soup for dinner, too salty, eaten happily by the window.',
  'The hills went blue one after another as the sun dropped.',
  '바람이 좋았다. 오래 기억하고 싶은 하루.',
  '고양이가 하루 종일 창가에서 잤다. 나도 옆에서 조금 졸았다.',
  '퇴근길에 먼 길로 돌아서 걸었다. 하늘이 예뻐서 🌇'
];
const CAPTIONS = [
  '',
  'The view from the top.',
  'Worth the early start.',
  '집으로 가는 길',
  'Ten minutes before the rain.'
];
const SHAPES = [
  [4, 3],
  [3, 4],
  [3, 2]
] as const;

const fillUp = (
  random: IRandom,
  { body = '', ...day }: ISampleDay,
  characters: number
): ISampleDay => {
  let longer = body;
  while (longer.length < characters)
    longer += random.pick([' ', ' ', ' ', '\n\n']) + createMadeUpSentence(random);
  return { ...day, body: longer.slice(0, Math.max(characters, body.length)) };
};

const createDay = (random: IRandom, date: string, edge: number): ISampleDay => {
  const writeParagraph = (): string =>
    Array.from({ length: random.between(1, 3) }, () => random.pick(SENTENCES)).join(' ');
  return {
    date,
    body: Array.from({ length: random.between(2, 4) }, writeParagraph).join('\n\n'),
    photos: Array.from({ length: 3 }, () => {
      const [across, down] = random.pick(SHAPES);
      const unit = edge / Math.max(across, down);
      return {
        width: Math.round(across * unit),
        height: Math.round(down * unit),
        caption: random.pick(CAPTIONS),
        lat: 37.5 + random.between(0, 900) / 1e4,
        lng: 126.9 + random.between(0, 900) / 1e4
      };
    })
  };
};

/** Consecutive days of three photos each, with a result and a purchase for each past whole week. */
export const createSampleDiary = ({
  days,
  lastDate,
  seed,
  fullSizeDays,
  characters = 0
}: ISampleOptions): ISampleDiary => {
  const dates = Array.from({ length: days }, (_, index) => addDays(lastDate, index + 1 - days));
  const weekIds = dates.filter(
    (date) => getWeekdayIndex(date) === 0 && getSaturday(date) < lastDate
  );
  const random = createRandom(seed);
  return {
    // Seeded by distance from the end, so that diaries of any length share their latest days.
    days: dates.map((date, index) => {
      const own = createRandom(seed * 100_000 + days - index);
      const day = createDay(own, date, days - index <= fullSizeDays ? 2560 : 160);
      return fillUp(own, day, characters);
    }),
    draws: weekIds.map((weekId) => {
      const drawn = new Set<number>();
      while (drawn.size < 7) drawn.add(random.between(1, 45));
      const [winningBonus = 0, ...winning] = drawn;
      return { weekId, winning: winning.sort((a, b) => a - b), winningBonus };
    }),
    purchases: weekIds.map((weekId) => ({ weekId, tickets: 1, spent: 1000, won: 0 }))
  };
};
