import { phonemesOf } from './phonemes';
import { spokenForm } from './spokenForm';

const lettersOnly = (text: string) => `${text.replace(/[^\p{L}\d ]/gu, '')}\n`;

test.each([
  ['Yes, at 10:30; not 3,5', 'Yes, at 1030; not 35.'],
  ['"Why," she asked — "now?"', 'Why, she asked, now?'],
  ['Go!', 'Go!'],
  ['… —', ''],
])('keeps the pauses and the tune of %s', (sentence, expected) =>
  expect(phonemesOf(sentence, lettersOnly)).toBe(expected),
);

test("drops eSpeak's separators and language marks, and decomposes", () =>
  expect(phonemesOf('x', () => '(en)_w_iː_(fr) ɪ_ç\n')).toBe('wiː ɪc\u0327.'));

test.each([
  ['en', 'It cost $3.5 million, or £2bn, or €1.', 'It cost 3.5 million dollars, or 2 billion pounds, or 1 euro.'],
  ['en', 'A $1,200 mortgage', 'A 1,200 dollars mortgage'],
  ['de', 'Am 3. Oktober', 'Am 3. oktober'],
  ['fr', 'En 2019 300 élus et 1\u202f250\u202f000 euros', 'En 2019 300 élus et 1250000 euros'],
] as const)('respells %s: %s', (lang, written, spoken) => expect(spokenForm(written, lang)).toBe(spoken));
