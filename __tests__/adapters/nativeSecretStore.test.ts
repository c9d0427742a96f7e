import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { nativeSecretStore } from '../../src/adapters/secretStore/nativeSecretStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(async () => ({ service: 'service', storage: 'keychain' })),
}));

it('reads the stored password as the secret', async () => {
  getGenericPassword.mockResolvedValue({ username: 'session', password: 'tokens' });

  expect(await nativeSecretStore.readSecret()).toBe('tokens');
});

it('reads an empty keychain as null', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await nativeSecretStore.readSecret()).toBeNull();
});

it('keeps the secret on this device only', async () => {
  await nativeSecretStore.writeSecret('tokens');

  expect(setGenericPassword.mock.lastCall[2].accessible).toMatch(/ThisDeviceOnly$/);
});

it('rejects when the keychain answers false to a write', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(nativeSecretStore.writeSecret('tokens')).rejects.toThrow('did not store');
});

it('clears the service that it writes to', async () => {
  await nativeSecretStore.writeSecret('tokens');

  await nativeSecretStore.clearSecret();

  const { service } = setGenericPassword.mock.lastCall[2];
  expect(resetGenericPassword).toHaveBeenCalledWith({ service });
});
