import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { Attendance, AttendanceRow } from '../../checkin/attendance';
import { useGuestSearch } from '../../hooks/useGuestSearch';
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

// Below this window height, a fixed summary leaves too little room for the guests.
const MIN_HEIGHT_FOR_FIXED_SUMMARY = 760;
// Lets the last guest scroll above the Undo toast.
const TOAST_CLEARANCE = 80;
// The default keeps the scroll anchor, which would hide the first results of a search.
const SCROLL_ANCHORING = { disabled: true };

interface Props {
  attendance: Attendance;
  summary: ReactNode;
  onPressGuest: (row: AttendanceRow) => void;
  onAddWalkIn: () => void;
  onRefresh: () => Promise<unknown>;
}

export function GuestRowList({
  attendance,
  summary,
  onPressGuest,
  onAddWalkIn,
  onRefresh,
}: Props): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const listRef = useRef<FlashListRef<AttendanceRow>>(null);
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const [isQuerySelected, setIsQuerySelected] = useState(false);
  const {
    query,
    filter,
    visibleRows,
    matchCount,
    changeQuery,
    changeFilter,
    pinGuest,
  } = useGuestSearch(attendance);
  const isSearching = query.trim() !== '';
  const isSummaryFixed = height / fontScale >= MIN_HEIGHT_FOR_FIXED_SUMMARY;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, filter]);

  const handlePressGuest = useCallback(
    (row: AttendanceRow) => {
      // If the row left the list, a double tap would check in the guest below it.
      pinGuest(row.guestId);
      // Typing the next name replaces the query, and the other results stay for a family.
      setIsQuerySelected(true);
      onPressGuest(row);
    },
    [pinGuest, onPressGuest],
  );

  function handleChangeQuery(text: string): void {
    setIsQuerySelected(false);
    changeQuery(text);
  }

  return (
    <>
      <View style={styles.header}>
        {isSummaryFixed && !isKeyboardVisible && summary}
        <SearchField
          label="Search guests"
          value={query}
          onChangeText={handleChangeQuery}
          selection={
            isQuerySelected ? { start: 0, end: query.length } : undefined
          }
          onSelectionChange={() => setIsQuerySelected(false)}
        />
        <SegmentedControl
          segments={FILTER_SEGMENTS}
          value={filter}
          onChange={changeFilter}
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
              <GuestRow row={item} onPress={handlePressGuest} />
            </ListGroupRow>
          </View>
        )}
        ListHeaderComponent={
          isSummaryFixed || isSearching || isKeyboardVisible ? null : (
            <View style={styles.scrollingSummary}>{summary}</View>
          )
        }
        ListEmptyComponent={
          <EmptyGuestList
            isSearching={isSearching}
            filter={filter}
            hasHiddenGuests={matchCount > 0}
            onShowAll={() => changeFilter('all')}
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
