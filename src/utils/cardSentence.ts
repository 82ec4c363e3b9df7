const MONTH =
  'Jan(?:uary)?|Feb(?:ruary)?|Mar(?:ch)?|Apr(?:il)?|May|June?|July?|Aug(?:ust)?|Sep(?:t|tember)?|Oct(?:ober)?|Nov(?:ember)?|Dec(?:ember)?';
const WEEKDAY = '(?:Sun|Mon|Tues?|Wed(?:nes)?|Thu(?:rs?)?|Fri|Sat(?:ur)?)(?:day)?';

// In doubt a sentence ends, since the next one may be private. Korean often has no space after it.
const STOP =
  /[.!?…]+["'”’)]*(?=\s)|(?<=[가-힣])[.!?]+(?=[가-힣\w])|(?<=[a-z])[.!?](?=[A-Z])|[。！？]/.source;
const AFTER_TITLE = String.raw`(?<=\b(?:Mrs?|Ms|Dr|Prof|Mt|vs|e\.g|i\.e)\.)`;
const MID_SENTENCE = String.raw`(?<=\b(?:[ap]\.m|[A-Z]\.[A-Z]|etc|${MONTH})\.) [a-z\d]`;
const SENTENCE = new RegExp(`(?=\\S).*?(?:(?:${STOP})(?!${AFTER_TITLE}|${MID_SENTENCE})|$)`, 'gm');

const KOREAN_HEADING =
  /\d+ ?[년월일시분]|[일월화수목금토](?:요일)?(?![가-힣])|오[전후]|날씨|맑음|흐림|[비눈](?![가-힣])/;
/** What a diary's page is headed with: the date, the time and the weather. */
const HEADING_WORD = new RegExp(
  String.raw`\b(?:${MONTH}|${WEEKDAY}|\d+(?:st|nd|rd|th)|\d*[ap]m)\b|${KOREAN_HEADING.source}`,
  'gi'
);
const LETTER = /[a-z\u00C0-\u1FFF\u3040-\uD7FF]/i;
const LABEL = /[:：]\s*$/;
const FINISHED = /[.!?…。！？다요]["'”’)]*\s*$/;

const hasOwnWords = (text: string): boolean =>
  !LABEL.test(text) && LETTER.test(text.replace(HEADING_WORD, ''));

/** Where a text's first real sentence lies: past a date, or a label and its list. */
export const findFirstSentence = (text: string): [start: number, end: number] => {
  const pieces = [...text.matchAll(SENTENCE)];
  const worded = pieces.filter(([piece]) => hasOwnWords(piece));
  const isUnderLabel = LABEL.test(text.slice(0, worded[0]?.index ?? 0).replace(/[\s\d.]+$/, ''));
  const finished = isUnderLabel ? worded.find(([piece]) => FINISHED.test(piece)) : undefined;
  const first = finished ?? worded[0] ?? pieces[0];
  return first ? [first.index, first.index + first[0].length] : [0, 0];
};
