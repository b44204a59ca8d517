import { useEffect, useState } from 'react';

/** The rows after these mount only when the user scrolls toward them. */
export const EAGER_ROW_COUNT = 50;
// One batch fills a phone's screen.
const MIN_BATCH_SIZE = 6;
// Each batch lays out every mounted row again. Proportional batches keep the total work linear.
const BATCH_GROWTH_RATIO = 1 / 8;
// Leaves the JavaScript thread free for touches between two batches.
const BATCH_INTERVAL_MS = 50;

interface ListState {
  /** During a drag, only the rows that it approaches are mounted. */
  isDragging: boolean;
  /** The last mounted row is on screen or close to it. */
  isNearEnd: boolean;
}

/** Returns how many of `totalCount` rows to mount. It grows in batches, so a long list opens at once. */
export function useMountedCount(
  totalCount: number,
  { isDragging, isNearEnd }: ListState,
): number {
  const [maxCount, setMaxCount] = useState(MIN_BATCH_SIZE);
  const isComplete = maxCount >= totalCount;
  // A row that is added to a complete list must not unmount the last one.
  if (isComplete && maxCount < totalCount + MIN_BATCH_SIZE) {
    setMaxCount(totalCount + MIN_BATCH_SIZE);
  }
  const isGrowing =
    !isComplete && (isNearEnd || (!isDragging && maxCount < EAGER_ROW_COUNT));

  useEffect(() => {
    if (!isGrowing) {
      return undefined;
    }
    const batchSize = Math.max(
      MIN_BATCH_SIZE,
      Math.floor(maxCount * BATCH_GROWTH_RATIO),
    );
    const timer = setTimeout(
      () => setMaxCount(maxCount + batchSize),
      BATCH_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [isGrowing, maxCount]);

  return Math.min(maxCount, totalCount);
}
