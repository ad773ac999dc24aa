// Rebuilds the level meter's word frequencies: npx tsx scripts/language/buildFrequencies.mts
import { LANGUAGES } from '../../src/shared/model/languages';
import { writeWordTable } from './assetFiles.mts';
import { readWordfreq } from './wordfreq.mts';

const RAREST_ZIPF = 2.5;

for (const lang of LANGUAGES) {
  const listed = [...readWordfreq(lang)].filter(([, zipf]) => zipf >= RAREST_ZIPF);
  writeWordTable(
    `${lang}-frequency.tsv`,
    listed.map(([word, zipf]) => [word, Math.round(zipf * 10)]),
  );
}
