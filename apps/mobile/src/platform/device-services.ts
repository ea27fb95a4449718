import { randomUUID } from 'expo-crypto';
import type { DeviceServices } from '../app-services';
import { deviceStorage } from './storage/device-storage';
import { documents } from './documents';
import { location } from './location';
import { subscribeToNetwork } from './network';
import { sqlite } from './storage/sqlite';

export function createDeviceServices(): DeviceServices {
  return {
    clock: { getCurrentTime: () => new Date() },
    generateId: randomUUID,
    fetch: (input, init) => fetch(input, init),
    subscribeToNetwork,
    deviceStorage,
    sqlite,
    location,
    documents,
  };
}
