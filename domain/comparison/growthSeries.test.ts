import { buildTestSeries, createPoints } from '@/tests/support/fixtures';

const listDays = ({ points }) => points.map(({ dayOffset }) => dayOffset);

describe('a point', () => {
  it('has the mean, count, range and sample standard deviation of its day', () => {
    expect(
      createPoints([
        [10, 20],
        [10, 24],
      ]),
    ).toMatchObject([
      {
        dayOffset: 10,
        mean: 22,
        sampleCount: 2,
        min: 20,
        max: 24,
        standardDeviation: expect.closeTo(2.828, 3),
      },
    ]);
  });

  it('has no standard deviation for one value', () => {
    expect(createPoints([[10, 20]])[0].standardDeviation).toBeNull();
  });

  it('skips null and counts 0', () => {
    expect(
      createPoints([
        [10, null],
        [10, 0],
        [10, 4],
        [20, null],
      ]),
    ).toMatchObject([{ mean: 2, sampleCount: 2 }]);
  });
});

describe('alignment', () => {
  it('gives negative offsets before the origin date', () => {
    expect(
      buildTestSeries({
        A: [
          [-3, 1],
          [2, 2],
        ],
      }).series.map(listDays),
    ).toEqual([[-3, 2]]);
  });

  it('counts from the first record, even one without a value', () => {
    expect(
      buildTestSeries(
        {
          A: [
            [10, null],
            [15, 2],
          ],
        },
        'firstRecord',
      ).series.map(listDays),
    ).toEqual([[5]]);
  });

  it('ignores origin dates by calendar', () => {
    expect(
      buildTestSeries(
        {
          A: [
            [10, 1, '2026-04-01'],
            [15, 2],
          ],
        },
        'calendar',
      ).series,
    ).toHaveLength(1);
  });
});

describe('the origin date', () => {
  it('comes from the nearest later record when no earlier one has it', () => {
    expect(
      buildTestSeries({
        A: [
          [10, 1, null],
          [20, 2, '2026-05-06'],
        ],
      }).series.map(listDays),
    ).toEqual([[5, 15]]);
  });

  it('comes from the nearest earlier record, with one series for each date', () => {
    const { series } = buildTestSeries({
      A: [
        [10, 1],
        [99, 2, null],
        [100, 3, '2026-08-04'],
        [110, 4, null],
      ],
    });
    expect(series).toMatchObject([
      { originDate: '2026-05-01', isSplit: true, points: [{ dayOffset: 10 }, { dayOffset: 99 }] },
      { originDate: '2026-08-04', isSplit: true, points: [{ dayOffset: 5 }, { dayOffset: 15 }] },
    ]);
  });

  it('is never taken from another field', () => {
    const { series, unalignedFields } = buildTestSeries({ A: [[10, 1]], B: [[10, 1, null]] });
    expect(series).toMatchObject([{ field: { label: 'A' } }]);
    expect(unalignedFields).toMatchObject([{ field: { label: 'B' }, recordIds: ['B0'] }]);
  });
});
