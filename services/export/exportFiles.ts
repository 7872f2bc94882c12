import uuid from 'react-native-uuid';

import { createFileStem } from '@/domain/export/fileNames';

import { getCurrentTimestamp } from '../clock';
import type { FileStorage, FileWriter, Runtime, SharedFile } from '../types';

const EXPORT_ROOT_DIRECTORY = 'exports';

const MIME_TYPES = { csv: 'text/csv', zip: 'application/zip', png: 'image/png' };

export type ExportRuntime = Pick<Runtime, 'database' | 'documentFiles' | 'cacheFiles' | 'clock'>;

export interface ExportOutput {
  /** Creates `<title>_<yyyyMMdd-HHmm><suffix>.<extension>`, open while `writeContent` runs. */
  writeFile(
    name: { extension: keyof typeof MIME_TYPES; suffix?: string },
    writeContent: (writer: FileWriter) => Promise<void> | void,
  ): Promise<SharedFile>;
}

/** Runs `task` in a new directory, and removes that directory if `task` fails or is cancelled. */
export async function writeExport<Result>(
  { cacheFiles, clock }: ExportRuntime,
  title: string,
  task: (output: ExportOutput) => Promise<Result>,
): Promise<Result> {
  const outputDirectory = `${EXPORT_ROOT_DIRECTORY}/${uuid.v4()}`;
  const fileStem = createFileStem(title, getCurrentTimestamp(clock));

  const writeFile: ExportOutput['writeFile'] = async ({ extension, suffix = '' }, writeContent) => {
    const name = `${fileStem}${suffix}.${extension}`;
    const path = `${outputDirectory}/${name}`;
    const writer = cacheFiles.openWriter(path);
    try {
      await writeContent(writer);
    } finally {
      writer.close();
    }
    return { path, name, mimeType: MIME_TYPES[extension] };
  };

  try {
    return await task({ writeFile });
  } catch (error) {
    await cacheFiles.deleteDirectory(outputDirectory);
    throw error;
  }
}

export function writeSingleFile(
  runtime: ExportRuntime,
  { title, extension, bytes }: { title: string; extension: 'csv' | 'png'; bytes: Uint8Array },
): Promise<SharedFile> {
  return writeExport(runtime, title, (output) =>
    output.writeFile({ extension }, (writer) => writer.write(bytes)),
  );
}

/** Runs at launch: an Android app may read a shared file long after the share sheet has closed. */
export function deleteExportFiles(cacheFiles: FileStorage): Promise<void> {
  return cacheFiles.deleteDirectory(EXPORT_ROOT_DIRECTORY);
}
