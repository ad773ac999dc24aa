export interface RoundedInterval {
  unit: 'minutes' | 'hours' | 'days' | 'months' | 'years';
  count: number;
}

const DAYS_PER_YEAR = 365;

/** Each unit serves until its count would reach `below`. */
const UNITS = [
  { unit: 'minutes', perDay: 24 * 60, below: 60 },
  { unit: 'hours', perDay: 24, below: 24 },
  { unit: 'days', perDay: 1, below: 100 },
  { unit: 'months', perDay: 12 / DAYS_PER_YEAR, below: 12 },
] as const;

/** Small counts keep a decimal, so that Good and Easy never look the same. */
const rounded = (count: number): number => (count < 10 ? Math.round(count * 10) / 10 : Math.round(count));

export function roundedInterval(intervalDays: number): RoundedInterval {
  for (const { unit, perDay, below } of UNITS) {
    const count = rounded(intervalDays * perDay);
    if (count < below) return { unit, count };
  }
  return { unit: 'years', count: rounded(intervalDays / DAYS_PER_YEAR) };
}
