import type { Lang } from '../../../shared/model/languages';
import { wordKey } from '../../../shared/model/wordKey';
import { remembered } from './remembered';
import { loadWordTable } from './wordTable';

/** A word's Zipf frequency: log10 of its uses in a billion words. 7 is "the", 3 is once in a million, 0 is unlisted. */
export type Frequency = (word: string) => number;

/** Letters that `wordKey` leaves alone in every language, but for their case. Most words have no others. */
const PLAIN_LETTERS = /^[a-zA-ZА-я\u0621-\u063A\u0641-\u064Aぁ-ゖァ-ヶー\u4E00-\u9FFF]+$/;

export const frequencyKey = (lang: Lang, word: string): string =>
  PLAIN_LETTERS.test(word)
    ? word.toLowerCase()
    : wordKey(lang, word).toLowerCase().replaceAll('ß', 'ss').replace(/'$/, '');

const loaded = new Map<Lang, Frequency>();

export function loadFrequency(lang: Lang): Frequency {
  let frequency = loaded.get(lang);
  if (!frequency) {
    const table = loadWordTable(`${lang}-frequency.tsv`);
    frequency = remembered((word) => Number(table.get(frequencyKey(lang, word))[0]?.[0] ?? 0) / 10);
    loaded.set(lang, frequency);
  }
  return frequency;
}
