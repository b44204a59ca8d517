import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NotificationRow } from '../components/settings/NotificationRow';
import { NotificationStatusBanner } from '../components/settings/NotificationStatusBanner';
import {
  AppBar,
  BottomInset,
  ListGroupRow,
  Screen,
  SearchField,
  StatusView,
} from '../components/ui';
import { searchFormRefs } from '../forms/formSearch';
import { useServices } from '../hooks/useServices';
import { useStore } from '../hooks/useStore';
import { contentColumn, spacing } from '../theme';

export function NotificationsScreen({
  onBack,
}: {
  onBack: () => void;
}): ReactNode {
  const formRefs = useStore(useServices().formList);
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () => searchFormRefs(formRefs, query),
    [formRefs, query],
  );

  return (
    <Screen isEdgeToEdge>
      <AppBar title="Notifications" onBack={onBack} />
      <View style={styles.header}>
        <NotificationStatusBanner />
        <SearchField
          label="Find a form"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlashList
        data={matches}
        keyExtractor={formRef => formRef.formId}
        renderItem={({ item, index }) => (
          <View style={contentColumn}>
            <ListGroupRow
              isFirst={index === 0}
              isLast={index === matches.length - 1}
            >
              <NotificationRow formRef={item} />
            </ListGroupRow>
          </View>
        )}
        ListEmptyComponent={
          <StatusView
            icon={SearchX}
            tone="neutral"
            title="No matching forms"
            message="Try another word from the title."
          />
        }
        ListFooterComponent={BottomInset}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    ...contentColumn,
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  content: { paddingBottom: spacing.lg },
});
