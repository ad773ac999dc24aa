import { AccessibilityInfo, Platform } from 'react-native';

/** iOS has no live regions, so what they would say is announced. */
export function announceOnIos(text: string): void {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
}
