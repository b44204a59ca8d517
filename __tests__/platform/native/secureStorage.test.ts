import * as Keychain from 'react-native-keychain';
import { secureStorage } from '../../../src/platform/native/secureStorage';
import { buildNativeError } from './nativeError';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  ERROR_CODE: {
    AUTH_INTERACTION_NOT_ALLOWED: 'E_AUTH_INTERACTION_NOT_ALLOWED',
  },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const service = 'app.formfern.session';

test('reads the stored secret', async () => {
  Keychain.getGenericPassword.mockResolvedValue({
    service,
    password: 'secret',
  });

  expect(await secureStorage.readSecret()).toBe('secret');
});

test('reads null when nothing is stored', async () => {
  Keychain.getGenericPassword.mockResolvedValue(false);

  expect(await secureStorage.readSecret()).toBeNull();
});

test.each(['E_STORAGE_ACCESS_ERROR', 'E_AUTH_INVALIDATED', 'E_INTERNAL_ERROR'])(
  'reads null when decryption fails with %s',
  async code => {
    Keychain.getGenericPassword.mockRejectedValue(
      buildNativeError(code, 'Could not decrypt data'),
    );

    expect(await secureStorage.readSecret()).toBeNull();
  },
);

test('throws when the device is still locked', async () => {
  const error = buildNativeError(
    'E_AUTH_INTERACTION_NOT_ALLOWED',
    'User interaction is not allowed.',
  );
  Keychain.getGenericPassword.mockRejectedValue(error);

  await expect(secureStorage.readSecret()).rejects.toBe(error);
});

test('writes a secret that cannot migrate to another device', async () => {
  Keychain.setGenericPassword.mockResolvedValue({
    service,
    storage: 'keychain',
  });

  await secureStorage.writeSecret('secret');

  expect(Keychain.setGenericPassword).toHaveBeenCalledWith(
    'session',
    'secret',
    {
      service,
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    },
  );
});

test('throws when the write is refused', async () => {
  Keychain.setGenericPassword.mockResolvedValue(false);

  await expect(secureStorage.writeSecret('secret')).rejects.toThrow('refused');
});

test('deletes the secret of its own service', async () => {
  await secureStorage.deleteSecret();

  expect(Keychain.resetGenericPassword).toHaveBeenCalledWith({ service });
});
