import { startTransition, useEffect, useState } from 'react';

/**
 * `value`, once a frame has been drawn since it changed; until then what it was before, at first `initial`.
 * `useDeferredValue` would start its work before that frame, and hold it up.
 */
export function useAfterPaint<Value>(value: Value, initial: Value): Value {
  const [painted, setPainted] = useState(initial);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => startTransition(() => setPainted(value)));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [value]);
  return painted;
}
