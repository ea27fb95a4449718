import * as Location from 'expo-location';
import type { LocationService } from '../app-services';

/** `maximumAge` is for the browser, where expo-location would return the first fix forever. */
const POSITION_OPTIONS = { accuracy: Location.Accuracy.High, maximumAge: 0 };

/** A facility map cell is about 900 m long. An approximate location can be several cells away. */
const MAX_POSITION_ERROR_METERS = 500;

export const location: LocationService = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  async getCurrentPosition() {
    const { coords } = await Location.getCurrentPositionAsync(POSITION_OPTIONS);
    if (coords.accuracy !== null && coords.accuracy > MAX_POSITION_ERROR_METERS) {
      throw new Error(
        `accuracy must be at most ${MAX_POSITION_ERROR_METERS} m, received ${coords.accuracy}`,
      );
    }
    return { lat: coords.latitude, lon: coords.longitude };
  },
};
