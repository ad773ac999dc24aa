import type { ReviewSession } from './useReviewSession';

export const hasKeyboard = (): boolean => false;

/** Shortcuts are for browsers. */
export const useReviewKeys = (_session: ReviewSession): void => undefined;
