import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { deleteFailedEstimate, getEstimateState } from '@/db/estimateRepository';
import { getEstimationBlocker, type EstimateKind } from '@/domain/estimates';
import type { CropRecord } from '@/domain/types';
import { runEstimation } from '@/services/estimation/estimationRuns';

import { showErrorToast } from './errorMessages';
import { useRead, useWrite } from './useDatabase';
import { useForeground } from './useForeground';
import { useRuntime } from './useRuntime';
import { useSetting } from './useSettings';

function useIsOnline(): boolean {
  const { network } = useRuntime();
  const [isOnline, setIsOnline] = useState(true);

  // Android sends a listener no initial state, and no change while in the background.
  useEffect(() => {
    void network.isOnline().then(setIsOnline);
    return network.watchStatus(setIsOnline);
  }, [network]);
  useForeground(() => void network.isOnline().then(setIsOnline));
  return isOnline;
}

export function useEstimationBlocker() {
  return getEstimationBlocker({
    isConfigured: useRuntime().estimationClient !== null,
    isAllowed: useSetting('networkEstimationAllowed'),
    isOnline: useIsOnline(),
  });
}

export function useEstimateState(recordId: string, kind: EstimateKind) {
  return useRead(['estimate', recordId, kind], (database) =>
    getEstimateState(database, recordId, kind),
  );
}

/** A run is a mutation, so it continues after the screen has closed. */
export function useEstimateActions(record: CropRecord, kind: EstimateKind) {
  const queryClient = useQueryClient();
  const runEstimate = useWrite((runtime, target: CropRecord) =>
    runEstimation(runtime, target, kind, () => {
      void queryClient.invalidateQueries({ queryKey: ['estimate', target.id, kind] });
    }),
  );
  const deleteFailure = useWrite(({ database }, recordId: string) =>
    deleteFailedEstimate(database, recordId, kind),
  );
  return {
    runEstimate: () => runEstimate(record).catch(showErrorToast),
    dismissFailure: () => void deleteFailure(record.id).catch(showErrorToast),
  };
}
