import * as z from 'zod';
import { recordIdSchema, storedTimeSchema } from '../../../shared/model/storedValues';
import { daySchema } from '../../../shared/model/time';

/** Only ever added. */
export const readEventSchema = z.object({
  id: recordIdSchema,
  userId: z.string(),
  versionId: recordIdSchema,
  /** Three levels of one story count as one article read. */
  storyId: recordIdSchema,
  finishedAt: storedTimeSchema,
  /** The learner's local day at the time. */
  day: daySchema,
});
export type ReadEvent = z.infer<typeof readEventSchema>;
