import * as fc from 'fast-check';

import { buildTestSeries, createPoints } from '@/tests/support/fixtures';

import { findNearestVisit, interpolateValue } from './interpolation';

describe('interpolateValue', () => {
  const points = createPoints([
    [15, 20],
    [35, 60],
  ]);

  it('gives the mean on the day of a point', () => {
    expect(interpolateValue(points, 15)).toMatchObject({ value: 20, isInterpolated: false });
  });

  it('interpolates linearly between points', () => {
    expect(interpolateValue(points, 20)).toMatchObject({ value: 30, isInterpolated: true });
  });

  it.each([14, 36])('does not extrapolate to day %s', (day) => {
    expect(interpolateValue(points, day)).toBeNull();
  });

  it('stays between its neighbors', () => {
    const value = fc.double({ min: -1e6, max: 1e6, noNaN: true });
    const dayCount = fc.integer({ min: 1, max: 200 });
    fc.assert(
      fc.property(value, value, dayCount, dayCount, (first, second, daysBefore, daysAfter) => {
        const result = interpolateValue(
          createPoints([
            [-daysBefore, first],
            [daysAfter, second],
          ]),
          0,
        ).value;
        expect(result).toBeGreaterThanOrEqual(Math.min(first, second));
        expect(result).toBeLessThanOrEqual(Math.max(first, second));
      }),
    );
  });
});

describe('findNearestVisit', () => {
  const [{ visits }] = buildTestSeries({
    A: [
      [10, 1],
      [20, null],
    ],
  }).series;

  it.each([
    [0, 10],
    [15, 10],
    [16, 20],
    [90, 20],
  ])('gives for day %s the visit of day %s', (day, expectedDay) => {
    expect(findNearestVisit(visits, day).dayOffset).toBe(expectedDay);
  });
});
