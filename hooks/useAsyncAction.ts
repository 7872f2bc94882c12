import { useRef, useState } from 'react';

export interface AsyncAction<Args extends unknown[]> {
  /** Ignored while an earlier call is running, so a double tap acts once. */
  run: (...args: Args) => void;
  isPending: boolean;
  /** The rejection of the last call, or null. */
  error: unknown;
  clearError: () => void;
}

export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): AsyncAction<Args> {
  const isRunningRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);

  const run = (...args: Args) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    setError(null);
    void action(...args)
      .catch(setError)
      .finally(() => {
        isRunningRef.current = false;
        setIsPending(false);
      });
  };
  return { run, isPending, error, clearError: () => setError(null) };
}
