import { load as loadExif } from 'exifreader';
import type { ExifTags } from '@/domain/exif';
import type { FileStorage, GalleryService, SharingService } from '@/services/types';

/** Null when the user cancels. */
export function chooseFile(accept: string): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** The tags in the flat form of expo-image-picker on Android, with signed degrees. */
async function readExif(file: File): Promise<ExifTags> {
  const { exif, gps } = await loadExif(file, { expanded: true });
  return {
    DateTimeOriginal: exif?.DateTimeOriginal?.description,
    OffsetTimeOriginal: exif?.OffsetTimeOriginal?.description,
    GPSLatitude: gps?.Latitude,
    GPSLongitude: gps?.Longitude,
  };
}

export const fileInputGallery: GalleryService = {
  async pickImage() {
    const file = await chooseFile('image/*');
    return file && { uri: URL.createObjectURL(file), exif: await readExif(file) };
  },
  getPendingImage: () => Promise.resolve(null),
};

export function createDownloadSharing(cacheFiles: FileStorage): SharingService {
  return {
    async shareFile({ path, name, mimeType }) {
      const blob = new Blob([new Uint8Array(await cacheFiles.readBytes(path))], { type: mimeType });
      Object.assign(document.createElement('a'), {
        href: URL.createObjectURL(blob),
        download: name,
      }).click();
    },
  };
}
