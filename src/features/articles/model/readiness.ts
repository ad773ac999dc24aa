import { isNameOrNumeral } from '../../../shared/model/tokens';
import { paragraphAt, paragraphIndexes, senseAt } from './paragraphs';
import type { Version } from './version';

/** What a downloaded version still waits for. Audio comes last, and never in a language without a voice. */
export type Awaiting = 'text' | 'audio' | null;

const isGlossed = (version: Version): boolean =>
  paragraphIndexes(version).every((paragraph) =>
    paragraphAt(version, paragraph).tokens.every(
      (token, index) => isNameOrNumeral(token) || senseAt(version.glossary, paragraph, index),
    ),
  );

export function awaiting(version: Version): Awaiting {
  if (!version.translation || !isGlossed(version)) return 'text';
  return version.audioUrl ? null : 'audio';
}
