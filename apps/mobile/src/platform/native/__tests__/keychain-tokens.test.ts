import { setGenericPassword } from 'react-native-keychain';
import { expect, it, vi } from 'vitest';
import { keychainTokens } from '../keychain-tokens';

vi.mock('react-native-keychain', () => {
  type Options = { service: string };
  const items = new Map<string, object>();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
    getGenericPassword: async ({ service }: Options) => items.get(service) ?? false,
    resetGenericPassword: async ({ service }: Options) => items.delete(service),
    setGenericPassword: vi.fn(async (username: string, password: string, { service }: Options) => {
      items.set(service, { username, password });
      return { service };
    }),
  };
});

const issued = { server: 'https://chats.example.com', token: 'secret' };

it('keeps a token with its server, on this device only, until it is cleared', async () => {
  await keychainTokens.write(issued);
  expect(await keychainTokens.read()).toEqual(issued);
  expect(vi.mocked(setGenericPassword).mock.lastCall![2]!.accessible).toMatch(/ThisDeviceOnly$/);

  await keychainTokens.clear();
  expect(await keychainTokens.read()).toBeNull();
});

it('fails when the keychain answers false', async () => {
  vi.mocked(setGenericPassword).mockResolvedValueOnce(false);
  await expect(keychainTokens.write(issued)).rejects.toThrow('keychain');
});
