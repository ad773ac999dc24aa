import type { Lang } from '../../../../shared/model/languages';

const CURRENCIES: Record<string, string> = { $: 'dollar', '£': 'pound', '€': 'euro', '₹': 'rupee' };
const MAGNITUDES: Record<string, string> = { k: 'thousand', m: 'million', bn: 'billion', tn: 'trillion' };
const AMOUNT = /(?:US)?([$£€₹]) ?(\d+(?:[.,]\d+)*)(?:(k|m|bn|tn)\b| (thousand|million|billion|trillion)\b)?/gi;

/** eSpeak reads "$3 million" in the order written: "dollar three million". */
const withEnglishAmounts = (text: string): string =>
  text.replace(AMOUNT, (_, symbol: string, number: string, short?: string, long?: string) => {
    const amount = [number, long ?? MAGNITUDES[short?.toLowerCase() ?? '']].filter(Boolean).join(' ');
    return `${amount} ${CURRENCIES[symbol]}${amount === '1' ? '' : 's'}`;
  });

/** Before a capital, eSpeak takes the dot of "3. Oktober" for a full stop, and says "drei". */
const withGermanOrdinals = (text: string): string =>
  text.replace(/\b\d{1,2}\. \p{Lu}/gu, (found) => found.toLowerCase());

/** A sentence respelt where eSpeak would misread it. */
export function spokenForm(sentence: string, lang: Lang): string {
  // Digits grouped by spaces would be read as several numbers.
  const text = sentence.replace(/(?<![\d.,])\d{1,3}([ \u00a0\u202f]\d{3})+(?!\d)/g, (digits) =>
    digits.replace(/\s/g, ''),
  );
  if (lang === 'en') return withEnglishAmounts(text);
  return lang === 'de' ? withGermanOrdinals(text) : text;
}
