import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createForegroundStore } from '../../../src/platform/native/foreground';
import { createNetwork } from '../../../src/platform/native/network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

describe('network', () => {
  test.each([
    [false, { type: 'none', isConnected: false }],
    [true, { type: 'unknown', isConnected: null }],
    [true, { type: 'wifi', isConnected: true, isInternetReachable: false }],
  ])('isOnline is %s for %j', (expected, state) => {
    const { isOnline } = createNetwork();
    const [listener] = NetInfo.addEventListener.mock.lastCall;

    listener(state);

    expect(isOnline.getState()).toBe(expected);
  });

  test('disables the reachability probe', () => {
    createNetwork();
    const [configuration] = NetInfo.configure.mock.lastCall;

    expect(configuration.reachabilityShouldRun()).toBe(false);
  });
});

test.each([
  [true, 'active'],
  // iOS is inactive under the Face ID prompt and the sign-in sheet.
  [true, 'inactive'],
  [false, 'background'],
])('isForeground is %s in the app state %s', (expected, appState) => {
  const isForeground = createForegroundStore();
  const [, listener] = AppState.addEventListener.mock.lastCall;

  listener(appState);

  expect(isForeground.getState()).toBe(expected);
});
