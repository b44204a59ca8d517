import { WritableStore } from '../../src/utils/Store';
import { FakeIncomingShares } from '../fakes/FakeIncomingShares';
import { FakePurchaseService } from '../fakes/FakePurchaseService';
import { FakePush } from '../fakes/FakePush';
import {
  readDeviceSettings,
  writeDeviceSettings,
  type DeviceSettings,
} from './deviceSettings';

declare global {
  interface Window {
    previewDevice: PreviewDevice;
  }
}

/** The simulated device, which the frame's controls and the Playwright tests drive. */
export class PreviewDevice {
  readonly isOnline = new WritableStore(true);
  readonly isForeground = new WritableStore(true);
  readonly purchases = new FakePurchaseService();
  readonly push = new FakePush();
  readonly incomingShares = new FakeIncomingShares();
  readonly sharedLinks: string[] = [];
  isKeptAwake = false;

  constructor() {
    this.applySettings();
    for (const eventName of ['storage', 'online', 'offline']) {
      window.addEventListener(eventName, () => this.applySettings());
    }
  }

  updateSettings(changes: Partial<DeviceSettings>): void {
    writeDeviceSettings(changes);
    this.applySettings();
  }

  shareText(text: string): void {
    this.incomingShares.shareText(text);
  }

  private applySettings(): void {
    const settings = readDeviceSettings();
    this.purchases.result = settings.purchaseResult;
    this.push.permission = settings.pushPermission;
    this.isOnline.setState(navigator.onLine && !settings.isAirplaneMode);
  }
}
