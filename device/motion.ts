import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';

import type { MotionService } from '@/services/types';

const UPDATE_INTERVAL_MS = 100;

export const motion: MotionService = {
  watchGravity(onGravity) {
    // iOS reports gravity. Android reports the opposite force that holds the device up.
    const sign = Platform.OS === 'android' ? -1 : 1;
    Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
    const subscription = Accelerometer.addListener(({ x, y, z }) =>
      onGravity({ x: sign * x, y: sign * y, z: sign * z }),
    );
    return () => subscription.remove();
  },
};
