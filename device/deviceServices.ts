import { fetch } from 'expo/fetch';
import Constants from 'expo-constants';
import { File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { shareAsync } from 'expo-sharing';
import { openDatabaseAsync } from 'expo-sqlite';
import { Linking } from 'react-native';

import { parseEstimationUrl } from '@/domain/estimates';
import { systemClock } from '@/services/clock';
import { createHttpEstimationClient } from '@/services/estimation/httpEstimationClient';
import type { EstimationClient, Services } from '@/services/types';

import { camera } from './camera';
import { datePicker } from './datePicker';
import { createFileStorage } from './fileStorage';
import { gallery } from './gallery';
import { imageProcessor } from './imageProcessor';
import { location } from './location';
import { motion } from './motion';
import { network } from './network';

function createEstimationClient(): EstimationClient | null {
  const url = parseEstimationUrl(Constants.expoConfig?.extra?.estimationUrl);
  if (url === null) return null;
  // Expo's fetch throws on the usual {uri, name, type} form part, and accepts a File.
  return createHttpEstimationClient({ url, fetch, openPhoto: (photoUri) => new File(photoUri) });
}

export function createDeviceServices(): Services {
  const cacheFiles = createFileStorage(Paths.cache);
  return {
    openSqlConnection: () => openDatabaseAsync('tillerlog.db'),
    documentFiles: createFileStorage(Paths.document),
    cacheFiles,
    images: imageProcessor,
    camera,
    gallery,
    location,
    motion,
    network,
    sharing: {
      shareFile: ({ path, mimeType }, anchor) =>
        shareAsync(cacheFiles.getUri(path), { mimeType, anchor }),
    },
    datePicker,
    estimationClient: createEstimationClient(),
    clock: systemClock,
    decimalSeparator: getLocales()[0].decimalSeparator === ',' ? ',' : '.',
    openSystemSettings: () => Linking.openSettings(),
  };
}
