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
  const responseTexts: string[] = [];
  let textLength = 0;
  for (let index = startIndex; index < responses.length; index += 1) {
    const text = JSON.stringify(responses[index]);
    const length = text.length + ','.length;
    if (index > startIndex && textLength + length > MAX_RECORD_LENGTH) {
      break;
    }
    responseTexts.push(text);
    textLength += length;
  }
  const listText = `[${responseTexts.join(',')}]`;
  const recordTexts =
    textLength > MAX_RECORD_LENGTH
      ? splitText(listText).map(text => encodeRecord(CHUNK_RECORD_FORMAT, text))
      : [wrapInEnvelope(listText)];
  return { recordTexts, responseCount: responseTexts.length, textLength };
}

/** Equals `encodeRecord` of the parsed `listText`, without serializing each response again. */
function wrapInEnvelope(listText: string): string {
  return `{"version":${CHUNK_RECORD_FORMAT.version},"value":${listText}}`;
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
