import { completeEstimate, createPendingEstimate, failEstimate } from '@/db/estimateRepository';
import { getSettings } from '@/db/settingsRepository';
import {
  ESTIMATION_TIMEOUT_MS,
  EstimationError,
  getEstimationBlocker,
  type EstimateKind,
  type EstimationErrorCode,
} from '@/domain/estimates';
import type { CropRecord } from '@/domain/types';

import { runWithTimeout, TimeoutError } from '../scheduling';
import type { Runtime } from '../types';

function getErrorCode(error: unknown): EstimationErrorCode {
  if (error instanceof EstimationError) return error.code;
  return error instanceof TimeoutError ? 'TIMEOUT' : 'INTERRUPTED';
}

/**
 * Takes one estimate from pending to done or failed, and calls `onPending` once it is stored.
 * Sends nothing unless estimation is configured, switched on and online.
 */
export async function runEstimation(
  { database, documentFiles, estimationClient, network }: Runtime,
  { id, photo }: Pick<CropRecord, 'id' | 'photo'>,
  kind: EstimateKind,
  onPending: () => void,
): Promise<void> {
  const blocker = getEstimationBlocker({
    isConfigured: estimationClient !== null,
    isAllowed: (await getSettings(database)).networkEstimationAllowed,
    isOnline: await network.isOnline(),
  });
  if (blocker !== null || estimationClient === null) return;

  const estimateId = await createPendingEstimate(database, id, kind);
  onPending();
  try {
    if (documentFiles.getByteCount(photo.path) === null) throw new EstimationError('PHOTO_MISSING');
    const result = await runWithTimeout(ESTIMATION_TIMEOUT_MS, (signal) =>
      estimationClient.estimate(kind, documentFiles.getUri(photo.path), signal),
    );
    await completeEstimate(database, estimateId, result);
  } catch (error) {
    await failEstimate(database, estimateId, getErrorCode(error));
  }
}
