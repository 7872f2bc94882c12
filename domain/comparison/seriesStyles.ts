import range from 'lodash/range';

const SERIES_STYLE_COUNT = 8;

/** Style index by series key. A series without one is drawn as a thin grey line. */
export type SeriesStyleIndexes = ReadonlyMap<string, number>;

/** Series that stay keep their style, and the others take the free styles in order. */
export function assignSeriesStyles(
  previous: SeriesStyleIndexes,
  seriesKeys: string[],
): SeriesStyleIndexes {
  const styleIndexes = new Map([...previous].filter(([key]) => seriesKeys.includes(key)));
  const usedIndexes = new Set(styleIndexes.values());
  const freeIndexes = range(SERIES_STYLE_COUNT).filter((index) => !usedIndexes.has(index));

  for (const key of seriesKeys.filter((seriesKey) => !styleIndexes.has(seriesKey))) {
    const styleIndex = freeIndexes.shift();
    if (styleIndex === undefined) break;
    styleIndexes.set(key, styleIndex);
  }
  return styleIndexes;
}
