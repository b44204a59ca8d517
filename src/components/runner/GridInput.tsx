import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GridQuestion } from '../../forms/types';
import { useStore } from '../../hooks/useStore';
import type { InputField } from '../../runner/InputField';
import { spacing } from '../../theme';
import { AppText } from '../ui';
import { OptionButton } from './OptionButton';
import { OptionPicker } from './OptionPicker';

const MAX_INLINE_COLUMN_COUNT = 7;

interface Props {
  field: InputField;
  question: GridQuestion;
}

/** A grid as one group of options per row, so that it needs no horizontal scrolling. */
export function GridInput({ field, question }: Props): ReactNode {
  const { answers } = useStore(field);
  const { gridRows, gridColumns, gridMultiple } = question;
  return (
    <View style={styles.grid}>
      {gridRows.map(({ questionId, title }) => (
        <View key={questionId} style={styles.row}>
          <AppText variant="bodyStrong">{title}</AppText>
          {gridColumns.length > MAX_INLINE_COLUMN_COUNT ? (
            <OptionPicker
              label={title}
              options={gridColumns}
              selectedValues={answers[questionId] ?? []}
              isMultiple={gridMultiple}
              onSelect={column => field.selectValue(questionId, column)}
            />
          ) : (
            <View
              role={gridMultiple ? 'group' : 'radiogroup'}
              aria-label={title}
              style={styles.columns}
            >
              {gridColumns.map((column, index) => (
                <OptionButton
                  key={index}
                  label={column}
                  accessibleName={`${title}: ${column}`}
                  isCompact
                  isMultiple={gridMultiple}
                  isSelected={answers[questionId]?.includes(column) ?? false}
                  onPress={() => field.selectValue(questionId, column)}
                />
              ))}
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.lg },
  row: { gap: spacing.sm },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
