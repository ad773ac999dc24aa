import { paragraphAt, paragraphIndexes, senseAt } from './paragraphs';
import type { Version } from './version';

/** What a downloaded version still waits for. Audio comes last, and never in a language without a voice. */
export type Awaiting = 'text' | 'audio' | null;

/** Names and numerals are left to look-ups. */
const isGlossed = (version: Version): boolean =>
  paragraphIndexes(version).every((paragraph) =>
    paragraphAt(version, paragraph).tokens.every(
      ({ pos }, token) => pos === 'PROPN' || pos === 'NUM' || senseAt(version.glossary, paragraph, token),
    ),
  );

export function awaiting(version: Version): Awaiting {
  if (!version.translation || !isGlossed(version)) return 'text';
  return version.audioUrl ? null : 'audio';
}
