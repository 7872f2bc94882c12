import { openDatabase } from '@/db/database';
import { createControlStore } from '@/dev/controls';
import { createFakeCameraService } from '@/dev/fakeCamera';
import { fakeDatePicker } from '@/dev/fakeDatePicker';
import { createFakeEstimationClient } from '@/dev/fakeEstimation';
import {
  createFakeLocationService,
  createFakeMotionService,
  createFakeNetworkService,
} from '@/dev/fakeSensors';
import { createInMemoryFileStorage } from '@/dev/inMemoryFileStorage';
import { writeDataset } from '@/dev/sampleData/writeDataset';
import { getResizeTarget, getThumbnailPath } from '@/domain/photos';

import { createSqlJsConnection } from './sqlJsConnection';

const CAMERA_SIZE = { width: 4032, height: 3024 };

/** An image is its own description as JSON, so a test can tell which photo a file holds. */
function createFakeImages(readStoredFile) {
  const temporaryImages = new Map();
  let imageCount = 0;
  const addImage = (image) => {
    imageCount += 1;
    const uri = `temporary:///${imageCount}.jpg`;
    temporaryImages.set(uri, image);
    return uri;
  };
  const readImage = async (uri) =>
    temporaryImages.get(uri) ?? JSON.parse(Buffer.from(await readStoredFile(uri)).toString());

  return {
    temporaryImages,
    addImage,
    readBytes: async (uri) => Buffer.from(JSON.stringify(await readImage(uri))),
    processor: {
      async renderJpeg(sourceUri, maxLongEdgePx) {
        const source = await readImage(sourceUri);
        const scale = getResizeTarget(source, maxLongEdgePx)
          ? maxLongEdgePx / Math.max(source.width, source.height)
          : 1;
        const image = {
          ...source,
          width: Math.round(source.width * scale),
          height: Math.round(source.height * scale),
        };
        return { ...image, uri: addImage(image) };
      },
      deleteTemporaryImage: (uri) => temporaryImages.delete(uri),
    },
  };
}

/** Real SQLite and stand-ins for the hardware. Its files and rows outlive a restart of the app. */
export async function createTestDevice({
  items = [],
  records = [],
  emptyFolderNames = [],
  ...initialControls
} = {}) {
  const controls = createControlStore((name) => initialControls[name]);
  const connection = await createSqlJsConnection();
  const images = createFakeImages((uri) => documentFiles.readBytes(uri.replace('memory:///', '')));
  const documentFiles = createInMemoryFileStorage(controls, images.readBytes);
  const cacheFiles = createInMemoryFileStorage(controls, images.readBytes);
  const clock = { getEpochMs: () => Date.now(), getUtcOffsetMinutes: () => 540 };
  const sharedFiles = [];
  let shotCount = 0;

  const services = {
    openSqlConnection: async () => connection,
    documentFiles,
    cacheFiles,
    images: images.processor,
    camera: createFakeCameraService(controls, {
      getPreviewUri: (facing) => `preview:///${facing}`,
      takePhoto: async (facing) =>
        images.addImage({ ...CAMERA_SIZE, name: `${facing} ${++shotCount}` }),
    }),
    gallery: { pickImage: async () => null, getPendingImage: async () => null },
    location: createFakeLocationService(controls, clock),
    motion: createFakeMotionService(controls),
    network: createFakeNetworkService(controls),
    sharing: {
      async shareFile(file) {
        sharedFiles.push({ ...file, bytes: Buffer.from(await cacheFiles.readBytes(file.path)) });
      },
    },
    datePicker: fakeDatePicker,
    estimationClient: createFakeEstimationClient(controls, 100),
    clock,
    decimalSeparator: '.',
    openSystemSettings: jest.fn(async () => undefined),
  };

  const database = await openDatabase(connection);
  const ids = await writeDataset(
    database,
    { items, records, emptyFolderNames },
    async (_image, path) => {
      const uri = images.addImage({ ...CAMERA_SIZE, name: path });
      await documentFiles.copyFile(uri, path);
      await documentFiles.copyFile(uri, getThumbnailPath(path));
      images.processor.deleteTemporaryImage(uri);
    },
  );

  return {
    ...ids,
    services,
    runtime: { ...services, database },
    connection,
    controls,
    sharedFiles,
    temporaryImages: images.temporaryImages,
    createImage: (name, size = CAMERA_SIZE) => images.addImage({ ...size, name }),
    readImage: async (path) =>
      JSON.parse(Buffer.from(await documentFiles.readBytes(path)).toString()),
    queryRows: (sql) => connection.getAllAsync(sql, []),
  };
}
