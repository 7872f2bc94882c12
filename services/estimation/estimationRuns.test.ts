import { findLastRecord } from '@/db/recordListQueries';
import { deleteRecord, findRecord, saveRecord } from '@/db/recordRepository';
import { updateSettings } from '@/db/settingsRepository';
import { createSampleRecord } from '@/tests/support/fixtures';
import { createTestDevice } from '@/tests/support/testDevice';

import { runEstimation } from './estimationRuns';

const RESULT = { value: 5, unit: 't/ha', confidence: null, modelVersion: null };

async function setUpRun({ isAllowed = true, sample = {}, ...controls } = {}) {
  const device = await createTestDevice({ records: [createSampleRecord(sample)], ...controls });
  const { database, estimationClient } = device.runtime;
  await updateSettings(database, { networkEstimationAllowed: isAllowed });
  const record = await findRecord(database, (await findLastRecord(database)).id);
  return {
    database,
    record,
    estimateSpy: jest.spyOn(estimationClient, 'estimate').mockResolvedValue(RESULT),
    requestYield: () => runEstimation(device.runtime, record, 'yield', () => undefined),
    readEstimates: () => device.queryRows('SELECT status, error_code FROM estimates'),
  };
}

describe('runEstimation', () => {
  it.each([{ isAllowed: false }, { network: 'offline' }])(
    'sends nothing for %j',
    async (options) => {
      const { requestYield, estimateSpy } = await setUpRun(options);
      await requestYield();
      expect(estimateSpy).not.toHaveBeenCalled();
    },
  );

  it('is pending while the request runs', async () => {
    const { requestYield, estimateSpy, readEstimates } = await setUpRun();
    let rowsDuringRequest;
    estimateSpy.mockImplementation(async () => {
      rowsDuringRequest = await readEstimates();
      return RESULT;
    });
    await requestYield();
    expect(rowsDuringRequest).toMatchObject([{ status: 'pending' }]);
  });

  it('fails with PHOTO_MISSING without a photo file', async () => {
    const { requestYield, readEstimates } = await setUpRun({ sample: { image: null } });
    await requestYield();
    expect(await readEstimates()).toEqual([{ status: 'failed', error_code: 'PHOTO_MISSING' }]);
  });

  it('drops the reply for a deleted record', async () => {
    const { requestYield, estimateSpy, readEstimates, database, record } = await setUpRun();
    estimateSpy.mockImplementation(() => deleteRecord(database, record.id).then(() => RESULT));
    await requestYield();
    expect(await readEstimates()).toEqual([]);
  });

  it('drops the reply for a replaced photo', async () => {
    const { requestYield, estimateSpy, readEstimates, database, record } = await setUpRun();
    const retakenRecord = { ...record, photo: { ...record.photo, path: 'photos/new.jpg' } };
    estimateSpy.mockImplementation(() => saveRecord(database, retakenRecord).then(() => RESULT));
    await requestYield();
    expect(await readEstimates()).toEqual([]);
  });

  it('keeps the reply for a record whose notes were edited', async () => {
    const { requestYield, estimateSpy, readEstimates, database, record } = await setUpRun();
    estimateSpy.mockImplementation(() =>
      saveRecord(database, { ...record, notes: 'Edited' }).then(() => RESULT),
    );
    await requestYield();
    expect(await readEstimates()).toMatchObject([{ status: 'done' }]);
  });
});
