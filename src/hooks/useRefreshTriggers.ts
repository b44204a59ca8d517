import { useEffect } from 'react';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';
import { useStore } from './useStore';

/** Calls `startRefresh` on mount, a reconnect, a return to the app and a new response to `formId`. */
export function useRefreshTriggers(
  formId: string,
  startRefresh: () => void,
): void {
  const { notifications, platform } = useServices();
  const isOnline = useIsOnline();
  const isForeground = useStore(platform.isForeground);

  // Offline, the refresh still reads storage, and its failure selects the offline state.
  useEffect(() => {
    if (isForeground) {
      startRefresh();
    }
  }, [formId, isForeground, isOnline, startRefresh]);

  useEffect(
    () =>
      notifications.onNewResponse(notifiedFormId => {
        if (notifiedFormId === formId) {
          startRefresh();
        }
      }),
    [notifications, formId, startRefresh],
  );
}
