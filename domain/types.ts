/** `YYYY-MM-DD`. A day in the calendar, never an instant. */
export type CalendarDate = string;

/** `YYYY-MM-DDTHH:mm:ss±HH:mm`. An instant with the UTC offset at which it was recorded. */
export type Timestamp = string;

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface RecordLocation extends Coordinates {
  accuracyM: number | null;
}

export interface Folder {
  id: string;
  name: string;
}

export interface FolderSummary extends Folder {
  recordCount: number;
  lastCapturedAt: Timestamp | null;
  /** Up to three photos that span the season, newest first. */
  coverPhotoPaths: string[];
}

/** The records of one folder that share a label. `label` is null for the unlabeled records. */
export interface Field {
  id: number;
  folderId: string;
  folderName: string;
  label: string | null;
}

export interface FieldSummary extends Field {
  recordCount: number;
  firstDate: CalendarDate;
  lastDate: CalendarDate;
  /** The position of the newest record that has one. */
  coordinates: Coordinates | null;
}

export interface RecordPhoto {
  /** Relative to the document directory. */
  path: string;
  width: number;
  height: number;
  tiltDeg: number | null;
}

/** A number for a number item, a `CalendarDate` for a date item. */
export type MeasurementValue = number | CalendarDate;

/** Values by item id. A blank entry has no key. */
export type MeasurementValues = Record<string, MeasurementValue>;

export interface CropRecord {
  id: string;
  folderId: string;
  fieldLabel: string | null;
  photo: RecordPhoto;
  capturedAt: Timestamp;
  location: RecordLocation | null;
  notes: string;
  values: MeasurementValues;
}

/** What a list row shows of a record. */
export interface RecordSummary {
  id: string;
  folderId: string;
  folderName: string;
  fieldLabel: string | null;
  photoPath: string;
  capturedAt: Timestamp;
  coordinates: Coordinates | null;
  estimatedYield: number | null;
  estimatedBiomass: number | null;
}

export interface MeasurementItemDefinition {
  name: string;
  type: 'number' | 'date';
  unit: string | null;
  decimals: number;
  min: number | null;
  max: number | null;
  defaultValue: MeasurementValue | null;
}

export interface MeasurementItem extends MeasurementItemDefinition {
  id: string;
  isActive: boolean;
}

/** A field's last value of an item: for a number item, the mean of that day. */
export interface PreviousValue {
  value: MeasurementValue;
  date: CalendarDate;
}
