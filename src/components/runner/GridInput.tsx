import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { GridQuestion } from '../../forms/types';
import { useStore } from '../../hooks/useStore';
import type { InputField } from '../../runner/InputField';
import { MIN_TOUCH_TARGET, spacing } from '../../theme';
import { AppText } from '../ui';
import { OptionButton } from './OptionButton';
import { OptionPicker } from './OptionPicker';
import { useInputWidth } from './useInputWidth';

const MAX_INLINE_COLUMN_COUNT = 7;
const CAPTION_CHARACTER_WIDTH = 9;

interface Props {
  field: InputField;
  question: GridQuestion;
}

/** A grid as one group of options per row, so that it needs no horizontal scrolling. */
export function GridInput({ field, question }: Props): ReactNode {
  const { answers } = useStore(field);
  const { gridRows, gridColumns, gridMultiple } = question;
  const { fontScale } = useWindowDimensions();
  const isRow = canFitColumnsInRow(gridColumns, useInputWidth(), fontScale);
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
              style={[styles.columns, isRow && styles.columnRow]}
            >
              {gridColumns.map((column, index) => (
                <OptionButton
                  key={index}
                  label={column}
                  accessibleName={`${title}: ${column}`}
                  isTile={isRow}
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

/** Estimates whether equal tiles side by side would break no word of `columns`. */
function canFitColumnsInRow(
  columns: string[],
  rowWidth: number,
  fontScale: number,
): boolean {
  const tileWidth = (rowWidth + spacing.sm) / columns.length - spacing.sm;
  const maxWordLength = tileWidth / (CAPTION_CHARACTER_WIDTH * fontScale);
  return (
    tileWidth >= MIN_TOUCH_TARGET &&
    columns
      .flatMap(column => column.split(' '))
      .every(word => word.length <= maxWordLength)
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.lg },
  row: { gap: spacing.sm },
  columns: { gap: spacing.sm },
  columnRow: { flexDirection: 'row' },
});
