import { useId, type KeyboardEvent, type ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '../theme/tokens';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** It may appear under a finger that has just tapped something else, so the second half of a double tap is ignored. */
  deliberate?: boolean;
}

const DOUBLE_TAP_MS = 300;
const DOUBLE_TAP_DISTANCE = 16;

let lastTap = { control: '', x: 0, y: 0, atMs: -Infinity };

/** A press by keyboard or screen reader has no place. */
const repeatsLastTap = ({ control, x, y, atMs }: typeof lastTap): boolean =>
  control !== lastTap.control &&
  x > 0 &&
  atMs - lastTap.atMs < DOUBLE_TAP_MS &&
  Math.hypot(x - lastTap.x, y - lastTap.y) < DOUBLE_TAP_DISTANCE;

/** In a browser the space bar presses only buttons by itself. */
function clickOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ') return;
  event.preventDefault();
  event.currentTarget.click();
}

/** Anything that can be tapped: large enough for a thumb, and visibly pressed. */
export function Touchable({ style, deliberate, onPress, ...props }: TouchableProps): ReactElement {
  const control = useId();
  function press(event: GestureResponderEvent): void {
    const tap = { control, x: event.nativeEvent.pageX, y: event.nativeEvent.pageY, atMs: event.timeStamp };
    if (deliberate && repeatsLastTap(tap)) return;
    lastTap = tap;
    onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      {...(Platform.OS === 'web' && props.role === 'radio' && !props.disabled && { onKeyDown: clickOnSpace })}
      {...props}
      onPress={onPress && press}
      style={({ pressed }) => [styles.target, style, (pressed || props.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  dimmed: { opacity: 0.55 },
});
