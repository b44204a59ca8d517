import { useMutation } from '@tanstack/react-query';
import { logError } from '../utils/logging';
import { useServices } from './useServices';

interface KioskExit {
  requestExit: () => void;
  hasExitFailed: boolean;
}

export function useKioskExit(): KioskExit {
  const { kioskLock, platform } = useServices();
  const { deviceUnlock } = platform;
  const { mutate, isError } = useMutation({
    mutationFn: async () => {
      // A kiosk starts only with a screen lock, and removing that lock takes the device PIN.
      const isOwner =
        !(await deviceUnlock.isAvailable()) ||
        (await deviceUnlock.requestUnlock('Unlock to exit the kiosk'));
      if (isOwner) {
        await kioskLock.releaseLock();
      }
    },
    onError: error => logError('exitKiosk', error),
  });
  return { requestExit: () => mutate(), hasExitFailed: isError };
}
