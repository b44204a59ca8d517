import { createContext, useContext, useState } from 'react';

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
