import type { AxiosInstance } from 'axios';
import type * as z from 'zod';
import { RequestError } from '../../../shared/app/http/httpClient';
import type { Services } from '../../../shared/app/store/services';
import type { Lang } from '../../../shared/model/languages';
import { awaiting, type Awaiting } from '../model/readiness';
import { storyPageSchema, type StoryPage } from '../model/story';
import { versionSchema } from '../model/version';
import {
  dropVersion,
  loadStoryPage,
  loadVersionStates,
  storeStoryPage,
  storeVersion,
  type Tagged,
  type VersionState,
} from './storyCache';

const NOT_MODIFIED = 304;
/** Fewer than a browser's six connections, so that a look-up never queues behind them. */
const PARALLEL_DOWNLOADS = 3;

/** Null when the server's copy is still the one tagged `etag`. */
async function fetchIfChanged<Content>(
  http: AxiosInstance,
  url: string,
  schema: z.ZodType<Content>,
  etag?: string | null,
): Promise<Tagged<Content> | null> {
  const { status, data, headers } = await http.get<unknown>(url, {
    headers: etag ? { 'If-None-Match': etag } : {},
    validateStatus: (code) => code === 200 || code === NOT_MODIFIED,
  });
  if (status === NOT_MODIFIED) return null;
  return { content: schema.parse(data), etag: typeof headers.etag === 'string' ? headers.etag : null };
}

export async function downloadLatestStories({ db, http }: Services, lang: Lang): Promise<void> {
  const known = await loadStoryPage(db, lang);
  const page = await fetchIfChanged(http, `/articles?lang=${lang}`, storyPageSchema, known?.etag);
  if (page) await storeStoryPage(db, lang, page);
}

export const fetchStories = async (
  { http }: Services,
  params: { lang: Lang; date?: string; before?: string },
): Promise<StoryPage> => storyPageSchema.parse((await http.get<unknown>('/articles', { params })).data);

export interface VersionOrder {
  /** The most wanted first. */
  ids: string[];
  nativeLang: Lang;
  /** Whether a version is asked for again while it lacks only audio. */
  withAudio: boolean;
}

export interface VersionDelivery {
  /** Whether a translation or a part of a glossary is still to come. */
  awaitsText: boolean;
  withdrawnIds: string[];
}

/** Brings versions onto the device, and those that lacked something up to date. */
export async function downloadVersions(
  { db, http }: Services,
  { ids, nativeLang, withAudio }: VersionOrder,
  onChanged: (id: string) => void,
): Promise<VersionDelivery> {
  const states = await loadVersionStates(db, ids, nativeLang);
  const isWanted = (lacking: Awaiting): boolean => lacking === 'text' || (withAudio && lacking === 'audio');
  const queue = ids
    .map((id): VersionState => states.find((state) => state.id === id) ?? { id, etag: null, awaiting: 'text' })
    .filter((state) => isWanted(state.awaiting));
  const delivery: VersionDelivery = { awaitsText: false, withdrawnIds: [] };
  const failures: unknown[] = [];

  async function download({ id, etag, awaiting: lacked }: VersionState): Promise<void> {
    try {
      const version = await fetchIfChanged(http, `/versions/${id}?native=${nativeLang}`, versionSchema, etag);
      delivery.awaitsText ||= (version ? awaiting(version.content) : lacked) === 'text';
      if (!version) return;
      await storeVersion(db, nativeLang, version);
    } catch (error) {
      if (!(error instanceof RequestError && error.status === 404)) throw error;
      delivery.withdrawnIds.push(id);
      await dropVersion(db, id);
    }
    onChanged(id);
  }

  async function workThroughQueue(): Promise<void> {
    for (let next = queue.shift(); next; next = queue.shift()) {
      await download(next).catch((error: unknown) => {
        failures.push(error);
        // One bad version does not hold up the others, but without a reply there is no use in going on.
        if (error instanceof RequestError && error.status === undefined) queue.length = 0;
      });
    }
  }

  await Promise.all(Array.from({ length: PARALLEL_DOWNLOADS }, workThroughQueue));
  if (failures.length > 0) throw failures[0];
  return delivery;
}
