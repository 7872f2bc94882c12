import { buildTestSeries } from '@/tests/support/fixtures';

import { createDayAxis, createValueAxis, selectBandedSeries } from './chartScales';

function createAxis(values, metric = 'value') {
  const { series } = buildTestSeries({ A: values.map((value, day) => [day, value]) });
  return createValueAxis({ series, bandedSeries: series, metric }, [200, 0]);
}

describe('the value axis', () => {
  it.each([0, 5, -5])('centers a line whose values all equal %s', (value) => {
    expect(createAxis([value, value]).scale(value)).toBeCloseTo(100);
  });

  it('covers negative values', () => {
    expect(createAxis([-3, 2]).scale.domain()).toEqual([-3, 2]);
  });

  it('includes 0 for growth per day', () => {
    expect(createAxis([0, 10, 21], 'rate').ticks).toContain(0);
  });

  it('has enough decimals to tell its ticks apart', () => {
    expect(createAxis([1.001, 1.005]).decimals).toBe(3);
  });
});

describe('range bands', () => {
  const buildSeries = (labels) =>
    buildTestSeries(Object.fromEntries([...labels].map((label) => [label, [[1, 1]]]))).series;

  it('are drawn for each of a few series', () => {
    expect(selectBandedSeries(buildSeries('ABCDEF'), 'value', null)).toHaveLength(6);
  });

  it('are drawn only for the highlighted one of many', () => {
    const series = buildSeries('ABCDEFG');
    expect(selectBandedSeries(series, 'value', series[2].key)).toEqual([series[2]]);
  });
});

describe('the day axis', () => {
  it('has only whole days as ticks', () => {
    expect(createDayAxis([10, 12], [0, 800], 30).ticks).toEqual([10, 11, 12]);
  });

  it('centers a single day', () => {
    expect(createDayAxis([90], [0, 300], 30).scale(90)).toBe(150);
  });

  it('leaves room for wide labels', () => {
    const { scale, ticks } = createDayAxis([0, 100], [0, 200], 90);
    expect(scale(ticks[1]) - scale(ticks[0])).toBeGreaterThanOrEqual(90);
  });
});
