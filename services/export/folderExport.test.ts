import { randomBytes } from 'node:crypto';
import { crc32 } from 'node:zlib';
import range from 'lodash/range';

import { reorderItems, setItemActive } from '@/db/itemRepository';
import { getSettings } from '@/db/settingsRepository';
import { ARCHIVE_LIMITS } from '@/domain/export/archiveParts';
import {
  createSampleRecord,
  createTimestampOnDay,
  HEIGHT_ITEM,
  SOWING_ITEM,
} from '@/tests/support/fixtures';
import { parseCsvRecords, readZipEntries } from '@/tests/support/readers';
import { createTestDevice } from '@/tests/support/testDevice';

import { exportFolder, InsufficientSpaceError } from './folderExport';

async function setUpExport(records) {
  const device = await createTestDevice({ items: [HEIGHT_ITEM, SOWING_ITEM], records });
  const { cacheFiles } = device.services;
  const runExport = async (options = {}, job = {}) => {
    const files = await exportFolder(device.runtime, {
      folder: { id: device.folderIds['Plot A'], name: 'Plot A' },
      options: {
        includesInactiveItems: false,
        includesPhotoFileColumn: true,
        includesPhotos: false,
        ...options,
      },
      signal: new AbortController().signal,
      onProgress: () => undefined,
      ...job,
    });
    return Promise.all(
      files.map(async (file) => ({
        ...file,
        bytes: Buffer.from(await cacheFiles.readBytes(file.path)),
      })),
    );
  };
  const exportRows = async (options) => parseCsvRecords((await runExport(options))[0].bytes);
  return { ...device, ...device.services, runExport, exportRows };
}

const createRecords = (count) =>
  range(count).map((index) => createSampleRecord({ notes: String(index) }));

afterEach(() => jest.restoreAllMocks());

describe('the CSV', () => {
  it('holds every value of a record', async () => {
    const { exportRows } = await setUpExport([
      createSampleRecord({
        location: { latitude: -33.86, longitude: 151.2, accuracyM: 4.5 },
        notes: 'Hélène 水稲, "wet"\nsoil',
        values: { Height: 0, 'Sowing date': '2016-10-16' },
        estimates: { yield: 5.43, biomass: 1140 },
      }),
    ]);
    expect(await exportRows()).toEqual([
      {
        folder: 'Plot A',
        record_id: expect.stringMatching(/^[\da-f-]{36}$/),
        captured_at: '2026-05-11T10:00:00+09:00',
        latitude: '-33.86',
        longitude: '151.2',
        accuracy_m: '4.5',
        field_label: 'F1',
        notes: 'Hélène 水稲, "wet"\nsoil',
        'Height [cm]': '0',
        'Sowing date': '2016-10-16',
        yield_t_ha: '5.43',
        biomass_g_m2: '1140',
        photo_file: expect.stringMatching(/^[\da-f-]{36}\.jpg$/),
      },
    ]);
  });

  it('has empty cells for absent values', async () => {
    const { exportRows } = await setUpExport([createSampleRecord({ fieldLabel: null })]);
    expect(await exportRows()).toMatchObject([
      { latitude: '', field_label: '', 'Height [cm]': '', yield_t_ha: '' },
    ]);
  });

  it('runs oldest first', async () => {
    const { exportRows } = await setUpExport(
      [20, 10].map((day) =>
        createSampleRecord({ capturedAt: createTimestampOnDay(day), notes: String(day) }),
      ),
    );
    expect((await exportRows()).map(({ notes }) => notes)).toEqual(['10', '20']);
  });

  it('has a row for each record of one field and day, over several batches', async () => {
    const { exportRows } = await setUpExport(createRecords(600));
    expect((await exportRows()).map(({ notes }) => Number(notes))).toEqual(range(600));
  });

  it('reports progress after each batch', async () => {
    const { runExport } = await setUpExport(createRecords(600));
    const counts = [];
    await runExport({}, { onProgress: ({ completedCount }) => counts.push(completedCount) });
    expect(counts).toEqual([250, 500, 600]);
  });

  it('follows the order of the items', async () => {
    const { exportRows, runtime, itemIds } = await setUpExport(createRecords(1));
    await reorderItems(runtime.database, [itemIds['Sowing date'], itemIds.Height]);
    expect(Object.keys((await exportRows())[0]).slice(8, 10)).toEqual([
      'Sowing date',
      'Height [cm]',
    ]);
  });

  it.each([
    [false, undefined],
    [true, '20.25'],
  ])(
    'with includesInactiveItems %s has the inactive value %s',
    async (includesInactiveItems, expectedCell) => {
      const { exportRows, runtime, itemIds } = await setUpExport([
        createSampleRecord({ values: { Height: 20.25 } }),
      ]);
      await setItemActive(runtime.database, itemIds.Height, false);
      expect((await exportRows({ includesInactiveItems }))[0]['Height [cm]']).toBe(expectedCell);
    },
  );

  it('leaves no file and no export time when the disk is full', async () => {
    const { runExport, controls, cacheFiles, runtime } = await setUpExport(createRecords(1));
    controls.setState({ storage: 'full' });
    await expect(runExport()).rejects.toThrow('No space left');
    expect(cacheFiles.listPaths()).toEqual([]);
    expect((await getSettings(runtime.database)).lastExportAt).toBeNull();
  });
});

