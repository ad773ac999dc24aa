import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's back button a step to take outside the navigator. Null leaves it to the system. */
export function useBackButton(onBack: (() => void) | null): void {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
