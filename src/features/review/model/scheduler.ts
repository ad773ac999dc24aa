import { DAY_MS, localDay, MINUTE_MS, toIsoTime } from '../../../shared/model/time';
import type { CardStatus, Schedule } from '../../deck/model/cardSchedule';
import type { Rating } from './reviewLog';

export const MAX_INTERVAL_DAYS = 3650;
const MIN_EASE = 1.3;
const RELEARN_DAYS = (10 * MINUTE_MS) / DAY_MS;
const FIRST_PASSES_DAYS = [1, 6];
const MASTERED_DAYS = 21;
const HARD_FACTOR = 1.2;
/** Above `HARD_FACTOR`, so that Good always waits longer than Hard. */
const MIN_GOOD_FACTOR = 1.3;
const EASY_BONUS = 1.3;
const EASE_CHANGES: Record<Rating, number> = { again: -0.2, hard: -0.15, good: 0, easy: 0.15 };

/** The wait that each rating would bring, in days. */
export function nextIntervalsDays({ intervalDays, repetitions, easeFactor }: Schedule): Record<Rating, number> {
  const good = Math.max(FIRST_PASSES_DAYS[repetitions] ?? intervalDays * easeFactor, intervalDays * MIN_GOOD_FACTOR);
  const capped = (days: number): number => Math.min(days, MAX_INTERVAL_DAYS);
  return {
    again: RELEARN_DAYS,
    hard: capped(Math.max(intervalDays, RELEARN_DAYS) * HARD_FACTOR),
    good: capped(good),
    easy: capped(good * EASY_BONUS),
  };
}

function statusAt(intervalDays: number): CardStatus {
  if (intervalDays >= MASTERED_DAYS) return 'mastered';
  return intervalDays >= 1 ? 'review' : 'learning';
}

export function rated(schedule: Schedule, rating: Rating, nowMs: number, day: string = localDay(nowMs)): Schedule {
  const intervalDays = nextIntervalsDays(schedule)[rating];
  const lapsed = rating === 'again';
  return {
    status: statusAt(intervalDays),
    easeFactor: Math.max(MIN_EASE, Math.round((schedule.easeFactor + EASE_CHANGES[rating]) * 100) / 100),
    intervalDays,
    repetitions: lapsed ? 0 : schedule.repetitions + (rating === 'hard' ? 0 : 1),
    dueAt: toIsoTime(nowMs + Math.round(intervalDays * DAY_MS)),
    lapses: schedule.lapses + (lapsed ? 1 : 0),
    introducedOn: schedule.introducedOn ?? day,
  };
}
