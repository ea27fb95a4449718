import * as SecureStore from 'expo-secure-store';
import type { DeviceStorage } from '../../app-services';

export const deviceStorage: DeviceStorage = {
  getItem: (key) => SecureStore.getItemAsync(key),
  setItem: (key, value) => SecureStore.setItemAsync(key, value),
  removeItem: (key) => SecureStore.deleteItemAsync(key),
};
