import { createTimestamp } from '@/domain/dates';
import type { Timestamp } from '@/domain/types';

import type { Clock } from './types';

export const systemClock: Clock = {
  getEpochMs: () => Date.now(),
  getUtcOffsetMinutes: (epochMs) => -new Date(epochMs).getTimezoneOffset(),
};

export function getCurrentTimestamp(clock: Clock): Timestamp {
  const epochMs = clock.getEpochMs();
  return createTimestamp(epochMs, clock.getUtcOffsetMinutes(epochMs));
}
