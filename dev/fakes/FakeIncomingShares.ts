import type { IncomingShares } from '../../src/platform/PlatformServices';
import type { Unsubscribe } from '../../src/utils/Store';

/** Text that is shared before the app subscribes is delivered as the launch share. */
export class FakeIncomingShares implements IncomingShares {
  private handler: ((text: string) => void) | null = null;
  private launchText: string | null = null;

  onSharedText(handler: (text: string) => void): Unsubscribe {
    this.handler = handler;
    if (this.launchText !== null) {
      handler(this.launchText);
      this.launchText = null;
    }
    return () => {
      this.handler = null;
    };
  }

  shareText(text: string): void {
    if (this.handler) {
      this.handler(text);
    } else {
      this.launchText = text;
    }
  }
}
