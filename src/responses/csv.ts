import { formatISO } from 'date-fns/formatISO';
import Papa from 'papaparse';
import type { Answers } from '../forms/types';
import type { ExportFile, Sharing } from '../platform/PlatformServices';
import { getDistinctTitle, type AnswerField } from './answerFields';
import { processInBatches } from './batches';

const BYTE_ORDER_MARK = '\ufeff';
const LINE_BREAK = '\r\n';
const CELLS_PER_BATCH = 10_000;
// A file name has at most 255 bytes, and a character takes up to four.
const MAX_SLUG_LENGTH = 55;

// Text that a spreadsheet may evaluate, full-width signs included. A negative number is safe.
const FORMULA_PATTERN = /^(?!-\d*[.,]?\d+$)(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

export const CSV_WRITE_FAILURE_MESSAGE =
  'Couldn’t create the file. Free up some space and try again.';

export interface CsvColumn<Row> {
  header: string;
  getCell: (row: Row) => string;
  /** The header is a question's title, and gets a number if another column has the same one. */
  isQuestion?: boolean;
}

export interface CsvTable<Row> {
  /** Names the file. */
  title: string;
  columns: readonly CsvColumn<Row>[];
  rows: readonly Row[];
}

interface WriteOptions {
  onProgress?: (writtenRowCount: number) => void;
  /** Aborting leaves the file incomplete. */
  signal?: AbortSignal;
}

/** Writes RFC 4180 text in batches, so that neither the screen nor memory limits its size. */
export async function writeCsvFile<Row>(
  sharing: Pick<Sharing, 'createCsvFile'>,
  { title, columns, rows }: CsvTable<Row>,
  { onProgress, signal }: WriteOptions = {},
): Promise<ExportFile> {
  const file = await sharing.createCsvFile(buildCsvFileName(title));
  await file.appendText(
    BYTE_ORDER_MARK + encodeLines([listDistinctHeaders(columns)]),
  );
  const batchSize = Math.ceil(CELLS_PER_BATCH / columns.length);
  await processInBatches(
    rows,
    { batchSize, signal },
    async (batch, endIndex) => {
      const lines = batch.map(row =>
        columns.map(column => column.getCell(row)),
      );
      await file.appendText(encodeLines(lines));
      if (!signal?.aborted) {
        onProgress?.(endIndex);
      }
    },
  );
  return file;
}

export function buildAnswerColumns(
  fields: readonly AnswerField[],
): CsvColumn<{ answers: Answers }>[] {
  return fields.map(({ title, questionId }) => ({
    header: title,
    getCell: row => row.answers[questionId]?.join('; ') ?? '',
    isQuestion: true,
  }));
}

/** Formats local time with its offset, which tells apart the hour that repeats each autumn. */
export function formatCsvTimestamp(time: string | number): string {
  return formatISO(time).replace('Z', '+00:00');
}

export function buildCsvFileName(title: string, nowMs = Date.now()): string {
  const words = title
    .normalize('NFKC')
    .toLowerCase()
    .replace(/['’]/g, '')
    .match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu);
  const slug = Array.from(words?.join('-') ?? 'form')
    .slice(0, MAX_SLUG_LENGTH)
    .join('')
    .replace(/-$/, '');
  return `${slug}-${formatISO(nowMs, { representation: 'date' })}.csv`;
}

function encodeLines(lines: string[][]): string {
  const options = { newline: LINE_BREAK, escapeFormulae: FORMULA_PATTERN };
  return Papa.unparse(lines, options) + LINE_BREAK;
}

function listDistinctHeaders<Row>(
  columns: readonly CsvColumn<Row>[],
): string[] {
  const usedHeaders = new Set(
    columns.filter(column => !column.isQuestion).map(column => column.header),
  );
  return columns.map(({ header, isQuestion }) => {
    if (!isQuestion) {
      return header;
    }
    const distinctHeader = getDistinctTitle(header, usedHeaders);
    usedHeaders.add(distinctHeader);
    return distinctHeader;
  });
}
