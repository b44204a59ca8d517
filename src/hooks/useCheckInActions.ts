import { useMemo } from 'react';
import type { AttendanceRow } from '../checkin/attendance';
import type { CheckIn } from '../checkin/checkIn';
import type { CheckInStore } from '../checkin/CheckInStore';
import { getShortGuestName } from '../checkin/guestText';
import type { Toast } from '../services/ToastStore';
import { logError } from '../utils/logging';
import { useProGate } from './useProGate';
import { useServices } from './useServices';

interface CheckInActions {
  checkInGuest: (row: AttendanceRow) => void;
  undoCheckIn: (row: AttendanceRow) => void;
}

/** Each action confirms with a toast once it is in storage, or says that it was not saved. */
export function useCheckInActions(store: CheckInStore): CheckInActions {
  const { platform, toasts } = useServices();
  const requirePro = useProGate();

  return useMemo(() => {
    function showToast(toast: Toast): void {
      toasts.showToast({ ...toast, isAtBottomEdge: true });
    }

    function reportFailure(outcome: string, error: unknown): void {
      logError('recordChanges', error);
      showToast({
        message: `${outcome} Free up some space and try again.`,
        isError: true,
      });
    }

    async function saveCheckIn(name: string, guestId: string): Promise<void> {
      try {
        const checkIn = await store.checkInGuest(guestId);
        if (checkIn) {
          platform.playHaptic();
          showToast({
            message: `Checked in ${name}`,
            action: { label: 'Undo', onPress: () => saveUndo(name, [checkIn]) },
          });
        }
      } catch (error) {
        reportFailure('Couldn’t save this check-in.', error);
      }
    }

    async function saveUndo(
      name: string,
      checkIns: readonly CheckIn[],
    ): Promise<void> {
      try {
        await store.undoCheckIns(checkIns);
        showToast({ message: `Check-in undone for ${name}` });
      } catch (error) {
        reportFailure('Couldn’t undo this check-in.', error);
      }
    }

    return {
      checkInGuest: row =>
        requirePro('checkIn', () =>
          saveCheckIn(getShortGuestName(row), row.guestId),
        ),
      undoCheckIn: row => saveUndo(getShortGuestName(row), row.checkIns),
    };
  }, [store, platform, toasts, requirePro]);
}
