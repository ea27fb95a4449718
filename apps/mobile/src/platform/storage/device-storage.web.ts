import type { DeviceStorage } from '../../app-services';

/** Holds no secret: the server gives a browser its session token as an httpOnly cookie only. */
export const deviceStorage: DeviceStorage = {
  getItem: (key) => Promise.resolve(localStorage.getItem(key)),
  setItem: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
  removeItem: (key) => Promise.resolve(localStorage.removeItem(key)),
};
