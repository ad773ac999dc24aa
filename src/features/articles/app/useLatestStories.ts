import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../../../shared/app/store/services';
import type { Lang } from '../../../shared/model/languages';
import { splitEdition } from '../model/edition';
import type { Story } from '../model/story';
import { MISSING_PARTS_TAG, storyQueries } from './storyQueries';

export interface LatestStories {
  /** `failed` means that there is nothing on the device either. */
  status: 'loading' | 'failed' | 'ready';
  edition: Story[];
  past: Story[];
  /** Whether the server has stories from before these. */
  hasMore: boolean;
  refresh(): Promise<unknown>;
}

export function useLatestStories(lang: Lang): LatestStories {
  const { db } = useServices();
  const dispatch = useDispatch();
  const { currentData: page, isError: unreadable } = storyQueries.useLatestStoriesQuery(lang);
  // Each download, also one that fails, is an occasion to look at the clock.
  const { isError, refetch } = storyQueries.useLatestStoriesDownloadQuery(lang);
  const editionSize = splitEdition(page?.articles ?? [], db.nowMs()).edition.length;
  const [edition, past] = useMemo(() => {
    const stories = page?.articles ?? [];
    return [stories.slice(0, editionSize), stories.slice(editionSize)];
  }, [page, editionSize]);
  const failed = unreadable || (page === null && isError);
  return {
    status: page ? 'ready' : failed ? 'failed' : 'loading',
    edition,
    past,
    hasMore: page?.hasMore ?? false,
    refresh: () => refetch().then(() => dispatch(storyQueries.util.invalidateTags([MISSING_PARTS_TAG]))),
  };
}
