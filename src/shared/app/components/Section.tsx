import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme/theme';
import { SPACE } from '../theme/tokens';
import { AppText } from './AppText';

/** A part of a page, under a kicker and a rule. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <AppText heading={2} variant="kicker" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  title: { paddingBottom: SPACE.sm, borderBottomWidth: 1, borderBottomColor: colors.ink },
}));
