import { ESTIMATE_QUANTITIES, EstimationError, parseEstimationResult } from '@/domain/estimates';
import type { EstimationClient } from '@/services/types';

import type { ControlStore } from './controls';

const FIXED_VALUES = { yield: 6.2, biomass: 1140 };
const DELAYED_REPLY_MS = 40_000;

function waitUnlessAborted(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new EstimationError('TIMEOUT'));
    });
  });
}

/** Answers with the reply that the `estimation` control selects, and looks at no photo. */
export function createFakeEstimationClient(
  controls: ControlStore,
  latencyMs = 900,
): EstimationClient {
  return {
    async estimate(kind, _photoUri, signal) {
      const reply = controls.getState().estimation;
      await waitUnlessAborted(reply === 'delay' ? DELAYED_REPLY_MS : latencyMs, signal);

      if (reply === 'notRice') throw new EstimationError('NOT_RICE');
      if (reply === 'refusal') throw new EstimationError('REFUSED');
      return parseEstimationResult(kind, {
        value: FIXED_VALUES[kind],
        unit: reply === 'invalidContent' ? 'bushels' : ESTIMATE_QUANTITIES[kind].unit,
        confidence: 'high',
        modelVersion: 'fake-estimation-1',
      });
    },
  };
}
