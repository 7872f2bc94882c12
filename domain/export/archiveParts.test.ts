import { ARCHIVE_LIMITS, planArchiveParts } from './archiveParts';

function planPaths(byteCounts, limits = ARCHIVE_LIMITS) {
  const photos = byteCounts.map((byteCount, index) => ({ path: String(index), byteCount }));
  return planArchiveParts(photos, 1000, limits).map(({ photoPaths }) => photoPaths);
}

describe('planArchiveParts', () => {
  it('starts a new part above 2 GB', () => {
    expect(planPaths([9e8, 9e8, 9e8])).toEqual([['0', '1'], ['2']]);
  });

  it('starts a new part at the limit of entries', () => {
    expect(planPaths([1, 1, 1], { ...ARCHIVE_LIMITS, maxPhotoCount: 2 })).toEqual([
      ['0', '1'],
      ['2'],
    ]);
  });

  it('plans one part for the CSV when there is no photo', () => {
    expect(planPaths([])).toEqual([[]]);
  });
});
