import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { AppText } from '../../../shared/app/components/AppText';
import { themedStyles } from '../../../shared/app/theme/theme';
import { blankedParts, sentenceParts, type CardSentence } from '../model/cloze';

interface MarkedSentenceProps {
  card: CardSentence;
  blanked?: boolean;
  centred?: boolean;
}

/** The sentence that a card came from, with its word picked out or left blank. */
export function MarkedSentence({ card, blanked, centred }: MarkedSentenceProps): ReactElement | null {
  const styles = useStyles();
  if (card.contextSentence === '') return null;
  return (
    <AppText variant="reading" lang={card.lang} centred={centred}>
      {(blanked ? blankedParts(card) : sentenceParts(card)).map(({ text, isWord }, index) =>
        isWord ? (
          <Text key={index} style={[styles.word, blanked && styles.blank]}>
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
  // Closes the gaps between the underscores.
  blank: { letterSpacing: -1.5 },
}));
