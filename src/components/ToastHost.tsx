import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAppServices } from '../hooks/useServices';
import { useStore } from '../hooks/useStore';
import { Toast } from './ui';

const MESSAGE_DURATION_MS = 4_000;
const ACTION_DURATION_MS = 8_000;

export function ToastHost(): ReactNode {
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

  return toast && <Toast {...toast} onDismiss={toasts.dismissToast} />;
}
