// Usage: tsx crossValidate.ts DATA_FOLDER LANG < sentences
// Answers like `newsvocab analyse`, but each sentence gets a tagger that was trained without its fifth of the input.
import { readFileSync } from 'node:fs';
import { cleanText } from '../../../src/features/language/server/cleanText';
import { createAnalyser } from '../../../src/features/language/server/createAnalyser';
import { loadLexicon, taggedLanguage } from '../../../src/features/language/server/tagger/taggedLanguage';
import { grammarsOf } from './grammars';
import { trainModel } from './trainModel';
import { readTrainingText } from './treebank';

const FOLDS = 5;

const [folder, lang] = process.argv.slice(2);
const [grammar] = lang ? grammarsOf([lang]) : [];
if (!folder || !grammar) throw new Error('Usage: crossValidate.ts DATA_FOLDER LANG < sentences');

const lines = readFileSync(0, 'utf8').trimEnd().split('\n');
const training = readTrainingText(folder, grammar.lang);
const lexicon = loadLexicon(grammar.lang);
const foldSize = Math.ceil(lines.length / FOLDS);
for (let start = 0; start < lines.length; start += foldSize) {
  const fold = lines.slice(start, start + foldSize);
  const heldOut = new Set(fold.map((line) => cleanText(line).text));
  const model = trainModel(
    training.filter(({ text }) => !heldOut.has(text)),
    grammar,
    lexicon,
  );
  const analyser = createAnalyser(grammar.lang, taggedLanguage(grammar, lexicon, model));
  for (const line of fold) console.log(JSON.stringify(analyser.analyse(line)));
}
