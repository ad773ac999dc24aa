import { randomBytes } from 'node:crypto';
import type { Db } from '../../../shared/server/database/schema';

/** A learner's counter after the latest write, and that write's random mark. */
export interface Head {
  seq: number;
  mark: string;
}

const NO_WRITES: Head = { seq: 0, mark: '' };
const CURSOR = /^(\d{1,15})\.(\d{1,15})\.([\w-]*)$/;

/** The head goes in too, as a device midway through a download has already had later uploads acknowledged. */
export const toCursor = (position: number, head: Head): string => `${position}.${head.seq}.${head.mark}`;

export async function loadHead(db: Db, userId: string): Promise<Head> {
  const marks = db.selectFrom('syncMarks').select(['seq', 'mark']).where('userId', '=', userId);
  return (await marks.orderBy('seq', 'desc').limit(1).executeTakeFirst()) ?? NO_WRITES;
}

export async function advanceHead(db: Db, userId: string, seq: number): Promise<Head> {
  const head = { seq, mark: randomBytes(9).toString('base64url') };
  await db
    .insertInto('syncMarks')
    .values({ userId, ...head })
    .execute();
  return head;
}

/** Where a cursor's download goes on from, or null if it comes from a history that this database does not hold. */
export async function positionOf(db: Db, userId: string, head: Head, cursor: string): Promise<number | null> {
  const [, positionText, seqText, mark] = CURSOR.exec(cursor) ?? [];
  const [position, seq] = [Number(positionText), Number(seqText)];
  if (mark === undefined || position > seq) return null;
  const known =
    [head, NO_WRITES].find((candidate) => candidate.seq === seq) ??
    (await db
      .selectFrom('syncMarks')
      .select('mark')
      .where('userId', '=', userId)
      .where('seq', '=', seq)
      .executeTakeFirst());
  return known?.mark === mark ? position : null;
}
