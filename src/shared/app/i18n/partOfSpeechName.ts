import type { Lang } from '../../model/languages';
import type { Pos } from '../../model/tokens';
import type { Message } from './message';
import { partOfSpeechNames } from './messages/partsOfSpeech';

/** What stands before a noun in most of our languages stands after it in Japanese and Hindi. */
export function partOfSpeechName(pos: Pos, lang: Lang): Message {
  if (pos === 'ADP' && lang === 'ja') return partOfSpeechNames.PART;
  return partOfSpeechNames[pos === 'ADP' && lang === 'hi' ? 'postposition' : pos];
}
