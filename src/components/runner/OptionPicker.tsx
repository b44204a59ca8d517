import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import SearchX from 'lucide-react-native/icons/search-x';
import {
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme';
import { normalizeSearchText } from '../../utils/text';
import { Button, SearchField, Sheet, StatusView } from '../ui';
import { OptionButton } from './OptionButton';
import { PickerButton } from './PickerButton';
import { useModalState } from './RunnerContext';
import { usePrivateInputProps } from './usePrivateInputProps';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 10;

interface Props {
  label: string;
  options: readonly string[];
  selectedValues: readonly string[];
  isMultiple: boolean;
  onSelect: (value: string) => void;
}

/** A dropdown. Its options open in a sheet, with a search field when there are many. */
export function OptionPicker({
  label,
  options,
  selectedValues,
  isMultiple,
  onSelect,
}: Props): ReactNode {
  const [isOpen, setIsOpen] = useModalState();
  const hasSearch = options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH;
  const closeSheet = (): void => setIsOpen(false);

  function renderOption(value: string): ReactElement {
    return (
      <OptionButton
        label={value}
        isMultiple={isMultiple}
        isSelected={selectedValues.includes(value)}
        onPress={() => {
          onSelect(value);
          if (!isMultiple) {
            closeSheet();
          }
        }}
      />
    );
  }

  return (
    <View>
      <PickerButton
        label={label}
        placeholder="Choose"
        valueText={selectedValues.join(', ')}
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={label}
        onClose={closeSheet}
        isScrollable={!hasSearch}
        footer={isMultiple && <Button label="Done" onPress={closeSheet} />}
      >
        {hasSearch ? (
          <SearchableOptionList options={options} renderOption={renderOption} />
        ) : (
          options.map((value, index) => (
            <View key={index}>{renderOption(value)}</View>
          ))
        )}
      </Sheet>
    </View>
  );
}

interface ListProps {
  options: readonly string[];
  renderOption: (value: string) => ReactElement;
}

function SearchableOptionList({ options, renderOption }: ListProps): ReactNode {
  const { height } = useWindowDimensions();
  const privateInputProps = usePrivateInputProps();
  const listRef = useRef<FlashListRef<string>>(null);
  const [query, setQuery] = useState('');
  const searchTexts = useMemo(
    () => options.map(normalizeSearchText),
    [options],
  );
  const normalizedQuery = normalizeSearchText(query);
  const matches = options.filter((_, index) =>
    searchTexts[index]?.includes(normalizedQuery),
  );
  return (
    <View style={[styles.searchableList, { height }]}>
      <SearchField
        {...privateInputProps}
        label="Search options"
        value={query}
        onChangeText={text => {
          setQuery(text);
          listRef.current?.scrollToTop();
        }}
      />
      <FlashList
        ref={listRef}
        data={matches}
        renderItem={({ item }) => (
          <View style={styles.row}>{renderOption(item)}</View>
        )}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <StatusView
            icon={SearchX}
            tone="neutral"
            title="No matching options"
            message="Try fewer letters."
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  searchableList: {
    flexShrink: 1,
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  row: { paddingBottom: spacing.sm },
});
