import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { calculateTiltDeg } from '@/domain/tilt';

import { motion } from './motion';

jest.mock('expo-sensors', () => ({
  Accelerometer: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));

describe('the motion adapter', () => {
  it.each([
    ['ios', -1],
    ['android', 1],
  ])('reports a back camera that points down as level on %s', (platform, z) => {
    jest.replaceProperty(Platform, 'OS', platform);
    Accelerometer.addListener.mockImplementation((listener) => listener({ x: 0, y: 0, z }));
    const tilts = [];
    motion.watchGravity((gravity) => tilts.push(calculateTiltDeg(gravity, 'back')));
    expect(tilts).toEqual([0]);
  });
});
