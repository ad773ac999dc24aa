import fc from 'fast-check';
import { textsOf, wordsOf } from '../../../../test/language/analysed';
import { LANGUAGES, type Lang } from '../../../shared/model/languages';
import { tokenSchema } from '../../../shared/model/tokens';
import type { ParagraphAnalysis } from './analyser';
import { loadAnalyser } from './loadAnalyser';

const SENTENCES: Record<Lang, string> = {
  en: 'The café called it off.',
  es: 'El niño llegó aquí.',
  fr: 'L’été a été très chaud.',
  de: 'Die Bürger stellen Pläne vor.',
  pt: 'A estação não abriu.',
  ru: 'Новый район растёт.',
  zh: '城市开通了新桥。',
  ja: '学生がバスで帰ります。',
  hi: 'मुख्य सड़क बंद है।',
  ar: 'أعلن الوزير إغلاق الجسر.',
};
// prettier-ignore
const ODD_PIECES = [
  ' ', '. ', '。', '-', "'", '’', '"', '\n', '\t', '\0', '\u200B', '\u00AD', '\u200D', '\u202E', '\uFEFF', '\u0301', '\u3099', '\u064E', 'ـ',
  '👩‍👩‍👧', '1️⃣', '𠮟', '\uD83D', 'ﬁ', 'ﻻ', 'ｶﾞ', 'İ', 'ß', '2.4', '１２', 'ー', 'a@b.org', 'https://x.org/é', 'constructor', '__proto__', "n't", "l'",
];

function faults(text: string, { tokens, sentences }: ParagraphAnalysis): string[] {
  const found: string[] = [];
  let sentence = 0;
  tokens.forEach((token, at) => {
    const word = text.slice(token.start, token.end);
    while ((sentences[sentence]?.[1] ?? Infinity) < token.end) sentence += 1;
    const checks = {
      shape: tokenSchema.safeParse(token).success && token.lemma !== '',
      order: token.start >= (tokens[at - 1]?.end ?? 0) && token.start < token.end && token.end <= text.length,
      word: /[\p{L}\p{N}]/u.test(word) && !/\s(?<!\uFEFF)|\p{Cs}/u.test(word),
      lemma: !/\p{Cf}/u.test(token.lemma),
      head: token.head === undefined || token.head < at,
      sentence: (sentences[sentence]?.[0] ?? Infinity) <= token.start,
    };
    for (const [name, passed] of Object.entries(checks)) if (!passed) found.push(`${name}: ${word}`);
  });
  return found;
}

test('a language is loaded once', () => {
  expect(loadAnalyser('en')).toBe(loadAnalyser('en'));
});

describe.each(LANGUAGES)('%s', (lang) => {
  const sentence = SENTENCES[lang];
  const lemmas = async (text: string) => (await wordsOf(lang, text)).map(({ lemma }) => lemma);

  test('decomposed accents and invisible characters change no lemma', async () => {
    const clean = await lemmas(sentence);
    expect(await lemmas(sentence.normalize('NFD'))).toEqual(clean);
    expect(await lemmas(`\uFEFF${[...sentence].join('\u200B')}\u200F`)).toEqual(clean);
  });

  test('emoji and addresses are no words, and move no offset', async () => {
    const noisy = `👩‍👩‍👧 https://example.org/a-b?c=1 ${sentence} 1️⃣ ann.lee@example.org 🙂`;
    expect(await textsOf(lang, noisy)).toEqual(await textsOf(lang, sentence));
  });

  test('an empty line has nothing', async () => {
    const analyser = await loadAnalyser(lang);
    expect(analyser.analyse('')).toEqual({ tokens: [], sentences: [] });
    expect(analyser.difficulty([])).toBe(0);
  });

  test('any mixture of scripts and oddities gives sound tokens', async () => {
    const analyser = await loadAnalyser(lang);
    const words = Object.values(SENTENCES).flatMap((text) => text.match(/\S{1,6}/gu) ?? []);
    const pieces = fc.array(fc.oneof(fc.constantFrom(...ODD_PIECES), fc.constantFrom(...words)), { maxLength: 12 });
    fc.assert(
      fc.property(pieces, (parts) => {
        const text = parts.join('');
        const analysis = analyser.analyse(text);
        expect(faults(text, analysis)).toEqual([]);
        expect(analyser.difficulty([{ text, ...analysis }])).toBeGreaterThanOrEqual(0);
      }),
      { numRuns: 300, seed: 1 },
    );
  });

  test('a long paragraph with no spaces is analysed to its end', async () => {
    const text = sentence.replace(/[\s.。।]+/g, ',').repeat(300);
    const analysis = (await loadAnalyser(lang)).analyse(text);
    expect(faults(text, analysis)).toEqual([]);
    expect(analysis.tokens.at(-1)?.end).toBe(text.length - 1);
  });
});
