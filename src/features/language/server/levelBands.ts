import type { Level } from '../../../shared/model/levels';

/** On the meter's scale, where 1 is CEFR A1 and 6 is C2. Neighbours overlap, as the levels of real texts do. */
export const LEVEL_BANDS: Record<Level, { min: number; max: number }> = {
  beginner: { min: 0, max: 3 },
  intermediate: { min: 2.4, max: 4.6 },
  advanced: { min: 3.5, max: 7 },
};

/** Zero inside the level's band, negative when the text is too easy, positive when it is too hard. */
export function distanceFromBand(level: Level, difficulty: number): number {
  const { min, max } = LEVEL_BANDS[level];
  return difficulty < min ? difficulty - min : Math.max(0, difficulty - max);
}
