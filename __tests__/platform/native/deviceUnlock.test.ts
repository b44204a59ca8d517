import Biometrics from 'react-native-biometrics';
import { createDeviceUnlock } from '../../../src/platform/native/deviceUnlock';
import { buildNativeError } from './nativeError';

jest.mock('react-native-biometrics');

const { isSensorAvailable, simplePrompt } = Biometrics.prototype;

test('accepts the device PIN as well as biometrics', () => {
  createDeviceUnlock();

  expect(Biometrics).toHaveBeenCalledWith({ allowDeviceCredentials: true });
});

test.each([
  [true, { available: true, biometryType: 'FaceID' }],
  [false, { available: false, error: 'BIOMETRIC_ERROR_NONE_ENROLLED' }],
])('isAvailable returns %s for %j', async (expected, result) => {
  isSensorAvailable.mockResolvedValue(result);

  expect(await createDeviceUnlock().isAvailable()).toBe(expected);
});

test('isAvailable rejects while the sensor is busy', async () => {
  const error = 'BIOMETRIC_ERROR_HW_UNAVAILABLE';
  isSensorAvailable.mockResolvedValue({ available: false, error });

  await expect(createDeviceUnlock().isAvailable()).rejects.toThrow(error);
});

test('unlocks when the prompt succeeds', async () => {
  simplePrompt.mockResolvedValue({ success: true });

  expect(await createDeviceUnlock().requestUnlock('Exit kiosk')).toBe(true);
});

test('stays locked when the user cancels', async () => {
  simplePrompt.mockResolvedValue({
    success: false,
    error: 'User cancellation',
  });

  expect(await createDeviceUnlock().requestUnlock('Exit kiosk')).toBe(false);
});

test('stays locked on a lockout', async () => {
  const message = 'Too many attempts. Try again later.';
  simplePrompt.mockRejectedValue(buildNativeError(message, message));

  expect(await createDeviceUnlock().requestUnlock('Exit kiosk')).toBe(false);
});
