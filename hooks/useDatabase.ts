import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  QueryClient,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Database } from '@/db/database';
import type { Runtime } from '@/services/types';

import { useRuntime } from './useRuntime';

/** The database is local and changes only through `useWrite`, so data stays fresh until then. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

interface ReadOptions {
  isEnabled?: boolean;
  /** Shows the result of the previous key until the new one has loaded. */
  keepsPreviousData?: boolean;
  /** Skips the deep comparison with the previous result, which costs more than it saves. */
  isLarge?: boolean;
}

/** A screen that is covered reads again only when it regains focus, so a write costs one screen. */
export function useRead<Data>(
  queryKey: QueryKey,
  read: (database: Database) => Promise<Data>,
  { isEnabled = true, keepsPreviousData = false, isLarge = false }: ReadOptions = {},
): UseQueryResult<Data> {
  const { database } = useRuntime();
  const isFocused = useIsFocused();
  return useQuery<Data>({
    queryKey,
    queryFn: () => read(database),
    enabled: isEnabled && isFocused,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    structuralSharing: !isLarge,
  });
}

/** Returns a function that runs `write`, and then marks every read as outdated. */
export function useWrite<Input, Result>(
  write: (runtime: Runtime, input: Input) => Promise<Result>,
): (input: Input) => Promise<Result> {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => write(runtime, input),
    onSettled: () => void queryClient.invalidateQueries(),
  }).mutateAsync;
}
