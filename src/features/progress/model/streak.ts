import { addDays } from '../../../shared/model/time';

export interface Streak {
  days: number;
  /** Whether today has counted already. */
  countsToday: boolean;
  /** The last seven days, oldest first. */
  week: { day: string; active: boolean }[];
}

export const lastDays = (today: string, count: number): string[] =>
  Array.from({ length: count }, (_, index) => addDays(today, index + 1 - count));

/** `activeDays` are the local days with a review or a finished article. A streak lives until today ends. */
export function streakOf(activeDays: readonly string[], today: string): Streak {
  const active = new Set(activeDays);
  // After a flight west, the last active day can be tomorrow.
  const last = [1, 0, -1].map((offset) => addDays(today, offset)).find((day) => active.has(day));
  let days = 0;
  while (last && active.has(addDays(last, -days))) days += 1;
  return {
    days,
    countsToday: active.has(today),
    week: lastDays(today, 7).map((day) => ({ day, active: active.has(day) })),
  };
}
