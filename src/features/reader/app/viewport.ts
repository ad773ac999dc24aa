import { createRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import { HEADLINE } from '../../../shared/model/tokens';
import type { Extent } from './wordFlowProps';

/** The paragraph being read is the last one that starts above this line. */
const READING_LINE = 44;
const MARGIN = 16;
const SLACK = 2;

/** Where the reader is in the article, and the ways to move. Everything is measured when it is needed. */
export interface Viewport {
  /** The article with the bar under it. A panel rises from its bottom. */
  areaRef: RefObject<View | null>;
  scrollRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
  /** For what follows the last paragraph. */
  endRef: RefObject<View | null>;
  paragraphRef(index: number): RefObject<View | null>;
  /** Notes the place before the text changes shape, and gives its paragraph. `start` goes to that paragraph's top. */
  holdPlace(align: 'start' | 'exact'): number;
  /** Goes back to the held place, unless the learner has scrolled since. */
  restorePlace(): void;
  /** Tells whether this was more than the return to the held place. */
  onScroll(): boolean;
  /** Turns an extent in the window into one in the article. */
  inArticle(extent: Extent): Extent;
  /** The extent in the article of a stretch of a paragraph, given as shares of its length. */
  extentOf(paragraph: number, from: number, to: number): Extent | undefined;
  /** Scrolls as little as will show `extent` above what covers the bottom; `ahead` also makes room for what follows. */
  reveal(extent: Extent, options: { covered?: number; ahead?: boolean; animated: boolean }): void;
  isAtTop(): boolean;
  showsEnd(): boolean;
}

export function createViewport(): Viewport {
  const areaRef = createRef<View>();
  const scrollRef = createRef<ScrollView>();
  const contentRef = createRef<View>();
  const endRef = createRef<View>();
  const paragraphs = new Map<number, RefObject<View | null>>();
  let held: { paragraph: number; gap: number; scrolledTo?: number } | undefined;

  const windowFrame = () => scrollRef.current?.getNativeScrollRef()?.getBoundingClientRect() ?? { top: 0, height: 0 };
  const contentFrame = () => contentRef.current?.getBoundingClientRect() ?? { top: 0, height: 0 };
  const scrolled = (): number => windowFrame().top - contentFrame().top;

  function inArticle({ top, bottom }: Extent): Extent {
    const origin = contentFrame().top;
    return { top: top - origin, bottom: bottom - origin };
  }
  const measure = (view?: View | null): Extent | undefined =>
    view ? inArticle(view.getBoundingClientRect()) : undefined;
  const measureParagraph = (index: number): Extent | undefined => measure(paragraphs.get(index)?.current);

  function currentPlace(): { paragraph: number; gap: number } {
    const y = scrolled();
    const gapAbove = (paragraph: number): number => (measureParagraph(paragraph)?.top ?? Infinity) - y;
    let paragraph = HEADLINE;
    while (gapAbove(paragraph + 1) <= READING_LINE) paragraph += 1;
    return { paragraph, gap: gapAbove(paragraph) };
  }

  return {
    areaRef,
    scrollRef,
    contentRef,
    endRef,
    paragraphRef(index) {
      const ref = paragraphs.get(index) ?? createRef<View>();
      paragraphs.set(index, ref);
      return ref;
    },
    holdPlace(align) {
      // A short level may not scroll as far as the held paragraph, which must outlast the visit.
      const { paragraph, gap } = held ?? currentPlace();
      held = { paragraph, gap: align === 'exact' ? gap : paragraph === HEADLINE ? Infinity : MARGIN };
      return paragraph;
    },
    restorePlace() {
      const top = held && measureParagraph(held.paragraph)?.top;
      if (!held || top === undefined) return;
      const y = Math.max(0, Math.min(top - held.gap, contentFrame().height - windowFrame().height));
      held.scrolledTo = y;
      scrollRef.current?.scrollTo({ y, animated: false });
    },
    onScroll() {
      if (held?.scrolledTo !== undefined && Math.abs(scrolled() - held.scrolledTo) > SLACK) held = undefined;
      return held === undefined;
    },
    inArticle,
    extentOf(paragraph, from, to) {
      const whole = measureParagraph(paragraph);
      const at = (share: number): number => (whole ? whole.top + (whole.bottom - whole.top) * share : 0);
      // A stretch rarely starts or ends with its line.
      return (
        whole && {
          top: Math.max(whole.top, at(from) - READING_LINE),
          bottom: Math.min(whole.bottom, at(to) + READING_LINE),
        }
      );
    },
    reveal({ top, bottom }, { covered = 0, ahead, animated }) {
      held = undefined;
      const y = scrolled();
      const frame = windowFrame();
      const height = Math.min(
        frame.height,
        (areaRef.current?.getBoundingClientRect().bottom ?? 0) - covered - frame.top,
      );
      if (top >= y && bottom + MARGIN <= y + height) return;
      const least = bottom + MARGIN - height;
      const target = Math.min(top - MARGIN, ahead ? Math.max(least, top - height / 4) : top < y ? top : least);
      scrollRef.current?.scrollTo({ y: Math.max(0, target), animated });
    },
    isAtTop: () => scrolled() <= SLACK,
    showsEnd() {
      const end = measure(endRef.current);
      return end !== undefined && end.top <= scrolled() + windowFrame().height;
    },
  };
}
