import { writesSpaces } from '../../../shared/model/languages';
import { HEADLINE, wordParts, type Span, type Token } from '../../../shared/model/tokens';
import { wordKey } from '../../../shared/model/wordKey';
import type { PublishedVersion } from '../../articles/server/versions';

/** One place where a word is used. A split verb is one use with several tokens. */
export interface WordUse {
  versionId: string;
  paragraph: number;
  tokenIndexes: number[];
  /** The first of its tokens. */
  token: Token;
  key: string;
  surface: string;
  sentence: string;
  /** Where its parts are in `sentence`. */
  spans: Span[];
}

function usesInParagraph(version: PublishedVersion, paragraph: number): WordUse[] {
  const isHeadline = paragraph === HEADLINE;
  const text = (isHeadline ? version.title : version.paragraphs[paragraph]) ?? '';
  const tokens = (isHeadline ? version.titleTokens : version.tokens[paragraph]) ?? [];
  const sentences = version.sentences[paragraph] ?? [];
  return tokens.flatMap((token, index) => {
    if ((token.head ?? index) !== index) return [];
    const tokenIndexes = wordParts(tokens, index);
    const parts = tokenIndexes.flatMap((at) => tokens[at] ?? []);
    const [from, to] = sentences.find(([start, end]) => start <= token.start && token.start < end) ?? [0, text.length];
    return {
      versionId: version.id,
      paragraph,
      tokenIndexes,
      token,
      key: wordKey(version.lang, token.lemma),
      surface: parts.map(({ start, end }) => text.slice(start, end)).join(writesSpaces(version.lang) ? ' ' : ''),
      sentence: text.slice(from, to),
      spans: parts.map(({ start, end }): Span => [start - from, end - from]),
    };
  });
}

/** Every word of the version in reading order, the headline first. */
export const wordUses = (version: PublishedVersion): WordUse[] =>
  [HEADLINE, ...version.paragraphs.keys()].flatMap((paragraph) => usesInParagraph(version, paragraph));

export const wordUseAt = (version: PublishedVersion, paragraph: number, token: number): WordUse | undefined =>
  usesInParagraph(version, paragraph).find((use) => use.tokenIndexes.includes(token));

/** Glossaries leave these to look-ups. */
export const isNameOrNumeral = ({ token }: WordUse): boolean => token.pos === 'PROPN' || token.pos === 'NUM';
