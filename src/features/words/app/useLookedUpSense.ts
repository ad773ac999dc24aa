import { skipToken } from '@reduxjs/toolkit/query';
import { useAfterPaint } from '../../../shared/app/components/useAfterPaint';
import { useOnline } from '../../../shared/app/http/connectivity';
import type { Sense } from '../../articles/model/version';
import type { LookupKey } from './lookUp';
import { wordQueries } from './wordQueries';

const RETRY_MS = 4000;

/** Asks for a meaning until there is one. `unavailable` holds between the tries, so that the sheet stays still. */
export function useLookedUpSense(key: LookupKey | null): { sense?: Sense; unavailable: boolean } {
  const { lookup } = wordQueries.endpoints;
  const { currentData: sense, error } = lookup.useQueryState(key ?? skipToken);
  lookup.useQuerySubscription(key ?? skipToken, { pollingInterval: sense ? 0 : RETRY_MS });
  // A server that is known to be out of reach is not waited for. The device's own look-ups get a frame to answer.
  const online = useOnline();
  const askedOffline = key && !online ? JSON.stringify(key) : null;
  const waitedFor = useAfterPaint(askedOffline, null);
  return { sense, unavailable: error !== undefined || (askedOffline !== null && askedOffline === waitedFor) };
}
