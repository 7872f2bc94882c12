import { COORDINATE_DECIMALS, createCoordinates, MAX_LATITUDE, MAX_LONGITUDE } from './geography';
import {
  formatDecimal,
  formatStoredDecimal,
  parseConstrainedNumber,
  type DecimalSeparator,
} from './numbers';
import {
  MAX_FIELD_LABEL_LENGTH,
  MAX_NOTES_LENGTH,
  parseBoundedText,
  parseOptionalName,
} from './text';
import type {
  Coordinates,
  CropRecord,
  MeasurementItem,
  MeasurementValue,
  MeasurementValues,
  RecordLocation,
  Timestamp,
} from './types';
import { acceptValue, FormValidator, type FormResult, type ParseResult } from './validation';

export interface LocationFormValues {
  latitude: string;
  longitude: string;
  accuracyM: number | null;
}

export interface RecordFormValues extends LocationFormValues {
  capturedAt: Timestamp;
  /** `fallback`: the photo had no date. `user`: a new photo does not change the time. */
  timeSource: 'photo' | 'fallback' | 'user';
  /** `user`: neither a late fix nor a new photo changes the coordinates. */
  locationSource: 'photo' | 'user';
  fieldLabel: string;
  notes: string;
  /** Input text by item id. An item without a key has its initial text. */
  values: Record<string, string | undefined>;
}

export interface RecordFormContext {
  items: MeasurementItem[];
  /** Null for a new record. */
  savedValues: MeasurementValues | null;
  decimalSeparator: DecimalSeparator;
}

export type RecordContent = Omit<CropRecord, 'id' | 'folderId' | 'photo'>;

export function createLocationFormValues(location: RecordLocation | null): LocationFormValues {
  if (location === null) return { latitude: '', longitude: '', accuracyM: null };
  return {
    latitude: formatDecimal(location.latitude, COORDINATE_DECIMALS, '.'),
    longitude: formatDecimal(location.longitude, COORDINATE_DECIMALS, '.'),
    accuracyM: location.accuracyM,
  };
}

export function formatInputText(
  value: MeasurementValue | null,
  decimalSeparator: DecimalSeparator,
): string {
  if (typeof value !== 'number') return value ?? '';
  return formatStoredDecimal(value, 0, decimalSeparator);
}

/** The item's default for a new record, else the saved value. */
export function getInitialText(item: MeasurementItem, context: RecordFormContext): string {
  const value = context.savedValues === null ? item.defaultValue : context.savedValues[item.id];
  return formatInputText(value ?? null, context.decimalSeparator);
}

function parseCoordinate(text: string, limit: number): ParseResult<number | null> {
  const constraints = { decimals: COORDINATE_DECIMALS, min: -limit, max: limit };
  return parseConstrainedNumber(text, constraints, null);
}

/** Null unless both inputs hold a valid coordinate. */
export function readCoordinates(
  { latitude, longitude }: Pick<LocationFormValues, 'latitude' | 'longitude'>,
  validator = new FormValidator(),
): Coordinates | null {
  const isLatitudeBlank = latitude.trim() === '';
  if (isLatitudeBlank !== (longitude.trim() === '')) {
    const blankInputPath = isLatitudeBlank ? 'latitude' : 'longitude';
    validator.addIssue(blankInputPath, { code: 'incompleteCoordinates' });
  }
  return createCoordinates(
    validator.readValue('latitude', parseCoordinate(latitude, MAX_LATITUDE)),
    validator.readValue('longitude', parseCoordinate(longitude, MAX_LONGITUDE)),
  );
}

function parseItemText(
  item: MeasurementItem,
  typedText: string | undefined,
  context: RecordFormContext,
): ParseResult<MeasurementValue | null> {
  const initialText = getInitialText(item, context);
  const text = typedText ?? initialText;
  // An untouched saved value is neither rounded nor checked: its item's rules may have changed.
  if (context.savedValues !== null && text === initialText) {
    return acceptValue(context.savedValues[item.id] ?? null);
  }
  if (item.type === 'date') return acceptValue(text || null);
  return parseConstrainedNumber(text, item, context.decimalSeparator);
}

function readValues(
  form: RecordFormValues,
  context: RecordFormContext,
  validator: FormValidator,
): MeasurementValues {
  const values: MeasurementValues = {};
  for (const item of context.items) {
    const value = item.isActive
      ? validator.readValue(`values.${item.id}`, parseItemText(item, form.values[item.id], context))
      : (context.savedValues?.[item.id] ?? null);
    if (value !== null) values[item.id] = value;
  }
  return values;
}

export function parseRecordForm(
  form: RecordFormValues,
  context: RecordFormContext,
): FormResult<RecordContent> {
  const validator = new FormValidator();
  const coordinates = readCoordinates(form, validator);
  const fieldLabel = parseOptionalName(form.fieldLabel, MAX_FIELD_LABEL_LENGTH);
  return validator.toResult({
    capturedAt: form.capturedAt,
    location: coordinates && { ...coordinates, accuracyM: form.accuracyM },
    fieldLabel: validator.readValue('fieldLabel', fieldLabel),
    notes: validator.readValue('notes', parseBoundedText(form.notes, MAX_NOTES_LENGTH)) ?? '',
    values: readValues(form, context, validator),
  });
}
