import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getItemTitle } from '../../editor/itemNames';
import type { Item, QuestionType } from '../../forms/types';
import { MIN_TOUCH_TARGET, spacing } from '../../theme';
import { AppText, GroupLabel, Sheet, TextButton } from '../ui';
import { QUESTION_TYPES, type LayoutType } from './itemLabels';
import { SelectSheet, type Choice } from './SelectSheet';
import { TypeGrid } from './TypeGrid';

const TITLE = 'Add to form';

interface Props {
  isOpen: boolean;
  items: readonly Item[];
  layoutTypes: readonly LayoutType[];
  /** `index` is where the new item goes. */
  onSelect: (type: QuestionType | LayoutType, index: number) => void;
  onClose: () => void;
}

/** Picks the type and the position of a new item. */
export function AddItemSheet({
  isOpen,
  items,
  layoutTypes,
  onSelect,
  onClose,
}: Props): ReactNode {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [isSelectingIndex, setIsSelectingIndex] = useState(false);
  const index = selectedIndex ?? items.length;

  function selectType(type: QuestionType | LayoutType): void {
    // The tiles still take a second tap during the closing animation.
    if (isOpen) {
      onSelect(type, index);
    }
  }

  const positionLabel = describePosition(index, items.length);
  const header = (
    <View style={styles.header}>
      <AppText role="heading" variant="headline">
        {TITLE}
      </AppText>
      {items.length > 0 && (
        <TextButton
          label={positionLabel}
          accessibleName={`Position: ${positionLabel}`}
          icon={ChevronsUpDown}
          variant="captionStrong"
          onPress={() => setIsSelectingIndex(true)}
        />
      )}
    </View>
  );
  return (
    <Sheet
      isOpen={isOpen}
      title={TITLE}
      header={header}
      onClose={onClose}
      onClosed={() => setSelectedIndex(null)}
    >
      <GroupLabel>Question</GroupLabel>
      <TypeGrid types={QUESTION_TYPES} onSelect={selectType} />
      <GroupLabel>Layout</GroupLabel>
      <TypeGrid types={layoutTypes} isCompact onSelect={selectType} />
      <SelectSheet
        isOpen={isSelectingIndex}
        title="Position"
        choices={listPositionChoices(items)}
        value={index}
        onSelect={setSelectedIndex}
        onClose={() => setIsSelectingIndex(false)}
      />
    </Sheet>
  );
}

function describePosition(index: number, itemCount: number): string {
  if (index >= itemCount) {
    return 'At the end';
  }
  return index === 0 ? 'At the start' : `After item ${index}`;
}

function listPositionChoices(items: readonly Item[]): Choice<number>[] {
  return [
    { value: 0, label: 'At the start' },
    ...items.slice(0, -1).map((item, index) => ({
      value: index + 1,
      label: `After ${index + 1}. ${getItemTitle(item)}`,
    })),
    { value: items.length, label: 'At the end' },
  ];
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
