import { createContext, useContext, useState } from 'react';
import type { TextInputProps } from 'react-native';

interface RunnerSettings {
  formId: string;
  /** True when strangers take turns on the device. */
  isSharedDevice: boolean;
  isIdleWarningVisible: boolean;
}

/** Null outside a FormRunner: Check-in also uses OptionPicker. */
export const RunnerContext = createContext<RunnerSettings | null>(null);

export function useRunnerSettings(): RunnerSettings {
  const settings = useContext(RunnerContext);
  if (!settings) {
    throw new Error('useRunnerSettings requires a RunnerContext');
  }
  return settings;
}

/** The open state of a sheet or picker. It is hidden during the idle warning, which it would cover. */
export function useModalState(): [boolean, (isOpen: boolean) => void] {
  const settings = useContext(RunnerContext);
  const [isOpen, setIsOpen] = useState(false);
  return [isOpen && !settings?.isIdleWarningVisible, setIsOpen];
}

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

export function usePrivateInputProps(): TextInputProps {
  return useContext(RunnerContext)?.isSharedDevice
    ? SHARED_DEVICE_PROPS
    : NO_AUTOFILL_PROPS;
}
