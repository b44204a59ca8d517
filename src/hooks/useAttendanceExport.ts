import { useMutation } from '@tanstack/react-query';
import type { Attendance } from '../checkin/attendance';
import { buildAttendanceTable } from '../checkin/attendanceTable';
import { writeCsvFile } from '../responses/csv';
import { logError } from '../utils/logging';
import type { GuestList } from './useGuestList';
import { useProGate } from './useProGate';
import { useServices } from './useServices';

interface AttendanceExport {
  canExport: boolean;
  startExport: () => void;
}

/** Exports the whole list as this phone shows it, whatever the search and filter. */
export function useAttendanceExport(
  { form, setup, fields }: GuestList,
  { listRows, expectedCount }: Attendance,
): AttendanceExport {
  const { platform, toasts } = useServices();
  const requirePro = useProGate();
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      if (form && setup) {
        const table = buildAttendanceTable(
          form.title,
          listRows(),
          setup,
          fields,
        );
        const file = await writeCsvFile(platform.sharing, table);
        await file.openShareSheet();
      }
    },
    onError: error => {
      logError('exportAttendance', error);
      toasts.showToast({
        message: 'Couldn’t create the file. Free up some space and try again.',
        isError: true,
      });
    },
  });
  return {
    canExport: expectedCount > 0 && !isPending,
    startExport: () => requirePro('csvExport', () => mutate()),
  };
}
