import { createRequire } from 'node:module';
import path from 'node:path';
import { readHunspell } from '../hunspell';
import { invariable, spellingsOf, type Lexeme, type Lists } from '../lexeme';
import { addFamily, nominalLexemes, participlesOf, verbLexeme, type Nominals } from './iberian';

interface Conjugator {
  getConjugation(verb: string, tense: string, person: number): string;
}

const TENSES = [
  ...['PRESENT', 'IMPERFECT', 'PRETERITE', 'FUTURE'].map((tense) => `INDICATIVE_${tense}`),
  ...['PRESENT', 'IMPERFECT_RA', 'IMPERFECT_SE'].map((tense) => `SUBJUNCTIVE_${tense}`),
  'CONDITIONAL_PRESENT',
];

/** The dictionary lists some or all forms of these as separate words. */
const IRREGULAR =
  /^(ser|ir|estar|haber|dar|poder|andar|caber|saber|ver|oler|errar|soler|jugar|oír|salir|valer|querer)$|(hacer|facer|decir|venir|tener|poner|traer|ducir)$/;
const STRONG_PARTICIPLES = `
  hacer:hecho facer:fecho decir:dicho poner:puesto ^ver:visto ^prever:previsto olver:uelto abrir:abierto
  cubrir:cubierto scribir:scrito morir:muerto ^romper:roto imprimir:impreso freír:frito proveer:provisto`;

const CONJUGATING = /[REIX]/;
const INFLECTING = /[GS]/;
const DERIVING = /[ABCFHJKLMNOPQTU]/;
const UNSTRESSED: Record<string, string> = { á: 'a', é: 'e', í: 'i', ó: 'o', ú: 'u' };

const beforeSyllable = (word: string) => word.replace(/[áéíóú](?=[ns]$)/, (vowel) => UNSTRESSED[vowel] ?? vowel);

function plurals(word: string): string[] {
  if (/[aeioéó]$/.test(word)) return [`${word}s`];
  if (/[aeiou][sx]$/.test(word) && word.length > 4) return [];
  const stressed = word.replace(/([aeiou])(?=[^aeiou]+en$)/, '$1\u0301').normalize('NFC');
  return [...new Set([`${beforeSyllable(stressed).replace(/z$/, 'c')}es`, `${word}es`, `${word}s`])];
}

export function* spanishLexemes(lists: Lists, written: readonly Lexeme[]): Generator<Lexeme> {
  const dictionary = readHunspell(path.join(lists.folder, 'dictionary-es', 'index'));
  const conjugator = createRequire(__filename)(path.resolve(lists.folder, 'spanish-verbs')) as Conjugator;
  const nominals: Nominals = {
    families: new Map(),
    headwords: new Set(),
    plurals,
    feminines: (word) => [word.endsWith('o') ? `${word.slice(0, -1)}a` : `${beforeSyllable(word)}a`],
  };
  const verbs = new Map<string, string[]>();
  const unflagged: string[] = [];

  for (const stem of dictionary.stems) {
    if (/^\p{Lu}/u.test(stem.text)) {
      yield invariable(stem.text, 'PROPN');
      continue;
    }
    const flagged = (kind: RegExp) => stem.flags.filter((flag) => kind.test(flag));
    const prefixed = dictionary.prefixed(stem.text, stem.flags).map(({ text }) => text);
    for (const word of [stem.text, ...prefixed.filter((text) => lists.frequency(text) > 0)]) {
      const suffixed = (kind: RegExp) => dictionary.suffixed(word, flagged(kind)).map(({ text }) => text);
      for (const derived of suffixed(DERIVING)) if (lists.frequency(derived) > 0) addFamily(nominals, [derived]);
      if (flagged(CONJUGATING).length > 0 || (IRREGULAR.test(word) && flagged(INFLECTING).length === 0)) {
        verbs.set(word, [...(verbs.get(word) ?? []), ...suffixed(CONJUGATING)]);
      } else if (stem.flags.length === 0) {
        unflagged.push(word);
      } else {
        addFamily(nominals, [word, ...suffixed(INFLECTING)]);
        nominals.headwords.add(word);
      }
    }
  }

  const verbForms = new Set<string>();
  for (const [verb, listed] of verbs) {
    const tenses = IRREGULAR.test(verb) || listed.length < 30 ? TENSES : [];
    const generated = tenses.flatMap((tense) =>
      [0, 1, 2, 3, 4, 5].map((person) => conjugator.getConjugation(verb, tense, person)),
    );
    const gerund = verb.replace(/ar$/, 'ando').replace(/[ei]r$/, 'iendo');
    const extra = [...generated, gerund].filter((form) => lists.frequency(form) > 0);
    const lexeme = verbLexeme(verb, [...listed, ...extra], participlesOf(verb, STRONG_PARTICIPLES));
    for (const [text] of lexeme.forms) verbForms.add(text);
    yield lexeme;
  }

  const hasClitic = (word: string) =>
    /^(.*?(r|ndo))(me|te|se|nos|os)?(l[aeo]s?)?$/.test(word) &&
    verbForms.has(
      word
        .normalize('NFD')
        .replace(/\u0301/, '')
        .normalize('NFC')
        .replace(/(me|te|se|nos|os)?(l[aeo]s?)?$/, ''),
    );
  for (const word of unflagged) if (!verbForms.has(word) && !hasClitic(word)) addFamily(nominals, [word]);
  for (const [word, count] of lists.frequencies) {
    if (count > 30 && /mente$/.test(word) && nominals.families.has(word.slice(0, -5))) addFamily(nominals, [word]);
    if (count > 30 && /ísimo$/.test(word)) addFamily(nominals, [word, word.replace(/o$/, 'a')]);
  }
  yield* nominalLexemes(nominals, lists, spellingsOf(written));
}
