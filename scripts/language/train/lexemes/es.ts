import { createRequire } from 'node:module';
import path from 'node:path';
import { readHunspell } from '../hunspell';
import { invariable, spellingsOf, type Lexeme, type Lists } from '../lexeme';
import { addFamily, nominalLexemes, nounsSpeltLikeVerbs, participlesOf, verbLexeme, type Nominals } from './iberian';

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

const gerundOf = (verb: string) => verb.replace(/ar$/, 'ando').replace(/[ei]r$/, 'iendo');

/** The conjugator misses some stems that change under stress: "jugar, juega", "nevar, nieva". */
function withStemChanges(form: string): string[] {
  const [, start = '', vowel, rest = ''] = /^(.*?)([eou])([^aeiou]+u?(?:o|[ae][sn]?))$/.exec(form) ?? [];
  return vowel ? [start + (vowel === 'e' ? 'ie' : 'ue') + rest] : [];
}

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
  const entries = new Set(dictionary.stems.map(({ text }) => text));
  const isInfinitive = (word: string) =>
    /..[aei]r$/.test(word) && (entries.has(gerundOf(word)) || lists.frequency(gerundOf(word)) > 30);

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
      } else if (stem.flags.length === 0 && isInfinitive(word.replace(/se$/, ''))) {
        verbs.set(word.replace(/se$/, ''), verbs.get(word.replace(/se$/, '')) ?? []);
      } else if (stem.flags.length === 0) {
        unflagged.push(word);
      } else {
        addFamily(nominals, [word, ...suffixed(INFLECTING)]);
        nominals.headwords.add(word);
      }
    }
  }

  const conjugated: Lexeme[] = [];
  for (const [verb, listed] of verbs) {
    const tenses = IRREGULAR.test(verb) || listed.length < 30 ? TENSES : [];
    const generated = tenses.flatMap((tense) =>
      [0, 1, 2, 3, 4, 5].map((person) => conjugator.getConjugation(verb, tense, person)),
    );
    const changed = listed.length < 30 ? generated.flatMap(withStemChanges).filter((form) => entries.has(form)) : [];
    const extra = [...generated, gerundOf(verb), ...changed].filter((form) => lists.frequency(form) > 0);
    conjugated.push(verbLexeme(verb, [...listed, ...extra], participlesOf(verb, STRONG_PARTICIPLES)));
  }
  const verbForms = spellingsOf(conjugated);

  const hasClitic = (word: string) => {
    const host = word
      .replace(/(me|te|se|nos|os)?(l[aeo]s?)?$/, '')
      .replace(/[áéíóú]/, (vowel) => UNSTRESSED[vowel] ?? vowel);
    return (
      /(r|ndo|^haz|^pon|^ten|^ven|^di|^da)$/.test(host) && host !== word && (verbForms.has(host) || host.length < 4)
    );
  };
  for (const word of unflagged) if (!verbForms.has(word) && !hasClitic(word)) addFamily(nominals, [word]);
  for (const [word, count] of lists.frequencies) {
    if (count > 30 && /mente$/.test(word) && nominals.families.has(word.slice(0, -5))) addFamily(nominals, [word]);
    if (count > 30 && /ísimo$/.test(word)) addFamily(nominals, [word, word.replace(/o$/, 'a')]);
  }
  const others = [...nominalLexemes(nominals, lists, spellingsOf(written))];
  yield* [...conjugated, ...others];
  yield* nounsSpeltLikeVerbs(conjugated, 'n', lists, spellingsOf([...written, ...others]));
}
