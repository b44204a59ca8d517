import ReceiveSharingIntent from 'react-native-receive-sharing-intent';
import { logError } from '../../utils/logging';
import type { IncomingShares } from '../PlatformServices';

const SHARE_URL_SCHEME = 'FormfernShare';

interface SharedItem {
  text: string | null;
  weblink: string | null;
}

export const incomingShares: IncomingShares = {
  onSharedText(handler) {
    ReceiveSharingIntent.getReceivedFiles(
      ([item]: SharedItem[]) => {
        const text = item?.weblink ?? item?.text;
        if (text) {
          handler(text);
        }
      },
      (error: unknown) => logError('getReceivedFiles', error),
      SHARE_URL_SCHEME,
    );
    return () => ReceiveSharingIntent.clearReceivedFiles();
  },
};
