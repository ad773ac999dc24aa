import type { Lang } from '../../../../../shared/model/languages';
import { loadFrequency } from '../../../../language/server/frequency';
import { readLanguageAsset } from '../../../../language/server/wordTable';
import { consonantsOf, soundOf, soundRuler } from './sound';

const WELL_KNOWN_ZIPF = 3.2;
/** Shorter names sound like some word of any language. */
const FEWEST_CONSONANTS = 4;
/** A word this common is a word, however it sounds: नुकसान is not Nixon. */
const EVERYDAY_ZIPF = 4.4;
const SAME_SOUND = 0.17;

/** The English dictionary's names that Spanish and German use too, by their consonants. */
function indexNames(): Map<string, string[]> {
  const zipfs = (['en', 'es', 'de'] as const).map(loadFrequency);
  const dictionary = readLanguageAsset('en-words.tsv').toString();
  const ordinary = new Set(dictionary.match(/^[a-z]+(?=\t)/gm));
  const index = new Map<string, string[]>();
  for (const name of new Set(dictionary.match(/^[A-Z][a-z]+(?=\t)/gm))) {
    if (ordinary.has(name.toLowerCase()) || zipfs.some((zipf) => zipf(name) < WELL_KNOWN_ZIPF)) continue;
    const consonants = consonantsOf(name);
    index.set(consonants, [...(index.get(consonants) ?? []), soundOf(name)]);
  }
  return index;
}

let names: Map<string, string[]> | undefined;

/** Word lists take many a famous name for a noun, and only its sound gives it away. */
export function soundsLikeWellKnownName(word: string, lang: Lang): boolean {
  if (loadFrequency(lang)(word) >= EVERYDAY_ZIPF) return false;
  names ??= indexNames();
  const consonants = consonantsOf(word);
  const candidates = consonants.length >= FEWEST_CONSONANTS ? (names.get(consonants) ?? []) : [];
  return candidates.some((name) => soundRuler('en', lang)(soundOf(word), name) <= SAME_SOUND);
}
