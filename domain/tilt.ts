export type CameraFacing = 'back' | 'front';

/** Gravity in device axes: x to the right, y to the top, z out of the screen. */
export interface GravityVector {
  x: number;
  y: number;
  z: number;
}

const MAX_LEVEL_TILT_DEG = 10;
const SMOOTHING_WEIGHT = 0.5;

/** The whole degrees between the camera's axis and straight down, from 0 to 180. */
export function calculateTiltDeg({ x, y, z }: GravityVector, facing: CameraFacing): number {
  const alongCameraAxis = facing === 'back' ? -z : z;
  return Math.round((Math.atan2(Math.hypot(x, y), alongCameraAxis) * 180) / Math.PI);
}

export function isLevel(tiltDeg: number): boolean {
  return tiltDeg <= MAX_LEVEL_TILT_DEG;
}

export function smoothGravity(previous: GravityVector | null, next: GravityVector): GravityVector {
  if (previous === null) return next;
  const smoothAxis = (axis: keyof GravityVector) =>
    previous[axis] + (next[axis] - previous[axis]) * SMOOTHING_WEIGHT;
  return { x: smoothAxis('x'), y: smoothAxis('y'), z: smoothAxis('z') };
}
