import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

// The two heights are rounded to device pixels separately.
const ROUNDING_TOLERANCE = 1;

interface ScrollOverflow {
  isOverflowing: boolean;
  /** Spread these on the scroll view. */
  measurementProps: Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'>;
}

/** Measures whether a scroll view's content is taller than its viewport. */
export function useScrollOverflow(): ScrollOverflow {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  return {
    isOverflowing: contentHeight > viewportHeight + ROUNDING_TOLERANCE,
    measurementProps: {
      onLayout: event => setViewportHeight(event.nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
    },
  };
}
