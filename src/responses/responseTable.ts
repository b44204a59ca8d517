import type { Form } from '../forms/types';
import { listAnswerFields } from './answerFields';
import {
  buildAnswerColumns,
  formatCsvTimestamp,
  type CsvColumn,
  type CsvTable,
} from './csv';
import { getScore } from './grades';
import type { FormResponse } from './types';

const TIMESTAMP_COLUMN: CsvColumn<FormResponse> = {
  header: 'Timestamp',
  getCell: response => formatCsvTimestamp(response.submittedAt),
};
const EMAIL_COLUMN: CsvColumn<FormResponse> = {
  header: 'Email',
  getCell: response => response.email ?? '',
};

export function buildResponseTable(
  form: Form,
  responses: readonly FormResponse[],
): CsvTable<FormResponse> {
  const fields = listAnswerFields(form.items, responses);
  // Responses keep their addresses after the owner stops collecting them.
  const hasEmails =
    form.emailCollection !== 'off' || responses.some(({ email }) => email);
  const scoreColumn: CsvColumn<FormResponse> = {
    header: 'Score',
    getCell: response => String(getScore(response, fields) ?? ''),
  };
  return {
    title: form.title,
    columns: [
      TIMESTAMP_COLUMN,
      ...(hasEmails ? [EMAIL_COLUMN] : []),
      ...buildAnswerColumns(fields),
      ...(form.isQuiz ? [scoreColumn] : []),
    ],
    rows: responses,
  };
}
