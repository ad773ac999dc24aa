import type { Lang } from '../../../shared/model/languages';
import type { Analyser } from './analyser';
import { loadFrequency } from './frequency';

export function levelMeter(lang: Lang): Analyser['difficulty'] {
  const frequency = loadFrequency(lang);
  return (paragraphs) => {
    const tokens = paragraphs.flatMap((paragraph) => paragraph.tokens);
    const sentences = paragraphs.flatMap((paragraph) => paragraph.sentences);
    if (tokens.length === 0) return 0;
    const rarity = tokens.reduce(
      (sum, { lemma, pos }) =>
        sum + (pos === 'PROPN' || pos === 'NUM' ? 0 : Math.max(0, 5 - Math.max(2, frequency(lemma)))),
      0,
    );
    return Math.log(tokens.length / sentences.length) + (4 * rarity) / tokens.length;
  };
}
