import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET, spacing } from '../../theme';
import { Touchable } from '../ui';
import type { ValueInputProps } from './inputProps';
import { useInputWidth } from './useInputWidth';

// The space between steps is padding, so that it belongs to their touch targets.
const STEP_PADDING = spacing.xs;

interface Props extends Omit<ValueInputProps<'scale' | 'rating'>, 'question'> {
  steps: readonly string[];
  getAccessibleName?: (step: string) => string;
  renderStep: (step: string) => ReactNode;
}

/** Returns the integers from `low` to `high`, as answer values. */
export function listSteps(low: number, high: number): string[] {
  return Array.from({ length: high - low + 1 }, (_, index) =>
    String(low + index),
  );
}

/** The steps of a scale or rating, in as few rows as keep each step MIN_TOUCH_TARGET wide. */
export function StepGrid({
  label,
  value,
  onChange,
  steps,
  getAccessibleName,
  renderStep,
}: Props): ReactNode {
  const rowWidth = useInputWidth() + 2 * STEP_PADDING;
  const maxColumnCount = Math.max(Math.floor(rowWidth / MIN_TOUCH_TARGET), 1);
  const rowCount = Math.ceil(steps.length / maxColumnCount);
  const columnCount = Math.ceil(steps.length / rowCount);
  const rows = Array.from({ length: rowCount }, (_, rowIndex) =>
    steps.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {rows.map((rowSteps, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {rowSteps.map(step => (
            <Touchable
              key={step}
              role="radio"
              aria-label={getAccessibleName?.(step) ?? step}
              aria-checked={step === value}
              onPress={() => onChange(step)}
              style={[styles.step, { width: `${100 / columnCount}%` }]}
            >
              {renderStep(step)}
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -STEP_PADDING },
  row: { flexDirection: 'row', justifyContent: 'center' },
  step: {
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    padding: STEP_PADDING,
  },
});
