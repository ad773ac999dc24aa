import type { Card, CardContent } from '../../deck/model/card';
import { newSchedule } from '../../deck/model/cardSchedule';
import type { ReviewLog } from './reviewLog';
import { rated } from './scheduler';

export type ReplayedLog = Pick<ReviewLog, 'id' | 'rating' | 'reviewedAt' | 'day' | 'undoes'>;

const inOrder = (a: ReplayedLog, b: ReplayedLog): number =>
  (a.reviewedAt === b.reviewedAt ? a.id < b.id : a.reviewedAt < b.reviewedAt) ? -1 : 1;

/** The card with the schedule that its logs lead to, in whatever order they arrived. */
export function replayed(card: CardContent, logs: readonly ReplayedLog[]): Card {
  const undone = new Set(logs.map((log) => log.undoes));
  const schedule = logs
    .filter((log) => log.undoes === null && !undone.has(log.id) && log.reviewedAt >= (card.resetAt ?? ''))
    .sort(inOrder)
    .reduce((last, log) => rated(last, log.rating, Date.parse(log.reviewedAt), log.day), newSchedule(card.createdAt));
  return { ...card, ...schedule };
}
