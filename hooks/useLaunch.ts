import type { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { launchApp, type Launch } from '@/services/launch';
import type { Services } from '@/services/types';

import { createQueryClient } from './useDatabase';
import { createSettingsQuery } from './useSettings';

type LaunchState =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | ({ status: 'ready'; queryClient: QueryClient } & Launch);

async function prepareApp(services: Services, queryClient: QueryClient): Promise<LaunchState> {
  try {
    const launch = await launchApp(services);
    await queryClient.query(createSettingsQuery(launch.runtime.database));
    return { status: 'ready', queryClient, ...launch };
  } catch (error) {
    return { status: 'failed', error };
  }
}

export function useLaunch(services: Services) {
  const [state, setState] = useState<LaunchState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const queryClient = createQueryClient();
    void prepareApp(services, queryClient).then(setState);
    return () => queryClient.clear();
  }, [services, attemptCount]);

  const relaunch = () => {
    setState({ status: 'loading' });
    setAttemptCount(attemptCount + 1);
  };
  return { state, relaunch };
}
