import { useQueue } from './useQueue';

/** The cards that are due now in the study language, new ones within the daily limit included. */
export const useDueCount = (): number => useQueue().queue?.dueCount ?? 0;
