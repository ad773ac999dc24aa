// Learns how foreign names are spelled in Hindi and Arabic, by logistic regression on translated sentences.
//   npx tsx scripts/checks/trainNameSpelling.mts DATA_FOLDER
// DATA_FOLDER holds treebanks/{hi,ar}.conllu (UD PUD) and news/stories.jsonl (NTREX-128), of which only the tuning half is read.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  nameWeightsFile,
  spellingFeatures,
  type CaselessLang,
} from '../../src/features/newsroom/server/checks/names/nameSpelling';
import { soundOf, soundRuler } from '../../src/features/newsroom/server/checks/names/sound';
import { writeWordTable } from '../language/assetFiles.mts';
import type { Story } from './plantFaults.mts';

const SAME_WORD = 0.27;
const PERHAPS_SAME_WORD = 0.45;
const EPOCHS = 12;
const RATE = 0.08;
const DECAY = 0.002;
const SMALLEST_WEIGHT = 0.05;

const [folder] = process.argv.slice(2);
if (!folder) throw new Error('Give the data folder.');
const read = (file: string) => readFileSync(path.join(folder, file), 'utf8');

function sentencePairs(lang: CaselessLang): string[][] {
  const treebank = [...read(`treebanks/${lang}.conllu`).matchAll(/^# text = (.*)\n(?:#.*\n)*?# text_en = (.*)/gm)];
  const stories = read('news/stories.jsonl')
    .trim()
    .split('\n')
    .filter((_, at) => at % 2 === 0)
    .map((line) => JSON.parse(line) as Story);
  return [
    ...treebank.map((match) => match.slice(1)),
    ...stories.flatMap((story) => story[lang].map((sentence, at) => [sentence, story.en[at] ?? '']).slice(1)),
  ];
}

/** A word that sounds like a name of the English sentence is one; a word that sounds like nothing in it is not. */
function labelWords(lang: CaselessLang): Map<string, boolean> {
  const distance = soundRuler('en', lang);
  const votes = new Map<string, number>();
  for (const [sentence = '', english = ''] of sentencePairs(lang)) {
    const words = english.match(/\p{L}+/gu) ?? [];
    const names = words.filter((word, at) => at > 0 && /^\p{Lu}\p{Ll}{2}/u.test(word));
    for (const word of sentence.match(/(?:(?![a-z])[\p{L}\p{M}])+/giu) ?? []) {
      const nearest = (others: string[]) => Math.min(...others.map((other) => distance(soundOf(word), soundOf(other))));
      const vote = nearest(names) <= SAME_WORD ? Number(word.length > 3) : nearest(names) > PERHAPS_SAME_WORD ? -1 : 0;
      votes.set(word, (votes.get(word) ?? 0) + vote);
    }
  }
  return new Map([...votes].filter(([, sum]) => sum !== 0).map(([word, sum]) => [word, sum > 0]));
}

for (const lang of ['hi', 'ar'] as const) {
  const examples = [...labelWords(lang)].map(([word, isName]) => ({ features: spellingFeatures(word, lang), isName }));
  const weights = new Map<string, number>();
  for (let epoch = 0; epoch < EPOCHS; epoch++) {
    for (const { features, isName } of examples) {
      const odds = features.reduce((sum, feature) => sum + (weights.get(feature) ?? 0), 0);
      const step = (RATE / Math.sqrt(epoch + 1)) * (Number(isName) - 1 / (1 + Math.exp(-odds)));
      for (const feature of features) weights.set(feature, (weights.get(feature) ?? 0) * (1 - DECAY * RATE) + step);
    }
  }
  const kept = [...weights].filter(([, weight]) => Math.abs(weight) >= SMALLEST_WEIGHT);
  console.log(`${lang}: ${examples.filter(({ isName }) => isName).length} names among ${examples.length} words`);
  writeWordTable(
    nameWeightsFile(lang),
    kept.map(([feature, weight]) => [feature, weight.toFixed(2)]),
  );
}
