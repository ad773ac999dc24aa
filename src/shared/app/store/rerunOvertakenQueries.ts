import { isAnyOf, isFulfilled, isRejectedWithValue, type Middleware, type UnknownAction } from '@reduxjs/toolkit';
import { queries } from './queries';

type State = Parameters<typeof queries.util.selectInvalidatedBy>[0];
type Tags = Parameters<typeof queries.util.selectInvalidatedBy>[1];
type Endpoints = Record<string, { initiate(args: unknown, options: object): UnknownAction } | undefined>;

const hasSettled = isAnyOf(isFulfilled, isRejectedWithValue);

/** RTK Query does not restart a running query whose tags are invalidated, and it may have read the older data. */
export const rerunOvertakenQueries: Middleware<object, State> = (store) => {
  const missedTags = new Map<string, Tags>();
  return (next) => (action) => {
    if (queries.util.invalidateTags.match(action)) {
      for (const query of Object.values(store.getState().queries.queries)) {
        if (query?.status !== 'pending' || !query.requestId) continue;
        missedTags.set(query.requestId, [...(missedTags.get(query.requestId) ?? []), ...action.payload]);
      }
    }
    const result = next(action);
    if (!hasSettled(action)) return result;
    const { requestId } = action.meta;
    const tags = missedTags.get(requestId);
    if (!tags) return result;
    missedTags.delete(requestId);
    const state = store.getState();
    for (const { endpointName, originalArgs, queryCacheKey } of queries.util.selectInvalidatedBy(state, tags)) {
      const endpoint = (queries.endpoints as Endpoints)[endpointName];
      if (!endpoint || state.queries.queries[queryCacheKey]?.requestId !== requestId) continue;
      store.dispatch(endpoint.initiate(originalArgs, { forceRefetch: true, subscribe: false }));
    }
    return result;
  };
};
