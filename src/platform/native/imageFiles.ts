import FileSystem, { type DownloadResult } from 'react-native-fs';
import type { ImageFiles } from '../PlatformServices';

function getAbsolutePath(path: string): string {
  return `${FileSystem.DocumentDirectoryPath}/images/${path}`;
}

function downloadFile(
  fromUrl: string,
  toFile: string,
): Promise<DownloadResult> {
  return new Promise((resolve, reject) => {
    FileSystem.downloadFile({
      fromUrl,
      toFile,
      // When iOS could resume an interrupted download, the library never settles its promise.
      resumable: () => reject(new Error('image download was interrupted')),
    }).promise.then(resolve, reject);
  });
}

async function storeImage(url: string, filePath: string): Promise<void> {
  if (await FileSystem.exists(filePath)) {
    return;
  }
  await FileSystem.mkdir(filePath.slice(0, filePath.lastIndexOf('/')), {
    NSURLIsExcludedFromBackupKey: true,
  });
  const partialPath = `${filePath}.partial`;
  const { statusCode } = await downloadFile(url, partialPath);
  if (statusCode !== 200) {
    throw new Error(`image download returned statusCode=${statusCode}`);
  }
  await FileSystem.moveFile(partialPath, filePath);
}

// Concurrent downloads of one path would write to the same partial file.
const pendingDownloads = new Map<string, Promise<void>>();

export const imageFiles: ImageFiles = {
  downloadImage(url, path) {
    const download =
      pendingDownloads.get(path) ??
      storeImage(url, getAbsolutePath(path)).finally(() =>
        pendingDownloads.delete(path),
      );
    pendingDownloads.set(path, download);
    return download;
  },
  async findImageUri(path) {
    const filePath = getAbsolutePath(path);
    return (await FileSystem.exists(filePath)) ? `file://${filePath}` : null;
  },
  async deleteDirectory(path) {
    const directory = getAbsolutePath(path);
    if (await FileSystem.exists(directory)) {
      await FileSystem.unlink(directory);
    }
  },
};
