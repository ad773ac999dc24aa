import { useEffect, useState } from 'react';
import type * as bars from './ReviewBars';

/**
 * The chart library is large, so it is loaded when first needed. Not through `lazy`, as React holds back for 300 ms
 * whatever has suspended.
 */
export function useReviewBars(): typeof bars.ReviewBars | undefined {
  const [loaded, setLoaded] = useState<typeof bars>();
  useEffect(() => {
    // If it cannot be fetched, the figures around it still show.
    import('./ReviewBars').then(setLoaded, () => undefined);
  }, []);
  return loaded?.ReviewBars;
}
