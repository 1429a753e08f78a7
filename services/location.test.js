import * as Location from 'expo-location';

import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  getForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const POSITION = {
  coords: { latitude: -33.87, longitude: 151.21 },
  timestamp: Date.UTC(2027, 0, 7),
};

test('getCurrentFix resolves to the lat, lon and fixTime of the position', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(POSITION);
  expect(await location.getCurrentFix()).toEqual({
    lat: -33.87,
    lon: 151.21,
    fixTime: '2027-01-07T00:00:00.000Z',
  });
});

test('requests low accuracy without a settings dialog', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(POSITION);
  await location.getCurrentFix();
  expect(Location.getCurrentPositionAsync).toHaveBeenLastCalledWith({
    accuracy: Location.Accuracy.Low,
    mayShowUserSettingsDialog: false,
  });
});

test('rejects after 10 s without a position', async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const request = location.getCurrentFix();
  jest.advanceTimersByTime(10000);
  await expect(request).rejects.toThrow('timed out');
});

test('getLastKnownFix resolves to null without a cached position', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  expect(await location.getLastKnownFix()).toBeNull();
});

test.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'denied'],
  ['denied', false, 'blocked'],
])('reports status %s with canAskAgain=%s as %s', async (status, canAskAgain, expectedStatus) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status, canAskAgain });
  expect(await location.getPermission()).toBe(expectedStatus);
});
