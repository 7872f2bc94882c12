import {
  Accuracy,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';

import type { LocationService } from '@/services/types';

export const location: LocationService = {
  async requestAccess() {
    const permission = await requestForegroundPermissionsAsync();
    if (!permission.granted) return 'denied';
    // Android's watch reports no error when location is switched off.
    if (!(await hasServicesEnabledAsync())) return 'disabled';
    const isApproximate =
      permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced';
    return isApproximate ? 'approximate' : 'precise';
  },

  async watchPosition(onReading) {
    const subscription = await watchPositionAsync(
      {
        accuracy: Accuracy.Highest,
        distanceInterval: 0,
        timeInterval: 1000,
        // Declining Android's dialog about network positioning would reject a working GPS too.
        mayShowUserSettingsDialog: false,
      },
      ({ coords, timestamp }) =>
        onReading({
          latitude: coords.latitude,
          longitude: coords.longitude,
          accuracyM: coords.accuracy,
          timestampMs: timestamp,
        }),
    );
    return () => subscription.remove();
  },
};
