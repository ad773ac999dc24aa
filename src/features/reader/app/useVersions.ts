import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useAfterPaint } from '../../../shared/app/components/useAfterPaint';
import type { Lang } from '../../../shared/model/languages';
import { storyQueries, useVersionsDownload } from '../../articles/app/storyQueries';
import type { Story } from '../../articles/model/story';
import type { Version } from '../../articles/model/version';
import type { Absence } from './useStory';

const MISSING_PARTS_MS = 15_000;

interface Versions {
  current: Version | Absence;
  /** The levels that are on the device; none until all have been read from it. */
  all: Version[];
  retry(): void;
}

/** Undefined while it is being read, and null when the device does not have it. */
const useVersion = (id: string | undefined, nativeLang: Lang): Version | null | undefined =>
  storyQueries.useVersionQuery(id ? { id, nativeLang } : skipToken, {
    selectFromResult: ({ currentData, isError }) => ({ version: isError ? null : currentData }),
  }).version;

/** The version being read. Once that is on the screen its siblings are fetched too, so that a switch is at once. */
export function useVersions(story: Story, currentId: string | undefined, nativeLang: Lang): Versions {
  const settled = useAfterPaint(true, false);
  const ids = story.versions.map(({ id }) => id);
  const wanted = ids.map((id) => (settled || id === currentId ? id : undefined));
  const first = useVersion(wanted[0], nativeLang);
  const second = useVersion(wanted[1], nativeLang);
  const third = useVersion(wanted[2], nativeLang);
  const { withdrawnIds, failed, retry } = useVersionsDownload(
    { ids: settled ? ids : [], nativeLang, withAudio: true },
    MISSING_PARTS_MS,
  );

  const all = useMemo(() => {
    const levels = [first, second, third].slice(0, ids.length);
    return levels.includes(undefined) ? [] : levels.flatMap((version) => version ?? []);
  }, [first, second, third, ids.length]);

  const current = [first, second, third][ids.indexOf(currentId ?? '')];
  if (!currentId || withdrawnIds?.includes(currentId)) return { current: 'gone', all, retry };
  return { current: current ?? (current === null && failed ? 'unreachable' : 'loading'), all, retry };
}
