import { getCurrentPositionAsync } from 'expo-location';
import { location } from './location';

jest.mock('expo-location', () => ({ Accuracy: {}, getCurrentPositionAsync: jest.fn() }));

function getPositionWithAccuracy(accuracy: number | null) {
  getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 37, longitude: -122, accuracy },
  });
  return location.getCurrentPosition();
}

it.each([5, 500, null])('returns a position whose accuracy is %s m', async (accuracy) => {
  expect(await getPositionWithAccuracy(accuracy)).toEqual({ lat: 37, lon: -122 });
});

it('rejects a position whose accuracy is worse than 500 m', async () => {
  await expect(getPositionWithAccuracy(501)).rejects.toThrow('received 501');
});
