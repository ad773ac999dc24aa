import type { Span, Token } from '../../../shared/model/tokens';

export interface ParagraphAnalysis {
  tokens: Token[];
  sentences: Span[];
}

/** One language's words, sentences and level meter. */
export interface Analyser {
  analyse(paragraph: string): ParagraphAnalysis;
  /** How hard the paragraphs are to read together, on one scale for all languages. */
  difficulty(paragraphs: readonly (ParagraphAnalysis & { text: string })[]): number;
  /** Whether the token is a word that this language is known to have. */
  knows(surface: string, token: Token): boolean;
}
