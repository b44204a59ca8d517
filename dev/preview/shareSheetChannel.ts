// Carries what the app shares from its iframe to the controls beside the phone frame.
const shareSheetChannel = new BroadcastChannel('shareSheet');

export function reportShareSheet(description: string): void {
  shareSheetChannel.postMessage(description);
}

export function onShareSheetOpened(
  handler: (description: string) => void,
): void {
  shareSheetChannel.addEventListener('message', event => handler(event.data));
}
