import { useRef, useState } from 'react';
import { usePlatform } from '../../hooks/useServices';

interface RowDrag {
  isDragging: boolean;
  onDragStart: (params: { fromIndex: number }) => void;
  onOrderChange: (params: { toIndex: number }) => void;
  onDragEnd: () => void;
}

/**
 * Follows a drag in a sortable list. The library resets its order when rows mount during the drag,
 * so `onDrop` receives the last index that the row was moved to, not the library's final one.
 */
export function useRowDrag<Row>(
  rows: readonly Row[],
  onDrop: (row: Row, toIndex: number) => void,
): RowDrag {
  const { playHaptic } = usePlatform();
  const [isDragging, setIsDragging] = useState(false);
  const draggedRowRef = useRef<Row>(undefined);
  const dropIndexRef = useRef(0);
  return {
    isDragging,
    onDragStart({ fromIndex }) {
      draggedRowRef.current = rows[fromIndex];
      dropIndexRef.current = fromIndex;
      setIsDragging(true);
      playHaptic();
    },
    onOrderChange({ toIndex }) {
      dropIndexRef.current = toIndex;
    },
    onDragEnd() {
      setIsDragging(false);
      if (draggedRowRef.current) {
        onDrop(draggedRowRef.current, dropIndexRef.current);
      }
    },
  };
}
