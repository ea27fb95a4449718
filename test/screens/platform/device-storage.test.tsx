import { deviceStorage } from '@drone-pilot/mobile/src/platform/storage/device-storage';

jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const keychain = new Map();
  return {
    getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => void keychain.set(key, value),
    deleteValueWithKeyAsync: async (key) => void keychain.delete(key),
  };
});

it('returns null for a key that was never set', async () => {
  expect(await deviceStorage.getItem('unset')).toBeNull();
});

it('returns the stored value', async () => {
  await deviceStorage.setItem('account-databases', '[]');
  expect(await deviceStorage.getItem('account-databases')).toBe('[]');
});

it('removes a value', async () => {
  await deviceStorage.setItem('account', '{}');
  await deviceStorage.removeItem('account');
  expect(await deviceStorage.getItem('account')).toBeNull();
});
