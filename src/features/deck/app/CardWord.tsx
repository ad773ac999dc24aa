import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../shared/app/components/AppText';
import { useI18n } from '../../../shared/app/i18n/i18n';
import { partOfSpeechName } from '../../../shared/app/i18n/partOfSpeechName';
import { useTheme } from '../../../shared/app/theme/theme';
import { COLUMN_WIDTH, SPACE } from '../../../shared/app/theme/tokens';
import { writesSpaces } from '../../../shared/model/languages';
import type { Card } from '../model/card';

const SCALE = 1.9;
const MARGINS = 88;
const LETTER_WIDTH_EM = 0.58;

/** As large as it can be without breaking in the middle, but never below the chosen text size. */
export function CardWord({ card, centred }: { card: Card; centred?: boolean }): ReactElement {
  const { readingSizePt } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const letters = Math.max(...card.lemma.split(' ').map(({ length }) => length));
  const widthEm = letters * (writesSpaces(card.lang) ? LETTER_WIDTH_EM : 1) * fontScale;
  const fittingPt = Math.max(readingSizePt, (Math.min(width, COLUMN_WIDTH) - MARGINS) / widthEm);
  const sizePt = Math.floor(Math.min(readingSizePt * SCALE, fittingPt));
  return (
    <AppText heading={2} variant="headline" sizePt={sizePt} lang={card.lang} centred={centred} style={styles.word}>
      {card.lemma}
    </AppText>
  );
}

/** Its reading and its part of speech, where it has them. */
export function CardGrammar({ card, centred }: { card: Card; centred?: boolean }): ReactElement {
  const { t } = useI18n();
  return (
    <View style={[styles.grammar, centred && styles.centred]}>
      {card.reading && card.reading !== card.lemma ? (
        <AppText variant="reading" tone="muted" lang={card.lang}>
          {card.reading}
        </AppText>
      ) : null}
      {card.pos && (
        <AppText variant="kicker" tone="muted">
          {t(partOfSpeechName(card.pos, card.lang))}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  word: { maxWidth: '100%' },
  grammar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.md },
  centred: { justifyContent: 'center' },
});
