import sumBy from 'lodash/sumBy';

import { listItems } from '@/db/itemRepository';
import { countRecords, readExportBatches } from '@/db/recordListQueries';
import { updateSettings } from '@/db/settingsRepository';
import { ARCHIVE_LIMITS, planArchiveParts, type ArchivePhoto } from '@/domain/export/archiveParts';
import { serializeCsvHeader, serializeCsvRows } from '@/domain/export/csv';
import {
  createRecordRow,
  listColumnNames,
  selectColumns,
  type ExportOptions,
} from '@/domain/export/recordColumns';
import type { Folder } from '@/domain/types';

import { getCurrentTimestamp } from '../clock';
import { yieldToEventLoop } from '../scheduling';
import type { FileWriter, SharedFile } from '../types';
import { writeExport, type ExportOutput, type ExportRuntime } from './exportFiles';
import { writePhotoArchive } from './photoArchive';

export interface ExportProgress {
  stage: 'records' | 'photos';
  completedCount: number;
  totalCount: number;
}

export interface ExportJob {
  folder: Folder;
  options: ExportOptions;
  signal: AbortSignal;
  onProgress: (progress: ExportProgress) => void;
}

export interface PhotoInventory {
  photos: ArchivePhoto[];
  missingCount: number;
}

export class InsufficientSpaceError extends Error {
  constructor(
    readonly requiredByteCount: number,
    readonly availableByteCount: number,
  ) {
    super(
      `requiredByteCount ${requiredByteCount} exceeds availableByteCount ${availableByteCount}`,
    );
  }
}

async function yieldUnlessCancelled(signal: AbortSignal): Promise<void> {
  await yieldToEventLoop();
  if (signal.aborted) throw new Error('The export was cancelled by its signal');
}

export async function measureFolderPhotos(
  { database, documentFiles }: ExportRuntime,
  folderId: string,
  signal: AbortSignal,
): Promise<PhotoInventory> {
  const inventory: PhotoInventory = { photos: [], missingCount: 0 };
  await readExportBatches(database, folderId, (records) => {
    for (const { photoPath: path } of records) {
      const byteCount = documentFiles.getByteCount(path);
      if (byteCount === null) inventory.missingCount += 1;
      else inventory.photos.push({ path, byteCount });
    }
    return yieldUnlessCancelled(signal);
  });
  return inventory;
}

async function writeCsv(
  { database }: ExportRuntime,
  { folder, options, signal, onProgress }: ExportJob,
  writer: FileWriter,
): Promise<void> {
  const columns = selectColumns(await listItems(database), options);
  const totalCount = await countRecords(database, folder.id);
  const encoder = new TextEncoder();
  let completedCount = 0;

  writer.write(encoder.encode(serializeCsvHeader(listColumnNames(columns))));
  await readExportBatches(database, folder.id, (records) => {
    const rows = records.map((record) => createRecordRow(folder.name, record, columns));
    writer.write(encoder.encode(serializeCsvRows(rows)));
    completedCount += records.length;
    onProgress({ stage: 'records', completedCount, totalCount });
    return yieldUnlessCancelled(signal);
  });
}

async function writeArchives(
  runtime: ExportRuntime,
  job: ExportJob,
  output: ExportOutput,
  csvFile: SharedFile,
): Promise<SharedFile[]> {
  const { cacheFiles, documentFiles } = runtime;
  const csv = { name: csvFile.name, bytes: await cacheFiles.readBytes(csvFile.path) };
  await cacheFiles.deleteFile(csvFile.path);

  const { photos } = await measureFolderPhotos(runtime, job.folder.id, job.signal);
  const parts = planArchiveParts(photos, csv.bytes.length, ARCHIVE_LIMITS);
  const requiredByteCount = sumBy(parts, ({ byteCount }) => byteCount);
  const availableByteCount = cacheFiles.getAvailableByteCount() ?? Infinity;
  if (requiredByteCount > availableByteCount) {
    throw new InsufficientSpaceError(requiredByteCount, availableByteCount);
  }

  let completedCount = 0;
  const observer = {
    onChunk: () => yieldUnlessCancelled(job.signal),
    onPhoto: () => {
      completedCount += 1;
      job.onProgress({ stage: 'photos', completedCount, totalCount: photos.length });
    },
  };
  const files: SharedFile[] = [];
  for (const [index, { photoPaths }] of parts.entries()) {
    const suffix = parts.length > 1 ? `_part${index + 1}of${parts.length}` : '';
    const file = await output.writeFile({ extension: 'zip', suffix }, (writer) =>
      writePhotoArchive(documentFiles, writer, { csv, photoPaths }, observer),
    );
    files.push(file);
  }
  return files;
}

/** Writes the CSV, or ZIPs of the CSV and the photos. A failed or cancelled job leaves no file. */
export function exportFolder(runtime: ExportRuntime, job: ExportJob): Promise<SharedFile[]> {
  return writeExport(runtime, job.folder.name, async (output) => {
    const csvFile = await output.writeFile({ extension: 'csv' }, (writer) =>
      writeCsv(runtime, job, writer),
    );
    const files = job.options.includesPhotos
      ? await writeArchives(runtime, job, output, csvFile)
      : [csvFile];
    await updateSettings(runtime.database, { lastExportAt: getCurrentTimestamp(runtime.clock) });
    return files;
  });
}
