import FileSystem from 'react-native-fs';
import Share from 'react-native-share';
import type { Sharing } from '../PlatformServices';

export const sharing: Sharing = {
  async shareLink({ title, url }) {
    await Share.open({ subject: title, url, failOnCancel: false });
  },
  async createCsvFile(fileName) {
    const exportDirectory = `${FileSystem.CachesDirectoryPath}/exports`;
    const path = `${exportDirectory}/${fileName}`;
    if (await FileSystem.exists(exportDirectory)) {
      await FileSystem.unlink(exportDirectory);
    }
    await FileSystem.mkdir(exportDirectory);
    await FileSystem.writeFile(path, '', 'utf8');
    return {
      appendText: text => FileSystem.appendFile(path, text, 'utf8'),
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
