import {
  listDateItemUsages,
  listMeasurementUsages,
  listObservations,
} from '@/db/comparisonQueries';
import type { Database } from '@/db/database';
import { listSelectedFields } from '@/db/fieldRepository';
import { listComparableItems } from '@/db/itemRepository';
import { findLastRecord } from '@/db/recordListQueries';
import {
  CALENDAR_ALIGNMENT,
  chooseDefaultAlignment,
  chooseDefaultMeasurement,
  listAlignments,
  listMeasurements,
  type Measurement,
} from '@/domain/comparison/choices';
import type { ComparisonData } from '@/domain/comparison/comparison';
import { buildGrowthSeries } from '@/domain/comparison/growthSeries';
import { createFolderSelection, pruneSelection } from '@/domain/comparison/selection';
import type { GrowthSeries } from '@/domain/comparison/types';
import type { ComparisonOptions, FieldSelection } from '@/domain/settings';
import type { Field, MeasurementItem } from '@/domain/types';

export type ComparisonRequest = Pick<
  ComparisonOptions,
  'selection' | 'measurementId' | 'alignmentId'
>;

/** What remains of `requested`, or else the folder of the last record. Null without any record. */
async function resolveSelection(database: Database, requested: FieldSelection | null) {
  const requestedFields = requested ? await listSelectedFields(database, requested) : [];
  if (requested && requestedFields.length > 0) {
    const selection = pruneSelection(requested, requestedFields);
    const isPruned =
      selection.folderIds.length < requested.folderIds.length ||
      selection.fieldIds.length < requested.fieldIds.length;
    return { selection, fields: requestedFields, isPruned };
  }

  const lastRecord = await findLastRecord(database);
  if (!lastRecord) return null;
  const selection = createFolderSelection(lastRecord.folderId);
  return {
    selection,
    fields: await listSelectedFields(database, selection),
    isPruned: !!requested,
  };
}

async function resolveMeasurement(
  database: Database,
  fieldIds: number[],
  items: MeasurementItem[],
  measurementId: string | null,
) {
  const measurements = listMeasurements(items);
  const measurement =
    measurements.find(({ id }) => id === measurementId) ??
    chooseDefaultMeasurement(measurements, await listMeasurementUsages(database, fieldIds));
  return { measurements, measurement };
}

/** Applies the defaults for missing or deleted choices, and reads the series. Null without records. */
export async function loadComparison(
  database: Database,
  request: ComparisonRequest,
): Promise<ComparisonData | null> {
  const resolved = await resolveSelection(database, request.selection);
  if (!resolved) return null;

  const { selection, fields, isPruned } = resolved;
  const fieldIds = fields.map(({ id }) => id);
  const items = await listComparableItems(database, fieldIds);
  const { measurements, measurement } = await resolveMeasurement(
    database,
    fieldIds,
    items,
    request.measurementId,
  );
  const alignments = listAlignments(items);
  const alignment =
    alignments.find(({ id }) => id === request.alignmentId) ??
    chooseDefaultAlignment(alignments, await listDateItemUsages(database, fieldIds));

  const observations = await listObservations(database, fieldIds, measurement, alignment);
  const { series, unalignedFields } = buildGrowthSeries(fields, observations, alignment.kind);
  return {
    selection,
    fields,
    measurements,
    measurement,
    alignments,
    alignment,
    fieldSeries: series,
    unalignedFields,
    hasDeletedChoice:
      isPruned ||
      (request.measurementId !== null && request.measurementId !== measurement?.id) ||
      (request.alignmentId !== null && request.alignmentId !== alignment.id),
  };
}

/** The measurements that a folder's timeline offers, and the one that it shows. */
export async function loadTimelineMeasurement(
  database: Database,
  folderId: string,
  measurementId: string | null,
): Promise<Pick<ComparisonData, 'measurements' | 'measurement'>> {
  const fields = await listSelectedFields(database, createFolderSelection(folderId));
  const fieldIds = fields.map(({ id }) => id);
  const items = await listComparableItems(database, fieldIds);
  return resolveMeasurement(database, fieldIds, items, measurementId);
}

/** One field by calendar date. The timeline reads only the fields that are on screen. */
export async function loadTimelineSeries(
  database: Database,
  field: Field,
  measurement: Measurement | null,
): Promise<GrowthSeries | null> {
  const observations = await listObservations(
    database,
    [field.id],
    measurement,
    CALENDAR_ALIGNMENT,
  );
  return buildGrowthSeries([field], observations, 'calendar').series[0] ?? null;
}
