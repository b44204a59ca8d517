import FileSystem from 'react-native-fs';
import type { ImageFiles } from '../PlatformServices';

function getAbsolutePath(path: string): string {
  return `${FileSystem.DocumentDirectoryPath}/images/${path}`;
}

export const imageFiles: ImageFiles = {
  async downloadImage(url, path) {
    const filePath = getAbsolutePath(path);
    if (await FileSystem.exists(filePath)) {
      return;
    }
    await FileSystem.mkdir(filePath.slice(0, filePath.lastIndexOf('/')), {
      NSURLIsExcludedFromBackupKey: true,
    });
    const partialPath = `${filePath}.partial`;
    const { statusCode } = await FileSystem.downloadFile({
      fromUrl: url,
      toFile: partialPath,
    }).promise;
    if (statusCode !== 200) {
      throw new Error(`image download answered statusCode=${statusCode}`);
    }
    await FileSystem.moveFile(partialPath, filePath);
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
