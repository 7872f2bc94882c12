/** Rendered rice canopies: [photo, thumbnail] by vigor, then by growth stage from 1 to 8. */
export const SAMPLE_IMAGE_MODULES = {
  low: [
    [require('./stage-1-low.jpg'), require('./thumbnails/stage-1-low.jpg')],
    [require('./stage-2-low.jpg'), require('./thumbnails/stage-2-low.jpg')],
    [require('./stage-3-low.jpg'), require('./thumbnails/stage-3-low.jpg')],
    [require('./stage-4-low.jpg'), require('./thumbnails/stage-4-low.jpg')],
    [require('./stage-5-low.jpg'), require('./thumbnails/stage-5-low.jpg')],
    [require('./stage-6-low.jpg'), require('./thumbnails/stage-6-low.jpg')],
    [require('./stage-7-low.jpg'), require('./thumbnails/stage-7-low.jpg')],
    [require('./stage-8-low.jpg'), require('./thumbnails/stage-8-low.jpg')],
  ],
  medium: [
    [require('./stage-1-medium.jpg'), require('./thumbnails/stage-1-medium.jpg')],
    [require('./stage-2-medium.jpg'), require('./thumbnails/stage-2-medium.jpg')],
    [require('./stage-3-medium.jpg'), require('./thumbnails/stage-3-medium.jpg')],
    [require('./stage-4-medium.jpg'), require('./thumbnails/stage-4-medium.jpg')],
    [require('./stage-5-medium.jpg'), require('./thumbnails/stage-5-medium.jpg')],
    [require('./stage-6-medium.jpg'), require('./thumbnails/stage-6-medium.jpg')],
    [require('./stage-7-medium.jpg'), require('./thumbnails/stage-7-medium.jpg')],
    [require('./stage-8-medium.jpg'), require('./thumbnails/stage-8-medium.jpg')],
  ],
  high: [
    [require('./stage-1-high.jpg'), require('./thumbnails/stage-1-high.jpg')],
    [require('./stage-2-high.jpg'), require('./thumbnails/stage-2-high.jpg')],
    [require('./stage-3-high.jpg'), require('./thumbnails/stage-3-high.jpg')],
    [require('./stage-4-high.jpg'), require('./thumbnails/stage-4-high.jpg')],
    [require('./stage-5-high.jpg'), require('./thumbnails/stage-5-high.jpg')],
    [require('./stage-6-high.jpg'), require('./thumbnails/stage-6-high.jpg')],
    [require('./stage-7-high.jpg'), require('./thumbnails/stage-7-high.jpg')],
    [require('./stage-8-high.jpg'), require('./thumbnails/stage-8-high.jpg')],
  ],
} as Record<'low' | 'medium' | 'high', [photo: number, thumbnail: number][]>;
