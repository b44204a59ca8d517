import * as v from 'valibot';
import {
  encodeRecord,
  type RecordFormat,
} from '../services/storage/recordFormat';
import type { FormResponse } from './types';

// A UTF-16 code unit takes at most three bytes in UTF-8, so a record stays below 500 kB.
const MAX_RECORD_LENGTH = 160_000;

/** A list of responses, or one fragment of the JSON of a response that exceeds a record. */
type ChunkRecord = FormResponse[] | string;

// Only the envelope is validated: checking each response would take longer than parsing it.
export const CHUNK_RECORD_FORMAT: RecordFormat<ChunkRecord> = {
  version: 1,
  schema: v.union([v.custom<FormResponse[]>(Array.isArray), v.string()]),
};

interface EncodedChunk {
  recordTexts: string[];
  responseCount: number;
  textLength: number;
}

/** Encodes as many responses from `startIndex` as fit in a record, and at least one. */
export function encodeChunk(
  responses: readonly FormResponse[],
  startIndex: number,
): EncodedChunk {
  let endIndex = startIndex;
  let textLength = 0;
  while (endIndex < responses.length) {
    const length = JSON.stringify(responses[endIndex]).length + ','.length;
    if (endIndex > startIndex && textLength + length > MAX_RECORD_LENGTH) {
      break;
    }
    textLength += length;
    endIndex += 1;
  }
  const chunk = responses.slice(startIndex, endIndex);
  const records =
    textLength > MAX_RECORD_LENGTH ? splitText(JSON.stringify(chunk)) : [chunk];
  return {
    recordTexts: records.map(record =>
      encodeRecord(CHUNK_RECORD_FORMAT, record),
    ),
    responseCount: chunk.length,
    textLength,
  };
}

export function decodeChunk(records: ChunkRecord[]): FormResponse[] {
  const [firstRecord] = records;
  return Array.isArray(firstRecord)
    ? firstRecord
    : JSON.parse(records.join(''));
}

function splitText(text: string): string[] {
  const fragmentCount = Math.ceil(text.length / MAX_RECORD_LENGTH);
  return Array.from({ length: fragmentCount }, (_, index) =>
    text.slice(index * MAX_RECORD_LENGTH, (index + 1) * MAX_RECORD_LENGTH),
  );
}
