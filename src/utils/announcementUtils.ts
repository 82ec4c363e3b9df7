import { uniq, uniqBy } from 'es-toolkit/array';

import { MAIN_COUNT } from '@/lib/constants/lottery';

import { getHalfWidthText } from './numberUtils';

/** What a text message, a results page or a sentence of news says of a draw. */
interface IAnnouncement {
  /** The six, and then the bonus if it is named. Their range is not checked. */
  numbers: string[];
  drawNo: number | null;
}

const MONTH =
  '(?:(?:jan|febr?)(?:uary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|(?:sept?|oct|nov|dec)(?:ember|ober)?)\\b';
const UNIT = '[명개곳원억%]|게임|(?:winner|people|ticket|game|match|number|[mb]illion|[ap]m\\b)';
const PARTICLE = '번|[이가은는을를와과로으에입였예다]|까지|보너스';

/** Digits that are no balls. Each is struck out in turn, so a date goes before its parts do. */
const OTHER_FIGURES = [
  /https?:\/\/\S+/g,
  /\b\d{4}\. \d\d?\. \d\d?\b/g,
  new RegExp(`\\b${MONTH}\\.? \\d\\d?, \\d{4}`, 'g'),
  new RegExp(`\\b\\d\\d? ${MONTH}|\\b${MONTH}\\.? \\d\\d?\\b`, 'g'),
  // 2027.01.02, 20:35 and 6/45, but not a whole line that is joined in that way.
  /(?<!\d[./:-]?)\d+(?:[./:-]\d+){1,3}(?![./:-]?\d)/g,
  /\b\d{1,3}(?:,\d{3})+\b|\d{3,}/g,
  // 2등, 12명 and 1st, but not 43이다.
  new RegExp(`\\b\\d+(?: ?(?:${UNIT})|(?!${PARTICLE})[a-z가-힣])`, 'g')
];
const STRUCK = '#';

/** Numbers with nothing but separators between them. A full stop and a space end a run. */
const RUN = /\d+(?:(?:[\s,、·ㆍ・∙•/|'"‘’“”(–-]|\.(?=\d)|번|and)+\d+)*/g;
const BONUS_LABEL = /(?:\+|보너스|bonus)[^#.\d]{0,16}$/;
const DRAW =
  /(\d,\d{3}|\d{3,4})(?: ?회|(?:st|nd|rd|th)\b)|(?:draw|round)(?: no\.?| number)?[ :#]*(\d,\d{3}|\d{3,4})\b(?![./-] ?\d\d?[./-])/g;

const strikeOut = (text: string): string =>
  OTHER_FIGURES.reduce(
    (left, pattern) => left.replace(pattern, (found) => STRUCK.repeat(found.length)),
    text
  );

/** News also names earlier and later draws. The line's own is the last one before it. */
const findDraw = (text: string, lineStart: number): number | null => {
  const mentions = [...text.matchAll(DRAW)];
  const mention = mentions.findLast(({ index }) => index < lineStart) ?? mentions[0];
  return mention ? Number((mention[1] ?? mention[2] ?? '').replace(',', '')) : null;
};

/** Null unless the text holds exactly one line, and at most one bonus. */
export const readAnnouncement = (pasted: string): IAnnouncement | null => {
  const text = getHalfWidthText(pasted).toLowerCase();
  const balls = strikeOut(text);
  const runs = [...balls.matchAll(RUN)].map(({ 0: run, index }) => ({
    index,
    numbers: (run.match(/\d+/g) ?? []).map(Number),
    isAfterBonusLabel: BONUS_LABEL.test(balls.slice(Math.max(0, index - 24), index))
  }));

  const lines = runs.filter(({ numbers }) => numbers.length >= MAIN_COUNT);
  const [line, other] = uniqBy(lines, ({ numbers }) => `${numbers.slice(0, MAIN_COUNT).sort()}`);
  const bonuses = uniq(
    runs.flatMap(({ numbers, isAfterBonusLabel }) =>
      numbers.length === 1 && isAfterBonusLabel ? numbers : numbers.slice(MAIN_COUNT)
    )
  );
  if (!line || other || bonuses.length > 1) return null;
  // In "bonus 7 3 11 17 25 34 43" the bonus may stand first or last.
  if (line.isAfterBonusLabel && line.numbers.length > MAIN_COUNT) return null;
  return {
    numbers: [...line.numbers.slice(0, MAIN_COUNT), ...bonuses].map(String),
    drawNo: findDraw(text, line.index)
  };
};
