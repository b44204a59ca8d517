import { useLayoutEffect, useRef } from 'react';
import { findItem } from '../../editor/edits';
import { isLocalItemId } from '../../forms/itemDefaults';
import type { Item } from '../../forms/types';
import { EAGER_ROW_COUNT } from '../../hooks/useMountedCount';
import { useServices } from '../../hooks/useServices';
import type { ScrollRef } from './SortableList';

// A new card is mounted, measured and positioned over several frames.
const MAX_LAYOUT_DURATION_MS = 2_000;

/**
 * Returns an `onContentSizeChange` handler that scrolls to an item that the user adds at the end.
 * The end of a long form may not be mounted, so a toast confirms the addition there.
 */
export function useRevealAppendedItem(
  scrollRef: ScrollRef,
  items: readonly Item[],
): () => void {
  const { toasts } = useServices();
  const previousItemsRef = useRef(items);
  const appendTimeMsRef = useRef(0);

  useLayoutEffect(() => {
    const itemId = items.at(-1)?.itemId ?? '';
    if (isLocalItemId(itemId) && !findItem(previousItemsRef.current, itemId)) {
      appendTimeMsRef.current = Date.now();
      if (items.length > EAGER_ROW_COUNT) {
        toasts.showToast({ message: 'Added at the end of the form' });
      }
    }
    previousItemsRef.current = items;
  }, [items, toasts]);

  return () => {
    if (Date.now() - appendTimeMsRef.current < MAX_LAYOUT_DURATION_MS) {
      scrollRef.current?.scrollToEnd({ animated: false });
    }
  };
}
