import { createStore, delMany, get, keys, set } from 'idb-keyval';
import type {
  ImageFiles,
  PickedImage,
} from '../../../src/platform/PlatformServices';

const imageStore = createStore('images', 'images');

export const imageFiles: ImageFiles = {
  async downloadImage(url, path) {
    if (await get(path, imageStore)) {
      return;
    }
    const response = await fetch(url);
    if (!response.ok) {
      throw new Error(`image download answered status=${response.status}`);
    }
    await set(path, await response.blob(), imageStore);
  },
  async findImageUri(path) {
    const blob = await get<Blob>(path, imageStore);
    return blob ? URL.createObjectURL(blob) : null;
  },
  async deleteDirectory(path) {
    const paths = await keys<string>(imageStore);
    await delMany(
      paths.filter(key => key.startsWith(`${path}/`)),
      imageStore,
    );
  },
};

export function pickImage(): Promise<PickedImage | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  return new Promise(resolve => {
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(
        file
          ? {
              uri: URL.createObjectURL(file),
              byteCount: file.size,
              formDataPart: file,
            }
          : null,
      );
    });
    input.click();
  });
}
