import type { ComponentType, Ref } from 'react';

import type { Database, SqlConnection } from '@/db/database';
import type { EstimateKind, EstimationResult } from '@/domain/estimates';
import type { ExifTags } from '@/domain/exif';
import type { DecimalSeparator } from '@/domain/numbers';
import type { ImageSize } from '@/domain/photos';
import type { CameraFacing, GravityVector } from '@/domain/tilt';
import type { RecordLocation } from '@/domain/types';

export type Unsubscribe = () => void;

export interface FileWriter {
  write(bytes: Uint8Array): void;
  close(): void;
}

/** Files under one root directory. Every `path` is relative to it. */
export interface FileStorage {
  getUri(path: string): string;
  /** Null when the file does not exist. */
  getByteCount(path: string): number | null;
  /** Null when the platform does not report it. */
  getAvailableByteCount(): number | null;
  readBytes(path: string): Promise<Uint8Array>;
  /** Creates or truncates the file. */
  openWriter(path: string): FileWriter;
  copyFile(sourceUri: string, path: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  deleteDirectory(path: string): Promise<void>;
}

export interface ImageProcessor {
  /** Writes an upright JPEG without EXIF, of at most `maxLongEdgePx`, to a temporary file. */
  renderJpeg(sourceUri: string, maxLongEdgePx: number): Promise<ImageSize & { uri: string }>;
  /** Deletes a file that the camera, the gallery picker or `renderJpeg` created. */
  deleteTemporaryImage(uri: string): void;
}

export interface CameraHandle {
  /** Resolves to the URI of a temporary file. */
  takePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  facing: CameraFacing;
  onReady: () => void;
  onError: (message: string) => void;
}

export interface CameraService {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
}

export interface PickedImage {
  uri: string;
  exif: ExifTags;
}

export interface GalleryService {
  /** Null when the user cancels. */
  pickImage(): Promise<PickedImage | null>;
  /** A pick that finished after Android had destroyed the app's activity. */
  getPendingImage(): Promise<PickedImage | null>;
}

export type LocationAccess = 'precise' | 'approximate' | 'denied' | 'disabled';

export interface PositionReading extends RecordLocation {
  timestampMs: number;
}

export interface LocationService {
  requestAccess(): Promise<LocationAccess>;
  watchPosition(onReading: (reading: PositionReading) => void): Promise<Unsubscribe>;
}

export interface MotionService {
  /** Never calls `onGravity` on a device without an accelerometer. */
  watchGravity(onGravity: (gravity: GravityVector) => void): Unsubscribe;
}

export interface NetworkService {
  isOnline(): Promise<boolean>;
  watchStatus(onChange: (isOnline: boolean) => void): Unsubscribe;
}

/** The rectangle, in window coordinates, that the iPad's share popover points at. */
export interface ShareAnchor {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface SharedFile {
  /** Relative to `Services.cacheFiles`. */
  path: string;
  name: string;
  mimeType: string;
}

export interface SharingService {
  /** Resolves when the share sheet closes, whether or not the file was sent. */
  shareFile(file: SharedFile, anchor: ShareAnchor | undefined): Promise<void>;
}

export interface DatePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string;
  accentColor: string;
  onChange: (value: string) => void;
  onDismiss: () => void;
}

export interface DatePickerService {
  /** True when `Picker` opens its own dialog and calls `onChange` once, on confirmation. */
  isModal: boolean;
  Picker: ComponentType<DatePickerProps>;
}

export interface EstimationClient {
  /** Rejects with an `EstimationError`. */
  estimate(kind: EstimateKind, photoUri: string, signal: AbortSignal): Promise<EstimationResult>;
}

export interface Clock {
  getEpochMs(): number;
  getUtcOffsetMinutes(epochMs: number): number;
}

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export interface Services {
  openSqlConnection(): Promise<SqlConnection>;
  documentFiles: FileStorage;
  cacheFiles: FileStorage;
  images: ImageProcessor;
  camera: CameraService;
  gallery: GalleryService;
  location: LocationService;
  motion: MotionService;
  network: NetworkService;
  sharing: SharingService;
  datePicker: DatePickerService;
  /** Null in a build without a service URL. */
  estimationClient: EstimationClient | null;
  clock: Clock;
  decimalSeparator: DecimalSeparator;
  openSystemSettings(): Promise<void>;
}

/** The services after launch, with the database open. */
export interface Runtime extends Services {
  database: Database;
}
