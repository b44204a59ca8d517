import { logError } from '../utils/logging';
import { useAppServices } from './useServices';

/** Returns a function that passes the clipboard's text to `onPaste`, or says why it cannot. */
export function usePasteFromClipboard(
  onPaste: (text: string) => void,
): () => Promise<void> {
  const { platform, toasts } = useAppServices();
  return () =>
    platform.clipboard.readText().then(
      text =>
        text.trim() === ''
          ? toasts.showToast({ message: 'There’s no text to paste.' })
          : onPaste(text),
      error => {
        logError('readClipboardText', error);
        toasts.showToast({ message: 'Couldn’t paste.', isError: true });
      },
    );
}
