import { queries, type QueryFailure } from '../../../shared/app/store/queries';
import type { Lang } from '../../../shared/model/languages';
import type { StoryPage } from '../model/story';
import type { Version } from '../model/version';
import { loadStoryPage, loadVersion, type VersionKey } from './storyCache';
import {
  downloadLatestStories,
  downloadVersions,
  fetchStories,
  type VersionDelivery,
  type VersionOrder,
} from './storyDownloads';

const versionTag = (id: string) => ({ type: 'stories', id }) as const;
export const MISSING_PARTS_TAG = { type: 'server', id: 'missing parts' } as const;

// Screens show what is on the device. The downloads only fill it, so online and offline are one path.
export const storyQueries = queries.injectEndpoints({
  endpoints: (build) => ({
    /** Null until the first download. */
    latestStories: build.query<StoryPage | null, Lang>({
      query:
        (lang) =>
        async ({ db }) =>
          (await loadStoryPage(db, lang))?.content ?? null,
      providesTags: ['stories'],
    }),
    latestStoriesDownload: build.query<null, Lang>({
      query: (lang) => (services) => downloadLatestStories(services, lang).then(() => null),
      providesTags: ['server', 'day'],
    }),

    version: build.query<Version | null, VersionKey>({
      // Frozen at the top, or the store would walk every token to freeze it.
      query:
        (key) =>
        async ({ db }) =>
          Object.freeze(await loadVersion(db, key)),
      providesTags: (_version, _error, { id }) => [versionTag(id)],
    }),
    versionsDownload: build.query<VersionDelivery, VersionOrder>({
      async queryFn(order, { dispatch }, _options, run) {
        const onChanged = (id: string): void => void dispatch(queries.util.invalidateTags([versionTag(id)]));
        const outcome = await run((services) => downloadVersions(services, order, onChanged));
        return outcome as { data: VersionDelivery } | { error: QueryFailure };
      },
      providesTags: [MISSING_PARTS_TAG, 'stories'],
      keepUnusedDataFor: 0,
    }),

    olderStories: build.infiniteQuery<StoryPage, { lang: Lang; before: string }, string | null>({
      query:
        ({ queryArg: { lang, before }, pageParam }) =>
        (services) =>
          fetchStories(services, { lang, before: pageParam ?? before }),
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: ({ articles, hasMore }) => (hasMore ? articles.at(-1)?.publishDate : undefined),
      },
      providesTags: ['server'],
      keepUnusedDataFor: 0,
    }),
    storiesOfDay: build.query<StoryPage, { lang: Lang; date: string }>({
      query: (day) => (services) => fetchStories(services, day),
      providesTags: ['server'],
      keepUnusedDataFor: 0,
    }),

    isRead: build.query<boolean, string>({
      query:
        (storyId) =>
        async ({ db }) =>
          (await db.first('SELECT 1 FROM readEvents WHERE storyId = ?', [storyId])) !== null,
      providesTags: ['reads'],
    }),
  }),
});

/** Keeps the versions of `order` on the device, asking every `retryMs` for what is not ready. */
export function useVersionsDownload(
  order: VersionOrder,
  retryMs: number,
): { withdrawnIds?: string[]; failed: boolean; retry(): void } {
  const { versionsDownload } = storyQueries.endpoints;
  const skip = order.ids.length === 0;
  const { awaitsText, withdrawnIds, failed } = versionsDownload.useQueryState(order, {
    skip,
    selectFromResult: ({ currentData, error }) => ({
      awaitsText: currentData?.awaitsText ?? false,
      withdrawnIds: currentData?.withdrawnIds.length ? currentData.withdrawnIds : undefined,
      failed: error !== undefined,
    }),
  });
  const pollingInterval = awaitsText || failed ? retryMs : 0;
  const { refetch } = versionsDownload.useQuerySubscription(order, { skip, pollingInterval });
  return { withdrawnIds, failed, retry: () => void refetch() };
}
