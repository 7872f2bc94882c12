import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { GalleryService, PickedImage } from '@/services/types';

function toPickedImage({ assets }: ImagePickerResult): PickedImage | null {
  const asset = assets?.[0];
  return asset ? { uri: asset.uri, exif: asset.exif ?? {} } : null;
}

export const gallery: GalleryService = {
  pickImage: async () =>
    toPickedImage(await launchImageLibraryAsync({ mediaTypes: 'images', exif: true, quality: 1 })),

  async getPendingImage() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? toPickedImage(result) : null;
  },
};
