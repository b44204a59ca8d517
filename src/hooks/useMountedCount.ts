import { useEffect, useState } from 'react';

// One batch fills a phone's screen.
const BATCH_SIZE = 10;
// Leaves the JavaScript thread free for touches between two batches.
const BATCH_INTERVAL_MS = 100;

/** Returns how many of `totalCount` rows to mount. It grows in batches, so a long list opens at once. */
export function useMountedCount(totalCount: number, isPaused: boolean): number {
  const [maxCount, setMaxCount] = useState(BATCH_SIZE);
  // Once every row is mounted, a row that is added must not unmount the last one.
  if (maxCount >= totalCount && maxCount < totalCount + BATCH_SIZE) {
    setMaxCount(totalCount + BATCH_SIZE);
  }

  useEffect(() => {
    if (isPaused || maxCount >= totalCount) {
      return undefined;
    }
    const timer = setTimeout(
      () => setMaxCount(maxCount + BATCH_SIZE),
      BATCH_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [isPaused, maxCount, totalCount]);

  return Math.min(maxCount, totalCount);
}
