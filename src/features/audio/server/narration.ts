import type { Lang } from '../../../shared/model/languages';
import type { Span } from '../../../shared/model/tokens';
import type { Timing } from '../../articles/model/version';

/** What is read aloud: a version's text, with the sentences of each paragraph. */
export interface Script {
  lang: Lang;
  title: string;
  paragraphs: readonly string[];
  sentences: readonly (readonly Span[])[];
}

export interface Narration {
  mp3: Buffer;
  timings: Timing[];
}
