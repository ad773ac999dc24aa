import { queries } from '../../../shared/app/store/queries';
import type { Lang } from '../../../shared/model/languages';
import type { Streak } from '../model/streak';
import { loadProgress, loadStreak, type Progress } from './loadProgress';

export const { useStreakQuery, useProgressQuery } = queries.injectEndpoints({
  endpoints: (build) => ({
    streak: build.query<Streak, undefined>({
      query:
        () =>
        ({ db }) =>
          loadStreak(db),
      providesTags: ['reviews', 'reads', 'day'],
    }),
    progress: build.query<Progress, Lang>({
      query:
        (lang) =>
        ({ db }) =>
          loadProgress(db, lang),
      providesTags: ['cards', 'reviews', 'reads', 'day'],
    }),
  }),
});
