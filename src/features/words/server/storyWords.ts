import type { Lang } from '../../../shared/model/languages';
import type { Db } from '../../../shared/server/database/schema';
import { senseAt } from '../../articles/model/paragraphs';
import type { Sense } from '../../articles/model/version';
import { changeContent } from '../../articles/server/contentRevision';
import { loadStoryVersions } from '../../articles/server/versions';
import { addSenses, loadGlossary } from './glossaries';
import type { GlossaryLanguages, Word } from './glossaryPrompt';
import { wordUses, type WordUse } from '../model/wordUses';

/** The glossaries of a story's levels for one language pair, which are made together. */
export interface StoryGlossary extends GlossaryLanguages {
  storyId: string;
}

export async function loadStoryUses(db: Db, { storyId, lang }: StoryGlossary): Promise<WordUse[]> {
  return (await loadStoryVersions(db, storyId, lang)).flatMap(wordUses);
}

export async function usesWithoutSense(db: Db, uses: readonly WordUse[], nativeLang: Lang): Promise<WordUse[]> {
  const gaps: WordUse[] = [];
  for (const versionId of new Set(uses.map((use) => use.versionId))) {
    const glossary = await loadGlossary(db, versionId, nativeLang);
    const isGap = ({ paragraph, tokenIndexes }: WordUse) =>
      tokenIndexes.some((token) => !senseAt(glossary, paragraph, token));
    gaps.push(...uses.filter((use) => use.versionId === versionId && isGap(use)));
  }
  return gaps;
}

/** In order of first use. */
export function groupByLemma(uses: readonly WordUse[]): Word[] {
  const words = new Map<string, Word>();
  for (const use of uses) {
    const word = words.get(use.key) ?? { lemma: use.token.lemma, uses: [] };
    word.uses.push(use);
    words.set(use.key, word);
  }
  return [...words.values()];
}

export async function storeSenses(db: Db, nativeLang: Lang, senses: Map<WordUse, Sense>): Promise<void> {
  if (senses.size === 0) return;
  const placed = [...senses].flatMap(([{ versionId, paragraph, tokenIndexes }, sense]) =>
    tokenIndexes.map((token) => ({ versionId, paragraph, token, ...sense })),
  );
  await changeContent(db, async (transaction) => {
    for (const id of new Set(placed.map(({ versionId }) => versionId))) {
      const inVersion = placed.filter(({ versionId }) => versionId === id);
      await addSenses(transaction, id, nativeLang, inVersion);
    }
  });
}
