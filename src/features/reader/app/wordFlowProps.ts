import type { Lang } from '../../../shared/model/languages';
import type { Paragraph } from '../../articles/model/paragraphs';
import type { SavedWords } from '../../words/app/useSavedWords';

/** From the top of the window. */
export interface Extent {
  top: number;
  bottom: number;
}

/** A reading's size and its line, as shares of the text's size. */
export const READING = { size: 0.52, headlineSize: 0.4, line: 0.7 };

export interface WordFlowProps {
  paragraph: Paragraph;
  lang: Lang;
  variant: 'headline' | 'reading';
  sizePt: number;
  showReadings: boolean;
  saved: SavedWords;
  /** Every part of the tapped word. */
  tapped?: readonly number[];
  spokenSentence?: number;
  onWordPress: (token: number, extent: Extent) => void;
}
