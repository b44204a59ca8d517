import type { Sharing } from '../../../src/platform/PlatformServices';
import { reportShareSheet } from '../shareSheetChannel';

/** Appends each shared link to `sharedLinks`, and downloads each shared file. */
export function createSharing(sharedLinks: string[]): Sharing {
  return {
    async shareLink({ url }) {
      sharedLinks.push(url);
      reportShareSheet(url);
    },
    async createCsvFile(fileName) {
      const parts: string[] = [];
      return {
        async appendText(text) {
          parts.push(text);
        },
        async openShareSheet() {
          const link = document.createElement('a');
          link.href = URL.createObjectURL(new Blob(parts));
          link.download = fileName;
          link.click();
          reportShareSheet(fileName);
        },
      };
    },
  };
}
