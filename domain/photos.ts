export const PHOTO_LONG_EDGE_PX = 2048;
export const THUMBNAIL_LONG_EDGE_PX = 480;
export const JPEG_QUALITY = 0.8;

export interface ImageSize {
  width: number;
  height: number;
}

export function createPhotoPath(photoId: string): string {
  return `photos/${photoId}.jpg`;
}

export function getPhotoFileName(photoPath: string): string {
  return photoPath.slice(photoPath.lastIndexOf('/') + 1);
}

export function getThumbnailPath(photoPath: string): string {
  return `thumbnails/${getPhotoFileName(photoPath)}`;
}

/** The long edge alone, which keeps the aspect ratio; null when the image already fits. */
export function getResizeTarget(
  { width, height }: ImageSize,
  maxLongEdgePx: number,
): Partial<ImageSize> | null {
  if (Math.max(width, height) <= maxLongEdgePx) return null;
  return width >= height ? { width: maxLongEdgePx } : { height: maxLongEdgePx };
}
