import List from 'lucide-react-native/icons/list';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useRespondentSearch } from '../../hooks/useRespondentSearch';
import { useResponseView } from '../../hooks/useResponseView';
import type { RespondentIndex } from '../../responses/RespondentIndex';
import type { RespondentOrder } from '../../responses/respondents';
import type { FormResponse } from '../../responses/types';
import { contentColumn, cornerRadius, spacing, useTheme } from '../../theme';
import { IconButton, ProgressBar, SearchField } from '../ui';
import { RespondentList } from './RespondentList';
import { RespondentPager } from './RespondentPager';

interface Props {
  responseId: string | null;
  respondentIndex: RespondentIndex;
  order: RespondentOrder;
  onChangeOrder: (order: RespondentOrder) => void;
}

/** The list and the pager show the same respondents in the same order. */
export function IndividualTab({
  responseId,
  respondentIndex,
  order,
  onChangeOrder,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { openRespondent } = useResponseView();
  // The row at which the list opens. Null shows the pager.
  const [listStartIndex, setListStartIndex] = useState<number | null>(null);
  const [query, setQuery] = useState('');
  const { respondents, searchedRatio } = useRespondentSearch(
    respondentIndex,
    order,
    query,
  );
  const isSearching = searchedRatio < 1;
  const isListShown = listStartIndex !== null;
  const pageIndex = Math.max(
    respondents.findIndex(response => response.responseId === responseId),
    0,
  );

  function changeQuery(text: string): void {
    // Not a transition: FlashList mutates its row indexes during render, so an interrupted
    // render leaves them out of bounds for the committed rows.
    setQuery(text);
    setListStartIndex(0);
  }

  function selectRespondent(response: FormResponse): void {
    Keyboard.dismiss();
    openRespondent(response);
    setListStartIndex(null);
  }

  return (
    <>
      <View style={styles.toolbar}>
        <View style={styles.search}>
          <SearchField
            label="Search people, answers"
            value={query}
            onChangeText={changeQuery}
          />
        </View>
        <View style={[styles.toggle, { backgroundColor: colors.control }]}>
          <IconButton
            icon={isListShown ? User : List}
            label={isListShown ? 'Show one at a time' : 'Show as a list'}
            isDisabled={respondents.length === 0}
            onPress={() => setListStartIndex(isListShown ? null : pageIndex)}
          />
        </View>
      </View>
      {isSearching && (
        <View style={styles.progress}>
          <ProgressBar label="Searching" ratio={searchedRatio} />
        </View>
      )}
      {isListShown || respondents.length === 0 ? (
        <RespondentList
          respondents={respondents}
          isSearching={isSearching}
          query={query}
          initialIndex={listStartIndex ?? 0}
          order={order}
          onChangeOrder={onChangeOrder}
          onSelect={selectRespondent}
        />
      ) : (
        <RespondentPager
          respondents={respondents}
          index={pageIndex}
          responseId={responseId}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    ...contentColumn,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  search: { flex: 1 },
  progress: { ...contentColumn, paddingBottom: spacing.sm },
  toggle: { justifyContent: 'center', borderRadius: cornerRadius.field },
});
