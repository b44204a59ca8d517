import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChoiceQuestion } from '../../forms/types';
import { useStore } from '../../hooks/useStore';
import type { InputField } from '../../runner/InputField';
import { getImageKey } from '../../runner/FormImageCache';
import { spacing } from '../../theme';
import { TextField } from '../ui';
import { FormImage } from './FormImage';
import { OptionButton } from './OptionButton';
import { OptionPicker } from './OptionPicker';
import { usePrivateInputProps } from './RunnerContext';

interface Props {
  field: InputField;
  question: ChoiceQuestion;
  label: string;
}

export function ChoiceInput({ field, question, label }: Props): ReactNode {
  const { answers, otherText } = useStore(field);
  const privateInputProps = usePrivateInputProps();
  // A restored answer, or one that scrolls back into view, must not open the keyboard.
  const [wasOtherPressed, setWasOtherPressed] = useState(false);
  const { questionId } = question;
  const selectedValues = answers[questionId] ?? [];
  const options = field.getDisplayedOptions();
  const isMultiple = question.type === 'checkbox';

  if (question.type === 'dropdown') {
    return (
      <OptionPicker
        label={label}
        options={options.map(option => option.value)}
        selectedValues={selectedValues}
        isMultiple={false}
        onSelect={value => field.selectValue(questionId, value)}
      />
    );
  }
  return (
    <View
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={styles.options}
    >
      {options.map((option, index) => (
        <OptionButton
          key={index}
          label={option.value}
          isMultiple={isMultiple}
          isSelected={selectedValues.includes(option.value)}
          onPress={() => field.selectValue(questionId, option.value)}
        >
          {option.image && (
            <FormImage
              imageKey={getImageKey(field.item.itemId, option)}
              image={option.image}
            />
          )}
        </OptionButton>
      ))}
      {question.options.some(option => option.isOther) && (
        <OptionButton
          label="Other"
          isMultiple={isMultiple}
          isSelected={otherText !== null}
          onPress={() => {
            setWasOtherPressed(true);
            field.selectOther();
          }}
        />
      )}
      {otherText !== null && (
        <TextField
          {...privateInputProps}
          label={`${label}: other answer`}
          placeholder="Your answer"
          value={otherText}
          onChangeText={text => field.setOtherText(text)}
          autoFocus={wasOtherPressed}
          returnKeyType="done"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
