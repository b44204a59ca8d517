import type { AnswerField } from '../responses/answerFields';
import {
  formatCsvTimestamp,
  type CsvColumn,
  type CsvTable,
} from '../responses/csv';
import type { Attendance } from './attendance';
import type { Guest } from './guests';

type Column = CsvColumn<Guest>;

const NAME_COLUMN: Column = { header: 'Name', getCell: guest => guest.name };
const EMAIL_COLUMN: Column = { header: 'Email', getCell: guest => guest.email };
const WALK_IN_COLUMN: Column = {
  header: 'Walk-in',
  getCell: guest => (guest.isWalkIn ? 'Yes' : 'No'),
};

/** Has one row for each guest in the head count's total. */
export function buildAttendanceTable(
  formTitle: string,
  attendance: Attendance,
  detailFields: readonly AnswerField[],
): CsvTable<Guest> {
  const detailColumns = detailFields.map<Column>((field, index) => ({
    header: field.title,
    getCell: guest => guest.details[index] ?? '',
    isQuestion: true,
  }));
  const hasEmails = attendance.guests.some(guest => guest.email);
  return {
    title: `Attendance ${formTitle}`,
    columns: [
      NAME_COLUMN,
      ...(hasEmails ? [EMAIL_COLUMN] : []),
      ...detailColumns,
      ...buildArrivalColumns(attendance),
      WALK_IN_COLUMN,
    ],
    rows: attendance.expectedGuests,
  };
}

function buildArrivalColumns({ getArrival }: Attendance): Column[] {
  return [
    { header: 'Arrived', getCell: guest => (getArrival(guest) ? 'Yes' : 'No') },
    {
      header: 'Arrival time',
      getCell: guest => {
        const arrival = getArrival(guest);
        return arrival ? formatCsvTimestamp(arrival.arrivedAtMs) : '';
      },
    },
  ];
}
