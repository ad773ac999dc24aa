import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { CrashBoundary } from '../../shared/app/components/CrashBoundary';

function ScreenLayout({ children }: { children: ReactNode }): ReactElement {
  const navigation = useNavigation();
  // A browser would let the keyboard reach the controls of a covered screen.
  const inert = !useIsFocused() && Platform.OS === 'web';
  return (
    <View style={styles.screen} {...(inert && { inert })}>
      <CrashBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>{children}</CrashBoundary>
    </View>
  );
}

/** What surrounds every screen of both navigators. */
export const screenLayout = ({ children }: { children: ReactNode }): ReactElement => (
  <ScreenLayout>{children}</ScreenLayout>
);

const styles = StyleSheet.create({ screen: { flex: 1 } });
