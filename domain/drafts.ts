import { createLocationFormValues, type RecordFormValues } from './recordForm';
import type { CropRecord, RecordLocation, RecordPhoto, Timestamp } from './types';

/** A photo as the camera or the gallery delivered it. */
export interface PhotoSource {
  /** A temporary file. */
  uri: string;
  tiltDeg: number | null;
  capturedAt: Timestamp;
  timeSource: 'photo' | 'fallback';
  location: RecordLocation | null;
}

/** A record being entered or edited. It is stored as JSON, so a change of shape needs a migration. */
export interface RecordDraft {
  /** The id that the record has, or gets when it is saved. */
  recordId: string;
  folderId: string;
  isNew: boolean;
  /** Null until the first photo has been written. */
  photo: RecordPhoto | null;
  form: RecordFormValues;
  /** Set while that photo is being resized, which is when a process is most often killed. */
  pendingSource?: PhotoSource;
}

export interface EditableDraft extends RecordDraft {
  photo: RecordPhoto;
}

export function isDraftEditable(draft: RecordDraft): draft is EditableDraft {
  return draft.photo !== null;
}

export function createNewDraft(target: {
  recordId: string;
  folderId: string;
  fieldLabel: string | null;
  createdAt: Timestamp;
}): RecordDraft {
  return {
    recordId: target.recordId,
    folderId: target.folderId,
    isNew: true,
    photo: null,
    form: {
      ...createLocationFormValues(null),
      capturedAt: target.createdAt,
      timeSource: 'photo',
      locationSource: 'photo',
      fieldLabel: target.fieldLabel ?? '',
      notes: '',
      values: {},
    },
  };
}

/** A saved record keeps its time and location over a retake, since its values belong to them. */
export function createDraftFromRecord(record: CropRecord): EditableDraft {
  return {
    recordId: record.id,
    folderId: record.folderId,
    isNew: false,
    photo: record.photo,
    form: {
      ...createLocationFormValues(record.location),
      capturedAt: record.capturedAt,
      timeSource: 'user',
      locationSource: 'user',
      fieldLabel: record.fieldLabel ?? '',
      notes: record.notes,
      values: {},
    },
  };
}

/** Sets the photo, with the time and location of `source` unless the user has set those. */
export function applyPhotoToDraft(
  { recordId, folderId, isNew, form }: RecordDraft,
  photo: RecordPhoto,
  { capturedAt, timeSource, location }: PhotoSource,
): EditableDraft {
  const updatedForm = {
    ...form,
    ...(form.timeSource !== 'user' && { capturedAt, timeSource }),
    ...(form.locationSource !== 'user' && createLocationFormValues(location)),
  };
  return { recordId, folderId, isNew, photo, form: updatedForm };
}
