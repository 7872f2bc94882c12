import uuid from 'react-native-uuid';

import {
  ESTIMATE_QUANTITIES,
  type EstimateKind,
  type EstimateState,
  type EstimationErrorCode,
  type EstimationResult,
} from '@/domain/estimates';

import type { Database } from './database';
import { CURRENT_TIME } from './sqlFragments';

const RECORD_AND_KIND = 'record_row_id = (SELECT row_id FROM records WHERE id = ?) AND kind = ?';

export async function getEstimateState(
  database: Database,
  recordId: string,
  kind: EstimateKind,
): Promise<EstimateState> {
  return database.runTransaction(async (transaction) => ({
    result: await transaction.getFirst<EstimationResult>(
      `SELECT value, unit, confidence, model_version AS modelVersion FROM estimates
       WHERE ${RECORD_AND_KIND} AND status = 'done'`,
      [recordId, kind],
    ),
    run: await transaction.getFirst<NonNullable<EstimateState['run']>>(
      `SELECT status, error_code AS errorCode FROM estimates
       WHERE ${RECORD_AND_KIND} AND status <> 'done'`,
      [recordId, kind],
    ),
  }));
}

/** Replaces an earlier pending or failed run, keeps the done estimate, and returns the new id. */
export async function createPendingEstimate(
  database: Database,
  recordId: string,
  kind: EstimateKind,
): Promise<string> {
  const estimateId = uuid.v4();
  await database.run(
    `REPLACE INTO estimates (id, record_row_id, kind, status, unit, requested_at)
     SELECT ?, row_id, ?, 'pending', ?, ${CURRENT_TIME} FROM records WHERE id = ?`,
    [estimateId, kind, ESTIMATE_QUANTITIES[kind].unit, recordId],
  );
  return estimateId;
}

/** Replaces the done estimate. Does nothing if the record or its photo has gone meanwhile. */
export function completeEstimate(
  database: Database,
  estimateId: string,
  { value, confidence, modelVersion }: EstimationResult,
): Promise<void> {
  return database.run(
    `UPDATE OR REPLACE estimates SET status = 'done', value = ?, confidence = ?, model_version = ?,
       completed_at = ${CURRENT_TIME} WHERE id = ?`,
    [value, confidence, modelVersion, estimateId],
  );
}

const FAIL_PENDING = `UPDATE estimates SET status = 'failed', error_code = ?,
  completed_at = ${CURRENT_TIME} WHERE status = 'pending'`;

export function failEstimate(
  database: Database,
  estimateId: string,
  errorCode: EstimationErrorCode,
): Promise<void> {
  return database.run(`${FAIL_PENDING} AND id = ?`, [errorCode, estimateId]);
}

/** At launch, every pending run belongs to a process that was killed. */
export function failInterruptedEstimates(database: Database): Promise<void> {
  return database.run(FAIL_PENDING, ['INTERRUPTED' satisfies EstimationErrorCode]);
}

export function deleteFailedEstimate(
  database: Database,
  recordId: string,
  kind: EstimateKind,
): Promise<void> {
  return database.run(`DELETE FROM estimates WHERE ${RECORD_AND_KIND} AND status = 'failed'`, [
    recordId,
    kind,
  ]);
}
