import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChoiceQuestion } from '../../forms/types';
import { useStoreSelector } from '../../hooks/useStore';
import type { InputField } from '../../runner/InputField';
import { getImageKey } from '../../runner/FormImageCache';
import { spacing } from '../../theme';
import { TextField } from '../ui';
import { FormImage } from './FormImage';
import { OptionButton } from './OptionButton';
import { OptionPicker } from './OptionPicker';
import { usePrivateInputProps } from './usePrivateInputProps';

interface Props {
  field: InputField;
  question: ChoiceQuestion;
  label: string;
}

export function ChoiceInput({ field, question, label }: Props): ReactNode {
  const answers = useStoreSelector(field, state => state.answers);
  const isOtherSelected = useStoreSelector(
    field,
    state => state.otherText !== null,
  );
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
          isSelected={isOtherSelected}
          onPress={() => {
            setWasOtherPressed(true);
            field.selectOther();
          }}
        />
      )}
      {isOtherSelected && (
        <OtherTextField
          field={field}
          label={`${label}: other answer`}
          autoFocus={wasOtherPressed}
        />
      )}
    </View>
  );
}

/** Subscribes by itself, so that a keystroke does not re-render the options. */
function OtherTextField({
  field,
  ...textFieldProps
}: {
  field: InputField;
  label: string;
  autoFocus: boolean;
}): ReactNode {
  const otherText = useStoreSelector(field, state => state.otherText);
  const privateInputProps = usePrivateInputProps();
  return (
    <TextField
      {...privateInputProps}
      {...textFieldProps}
      icon={Pencil}
      placeholder="Your answer"
      value={otherText ?? ''}
      onChangeText={text => field.setOtherText(text)}
      returnKeyType="done"
    />
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
