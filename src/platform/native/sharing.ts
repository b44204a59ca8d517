import FileSystem from 'react-native-fs';
import Share from 'react-native-share';
import type { Sharing } from '../PlatformServices';
import { countUtf8Bytes, replaceLoneSurrogates } from './utf8';

const CSV_EXTENSION = '.csv';
const MAX_BASE_NAME_BYTES = 255 - CSV_EXTENSION.length;
// react-native-fs parses a path as an unescaped URI on Android.
const URI_DELIMITERS = /[%#?:/\\]/g;

function sanitizeFileName(fileName: string): string {
  const baseName = replaceLoneSurrogates(fileName)
    .replace(/\.csv$/, '')
    .replace(URI_DELIMITERS, '_');
  const characters = Array.from(baseName).slice(0, MAX_BASE_NAME_BYTES);
  while (countUtf8Bytes(characters.join('')) > MAX_BASE_NAME_BYTES) {
    characters.pop();
  }
  return characters.join('') + CSV_EXTENSION;
}

export const sharing: Sharing = {
  async shareLink({ title, url }) {
    await Share.open({ subject: title, url, failOnCancel: false });
  },
  async createCsvFile(fileName) {
    const exportDirectory = `${FileSystem.CachesDirectoryPath}/exports`;
    const path = `${exportDirectory}/${sanitizeFileName(fileName)}`;
    if (await FileSystem.exists(exportDirectory)) {
      await FileSystem.unlink(exportDirectory);
    }
    await FileSystem.mkdir(exportDirectory);
    await FileSystem.writeFile(path, '', 'utf8');
    return {
      appendText: text =>
        FileSystem.appendFile(path, replaceLoneSurrogates(text), 'utf8'),
      async openShareSheet() {
        await Share.open({
          url: encodeURI(`file://${path}`),
          type: 'text/csv',
          failOnCancel: false,
        });
      },
    };
  },
};
