import type { AnswerField } from '../responses/answerFields';
import {
  formatCsvTimestamp,
  type CsvColumn,
  type CsvTable,
} from '../responses/csv';
import { hasArrived, type AttendanceRow } from './attendance';
import type { GuestListSetup } from './setup';

type Column = CsvColumn<AttendanceRow>;

const NAME_COLUMN: Column = { header: 'Name', getCell: row => row.guest.name };
const EMAIL_COLUMN: Column = {
  header: 'Email',
  getCell: row => row.guest.email,
};
const ARRIVAL_COLUMNS: Column[] = [
  {
    header: 'Arrived',
    getCell: row => (hasArrived(row) ? 'Yes' : 'No'),
  },
  {
    header: 'Arrival time',
    getCell: ({ arrivedAtMs }) =>
      arrivedAtMs === null ? '' : formatCsvTimestamp(arrivedAtMs),
  },
  { header: 'Walk-in', getCell: row => (row.isWalkIn ? 'Yes' : 'No') },
];

/** Has one row for each guest in the head count's total. */
export function buildAttendanceTable(
  formTitle: string,
  rows: readonly AttendanceRow[],
  { detailQuestionIds }: GuestListSetup,
  fields: readonly AnswerField[],
): CsvTable<AttendanceRow> {
  const detailColumns = detailQuestionIds.flatMap<Column>((questionId, index) =>
    fields
      .filter(field => field.questionId === questionId)
      .map(field => ({
        header: field.title,
        getCell: row => row.guest.details[index] ?? '',
        isQuestion: true,
      })),
  );
  const hasEmails = rows.some(row => row.guest.email);
  return {
    title: `Attendance ${formTitle}`,
    columns: [
      NAME_COLUMN,
      ...(hasEmails ? [EMAIL_COLUMN] : []),
      ...detailColumns,
      ...ARRIVAL_COLUMNS,
    ],
    rows: rows.filter(row => row.isExpected),
  };
}
