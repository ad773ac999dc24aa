import { LANGUAGE_FACTS, writesSpaces } from '../../../../shared/model/languages';
import { loadFrequency } from '../../../language/server/frequency';
import { quote, type Fault } from './fault';
import { mayBeName, spellsSounds } from './names/findNames';
import type { GivenNames } from './names/givenNames';
import { textOf, type Draft, type Part, type Reader, type Word } from './passage';
import { isRunTogether } from './runTogether';
import { OWN_LETTER } from './script';

/** Any word list lacks a real word now and then, but seldom this many so close together. */
const RUN_WORDS = 3;
const WINDOW_WORDS = 5;

/** Surprise is 9 less a word's Zipf frequency: the number of zeros in its odds. These are for each character. */
const USUAL_SURPRISE = { han: 2.7, kana: 1.7 };
const UNKNOWN_SURPRISE = { han: 4.2, kana: 3 };
const LONGEST_NAME_WORDS = 3;
const SHORT_FORM_DOUBT = 2;
const MOST_SURPRISE = 6.5;
const MOST_EXCESS = { zh: 5.5, ja: 6 };

function unknownRun({ words }: Part, { lang, analyser }: Reader, isGiven: (word: Word) => boolean): Word[] | undefined {
  const zipf = loadFrequency(lang);
  const invented = words.map(
    (word) =>
      OWN_LETTER[lang].test(word.surface) &&
      !/\p{N}/u.test(word.surface) &&
      zipf(word.surface) === 0 &&
      // Compounding and affixes can explain almost any string, so a known word must also be in use.
      (!analyser.knows(word.surface, word) ||
        (writesSpaces(lang) && !word.lemma.includes('-') && zipf(word.lemma) === 0)) &&
      !isRunTogether(word.surface, lang) &&
      !isGiven(word),
  );
  return words
    .map((_, start) => words.slice(start, start + WINDOW_WORDS).filter((_word, at) => invented[start + at]))
    .find((run) => run.length >= RUN_WORDS);
}

/** How much more surprising a word is than real text of its length. */
function excessSurprise(word: Word, { lang, analyser }: Reader): number {
  const zipf = loadFrequency(lang);
  const han = word.surface.match(/\p{sc=Han}/gu)?.length ?? 0;
  const kana = word.surface.length - han;
  // Any two or three kana can be read as a form of some common verb.
  const frequency = Math.max(zipf(word.surface), zipf(word.lemma) - (han === 0 && kana <= 3 ? SHORT_FORM_DOUBT : 0));
  const surprise = analyser.knows(word.surface, word)
    ? Math.min(MOST_SURPRISE, 9 - frequency)
    : han * UNKNOWN_SURPRISE.han + kana * UNKNOWN_SURPRISE.kana;
  return surprise - han * USUAL_SURPRISE.han - kana * USUAL_SURPRISE.kana;
}

/** Without spaces, nonsense still splits into real words, but into a long stretch of short and unlikely ones. */
function unlikelyRun({ words }: Part, reader: Reader): Word[] | undefined {
  let run: Word[] = [];
  let excess = 0;
  for (const word of words) {
    const isListedName = word.pos === 'PROPN' && reader.analyser.knows(word.surface, word);
    const isName = word.surface.length > 1 && (isListedName || (reader.lang === 'zh' && spellsSounds(word)));
    const isJudged = !isName && /^[\p{sc=Han}\p{sc=Hiragana}]+$/u.test(word.surface);
    if (!isJudged || excess <= 0 || run.at(-1)?.end !== word.start) [run, excess] = [[], 0];
    if (!isJudged) continue;
    run.push(word);
    excess += word.pos === 'NUM' ? 0 : excessSurprise(word, reader);
    if (run.length > LONGEST_NAME_WORDS && excess > (reader.lang === 'zh' ? MOST_EXCESS.zh : MOST_EXCESS.ja))
      return run;
  }
  return undefined;
}

/** A stretch of words that the language does not have, or undefined. `isGiven` excuses the source's own. */
export function inventedRun(part: Part, reader: Reader, isGiven: (word: Word) => boolean): string | undefined {
  const run = unknownRun(part, reader, isGiven) ?? (writesSpaces(reader.lang) ? undefined : unlikelyRun(part, reader));
  return run && textOf(part, run);
}

export function checkInventedWords({ text }: Draft, given: GivenNames): Fault[] {
  return text.parts.flatMap((part) => {
    const run = inventedRun(part, text, (word) => mayBeName(word, text.lang) && given.has(word, part));
    if (!run) return [];
    const name = LANGUAGE_FACTS[text.lang].englishName;
    return {
      kind: 'invented-words',
      reason: `${part.label} has ${quote(run)}, which is not real ${name}. Use real, common words.`,
    };
  });
}
