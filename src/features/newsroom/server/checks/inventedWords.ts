import { LANGUAGE_FACTS } from '../../../../shared/model/languages';
import { quote, type Fault } from './fault';
import { mayBeName } from './names/findNames';
import type { GivenNames } from './names/givenNames';
import type { Draft, Part, Passage, Word } from './passage';
import { OWN_LETTER } from './script';

/** Any word list lacks a real word now and then, but seldom this many so close together. */
const RUN_WORDS = 3;
const WINDOW_WORDS = 5;

/** Words close together that the language does not have, or undefined. `isGiven` excuses the source's own. */
export function inventedRun(
  { words }: Part,
  { lang, analyser }: Pick<Passage, 'lang' | 'analyser'>,
  isGiven: (word: Word) => boolean,
): Word[] | undefined {
  const invented = words.map(
    (word) =>
      OWN_LETTER[lang].test(word.surface) &&
      !/\p{N}/u.test(word.surface) &&
      !analyser.knows(word.surface, word) &&
      !isGiven(word),
  );
  return words
    .map((_, start) => words.slice(start, start + WINDOW_WORDS).filter((_word, at) => invented[start + at]))
    .find((run) => run.length >= RUN_WORDS);
}

export function checkInventedWords({ text }: Draft, given: GivenNames): Fault[] {
  return text.parts.flatMap((part) => {
    const run = inventedRun(part, text, (word) => mayBeName(word, text.lang) && given.has(word, part));
    if (!run) return [];
    const words = run.map(({ surface }) => quote(surface)).join(', ');
    const name = LANGUAGE_FACTS[text.lang].englishName;
    return {
      kind: 'invented-words',
      reason: `${part.label} has ${words}, which are not ${name} words. Use real, common words.`,
    };
  });
}
