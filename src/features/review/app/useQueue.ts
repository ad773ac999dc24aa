import { useEffect } from 'react';
import { queries } from '../../../shared/app/store/queries';
import { useServices } from '../../../shared/app/store/services';
import { DAY_MS } from '../../../shared/model/time';
import { useProfile } from '../../account/app/profileState';
import type { Queue } from '../model/queue';
import { loadQueue, type QueueSettings } from './loadQueue';

const { useQueueQuery } = queries.injectEndpoints({
  endpoints: (build) => ({
    queue: build.query<Queue, QueueSettings>({
      query:
        (settings) =>
        ({ db }) =>
          loadQueue(db, settings),
      providesTags: ['cards', 'reviews', 'day'],
    }),
  }),
});

interface QueueQuery {
  queue: Queue | undefined;
  isError: boolean;
  refetch(): unknown;
}

/** Timers can fire a moment early. */
const TIMER_SLACK_MS = 50;

/** The review queue, read again when its next card becomes due. While `paused` it is neither read nor followed. */
export function useQueue(paused = false): QueueQuery {
  const { db } = useServices();
  const { studyLang, dailyNewLimit } = useProfile();
  const { queue, isError, readAtMs, refetch } = useQueueQuery(
    { studyLang, dailyNewLimit },
    {
      skip: paused,
      selectFromResult: ({ data, isError, fulfilledTimeStamp }) => ({
        queue: data,
        isError,
        readAtMs: fulfilledTimeStamp,
      }),
    },
  );
  const nextDueMs = queue?.nextDueMs;
  // Set anew after each reading, as the clock may have been corrected since.
  useEffect(() => {
    if (paused || !nextDueMs) return;
    const waitMs = nextDueMs - db.nowMs();
    if (waitMs > DAY_MS) return;
    const timer = setTimeout(refetch, waitMs + TIMER_SLACK_MS);
    return () => clearTimeout(timer);
  }, [db, nextDueMs, paused, readAtMs, refetch]);
  return { queue, isError, refetch };
}
