import { v4 as createUuid } from 'uuid';
import * as v from 'valibot';
import { isChoiceQuestion, type Form, type Option } from '../forms/types';
import type { AccountContext } from '../services/serviceContext';
import type { RecordFormat } from '../services/storage/recordFormat';
import { logError } from '../utils/logging';
import { SerialQueue } from '../utils/SerialQueue';

/** A form's downloaded images, by image key. */
type ImageIndex = Record<
  string,
  { revisionId: string; sourceUri: string; directory: string }
>;

const INDEX_FORMAT: RecordFormat<ImageIndex> = {
  version: 1,
  schema: v.record(
    v.string(),
    v.object({
      revisionId: v.string(),
      sourceUri: v.string(),
      directory: v.string(),
    }),
  ),
};

// iOS needs an extension to load a local image, and detects the real format from the content.
const FILE_NAME = 'image.png';

/** Identifies an image by its position in the form, because Google's image URIs expire. */
export function getImageKey(itemId: string, option?: Option): string {
  return option ? `${itemId}/${option.value}` : itemId;
}

/** Returns the URI of each image in `form`, by image key. */
function listImageUris(form: Form): Map<string, string> {
  const uris = new Map<string, string>();
  for (const item of form.items) {
    if ('image' in item && item.image) {
      uris.set(getImageKey(item.itemId), item.image.uri);
    }
    if (item.kind === 'question' && isChoiceQuestion(item.question)) {
      for (const option of item.question.options) {
        if (option.image) {
          uris.set(getImageKey(item.itemId, option), option.image.uri);
        }
      }
    }
  }
  return uris;
}

/** Keeps each form's images on the device, for collecting offline. */
export class FormImageCache {
  private readonly downloadQueue = new SerialQueue();

  constructor(
    private readonly context: Pick<
      AccountContext,
      'account' | 'platform' | 'storage'
    >,
  ) {}

  /** Returns the URI of the downloaded copy, or null. */
  async findImageUri(formId: string, imageKey: string): Promise<string | null> {
    const entry = (await this.readIndex(formId))[imageKey];
    return entry
      ? this.context.platform.imageFiles.findImageUri(
          `${entry.directory}/${FILE_NAME}`,
        )
      : null;
  }

  /** Downloads new and changed images, and deletes those that `form` no longer has. */
  downloadImages(form: Form): Promise<void> {
    // Each run reads and rewrites an index, so runs are serialized.
    return this.downloadQueue.runTask(() => this.replaceImages(form));
  }

  private async replaceImages(form: Form): Promise<void> {
    const { imageFiles } = this.context.platform;
    const previousIndex = await this.readIndex(form.formId);
    const imageUris = listImageUris(form);
    if (imageUris.size === 0 && Object.keys(previousIndex).length === 0) {
      return;
    }

    const index: ImageIndex = {};
    for (const [imageKey, sourceUri] of imageUris) {
      const previousEntry = previousIndex[imageKey];
      // Within one revision an image is unchanged, even if its URI differs on each read.
      const isCurrent =
        previousEntry?.revisionId === form.revisionId ||
        previousEntry?.sourceUri === sourceUri;
      const entry = isCurrent
        ? previousEntry
        : ((await this.downloadImage(form, sourceUri)) ?? previousEntry);
      if (entry) {
        index[imageKey] = entry;
      }
    }
    await this.context.storage.writeRecord(
      getIndexKey(form.formId),
      INDEX_FORMAT,
      index,
    );
    for (const [imageKey, entry] of Object.entries(previousIndex)) {
      if (index[imageKey] !== entry) {
        await imageFiles.deleteDirectory(entry.directory);
      }
    }
  }

  /** Returns null on failure, so that one broken image does not stop the others. */
  private async downloadImage(
    { formId, revisionId }: Form,
    sourceUri: string,
  ): Promise<ImageIndex[string] | null> {
    const { imageFiles } = this.context.platform;
    const directory = `${this.context.account.providerUserId}/${formId}/${createUuid()}`;
    try {
      await imageFiles.downloadImage(sourceUri, `${directory}/${FILE_NAME}`);
      return { revisionId, sourceUri, directory };
    } catch (error) {
      logError('downloadImage', error);
      await imageFiles.deleteDirectory(directory);
      return null;
    }
  }

  private async readIndex(formId: string): Promise<ImageIndex> {
    const { storage } = this.context;
    return (await storage.readRecord(getIndexKey(formId), INDEX_FORMAT)) ?? {};
  }
}

function getIndexKey(formId: string): string {
  return `formImages/${formId}`;
}
