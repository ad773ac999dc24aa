const ROUND_STEPS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];
const SMALLEST_STEP = 2;

/** The top of an axis whose `sections` each span a round, whole number. */
export function axisTop(largest: number, sections: number): number {
  const least = Math.max(SMALLEST_STEP, largest / sections);
  const magnitude = 10 ** Math.floor(Math.log10(least));
  const steps = ROUND_STEPS.map((step) => step * magnitude).filter((step) => step >= least && Number.isInteger(step));
  return Math.min(...steps) * sections;
}
