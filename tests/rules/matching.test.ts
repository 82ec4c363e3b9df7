import fc from 'fast-check';

import { foldText, getQueryWords } from '@/utils/find/foldText';
import { getMarkedParts } from '@/utils/find/matchRanges';

const SEEDED = { seed: 15, numRuns: 300 };

// A space parts a query's terms, and a plus joins a phrase.
const show = (text, query) =>
  getMarkedParts(text, query.replaceAll(' ', '\n').replaceAll('+', ' '))
    .map((part) => (part.isMarked ? `[${part.text}]` : part.text))
    .join('');

test.each([
  ['북한산에 갔다', '산', '북한[산]에 갔다'],
  ['북한산에 갔다', '갔 북한산', '[북한산]에 [갔]다'],
  ['북한산에', '사', '북한산에'],
  ['북한산에'.normalize('NFD'), '한산', '북[한산]에'.normalize('NFD')],
  ['북한산에', '한산'.normalize('NFD'), '북[한산]에'],
  ['웃겨 ㅋㅋㅠㅠ', 'ㅠㅠ', '웃겨 ㅋㅋ[ㅠㅠ]'],
  ['웃겨 ㅋㅋㅠㅠ', '큐', '웃겨 ㅋㅋㅠㅠ'],
  ['Un CAFÉ, un cafe\u0301.', 'cafe', 'Un [CAFÉ], un [cafe\u0301].'],
  ['İstanbul, Straße, Łódź', 'istan STRASSE lodz', '[İstan]bul, [Straße], [Łódź]'],
  ['ＡＢＣ ﬁne ㈜한빛', 'abc fi 주', '[ＡＢＣ] [ﬁ]ne [㈜]한빛'],
  ['I don’t know', "don't", 'I [don’t] know'],
  ['👍🏽 ❤️ 👨‍👩‍👧 🇰🇷', '👍 ❤ 👩', '[👍🏽] [❤️] [👨‍👩‍👧] 🇰🇷'],
  ['100% a_b (x) .*', '% _ ( .*', '100[%] a[_]b [(]x) [.*]'],
  ['banana', 'ban nan', '[banan]a'],
  ['한강 공원에서, 한강공원', '한강공원', '[한강 공원]에서, [한강공원]'],
  ['그날, 그날저녁', '그날+저녁', '그날, [그날저녁]'],
  ['먹고 기다린 고기, 고 기', '고기', '먹고 기다린 [고기], [고 기]'],
  ['the art of the  heart', 'heart the+heart', 'the art of [the  heart]'],
  ['4,500 원, 4500원, 4,50', '4500원 4,500', '[4,500 원], [4500원], 4,50'],
  ['3,7,18', '37', '3,7,18'],
  ['anything', ' \u0301 ', 'anything']
])('%s, searched for %s', (text, query, marked) => expect(show(text, query)).toBe(marked));

const CHARACTERS = [
  ...'북한산에사 aAbeÉéßẞİΣςﬁ①ㅋㅠ\n.',
  '한'.normalize('NFD'),
  'e\u0301',
  '👍🏽',
  '❤️',
  '🇰🇷',
  '👨‍👩‍👧'
];
const characters = fc.array(fc.constantFrom(...CHARACTERS), { minLength: 1, maxLength: 30 });

test('every form and case of a text folds alike', () =>
  fc.assert(
    fc.property(characters, (list) => {
      const text = list.join('');
      const forms = [
        text.normalize('NFC'),
        text.normalize('NFD'),
        text.toUpperCase(),
        text.toLowerCase()
      ];
      expect(forms.map(foldText)).toEqual(forms.map(() => foldText(text)));
    }),
    SEEDED
  ));

test('a word cut from a text is marked where it was cut, in whole characters', () =>
  fc.assert(
    fc.property(characters, fc.nat(), (list, pick) => {
      const at = pick % list.length;
      const query = list.slice(at, at + 2).join('');
      const parts = getMarkedParts(list.join(''), getQueryWords(query).join('\n'));
      const flags = parts.flatMap(({ text, isMarked }) => Array(text.length).fill(isMarked));
      const flagsOf = (index) => {
        const start = list.slice(0, index).join('').length;
        return [...new Set(flags.slice(start, start + list[index].length))];
      };

      expect(parts.map(({ text }) => text).join('')).toBe(list.join(''));
      expect(flagsOf(at)).toEqual([list[at].trim() !== '']);
      expect(list.filter((_, index) => flagsOf(index).length > 1)).toEqual([]);
      for (const { text } of parts.filter((part) => part.isMarked))
        expect(
          getQueryWords(query).some((word) => foldText(text).replaceAll(' ', '').includes(word))
        ).toBe(true);
    }),
    SEEDED
  ));
