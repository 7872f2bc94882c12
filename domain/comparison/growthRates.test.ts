import { createPoints } from '@/tests/support/fixtures';

import { calculateAverageRate, findPeakRate, findRateAtDay, listGrowthRates } from './growthRates';

describe('growth rates', () => {
  const points = createPoints([
    [10, 20],
    [10, 24],
    [20, 42],
    [40, 62],
  ]);

  it('are the slopes between consecutive points', () => {
    expect(listGrowthRates(points).map(({ ratePerDay }) => ratePerDay)).toEqual([2, 1]);
  });

  it('average from the first to the last point', () => {
    expect(calculateAverageRate(points).ratePerDay).toBeCloseTo(1.333, 3);
  });

  it('peak with their interval', () => {
    expect(findPeakRate(points)).toMatchObject({
      ratePerDay: 2,
      from: { dayOffset: 10 },
      to: { dayOffset: 20 },
    });
  });

  it('peak at the greatest signed slope of a declining series', () => {
    expect(
      findPeakRate(
        createPoints([
          [0, 10],
          [1, 5],
          [2, 4],
        ]),
      ).ratePerDay,
    ).toBe(-1);
  });

  it('peak at the earliest of slopes that differ by a rounding error', () => {
    expect(
      findPeakRate(
        createPoints([
          [0, 0.2],
          [1, 0.3],
          [2, 0.4],
        ]),
      ).from.dayOffset,
    ).toBe(0);
  });

  it('are null for a single point', () => {
    const singlePoint = createPoints([[10, 1]]);
    expect([calculateAverageRate(singlePoint), findPeakRate(singlePoint)]).toEqual([null, null]);
  });

  it.each([
    [9, undefined],
    [10, 2],
    [20, 2],
    [21, 1],
    [41, undefined],
  ])('on day %s are %s', (day, expectedRate) => {
    expect(findRateAtDay(points, day)?.ratePerDay).toBe(expectedRate);
  });
});
