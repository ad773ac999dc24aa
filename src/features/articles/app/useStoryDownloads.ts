import { useMemo } from 'react';
import { LEVELS } from '../../../shared/model/levels';
import { MINUTE_MS } from '../../../shared/model/time';
import { useProfile } from '../../account/app/profileState';
import { storyQueries, useVersionsDownload } from './storyQueries';
import { useLatestStories } from './useLatestStories';

const WHILE_WAITING_MS = MINUTE_MS;
const AT_REST_MS = 15 * MINUTE_MS;
const MISSING_PARTS_MS = 3 * MINUTE_MS;

/** Keeps the latest three days on the device, at every level, with translation and glossary. */
export function useStoryDownloads(): void {
  const { studyLang, nativeLang, defaultLevel } = useProfile();
  const { edition, past } = useLatestStories(studyLang);

  const isWaiting = edition.length === 0 || edition.some(({ versions }) => versions.length < LEVELS.length);
  storyQueries.endpoints.latestStoriesDownload.useQuerySubscription(studyLang, {
    pollingInterval: isWaiting ? WHILE_WAITING_MS : AT_REST_MS,
  });

  const order = useMemo(() => {
    const versions = [...edition, ...past].flatMap((story) => story.versions);
    versions.sort((a, b) => Number(b.level === defaultLevel) - Number(a.level === defaultLevel));
    return { ids: versions.map(({ id }) => id), nativeLang, withAudio: false };
  }, [edition, past, defaultLevel, nativeLang]);
  useVersionsDownload(order, MISSING_PARTS_MS);
}
