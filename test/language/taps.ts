import type { Lang } from '../../src/shared/model/languages';
import { wordsOf } from './analysed';

const TAP = /\[([^\]|]+)\|([^\]|]+)(?:\|([A-Z]+))?\]/g;

/** Checks the taps marked in a sentence as `[word|lemma]` or `[word|lemma|TAG]`: each is one token, with that lemma. */
export async function expectTaps(lang: Lang, marked: string): Promise<void> {
  const words = await wordsOf(lang, marked.replace(TAP, '$1'));
  const taps = [...marked.matchAll(TAP)];
  const found = taps.map(({ index, 3: pos }) => {
    const start = marked.slice(0, index).replace(TAP, '$1').length;
    const word = words.find((candidate) => candidate.start === start);
    return `[${[word?.text, word?.lemma, ...(pos ? [word?.pos] : [])].join('|')}]`;
  });
  expect(found).not.toHaveLength(0);
  expect(found).toEqual(taps.map(([tap]) => tap));
}
