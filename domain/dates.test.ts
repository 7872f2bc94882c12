import * as fc from 'fast-check';

import {
  addDays,
  createTimestamp,
  fromDayNumber,
  getLocalDate,
  replaceLocalTime,
  toDayNumber,
} from './dates';

describe('dates', () => {
  it('counts whole days over a date without a midnight', () => {
    expect(addDays('2016-10-15', 1)).toBe('2016-10-16');
  });

  it('converts every day number back and forth', () => {
    fc.assert(
      fc.property(fc.integer({ min: -25_000, max: 50_000 }), (day) => {
        expect(toDayNumber(fromDayNumber(day))).toBe(day);
      }),
    );
  });

  it.each([
    [540, '2026-06-01T00:30:00+09:00'],
    [-210, '2026-05-31T12:00:00-03:30'],
    [0, '2026-05-31T15:30:00+00:00'],
  ])('writes an instant at the offset %s', (offsetMinutes, expectedTimestamp) => {
    expect(createTimestamp(Date.parse('2026-05-31T15:30:00Z'), offsetMinutes)).toBe(
      expectedTimestamp,
    );
  });

  it('takes the local date from the offset of the timestamp', () => {
    expect(getLocalDate('2026-06-01T00:30:00+09:00')).toBe('2026-06-01');
  });

  it('keeps the offset when the time is replaced', () => {
    expect(replaceLocalTime('2026-06-01T00:30:12+09:00', '14:05')).toBe(
      '2026-06-01T14:05:12+09:00',
    );
  });
});
