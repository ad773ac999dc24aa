import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';

/** The arrow and page keys scroll only what holds the focus, which the covered screen has lost. */
export function useKeyboardScrolling(content: RefObject<View | null>): void {
  useEffect(() => {
    const listening = new AbortController();
    function takeFocus({ target, key }: KeyboardEvent): void {
      if (target !== document.body || key === 'Tab') return;
      (content.current as HTMLElement | null)?.focus({ preventScroll: true });
    }
    document.addEventListener('keydown', takeFocus, { signal: listening.signal });
    return () => listening.abort();
  }, [content]);
}
