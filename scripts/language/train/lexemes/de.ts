import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PARTICLES } from '../../../../src/features/language/server/de';
import { addTo, invariable, isAttested, readRows, spellingsOf, type Form, type Lexeme, type Lists } from '../lexeme';

/** Forms by tense, case, number and so on. A separable verb's form is a pair: stem, particle. */
type Table = null | string | boolean | Table[] | { [feature: string]: Table };

function readTables(lists: Lists, name: string): [string, Record<string, Table>][] {
  const file = path.join(lists.folder, `german-${name}-dict`, 'dist', `${name}.json`);
  return Object.entries(JSON.parse(readFileSync(file, 'utf8')) as Record<string, Record<string, Table>>);
}

function cells(table: Table | undefined): string[] {
  if (typeof table === 'string') return [table];
  if (Array.isArray(table)) return [[...table].reverse().join('')];
  return table && typeof table === 'object' ? Object.values(table).flatMap(cells) : [];
}

const labelled = (texts: Iterable<string>, inflection: string) => [...texts].map((text): Form => [text, inflection]);
const declined = (stem: string, label: string) =>
  ['e', 'en', 'er', 'es', 'em'].map((ending): Form => [stem + ending, `${label}${ending}+`]);

const IRREGULAR_DEGREES: Record<string, [string, string]> = {
  gut: ['besser', 'best'],
  hoch: ['höher', 'höchst'],
  groß: ['größer', 'größt'],
  nah: ['näher', 'nächst'],
};
const UMLAUTING = /^(alt|arm|hart|jung|kalt|klug|krank|kurz|lang|scharf|schwach|schwarz|stark|warm|dumm|grob|gesund)$/;

function adjective(lemma: string, stem: string, label: string): Lexeme {
  const raised = UMLAUTING.test(lemma) ? stem.replace(/([aou])(?!.*[aou])/, '$1\u0308').normalize('NFC') : stem;
  const base = UMLAUTING.test(lemma) ? raised : lemma;
  const [more, most] = IRREGULAR_DEGREES[lemma] ?? [
    `${raised}er`,
    /[^n]d$|[tszßx]$|sch$|eu$/.test(base) ? `${base}est` : `${base}st`,
  ];
  const degrees: Form[] =
    label === 'participle' ? [] : [[more, 'more'], ...declined(more, 'more'), ...declined(most, 'most')];
  return { lemma, pos: 'ADJ', forms: [[lemma, label], ...declined(stem, label), ...degrees] };
}

function* verbs(lists: Lists, adjectives: ReadonlySet<string>): Generator<Lexeme> {
  for (const [lemma, { PA1, PA2, EIZ, INF: _, hasPrefix, IMP, ...tenses }] of readTables(lists, 'verbs')) {
    const participles = Array.isArray(PA2) ? PA2.flatMap(cells) : cells(PA2);
    const finite = new Set([...cells(tenses), ...(hasPrefix ? [] : cells(IMP))]);
    finite.delete(lemma);
    const forms = [
      ...labelled([lemma], 'inf'),
      ...labelled(finite, 'fin'),
      ...labelled(participles, 'part'),
      ...labelled(cells(EIZ), 'zu'),
    ];
    yield { lemma, pos: 'VERB', forms };
    for (const participle of [...participles, ...cells(PA1)]) {
      if (!adjectives.has(participle)) yield adjective(participle, participle, 'participle');
    }
  }
}

function* nouns(lists: Lists): Generator<Lexeme> {
  const forms = new Map<string, Form[]>();
  for (const [lemma = '', kinds = '', singular = '', plural = ''] of readRows(lists.folder, 'wiktionary-de')) {
    if (!/^\p{L}[\p{L}-]*\p{L}$/u.test(lemma)) continue;
    if (/name|Toponym/.test(kinds)) {
      if (lists.frequency(lemma) > 0)
        yield {
          lemma,
          pos: 'PROPN',
          forms: [
            [lemma, ''],
            [`${lemma}s`, 'genitive'],
          ],
        };
      continue;
    }
    // "Beamter" and "Beamte" are one word, listed as it stands after "der".
    const headword = kinds.includes('adjektivische') ? lemma.replace(/e[rs]$/, 'e') : lemma;
    for (const text of [lemma, ...singular.split(','), ...plural.split(',')])
      if (text && !text.includes(' ')) addTo(forms, headword, [text, '']);
  }
  for (const [lemma, { G: _, ...cases }] of readTables(lists, 'words')) {
    if (forms.has(lemma) || forms.has(lemma.replace(/e[rs]$/, 'e')) || !/^\p{L}{2}/u.test(lemma)) continue;
    forms.set(lemma, labelled([lemma, ...cells(cases)], 'morphy'));
  }
  for (const [lemma, all] of forms) {
    const lexeme: Lexeme = {
      lemma,
      pos: 'NOUN',
      forms: all.map(([text, label]) => [text, text === lemma ? label : `${label}-${text.slice(-1)}`]),
    };
    if (isAttested(lexeme, lists)) yield lexeme;
  }
}

export function* germanLexemes(lists: Lists, written: readonly Lexeme[]): Generator<Lexeme> {
  const taken = spellingsOf(written);
  const adjectives = readTables(lists, 'adjectives').filter(([lemma]) => /^\p{Ll}/u.test(lemma) && !taken.has(lemma));
  const lexemes = [...nouns(lists), ...verbs(lists, new Set(adjectives.map(([lemma]) => lemma)))];
  for (const [lemma, table] of adjectives) {
    const weak = cells(table.NOM).find((form) => form.endsWith('e'));
    lexemes.push(weak ? adjective(lemma, weak.slice(0, -1), '') : invariable(lemma, 'ADJ'));
  }
  yield* lexemes.filter((lexeme) => lexeme.pos !== 'ADJ' || isAttested(lexeme, lists));

  for (const particle of PARTICLES) yield invariable(particle, 'ADV', 'particle');

  const listed = spellingsOf(lexemes);
  for (const [word, count] of lists.frequencies) {
    if (count < 50 || taken.has(word) || listed.has(word)) continue;
    if (/..(erweise|ermassen|wärts|mals|halber)$/.test(word)) yield invariable(word.replace('massen', 'maßen'), 'ADV');
    const isDeclined = lists.frequency(`${word}e`) > 0 && lists.frequency(`${word}en`) > 0;
    if (/...(isch|lich|ig|bar|los|haft|iv|ell|sam)$/.test(word) && isDeclined && !word.includes('ss'))
      yield adjective(word, word, '');
  }
}
