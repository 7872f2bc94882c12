import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parseColumnName, parseTrialCsv } from '@/dev/sampleData/trialDataset';
import { calculateAverageRate, findPeakRate } from '@/domain/comparison/growthRates';
import { interpolateValue } from '@/domain/comparison/interpolation';
import { loadComparison } from '@/services/comparison';

import { createTestDatabase } from '../support/fixtures';

const TOLERANCE = 1e-9;

/** A series in the shape of an .expected.json file. */
function describeSeries({ folderName, field, originDate, points }, queryDayOffsets) {
  const peak = findPeakRate(points);
  const latest = points.at(-1);
  return {
    folder: folderName,
    fieldLabel: field.label,
    originDate,
    points,
    valueAtDay: queryDayOffsets.map((dayOffset) => ({
      dayOffset,
      value: interpolateValue(points, dayOffset)?.value ?? null,
    })),
    averageRatePerDay: calculateAverageRate(points)?.ratePerDay ?? null,
    peakRatePerDay: peak && {
      value: peak.ratePerDay,
      fromDayOffset: peak.from.dayOffset,
      toDayOffset: peak.to.dayOffset,
      fromDate: peak.from.date,
      toDate: peak.to.date,
    },
    latest: { date: latest.date, dayOffset: latest.dayOffset, value: latest.mean },
  };
}

/** One entry for each leaf of `expected`: null when it matches, else the mismatch. */
function compareFigures(actual, expected, keyPath) {
  if (typeof expected === 'object' && expected !== null) {
    const keys = Array.isArray(expected) ? ['length', ...expected.keys()] : Object.keys(expected);
    return keys.flatMap((key) => compareFigures(actual?.[key], expected[key], `${keyPath}.${key}`));
  }
  const areNumbers = typeof actual === 'number' && typeof expected === 'number';
  const matches = areNumbers ? Math.abs(actual - expected) <= TOLERANCE : actual === expected;
  return [matches ? null : `${keyPath}: expected ${expected}, received ${actual}`];
}

async function checkTrial(csvPath) {
  const expected = JSON.parse(readFileSync(csvPath.replace(/\.csv$/, '.expected.json'), 'utf8'));
  const { database, itemIds, folderIds } = await createTestDatabase(
    parseTrialCsv(readFileSync(csvPath, 'utf8')),
  );
  const { rowCount } = await database.getFirst('SELECT count(*) AS rowCount FROM records');
  const results = compareFigures(rowCount, expected.rowCount, 'rowCount');

  for (const { column, seriesCount, series: expectedSeries } of expected.measurements) {
    const { fieldSeries } = await loadComparison(database, {
      selection: { folderIds: Object.values(folderIds), fieldIds: [] },
      measurementId: itemIds[parseColumnName(column).name],
      alignmentId: itemIds[expected.originColumn],
    });
    const actualSeries = fieldSeries.filter(({ points }) => points.length > 0);
    results.push(...compareFigures(actualSeries.length, seriesCount, `${column}.seriesCount`));

    for (const entry of expectedSeries) {
      const series = actualSeries.find(
        ({ folderName, field, originDate }) =>
          folderName === entry.folder &&
          field.label === entry.fieldLabel &&
          originDate === entry.originDate,
      );
      const actual =
        series &&
        describeSeries(
          series,
          entry.valueAtDay.map(({ dayOffset }) => dayOffset),
        );
      results.push(
        ...compareFigures(actual, entry, `${column}.${entry.folder}.${entry.fieldLabel}`),
      );
    }
  }
  return results;
}

async function checkDirectory(directory) {
  if (!directory)
    throw new Error('REFERENCE_DATA_DIRECTORY must name a directory, received nothing');
  const fileNames = readdirSync(directory).filter((name) => name.endsWith('.csv'));
  if (fileNames.length === 0)
    throw new Error(`REFERENCE_DATA_DIRECTORY ${directory} holds no .csv file`);

  let failedCount = 0;
  for (const fileName of fileNames) {
    const results = await checkTrial(path.join(directory, fileName));
    const mismatches = results.filter((result) => result !== null);
    console.log(
      `${fileName}: ${results.length - mismatches.length} of ${results.length} figures match`,
    );
    for (const mismatch of mismatches.slice(0, 20)) console.error(`  ${mismatch}`);
    if (mismatches.length > 0) failedCount += 1;
  }
  console.log(`${fileNames.length - failedCount} passed, ${failedCount} failed`);
  process.exitCode = failedCount > 0 ? 1 : 0;
}

checkDirectory(process.env.REFERENCE_DATA_DIRECTORY).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
