import type { FormCache } from '../forms/FormCache';
import {
  buildAnswerColumns,
  formatCsvTimestamp,
  type CsvColumn,
  type CsvTable,
} from '../responses/csv';
import type { UnsentSubmission } from './submission';
import { listSubmissionFields } from './submissionFields';
import { describeFailure } from './submissionText';

type Column = CsvColumn<UnsentSubmission>;

const LEADING_COLUMNS: Column[] = [
  { header: 'Timestamp', getCell: row => formatCsvTimestamp(row.createdAtMs) },
  { header: 'Form', getCell: row => row.formTitle },
  {
    header: 'Status',
    getCell: row =>
      row.state === 'failed' ? describeFailure(row).summary : 'Queued',
  },
];
const EMAIL_COLUMN: Column = {
  header: 'Email',
  getCell: row => row.email ?? '',
};

/** One row per submission, and one column per question of each of their forms. */
export async function buildOutboxTable(
  formCache: Pick<FormCache, 'loadForm'>,
  submissions: readonly UnsentSubmission[],
): Promise<CsvTable<UnsentSubmission>> {
  const columns = [...LEADING_COLUMNS];
  if (submissions.some(({ email }) => email)) {
    columns.push(EMAIL_COLUMN);
  }
  for (const formId of new Set(submissions.map(row => row.formId))) {
    const fields = listSubmissionFields(
      await formCache.loadForm(formId),
      submissions.filter(row => row.formId === formId),
    );
    // A copy of a form keeps its question ids, so each column also checks the form.
    for (const column of buildAnswerColumns(fields)) {
      columns.push({
        ...column,
        getCell: row => (row.formId === formId ? column.getCell(row) : ''),
      });
    }
  }
  return { title: 'Unsent answers', columns, rows: submissions };
}
