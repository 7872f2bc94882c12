import type { Asset } from 'expo-asset';
import { openDatabase } from '@/db/database';
import { listItems } from '@/db/itemRepository';
import { findLastRecord } from '@/db/recordListQueries';
import { getLocalDate } from '@/domain/dates';
import { getThumbnailPath } from '@/domain/photos';
import type { CalendarDate } from '@/domain/types';
import { getCurrentTimestamp } from '@/services/clock';
import type { Services } from '@/services/types';

import { getSampleImageAssets } from '../sampleImages/assets';
import { createEdgeCaseDataset } from './edgeCaseDataset';
import { createSampleDataset } from './sampleDataset';
import { createSeasonDataset } from './seasonDataset';
import { parseTrialCsv } from './trialDataset';
import type { Dataset } from './types';
import { writeDataset, type PhotoWriter } from './writeDataset';

const SCENARIOS = {
  sample: createSampleDataset,
  empty: () => ({ items: [], records: [] }),
  edgeCases: createEdgeCaseDataset,
  season: () => createSeasonDataset({ fieldCount: 200, folderCount: 1, itemCount: 30 }),
} satisfies Record<string, (today: CalendarDate) => Dataset>;

export type Scenario = keyof typeof SCENARIOS;

export function parseScenario(name: string): Scenario {
  if (name in SCENARIOS) return name as Scenario;
  throw new Error(`scenario must be one of ${Object.keys(SCENARIOS).join(', ')}, received ${name}`);
}

function createPhotoWriter({ documentFiles }: Services): PhotoWriter {
  const copyAsset = async (asset: Asset, path: string) => {
    const { localUri, uri } = await asset.downloadAsync();
    await documentFiles.copyFile(localUri ?? uri, path);
  };
  return async ({ vigor, stage }, photoPath) => {
    const { photo, thumbnail } = getSampleImageAssets(vigor, stage);
    await Promise.all([
      copyAsset(photo, photoPath),
      copyAsset(thumbnail, getThumbnailPath(photoPath)),
    ]);
  };
}

/** Fills a database that has no items and no records yet. */
export async function seedScenario(services: Services, scenario: Scenario): Promise<void> {
  const database = await openDatabase(await services.openSqlConnection());
  if ((await listItems(database)).length > 0 || (await findLastRecord(database))) return;
  const today = getLocalDate(getCurrentTimestamp(services.clock));
  await writeDataset(database, SCENARIOS[scenario](today), createPhotoWriter(services));
}

export async function importTrial(services: Services, csvText: string): Promise<void> {
  const database = await openDatabase(await services.openSqlConnection());
  await writeDataset(database, parseTrialCsv(csvText), createPhotoWriter(services));
}
