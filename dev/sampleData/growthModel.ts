import clamp from 'lodash/clamp';
import { roundToDecimals } from '@/domain/numbers';

const DAYS_PER_STAGE = 12.5;

/** A linear congruential generator of values from 0 to 1, so that a seed gives the same data. */
export function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}

export function getGrowthStage(cropAgeDays: number): number {
  return clamp(Math.round(cropAgeDays / DAYS_PER_STAGE), 1, 8);
}

/** Synthetic values on logistic curves. `potential` is about 1 for a well-fed crop. */
export function simulateRicePlant(cropAgeDays: number, potential: number, random: () => number) {
  const addNoise = (value: number, spread: number) => value * (1 + (random() - 0.5) * spread);
  const heightCm = 12 + (95 * potential) / (1 + Math.exp(-(cropAgeDays - 44) / 12.5));
  const tillerCount =
    3 +
    (26 * potential) / (1 + Math.exp(-(cropAgeDays - 26) / 7)) -
    Math.max(cropAgeDays - 55, 0) * 0.15;
  const spad = 24 + 17 * potential - ((cropAgeDays - 40) / 19) ** 2;
  return {
    heightCm: roundToDecimals(addNoise(heightCm, 0.1), 1),
    tillerCount: Math.max(Math.round(addNoise(tillerCount, 0.2)), 1),
    spad: roundToDecimals(addNoise(spad, 0.05), 1),
    biomassGPerM2: Math.round(heightCm * 11.5),
    yieldTPerHa: roundToDecimals(addNoise(6.4 * potential ** 1.5, 0.04), 1),
  };
}
