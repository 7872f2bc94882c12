import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import type { ExportOptions } from '@/domain/export/recordColumns';
import type { Folder } from '@/domain/types';
import { t } from '@/locales';
import {
  exportFolder,
  measureFolderPhotos,
  type ExportProgress,
} from '@/services/export/folderExport';
import type { SharedFile } from '@/services/types';
import { showToast } from '@/store/toastStore';

import { useAsyncAction } from './useAsyncAction';
import { useWrite } from './useDatabase';
import { useRuntime } from './useRuntime';

export function usePhotoInventory(folderId: string) {
  const runtime = useRuntime();
  return useQuery({
    queryKey: ['photoInventory', folderId],
    queryFn: ({ signal }) => measureFolderPhotos(runtime, folderId, signal),
    structuralSharing: false,
    gcTime: 0,
  });
}

/** Writes the export, and passes a single file straight to `shareFile`. Leaving cancels it. */
export function useFolderExport(folder: Folder, shareFile: (file: SharedFile) => Promise<void>) {
  const writeFiles = useWrite(exportFolder);
  const controllerRef = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const [files, setFiles] = useState<SharedFile[]>([]);

  const action = useAsyncAction(async (options: ExportOptions) => {
    const controller = new AbortController();
    controllerRef.current = controller;
    setFiles([]);
    setProgress(null);
    try {
      const { signal } = controller;
      const writtenFiles = await writeFiles({ folder, options, signal, onProgress: setProgress });
      setFiles(writtenFiles);
      const [firstFile] = writtenFiles;
      if (firstFile && writtenFiles.length === 1) await shareFile(firstFile);
    } catch (error) {
      if (!controller.signal.aborted) throw error;
      showToast(t('exporting.cancelled'));
    }
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    startExport: action.run,
    cancelExport: () => controllerRef.current?.abort(),
    clearFiles: () => setFiles([]),
    isWriting: action.isPending && files.length === 0,
    error: action.error,
    progress,
    files,
  };
}
