import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

/** Calls `stop` when the component goes, when another screen covers it, and when `stop` itself is replaced. */
export function useStopOnLeaving(stop: () => void): void {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    const stopListening = navigation?.addListener('blur', stop);
    return () => {
      stopListening?.();
      stop();
    };
  }, [navigation, stop]);
}
