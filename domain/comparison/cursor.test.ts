import { buildTestSeries } from '@/tests/support/fixtures';

import { findAdjacentDays, findDefaultCursorDay, isOneTimeMeasurement } from './cursor';

const buildSeries = (samplesByLabel) => buildTestSeries(samplesByLabel).series;

describe('the cursor', () => {
  it('starts on the latest of the days that the most series cover', () => {
    expect(
      findDefaultCursorDay(
        buildSeries({
          A: [
            [10, 1],
            [40, 1],
          ],
          B: [
            [15, 1],
            [35, 1],
          ],
          C: [
            [50, 1],
            [60, 1],
          ],
        }),
      ),
    ).toBe(35);
  });

  it('starts on the latest day when no series overlap', () => {
    expect(
      findDefaultCursorDay(
        buildSeries({
          A: [
            [1, 1],
            [2, 1],
          ],
          B: [
            [5, 1],
            [6, 1],
          ],
        }),
      ),
    ).toBe(6);
  });

  it.each([
    [10, null, 20],
    [15, 10, 20],
    [20, 10, null],
  ])('steps from day %s to %s and %s', (day, previousDay, nextDay) => {
    expect(findAdjacentDays([10, 20], day)).toEqual({ previousDay, nextDay });
  });
});

describe('isOneTimeMeasurement', () => {
  it('ignores series without values', () => {
    expect(isOneTimeMeasurement(buildSeries({ A: [[1, 1]], B: [[2, null]] }))).toBe(true);
  });

  it('is false when any series has two points', () => {
    expect(
      isOneTimeMeasurement(
        buildSeries({
          A: [[1, 1]],
          B: [
            [1, 1],
            [2, 2],
          ],
        }),
      ),
    ).toBe(false);
  });
});
