import { MAX_IMAGE_MEGABYTES } from '../forms/limits';
import type { Item } from '../forms/types';
import type { PickedImage } from '../platform/PlatformServices';
import { ApiError } from '../services/api/ApiError';
import type { Schemas } from '../services/api/types';
import type { AccountContext } from '../services/serviceContext';

const MAX_IMAGE_BYTE_COUNT = MAX_IMAGE_MEGABYTES * 1024 * 1024;
const UPLOAD_TIMEOUT_MS = 90_000;

/**
 * An edit holds a picked image by its local URI, so it shows at once. The upload waits until the
 * edit is sent, because the server's address for it expires.
 */
export class ImageUploader {
  private readonly pickedImagesByUri = new Map<string, PickedImage>();

  constructor(
    private readonly context: Pick<AccountContext, 'api' | 'platform'>,
  ) {}

  /** Returns the local URI of the picked image, or null when the user cancels. */
  async pickImage(): Promise<string | null> {
    const image = await this.context.platform.pickImage();
    if (!image) {
      return null;
    }
    if (image.byteCount > MAX_IMAGE_BYTE_COUNT) {
      throw new ApiError('image_too_large', `byteCount=${image.byteCount}`);
    }
    this.pickedImagesByUri.set(image.uri, image);
    return image.uri;
  }

  /** Returns `edit` with the local URI of a picked image replaced by its uploaded address. */
  async uploadEditImage(edit: Schemas['Edit']): Promise<Schemas['Edit']> {
    if (edit.type === 'createItem') {
      return { ...edit, item: await this.uploadItemImage(edit.item) };
    }
    if (edit.type === 'updateItem') {
      const updatedItem = await this.uploadItemImage(edit.updatedItem);
      return { ...edit, updatedItem };
    }
    return edit;
  }

  private async uploadItemImage(item: Item): Promise<Item> {
    if (!('image' in item) || !item.image) {
      return item;
    }
    const pickedImage = this.pickedImagesByUri.get(item.image.uri);
    if (!pickedImage) {
      return item;
    }
    const formData = new FormData();
    formData.append('image', pickedImage.formDataPart);
    const { uri } = await this.context.api.sendRequest(
      client =>
        client.POST('/images', {
          // The generated type of a file is a string, so the serializer supplies the real body.
          body: { image: pickedImage.uri },
          bodySerializer: () => formData,
        }),
      { timeoutMs: UPLOAD_TIMEOUT_MS },
    );
    return { ...item, image: { ...item.image, uri } };
  }
}
