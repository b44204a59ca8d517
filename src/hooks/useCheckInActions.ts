import { useMemo } from 'react';
import type { Arrival } from '../checkin/attendance';
import type { CheckIn } from '../checkin/checkIn';
import type { CheckInStore } from '../checkin/CheckInStore';
import type { Guest } from '../checkin/guests';
import { getShortGuestName } from '../checkin/guestText';
import { logError } from '../utils/logging';
import { useProGate } from './useProGate';
import { useServices } from './useServices';

interface CheckInActions {
  checkInGuest: (guest: Guest) => void;
  undoArrival: (guest: Guest, arrival: Arrival) => void;
}

/** Each action confirms with a toast once it is in storage, or says that it was not saved. */
export function useCheckInActions(store: CheckInStore): CheckInActions {
  const { platform, toasts } = useServices();
  const requirePro = useProGate();

  return useMemo(() => {
    function reportFailure(outcome: string, error: unknown): void {
      logError('recordChanges', error);
      toasts.showToast({
        message: `${outcome} Free up some space and try again.`,
        isError: true,
      });
    }

    async function saveCheckIn(guest: Guest): Promise<void> {
      try {
        const checkIn = await store.checkInGuest(guest.guestId);
        if (checkIn) {
          platform.playHaptic();
          toasts.showToast({
            message: `Checked in ${getShortGuestName(guest)}`,
            action: {
              label: 'Undo',
              onPress: () => saveUndo(guest, [checkIn]),
            },
          });
        }
      } catch (error) {
        reportFailure('Couldn’t save this check-in.', error);
      }
    }

    async function saveUndo(
      guest: Guest,
      checkIns: readonly CheckIn[],
    ): Promise<void> {
      try {
        await store.undoCheckIns(checkIns);
        toasts.showToast({
          message: `Check-in undone for ${getShortGuestName(guest)}`,
        });
      } catch (error) {
        reportFailure('Couldn’t undo this check-in.', error);
      }
    }

    return {
      checkInGuest: guest => requirePro('checkIn', () => saveCheckIn(guest)),
      undoArrival: (guest, arrival) => saveUndo(guest, arrival.checkIns),
    };
  }, [store, platform, toasts, requirePro]);
}
