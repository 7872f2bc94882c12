import { buildTestSeries } from '@/tests/support/fixtures';

import { buildFolderMeans } from './folderMeans';

const buildMean = (samplesByLabel) => buildFolderMeans(buildTestSeries(samplesByLabel).series)[0];
const listMeans = (points) => points.map(({ dayOffset, mean }) => [dayOffset, mean]);

describe('a folder mean', () => {
  const example = {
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
  };

  it('has a line through the days that all its series cover', () => {
    expect(listMeans(buildMean(example).points)).toEqual([
      [15, 26],
      [20, 36],
      [35, 58.5],
    ]);
  });

  it('has partial points on the other days', () => {
    expect(buildMean(example).partialPoints).toMatchObject([
      { dayOffset: 10, mean: 22, sampleCount: 1 },
      { dayOffset: 40, mean: 62, sampleCount: 1 },
    ]);
  });

  it('weights each series equally, whatever its sample count', () => {
    const { points } = buildMean({
      A: [
        [1, 10],
        [1, 10],
        [1, 10],
        [2, 10],
      ],
      B: [
        [1, 20],
        [2, 20],
      ],
    });
    expect(points[0]).toMatchObject({ mean: 15, min: 10, max: 20 });
  });

  it('keeps its line when one field has no values', () => {
    expect(buildMean({ ...example, C: [[20, null]] }).points).toHaveLength(3);
  });

  it('averages one-time points whatever their day', () => {
    expect(buildMean({ A: [[90, 5]], B: [[110, 6]] }).points).toMatchObject([
      { mean: 5.5, sampleCount: 2 },
    ]);
  });
});
