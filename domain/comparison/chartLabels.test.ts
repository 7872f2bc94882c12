import * as fc from 'fast-check';

import {
  estimateTextWidth,
  fitText,
  LABEL_HEIGHT,
  removeOverlappingLabels,
  spreadLabels,
} from './chartLabels';

describe('chart labels', () => {
  it('neither overlap nor pass the bottom after spreading', () => {
    fc.assert(
      fc.property(
        fc.array(fc.integer({ min: 0, max: 200 }), { minLength: 1, maxLength: 9 }),
        (positions) => {
          const spread = spreadLabels(
            positions.map((y) => ({ y })),
            200,
          ).map(({ y }) => y);
          expect(
            spread.filter(
              (y, index) => y - (spread[index - 1] ?? -Infinity) < LABEL_HEIGHT || y > 200,
            ),
          ).toEqual([]);
        },
      ),
    );
  });

  it('are shortened to their width', () => {
    expect(estimateTextWidth(fitText('水田'.repeat(20), 100))).toBeLessThanOrEqual(100);
  });

  it('are dropped where they would cover an earlier one', () => {
    const labels = [0, 20, 200].map((x) => ({ x, y: 0, text: '1 of 2 fields' }));
    expect(removeOverlappingLabels(labels).map(({ x }) => x)).toEqual([0, 200]);
  });
});
