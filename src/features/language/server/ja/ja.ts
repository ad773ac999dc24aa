import type { Pos, Token } from '../../../../shared/model/tokens';
import { loadFrequency } from '../frequency';
import type { Language } from '../language';
import { loadWordTable } from '../wordTable';
import { hasKanji, readByStem } from './kana';
import { loadMorphemes, type Morpheme } from './morphemes';
import { COUNTER_READINGS, readInContext } from './readings';

/** A word made of `length` morphemes. */
interface Unit {
  length: number;
  lemma: string;
  pos: Pos;
  reading?: string;
  lemmaReading?: string;
}

const POS_BY_TAG: [RegExp, Pos][] = [
  [/^名詞,固有名詞/, 'PROPN'],
  [/^名詞,数/, 'NUM'],
  [/^名詞,代名詞/, 'PRON'],
  [/^名詞,形容動詞語幹|^形容詞|^助動詞.*特殊・ナイ/, 'ADJ'],
  [/^助動詞.*五段・ラ行/, 'VERB'],
  [/^名詞,(?:特殊|接尾),助動詞語幹|^助動詞/, 'AUX'],
  [/^名詞|^接頭詞/, 'NOUN'],
  [/^動詞/, 'VERB'],
  [/^副詞/, 'ADV'],
  [/^連体詞/, 'DET'],
  [/^接続詞/, 'CCONJ'],
  [/^助詞,接続助詞/, 'SCONJ'],
  [/^助詞,終助詞/, 'PART'],
  [/^助詞/, 'ADP'],
  [/^感動詞|^フィラー/, 'INTJ'],
];

const INFLECTS = /^(?:動詞|形容詞|助動詞)/;
const NOUN_PART = /^(?:名詞,(?!非自立|代名詞)|接頭詞)/;
const AFFIX = /^(?:名詞,接尾|接頭詞)/;
const LONGEST_COMPOUND = 4;
const CONNECTIVES = new Set(['て', 'で', 'ば', 'たり', 'だり', 'ちゃ', 'ながら']);
/** These follow a finished verb as words of their own. */
const SEPARATE_AUXILIARIES = new Set(['だ', 'です', 'らしい', 'べし', 'ある', 'なり']);

function continuesInflection(last: Morpheme, next: Morpheme): boolean {
  if (!INFLECTS.test(last.tag) || (last.lemma === 'だ' && !next.tag.includes('特殊・タ') && next.text !== 'う'))
    return false;
  if (next.tag.startsWith('助詞'))
    return CONNECTIVES.has(next.text) && /^助詞,(?:接続|並立)/.test(next.tag) && !last.tag.includes('基本形');
  if (next.tag.startsWith('動詞,接尾')) return true;
  if (!next.tag.startsWith('助動詞')) return false;
  const isPast = next.tag.includes('特殊・タ');
  return isPast || !SEPARATE_AUXILIARIES.has(next.lemma) || (last.text === 'ん' && next.text === 'でし');
}

/** 調査 + する is one verb. */
function makesVerb(noun: Morpheme, next?: Morpheme): boolean {
  if (!next?.tag.startsWith('動詞,自立')) return false;
  if (noun.tag.includes('サ変接続')) return next.lemma === 'する';
  return next.lemma === 'する' && noun.tag.startsWith('名詞,一般') && /^\p{sc=Han}{2}$/u.test(noun.text);
}

function lemmaReadingOf({ text, lemma, reading }: Morpheme): string | undefined {
  if (lemma.endsWith('来る') && /[きこく]$/.test(readByStem(text, reading ?? '', '')) && lemma !== '出来る') {
    return `${readByStem(text, reading ?? '', '').slice(0, -1)}くる`;
  }
  return reading && readByStem(text, reading, lemma);
}

function posOf(morpheme: Morpheme, next: Morpheme | undefined): Pos {
  const { tag, text } = morpheme;
  if (
    tag.startsWith('名詞,形容動詞語幹') &&
    next &&
    /^助詞,(?:格助詞|連体化)/.test(next.tag) &&
    /^[をがの]$/.test(next.text)
  )
    return 'NOUN';
  if (
    tag.startsWith('名詞,副詞可能') &&
    !/^(?:助詞|助動詞|名詞,(?:接尾|数|副詞可能)|記号,(?!読点))/.test(next?.tag ?? '助詞')
  )
    return 'ADV';
  if (tag.startsWith('名詞,サ変接続') && /^(?:できる|出来る|いたす|致す)$/.test(next?.lemma ?? '')) return 'VERB';
  if (/^(?:また|なお|さらに)$/.test(text) && morpheme.start > 0) return 'ADV';
  if (tag.startsWith('名詞,固有名詞') && /^\p{Ll}+$/u.test(text)) return 'NOUN';
  if (tag.startsWith('連体詞') && !/^[こそあどわ我]/.test(text)) return 'ADJ';
  return POS_BY_TAG.find(([pattern]) => pattern.test(tag))?.[1] ?? 'X';
}

