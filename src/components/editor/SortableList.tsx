import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef, type AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { useMountedCount } from '../../hooks/useMountedCount';
import { usePlatform } from '../../hooks/useServices';
import { MIN_TOUCH_TARGET, spacing } from '../../theme';
import { Icon, Skeleton, useMotionDurationMs } from '../ui';

export type ScrollRef = AnimatedRef<KeyboardAwareScrollViewRef>;

/** Returns the ref for the ScrollColumn that a SortableList scrolls during a drag. */
export function useScrollRef(): ScrollRef {
  return useAnimatedRef<KeyboardAwareScrollViewRef>();
}

interface Props<Row> {
  rows: readonly Row[];
  getKey: (row: Row) => string;
  /** Each row contains one DragHandle. */
  renderRow: (row: Row, index: number) => ReactNode;
  onMove: (key: string, toIndex: number) => void;
  scrollRef: ScrollRef;
}

/** Rows that are reordered by dragging. They are not virtualized, so they mount in batches. */
export function SortableList<Row>({
  rows,
  getKey,
  renderRow,
  onMove,
  scrollRef,
}: Props<Row>): ReactNode {
  const { playHaptic } = usePlatform();
  const durationMs = useMotionDurationMs();
  const [isDragging, setIsDragging] = useState(false);
  const mountedCount = useMountedCount(rows.length, isDragging);
  const mountedRows = useMemo(
    () => rows.slice(0, mountedCount),
    [rows, mountedCount],
  );
  if (rows.length === 0) {
    return null;
  }

  return (
    <>
      <Sortable.Grid
        data={mountedRows}
        keyExtractor={getKey}
        renderItem={({ item, index }) => renderRow(item, index)}
        rowGap={spacing.sm}
        scrollableRef={scrollRef}
        customHandle
        dragActivationDelay={0}
        dragActivationFailOffset={MIN_TOUCH_TARGET}
        enableActiveItemSnap={false}
        reorderTriggerOrigin="touch"
        overDrag="vertical"
        activeItemScale={1.02}
        inactiveItemOpacity={0.6}
        activationAnimationDuration={durationMs}
        dropAnimationDuration={durationMs}
        itemEntering={null}
        itemExiting={null}
        itemsLayoutTransitionMode="reorder"
        onDragStart={() => {
          setIsDragging(true);
          playHaptic();
        }}
        onDragEnd={({ key, toIndex }) => {
          setIsDragging(false);
          onMove(key, toIndex);
        }}
      />
      {mountedCount < rows.length && <Skeleton cardCount={1} />}
    </>
  );
}

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface HandleProps {
  /** The name of the row. */
  label: string;
  /** Serves the screen reader's actions, with -1 or 1. */
  onMoveBy: (offset: number) => void;
  isDisabled?: boolean;
}

export function DragHandle({
  label,
  onMoveBy,
  isDisabled,
}: HandleProps): ReactNode {
  return (
    <Sortable.Handle mode={isDisabled ? 'non-draggable' : 'draggable'}>
      <View
        accessible
        role="button"
        aria-label={`Reorder ${label}`}
        aria-disabled={isDisabled}
        accessibilityActions={isDisabled ? [] : MOVE_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onMoveBy(nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        style={styles.handle}
      >
        <Icon
          icon={GripVertical}
          size={18}
          color={isDisabled ? 'switchTrack' : 'mutedForeground'}
        />
      </View>
    </Sortable.Handle>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
