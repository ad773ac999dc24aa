import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../theme/theme';

interface ScreenProps {
  /** The tab bar already keeps a tab's screen clear of the home bar. */
  inTabs?: boolean;
  children: ReactNode;
}

/** A page, clear of the status bar, the notch and the home bar. */
export function Screen({ inTabs, children }: ScreenProps): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const insets = { paddingTop: top, paddingBottom: inTabs ? 0 : bottom, paddingHorizontal: Math.max(left, right) };
  return <View style={[useStyles().screen, insets]}>{children}</View>;
}

const useStyles = themedStyles((colors) => ({ screen: { flex: 1, backgroundColor: colors.paper } }));
