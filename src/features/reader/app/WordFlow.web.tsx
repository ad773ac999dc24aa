import { Fragment, useMemo, type CSSProperties, type MouseEvent, type ReactElement, type ReactNode } from 'react';
import { AppText } from '../../../shared/app/components/AppText';
import { fontFamilyFor } from '../../../shared/app/theme/script';
import { useTheme } from '../../../shared/app/theme/theme';
import type { Palette } from '../../../shared/app/theme/tokens';
import { writesSpaces, type Lang } from '../../../shared/model/languages';
import { piecesOf, type Piece } from '../model/pieces';
import { rubyParts } from '../model/ruby';
import { READING, type WordFlowProps } from './wordFlowProps';

const marksIn = (colors: Palette, lang: Lang, showReadings: boolean, isHeadline: boolean) =>
  ({
    words: { cursor: 'pointer', rubyAlign: 'center', wordBreak: writesSpaces(lang) ? undefined : 'keep-all' },
    spoken: { backgroundColor: colors.highlight, borderRadius: 3, boxDecorationBreak: 'clone' },
    // A word's box reaches into its reading, which a solid colour would hide.
    tapped: showReadings
      ? {
          backgroundColor: colors.accentWash,
          color: colors.accent,
          borderRadius: 3,
          boxShadow: `0 2px 0 ${colors.accent}`,
        }
      : {
          backgroundColor: colors.accent,
          color: colors.onAccent,
          borderRadius: 3,
          boxShadow: `0 0 0 2px ${colors.accent}`,
        },
    saved: {
      textDecoration: `underline dotted ${colors.accent} 2px`,
      textUnderlineOffset: lang === 'ar' ? '0.5em' : '0.25em',
    },
    reading: {
      color: colors.muted,
      fontFamily: fontFamilyFor(lang, 'sans'),
      fontSize: `${isHeadline ? READING.headlineSize : READING.size}em`,
      fontWeight: 400,
      paddingInline: lang === 'zh' ? '0.15em' : 0,
      userSelect: 'none',
    },
  }) satisfies Record<string, CSSProperties>;

/** Plain elements and one listener: a `Text` for each word takes several times as long to mount. */
export function WordFlow(props: WordFlowProps): ReactElement {
  const { paragraph, lang, variant, sizePt, showReadings, saved, tapped, spokenSentence, onWordPress } = props;
  const { colors } = useTheme();
  const sentences = useMemo(() => piecesOf(paragraph), [paragraph]);
  const isHeadline = variant === 'headline';
  const marks = useMemo(
    () => marksIn(colors, lang, showReadings, isHeadline),
    [colors, lang, showReadings, isHeadline],
  );

  function press(event: MouseEvent): void {
    const word = (event.target as Element).closest<HTMLElement>('[data-word]');
    if (!word) return;
    event.stopPropagation();
    onWordPress(Number(word.dataset.word), word.getBoundingClientRect());
  }

  const withReading = ({ word, token }: Piece): ReactNode =>
    rubyParts(lang, word, token.reading).map(({ base, reading }, at) =>
      reading ? (
        <ruby key={at}>
          {base}
          <rt aria-hidden style={marks.reading}>
            {reading}
          </rt>
        </ruby>
      ) : (
        base
      ),
    );

  const draw = (piece: Piece): ReactElement => (
    <Fragment key={piece.index}>
      {piece.before}
      <span
        data-word={piece.index}
        style={tapped?.includes(piece.index) ? marks.tapped : saved.has(piece.token.lemma) ? marks.saved : undefined}
      >
        {showReadings ? withReading(piece) : piece.word}
      </span>
      {piece.after}
      {/* Lines break between words only, as they do where there are spaces. */}
      {!writesSpaces(lang) && <wbr />}
    </Fragment>
  );

  return (
    <AppText
      lang={lang}
      variant={variant}
      sizePt={sizePt}
      heading={isHeadline ? 1 : undefined}
      style={showReadings && { lineHeight: Math.round(sizePt * (isHeadline ? 1.8 : 2.3)) }}
    >
      <span onClick={press} style={marks.words}>
        {sentences.map((pieces, sentence) => (
          <span
            key={sentence}
            aria-current={sentence === spokenSentence || undefined}
            style={sentence === spokenSentence ? marks.spoken : undefined}
          >
            {pieces.map(draw)}
          </span>
        ))}
      </span>
    </AppText>
  );
}
