import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { AppText } from '../../../shared/app/components/AppText';
import { themedStyles } from '../../../shared/app/theme/theme';
import { sentenceParts, type CardSentence } from '../model/cloze';

/** The sentence that a card came from, with its word picked out. */
export function MarkedSentence({ card, centred }: { card: CardSentence; centred?: boolean }): ReactElement | null {
  const styles = useStyles();
  if (card.contextSentence === '') return null;
  return (
    <AppText variant="reading" lang={card.lang} centred={centred}>
      {sentenceParts(card).map(({ text, isWord }, index) =>
        isWord ? (
          <Text key={index} style={styles.word}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

const useStyles = themedStyles((colors) => ({
  word: { color: colors.accent, backgroundColor: colors.accentWash, borderRadius: 3 },
}));
