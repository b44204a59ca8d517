import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { AppText } from './AppText';

interface Props extends ComponentProps<typeof AppText> {
  children: string;
}

/** Text that a screen reader announces when it appears or changes. */
export function AlertText({ children, ...textProps }: Props): ReactNode {
  useEffect(() => {
    // iOS ignores aria-live.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(children, {
        queue: true,
      });
    }
  }, [children]);

  return (
    <AppText role="alert" aria-live="polite" {...textProps}>
      {children}
    </AppText>
  );
}
