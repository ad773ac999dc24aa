import { memo, useDeferredValue, useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { directionStyle, languageProps } from '../../../shared/app/theme/script';
import { useTheme } from '../../../shared/app/theme/theme';
import { COLUMN_WIDTH, SPACE } from '../../../shared/app/theme/tokens';
import { StoryKicker } from '../../articles/app/StoryFacts';
import { paragraphIndexes } from '../../articles/model/paragraphs';
import type { Story } from '../../articles/model/story';
import type { SentencePlace } from '../../audio/model/script';
import type { WordUse } from '../../words/model/wordUses';
import { paragraphsToFill } from '../model/reading';
import { ParagraphView, type ParagraphViewProps } from './ParagraphView';
import { SourceNote } from './SourceNote';

interface ArticleTextProps extends Omit<ParagraphViewProps, 'index' | 'tapped' | 'spokenSentence'> {
  story: Story;
  /** The paragraph at which this version opens. */
  firstParagraph: number;
  tapped?: WordUse;
  spoken: SentencePlace | null;
}

const Kicker = memo(StoryKicker);

/** The first screenful is drawn at once, and the rest when the device has a moment. */
export function ArticleText({ story, firstParagraph, tapped, spoken, ...shared }: ArticleTextProps): ReactElement {
  const { version, viewport, translated, showReadings } = shared;
  const { width, height } = useWindowDimensions();
  const { readingSizePt } = useTheme();
  const isWhole = useDeferredValue(version.id, '') === version.id;
  const areaEms = ((Math.min(width, COLUMN_WIDTH) - 2 * SPACE.page) * height) / readingSizePt ** 2;
  const count = isWhole ? version.paragraphs.length : paragraphsToFill(version, firstParagraph, areaEms);

  useLayoutEffect(() => viewport.restorePlace(), [viewport, version, translated, showReadings, isWhole]);

  return (
    <>
      <View {...languageProps(version.lang)} style={[styles.kicker, directionStyle(version.lang)]}>
        <Kicker story={story} minutes={version.readingMinutes} />
      </View>
      {paragraphIndexes(version)
        .filter((index) => index < count)
        .map((index) => (
          <ParagraphView
            {...shared}
            key={index}
            index={index}
            tapped={tapped?.paragraph === index ? tapped.tokenIndexes : undefined}
            spokenSentence={spoken?.paragraph === index ? spoken.sentence : undefined}
          />
        ))}
      {count === version.paragraphs.length && (
        <View ref={viewport.endRef} collapsable={false}>
          <SourceNote story={story} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ kicker: { marginBottom: SPACE.sm } });
