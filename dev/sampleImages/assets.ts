import { Asset } from 'expo-asset';

import type { Vigor } from '../sampleData/types';
import { SAMPLE_IMAGE_MODULES } from './modules';

/** `stage` is from 1 to 8. */
export function getSampleImageAssets(
  vigor: Vigor,
  stage: number,
): { photo: Asset; thumbnail: Asset } {
  const modules = SAMPLE_IMAGE_MODULES[vigor][stage - 1];
  if (!modules) throw new Error(`stage must be an integer from 1 to 8, received ${stage}`);
  return { photo: Asset.fromModule(modules[0]), thumbnail: Asset.fromModule(modules[1]) };
}
