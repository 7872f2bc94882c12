import type { EstimateKind } from '@/domain/estimates';
import type {
  MeasurementItemDefinition,
  MeasurementValue,
  RecordLocation,
  Timestamp,
} from '@/domain/types';

export type Vigor = 'low' | 'medium' | 'high';

export interface SampleRecord {
  folderName: string;
  fieldLabel: string | null;
  capturedAt: Timestamp;
  location: RecordLocation | null;
  notes?: string;
  tiltDeg?: number;
  /** By item name. */
  values: Record<string, MeasurementValue>;
  estimates?: Partial<Record<EstimateKind, number>>;
  /** Null leaves the photo file missing. */
  image: { vigor: Vigor; stage: number } | null;
}

export interface Dataset {
  items: MeasurementItemDefinition[];
  records: SampleRecord[];
  emptyFolderNames?: string[];
}
