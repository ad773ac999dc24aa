import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/app/components/AppText';
import { useI18n } from '../../../shared/app/i18n/i18n';
import { partOfSpeechNames } from '../../../shared/app/i18n/messages/partsOfSpeech';
import { useTheme } from '../../../shared/app/theme/theme';
import { SPACE } from '../../../shared/app/theme/tokens';
import type { Card } from '../model/card';

/** A longer word is set smaller, so that it stays on one line of a small phone. */
const LONG_WORD_LENGTH = 12;

export function CardWord({ card, centred }: { card: Card; centred?: boolean }): ReactElement {
  const scale = card.lemma.length > LONG_WORD_LENGTH ? 1.3 : 1.9;
  const sizePt = Math.round(useTheme().readingSizePt * scale);
  return (
    <AppText heading={2} variant="headline" sizePt={sizePt} lang={card.lang} centred={centred}>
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
          {t(partOfSpeechNames[card.pos])}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grammar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.md },
  centred: { justifyContent: 'center' },
});
