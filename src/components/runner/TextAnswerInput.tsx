import type { ReactNode } from 'react';
import { Platform, type TextInputProps } from 'react-native';
import { getTextFormat, type TextFormat } from '../../runner/answerValidation';
import type { ValidationRule } from '../../runner/responderRules';
import { TextField } from '../ui';
import type { ValueInputProps } from './inputProps';
import { usePrivateInputProps } from './usePrivateInputProps';

const PARAGRAPH_LINE_COUNT = 3;

const KEYBOARD_PROPS: Record<TextFormat, TextInputProps> = {
  plain: {},
  email: {
    keyboardType: 'email-address',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
  url: { keyboardType: 'url', autoCapitalize: 'none', autoCorrect: false },
  // The numeric keyboard of iOS has no minus sign.
  number: {
    keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  },
};

interface Props extends ValueInputProps<'short' | 'paragraph'> {
  rules: readonly ValidationRule[];
}

export function TextAnswerInput({
  question,
  rules,
  label,
  value,
  onChange,
}: Props): ReactNode {
  const isParagraph = question.type === 'paragraph';
  const format = getTextFormat(rules);
  const privateInputProps = usePrivateInputProps(format);
  return (
    <TextField
      {...KEYBOARD_PROPS[format]}
      {...privateInputProps}
      label={label}
      placeholder="Your answer"
      value={value}
      onChangeText={onChange}
      multiline={isParagraph}
      minLineCount={PARAGRAPH_LINE_COUNT}
      returnKeyType={isParagraph ? 'default' : 'done'}
    />
  );
}
