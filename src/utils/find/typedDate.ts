import { range } from 'es-toolkit/math';

import { formats } from '@/lib/constants/wording/en/formats';

import { foldText } from './foldText';
import { dropBegunSyllable } from './hangul';

/** As much of a date as was typed. A day always comes with its month. */
export interface ITypedDate {
  year?: number;
  month?: number;
  day?: number;
}

const MONTHS = range(1, 13).map((month) => formats.month(month).toLowerCase());
const WEEKDAY = /\b(?:sun|mon|tue|wed|thu|fri|sat)[a-z]*|[일월화수목금토]요일|\([일월화수목금토]\)/;
const UNPARTED = /^\s*(\d{4})(\d\d)(\d\d)\s*$/;
const ORDINAL = /(\d)(?:st|nd|rd|th)(?: of)?/;
// 이 is 일 while it is being composed.
const PART = /(\d+) ?([년월일이]?)/g;
const ONLY_PARTS = /^[\s.,/()-]*$/;

/** Dec 24th, 2026 becomes 12월 24일, 2026. */
const markEnglishParts = (text: string): string =>
  text.replace(ORDINAL, '$1일').replace(/[a-z]{3,}/, (word) => {
    const month = MONTHS.findIndex((name) => name.startsWith(word)) + 1;
    return month ? ` ${month}월 ` : word;
  });

/** The day, month or year that a whole query names, in Korean, English or figures. */
export const parseTypedDate = (query: string): ITypedDate | null => {
  const text = markEnglishParts(
    foldText(dropBegunSyllable(query)).replace(WEEKDAY, '').replace(UNPARTED, '$1 $2 $3')
  );
  if (!ONLY_PARTS.test(text.replace(PART, ''))) return null;

  const parts = Array.from(text.matchAll(PART), ([, digits = '', unit]) => ({ digits, unit }));
  const count = parts.length;
  const take = (isIt: (part: (typeof parts)[number]) => boolean): number | undefined => {
    const index = parts.findIndex(isIt);
    return index < 0 ? undefined : Number(parts.splice(index, 1)[0]?.digits);
  };
  const year =
    take(({ digits, unit }) => unit === '년' || (!unit && digits.length === 4)) ??
    // 26.12.24
    take(({ unit }) => !unit && count === 3);
  const month =
    take(({ unit }) => unit === '월') ??
    take(({ digits, unit }) => !unit && count > 1 && Number(digits) <= MONTHS.length);
  const day = month === undefined ? undefined : take(({ digits }) => digits.length <= 2);
  if (count === 0 || parts.length > 0) return null;
  return { year: year !== undefined && year < 100 ? 2000 + year : year, month, day };
};

export const isWithin = (date: string, { year, month, day }: ITypedDate): boolean =>
  (day === undefined || day === Number(date.slice(8))) &&
  (month === undefined || month === Number(date.slice(5, 7))) &&
  (year === undefined || year === Number(date.slice(0, 4)));
