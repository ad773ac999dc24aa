import { MAX_PAGE_ROWS } from '../model/protocol';

const MIN_ROWS = 100;
const FIRST_ROWS = 1000;
const STEP = 3;
const QUICK_MS = 1500;

interface Pace {
  /** How many rows the next request should carry, each way. */
  rows(): number;
  carried(rowCount: number, tookMs: number): void;
  failed(): void;
}

/** Sizes pages to the connection: a fast one needs few, and a slow one must end each before the time-out. */
export function createPace(): Pace {
  let rows = FIRST_ROWS;
  return {
    rows: () => rows,
    carried(rowCount, tookMs) {
      // A request with little in it says nothing about the connection.
      if (rowCount >= rows / STEP && tookMs < QUICK_MS) rows = Math.min(rows * STEP, MAX_PAGE_ROWS);
    },
    failed() {
      rows = Math.max(Math.floor(rows / STEP), MIN_ROWS);
    },
  };
}
