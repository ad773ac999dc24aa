import { LANGUAGE_FACTS, type Lang } from '../../../shared/model/languages';

export interface ListedVoice {
  identifier: string;
  /** A BCP 47 tag, which some devices write with an underscore. */
  language: string;
  quality?: string;
  /** Only browsers tell. */
  localService?: boolean;
}

const CANTONESE = /^zh-(hant-)?(hk|mo|yue)/;
// Apple lists its joke and robot voices beside the natural ones.
const NOVELTY = /eloquence|speech\.synthesis\.voice/;

const tagOf = (voice: ListedVoice): string => voice.language.toLowerCase().replace(/_/g, '-').replace(/^cmn/, 'zh');

function merit(voice: ListedVoice, lang: Lang): number {
  const natural = !NOVELTY.test(voice.identifier);
  const ourVariety = tagOf(voice) === LANGUAGE_FACTS[lang].locale.toLowerCase();
  const worksOffline = voice.localService ?? !voice.identifier.endsWith('-network');
  const weightiestFirst = [natural, ourVariety, worksOffline, voice.quality === 'Enhanced'];
  return weightiestFirst.reduce((sum, holds) => sum * 2 + Number(holds), 0);
}

/** The voices that speak `lang`, best first. */
export const voicesFor = <Voice extends ListedVoice>(voices: readonly Voice[], lang: Lang): Voice[] =>
  voices
    .filter((voice) => tagOf(voice).split('-')[0] === lang && !CANTONESE.test(tagOf(voice)))
    .sort((a, b) => merit(b, lang) - merit(a, lang));

/** Kana settle how a Japanese word sounds. Pinyin does not: a Chinese voice would spell it out. */
export const textToSpeak = (lang: Lang, text: string, reading?: string | null): string =>
  lang === 'ja' && reading ? reading : text;
