import type { Frequency } from '../frequency';
import type { WordTable } from '../wordTable';
import type { Morpheme } from './morphemes';

const NOUN_TAG = '名詞,一般,*,*,*,*,*';
const SHORTEST_LOANWORD = 3;
/** A shorter word is too often the end of a name by chance: ブルックライン. */
const SHORTEST_AFTER_NAME = 5;
const NAME_OF_THING = /^名詞,固有名詞,(?!人名)/;
const PLACE_KINDS: Partial<Record<string, string>> = { 海: 'かい', 川: 'がわ', 湾: 'わん', 島: 'とう', 湖: 'こ' };
const LOANWORD = /^[ァ-ヶ][ァ-ヶー]+$/;

function divide(whole: Morpheme, at: number): [Morpheme, Morpheme] {
  const part = (from: number, to: number): Morpheme => {
    const text = whole.text.slice(from, to);
    return { start: whole.start + from, end: whole.start + to, text, lemma: text, tag: NOUN_TAG };
  };
  return [part(0, at), part(at, whole.text.length)];
}

/** Divides a name that ends in a word worth learning: アドリア + 海, 東亜 + 日報. */
export function splitName(compounds: WordTable, morpheme: Morpheme): Morpheme[] {
  const { text, tag, reading = '' } = morpheme;
  if (!NAME_OF_THING.test(tag)) return [morpheme];
  const [, , isEveryday] = compounds.get(text)[0] ?? [];
  const kind = /(?<=[ァ-ヶー]{3})\p{sc=Han}+$|(?<=\p{sc=Han}{2})\p{sc=Han}{2}$/u.exec(text)?.[0] ?? '';
  const kindReading = PLACE_KINDS[kind] ?? compounds.get(kind)[0]?.[0];
  if (isEveryday === '1' || !kindReading || !reading.endsWith(kindReading)) return [morpheme];
  const [name, noun] = divide(morpheme, text.length - kind.length);
  return [
    { ...name, tag, reading: reading.slice(0, -kindReading.length) },
    { ...noun, reading: kindReading },
  ];
}

/** Divides a run of katakana that no list has into the loanwords in it: グルメ + イベント. */
export function splitLoanwords(compounds: WordTable, frequency: Frequency, morpheme: Morpheme): Morpheme[] {
  const { text, reading } = morpheme;
  if (reading !== undefined || !LOANWORD.test(text) || compounds.has(text) || frequency(text) > 0) return [morpheme];

  const isEveryday = (part: string) => compounds.get(part)[0]?.[2] === '1';
  for (let at = SHORTEST_LOANWORD; at <= text.length - SHORTEST_LOANWORD; at++) {
    const [front, last] = [text.slice(0, at), text.slice(at)];
    if (!isEveryday(last) || !(isEveryday(front) || last.length >= SHORTEST_AFTER_NAME)) continue;
    return divide(morpheme, at).flatMap((part) => splitLoanwords(compounds, frequency, part));
  }
  return [morpheme];
}
