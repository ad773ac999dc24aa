import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { parseHTML } from 'linkedom';
import { AWKWARD_CARDS, awkwardText } from '../../../../test/deck/awkwardText';
import { wordToSave } from '../../../../test/sync/words';
import { ankiExport } from './ankiExport';
import { newCard } from './cardChanges';

const cardWith = (fields) => ({ ...newCard(randomUUID(), wordToSave('camión'), 0), ...fields });

const rowsOf = (file) => file.split('\n').filter((line) => line !== '' && !line.startsWith('#'));

function shown(html, selector) {
  const { document } = parseHTML(`<main>${html.replaceAll('<br>', '\n')}</main>`);
  return [...document.querySelectorAll(selector)].map(({ textContent }) => textContent.replaceAll('\u00A0', ' '));
}

function expectSafeAndUnchanged(fields) {
  const card = cardWith(fields);
  const [row, ...others] = rowsOf(ankiExport('es', [card]));
  const [front, back, ...rest] = row.split('\t');
  expect(others).toEqual([]);
  expect(rest).toEqual([card.id]);
  expect(shown(front, 'main')).toEqual([card.lemma]);
  expect(shown(back, 'p')).toEqual(
    [card.reading, card.definition, card.contextSentence, card.example, card.note].filter(Boolean),
  );
  expect(row.split(/[\t,;]/).filter((cell) => /^\s*[=+\-@"]/.test(cell))).toEqual([]);
}

test.each(AWKWARD_CARDS)('anki-export: $lemma shows unchanged and runs no formula', expectSafeAndUnchanged);

test('any text shows unchanged and runs no formula', () => {
  const cards = fc.record({ lemma: awkwardText, definition: awkwardText, note: awkwardText });
  fc.assert(fc.property(cards, expectSafeAndUnchanged), { seed: 1, numRuns: 500 });
});

test('the header leaves Anki nothing to guess', () => {
  expect(ankiExport('ja', [])).toBe(
    '#separator:tab\n#html:true\n#notetype:Basic\n#deck:NewsVocab::日本語\n#guid column:3\n',
  );
});

test('the sentence has its word in bold, and the direction of its language', () => {
  const card = cardWith({ lang: 'ar', contextSentence: 'هذا كوكب بعيد.', blanks: [[4, 8]] });
  expect(ankiExport('ar', [card])).toContain('<p lang=ar dir=rtl>هذا <b>كوكب</b> بعيد.</p>');
});
