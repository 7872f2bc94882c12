import { useEffect, useState } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';
import { App } from '@/app/App';

import { DevPanel } from './DevPanel';
import type { DevEnvironment } from './environment';

/** Each module loads only on its own platform, since the other's APIs are missing there. */
async function createEnvironment(): Promise<DevEnvironment> {
  return Platform.OS === 'web'
    ? (await import('./browser/browserEnvironment')).createBrowserEnvironment()
    : (await import('./deviceEnvironment')).createDeviceEnvironment();
}

const environmentPromise = createEnvironment();

export function DevRoot() {
  const [environment, setEnvironment] = useState<DevEnvironment | null>(null);
  const [status, setStatus] = useState('Preparing sample data…');

  useEffect(() => {
    environmentPromise.then(setEnvironment, (error: unknown) => setStatus(String(error)));
  }, []);

  if (!environment) return <Text style={styles.status}>{status}</Text>;
  return (
    <View style={styles.root}>
      <App services={environment.services} />
      {environment.panel && <DevPanel {...environment.panel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  status: { margin: 'auto', padding: 32, textAlign: 'center', color: 'gray' },
});
