import type { Services } from '../../../shared/app/store/services';
import type { Lang } from '../../../shared/model/languages';
import { senseSchema, type Sense } from '../../articles/model/version';

export interface LookupKey {
  versionId: string;
  nativeLang: Lang;
  paragraph: number;
  token: number;
}

/** A meaning that the glossary lacks: from an earlier look-up on this device, or else from the server. */
export async function lookUp(
  { db, http }: Services,
  { versionId, nativeLang, paragraph, token }: LookupKey,
): Promise<Sense> {
  const key = [versionId, nativeLang, paragraph, token];
  const known = await db.first<Sense>(
    'SELECT definition, example FROM lookups WHERE versionId = ? AND nativeLang = ? AND paragraph = ? AND token = ?',
    key,
  );
  if (known) return known;
  const params = { versionId, p: paragraph, t: token, native: nativeLang };
  const sense = senseSchema.parse((await http.get<unknown>('/lookup', { params, maySlowlyFail: true })).data);
  const row = [...key, sense.definition, sense.example];
  // A meaning that cannot be kept is still worth showing.
  await db
    .write((transaction) => transaction.run('INSERT OR REPLACE INTO lookups VALUES (?, ?, ?, ?, ?, ?)', row))
    .catch(() => undefined);
  return sense;
}
