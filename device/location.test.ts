import * as Location from 'expo-location';

import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Highest: 5 },
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

describe('the location adapter', () => {
  it.each([
    [{ granted: false }, true, 'denied'],
    [{ granted: true }, false, 'disabled'],
    [{ granted: true, android: { accuracy: 'coarse' } }, true, 'approximate'],
    [{ granted: true, ios: { accuracy: 'reduced' } }, true, 'approximate'],
    [{ granted: true, android: { accuracy: 'fine' } }, true, 'precise'],
  ])(
    'reports the permission %j with services enabled %s as %s',
    async (permission, isEnabled, expectedAccess) => {
      Location.requestForegroundPermissionsAsync.mockResolvedValue(permission);
      Location.hasServicesEnabledAsync.mockResolvedValue(isEnabled);
      expect(await location.requestAccess()).toBe(expectedAccess);
    },
  );

  it('watches at the highest accuracy, without a minimum distance or a settings dialog', async () => {
    await location.watchPosition(() => undefined);
    expect(Location.watchPositionAsync.mock.calls[0][0]).toMatchObject({
      accuracy: 5,
      distanceInterval: 0,
      mayShowUserSettingsDialog: false,
    });
  });
});
