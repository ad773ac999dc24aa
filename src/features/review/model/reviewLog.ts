import * as z from 'zod';
import { recordIdSchema, storedTimeSchema } from '../../../shared/model/storedValues';
import { daySchema } from '../../../shared/model/time';

export const RATINGS = ['again', 'hard', 'good', 'easy'] as const;
export type Rating = (typeof RATINGS)[number];

/** Only ever added. Intervals are in days, as the device saw them; replay does not read them. */
export const reviewLogSchema = z.object({
  id: recordIdSchema,
  cardId: recordIdSchema,
  rating: z.enum(RATINGS),
  reviewedAt: storedTimeSchema,
  /** The learner's local day at the time, so that travel never rewrites a streak. */
  day: daySchema,
  prevInterval: z.number().min(0),
  newInterval: z.number().min(0),
  /** The log of the same card that this one takes back. Neither of the two counts. */
  undoes: recordIdSchema.nullable(),
});
export type ReviewLog = z.infer<typeof reviewLogSchema>;
