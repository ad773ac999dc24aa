import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { RequestError } from '../http/httpClient';
import type { Services } from './services';

export interface QueryFailure {
  offline: boolean;
  status?: number;
  message: string;
}

const runWithServices: BaseQueryFn<(services: Services) => Promise<unknown>, unknown, QueryFailure> = async (
  run,
  api,
) => {
  try {
    return { data: await run(api.extra as Services) };
  } catch (error) {
    if (!(error instanceof RequestError)) return { error: { offline: false, message: String(error) } };
    return { error: { offline: error.offline, status: error.status, message: error.message } };
  }
};

/**
 * What screens show. A feature injects endpoints whose `query` returns a function of the services.
 * A write to the local database invalidates the tags of its topics. `server` is invalidated on reconnecting
 * and on coming to the foreground; `day` on coming to the foreground and at local midnight.
 */
export const queries = createApi({
  reducerPath: 'queries',
  baseQuery: runWithServices,
  // By default one slow request would hold back every other screen's refresh.
  invalidationBehavior: 'immediately',
  tagTypes: ['cards', 'reviews', 'reads', 'profile', 'outbox', 'stories', 'server', 'day'],
  endpoints: () => ({}),
});
