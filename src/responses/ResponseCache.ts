import { v4 as generateUuid } from 'uuid';
import * as v from 'valibot';
import type { RecordFormat } from '../services/storage/recordFormat';
import type { RecordStorage } from '../services/storage/RecordStorage';
import { SerialQueue } from '../utils/SerialQueue';
import {
  CHUNK_RECORD_FORMAT,
  decodeChunk,
  encodeChunk,
} from './responseChunks';
import type { FormResponse, ResponseSnapshot } from './types';

// Characters of JSON for all forms together: about 150,000 responses of 20 answers.
const DEFAULT_MAX_TEXT_LENGTH = 100_000_000;
const KEY_PREFIX = 'responses/';
const MANIFEST_NAME = 'manifest';

const chunkSchema = v.object({
  keys: v.pipe(v.array(v.string()), v.nonEmpty()),
  endIndex: v.number(),
  textLength: v.number(),
});
const manifestSchema = v.object({
  formId: v.string(),
  chunks: v.array(chunkSchema),
  metadata: v.object({
    cursor: v.string(),
    cutoff: v.string(),
    answerKey: v.string(),
    updatedAtMs: v.number(),
  }),
});
type Chunk = v.InferOutput<typeof chunkSchema>;
type Manifest = v.InferOutput<typeof manifestSchema>;

const MANIFEST_FORMAT: RecordFormat<Manifest> = {
  version: 1,
  schema: manifestSchema,
};

/**
 * Stores a snapshot as immutable chunks and a manifest that lists them. The manifest is written
 * last, so an interrupted write leaves the earlier snapshot intact.
 */
export class ResponseCache {
  // A concurrent write would delete the chunks that another has not listed yet.
  private readonly writeQueue = new SerialQueue();

  constructor(
    private readonly storage: RecordStorage,
    private readonly maxTextLength = DEFAULT_MAX_TEXT_LENGTH,
  ) {}

  /** Returns null when any part of the snapshot is missing or unreadable. */
  async readSnapshot(formId: string): Promise<ResponseSnapshot | null> {
    const manifest = await this.readManifest(formId);
    if (!manifest) {
      return null;
    }
    const responses: FormResponse[] = [];
    for (const { keys } of manifest.chunks) {
      const { values } = await this.storage.readRecords(
        keys,
        CHUNK_RECORD_FORMAT,
      );
      if (values.size < keys.length) {
        return null;
      }
      responses.push(...decodeChunk([...values.values()]));
    }
    return { ...manifest.metadata, responses };
  }

  /** Keeps the stored chunks whose responses `snapshot` shares with `previous`. */
  writeSnapshot(
    formId: string,
    snapshot: ResponseSnapshot,
    previous: ResponseSnapshot | null = null,
  ): Promise<void> {
    return this.writeQueue.runTask(async () => {
      const { responses, ...metadata } = snapshot;
      const storedManifest = await this.readManifest(formId);
      const chunks =
        storedManifest && previous
          ? listReusableChunks(storedManifest, previous, responses)
          : [];
      try {
        await this.appendChunks(formId, responses, chunks);
        await this.storage.writeRecord(
          getManifestKey(formId),
          MANIFEST_FORMAT,
          { formId, chunks, metadata },
        );
      } finally {
        await this.deleteUnusedRecords();
      }
    });
  }

  deleteSnapshot(formId: string): Promise<void> {
    return this.writeQueue.runTask(async () =>
      this.storage.deleteRecords(
        await this.storage.listKeys(getKeyPrefix(formId)),
      ),
    );
  }

  private readManifest(formId: string): Promise<Manifest | null> {
    return this.storage.readRecord(getManifestKey(formId), MANIFEST_FORMAT);
  }

  /** Writes one chunk at a time, so that an Outbox write never waits behind a whole snapshot. */
  private async appendChunks(
    formId: string,
    responses: readonly FormResponse[],
    chunks: Chunk[],
  ): Promise<void> {
    let endIndex = chunks.at(-1)?.endIndex ?? 0;
    while (endIndex < responses.length) {
      const { recordTexts, responseCount, textLength } = encodeChunk(
        responses,
        endIndex,
      );
      const textsByKey = Object.fromEntries(
        recordTexts.map(text => [getKeyPrefix(formId) + generateUuid(), text]),
      );
      endIndex += responseCount;
      chunks.push({ keys: Object.keys(textsByKey), endIndex, textLength });
      if (sumTextLengths(chunks) > this.maxTextLength) {
        throw new Error(
          `responses of formId=${formId} exceed maxTextLength=${this.maxTextLength}`,
        );
      }
      await this.storage.writeEncodedRecords(textsByKey);
    }
  }

  /** Deletes chunks that no manifest lists, and the least recently updated forms over the limit. */
  private async deleteUnusedRecords(): Promise<void> {
    const keys = await this.storage.listKeys(KEY_PREFIX);
    const { values: manifests } = await this.storage.readRecords(
      keys.filter(key => key.endsWith(MANIFEST_NAME)),
      MANIFEST_FORMAT,
    );
    const newestFirst = [...manifests.values()].sort(
      (left, right) => right.metadata.updatedAtMs - left.metadata.updatedAtMs,
    );
    const unusedKeys = new Set(keys);
    let textLength = 0;
    for (const { formId, chunks } of newestFirst) {
      textLength += sumTextLengths(chunks);
      if (textLength <= this.maxTextLength) {
        unusedKeys.delete(getManifestKey(formId));
        chunks
          .flatMap(chunk => chunk.keys)
          .forEach(key => unusedKeys.delete(key));
      }
    }
    await this.storage.deleteRecords([...unusedKeys]);
  }
}

function getKeyPrefix(formId: string): string {
  return `${KEY_PREFIX}${formId}/`;
}

function getManifestKey(formId: string): string {
  return getKeyPrefix(formId) + MANIFEST_NAME;
}

function sumTextLengths(chunks: readonly Chunk[]): number {
  return chunks.reduce((total, chunk) => total + chunk.textLength, 0);
}

function listReusableChunks(
  { chunks, metadata }: Manifest,
  previous: ResponseSnapshot,
  responses: readonly FormResponse[],
): Chunk[] {
  const isPreviousStored =
    metadata.cursor === previous.cursor &&
    metadata.updatedAtMs === previous.updatedAtMs;
  if (!isPreviousStored) {
    return [];
  }
  if (responses === previous.responses) {
    return chunks;
  }
  const changedIndex = previous.responses.findIndex(
    (response, index) => response !== responses[index],
  );
  // The last chunk is written again, so that it fills up before another one starts.
  return chunks
    .slice(0, -1)
    .filter(chunk => changedIndex === -1 || chunk.endIndex <= changedIndex);
}
