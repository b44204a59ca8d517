import { useLayoutEffect, useRef } from 'react';
import { useStoreSelector } from '../../hooks/useStore';
import type { FormSession } from '../../runner/FormSession';

export const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * Wraps the handler of Next and Submit, so that a double tap cannot skip or submit an unseen page.
 * After a page change it ignores presses until DOUBLE_TAP_INTERVAL_MS passes or an answer changes.
 */
export function useDoubleTapGuard(
  session: FormSession,
  onPress: () => void,
): () => void {
  const visitedPageCount = useStoreSelector(
    session,
    state => state.pageHistory.length,
  );
  const isIgnoringPresses = useRef(false);

  // The timer starts after the render, because a slow render delays the second tap's event.
  useLayoutEffect(() => {
    isIgnoringPresses.current = visitedPageCount > 1;
    const acceptPresses = (): void => {
      isIgnoringPresses.current = false;
    };
    const timer = setTimeout(acceptPresses, DOUBLE_TAP_INTERVAL_MS);
    const unsubscribe = session.subscribe(acceptPresses);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [session, visitedPageCount]);

  return () => {
    if (!isIgnoringPresses.current) {
      onPress();
    }
  };
}
