import type { Lang } from '../../../shared/model/languages';
import type { Db } from '../../../shared/server/database/schema';

/** Both are null until onboarding. */
interface LearnerLanguages {
  studyLang: Lang | null;
  nativeLang: Lang | null;
}

/** For requests that name no language. Compiled once, as building the query costs more than serving a version. */
export function languagesReader(db: Db): (userId: string) => Promise<LearnerLanguages> {
  const query = db.selectFrom('profiles').select(['studyLang', 'nativeLang']).where('userId', '=', '').compile();
  return async (userId) =>
    (await db.executeQuery<LearnerLanguages>({ ...query, parameters: [userId] })).rows[0] ?? {
      studyLang: null,
      nativeLang: null,
    };
}
