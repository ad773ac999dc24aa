import { languagesClash, profileChangeSchema, type Profile, type ProfileChange } from '../../account/model/profile';
import { changeProfile, loadProfile } from '../../account/server/profiles';
import type { SyncRequest } from '../model/protocol';
import { reasonOf, type Upload } from './upload';

/** Applies each setting that is valid, and gives them with the resulting profile. */
export async function acceptSettings(
  { db, userId, rejected }: Pick<Upload, 'db' | 'userId' | 'rejected'>,
  sent: SyncRequest['profile'],
): Promise<{ profile: Profile; change: ProfileChange }> {
  const before = await loadProfile(db, userId);
  let change: ProfileChange = {};
  for (const [id, value] of Object.entries(sent ?? {})) {
    const parsed = profileChangeSchema.safeParse({ [id]: value });
    if (parsed.success) change = { ...change, ...parsed.data };
    else rejected.push({ kind: 'setting', id, reason: reasonOf(parsed.error) });
  }
  if (languagesClash({ ...before, ...change })) {
    const { studyLang, nativeLang, ...others } = change;
    for (const id of Object.keys(change).filter((name) => !(name in others))) {
      rejected.push({ kind: 'setting', id, reason: 'studyLang and nativeLang must differ' });
    }
    change = others;
  }
  return { profile: Object.keys(change).length > 0 ? await changeProfile(db, userId, change) : before, change };
}
