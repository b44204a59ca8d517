import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText, SelectionMark, Sheet, Touchable } from '../ui';

const OPTION_HEIGHT = 56;

interface Props<Option> {
  isOpen: boolean;
  title: string;
  options: readonly Option[];
  selectedOption: Option;
  getLabel: (option: Option) => string;
  onSelect: (option: Option) => void;
  onClose: () => void;
}

/** Selects one of any number of options, and then closes. */
export function ChoiceSheet<Option>({
  options,
  selectedOption,
  getLabel,
  onSelect,
  ...sheetProps
}: Props<Option>): ReactNode {
  const { fontScale } = useWindowDimensions();
  const optionHeight = OPTION_HEIGHT * Math.max(fontScale, 1);
  const height = options.length * optionHeight + spacing.md;

  function renderOption({ item: option }: { item: Option }): ReactElement {
    const isSelected = option === selectedOption;
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={() => {
          onSelect(option);
          sheetProps.onClose();
        }}
        style={styles.option}
      >
        <AppText numberOfLines={2} style={styles.label}>
          {getLabel(option)}
        </AppText>
        <SelectionMark isSelected={isSelected} />
      </Touchable>
    );
  }

  return (
    <Sheet {...sheetProps} isScrollable={false}>
      <View style={[styles.list, { height }]}>
        <FlashList data={options} renderItem={renderOption} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1 },
  option: {
    minHeight: OPTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
});
