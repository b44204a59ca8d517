import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { isAnswerableItem, type Item } from '../../forms/types';
import { useStoreSelector } from '../../hooks/useStore';
import type { FormSession } from '../../runner/FormSession';
import { spacing } from '../../theme';
import { ScrollColumn } from '../ui';
import { ContentCard, QuestionCard } from './ItemCards';
import { PageHeader } from './PageHeader';
import { RunnerContext } from './RunnerContext';
import { RunnerFooter } from './RunnerFooter';

interface Props {
  session: FormSession;
  isSharedDevice: boolean;
  isIdleWarningVisible?: boolean;
  /** Shown above the questions of every page. */
  notice?: ReactNode;
  onSubmit: () => void;
  onStartOver?: () => void;
}

/** The current page of a response, for the kiosk and Offline fill alike. */
export function FormRunner({
  session,
  isSharedDevice,
  isIdleWarningVisible = false,
  notice,
  onSubmit,
  onStartOver,
}: Props): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  const pageHistory = useStoreSelector(session, state => state.pageHistory);
  const firstInvalidItem = useStoreSelector(
    session,
    state => state.firstInvalidItem,
  );
  const pageIndex = session.getPageIndex();
  const items = session.pages[pageIndex]?.items;
  const { formId } = session.form;
  const settings = useMemo(
    () => ({ formId, isSharedDevice, isIdleWarningVisible }),
    [formId, isSharedDevice, isIdleWarningVisible],
  );

  useEffect(() => {
    Keyboard.dismiss();
    if (items && firstInvalidItem) {
      listRef.current?.scrollToIndex({
        index: items.findIndex(item => item.itemId === firstInvalidItem.itemId),
        viewOffset: -spacing.sm,
      });
    } else {
      listRef.current?.scrollToTop();
    }
  }, [firstInvalidItem, items, pageHistory]);

  const renderItem = useCallback(
    ({ item }: { item: Item }) => (
      // The key stops a recycled row from carrying focus or an open picker to another question.
      <View key={item.itemId} style={styles.row}>
        {isAnswerableItem(item) ? (
          <QuestionCard field={session.getField(item)} />
        ) : (
          <ContentCard item={item} />
        )}
      </View>
    ),
    [session],
  );

  return (
    <RunnerContext value={settings}>
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={item => item.itemId}
        renderScrollComponent={ScrollColumn}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <PageHeader session={session} pageIndex={pageIndex}>
            {notice}
          </PageHeader>
        }
      />
      <RunnerFooter
        session={session}
        onSubmit={onSubmit}
        onStartOver={onStartOver}
      />
    </RunnerContext>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  row: { paddingBottom: spacing.sm },
});
