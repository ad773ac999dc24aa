import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../shared/app/components/AppText';
import { Icon } from '../../../../shared/app/components/Icon';
import { Touchable } from '../../../../shared/app/components/Touchable';
import { themedStyles } from '../../../../shared/app/theme/theme';
import { SPACE } from '../../../../shared/app/theme/tokens';

interface SettingRowProps {
  label: string;
  /** A control at the end of the label's line. */
  control?: ReactNode;
  /** What goes under it. */
  children?: ReactNode;
}

export function SettingRow({ label, control, children }: SettingRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <AppText style={styles.label}>{label}</AppText>
        {control}
      </View>
      {children}
    </View>
  );
}

/** Shows a setting's value, and opens the place to change it. */
export function SettingLink(props: { label: string; value: string; onPress: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={props.onPress} style={[styles.row, styles.line]}>
      <AppText style={styles.label}>{props.label}</AppText>
      <AppText variant="label" tone="accent">
        {props.value}
      </AppText>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { gap: SPACE.sm, paddingVertical: SPACE.lg, borderBottomWidth: 1, borderBottomColor: colors.rule },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  label: { flex: 1 },
}));
