import { getPhotoFileName } from '../photos';
import { createNameKey } from '../text';
import type { MeasurementItem, MeasurementValues, Timestamp } from '../types';
import type { CsvCell } from './csv';

const LEADING_COLUMNS = [
  'folder',
  'record_id',
  'captured_at',
  'latitude',
  'longitude',
  'accuracy_m',
  'field_label',
  'notes',
];
const ESTIMATE_COLUMNS = ['yield_t_ha', 'biomass_g_m2'];
const PHOTO_COLUMN = 'photo_file';

export interface ExportRecord {
  id: string;
  capturedAt: Timestamp;
  latitude: number | null;
  longitude: number | null;
  accuracyM: number | null;
  fieldLabel: string | null;
  notes: string;
  values: MeasurementValues;
  estimatedYield: number | null;
  estimatedBiomass: number | null;
  photoPath: string;
}

export interface RecordColumns {
  items: MeasurementItem[];
  includesPhotoFile: boolean;
}

export interface ExportOptions {
  includesInactiveItems: boolean;
  includesPhotoFileColumn: boolean;
  includesPhotos: boolean;
}

/** An archive always has the photo column, which links its rows to its files. */
export function selectColumns(items: MeasurementItem[], options: ExportOptions): RecordColumns {
  return {
    items: items.filter(({ isActive }) => isActive || options.includesInactiveItems),
    includesPhotoFile: options.includesPhotoFileColumn || options.includesPhotos,
  };
}

type ItemColumn = Pick<MeasurementItem, 'name' | 'unit'>;

function getItemColumnName({ name, unit }: ItemColumn): string {
  return unit === null ? name : `${name} [${unit}]`;
}

export function listColumnNames({ items, includesPhotoFile }: RecordColumns): string[] {
  return [
    ...LEADING_COLUMNS,
    ...items.map(getItemColumnName),
    ...ESTIMATE_COLUMNS,
    ...(includesPhotoFile ? [PHOTO_COLUMN] : []),
  ];
}

export function isColumnNameTaken(item: ItemColumn, otherItems: MeasurementItem[]): boolean {
  return listColumnNames({ items: otherItems, includesPhotoFile: true })
    .map(createNameKey)
    .includes(createNameKey(getItemColumnName(item)));
}

/** The cells of one record, in the order of `listColumnNames`. */
export function createRecordRow(
  folderName: string,
  record: ExportRecord,
  { items, includesPhotoFile }: RecordColumns,
): CsvCell[] {
  return [
    folderName,
    record.id,
    record.capturedAt,
    record.latitude,
    record.longitude,
    record.accuracyM,
    record.fieldLabel,
    record.notes,
    ...items.map((item) => record.values[item.id] ?? null),
    record.estimatedYield,
    record.estimatedBiomass,
    ...(includesPhotoFile ? [getPhotoFileName(record.photoPath)] : []),
  ];
}
