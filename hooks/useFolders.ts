import { listFieldSummaries, renameField } from '@/db/fieldRepository';
import { createFolder, findFolder, listFolderSummaries, renameFolder } from '@/db/folderRepository';
import type { Field, Folder } from '@/domain/types';
import { deleteFolderAndPhotos } from '@/services/recordLifecycle';

import { useRead, useWrite } from './useDatabase';

export function useFolderSummaries() {
  return useRead(['folders'], listFolderSummaries);
}

export function useFolder(folderId: string) {
  return useRead(['folder', folderId], (database) => findFolder(database, folderId));
}

/** The fields of one folder, or of all folders when `folderId` is null. */
export function useFieldSummaries(folderId: string | null) {
  return useRead(['fields', folderId], (database) => listFieldSummaries(database, folderId));
}

export function useCreateFolder() {
  return useWrite(({ database }, name: string) => createFolder(database, name));
}

export function useRenameFolder() {
  return useWrite(({ database }, folder: Folder) => renameFolder(database, folder));
}

export function useDeleteFolder() {
  return useWrite(deleteFolderAndPhotos);
}

export function useRenameField() {
  return useWrite(({ database }, { field, label }: { field: Field; label: string }) =>
    renameField(database, field, label),
  );
}
