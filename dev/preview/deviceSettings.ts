import type { FakePurchaseResult } from '../fakes/FakePurchaseService';

/** The controls beside the phone frame. They survive a reload, so the app can start offline. */
export interface DeviceSettings {
  isAirplaneMode: boolean;
  purchaseResult: FakePurchaseResult;
  pushPermission: 'granted' | 'denied';
  unlockResult: 'succeeds' | 'fails' | 'unavailable';
}

const SETTINGS_KEY = 'deviceSettings';
const DEFAULT_SETTINGS: DeviceSettings = {
  isAirplaneMode: false,
  purchaseResult: 'active',
  pushPermission: 'granted',
  unlockResult: 'succeeds',
};

export function readDeviceSettings(): DeviceSettings {
  return {
    ...DEFAULT_SETTINGS,
    ...JSON.parse(localStorage.getItem(SETTINGS_KEY) ?? '{}'),
  };
}

export function writeDeviceSettings(changes: Partial<DeviceSettings>): void {
  localStorage.setItem(
    SETTINGS_KEY,
    JSON.stringify({ ...readDeviceSettings(), ...changes }),
  );
}
