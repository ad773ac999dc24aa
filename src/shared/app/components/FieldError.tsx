import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/tokens';
import { announceOnIos } from './announce';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** What is wrong, beside the control that it concerns. */
export function FieldError({ id, text }: { id?: string; text: string }): ReactElement {
  useEffect(() => announceOnIos(text), [text]);
  return (
    <View id={id} role="alert" aria-live="assertive" style={styles.row}>
      <Icon name="alert-circle" size={17} tone="danger" />
      <AppText variant="caption" sizePt={14} tone="danger" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  text: { flexShrink: 1 },
});
