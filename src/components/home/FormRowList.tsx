import { FlashList, type ViewToken } from '@shopify/flash-list';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FormRef } from '../../forms/formRef';
import { searchFormRefs } from '../../forms/formSearch';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNowMs } from '../../hooks/useNowMs';
import { useOverviews } from '../../hooks/useOverviews';
import { getErrorMessage } from '../../services/api/errorMessages';
import { contentColumn, spacing } from '../../theme';
import { formatCount } from '../../utils/text';
import { PullToRefresh } from '../PullToRefresh';
import { Banner, GroupLabel, SearchField, StatusView } from '../ui';
import { FormRow } from './FormRow';

// useOverviews applies the minimum view time, because a search also changes the visible rows.
const VIEWABILITY_CONFIG = { minimumViewTime: 0 };
// The default keeps the scroll anchor, which would hide a form that is added at the top.
const SCROLL_ANCHORING = { disabled: true };

interface Props {
  formRefs: readonly FormRef[];
  onOpenForm: (formId: string) => void;
  onOpenMenu: (formId: string) => void;
}

export function FormRowList({ formRefs, ...rowHandlers }: Props): ReactNode {
  const isOnline = useIsOnline();
  const nowMs = useNowMs();
  const [query, setQuery] = useState('');
  const [visibleTokens, setVisibleTokens] = useState<ViewToken<FormRef>[]>([]);
  const rows = useMemo(
    () => searchFormRefs(formRefs, query),
    [formRefs, query],
  );
  // FlashList reports a change of visible indexes only, so a token's item can be stale.
  const visibleFormIds = useMemo(
    () => visibleTokens.flatMap(({ index }) => rows[index ?? -1]?.formId ?? []),
    [rows, visibleTokens],
  );
  const { error, refreshOverviews } = useOverviews(visibleFormIds);
  const handleViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<FormRef>[] }) =>
      setVisibleTokens(viewableItems),
    [],
  );

  return (
    <>
      <View style={styles.header}>
        {error && isOnline && (
          <Banner
            isInset
            icon={CircleAlert}
            message={`Couldn’t update this list. ${getErrorMessage(error)}`}
            action={{ label: 'Retry', onPress: refreshOverviews }}
          />
        )}
        <SearchField
          label="Search forms"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlashList
        data={rows}
        keyExtractor={formRef => formRef.formId}
        renderItem={({ item }) => (
          <View style={contentColumn}>
            <FormRow
              formRef={item}
              nowMs={nowMs}
              canLoadCount={isOnline && !error}
              {...rowHandlers}
            />
          </View>
        )}
        ListHeaderComponent={
          rows.length > 0 ? (
            <GroupLabel>
              {query ? formatCount(rows.length, 'match', 'matches') : 'Recent'}
            </GroupLabel>
          ) : null
        }
        ListHeaderComponentStyle={contentColumn}
        ListEmptyComponent={
          <StatusView
            icon={SearchX}
            tone="neutral"
            title="No matching forms"
            message="Check the spelling, or import the form from your Drive."
          />
        }
        refreshControl={<PullToRefresh onRefresh={refreshOverviews} />}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={handleViewableItemsChanged}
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
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  content: { paddingBottom: spacing.lg },
});
