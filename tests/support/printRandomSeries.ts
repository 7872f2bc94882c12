// A process cannot change its time zone, so a test runs this script once in each zone.
import * as fc from 'fast-check';

import { buildGrowthSeries } from '@/domain/comparison/growthSeries';
import { createTimestamp } from '@/domain/dates';

const instant = fc.integer({ min: Date.parse('2016-10-01'), max: Date.parse('2017-03-01') });
const offsetMinutes = fc.constantFrom(-720, -180, 0, 330, 840);

const observations = fc
  .sample(fc.tuple(instant, offsetMinutes, fc.nat(100)), { seed: 1, numRuns: 500 })
  .sort(([left], [right]) => left - right)
  .map(([epochMs, offset, value]) => ({
    fieldId: 1,
    capturedAt: createTimestamp(epochMs, offset),
    value,
    originDate: '2016-10-16',
  }));

for (const alignment of ['calendar', 'firstRecord', 'dateItem']) {
  console.log(
    JSON.stringify(buildGrowthSeries([{ id: 1 }], observations, alignment).series[0].points),
  );
}
