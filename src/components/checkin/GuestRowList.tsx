import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { Attendance } from '../../checkin/attendance';
import { GuestListing, type ArrivalFilter } from '../../checkin/GuestListing';
import type { Guest } from '../../checkin/guests';
import { contentColumn, spacing } from '../../theme';
import { PullToRefresh } from '../PullToRefresh';
import {
  BottomInset,
  ListGroupRow,
  SearchField,
  SegmentedControl,
} from '../ui';
import { EmptyGuestList } from './EmptyGuestList';
import { GuestRow } from './GuestRow';

const FILTER_SEGMENTS = [
  { value: 'all', label: 'All' },
  { value: 'notArrived', label: 'Not here yet' },
  { value: 'arrived', label: 'Arrived' },
] as const;

// Below this window height, the summary and the tabs scroll, to leave room for the guests.
const MIN_HEIGHT_FOR_FIXED_HEADER = 760;
// Lets the last guest scroll above the Undo toast.
const TOAST_CLEARANCE = 80;
// The default keeps the scroll anchor, which would hide the first results of a search.
const SCROLL_ANCHORING = { disabled: true };

interface Props {
  attendance: Attendance;
  summary: ReactNode;
  onPressGuest: (guest: Guest) => void;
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
  const listRef = useRef<FlashListRef<Guest>>(null);
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const [isQuerySelected, setIsQuerySelected] = useState(false);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<ArrivalFilter>('all');
  const listing = useMemo(
    () => new GuestListing(query, filter),
    [query, filter],
  );
  const { visibleGuests, matchCount } = listing.listGuests(attendance);
  const isSearching = query.trim() !== '';
  const isHeaderFixed = height / fontScale >= MIN_HEIGHT_FOR_FIXED_HEADER;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, filter]);

  const handlePressGuest = useCallback(
    (guest: Guest) => {
      // Typing the next name replaces the query, and the other results stay for a family.
      setIsQuerySelected(true);
      onPressGuest(guest);
    },
    [onPressGuest],
  );

  function handleChangeQuery(text: string): void {
    setIsQuerySelected(false);
    setQuery(text);
  }

  const filterTabs = (
    <SegmentedControl
      segments={FILTER_SEGMENTS}
      value={filter}
      onChange={setFilter}
    />
  );

  return (
    <>
      <View style={styles.header}>
        {isHeaderFixed && !isKeyboardVisible && summary}
        <SearchField
          label="Search guests"
          value={query}
          onChangeText={handleChangeQuery}
          selection={
            isQuerySelected ? { start: 0, end: query.length } : undefined
          }
          onSelectionChange={() => setIsQuerySelected(false)}
        />
        {isHeaderFixed && filterTabs}
      </View>
      <FlashList
        ref={listRef}
        data={visibleGuests}
        keyExtractor={guest => guest.guestId}
        renderItem={({ item, index }) => (
          <View style={contentColumn}>
            <ListGroupRow
              isFirst={index === 0}
              isLast={index === visibleGuests.length - 1}
            >
              <GuestRow
                guest={item}
                arrival={attendance.getArrival(item)}
                onPress={handlePressGuest}
              />
            </ListGroupRow>
          </View>
        )}
        ListHeaderComponent={
          isHeaderFixed ? null : (
            <View style={styles.scrollingHeader}>
              {!isSearching && !isKeyboardVisible && summary}
              {filterTabs}
            </View>
          )
        }
        ListEmptyComponent={
          <EmptyGuestList
            isSearching={isSearching}
            filter={filter}
            hasHiddenGuests={matchCount > 0}
            onShowAll={() => setFilter('all')}
            onAddWalkIn={onAddWalkIn}
          />
        }
        ListFooterComponent={BottomInset}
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
  scrollingHeader: {
    ...contentColumn,
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  content: { paddingBottom: TOAST_CLEARANCE },
});
