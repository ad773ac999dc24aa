import type { Token } from '../../../../shared/model/tokens';

/** The last sound of a number that is cut short before a counter, and the counters' first sounds that cut it. */
const SHORTENED: [number: RegExp, counter: RegExp][] = [
  [/(?:いち|はち|じゅう)$/, /^[かきくけこさしすせそたちつてとぱぴぷぺぽ]/],
  [/(?:ろく|[ひびぴ]ゃく)$/, /^[かきくけこぱぴぷぺぽ]/],
];
const COUNTER = /^(?:[回階個件冊歳才頭点通着足隻軒本匹杯分歩発票曲]|週間?|世紀|[かヶカ][月国所])$/;
/** The dictionaries' first readings of these are いちぶ and なにびと. */
const EVERYDAY_READINGS = new Map(Object.entries({ 一分: 'いっぷん', 何人: 'なんにん' }));
const LASTS_MINUTES = /^(?:間|[前後]|ほど|くらい|ぐらい|待|かか|遅|歩)/;

function changeSound(token: Token, reading: string): void {
  if (token.reading && token.reading !== reading) token.lemmaReading ??= token.reading;
  token.reading = reading;
}

/** Numbers change their sound with what is counted: 六階 is ろっかい, and 一日 is ついたち only in a date. */
export function readNumbers(sentence: string, tokens: Token[]): void {
  tokens.forEach((token, at) => {
    const { lemma, reading, start, end } = token;
    if (!reading) return;
    const next = tokens[at + 1];
    if (lemma === '一日')
      token.reading = /月の?$/.test(sentence.slice(Math.max(0, start - 2), start)) ? 'ついたち' : 'いちにち';
    else if (EVERYDAY_READINGS.has(lemma)) token.reading = EVERYDAY_READINGS.get(lemma);
    else if (lemma === '十分' && (sentence[start - 1] === '時' || LASTS_MINUTES.test(sentence.slice(end, end + 3))))
      Object.assign(token, { reading: 'じゅっぷん', pos: 'NOUN' });
    else if (token.pos === 'NUM' && next?.start === end && COUNTER.test(next.lemma)) {
      const isShortened = SHORTENED.some(
        ([number, counter]) => number.test(reading) && counter.test(next.reading ?? ''),
      );
      if (isShortened) changeSound(token, `${reading.slice(0, -1)}っ`);
    }
  });
}
