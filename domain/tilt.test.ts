import { calculateTiltDeg, isLevel, rotateGravity, updateWindowRotation } from './tilt';

describe('tilt', () => {
  it.each([
    ['back', { x: 0, y: 0, z: -1 }, 0],
    ['back', { x: 0, y: -2, z: -2 }, 45],
    ['back', { x: 0, y: 0, z: 1 }, 180],
    ['front', { x: 0, y: 0, z: 1 }, 0],
  ])('of the %s camera with gravity %j is %s°', (facing, gravity, expectedDeg) => {
    expect(calculateTiltDeg(gravity, facing)).toBe(expectedDeg);
  });

  it('is level up to and including 10°', () => {
    expect([10, 11].map(isLevel)).toEqual([true, false]);
  });

  it('turns gravity towards the bottom of a window held in landscape', () => {
    const rotation = updateWindowRotation(0, { x: -0.7, y: 0.1, z: -0.7 });
    expect(rotateGravity({ x: -0.1, y: 0, z: -1 }, rotation)).toEqual({
      x: expect.closeTo(0),
      y: expect.closeTo(-0.1),
      z: -1,
    });
  });

  it('keeps the window rotation while the device lies flat', () => {
    expect(updateWindowRotation(Math.PI, { x: 0.1, y: 0, z: -1 })).toBe(Math.PI);
  });
});
