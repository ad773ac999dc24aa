import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles } from '../theme/theme';
import { RADIUS, SPACE } from '../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChoiceProps {
  chosen: boolean;
  onChoose: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One option of a radio group, with room for a few lines. */
export function Choice({ chosen, onChoose, style, children }: ChoiceProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      onPress={onChoose}
      style={[styles.choice, chosen && styles.chosen, style]}
    >
      <View style={styles.lines}>{children}</View>
      <View style={styles.mark}>{chosen && <Icon name="checkmark" size={18} tone="accent" />}</View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACE.md,
    paddingEnd: SPACE.sm,
    paddingVertical: SPACE.md,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: RADIUS.control,
    backgroundColor: colors.raised,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  lines: { flex: 1, alignItems: 'flex-start', gap: 2 },
  mark: { width: 18 },
}));