describe('the ZIP', () => {
  const WITH_PHOTOS = { includesPhotos: true };

  async function setUpPhotos(photoCount) {
    const context = await setUpExport(createRecords(photoCount));
    const photos = {};
    for (const path of context.documentFiles
      .listPaths()
      .filter((filePath) => filePath.startsWith('photos/'))) {
      const bytes = randomBytes(300_000);
      context.documentFiles.openWriter(path).write(bytes);
      photos[path.replace('photos/', '')] = bytes;
    }
    return { ...context, photos };
  }

  const findCsv = (entries) => Object.entries(entries).find(([name]) => name.endsWith('.csv'))[1];

  it('gives an independent reader byte-identical photos under the names in the CSV', async () => {
    const { runExport, photos } = await setUpPhotos(3);
    const entries = await readZipEntries(
      (await runExport({ ...WITH_PHOTOS, includesPhotoFileColumn: false }))[0].bytes,
    );
    const names = parseCsvRecords(findCsv(entries)).map(({ photo_file: name }) => name);
    expect(names.map((name) => entries[name].equals(photos[name]))).toEqual([true, true, true]);
  });

  it('records the CRC of each photo', async () => {
    const { runExport, photos } = await setUpPhotos(1);
    const crcBytes = Buffer.alloc(4);
    crcBytes.writeUInt32LE(crc32(Object.values(photos)[0]));
    expect((await runExport(WITH_PHOTOS))[0].bytes.includes(crcBytes)).toBe(true);
  });

  it('holds the same CSV as an export without photos', async () => {
    const { runExport } = await setUpPhotos(2);
    const entries = await readZipEntries((await runExport(WITH_PHOTOS))[0].bytes);
    expect(findCsv(entries).toString()).toBe((await runExport())[0].bytes.toString());
  });

  it('writes each photo out before it reads the next', async () => {
    const { runExport, documentFiles, cacheFiles } = await setUpPhotos(3);
    const { readBytes } = documentFiles;
    const writtenPhotoCounts = [];
    jest.spyOn(documentFiles, 'readBytes').mockImplementation((path) => {
      writtenPhotoCounts.push(
        Math.floor(cacheFiles.getByteCount(cacheFiles.listPaths()[0]) / 300_000),
      );
      return readBytes(path);
    });
    await runExport(WITH_PHOTOS);
    expect(writtenPhotoCounts).toEqual([0, 1, 2]);
  });

  it('is split into numbered parts within the size limit', async () => {
    jest.replaceProperty(ARCHIVE_LIMITS, 'maxByteCount', 700_000);
    const files = await (await setUpPhotos(3)).runExport(WITH_PHOTOS);
    const entryCounts = await Promise.all(
      files.map(async ({ bytes }) => Object.keys(await readZipEntries(bytes)).length),
    );
    expect(files.map(({ name }) => name.split('_').at(-1))).toEqual([
      'part1of2.zip',
      'part2of2.zip',
    ]);
    expect(entryCounts).toEqual([3, 2]);
  });

  it('keeps the row of a missing photo', async () => {
    const { runExport } = await setUpExport([createSampleRecord({ image: null })]);
    const entries = await readZipEntries((await runExport(WITH_PHOTOS))[0].bytes);
    expect(Object.keys(entries)).toHaveLength(1);
    expect(parseCsvRecords(findCsv(entries))).toHaveLength(1);
  });

  it('is refused, leaving no file, when the free space is too small', async () => {
    const { runExport, cacheFiles } = await setUpPhotos(2);
    cacheFiles.getAvailableByteCount = () => 500_000;
    await expect(runExport(WITH_PHOTOS)).rejects.toThrow(InsufficientSpaceError);
    expect(cacheFiles.listPaths()).toEqual([]);
  });

  it('leaves no file when the disk fills up midway', async () => {
    const { runExport, cacheFiles, controls } = await setUpPhotos(2);
    const onProgress = ({ stage }) => stage === 'photos' && controls.setState({ storage: 'full' });
    await expect(runExport(WITH_PHOTOS, { onProgress })).rejects.toThrow('No space left');
    expect(cacheFiles.listPaths()).toEqual([]);
  });
});
