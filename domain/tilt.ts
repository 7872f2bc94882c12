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

/** Gravity's share in the plane of the screen at 30° of tilt. */
const MIN_UPRIGHT_GRAVITY = 0.5;
const QUARTER_TURN = Math.PI / 2;

/**
 * The rotation in radians from the sensor's axes to the window's. The sensor does not report it, so
 * the edge that was lowest when the device was last held up for reading counts as the bottom.
 */
export function updateWindowRotation(previousRotation: number, { x, y }: GravityVector): number {
  if (Math.hypot(x, y) < MIN_UPRIGHT_GRAVITY) return previousRotation;
  return Math.round(Math.atan2(x, -y) / QUARTER_TURN) * QUARTER_TURN;
}

export function rotateGravity({ x, y, z }: GravityVector, rotation: number): GravityVector {
  const [sin, cos] = [Math.sin(rotation), Math.cos(rotation)];
  return { x: x * cos + y * sin, y: y * cos - x * sin, z };
}
