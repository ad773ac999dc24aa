import type { Level } from '../../../shared/model/levels';

/** On the meter's scale, where CEFR A2 is about 2, B2 about 4 and C1 about 5. Neighbours overlap, as the levels of real texts do. */
export const LEVEL_BANDS: Record<Level, { min: number; max: number }> = {
  beginner: { min: 0, max: 2.9 },
  intermediate: { min: 2.5, max: 4.9 },
  advanced: { min: 3.7, max: 7.5 },
};

/** Zero inside the level's band, negative when the text is too easy, positive when it is too hard. */
export function distanceFromBand(level: Level, difficulty: number): number {
  const { min, max } = LEVEL_BANDS[level];
  return difficulty < min ? difficulty - min : Math.max(0, difficulty - max);
}
