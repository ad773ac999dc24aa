import { writesSpaces } from '../../../shared/model/languages';
import { HEADLINE } from '../../../shared/model/tokens';
import { paragraphAt, type AnalysedText } from '../../articles/model/paragraphs';

/** A quick reader's pace. */
const MS_A_WORD = 250;
const LEAST_FAIR_TIME_MS = 5000;

/** How long an article that needs no scrolling must have been open to count as read. */
export const fairTimeMs = (wordCount: number): number => Math.max(LEAST_FAIR_TIME_MS, wordCount * MS_A_WORD);

/** The area of a character in square ems, at the small end, so that a guess errs towards a full screen. */
const CHARACTER_AREA = { spaced: 0.85, unspaced: 1.7, withReadings: 2.3 };
const HEADLINE_AREA_FACTOR = 2;

/** The last paragraph that shows on a screen of `areaEms` that starts with paragraph `first`. */
export function lastOnScreen(text: AnalysedText, first: number, areaEms: number, withReadings: boolean): number {
  let charactersLeft =
    areaEms / CHARACTER_AREA[withReadings ? 'withReadings' : writesSpaces(text.lang) ? 'spaced' : 'unspaced'];
  for (let index = first; index < text.paragraphs.length; index++) {
    charactersLeft -= paragraphAt(text, index).text.length * (index === HEADLINE ? HEADLINE_AREA_FACTOR : 1);
    if (charactersLeft <= 0) return index;
  }
  return text.paragraphs.length - 1;
}
