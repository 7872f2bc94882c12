import { buildTestSeries } from '@/tests/support/fixtures';
import { parseCsvRecords } from '@/tests/support/readers';

import { serializeSeriesCsv } from './seriesColumns';

function exportRows(alignment) {
  const { series } = buildTestSeries(
    {
      '-N': [
        [10, 20],
        [10, 24],
      ],
    },
    alignment,
  );
  return parseCsvRecords(serializeSeriesCsv(series, { name: 'Height', unit: 'cm' }));
}

describe('serializeSeriesCsv', () => {
  it('writes a row for each point, at full precision', () => {
    expect(exportRows('dateItem')).toEqual([
      {
        folder: 'Plot A',
        field_label: "'-N",
        origin_date: '2026-05-01',
        date: '2026-05-11',
        day_offset: '10',
        mean: '22',
        sample_count: '2',
        min: '20',
        max: '24',
        standard_deviation: String(Math.sqrt(8)),
        measurement: 'Height',
        unit: 'cm',
      },
    ]);
  });

  it('leaves the origin and the offset empty when aligned by calendar', () => {
    expect(exportRows('calendar')).toMatchObject([{ origin_date: '', day_offset: '' }]);
  });
});
