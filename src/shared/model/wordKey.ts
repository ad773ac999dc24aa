import type { Lang } from './languages';

// Soft hyphens, joiners, direction marks and variation selectors show nothing and mean nothing here.
const INVISIBLE = /\p{Cf}|[\uFE00-\uFE0F]/gu;
const APOSTROPHES = /[\u2018\u2019\u02BC]/g;
const RUSSIAN_STRESS = /[\u0300\u0301]/g;
const ARABIC_VOWEL_MARKS_AND_TATWEEL = /[\u064B-\u0652]|\u0670|\u0640/g;

/**
 * What makes two lemmas the same word. Card ids are derived from it, so changing it needs a migration.
 * Accents count (papa, papá), and so does case in German (Essen, essen).
 */
export function wordKey(lang: Lang, lemma: string): string {
  const plain = lemma
    .replace(INVISIBLE, '')
    .normalize('NFKC')
    .replace(APOSTROPHES, "'")
    .replace(/\u2010/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
  const cased = lang === 'de' ? plain : plain.toLowerCase();
  if (lang === 'ru') return cased.normalize('NFD').replace(RUSSIAN_STRESS, '').normalize('NFC').replace(/ё/g, 'е');
  if (lang === 'ar') return cased.normalize('NFC').replace(ARABIC_VOWEL_MARKS_AND_TATWEEL, '').replace(/ٱ/g, 'ا');
  return cased.normalize('NFC');
}
