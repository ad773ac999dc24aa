import type { Lang } from '../../../shared/model/languages';
import type { Span, Token } from '../../../shared/model/tokens';
import type { Analyser, ParagraphAnalysis } from './analyser';
import { cleanText } from './cleanText';
import { loadFrequency } from './frequency';
import type { Language } from './language';
import { difficultyOf } from './levelMeter';
import { scanWords } from './scanWords';
import { sentenceSplitter } from './sentences';

const LONGEST_PIECE = 600;
const UP_TO_LAST_BREAK = /^[^]{300,}[\s,;，、；]/;

/** Cuts an endless sentence at spaces or commas, so that no language's cost can grow faster than the text. */
function* pieces(text: string, [start, end]: Span): Generator<Span> {
  while (end - start > LONGEST_PIECE) {
    const window = text.slice(start, start + LONGEST_PIECE);
    const length = UP_TO_LAST_BREAK.exec(window)?.[0].length ?? window.replace(/[\uD800-\uDBFF]$/, '').length;
    yield [start, start + length];
    start += length;
  }
  yield [start, end];
}

export function createAnalyser(lang: Lang, language: Language): Analyser {
  const splitSentences = sentenceSplitter(lang);
  // The meter's table is loaded with the rest, so that the first text does not wait for it.
  loadFrequency(lang);

  function analyse(paragraph: string): ParagraphAnalysis {
    const { text, sourceSpan } = cleanText(paragraph);
    const sentences = splitSentences(text);
    const tokens: Token[] = [];
    for (const [from, to] of sentences.flatMap((sentence) => [...pieces(text, sentence)])) {
      const piece = text.slice(from, to);
      const firstIndex = tokens.length;
      for (const token of language.tokenize(piece, scanWords(piece))) {
        const span = sourceSpan(from + token.start, from + token.end);
        token.start = span[0];
        token.end = span[1];
        if (token.head !== undefined) token.head += firstIndex;
        tokens.push(token);
      }
    }
    return { tokens, sentences: sentences.map(([start, end]) => sourceSpan(start, end)) };
  }

  return {
    analyse,
    difficulty: (paragraphs) => difficultyOf(lang, paragraphs),
    knows: (surface, token) => language.knows(cleanText(surface).text, token),
  };
}
