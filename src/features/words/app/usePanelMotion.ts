import { useEffect, useMemo, useState } from 'react';
import {
  Animated,
  Easing,
  PanResponder,
  Platform,
  StyleSheet,
  type GestureResponderHandlers,
  type ViewStyle,
} from 'react-native';
import { MOTION_MS } from '../../../shared/app/theme/tokens';
import { useReducedMotion } from '../../../shared/app/theme/useReducedMotion';

const RISE = 32;
const DRAG_TO_CLOSE = 64;
/** There `Animated` redraws through React on every frame, so the entrance is left to CSS. */
const IN_BROWSER = Platform.OS === 'web';

const { entrance } = StyleSheet.create({
  entrance: (IN_BROWSER
    ? {
        animationKeyframes: [{ from: { transform: `translateY(${RISE}px)` } }],
        animationDuration: `${MOTION_MS}ms`,
        animationTimingFunction: 'ease-out',
      }
    : {}) as ViewStyle,
});

interface PanelMotion {
  style: Animated.WithAnimatedArray<Animated.WithAnimatedValue<ViewStyle> | false>;
  /** For the part by which the panel is dragged. */
  handlers: GestureResponderHandlers;
}

/** A panel rises into place, and can be dragged down to close. */
export function usePanelMotion(onClose: () => void): PanelMotion {
  const still = useReducedMotion();
  const [drop] = useState(() => new Animated.Value(still || IN_BROWSER ? 0 : RISE));
  const { rise, handlers } = useMemo(() => {
    const timing = { toValue: 0, duration: still ? 0 : MOTION_MS, easing: Easing.out(Easing.cubic) };
    const rise = (): void => Animated.timing(drop, { ...timing, useNativeDriver: !IN_BROWSER }).start();
    const { panHandlers } = PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_event, { dy }) => drop.setValue(Math.max(0, dy)),
      onPanResponderRelease: (_event, { dy }) => (dy > DRAG_TO_CLOSE ? onClose() : rise()),
      onPanResponderTerminate: rise,
    });
    return { rise, handlers: panHandlers };
  }, [drop, still, onClose]);
  useEffect(() => (IN_BROWSER ? undefined : rise()), [rise]);
  return { style: [!still && entrance, { transform: [{ translateY: drop }] }], handlers };
}
