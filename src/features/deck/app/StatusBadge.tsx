import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../shared/app/components/AppText';
import { useI18n } from '../../../shared/app/i18n/i18n';
import { cardStatusNames } from '../../../shared/app/i18n/messages/cardStatuses';
import { themedStyles } from '../../../shared/app/theme/theme';
import { SPACE } from '../../../shared/app/theme/tokens';
import { CARD_STATUSES, type CardStatus } from '../model/cardSchedule';

/** A status by name, after three rising bars that fill as the word is learnt. */
export const StatusBadge = memo(function StatusBadge(props: { status: CardStatus; sizePt?: number }): ReactElement {
  const styles = useStyles();
  const { t } = useI18n();
  const filledBars = CARD_STATUSES.indexOf(props.status);
  return (
    <View style={styles.badge}>
      {[styles.low, styles.middle, styles.high].map((height, bar) => (
        <View key={bar} style={[styles.bar, height, bar < filledBars && styles.filled]} />
      ))}
      <AppText variant="caption" sizePt={props.sizePt} tone="muted" style={styles.name}>
        {t(cardStatusNames[props.status])}
      </AppText>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  badge: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  bar: { width: 3, borderRadius: 1, backgroundColor: colors.rule },
  low: { height: 6, marginTop: 6 },
  middle: { height: 9, marginTop: 3 },
  high: { height: 12 },
  filled: { backgroundColor: colors.accent },
  name: { marginStart: SPACE.xs },
}));
