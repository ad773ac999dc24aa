// Usage: tsx trainTaggers.ts TREEBANKS_FOLDER [LANG...]
import path from 'node:path';
import { assetPath, loadLexicon } from '../../../src/features/language/server/tagger/taggedLanguage';
import { grammarsOf } from './grammars';
import { trainModel } from './trainModel';
import { readTreebank } from './treebank';
import { writeAsset } from './writeAsset';

const [folder, ...langs] = process.argv.slice(2);
if (!folder) throw new Error('Usage: trainTaggers.ts TREEBANKS_FOLDER [LANG...]');
for (const grammar of grammarsOf(langs)) {
  const treebank = readTreebank(path.join(folder, `${grammar.lang}.conllu`));
  const { weights, additions } = trainModel(treebank, grammar, loadLexicon(grammar.lang));
  writeAsset(assetPath(grammar.lang, 'tagger'), [weights, Buffer.from(JSON.stringify(additions))]);
}
