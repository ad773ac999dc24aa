import { converted, derive, type Lexicon, type Parse, type TaggedWord } from './grammar';

/** In Spanish, French and Portuguese a participle may be an adjective, and adjectives and nouns trade places. */
export function convertRomance(parse: Parse, key: string, masculineOfParticiple: (key: string) => string): Parse[] {
  const singular = parse.inflection.includes('pl') ? key.replace(/s$/, '') : key;
  if (parse.pos === 'VERB' && parse.inflection.startsWith('part')) {
    return [converted(parse, 'ADJ', masculineOfParticiple(key)), converted(parse, 'NOUN', singular)];
  }
  if (parse.pos === 'ADJ') return [converted(parse, 'NOUN', parse.inflection.includes('fem') ? singular : parse.lemma)];
  return parse.pos === 'NOUN' ? [converted(parse, 'ADJ')] : [];
}

/** Plurals of unlisted compounds whose first part inflects too: "pays-membres", "cidades-sede". */
export function compoundPlurals(key: string, lexicon: Lexicon): Parse[] {
  const parts = key.split('-');
  if (parts.length < 2) return [];
  const singularOf = (part = '') =>
    lexicon(part).find(
      ({ pos, inflection, rarity }) => /NOUN|ADJ/.test(pos) && inflection.includes('pl') && rarity <= 1,
    );
  const first = singularOf(parts[0]);
  if (!first) return [];
  const rest = parts.length === 2 ? [singularOf(parts[1])?.lemma ?? parts[1]] : parts.slice(1);
  return [derive(first, 'compound', { lemma: [first.lemma, ...rest].join('-') })];
}

/** Verbs that never occur without their pronoun have it in their dictionary form, whichever form is tapped. */
export function markReflexives(words: TaggedWord[], verbs: ReadonlySet<string>, mark: (verb: string) => string): void {
  for (const word of words) if (word.pos === 'VERB' && verbs.has(word.lemma)) word.lemma = mark(word.lemma);
}
