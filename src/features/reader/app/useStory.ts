import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import type { Lang } from '../../../shared/model/languages';
import { daySchema } from '../../../shared/model/time';
import { storyQueries } from '../../articles/app/storyQueries';
import type { Story, StoryPage } from '../../articles/model/story';

/** Why there is nothing to read. */
export type Absence = 'loading' | 'unreachable' | 'gone';

/** A story from the device, or else from the server's list of its day. */
export function useStory(
  lang: Lang,
  storyId: string,
  date: string | undefined,
): { story: Story | Absence; retry(): void } {
  const find = (page?: StoryPage | null): Story | undefined => page?.articles.find(({ id }) => id === storyId);
  const { latestStories, latestStoriesDownload } = storyQueries.endpoints;
  // The app's shell keeps both of these going.
  const { page } = latestStories.useQueryState(lang, {
    selectFromResult: ({ currentData }) => ({ page: currentData }),
  });
  const onDevice = find(page);
  const listing = latestStoriesDownload.useQuery(onDevice ? skipToken : lang);
  const asksServer = page !== undefined && !onDevice && date !== undefined && daySchema.safeParse(date).success;
  const ofDay = storyQueries.useStoriesOfDayQuery(asksServer ? { lang, date } : skipToken);

  const found = onDevice ?? find(ofDay.currentData);
  const [lastFound, setLastFound] = useState(found);
  if (found && found !== lastFound) setLastFound(found);

  function absence(): Absence {
    if (asksServer) return ofDay.currentData ? 'gone' : ofDay.isError ? 'unreachable' : 'loading';
    return page ? 'gone' : listing.isError ? 'unreachable' : 'loading';
  }
  // A story that leaves the latest days while it is open stays, unless it turns out to be withdrawn.
  const story = found ?? (absence() === 'gone' ? undefined : lastFound) ?? absence();
  return { story, retry: () => void (asksServer ? ofDay : listing).refetch() };
}
