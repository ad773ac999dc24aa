import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Easing, PanResponder, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../shared/app/components/IconButton';
import { useI18n } from '../../../shared/app/i18n/i18n';
import { commonMessages } from '../../../shared/app/i18n/messages/common';
import { themedStyles } from '../../../shared/app/theme/theme';
import { MOTION_MS, RADIUS, SPACE } from '../../../shared/app/theme/tokens';
import { useReducedMotion } from '../../../shared/app/theme/useReducedMotion';
import { usePanelFocus } from './usePanelFocus';

/** The most of the reading area that a panel covers. */
export const PANEL_SHARE = 0.68;
const RISE = 32;
const DRAG_TO_CLOSE = 64;

export interface PanelEvents {
  onClose: () => void;
  onHeight?: (height: number) => void;
}

interface BottomPanelProps extends PanelEvents {
  label: string;
  title: ReactNode;
  /** Beside the title. */
  action?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet with no scrim: the text above it stays alive, so the next word is one tap away. */
export function BottomPanel({
  label,
  title,
  action,
  footer,
  onClose,
  onHeight,
  children,
}: BottomPanelProps): ReactElement {
  const styles = useStyles();
  const { t } = useI18n();
  const { bottom } = useSafeAreaInsets();
  const still = useReducedMotion();
  const titleRef = useRef<View>(null);
  usePanelFocus(titleRef, useIsFocused() ? onClose : null);

  const [drop] = useState(() => new Animated.Value(still ? 0 : RISE));
  const { rise, drag } = useMemo(() => {
    const timing = { toValue: 0, duration: still ? 0 : MOTION_MS, easing: Easing.out(Easing.cubic) };
    const rise = (): void => Animated.timing(drop, { ...timing, useNativeDriver: Platform.OS !== 'web' }).start();
    const drag = PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_event, { dy }) => drop.setValue(Math.max(0, dy)),
      onPanResponderRelease: (_event, { dy }) => (dy > DRAG_TO_CLOSE ? onClose() : rise()),
      onPanResponderTerminate: rise,
    });
    return { rise, drag };
  }, [drop, still, onClose]);
  useEffect(rise, [rise]);

  return (
    <Animated.View
      role="dialog"
      aria-label={label}
      onAccessibilityEscape={onClose}
      onLayout={({ nativeEvent }) => onHeight?.(nativeEvent.layout.height - bottom)}
      style={[styles.panel, { bottom: -bottom, paddingBottom: bottom + SPACE.md, transform: [{ translateY: drop }] }]}
    >
      <View style={styles.head} {...drag.panHandlers}>
        <View style={styles.grabber} />
        <View ref={titleRef} accessible tabIndex={Platform.OS === 'web' ? -1 : undefined} style={styles.title}>
          {title}
        </View>
        {action}
        <IconButton icon="close" tone="muted" label={t(commonMessages.close)} onPress={onClose} />
      </View>
      <ScrollView
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.body}
      >
        {children}
      </ScrollView>
      {footer}
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: {
    position: 'absolute',
    start: 0,
    end: 0,
    maxHeight: `${PANEL_SHARE * 100}%`,
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
    borderTopWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.raised,
    boxShadow: `0 -6px 24px -10px ${colors.scrim}`,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingTop: SPACE.lg,
    paddingStart: SPACE.page,
    paddingEnd: SPACE.sm,
    userSelect: 'none',
  },
  grabber: {
    position: 'absolute',
    top: 6,
    start: '50%',
    marginStart: -18,
    width: 36,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.rule,
  },
  title: { flex: 1, alignSelf: 'center', alignItems: 'flex-start', outlineWidth: 0 },
  body: { paddingHorizontal: SPACE.page, paddingVertical: SPACE.md, gap: SPACE.md },
}));
