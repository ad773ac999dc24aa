import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  TextInput,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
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
  const scroller = useRef<ScrollView>(null);
  const scrolled = useRef(0);

  /** When the keyboard shrinks the page, Android and browsers do this by themselves. */
  function showFocusedField(): void {
    const field = TextInput.State.currentlyFocusedInput()?.getBoundingClientRect();
    const page = scroller.current?.getNativeScrollRef()?.getBoundingClientRect();
    const hidden = field && page ? field.bottom + SPACE.lg - page.bottom : 0;
    if (hidden > 0) scroller.current?.scrollTo({ y: scrolled.current + hidden });
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      <ScrollView
        ref={scroller}
        {...(Platform.OS === 'ios' && {
          onLayout: showFocusedField,
          onScroll: ({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y),
        })}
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
