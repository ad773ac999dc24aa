import type { Lang } from '../../../shared/model/languages';
import { HEADLINE } from '../../../shared/model/tokens';
import type { Db } from '../../../shared/server/database/schema';
import type { Glossary, Sense } from '../../articles/model/version';
import { changeContent } from '../../articles/server/contentRevision';
import { findVersion, type PublishedVersion } from '../../articles/server/versions';

/** A token's place in its version. The headline is paragraph -1. */
export interface TokenPlace {
  paragraph: number;
  token: number;
}

export type PlacedSense = TokenPlace & Sense;

export async function loadGlossary(db: Db, versionId: string, nativeLang: Lang): Promise<Glossary | null> {
  const row = await db
    .selectFrom('glossaries')
    .select('glossary')
    .where('versionId', '=', versionId)
    .where('nativeLang', '=', nativeLang)
    .executeTakeFirst();
  return row ? (JSON.parse(row.glossary) as Glossary) : null;
}

const emptyGlossary = (version: PublishedVersion, nativeLang: Lang): Glossary => ({
  nativeLang,
  senses: [],
  title: version.titleTokens.map(() => null),
  paragraphs: version.tokens.map((tokens) => tokens.map(() => null)),
});

function fillGaps(glossary: Glossary, placed: readonly PlacedSense[]): void {
  for (const { paragraph, token, definition, example } of placed) {
    const indexes = paragraph === HEADLINE ? glossary.title : glossary.paragraphs[paragraph];
    if (indexes?.[token] !== null) continue;
    const known = glossary.senses.findIndex((sense) => sense.definition === definition && sense.example === example);
    indexes[token] = known >= 0 ? known : glossary.senses.push({ definition, example }) - 1;
  }
}

/** Fills gaps in a version's glossary. A meaning that learners may have seen is never replaced. */
export async function addSenses(
  db: Db,
  versionId: string,
  nativeLang: Lang,
  placed: readonly PlacedSense[],
): Promise<void> {
  if (placed.length === 0) return;
  await changeContent(db, async (transaction) => {
    const version = await findVersion(transaction, versionId);
    if (!version) return;
    const filled = (await loadGlossary(transaction, versionId, nativeLang)) ?? emptyGlossary(version, nativeLang);
    fillGaps(filled, placed);
    const glossary = JSON.stringify(filled);
    await transaction
      .insertInto('glossaries')
      .values({ versionId, nativeLang, glossary })
      .onConflict((conflict) => conflict.columns(['versionId', 'nativeLang']).doUpdateSet({ glossary }))
      .execute();
  });
}
