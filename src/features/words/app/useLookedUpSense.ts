import { skipToken } from '@reduxjs/toolkit/query';
import type { Sense } from '../../articles/model/version';
import type { LookupKey } from './lookUp';
import { wordQueries } from './wordQueries';

const RETRY_MS = 4000;

/** Asks for a meaning until there is one. `unavailable` holds between the tries, so that the sheet stays still. */
export function useLookedUpSense(key: LookupKey | null): { sense?: Sense; unavailable: boolean } {
  const { lookup } = wordQueries.endpoints;
  const { currentData: sense, error } = lookup.useQueryState(key ?? skipToken);
  lookup.useQuerySubscription(key ?? skipToken, { pollingInterval: sense ? 0 : RETRY_MS });
  return { sense, unavailable: error !== undefined };
}
