import { queryOptions, useQueryClient, useSuspenseQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';

import type { Database } from '@/db/database';
import { getSettings, updateSettings } from '@/db/settingsRepository';
import type { Settings } from '@/domain/settings';

import { showErrorToast } from './errorMessages';
import type { Formatter } from './formatter';
import { useRuntime } from './useRuntime';

export function createSettingsQuery(database: Database) {
  return queryOptions({ queryKey: ['settings'], queryFn: () => getSettings(database) });
}

/** Never suspends, since the launch has already loaded the settings. */
export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  const query = createSettingsQuery(useRuntime().database);
  return useSuspenseQuery({ ...query, select: (settings) => settings[key] }).data;
}

/** Shows the change at once, and takes it back if it cannot be stored. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { database } = useRuntime();
  const queryClient = useQueryClient();
  const { queryKey } = createSettingsQuery(database);

  return (changes) => {
    void queryClient.cancelQueries({ queryKey }, { revert: true });
    queryClient.setQueryData(queryKey, (settings) => settings && { ...settings, ...changes });
    updateSettings(database, changes).catch((error: unknown) => {
      showErrorToast(error);
      void queryClient.invalidateQueries({ queryKey });
    });
  };
}

export const FormatterContext = createContext<Formatter | null>(null);

export function useFormatter(): Formatter {
  const formatter = use(FormatterContext);
  if (!formatter)
    throw new Error('useFormatter requires a FormatterContext provider, received null');
  return formatter;
}
