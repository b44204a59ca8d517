import { dequal } from 'dequal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText, SelectionMark, Sheet, Touchable } from '../ui';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  isOpen: boolean;
  title: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** Picks one of `choices`, then closes. */
export function SelectSheet<Value>({
  isOpen,
  title,
  choices,
  value,
  onSelect,
  onClose,
}: Props<Value>): ReactNode {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <View role="radiogroup">
        {choices.map((choice, index) => {
          const isSelected = dequal(choice.value, value);
          return (
            <Touchable
              key={index}
              role="radio"
              aria-checked={isSelected}
              onPress={() => {
                onSelect(choice.value);
                onClose();
              }}
              style={styles.choice}
            >
              <SelectionMark isSelected={isSelected} />
              <AppText numberOfLines={2} style={styles.label}>
                {choice.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choice: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  label: { flex: 1, paddingVertical: spacing.xs },
});
