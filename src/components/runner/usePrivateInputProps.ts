import { useContext } from 'react';
import { Platform, type TextInputProps } from 'react-native';
import type { TextFormat } from '../../runner/answerValidation';
import { RunnerContext } from './RunnerContext';

// Autofill would offer the owner's details for someone else's answer.
const NO_AUTOFILL_PROPS: TextInputProps = {
  autoComplete: 'off',
  importantForAutofill: 'no',
  textContentType: 'none',
};

// The keyboard's dictionary and the clipboard would carry text to the next respondent.
const SHARED_DEVICE_PROPS: TextInputProps = {
  ...NO_AUTOFILL_PROPS,
  autoCorrect: false,
  spellCheck: false,
  contextMenuHidden: true,
};

/**
 * Some Android keyboards ignore `autoCorrect`, and stop learning only in a password field. That
 * keyboard type is limited to addresses, because it drops line breaks and composed scripts.
 */
const PASSWORD_KEYBOARD_FORMATS: readonly TextFormat[] = ['email', 'url'];

/** The props that keep one person's text from being offered to another. */
export function usePrivateInputProps(
  format: TextFormat = 'plain',
): TextInputProps {
  const settings = useContext(RunnerContext);
  if (!settings?.isSharedDevice) {
    return NO_AUTOFILL_PROPS;
  }
  return Platform.OS === 'android' && PASSWORD_KEYBOARD_FORMATS.includes(format)
    ? { ...SHARED_DEVICE_PROPS, keyboardType: 'visible-password' }
    : SHARED_DEVICE_PROPS;
}