export function loadLanguage(): Language {
  const morphemesOf = loadMorphemes();
  const compounds = loadWordTable('ja-compounds.tsv');
  const frequency = loadFrequency('ja');

  /** A dictionary word that IPADIC takes apart: 不 + 参加, 研究 + 者, 二 + 人. */
  function compoundAt(morphemes: readonly Morpheme[], at: number): Unit | undefined {
    let found: Unit | undefined;
    let text = '';
    let isBound = false;
    let isNumber = true;
    for (let length = 1; length <= LONGEST_COMPOUND; length++) {
      const part = morphemes[at + length - 1];
      if (!part || !NOUN_PART.test(part.tag)) break;
      text += part.text;
      isBound ||= AFFIX.test(part.tag) || part.text.length === 1;
      isNumber &&= part.tag.startsWith('名詞,数');
      if (length === 1) continue;
      const [reading, pos, common] = compounds.get(text)[0] ?? [];
      const isVerbStem = !AFFIX.test(part.tag) && hasKanji(part.text) && makesVerb(part, morphemes[at + length]);
      if (isNumber) found = { length, lemma: text, pos: 'NUM', reading };
      else if (pos && pos !== 'VERB' && !isVerbStem && (isBound || common === '1' || !hasKanji(text))) {
        found = { length, lemma: text, pos: pos === 'ADJ' || pos === 'ADV' ? pos : 'NOUN', reading };
      }
    }
    return found;
  }

  /** 割 + と, 兎 + も + 角. */
  function adverbAt(morphemes: readonly Morpheme[], at: number): Unit | undefined {
    if (!/^(?:と|も|は)$/.test(morphemes[at + 1]?.text ?? '')) return undefined;
    for (const length of [3, 2]) {
      const lemma = morphemes
        .slice(at, at + length)
        .map(({ text }) => text)
        .join('');
      const [reading, pos] = compounds.get(lemma)[0] ?? [];
      if (pos === 'ADV' && at + length <= morphemes.length && !lemma.endsWith('は'))
        return { length, lemma, pos, reading };
    }
    return undefined;
  }

  /** 駆け + 上がる, where the dictionary has the pair. */
  function compoundVerb(first: Morpheme, second?: Morpheme): Unit | undefined {
    if (!/^動詞,自立.*連用形/.test(first.tag) || !second?.tag.startsWith('動詞')) return undefined;
    const lemma = first.text + second.lemma;
    const [lemmaReading, pos] = compounds.get(lemma)[0] ?? [];
    if (pos !== 'VERB') return undefined;
    return { length: 2, lemma, pos, reading: `${first.reading}${second.reading}`, lemmaReading };
  }

  /** JMdict has 警視庁 and スマホ, but not the names that are written in katakana. */
  function nameOrNoun({ text, tag, reading }: Morpheme): Pos | undefined {
    if (reading === undefined && /^[ァ-ヶ]{2}/.test(text)) return compounds.has(text) ? 'NOUN' : 'PROPN';
    return /^名詞,固有名詞,(?:組織|一般)/.test(tag) && compounds.get(text)[0]?.[2] === '1' ? 'NOUN' : undefined;
  }

  function wordAt(morphemes: readonly Morpheme[], at: number, first: Morpheme): Unit {
    const unit = compoundAt(morphemes, at) ??
      adverbAt(morphemes, at) ??
      compoundVerb(first, morphemes[at + 1]) ?? {
        length: 1,
        lemma: first.lemma,
        pos: nameOrNoun(first) ?? posOf(first, morphemes[at + 1]),
        reading: first.reading,
        lemmaReading:
          morphemes[at - 1]?.tag.startsWith('名詞,数') && first.text in COUNTER_READINGS
            ? COUNTER_READINGS[first.text]
            : lemmaReadingOf(first),
      };
    let last = morphemes[at + unit.length - 1] ?? first;
    for (let next = morphemes[at + unit.length]; next; next = morphemes[at + unit.length]) {
      if (unit.length === 1 && makesVerb(last, next)) {
        Object.assign(unit, {
          lemma: `${unit.lemma}する`,
          pos: 'VERB',
          lemmaReading: unit.reading && `${unit.reading}する`,
        });
      } else if (!continuesInflection(last, next)) break;
      unit.length += 1;
      unit.reading &&= unit.reading + (next.reading ?? next.text);
      last = next;
    }
    return unit;
  }

  return {
    tokenize(sentence) {
      const morphemes = morphemesOf(sentence).map((morpheme) => readInContext(sentence, morpheme));
      const tokens: Token[] = [];
      for (let at = 0, first = morphemes[0]; first; first = morphemes[at]) {
        if (!/[\p{L}\p{Nd}〇]/u.test(first.text) || first.text === 'ー') {
          at += 1;
          continue;
        }
        const { length, lemma, pos, reading, lemmaReading } = wordAt(morphemes, at, first);
        at += length;
        const token: Token = { start: first.start, end: morphemes[at - 1]?.end ?? first.end, lemma, pos };
        if (reading && hasKanji(lemma + first.text)) {
          token.reading = reading;
          if (lemmaReading && lemmaReading !== reading) token.lemmaReading = lemmaReading;
        }
        tokens.push(token);
      }
      return tokens;
    },
    knows: (surface, { lemma }) =>
      compounds.has(lemma) ||
      frequency(lemma) > 0 ||
      morphemesOf(surface).every(({ reading, tag }) => reading !== undefined || tag.startsWith('名詞,数')),
  };
}
