// Measures the level meter, and prints its calibration: npx tsx scripts/language/measureLevels.mts DATA_FOLDER
// The folder holds levels/onestop.jsonl (OneStopEnglish) and news/stories.jsonl (NTREX-128).
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { Analyser } from '../../src/features/language/server/analyser';
import { CALIBRATION, levelSigns } from '../../src/features/language/server/levelMeter';
import { LANGUAGES, type Lang } from '../../src/shared/model/languages';

// Under tsx, a CommonJS file's own import() calls work only if it is required.
const { loadAnalyser }: typeof import('../../src/features/language/server/loadAnalyser') = createRequire(
  import.meta.url,
)('../../src/features/language/server/loadAnalyser');

const GRADES = ['elementary', 'intermediate', 'advanced'] as const;
const EXCERPT_WORDS = [100, 150, 200, 300];

const [folder] = process.argv.slice(2);
if (!folder) throw new Error('Give the data folder.');
const readRecords = <Key extends string>(file: string): Record<Key, string[]>[] =>
  readFileSync(path.join(folder, file), 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

const analysed = (analyser: Analyser, texts: string[]) => texts.map((text) => ({ text, ...analyser.analyse(text) }));
const mean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;
const percent = (results: boolean[]) => `${(100 * mean(results.map(Number))).toFixed(1)}%`;
const row = (...cells: (string | number)[]) =>
  console.log(`| ${cells.map((cell) => (typeof cell === 'number' ? cell.toFixed(2) : cell)).join(' | ')} |`);
const header = (...names: string[]) => console.log(`\n| ${names.join(' | ')} |\n|${'---|'.repeat(names.length)}`);

function correlation(xs: number[], ys: number[]): number {
  const covariance = (a: number[], b: number[]) => mean(a.map((value, at) => value * (b[at] ?? 0))) - mean(a) * mean(b);
  return covariance(xs, ys) / Math.sqrt(covariance(xs, xs) * covariance(ys, ys));
}

const english = await loadAnalyser('en');
const articles = readRecords<(typeof GRADES)[number]>('levels/onestop.jsonl');
const opening = (paragraphs: string[], words: number) =>
  english.difficulty(analysed(english, [paragraphs.join(' ').split(/\s+/).slice(0, words).join(' ')]));

header('Excerpt', 'In order, odd articles (fitted)', 'In order, even articles (held out)', ...GRADES);
for (const words of EXCERPT_WORDS) {
  const scores = articles.map((article) => GRADES.map((grade) => opening(article[grade], words)));
  const inOrder = scores.map(([easy = 0, middle = 0, hard = 0]) => easy < middle && middle < hard);
  row(
    `${words} words`,
    ...[0, 1].map((half) => percent(inOrder.filter((_, at) => at % 2 === half))),
    ...GRADES.map((_, grade) => mean(scores.map((score) => score[grade] ?? 0))),
  );
}

const stories = readRecords<Lang>('news/stories.jsonl');
const bodiesIn = (analyser: Analyser, lang: Lang) => stories.map((story) => analysed(analyser, story[lang].slice(1)));
const wordCount = (bodies: ReturnType<typeof bodiesIn>) => bodies.flat().flatMap(({ tokens }) => tokens).length;
const inEnglish = bodiesIn(english, 'en');
const englishRarity = mean(inEnglish.map((body) => levelSigns('en', body, CALIBRATION.en).rarity));

header('Language', 'Correlation with English', 'Mean difficulty', 'wordsPerEnglishWord', 'zipfShift');
for (const lang of LANGUAGES) {
  const analyser = await loadAnalyser(lang);
  const bodies = bodiesIn(analyser, lang);
  const wordsPerEnglishWord = wordCount(bodies) / wordCount(inEnglish);
  let zipfShift = 0;
  for (let step = 0.5; step > 0.002; step /= 2) {
    const rarity = mean(bodies.map((body) => levelSigns(lang, body, { wordsPerEnglishWord, zipfShift }).rarity));
    zipfShift += Math.sign(rarity - englishRarity) * step;
  }
  const scores = bodies.map(analyser.difficulty);
  row(lang, correlation(scores, inEnglish.map(english.difficulty)), mean(scores), wordsPerEnglishWord, zipfShift);
}
