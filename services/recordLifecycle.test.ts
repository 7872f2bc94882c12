import { findLastRecord } from '@/db/recordListQueries';
import { findRecord } from '@/db/recordRepository';
import { createDraftFromRecord } from '@/domain/drafts';
import { getThumbnailPath } from '@/domain/photos';
import { createSampleRecord, HEIGHT_ITEM } from '@/tests/support/fixtures';
import { createTestDevice } from '@/tests/support/testDevice';

import { launchApp } from './launch';
import { deletePendingFiles } from './photoFiles';
import {
  attachPhoto,
  commitDraft,
  createGallerySource,
  deleteFolderAndPhotos,
  deleteRecordAndPhoto,
  discardDraft,
  startDraft,
} from './recordLifecycle';

async function createDeviceWithRecord() {
  const device = await createTestDevice({
    items: [HEIGHT_ITEM],
    records: [createSampleRecord({ notes: 'old', values: { Height: 1 } })],
  });
  const { database } = device.runtime;
  return { ...device, record: await findRecord(database, (await findLastRecord(database)).id) };
}

async function savePhoto(device, draft) {
  const source = createGallerySource(
    { uri: device.createImage('new'), exif: {} },
    device.runtime.clock,
  );
  const content = {
    ...device.record,
    fieldLabel: 'F2',
    notes: 'new',
    values: { [device.itemIds.Height]: 2 },
  };
  await commitDraft(device.runtime, await attachPhoto(device.runtime, draft, source), content);
}

const OLD_RECORD = { label: 'F1', notes: 'old', height: 1, image: 'old' };
const NEW_RECORD = { label: 'F2', notes: 'new', height: 2, image: 'new' };

const OPERATIONS = {
  save: {
    runOperation: (device) =>
      savePhoto(device, startDraft(device.runtime.clock, device.record.folderId, null)),
    expectedRecords: [OLD_RECORD, NEW_RECORD],
  },
  retake: {
    runOperation: (device) => savePhoto(device, createDraftFromRecord(device.record)),
    expectedRecords: [NEW_RECORD],
  },
  'record deletion': {
    runOperation: (device) => deleteRecordAndPhoto(device.runtime, device.record.id),
    expectedRecords: [],
  },
  'folder deletion': {
    runOperation: (device) => deleteFolderAndPhotos(device.runtime, device.record.folderId),
    expectedRecords: [],
  },
};

/** Fails step `failedStep` of all SQL, file and image calls. After a kill, every later step fails too. */
function injectFailure({ connection, services }, failedStep, isKill) {
  let stepCount = 0;
  const targets = [
    [connection, ['execAsync', 'runAsync', 'getAllAsync']],
    [services.documentFiles, ['copyFile', 'deleteFile']],
    [services.images, ['renderJpeg']],
  ];
  for (const [target, methodNames] of targets) {
    for (const methodName of methodNames) {
      const original = target[methodName];
      jest.spyOn(target, methodName).mockImplementation((...args) => {
        // SQLite rolls back the open transaction of a killed process by itself.
        if (args[0] === 'ROLLBACK') return original(...args);
        stepCount += 1;
        const fails = isKill ? stepCount >= failedStep : stepCount === failedStep;
        return fails ? Promise.reject(new Error('Injected failure')) : original(...args);
      });
    }
  }
  return () => stepCount;
}

/** Restarts, discards any draft, and returns the records and the files that none of them uses. */
async function readStateAfterRestart(device) {
  jest.restoreAllMocks();
  const { runtime, recoveredDraft } = await launchApp(device.services);
  if (recoveredDraft) await discardDraft(runtime, recoveredDraft.recordId);
  await deletePendingFiles(runtime);

  const rows = await device.queryRows(
    `SELECT label, notes, number_value AS height, photo_path AS path FROM fields
     LEFT JOIN records ON field_id = fields.id LEFT JOIN measurement_values ON record_row_id = row_id ORDER BY row_id`,
  );
  const records = [];
  for (const { path, ...row } of rows) {
    const [photo] = await Promise.all([path, getThumbnailPath(path)].map(device.readImage));
    records.push({ ...row, image: photo.name === 'new' ? 'new' : 'old' });
  }
  const usedPaths = rows.flatMap(({ path }) => [path, getThumbnailPath(path)]);
  return {
    records,
    leftoverPaths: runtime.documentFiles.listPaths().filter((path) => !usedPaths.includes(path)),
  };
}

describe.each(Object.entries(OPERATIONS))('a %s', (_name, { runOperation, expectedRecords }) => {
  it.each([
    ['an error', false],
    ['a kill', true],
  ])(
    'is whole or absent, with no leftover file, after %s at each step',
    async (_failure, isKill) => {
      const countingDevice = await createDeviceWithRecord();
      const getStepCount = injectFailure(countingDevice, Infinity, false);
      await runOperation(countingDevice);
      const stepCount = getStepCount();
      expect(stepCount).toBeGreaterThan(3);

      for (let failedStep = 1; failedStep <= stepCount; failedStep += 1) {
        const device = await createDeviceWithRecord();
        injectFailure(device, failedStep, isKill);
        const [{ status }] = await Promise.allSettled([runOperation(device)]);
        expect({ failedStep, ...(await readStateAfterRestart(device)) }).toEqual({
          failedStep,
          records: status === 'fulfilled' ? expectedRecords : [OLD_RECORD],
          leftoverPaths: [],
        });
      }
    },
  );
});

describe('attachPhoto', () => {
  it('deletes the temporary files of the camera and the resizing', async () => {
    const device = await createDeviceWithRecord();
    await OPERATIONS.save.runOperation(device);
    expect(device.temporaryImages.size).toBe(0);
  });

  it('writes a thumbnail of 480 px', async () => {
    const device = await createDeviceWithRecord();
    await OPERATIONS.retake.runOperation(device);
    expect(await device.readImage(device.services.documentFiles.listPaths()[1])).toMatchObject({
      width: 480,
      height: 360,
    });
  });
});

describe('launchApp', () => {
  /** Starts `task`, and abandons it inside the resizing of its photo. */
  function killDuringResize(device, task) {
    return new Promise((resolve) => {
      jest
        .spyOn(device.services.images, 'renderJpeg')
        .mockImplementationOnce(() => new Promise(resolve));
      task();
    });
  }

  it('recovers a photo whose resizing was interrupted', async () => {
    const device = await createDeviceWithRecord();
    await killDuringResize(device, () => OPERATIONS.save.runOperation(device));
    const { recoveredDraft } = await launchApp(device.services);
    expect(await device.readImage(recoveredDraft.photo.path)).toMatchObject({ name: 'new' });
  });

  it('gives up on a photo that also kills the next launch', async () => {
    const device = await createDeviceWithRecord();
    await killDuringResize(device, () => OPERATIONS.save.runOperation(device));
    await killDuringResize(device, () => launchApp(device.services));
    expect((await launchApp(device.services)).recoveredDraft).toBeNull();
  });

  it('opens a database that can no longer be written', async () => {
    const device = await createDeviceWithRecord();
    jest
      .spyOn(device.connection, 'runAsync')
      .mockRejectedValue(new Error('database or disk is full'));
    const { runtime } = await launchApp(device.services);
    expect(await findLastRecord(runtime.database)).toMatchObject({ fieldLabel: 'F1' });
  });

  it('deletes the exports of the previous run', async () => {
    const device = await createDeviceWithRecord();
    device.services.cacheFiles.openWriter('exports/1/old.csv').close();
    await launchApp(device.services);
    expect(device.services.cacheFiles.listPaths()).toEqual([]);
  });
});
