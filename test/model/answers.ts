import { writesSpaces, type Lang } from '../../src/shared/model/languages';
import type { Level } from '../../src/shared/model/levels';
import { sourceOf, type Line } from './stories';

/** The data of any of the pipeline's prompts. */
export interface Task {
  language: Lang;
  level: Level;
  title: string;
  sections: string[];
  originalLanguage: Lang;
  paragraphs: string[];
  definitionLanguage: Lang;
  sentences: string[];
  words: { id: number; lemma: string; uses: number[] }[];
}

const SENTENCES_A_PARAGRAPH: Record<Level, number> = { beginner: 1, intermediate: 2, advanced: 3 };

const PHRASES: Record<Lang, { definition: string; example: string }> = {
  en: { definition: 'the meaning of “_”', example: 'Today we learn the word “_” at school.' },
  es: { definition: 'el significado de «_»', example: 'Hoy aprendemos la palabra «_» en la escuela.' },
  fr: { definition: 'le sens de « _ »', example: 'Nous apprenons le mot « _ » à la maison.' },
  de: { definition: 'die Bedeutung von „_“', example: 'Heute lernen wir das Wort „_“ in der Schule.' },
  pt: { definition: 'o significado de “_”', example: 'Hoje nós aprendemos a palavra “_” na escola.' },
  ru: { definition: 'значение слова «_»', example: 'Сегодня мы учим слово «_» в школе.' },
  zh: { definition: '“_”的意思', example: '今天我们学习“_”这个词。' },
  ja: { definition: '「_」の意味', example: '今日は「_」という言葉を習います。' },
  hi: { definition: '“_” का अर्थ', example: 'आज हम “_” शब्द सीखते हैं।' },
  ar: { definition: 'معنى كلمة «_»', example: 'نتعلم اليوم كلمة «_» في المدرسة.' },
};

const tidy = (text: string): string => text.replace(/\s+/g, ' ').trim().normalize('NFC');

/** The lines that `text` holds, in its order, leaving out any that is only part of another. */
function linesIn(text: string, lines: readonly Line[], wording: (line: Line) => string): Line[] {
  const tidied = tidy(text);
  const found = lines
    .map((line) => ({ line, words: tidy(wording(line)) }))
    .filter(({ words }) => words && tidied.includes(words))
    .map(({ line, words }) => ({ line, start: tidied.indexOf(words), end: tidied.indexOf(words) + words.length }))
    .sort((a, b) => a.start - b.start || b.end - a.end);
  return found
    .filter(({ end }, at) => found.slice(0, at).every((earlier) => earlier.end < end))
    .map(({ line }) => line);
}

const say = (lines: readonly Line[], lang: Lang): string =>
  lines.map((line) => line[lang] ?? '').join(writesSpaces(lang) ? ' ' : '');

/** Keeps the first sentences of each section: more of them at a higher level. */
function rewrite({ language, level, title, sections }: Task, lines: readonly Line[]): object {
  const retell = (text: string) => {
    const told = linesIn(text, lines, (line) => sourceOf(line, language));
    return say(told.slice(0, SENTENCES_A_PARAGRAPH[level] + (told[0]?.source ? 1 : 0)), language);
  };
  return { title: retell(title), paragraphs: sections.map(retell) };
}

function render({ originalLanguage, language, title, paragraphs }: Task, lines: readonly Line[]): object {
  const translate = (text: string) =>
    say(
      linesIn(text, lines, (line) => line[originalLanguage] ?? ''),
      language,
    );
  return { title: translate(title), paragraphs: paragraphs.map(translate) };
}

export const definitionOf = (lemma: string, nativeLang: Lang): string =>
  PHRASES[nativeLang].definition.replace('_', lemma);

function glossary({ language, definitionLanguage, words }: Task): object {
  const senseOf = (lemma: string) => ({
    definition: definitionOf(lemma, definitionLanguage),
    example: PHRASES[language].example.replace('_', lemma),
    uses: [],
  });
  return { words: words.map(({ id, lemma }) => ({ id, lemma, senses: [senseOf(lemma)] })) };
}

/** Texts are looked up in `lines`. Glossary entries only have the right form. */
export function answerTo(name: string, task: Task, lines: readonly Line[]): object {
  if (name === 'glossary') return glossary(task);
  return name === 'rewrite' ? rewrite(task, lines) : render(task, lines);
}
