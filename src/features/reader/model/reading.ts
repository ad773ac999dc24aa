import { writesSpaces } from '../../../shared/model/languages';
import type { AnalysedText } from '../../articles/model/paragraphs';

/** A quick reader's pace. */
const MS_A_WORD = 250;
const LEAST_FAIR_TIME_MS = 5000;

/** How long an article that needs no scrolling must have been open to count as read. */
export const fairTimeMs = (wordCount: number): number => Math.max(LEAST_FAIR_TIME_MS, wordCount * MS_A_WORD);

/** The area of a character in square ems, at the small end, so that a guess errs towards a full screen. */
const CHARACTER_AREA = { spaced: 0.7, unspaced: 1.7 };

/** How many paragraphs must be there to fill a screen of `areaEms` that starts at paragraph `from`. */
export function paragraphsToFill({ lang, paragraphs }: AnalysedText, from: number, areaEms: number): number {
  let charactersLeft = areaEms / CHARACTER_AREA[writesSpaces(lang) ? 'spaced' : 'unspaced'];
  let count = Math.max(0, from);
  while (count < paragraphs.length && charactersLeft > 0) charactersLeft -= paragraphs[count++]?.length ?? 0;
  return count;
}
