import type { ThemeChoice } from '../../../model/appearance';
import type { Lang } from '../../../model/languages';
import type { Level } from '../../../model/levels';

export interface AccountTables {
  users: { id: string; email: string; createdAt: string };
  profiles: {
    userId: string;
    studyLang: Lang | null;
    nativeLang: Lang | null;
    defaultLevel: Level;
    theme: ThemeChoice;
    textSize: number;
    dailyNewLimit: number;
    timezone: string;
    showReadings: 0 | 1;
  };
  /** `userId` is null once the account is deleted, so that its devices can be told. */
  sessions: { tokenHash: string; userId: string | null };
  signInCodes: { addressHash: string; codeHash: string; expiresAtMs: number; tries: number };
  rateLimits: { key: string; used: number; resetsAtMs: number };
}
