import { useRef, useState } from 'react';
import { usePlatform } from '../../hooks/useServices';

interface RowDrag {
  isDragging: boolean;
  onDragStart: () => void;
  onOrderChange: (params: { toIndex: number }) => void;
  onDragEnd: (params: { key: string }) => void;
  onActiveItemDropped: () => void;
}

/**
 * Tracks a drag in a sortable list. The library resets its order when rows mount during the drag,
 * so `onDrop` receives the last index that the row was moved to, not the library's final one.
 */
export function useRowDrag(
  onDrop: (elementKey: string, toIndex: number) => void,
): RowDrag {
  const { playHaptic } = usePlatform();
  const [isDragging, setIsDragging] = useState(false);
  const dropIndexRef = useRef<number | null>(null);
  return {
    isDragging,
    // The library defers this callback, so it can follow onOrderChange and onDragEnd.
    onDragStart() {
      setIsDragging(true);
      playHaptic();
    },
    onOrderChange({ toIndex }) {
      dropIndexRef.current = toIndex;
    },
    onDragEnd({ key }) {
      const dropIndex = dropIndexRef.current;
      dropIndexRef.current = null;
      if (dropIndex !== null) {
        onDrop(key, dropIndex);
      }
    },
    onActiveItemDropped() {
      setIsDragging(false);
    },
  };
}
