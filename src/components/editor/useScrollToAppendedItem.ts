import { useLayoutEffect, useRef } from 'react';
import { findItem } from '../../editor/edits';
import { isLocalItemId } from '../../forms/itemDefaults';
import type { Item } from '../../forms/types';
import type { ScrollRef } from './SortableList';

// A new card is mounted, measured and positioned over several frames.
const MAX_LAYOUT_DURATION_MS = 1_000;

/** Returns an `onContentSizeChange` handler that reveals an item that the user adds at the end. */
export function useScrollToAppendedItem(
  scrollRef: ScrollRef,
  items: readonly Item[],
): () => void {
  const previousItemsRef = useRef(items);
  const appendTimeMsRef = useRef(0);

  useLayoutEffect(() => {
    const itemId = items.at(-1)?.itemId ?? '';
    if (isLocalItemId(itemId) && !findItem(previousItemsRef.current, itemId)) {
      appendTimeMsRef.current = Date.now();
    }
    previousItemsRef.current = items;
  }, [items]);

  return () => {
    if (Date.now() - appendTimeMsRef.current < MAX_LAYOUT_DURATION_MS) {
      scrollRef.current?.scrollToEnd({ animated: false });
    }
  };
}
