import { openDatabase } from '@/db/database';
import { deleteDraft, listDrafts } from '@/db/draftRepository';
import { failInterruptedEstimates } from '@/db/estimateRepository';
import { isDraftEditable, type EditableDraft } from '@/domain/drafts';

import { deleteExportFiles } from './export/exportFiles';
import { deletePendingFiles } from './photoFiles';
import { createGallerySource, importPhoto } from './recordLifecycle';
import type { Runtime, Services } from './types';

export interface Launch {
  runtime: Runtime;
  /** An entry that the previous process left unsaved. */
  recoveredDraft: EditableDraft | null;
}

/** Tries once, without `pendingSource`, so that a photo that crashes the app cannot do so again. */
async function importInterruptedPhoto(runtime: Runtime): Promise<void> {
  const [newestDraft] = await listDrafts(runtime.database);
  if (!newestDraft) return;
  const { pendingSource, ...draft } = newestDraft;
  const image = await runtime.gallery.getPendingImage();
  const source = image ? createGallerySource(image, runtime.clock) : pendingSource;
  if (source) await importPhoto(runtime, draft, source);
}

async function deleteDraftsWithoutPhoto({ database }: Runtime): Promise<void> {
  for (const draft of await listDrafts(database)) {
    if (!isDraftEditable(draft)) await deleteDraft(database, draft.recordId);
  }
}

/** Opens the database, and finishes what the previous process left undone. */
export async function launchApp(services: Services): Promise<Launch> {
  const runtime = { ...services, database: await openDatabase(await services.openSqlConnection()) };

  // These steps write. On a full disk they fail, and the user must still reach the records.
  await Promise.allSettled([
    deleteExportFiles(runtime.cacheFiles),
    failInterruptedEstimates(runtime.database),
    importInterruptedPhoto(runtime).finally(() => deleteDraftsWithoutPhoto(runtime)),
  ]);
  void deletePendingFiles(runtime);

  const drafts = await listDrafts(runtime.database);
  return { runtime, recoveredDraft: drafts.find(isDraftEditable) ?? null };
}
