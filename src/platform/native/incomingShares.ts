import ReceiveSharingIntent from 'react-native-receive-sharing-intent';
import { logError } from '../../utils/logging';
import type { IncomingShares } from '../PlatformServices';
import { URL_SCHEME } from './urlScheme';

/** The library puts text that starts with "http" in `weblink`, and any other in `text`. */
interface SharedItem {
  text: string | null;
  weblink: string | null;
}

/**
 * The library's listeners cannot be removed, and Android can mount the app again in the same
 * runtime. So this listens once, and keeps the latest text until a handler takes it.
 */
export function createIncomingShares(): IncomingShares {
  let currentHandler: ((text: string) => void) | null = null;
  let pendingText: string | null = null;

  function deliverPendingText(): void {
    if (currentHandler && pendingText) {
      currentHandler(pendingText);
      pendingText = null;
    }
  }

  ReceiveSharingIntent.getReceivedFiles(
    ([item]: SharedItem[]) => {
      if (item) {
        pendingText = item.weblink ?? item.text;
        deliverPendingText();
      }
    },
    (error: unknown) => logError('getReceivedFiles', error),
    URL_SCHEME,
  );

  return {
    onSharedText(handler) {
      currentHandler = handler;
      deliverPendingText();
      return () => {
        if (currentHandler === handler) {
          currentHandler = null;
        }
      };
    },
  };
}
