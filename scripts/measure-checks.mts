// Measures how many good texts the checks pass, and how many planted faults they catch.
//   npx tsx scripts/measure-checks.mts DATA_FOLDER [--tuning] [--langs es,ja] [--from en] [--only Name] [--show]
// DATA_FOLDER holds news/stories.jsonl (NTREX-128) and levels/onestop.jsonl (OneStopEnglish).
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { checkText, type TextToCheck } from '../src/features/newsroom/server/checks/checkText';
import type { FaultKind } from '../src/features/newsroom/server/checks/fault';
import { langSchema, LANGUAGES, writesSpaces, type Lang } from '../src/shared/model/languages';
import { PLANTERS, rendering, textOf, type Story } from './checks/plantFaults.mts';

const SENTENCES_A_PARAGRAPH = 3;
const PLANTINGS_A_STORY = 2;
/** Translators convert these; our prompts forbid it. */
const CONVERTIBLE =
  /\b(?:miles?|mph|feet|foot|ft|inch(?:es)?|yards?|pounds?|lbs?|stone|acres?|gallons?|Fahrenheit|degrees)\b|\d-(?:foot|yard|mile|inch)|\d(?:ft|mph)/i;
/** The kinds of fault that count as catching each planted one. */
const CAUGHT_AS: [RegExp, FaultKind[]][] = [
  [/language|Traditional|untranslated/, ['language', 'script', 'untranslated']],
  [/dropped|swapped/, ['paragraphs', 'cut-off', 'chatter']],
  [/Cut/, ['cut-off']],
  [/Loop/, ['loop']],
  [/Chatter/, ['chatter']],
  [/Markup/, ['markup']],
  [/Number/, ['number']],
  [/Name/, ['name']],
  [/invented/, ['invented-words', 'language']],
  [/copied/, ['copied']],
];

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    tuning: { type: 'boolean', default: false },
    show: { type: 'boolean', default: false },
    langs: { type: 'string', default: LANGUAGES.join() },
    from: { type: 'string' },
    only: { type: 'string', default: '' },
  },
});
const [folder] = positionals;
if (!folder) throw new Error('Give the data folder.');
const langs = options.langs.split(',').map((lang) => langSchema.parse(lang));
const half = options.tuning ? 0 : 1;

const readHalf = <Row,>(file: string): Row[] =>
  readFileSync(path.join(folder, file), 'utf8')
    .trim()
    .split('\n')
    .filter((_, at) => at % 2 === half)
    .map((line) => JSON.parse(line) as Row);

function inParagraphs(story: Story): Story {
  const group = ([title = '', ...sentences]: string[], lang: Lang) => [
    title,
    ...sentences.flatMap((_, at) =>
      at % SENTENCES_A_PARAGRAPH === 0
        ? sentences.slice(at, at + SENTENCES_A_PARAGRAPH).join(writesSpaces(lang) ? ' ' : '')
        : [],
    ),
  ];
  return Object.fromEntries(LANGUAGES.map((lang) => [lang, group(story[lang], lang)])) as Story;
}

function withoutConversions(story: Story): Story {
  const kept = (lang: Lang) =>
    story[lang].filter(
      (_, at) => at === 0 || !(CONVERTIBLE.test(story.en[at] ?? '') && /\d/.test(story.en[at] + (story.de[at] ?? ''))),
    );
  return Object.fromEntries(LANGUAGES.map((lang) => [lang, kept(lang)])) as Story;
}

function seededRandom(seed: string): () => number {
  let draws = 0;
  return () => createHash('sha1').update(`${seed} ${draws++}`).digest().readUInt32BE() / 2 ** 32;
}

const results = new Map<string, { lang: Lang; isRight: boolean }[]>();
const record = (row: string, lang: Lang, isRight: boolean) =>
  results.set(row, [...(results.get(row) ?? []), { lang, isRight }]);

async function expectPass(row: string, input: TextToCheck, shows: boolean): Promise<void> {
  const faults = await checkText(input);
  record(row, input.lang, faults.length === 0);
  if (options.show && shows)
    for (const { kind, reason } of faults) console.error(`refused ${input.lang} ${kind}: ${reason}`);
}

async function measureStory(lines: Story, lang: Lang, from: Lang): Promise<void> {
  const story = inParagraphs(lines);
  const whole = rendering(story[from], from, story[lang], lang);
  await expectPass('Passed: whole stories', whole, true);
  for (let at = 1; at < lines[lang].length; at++) {
    // Each sentence stands under the headline, which is counted once, as a sentence of its own.
    const alone = rendering(
      [lines[from][0] ?? '', lines[from][at] ?? ''],
      from,
      [lines[lang][0] ?? '', lines[lang][at] ?? ''],
      lang,
    );
    const faults = await checkText({ ...alone, source: whole.source });
    const own = faults.filter(({ reason }) => !reason.startsWith('The headline'));
    if (at === 1) record('Passed: sentences', lang, own.length === faults.length);
    record('Passed: sentences', lang, own.length === 0);
    if (options.show)
      for (const { kind, reason } of own)
        console.error(`sentence ${lang} ${kind}: ${reason}\n    ${lines[from][at]}\n    ${lines[lang][at]}`);
  }
  const before = new Set((await checkText(whole)).map(({ reason }) => reason));
  for (const [name, plant] of Object.entries(PLANTERS)) {
    if (!new RegExp(options.only).test(name)) continue;
    const kinds = CAUGHT_AS.find(([pattern]) => pattern.test(name))?.[1] ?? [];
    const random = seededRandom(`${name} ${lang} ${story.en[0]}`);
    for (let round = 0; round < PLANTINGS_A_STORY; round++) {
      const at = 1 + Math.floor(random() * (story[lang].length - 1));
      const input = plant({ story, lang, from, at, half, random });
      if (!input) continue;
      const isCaught = (await checkText(input)).some(({ kind, reason }) => kinds.includes(kind) && !before.has(reason));
      record(`Caught: ${name}`, lang, isCaught);
      if (options.show && !isCaught)
        console.error(`missed ${lang} ${name}: ${input.text.paragraphs[at - 1] ?? input.text.paragraphs[0]}`);
    }
  }
}

for (const lang of langs) {
  const from = options.from ? langSchema.parse(options.from) : lang === 'en' ? 'es' : 'en';
  if (from !== lang)
    for (const story of readHalf<Story>('news/stories.jsonl'))
      await measureStory(withoutConversions(story), lang, from);
}
if (langs.includes('en')) {
  for (const { elementary, advanced } of readHalf<Record<'elementary' | 'advanced', string[]>>(
    'levels/onestop.jsonl',
  )) {
    const source = { ...textOf(['News', ...advanced]), lang: 'en' as const, openLicence: true };
    for (const paragraph of elementary) {
      const input = {
        source,
        original: null,
        text: textOf(['News', paragraph]),
        lang: source.lang,
        paragraphCount: null,
      };
      await expectPass("Passed: teachers' simplified paragraphs", input, true);
    }
  }
}

const share = (rows: { isRight: boolean }[]) =>
  rows.length > 0 ? ((100 * rows.filter(({ isRight }) => isRight).length) / rows.length).toFixed(1) : '';
console.log(`| % | ${langs.join(' | ')} | all | cases |\n|${'---|'.repeat(langs.length + 3)}`);
for (const [name, rows] of [...results].sort(([a], [b]) => b[0]?.localeCompare(a[0] ?? '') ?? 0)) {
  console.log(
    `| ${name} | ${langs.map((lang) => share(rows.filter((row) => row.lang === lang))).join(' | ')} | ${share(rows)} | ${rows.length} |`,
  );
}
