import { Children, isValidElement, useState, type ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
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
import { contentColumn, MIN_TOUCH_TARGET, spacing } from '../../theme';
import { Skeleton, useMotionDurationMs } from '../ui';
import { useRowDrag } from './useRowDrag';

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
  const durationMs = useMotionDurationMs();
  const windowWidth = useWindowDimensions().width;
  const [width, setWidth] = useState(() => estimateListWidth(windowWidth));
  const { isDragging, ...dragCallbacks } = useRowDrag(handleDrop);
  const listHeight = useSharedValue(0);
  const isNearEnd = useIsNearEnd(scrollRef, listHeight);
  const mountedCount = useMountedCount(rows.length, { isDragging, isNearEnd });
  if (rows.length === 0) {
    return null;
  }

  const rowElements = rows.slice(0, mountedCount).map((row, index) => (
    <View key={getKey(row)} style={{ width }}>
      {renderRow(row, index)}
    </View>
  ));

  function handleDrop(elementKey: string, toIndex: number): void {
    const row = rows[findElementIndex(rowElements, elementKey)];
    if (row) {
      onMove(getKey(row), toIndex);
    }
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A list on a hidden screen has no size.
    if (layout.width > 0) {
      setWidth(layout.width);
      listHeight.set(layout.height);
    }
  }

  return (
    <View onLayout={handleLayout} style={styles.list}>
      {/* Sortable.Grid restyles every mounted row for each new one, which takes quadratic time. */}
      <Sortable.Flex
        flexDirection="column"
        flexWrap="nowrap"
        gap={spacing.sm}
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
        {...dragCallbacks}
      >
        {rowElements}
      </Sortable.Flex>
      {mountedCount < rows.length && <Skeleton cardCount={1} />}
    </View>
  );
}

/** Sortable.Flex reports `elementKey` with the prefix that Children.toArray adds. */
function findElementIndex(elements: ReactNode, elementKey: string): number {
  return Children.toArray(elements).findIndex(
    element => isValidElement(element) && element.key === elementKey,
  );
}

/** The width of a ScrollColumn's content, which serves until the list is measured. */
function estimateListWidth(windowWidth: number): number {
  const { maxWidth, paddingHorizontal } = contentColumn;
  return Math.min(windowWidth, maxWidth) - 2 * paddingHorizontal;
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

const styles = StyleSheet.create({ list: { gap: spacing.sm } });
