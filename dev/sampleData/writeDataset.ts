import mapKeys from 'lodash/mapKeys';
import uniq from 'lodash/uniq';
import uuid from 'react-native-uuid';
import type { Database } from '@/db/database';
import { completeEstimate, createPendingEstimate } from '@/db/estimateRepository';
import { createFolder } from '@/db/folderRepository';
import { saveItem } from '@/db/itemRepository';
import { saveRecord } from '@/db/recordRepository';
import { ESTIMATE_KINDS, ESTIMATE_QUANTITIES } from '@/domain/estimates';
import { createPhotoPath } from '@/domain/photos';

import type { Dataset, SampleRecord } from './types';

const SAMPLE_IMAGE_SIZE = { width: 960, height: 720 };

export type PhotoWriter = (
  image: NonNullable<SampleRecord['image']>,
  photoPath: string,
) => Promise<void>;

async function writeEstimates(
  database: Database,
  recordId: string,
  { estimates }: SampleRecord,
): Promise<void> {
  for (const kind of ESTIMATE_KINDS) {
    const value = estimates?.[kind];
    if (value === undefined) continue;
    const estimateId = await createPendingEstimate(database, recordId, kind);
    const { unit } = ESTIMATE_QUANTITIES[kind];
    await completeEstimate(database, estimateId, {
      value,
      unit,
      confidence: 'high',
      modelVersion: null,
    });
  }
}

/** Writes `dataset` through the app's repositories, in one transaction. Returns the ids by name. */
export function writeDataset(database: Database, dataset: Dataset, writePhoto?: PhotoWriter) {
  return database.runTransaction(async (transaction) => {
    const itemIds: Record<string, string> = {};
    for (const item of dataset.items) itemIds[item.name] = await saveItem(transaction, item);

    const folderIds: Record<string, string> = {};
    const folderNames = [
      ...dataset.records.map(({ folderName }) => folderName),
      ...(dataset.emptyFolderNames ?? []),
    ];
    for (const name of uniq(folderNames))
      folderIds[name] = (await createFolder(transaction, name)).id;

    for (const record of dataset.records) {
      const id = uuid.v4();
      const path = createPhotoPath(uuid.v4());
      if (record.image) await writePhoto?.(record.image, path);
      await saveRecord(transaction, {
        id,
        folderId: folderIds[record.folderName] ?? '',
        fieldLabel: record.fieldLabel,
        photo: { path, ...SAMPLE_IMAGE_SIZE, tiltDeg: record.tiltDeg ?? null },
        capturedAt: record.capturedAt,
        location: record.location,
        notes: record.notes ?? '',
        values: mapKeys(record.values, (_value, name) => itemIds[name]),
      });
      await writeEstimates(transaction, id, record);
    }
    return { itemIds, folderIds };
  });
}
