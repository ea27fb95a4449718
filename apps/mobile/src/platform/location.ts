import * as Location from 'expo-location';
import type { LocationService } from '../app-services';

/** `maximumAge` is for the browser, where expo-location would return the first fix forever. */
const POSITION_OPTIONS = { accuracy: Location.Accuracy.High, maximumAge: 0 };

export const location: LocationService = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  async getCurrentPosition() {
    const { coords } = await Location.getCurrentPositionAsync(POSITION_OPTIONS);
    return { lat: coords.latitude, lon: coords.longitude };
  },
};
