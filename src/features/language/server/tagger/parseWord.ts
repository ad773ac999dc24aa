import type { Pos } from '../../../../shared/model/tokens';
import { converted, derive, keyOf, type Grammar, type Lexicon, type Parse } from './grammar';
import { guessParses } from './lexicon';

export const isCapitalised = (text: string): boolean => /^\p{Lu}/u.test(text);

const asWritten = (key: string, derivation: string, tags: Pos[]): Parse[] =>
  tags.map((pos) => ({ lemma: key, pos, inflection: '', rarity: 0, derivation }));

/** The parses that the lexicon vouches for, directly or through the language's rules. */
export const knownParses = (key: string, grammar: Grammar, lexicon: Lexicon): Parse[] =>
  grammar.parse?.(key, lexicon) ?? lexicon(key);

function unknownParses(key: string, grammar: Grammar, lexicon: Lexicon): Parse[] {
  if (!/\p{L}/u.test(key)) return asWritten(key, 'digits', ['NUM']);
  if (!grammar.script.test(key)) return asWritten(key, 'foreign', ['X', 'NOUN']);

  const first = key.slice(0, key.lastIndexOf('-') + 1);
  const last = first ? knownParses(key.slice(first.length), grammar, lexicon) : [];
  const compounds = last
    .filter(({ pos }) => pos === 'NOUN' || pos === 'ADJ' || pos === 'VERB')
    .map((parse) => derive(parse, 'hyphen', { lemma: first + parse.lemma }));
  if (/\d/.test(key)) return [...compounds, ...asWritten(key, 'code', ['NUM', 'NOUN', 'ADJ'])];
  const likely = compounds.length > 0 ? compounds : guessParses(key, lexicon);
  return [...likely, ...asWritten(key, 'unknown', ['NOUN', 'ADJ', 'PROPN'])];
}

/** Every parse that the tagger may choose for a word: never none. */
export function parseWord(text: string, grammar: Grammar, lexicon: Lexicon): Parse[] {
  const key = keyOf(grammar, text);
  const known = knownParses(key, grammar, lexicon);
  const found = known.length > 0 ? known : unknownParses(key, grammar, lexicon);
  const leastRarity = Math.min(...found.map(({ rarity }) => rarity));

  const parses = found.map((parse) => ({ ...parse, rarity: parse.rarity - leastRarity }));
  const add = (extra: Parse) => {
    const same = ({ pos, lemma, derivation }: Parse) =>
      pos === extra.pos && lemma === extra.lemma && derivation !== extra.derivation;
    if (!parses.some(same)) parses.push(extra);
  };
  for (const parse of [...parses]) {
    if (parse.pos === 'VERB' && grammar.auxiliaries.includes(parse.lemma)) parses.push(converted(parse, 'AUX'));
    grammar.convert?.(parse, key, lexicon).forEach(add);
  }
  if (isCapitalised(text) && !parses.some(({ pos }) => pos === 'PROPN')) {
    parses.push(...asWritten(key, 'capital', ['PROPN']));
  }
  return parses;
}

/** The lemma with the capitals of the word as written, as far as the two are spelt alike. */
export function withCapitalsOf(text: string, lemma: string): string {
  let shared = 0;
  while (shared < lemma.length && text[shared]?.toLowerCase() === lemma[shared]) shared++;
  if (shared === 0 && isCapitalised(text)) return lemma.charAt(0).toUpperCase() + lemma.slice(1);
  return text.slice(0, shared) + lemma.slice(shared);
}

const ACRONYM = /^\p{Lu}{2,5}s?$/u;

export function spellLemma(parse: Parse, text: string): string {
  const isName =
    parse.pos === 'PROPN' || parse.pos === 'X' || (ACRONYM.test(text) && /unknown|foreign/.test(parse.derivation));
  return isName ? withCapitalsOf(text, parse.lemma) : parse.lemma;
}
