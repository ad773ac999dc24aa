import model from 'wink-eng-lite-web-model';
import winkNLP from 'wink-nlp';
import { PARTS_OF_SPEECH, type Pos } from '../../../../shared/model/tokens';
import type { Word } from '../language';
import type { Lexicon } from './lexicon';
import { correctTags } from './tagCorrections';

export type Tagger = (sentence: string, words: readonly Word[]) => Pos[];

export function createTagger(lexicon: Lexicon): Tagger {
  const nlp = winkNLP(model, ['pos']);

  /** wink divides text in its own way: each of our words takes the tag of the piece in which it starts. */
  function winkTags(sentence: string, words: readonly Word[]): Pos[] {
    const pieces = nlp.readDoc(sentence).tokens();
    const texts = pieces.out();
    const tags = pieces.out(nlp.its.pos);
    let piece = -1;
    let end = 0;
    return words.map(({ start }) => {
      while (end <= start && piece + 1 < texts.length) {
        const text = texts[++piece] ?? '';
        const at = sentence.indexOf(text, end);
        if (at >= 0) end = at + text.length;
      }
      return PARTS_OF_SPEECH.find((pos) => pos === tags[piece]) ?? 'X';
    });
  }

  return (sentence, words) => correctTags(lexicon, sentence, words, winkTags(sentence, words));
}
