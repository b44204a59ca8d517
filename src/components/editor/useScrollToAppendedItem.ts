import { useEffect, useRef } from 'react';
import type { ScrollViewProps } from 'react-native';
import { findItem } from '../../editor/edits';
import { isLocalItemId } from '../../forms/itemDefaults';
import type { Item } from '../../forms/types';
import type { ScrollRef } from './SortableList';

/**
 * Returns scroll view props that reveal an item that the user adds at the end. Cards mount and are
 * measured over several frames, so the view follows the end until the user touches it.
 */
export function useScrollToAppendedItem(
  scrollRef: ScrollRef,
  items: readonly Item[],
): Pick<ScrollViewProps, 'onContentSizeChange' | 'onTouchStart'> {
  const previousItemsRef = useRef(items);
  const isFollowingEndRef = useRef(false);

  useEffect(() => {
    const lastItemId = items.at(-1)?.itemId ?? '';
    isFollowingEndRef.current ||=
      isLocalItemId(lastItemId) &&
      !findItem(previousItemsRef.current, lastItemId);
    previousItemsRef.current = items;
  }, [items]);

  return {
    onContentSizeChange() {
      if (isFollowingEndRef.current) {
        scrollRef.current?.scrollToEnd({ animated: false });
      }
    },
    onTouchStart() {
      isFollowingEndRef.current = false;
    },
  };
}
