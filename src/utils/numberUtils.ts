import { WORDING } from '@/lib/constants/wording';

const FULL_WIDTH = /[\u3000\uFF01-\uFF5E\uFFE6]/g;
// A Korean PC keyboard's won key types a backslash.
const CURRENCY = /^(?:[₩\\]|KRW)|(?:[₩원]|won|KRW)$/gi;
const WHOLE_NUMBER = /^(?:\d+|\d{1,3}(?:,\d{3})+)$/;

const WON = new Intl.NumberFormat('en-US');

/** Only full-width forms are folded: normalising everything would read 5² as 52. */
export const getHalfWidthText = (text: string): string =>
  text.replace(FULL_WIDTH, (character) => character.normalize('NFKC'));

/** A typed whole number, with or without thousands commas. Anything else is NaN. */
export const parseWholeNumber = (text: string): number => {
  const plain = getHalfWidthText(text).trim();
  return WHOLE_NUMBER.test(plain) ? Number(plain.replaceAll(',', '')) : NaN;
};

/** The same, with or without a mark of the currency. */
export const parseWon = (text: string): number =>
  parseWholeNumber(getHalfWidthText(text).trim().replace(CURRENCY, ''));

/** ₩5,000 or −₩5,000; in Korean, 5,000원. */
export const formatWon = (amount: number): string =>
  `${amount < 0 ? '−' : ''}${WORDING.purchase.money(WON.format(Math.abs(amount)))}`;
