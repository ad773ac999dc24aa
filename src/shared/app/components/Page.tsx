import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles } from '../theme/theme';
import { SPACE } from '../theme/tokens';

interface PageProps {
  /** Stays in view under the page, and above the keyboard. */
  footer?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A screen's scrolling body, which makes room for the keyboard. */
export function Page({ footer, style, children }: PageProps): ReactElement {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      <ScrollView
        // Lets a keyboard scroll a page that holds no control.
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, style]}
      >
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1 },
  content: { flexGrow: 1, gap: SPACE.xl, padding: SPACE.page },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.page,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
}));
