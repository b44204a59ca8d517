import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../hooks/useServices';
import { formatDateAnswer } from '../../responses/answerText';
import {
  formatPickedDate,
  formatPickedTime,
  getPickerDate,
  getPickerTime,
  joinDateAndTime,
  splitDateAndTime,
} from '../../runner/dateAnswers';
import { spacing } from '../../theme';
import type { ValueInputProps } from './inputProps';
import { PickerButton } from './PickerButton';
import { useModalState } from './RunnerContext';

export function DateInput({
  question,
  label,
  value,
  onChange,
}: ValueInputProps<'date'>): ReactNode {
  const { date, time } = splitDateAndTime(value);
  return (
    <View style={styles.fields}>
      <SystemPickerField
        mode="date"
        label={label}
        valueText={formatDateAnswer(date)}
        getInitialValue={() => getPickerDate(date)}
        onPick={picked =>
          onChange(
            joinDateAndTime({
              date: formatPickedDate(picked, question.includeYear),
              time,
            }),
          )
        }
      />
      {question.includeTime && (
        <TimeInput
          label={label}
          value={time}
          onChange={pickedTime =>
            onChange(joinDateAndTime({ date, time: pickedTime }))
          }
        />
      )}
    </View>
  );
}

export function TimeInput({
  label,
  value,
  onChange,
}: Omit<ValueInputProps<'time'>, 'question'>): ReactNode {
  return (
    <SystemPickerField
      mode="time"
      label={label}
      valueText={value}
      getInitialValue={() => getPickerTime(value)}
      onPick={picked => onChange(formatPickedTime(picked))}
    />
  );
}

interface PickerFieldProps {
  mode: 'date' | 'time';
  label: string;
  valueText: string;
  getInitialValue: () => Date;
  onPick: (value: Date) => void;
}

function SystemPickerField({
  mode,
  label,
  valueText,
  getInitialValue,
  onPick,
}: PickerFieldProps): ReactNode {
  const { DateTimePicker } = usePlatform().components;
  const [isOpen, setIsOpen] = useModalState();
  // An open picker jumps back whenever it receives a new Date object.
  const [initialValue, setInitialValue] = useState(getInitialValue);
  return (
    <View>
      <PickerButton
        label={label}
        placeholder={`Choose a ${mode}`}
        valueText={valueText}
        icon={mode === 'date' ? Calendar : Clock}
        onPress={() => {
          setInitialValue(getInitialValue());
          setIsOpen(true);
        }}
      />
      <DateTimePicker
        isOpen={isOpen}
        mode={mode}
        value={initialValue}
        onConfirm={picked => {
          setIsOpen(false);
          onPick(picked);
        }}
        onCancel={() => setIsOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
});
