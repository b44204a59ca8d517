import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NotificationRow } from '../components/settings/NotificationRow';
import { NotificationStatusBanner } from '../components/settings/NotificationStatusBanner';
import {
  AppBar,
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
    <Screen>
      <AppBar title="Notifications" onBack={onBack} />
      <View style={styles.column}>
        <SearchField
          label="Find a form"
          value={query}
          onChangeText={setQuery}
        />
        <NotificationStatusBanner />
        {matches.length === 0 ? (
          <StatusView
            icon={SearchX}
            tone="neutral"
            title="No matching forms"
            message="Try another word from the title."
          />
        ) : (
          <FlashList
            data={matches}
            keyExtractor={formRef => formRef.formId}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.list}
            renderItem={({ item, index }) => (
              <ListGroupRow
                isFirst={index === 0}
                isLast={index === matches.length - 1}
              >
                <NotificationRow formRef={item} />
              </ListGroupRow>
            )}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    ...contentColumn,
    flex: 1,
    gap: spacing.md,
    paddingTop: spacing.lg,
  },
  list: { paddingBottom: spacing.lg },
});
