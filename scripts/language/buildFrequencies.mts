// Rebuilds the level meter's word frequencies: npx tsx scripts/language/buildFrequencies.mts
import { LANGUAGES } from '../../src/shared/model/languages';
import { writeWordTable } from './assetFiles.mts';
import { readWordfreq } from './wordfreq.mts';

const RAREST_ZIPF = 2.5;

/** Counts a Chinese character in every word that has it, and not only where it stands alone. */
function withCharacterTotals(zipfs: Map<string, number>): Map<string, number> {
  const uses = new Map<string, number>();
  for (const [word, zipf] of zipfs) {
    for (const character of word) uses.set(character, (uses.get(character) ?? 0) + 10 ** zipf);
  }
  return new Map([...zipfs, ...[...uses].map(([character, count]) => [character, Math.log10(count)] as const)]);
}

for (const lang of LANGUAGES) {
  const zipfs = readWordfreq(lang);
  const listed = [...(lang === 'zh' ? withCharacterTotals(zipfs) : zipfs)].filter(([, zipf]) => zipf >= RAREST_ZIPF);
  writeWordTable(
    `${lang}-frequency.tsv`,
    listed.map(([word, zipf]) => [word, Math.round(zipf * 10)]),
  );
}
