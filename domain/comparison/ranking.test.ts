import { buildTestSeries } from '@/tests/support/fixtures';

import { calculateDifference, rankSeries } from './ranking';
import { buildTableRows } from './seriesTable';

const { series } = buildTestSeries({
  A: [
    [10, 20],
    [10, 24],
    [20, 42],
    [40, 62],
  ],
  B: [
    [15, 20],
    [35, 60],
  ],
});
const rankAtDay = (cursorDay) =>
  rankSeries(series, { cursorDay, metric: 'value', referenceKey: series[1].key });
const listLabels = (entries) => entries.map((entry) => entry.series.field.label);

describe('rankSeries', () => {
  it('gives the difference from an interpolated reference', () => {
    expect(rankAtDay(20)).toMatchObject([
      { reading: { value: 42 }, difference: { absolute: 12, percent: 40 } },
      { reading: { value: 30, isInterpolated: true }, difference: null, isReference: true },
    ]);
  });

  it('gives no difference where the reference has no value', () => {
    expect(rankAtDay(40)).toMatchObject([
      { reading: { value: 62 }, difference: null },
      { reading: null },
    ]);
  });

  it('ranks a series without a value below a negative one', () => {
    const negative = buildTestSeries({
      A: [
        [1, 5],
        [2, 5],
      ],
      B: [
        [5, -3],
        [6, -3],
      ],
    }).series;
    expect(
      listLabels(rankSeries(negative, { cursorDay: 5, metric: 'value', referenceKey: null })),
    ).toEqual(['B', 'A']);
  });

  it('compares one-time points whatever their day', () => {
    const yields = buildTestSeries({ A: [[90, 5]], B: [[110, 6]] }).series;
    const [best] = rankSeries(yields, {
      cursorDay: null,
      metric: 'value',
      referenceKey: yields[0].key,
    });
    expect(best.difference).toEqual({ absolute: 1, percent: 20 });
  });

  it.each([0, -2])('gives no percentage of the reference %s', (referenceValue) => {
    expect(calculateDifference(5, referenceValue).percent).toBeNull();
  });
});

describe('buildTableRows', () => {
  it('counts visits and not records', () => {
    expect(buildTableRows(rankAtDay(20), { column: 'name', isDescending: false })).toMatchObject([
      { visitCount: 3 },
      { visitCount: 2 },
    ]);
  });

  it.each([true, false])(
    'puts a row without a value last when isDescending is %s',
    (isDescending) => {
      expect(listLabels(buildTableRows(rankAtDay(40), { column: 'cursor', isDescending }))).toEqual(
        ['A', 'B'],
      );
    },
  );
});
