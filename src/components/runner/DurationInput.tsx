import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { normalizeDigits } from '../../runner/numberAnswers';
import { spacing } from '../../theme';
import { AppText, TextField } from '../ui';
import type { ValueInputProps } from './inputProps';
import { usePrivateInputProps } from './usePrivateInputProps';

const UNIT_LABELS = ['Hours', 'Minutes', 'Seconds'];

export function DurationInput({
  label,
  value,
  onChange,
}: Omit<ValueInputProps<'time'>, 'question'>): ReactNode {
  const privateInputProps = usePrivateInputProps();
  const parts = UNIT_LABELS.map((_, index) => value.split(':')[index] ?? '');

  function changePart(changedIndex: number, text: string): void {
    const digits = normalizeDigits(text).replace(/:/g, '');
    const changedParts = parts.map((part, index) =>
      index === changedIndex ? digits : part,
    );
    onChange(changedParts.some(Boolean) ? changedParts.join(':') : '');
  }

  return (
    <View style={styles.parts}>
      {UNIT_LABELS.map((unitLabel, index) => (
        <View key={unitLabel} style={styles.part}>
          <TextField
            {...privateInputProps}
            label={`${label}: ${unitLabel}`}
            placeholder="00"
            value={parts[index] ?? ''}
            onChangeText={text => changePart(index, text)}
            keyboardType="number-pad"
            returnKeyType="done"
            selectTextOnFocus
          />
          <AppText aria-hidden variant="caption" color="mutedForeground">
            {unitLabel}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', gap: spacing.sm },
  part: { flex: 1, gap: spacing.xs },
});
