import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useResponseView } from '../../hooks/useResponseView';
import { contentColumn, spacing } from '../../theme';
import { PullToRefresh } from '../PullToRefresh';
import { BottomInset, ListGroupRow } from '../ui';

// A refresh inserts new responses at the top, where they should come into view.
const UNANCHORED = { disabled: true };

interface Props<Row> {
  rows: readonly Row[];
  renderRow: (row: Row) => ReactNode;
  keyExtractor: (row: Row) => string;
  /** `cards` are spaced apart, and the rows of a `group` share one card. */
  layout: 'cards' | 'group';
  header?: ReactNode;
  /** The list returns to its top when this changes. */
  scrollResetKey?: string;
  /** The row that starts at the top. At 0, the header shows above it. */
  initialIndex?: number;
}

/** The virtualized content of a tab, with pull to refresh. */
export function TabList<Row>({
  rows,
  renderRow,
  layout,
  header,
  keyExtractor,
  scrollResetKey,
  initialIndex = 0,
}: Props<Row>): ReactNode {
  const { refreshResponses } = useResponseView();
  const listRef = useRef<FlashListRef<Row>>(null);
  const lastResetKeyRef = useRef(scrollResetKey);
  useEffect(() => {
    if (scrollResetKey !== lastResetKeyRef.current) {
      lastResetKeyRef.current = scrollResetKey;
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      data={rows}
      initialScrollIndex={
        initialIndex > 0 && initialIndex < rows.length
          ? initialIndex
          : undefined
      }
      keyExtractor={keyExtractor}
      renderItem={({ item, index }) =>
        layout === 'cards' ? (
          <View style={styles.card}>{renderRow(item)}</View>
        ) : (
          <View style={styles.groupRow}>
            <ListGroupRow
              isFirst={index === 0}
              isLast={index === rows.length - 1}
            >
              {renderRow(item)}
            </ListGroupRow>
          </View>
        )
      }
      ListHeaderComponent={
        header ? <View style={styles.card}>{header}</View> : null
      }
      ListFooterComponent={BottomInset}
      refreshControl={<PullToRefresh onRefresh={refreshResponses} />}
      maintainVisibleContentPosition={
        layout === 'group' ? UNANCHORED : undefined
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  card: { ...contentColumn, gap: spacing.sm, paddingBottom: spacing.sm },
  groupRow: contentColumn,
});
