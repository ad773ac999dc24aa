import type { Ask } from '../../../shared/server/languageModel/backend';
import { askPrompt, type Feedback, type Rejection } from '../../../shared/server/languageModel/prompt';
import type { Sense } from '../../articles/model/version';
import { glossaryPrompt, numberUses, type AnsweredWord, type GlossaryLanguages, type Word } from './glossaryPrompt';
import type { WordUse } from '../model/wordUses';

export const ATTEMPTS_A_WORD = 3;

export interface SenseToCheck extends Sense {
  lemma: string;
  surface: string;
  sentence: string;
}

/** One verdict for each entry: null if it passes. */
export type CheckGlossary = (
  glossary: GlossaryLanguages & { entries: readonly SenseToCheck[] },
) => Promise<(Rejection | null)[]>;

export interface Lexicographer {
  ask: Ask;
  checkGlossary: CheckGlossary;
}

export interface Definitions {
  senses: Map<WordUse, Sense>;
  /** Of every attempt, the last at the end. */
  rejections: Rejection[];
}

interface Meaning {
  sense: Sense;
  uses: WordUse[];
}

const LEFT_OUT: Rejection = { kind: 'shape', reason: 'It was left out, or given under the id of another word.' };

function meaningsOf(word: Word, { senses }: AnsweredWord, numbers: Map<WordUse, number>): Meaning[] {
  const main = senses.find(({ uses }) => uses.length === 0) ?? senses[0];
  // From the end: a main sense that lists every use must not swallow the exceptions.
  const senseOf = (use: WordUse) => senses.findLast(({ uses }) => uses.includes(numbers.get(use) ?? 0)) ?? main;
  return senses
    .map((answered) => ({
      sense: { definition: answered.definition, example: answered.example },
      uses: word.uses.filter((use) => senseOf(use) === answered),
    }))
    .filter(({ uses }) => uses.length > 0);
}

/** A model may respell a lemma, but one that names another of the words has lost its place in the list. */
function answerFor(word: Word, words: readonly Word[], answered: readonly AnsweredWord[]): AnsweredWord | undefined {
  const id = words.indexOf(word) + 1;
  const isRespelt = (answer: AnsweredWord) => answer.id === id && !words.some(({ lemma }) => lemma === answer.lemma);
  return answered.find(({ lemma }) => lemma === word.lemma) ?? answered.find(isRespelt);
}

/** Asks about all the words in one call, then again about those whose senses fail their checks. */
export async function defineWords(
  { ask, checkGlossary }: Lexicographer,
  languages: GlossaryLanguages,
  allWords: readonly Word[],
  earlier: Feedback | null = null,
): Promise<Definitions> {
  const { senses, rejections }: Definitions = { senses: new Map(), rejections: [] };
  const lastAttempt = (earlier?.attempt ?? 0) + ATTEMPTS_A_WORD;

  async function accept(word: Word, meanings: Meaning[]): Promise<Rejection | null> {
    const entries = meanings.flatMap(({ sense, uses }) => {
      // The checks see one sentence, so it must be the one that the example was copied from, if any.
      const use = word.uses.find(({ sentence }) => sentence.includes(sense.example.slice(0, -1))) ?? uses[0];
      return use ? { lemma: word.lemma, surface: use.surface, sentence: use.sentence, ...sense } : [];
    });
    const rejection = (await checkGlossary({ ...languages, entries })).find(Boolean);
    if (rejection) return rejection;
    for (const { sense, uses } of meanings) for (const use of uses) senses.set(use, sense);
    return null;
  }

  async function attemptAt(words: readonly Word[], feedback: Feedback | null): Promise<void> {
    const attempt = (feedback?.attempt ?? 0) + 1;
    if (words.length === 0 || attempt > lastAttempt) return;
    const { answer, rejection } = await askPrompt(ask, glossaryPrompt(languages, words), feedback);
    if (rejection) {
      rejections.push(rejection);
      // Half as many may fit where the model's context is small.
      const middle = rejection.kind === 'cut-off' ? Math.ceil(words.length / 2) : words.length;
      await attemptAt(words.slice(0, middle), { attempt, reasons: [rejection.reason] });
      return attemptAt(words.slice(middle), { attempt, reasons: [rejection.reason] });
    }
    const numbers = numberUses(words);
    const failed = new Map<Word, string>();
    for (const word of words) {
      const answered = answerFor(word, words, answer.words);
      const fault = answered ? await accept(word, meaningsOf(word, answered, numbers)) : LEFT_OUT;
      if (!fault) continue;
      const reason = `"${word.lemma}": ${fault.reason}`;
      rejections.push({ kind: fault.kind, reason });
      failed.set(word, reason);
    }
    return attemptAt([...failed.keys()], { attempt, reasons: [...failed.values()] });
  }

  await attemptAt(allWords, earlier);
  return { senses, rejections };
}
