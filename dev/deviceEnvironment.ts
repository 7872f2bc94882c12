import { openDatabaseAsync } from 'expo-sqlite';
import { createDeviceServices } from '@/device/deviceServices';

import { createControlStore } from './controls';
import type { DevEnvironment } from './environment';
import { createFakeEstimationClient } from './fakeEstimation';
import { seedScenario } from './sampleData/scenarios';

/** The real hardware, with a separate database of sample data and the fake estimation service. */
export async function createDeviceEnvironment(): Promise<DevEnvironment> {
  const controls = createControlStore();
  const services = {
    ...createDeviceServices(),
    openSqlConnection: () => openDatabaseAsync('tillerlog-sample.db'),
    estimationClient: createFakeEstimationClient(controls),
  };
  await seedScenario(services, 'sample');
  return { services, panel: { controls, controlNames: ['estimation'] } };
}
