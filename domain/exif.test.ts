import { parseExifLocation, parseExifTime } from './exif';

describe('parseExifTime', () => {
  it('uses the offset in the photo', () => {
    const tags = { DateTimeOriginal: '2026:07:01 06:30:15', OffsetTimeOriginal: '+05:30' };
    expect(parseExifTime(tags, () => 0)).toBe('2026-07-01T06:30:15+05:30');
  });

  it('falls back to the offset of the device on that date', () => {
    const getUtcOffsetMinutes = (epochMs) => (new Date(epochMs).getUTCMonth() === 6 ? 120 : 60);
    expect(parseExifTime({ DateTimeOriginal: '2026:07:01 06:30:15' }, getUtcOffsetMinutes)).toBe(
      '2026-07-01T06:30:15+02:00',
    );
  });

  it.each([
    undefined,
    '',
    '    :  :     :  :  ',
    '0000:00:00 00:00:00',
    '2026:02:30 10:00:00',
    '2026:07:01 25:00:00',
    7,
  ])('gives null for %j', (dateTime) => {
    expect(parseExifTime({ DateTimeOriginal: dateTime }, () => 0)).toBeNull();
  });
});

describe('parseExifLocation', () => {
  it.each([
    ['iOS', 33.86, 70.6],
    ['Android', -33.86, -70.6],
  ])('makes south and west negative on %s', (_platform, latitude, longitude) => {
    const tags = {
      GPSLatitude: latitude,
      GPSLatitudeRef: 'S',
      GPSLongitude: longitude,
      GPSLongitudeRef: 'W',
    };
    expect(parseExifLocation(tags)).toEqual({
      latitude: -33.86,
      longitude: -70.6,
      accuracyM: null,
    });
  });

  it.each([
    {},
    { GPSLatitude: 0, GPSLongitude: 0 },
    { GPSLatitude: 10 },
    { GPSLatitude: 91, GPSLongitude: 1 },
    { GPSLatitude: NaN, GPSLongitude: 1 },
  ])('gives null for %j', (tags) => {
    expect(parseExifLocation(tags)).toBeNull();
  });
});
