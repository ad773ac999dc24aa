import fc from 'fast-check';
import { wordsOf } from '../../../../../test/language/analysed';

const PIECES = [
  ...[
    "l'",
    "d'",
    "qu'",
    '-',
    '-t-',
    '-lo',
    '-se',
    'il',
    'an',
    'zu',
    'stellt',
    'Haus',
    'dá',
    'me',
    'İ',
    'ß',
    'XIX',
    '3',
  ],
  ...['г', 'ё', '\u0301', 'के', '\u093C', 'و', 'ال', 'ه', 'ـ', '\u064B', '.', ',', "'", '*', ' ', ' ', ' '],
];

test.each(['es', 'fr', 'de', 'pt', 'ru', 'hi', 'ar'] as const)(
  'any text gives ordered tokens with clean lemmas in %s',
  (lang) =>
    fc.assert(
      fc.asyncProperty(fc.array(fc.constantFrom(...PIECES), { maxLength: 12 }), async (pieces) => {
        const words = await wordsOf(lang, pieces.join(''));
        words.forEach(({ start, end, lemma, head }, at) => {
          expect(start).toBeGreaterThanOrEqual(words[at - 1]?.end ?? 0);
          expect(end).toBeGreaterThan(start);
          expect(lemma).toMatch(/^\S(.*\S)?$/);
          expect(lemma).toBe(lemma.normalize('NFC'));
          expect(head ?? -1).toBeLessThan(at);
        });
      }),
      { numRuns: 400 },
    ),
);
