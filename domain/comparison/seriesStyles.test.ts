import { assignSeriesStyles } from './seriesStyles';

describe('assignSeriesStyles', () => {
  it('styles at most eight series', () => {
    expect(assignSeriesStyles(new Map(), [...'abcdefghij']).size).toBe(8);
  });

  it('keeps the styles of the series that stay, and reuses a freed one', () => {
    const styles = assignSeriesStyles(assignSeriesStyles(new Map(), ['a', 'b', 'c']), [
      'new',
      'a',
      'c',
    ]);
    expect(Object.fromEntries(styles)).toEqual({ a: 0, new: 1, c: 2 });
  });
});
