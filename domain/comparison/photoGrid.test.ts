import { buildTestSeries } from '@/tests/support/fixtures';

import { buildPhotoColumns } from './photoGrid';

const buildColumns = (days) =>
  buildPhotoColumns(buildTestSeries({ A: days.map((day) => [day, null]) }).series);

describe('buildPhotoColumns', () => {
  it('makes columns as wide as the usual interval between visits', () => {
    expect(buildColumns([-3, 9, 21])).toEqual([
      { firstDay: -14, lastDay: -1 },
      { firstDay: 0, lastDay: 13 },
      { firstDay: 14, lastDay: 27 },
    ]);
  });

  it('omits the ranges between two seasons', () => {
    expect(buildColumns([0, 7, 14, 364]).map(({ firstDay }) => firstDay)).toEqual([0, 7, 14, 364]);
  });
});
