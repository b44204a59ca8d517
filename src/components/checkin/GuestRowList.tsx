import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { AttendanceRow } from '../../checkin/attendance';
import {
  filterByArrival,
  searchGuests,
  type ArrivalFilter,
} from '../../checkin/guestSearch';
import { contentColumn, spacing } from '../../theme';
import { PullToRefresh } from '../PullToRefresh';
import { ListGroupRow, SearchField, SegmentedControl } from '../ui';
import { EmptyGuestList } from './EmptyGuestList';
import { GuestRow } from './GuestRow';

const FILTER_SEGMENTS = [
  { value: 'all', label: 'All' },
  { value: 'notArrived', label: 'Not here yet' },
  { value: 'arrived', label: 'Arrived' },
] as const;

// Below this window height, a fixed summary and the keyboard leave no room for results.
const MIN_HEIGHT_FOR_FIXED_SUMMARY = 760;
// Lets the last guest scroll above the Undo toast.
const TOAST_CLEARANCE = 80;
// The default keeps the scroll anchor, which would hide the first results of a search.
const SCROLL_ANCHORING = { disabled: true };

interface Props {
  rows: readonly AttendanceRow[];
  summary: ReactNode;
  onPressGuest: (row: AttendanceRow) => void;
  onAddWalkIn: () => void;
  onRefresh: () => Promise<unknown>;
}

export function GuestRowList({
  rows,
  summary,
  onPressGuest,
  onAddWalkIn,
  onRefresh,
}: Props): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const listRef = useRef<FlashListRef<AttendanceRow>>(null);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<ArrivalFilter>('all');
  const matches = useMemo(() => searchGuests(rows, query), [rows, query]);
  const visibleRows = useMemo(
    () => filterByArrival(matches, filter),
    [matches, filter],
  );
  const isSearching = query.trim() !== '';
  const isSummaryFixed = height / fontScale >= MIN_HEIGHT_FOR_FIXED_SUMMARY;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, filter]);

  return (
    <>
      <View style={styles.header}>
        {isSummaryFixed && summary}
        <SearchField
          label="Search guests"
          value={query}
          onChangeText={setQuery}
        />
        <SegmentedControl
          segments={FILTER_SEGMENTS}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <FlashList
        ref={listRef}
        data={visibleRows}
        keyExtractor={row => row.guestId}
        renderItem={({ item, index }) => (
          <View style={contentColumn}>
            <ListGroupRow
              isFirst={index === 0}
              isLast={index === visibleRows.length - 1}
            >
              <GuestRow row={item} onPress={onPressGuest} />
            </ListGroupRow>
          </View>
        )}
        ListHeaderComponent={
          isSummaryFixed || isSearching ? null : (
            <View style={styles.scrollingSummary}>{summary}</View>
          )
        }
        ListEmptyComponent={
          <EmptyGuestList
            isSearching={isSearching}
            filter={filter}
            hasHiddenGuests={matches.length > 0}
            onShowAll={() => setFilter('all')}
            onAddWalkIn={onAddWalkIn}
          />
        }
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    ...contentColumn,
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  scrollingSummary: { ...contentColumn, paddingBottom: spacing.sm },
  content: { paddingBottom: TOAST_CLEARANCE },
});
