import { useMutation } from '@tanstack/react-query';
import type { Attendance } from '../checkin/attendance';
import { buildAttendanceTable } from '../checkin/attendanceTable';
import { CSV_WRITE_FAILURE_MESSAGE, writeCsvFile } from '../responses/csv';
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
  { form, detailFields }: GuestList,
  attendance: Attendance,
): AttendanceExport {
  const { platform, toasts } = useServices();
  const requirePro = useProGate();
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      if (form) {
        const table = buildAttendanceTable(
          form.title,
          attendance,
          detailFields,
        );
        const file = await writeCsvFile(platform.sharing, table);
        await file.openShareSheet();
      }
    },
    onError: error => {
      logError('exportAttendance', error);
      toasts.showToast({ message: CSV_WRITE_FAILURE_MESSAGE, isError: true });
    },
  });
  return {
    canExport: attendance.expectedGuests.length > 0 && !isPending,
    startExport: () => requirePro('csvExport', () => mutate()),
  };
}
