import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { getResizeTarget, JPEG_QUALITY } from '@/domain/photos';
import type { ImageProcessor } from '@/services/types';

export const imageProcessor: ImageProcessor = {
  async renderJpeg(sourceUri, maxLongEdgePx) {
    const context = ImageManipulator.manipulate(sourceUri);
    const nativeObjects: { release(): void }[] = [context];
    try {
      // The picker can report a size of 0, so the decoded, upright image is measured.
      let image = await context.renderAsync();
      nativeObjects.push(image);
      const resizeTarget = getResizeTarget(image, maxLongEdgePx);
      if (resizeTarget) {
        image = await context.resize(resizeTarget).renderAsync();
        nativeObjects.push(image);
      }
      return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    } finally {
      // A decoded 12-megapixel image holds 48 MB until it is released.
      for (const nativeObject of nativeObjects) nativeObject.release();
    }
  },

  deleteTemporaryImage(uri) {
    // A URI outside the cache directory would be the user's own photo.
    if (!uri.startsWith(Paths.cache.uri)) return;
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
