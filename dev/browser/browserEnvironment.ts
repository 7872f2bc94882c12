import { openDatabaseAsync } from 'expo-sqlite';
import once from 'lodash/once';
import type { SqlConnection } from '@/db/database';
import { imageProcessor } from '@/device/imageProcessor';
import { systemClock } from '@/services/clock';
import type { Services } from '@/services/types';

import { CONTROL_NAMES, createControlStore, type ControlStore } from '../controls';
import type { DevEnvironment } from '../environment';
import { createFakeCameraService } from '../fakeCamera';
import { fakeDatePicker } from '../fakeDatePicker';
import { createFakeEstimationClient } from '../fakeEstimation';
import {
  createFakeLocationService,
  createFakeMotionService,
  createFakeNetworkService,
} from '../fakeSensors';
import { createInMemoryFileStorage } from '../inMemoryFileStorage';
import { importTrial, parseScenario, seedScenario } from '../sampleData/scenarios';
import { getSampleImageAssets } from '../sampleImages/assets';
import { chooseFile, createDownloadSharing, fileInputGallery } from './browserFiles';
import { keepLayoutOfCoveredScreens } from './coveredScreens';
import { injectFault } from './faults';
import { createIndexedDbFileStorage } from './indexedDbFileStorage';

const LOCK_TIMEOUT_MS = 3000;

/** SQLite's browser build holds its files exclusively. The lock is released when the tab closes. */
function acquireTabLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('tillerlog-preview', { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        resolve();
        return new Promise(() => undefined);
      })
      .catch(() =>
        reject(new Error('The preview is open in another tab. Close that tab, then reload.')),
      );
  });
}

async function createBrowserServices(storeName: string, controls: ControlStore): Promise<Services> {
  const cacheFiles = createInMemoryFileStorage(
    controls,
    async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  );
  const getSceneUri = (facing: string) =>
    getSampleImageAssets('high', facing === 'back' ? 6 : 3).photo.uri;
  return {
    openSqlConnection: once((): Promise<SqlConnection> => openDatabaseAsync(`${storeName}.db`)),
    documentFiles: await createIndexedDbFileStorage(storeName, controls),
    cacheFiles,
    images: { ...imageProcessor, deleteTemporaryImage: (uri) => URL.revokeObjectURL(uri) },
    camera: createFakeCameraService(controls, {
      getPreviewUri: getSceneUri,
      takePhoto: (facing) => Promise.resolve(getSceneUri(facing)),
    }),
    gallery: fileInputGallery,
    location: createFakeLocationService(controls, systemClock),
    motion: createFakeMotionService(controls),
    network: createFakeNetworkService(controls),
    sharing: createDownloadSharing(cacheFiles),
    datePicker: fakeDatePicker,
    estimationClient: createFakeEstimationClient(controls),
    clock: systemClock,
    decimalSeparator: (0.5).toLocaleString().includes(',') ? ',' : '.',
    openSystemSettings: () => {
      alert('A device opens its system settings here.');
      return Promise.resolve();
    },
  };
}

/** The query parameters are described in docs/development.md. */
export async function createBrowserEnvironment(): Promise<DevEnvironment> {
  await acquireTabLock();
  keepLayoutOfCoveredScreens();
  const parameters = new URLSearchParams(location.search);
  const scenario = parseScenario(parameters.get('scenario') ?? 'sample');
  const controls = createControlStore((name) => parameters.get(name));
  const services = await createBrowserServices(`tillerlog-${scenario}`, controls);
  await seedScenario(services, scenario);

  const importChosenTrial = async () => {
    const file = await chooseFile('.csv');
    if (!file) return;
    await importTrial(services, await file.text());
    location.reload();
  };
  const panel = {
    controls,
    controlNames: CONTROL_NAMES,
    onImportTrial: () => void importChosenTrial().catch(alert),
  };
  return {
    services: injectFault(services, parameters.get('fault')),
    panel: parameters.get('panel') === 'hidden' ? null : panel,
  };
}
