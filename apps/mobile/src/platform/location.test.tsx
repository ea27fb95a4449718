import { MINUTE_MS } from '@drone-pilot/domain/values/time';
import { getForegroundPermissionsAsync, watchPositionAsync } from 'expo-location';
import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

/** Returns the reported accuracy of each of a series of 5 m fixes with the ages `agesMs`. */
function watchAccuracies(agesMs: number[]) {
  const accuracies: number[] = [];
  watchPositionAsync.mockImplementation(async (_options, onLocation) => {
    const coords = { latitude: 37, longitude: -122, accuracy: 5 };
    for (const ageMs of agesMs) onLocation({ coords, timestamp: Date.now() - ageMs });
  });
  location.watchPosition((fix) => accuracies.push(fix.accuracyMeters), jest.fn());
  return accuracies;
}

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('reports the permission %j as %s', async (response, expectedPermission) => {
  getForegroundPermissionsAsync.mockResolvedValue(response);
  expect(await location.getPermission()).toBe(expectedPermission);
});

it('reports a cached first fix as inaccurate', () => {
  expect(watchAccuracies([MINUTE_MS])[0]).toBeGreaterThan(1800);
});

it("reports a later fix as accurate although the device's clock is ahead", () => {
  expect(watchAccuracies([MINUTE_MS, MINUTE_MS])[1]).toBe(5);
});

it('reports a watch that cannot start', async () => {
  const error = new Error('location services are disabled');
  watchPositionAsync.mockRejectedValue(error);
  expect(await new Promise((resolve) => location.watchPosition(jest.fn(), resolve))).toBe(error);
});

it('removes a watch that is stopped before it has started', async () => {
  const remove = jest.fn();
  watchPositionAsync.mockResolvedValue({ remove });

  location.watchPosition(jest.fn(), jest.fn())();

  await new Promise((resolve) => setImmediate(resolve));
  expect(remove).toHaveBeenCalledTimes(1);
});
