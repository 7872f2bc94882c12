import * as fc from 'fast-check';

import { parseCsvRows } from '@/tests/support/readers';

import { serializeCsvHeader, serializeCsvRow, serializeCsvRows } from './csv';

describe('the CSV writer', () => {
  it('starts with a byte order mark', () => {
    expect([...new TextEncoder().encode(serializeCsvHeader(['a']))].slice(0, 3)).toEqual([
      0xef, 0xbb, 0xbf,
    ]);
  });

  it('writes null as an empty cell, 0 as 0, and ends the row in CRLF', () => {
    expect(serializeCsvRow([null, 0, ''])).toBe(',0,\r\n');
  });

  it('quotes commas, quotes and line breaks', () => {
    expect(serializeCsvRow(['Hélène, "水稲"\nwet'])).toBe('"Hélène, ""水稲""\nwet"\r\n');
  });

  it.each(['=1+1', '+N', '-N', '@x', '\tx', '\rx'])(
    'prefixes the text %j with an apostrophe',
    (text) => {
      expect(parseCsvRows(serializeCsvRow([text, 'end']))).toEqual([[`'${text}`, 'end']]);
    },
  );

  it('prefixes a header too', () => {
    expect(serializeCsvHeader(['-N [kg]'])).toBe("\uFEFF'-N [kg]\r\n");
  });

  it('writes numbers with a point, no grouping and no prefix', () => {
    expect(serializeCsvRow([-33.86, 1234567.5])).toBe('-33.86,1234567.5\r\n');
  });

  it('is read back by an independent parser', () => {
    const character = fc.oneof(
      fc.constantFrom(...',"\r\n\t =+-@\''),
      fc.string({ unit: 'grapheme', maxLength: 1 }),
    );
    const cell = fc.oneof(
      fc.string({ unit: character }),
      fc.double({ noNaN: true, noDefaultInfinity: true }),
      fc.constant(null),
    );
    const toExpectedText = (value) =>
      typeof value === 'string' ? value.replace(/^(?=[=+\-@\t\r])/, "'") : String(value ?? '');
    fc.assert(
      fc.property(fc.array(fc.tuple(cell, cell, cell), { minLength: 1 }), (rows) => {
        const content = serializeCsvHeader(['a', 'b', 'c']) + serializeCsvRows(rows);
        expect(parseCsvRows(content).slice(1)).toEqual(rows.map((row) => row.map(toExpectedText)));
      }),
    );
  });
});
