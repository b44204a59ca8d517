import { useMutation } from '@tanstack/react-query';
import { describeKioskDelivery } from '../runner/kioskSummary';
import { logError } from '../utils/logging';
import { useServices } from './useServices';

interface KioskExit {
  requestExit: () => void;
  hasExitFailed: boolean;
}

export function useKioskExit(formId: string): KioskExit {
  const { kioskLock, outbox, platform, session, toasts } = useServices();
  const { deviceUnlock } = platform;

  function showDeliverySummary(): void {
    const message = describeKioskDelivery(
      outbox.listSubmissions(),
      formId,
      Date.now(),
    );
    // An expired session exits to Sign-in, where the toast would wait for the next account.
    if (message && session.getState()?.tokens) {
      toasts.showToast({ message });
    }
  }

  const { mutate, isError } = useMutation({
    mutationFn: async () => {
      // A kiosk starts only with a screen lock, and removing that lock takes the device PIN.
      const isOwner =
        !(await deviceUnlock.isAvailable()) ||
        (await deviceUnlock.requestUnlock('Unlock to exit the kiosk'));
      if (isOwner) {
        await kioskLock.releaseLock();
        showDeliverySummary();
        outbox.sendQueuedSubmissions();
      }
    },
    onError: error => logError('exitKiosk', error),
  });
  return { requestExit: () => mutate(), hasExitFailed: isError };
}
