import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAppServices } from '../hooks/useServices';
import { useStore } from '../hooks/useStore';
import { FooterHeightContext, Toast } from './ui';

const MESSAGE_DURATION_MS = 4_000;
const ACTION_DURATION_MS = 8_000;

/** Wraps one screen of the stack. While it is focused, it shows toasts above its footers. */
export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <FooterHeightContext value={setFooterHeight}>
      {children}
      {isFocused && <CurrentToast footerHeight={footerHeight} />}
    </FooterHeightContext>
  );
}

function CurrentToast({ footerHeight }: { footerHeight: number }): ReactNode {
  const { toasts } = useAppServices();
  const toast = useStore(toasts);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs =
      toast.action || toast.isError ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
    const timer = setTimeout(toasts.dismissToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast, toasts]);

  return (
    toast && (
      <Toast
        {...toast}
        footerHeight={footerHeight}
        onDismiss={toasts.dismissToast}
      />
    )
  );
}
