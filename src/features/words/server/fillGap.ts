import type { Db } from '../../../shared/server/database/schema';
import { withLease } from '../../../shared/server/lease';
import { defineWords, type Lexicographer } from './defineWords';
import { groupByLemma, loadStoryUses, storeSenses, usesWithoutSense, type StoryGlossary } from './storyWords';

/** A word, by its key, that a story's glossary lacks. */
export interface Gap extends StoryGlossary {
  key: string;
}

/** Defines the word wherever the story's levels use it. Processes that ask at the same time share one answer. */
export function fillGap(db: Db, lexicographer: Lexicographer, gap: Gap): Promise<void> {
  const { storyId, lang, nativeLang, key } = gap;
  return withLease(db, `look-up ${storyId} ${lang} ${nativeLang} ${key}`, async () => {
    const uses = (await loadStoryUses(db, gap)).filter((use) => use.key === key);
    const words = groupByLemma(await usesWithoutSense(db, uses, nativeLang));
    const { senses, rejections } = await defineWords(lexicographer, { lang, nativeLang }, words);
    if (words.length > 0 && senses.size === 0) throw new Error(rejections.at(-1)?.reason);
    await storeSenses(db, nativeLang, senses);
  });
}
