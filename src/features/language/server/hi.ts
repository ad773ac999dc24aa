import type { Language } from './language';
import { converted, splitAtHyphens, type Grammar } from './tagger/grammar';
import { taggedLanguage } from './tagger/taggedLanguage';

/** Writers differ on the dot under a letter, and on how a nasal is marked. */
function fold(text: string): string {
  return text
    .toLowerCase()
    .replace(/(?<![डढ])\u093C/g, '')
    .replace(/\u0901|[ङञ]्|ण्(?=[टठडढ])|न्(?=[तथदध])|म्(?=[पफबभ])/g, '\u0902');
}

export const hindi: Grammar = {
  lang: 'hi',
  script: /\p{sc=Devanagari}/u,
  auxiliaries: ['होना', 'जाना', 'सकना', 'रहना', 'पाना', 'पड़ना', 'चुकना'],
  fold,
  split: (word, _sentence, lexicon) =>
    hindi.script.test(word.text) ? splitAtHyphens(word, (text) => lexicon(fold(text)).length > 0) : [word],
  // With no capitals, any noun or adjective may be part of a name.
  convert(parse, key) {
    if (parse.pos === 'NOUN') return [converted(parse, 'PROPN', key), converted(parse, 'ADJ')];
    return parse.pos === 'ADJ' ? [converted(parse, 'NOUN'), converted(parse, 'ADV')] : [];
  },
};

export const loadLanguage = (): Language => taggedLanguage(hindi);
