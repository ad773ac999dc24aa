import fc from 'fast-check';
import { analyse } from '../../../../test/reader/versions';
import { piecesOf } from './pieces';

const cells = (text) =>
  piecesOf(analyse(text)).map((pieces) => pieces.map(({ before, word, after }) => before + word + after));

test('punctuation stays with its word, and words are grouped by sentence', () => {
  expect(cells('Dijo: «sí». ¿Y tú?')).toEqual([
    ['Dijo: ', '«sí». '],
    ['¿Y ', 'tú?'],
  ]);
});

test('a Japanese line never starts with a closing mark or ends with an opening one', () => {
  expect(cells('|彼||は|、「|雨|」|と||言った|。')).toEqual([['彼', 'は、', '「雨」', 'と', '言った。']]);
});

test('a closing quotation mark that Unicode calls initial stays before the space', () => {
  expect(cells('Er sagte „ja“ dazu')).toEqual([['Er ', 'sagte ', '„ja“ ', 'dazu']]);
});

test('the pieces of any text with a word join up to that text', () => {
  const text = fc.array(fc.constantFrom(...'ab雨 \n.?,«»「」(😀')).map((letters) => letters.join(''));
  fc.assert(
    fc.property(text, text, (start, end) => cells(`${start}x${end}`).flat().join('') === `${start}x${end}`),
    { seed: 1 },
  );
});
