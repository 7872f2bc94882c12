import uuid from 'react-native-uuid';

import { deleteDraft, reservePhotoPath, saveDraft } from '@/db/draftRepository';
import { deleteFolder } from '@/db/folderRepository';
import { deleteRecord, saveRecord } from '@/db/recordRepository';
import {
  applyPhotoToDraft,
  createNewDraft,
  type EditableDraft,
  type PhotoSource,
  type RecordDraft,
} from '@/domain/drafts';
import { parseExifLocation, parseExifTime } from '@/domain/exif';
import { createPhotoPath } from '@/domain/photos';
import type { RecordContent } from '@/domain/recordForm';

import { getCurrentTimestamp } from './clock';
import { deletePendingFiles, storePhoto } from './photoFiles';
import type { Clock, PickedImage, Runtime } from './types';

export function startDraft(clock: Clock, folderId: string, fieldLabel: string | null): RecordDraft {
  const createdAt = getCurrentTimestamp(clock);
  return createNewDraft({ recordId: uuid.v4(), folderId, fieldLabel, createdAt });
}

/** Stores the photo and the draft. After a failure the stored draft still has its earlier photo. */
export async function importPhoto(
  runtime: Runtime,
  draft: RecordDraft,
  source: PhotoSource,
): Promise<EditableDraft> {
  try {
    const path = createPhotoPath(uuid.v4());
    await reservePhotoPath(runtime.database, draft, path);
    const size = await storePhoto(runtime, source.uri, path);
    const updatedDraft = applyPhotoToDraft(
      draft,
      { path, ...size, tiltDeg: source.tiltDeg },
      source,
    );
    await saveDraft(runtime.database, updatedDraft);
    return updatedDraft;
  } finally {
    runtime.images.deleteTemporaryImage(source.uri);
  }
}

/** Imports the photo so that the next launch can finish the import if the process is killed. */
export function attachPhoto(
  runtime: Runtime,
  draft: RecordDraft,
  source: PhotoSource,
): Promise<EditableDraft> {
  return importPhoto(runtime, { ...draft, pendingSource: source }, source);
}

/** A gallery photo has its own time and position, never the device's present position. */
export function createGallerySource({ uri, exif }: PickedImage, clock: Clock): PhotoSource {
  const exifTime = parseExifTime(exif, (epochMs) => clock.getUtcOffsetMinutes(epochMs));
  return {
    uri,
    tiltDeg: null,
    capturedAt: exifTime ?? getCurrentTimestamp(clock),
    timeSource: exifTime === null ? 'fallback' : 'photo',
    location: parseExifLocation(exif),
  };
}

/** Null when the user cancels the picker. */
export async function attachGalleryPhoto(
  runtime: Runtime,
  draft: RecordDraft,
): Promise<EditableDraft | null> {
  // Android may destroy the app while its picker is open. The next launch needs this draft.
  await saveDraft(runtime.database, draft);
  const image = await runtime.gallery.pickImage();
  return image && attachPhoto(runtime, draft, createGallerySource(image, runtime.clock));
}

/** Saves the record and removes its draft in one transaction. */
export async function commitDraft(
  runtime: Runtime,
  { recordId, folderId, photo }: EditableDraft,
  content: RecordContent,
): Promise<void> {
  await runtime.database.runTransaction(async (transaction) => {
    await saveRecord(transaction, { ...content, id: recordId, folderId, photo });
    await deleteDraft(transaction, recordId);
  });
  await deletePendingFiles(runtime);
}

export async function discardDraft(runtime: Runtime, recordId: string): Promise<void> {
  await deleteDraft(runtime.database, recordId);
  await deletePendingFiles(runtime);
}

export async function deleteRecordAndPhoto(runtime: Runtime, recordId: string): Promise<void> {
  await deleteRecord(runtime.database, recordId);
  await deletePendingFiles(runtime);
}

export async function deleteFolderAndPhotos(runtime: Runtime, folderId: string): Promise<void> {
  await deleteFolder(runtime.database, folderId);
  await deletePendingFiles(runtime);
}
