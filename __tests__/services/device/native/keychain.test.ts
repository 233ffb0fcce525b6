import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import { keychain } from '../../../../services/device/native/keychain';

jest.mock('react-native-keychain', () => ({
  ...jest.requireActual(
    '../../../../node_modules/react-native-keychain/src/enums',
  ),
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

test('setSecret stores a device-only item that needs no biometric prompt', async () => {
  setGenericPassword.mockResolvedValue({ service: 'token' });

  await keychain.setSecret('token', 'abc');

  expect(setGenericPassword).toHaveBeenCalledWith('token', 'abc', {
    service: 'token',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('setSecret rejects when the library resolves with false', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(keychain.setSecret('token', 'abc')).rejects.toThrow('token');
});

test('getSecret returns the password of the service named by the key', async () => {
  getGenericPassword.mockImplementation(async ({ service }) => ({
    password: `${service} value`,
  }));

  expect(await keychain.getSecret('token')).toBe('token value');
});

test('getSecret returns null for a missing item', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await keychain.getSecret('token')).toBeNull();
});

test('removeSecret resets only the service named by the key', async () => {
  await keychain.removeSecret('token');

  expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'token' });
});
