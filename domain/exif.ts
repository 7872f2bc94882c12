import { formatUtcOffset, MINUTE_MS } from './dates';
import { MAX_LATITUDE, MAX_LONGITUDE, normalizeLocation } from './geography';
import type { RecordLocation, Timestamp } from './types';

export type ExifTags = Record<string, unknown>;

const EXIF_DATE_TIME_PATTERN = /^(\d{4}):(\d{2}):(\d{2}) (\d{2}:\d{2}:\d{2})/;
const UTC_OFFSET_PATTERN = /^[+-](0\d|1[0-4]):[0-5]\d$/;

/**
 * The capture time, or null when it is blank, zero or invalid. Without `OffsetTimeOriginal`, which
 * Android never supplies, the device's offset on that date applies.
 */
export function parseExifTime(
  { DateTimeOriginal: dateTime, OffsetTimeOriginal: offset }: ExifTags,
  getUtcOffsetMinutes: (epochMs: number) => number,
): Timestamp | null {
  if (typeof dateTime !== 'string' || !EXIF_DATE_TIME_PATTERN.test(dateTime)) return null;

  const localDateTime = dateTime.replace(EXIF_DATE_TIME_PATTERN, '$1-$2-$3T$4').slice(0, 19);
  const localMs = Date.parse(`${localDateTime}Z`);
  // Date.parse rolls 30 February over into March, so the round trip is the validity check.
  if (!(localMs > 0) || !new Date(localMs).toISOString().startsWith(localDateTime)) return null;

  if (typeof offset === 'string' && UTC_OFFSET_PATTERN.test(offset)) return localDateTime + offset;
  const approximateEpochMs = localMs - getUtcOffsetMinutes(localMs) * MINUTE_MS;
  return localDateTime + formatUtcOffset(getUtcOffsetMinutes(approximateEpochMs));
}

/** Android supplies signed degrees and iOS unsigned ones; both supply the hemisphere. */
function parseDegrees(degrees: unknown, isNegative: boolean, limit: number): number | null {
  if (typeof degrees !== 'number' || !(Math.abs(degrees) <= limit)) return null;
  return isNegative ? -Math.abs(degrees) : degrees;
}

/** The photo's position. 0,0 is what Android leaves of a redacted one, so it counts as absent. */
export function parseExifLocation(tags: ExifTags): RecordLocation | null {
  const latitude = parseDegrees(tags.GPSLatitude, tags.GPSLatitudeRef === 'S', MAX_LATITUDE);
  const longitude = parseDegrees(tags.GPSLongitude, tags.GPSLongitudeRef === 'W', MAX_LONGITUDE);
  if (latitude === null || longitude === null || (latitude === 0 && longitude === 0)) return null;
  return normalizeLocation({ latitude, longitude, accuracyM: null });
}
