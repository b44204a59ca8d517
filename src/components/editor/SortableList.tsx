import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import {
  useAnimatedReaction,
  useAnimatedRef,
  useScrollOffset,
  useSharedValue,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { scheduleOnRN } from 'react-native-worklets';
import { useMountedCount } from '../../hooks/useMountedCount';
import { usePlatform } from '../../hooks/useServices';
import { MIN_TOUCH_TARGET, spacing } from '../../theme';
import { Icon, Skeleton, useMotionDurationMs } from '../ui';

// How far ahead of the scroll offset rows are mounted, in window heights.
const LOOKAHEAD_WINDOW_COUNT = 4;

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
  const listHeight = useSharedValue(0);
  const isNearEnd = useIsNearEnd(scrollRef, listHeight);
  const mountedCount = useMountedCount(rows.length, { isDragging, isNearEnd });
  const mountedRows = useMemo(
    () => rows.slice(0, mountedCount),
    [rows, mountedCount],
  );
  if (rows.length === 0) {
    return null;
  }

  return (
    <View
      onLayout={({ nativeEvent }) => listHeight.set(nativeEvent.layout.height)}
      style={styles.list}
    >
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
    </View>
  );
}

function useIsNearEnd(
  scrollRef: ScrollRef,
  listHeight: SharedValue<number>,
): boolean {
  const lookaheadHeight = useWindowDimensions().height * LOOKAHEAD_WINDOW_COUNT;
  const scrollOffset = useScrollOffset(scrollRef);
  const [isNearEnd, setIsNearEnd] = useState(false);
  useAnimatedReaction(
    () => scrollOffset.value + lookaheadHeight > listHeight.value,
    (isNear, wasNear) => {
      if (isNear !== wasNear) {
        scheduleOnRN(setIsNearEnd, isNear);
      }
    },
  );
  return isNearEnd;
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
  list: { gap: spacing.sm },
  handle: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
