import { LANGUAGES } from '../../../shared/model/languages';
import { wordKey } from '../../../shared/model/wordKey';
import { frequencyKey } from './frequency';

test.each(LANGUAGES)('%s: a word is listed under its word key in lower case, plain or not', (lang) => {
  const words = ['Haus', 'Été', 'Йод', 'ёлка', 'за́мок', 'آخر', 'كَتَبَ', 'がっこう', 'コーヒー', 'ｺｰﾋｰ', '新闻'];
  expect(words.map((word) => frequencyKey(lang, word))).toEqual(words.map((word) => wordKey(lang, word).toLowerCase()));
});
