import type { Category } from '../../../model/categories';
import type { Lang } from '../../../model/languages';
import type { Level } from '../../../model/levels';

export interface StoryTables {
  /** Also the pipeline's to-do list: a story is here from when it is chosen, and stays once withdrawn. */
  stories: {
    id: string;
    sourceKey: string;
    title: string;
    /** JSON: the source's text, in one section for each paragraph of the story's versions. */
    sections: string;
    lang: Lang;
    category: Category;
    sourceName: string;
    sourceUrl: string | null;
    author: string | null;
    licenceName: string | null;
    licenceUrl: string | null;
    publishedAt: string;
    fetchedAt: string;
    /** Null until its first version is published. */
    releasedAt: string | null;
    withdrawnAt: string | null;
    /** Written ahead of time: the pipeline adds no texts or glossaries to it. */
    isSample: 0 | 1;
  };
  versions: {
    id: string;
    storyId: string;
    lang: Lang;
    level: Level;
    publishDate: string;
    title: string;
    wordCount: number;
    readingMinutes: number;
    /** JSON. */
    paragraphs: string;
    /** JSON: tokens and sentences as they were at publishing, which glossaries and timings point into. */
    analysis: string;
  };
  /** `glossary` is JSON, as it goes on the wire. */
  glossaries: { versionId: string; nativeLang: Lang; glossary: string };
  /** One row. `revision` rises with every change to what learners are served. */
  contentState: { id: 1; revision: number; lastPublishedAt: string | null };
  /** Replies to unfinished tasks, so that a run that was killed pays for none of them again. */
  modelReplies: { task: string; requestHash: string; reply: string; createdAtMs: number };
  /** Tasks whose every attempt failed. */
  setbacks: { task: string; storyId: string; model: string; tries: number; reason: string; triedAtMs: number };
  leases: { name: string; holder: string; host: string; pid: number; expiresAtMs: number };
}
