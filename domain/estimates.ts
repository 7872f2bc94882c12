import { z } from 'zod';

import { isLevel } from './tilt';

export const ESTIMATE_KINDS = ['yield', 'biomass'] as const;
export type EstimateKind = (typeof ESTIMATE_KINDS)[number];

/** `maxValue` is above any recorded rice crop, so a larger reply is a fault of the service. */
export const ESTIMATE_QUANTITIES = {
  yield: { unit: 't/ha', decimals: 1, maxValue: 25 },
  biomass: { unit: 'g/m²', decimals: 0, maxValue: 5000 },
} as const;

export const ESTIMATION_TIMEOUT_MS = 30_000;

export type Confidence = 'low' | 'medium' | 'high';

export type EstimationErrorCode =
  | 'TIMEOUT'
  | 'NOT_RICE'
  | 'REFUSED'
  | 'SERVICE_UNAVAILABLE'
  | 'INVALID_RESPONSE'
  | 'NETWORK'
  | 'PHOTO_MISSING'
  | 'INTERRUPTED';

export class EstimationError extends Error {
  constructor(
    readonly code: EstimationErrorCode,
    options?: ErrorOptions,
  ) {
    super(`Estimation failed with code ${code}`, options);
  }
}

export interface EstimationResult {
  value: number;
  unit: string;
  confidence: Confidence | null;
  modelVersion: string | null;
}

/** A record's estimates of one kind: its done result, and a later run that has not replaced it. */
export interface EstimateState {
  result: EstimationResult | null;
  run: { status: 'pending' } | { status: 'failed'; errorCode: EstimationErrorCode } | null;
}

const MAX_MODEL_VERSION_LENGTH = 100;

/** Throws an `EstimationError` with code INVALID_RESPONSE unless `content` is a result of `kind`. */
export function parseEstimationResult(kind: EstimateKind, content: unknown): EstimationResult {
  const { unit, maxValue } = ESTIMATE_QUANTITIES[kind];
  const parsed = z
    .object({
      value: z.number().min(0).max(maxValue),
      unit: z.literal(unit),
      confidence: z.enum(['low', 'medium', 'high']).nullable().default(null),
      modelVersion: z.string().max(MAX_MODEL_VERSION_LENGTH).nullable().default(null),
    })
    .safeParse(content);
  if (!parsed.success) throw new EstimationError('INVALID_RESPONSE', { cause: parsed.error });
  return parsed.data;
}

const LOWER_CONFIDENCE = { high: 'medium', medium: 'low', low: 'low' } as const;

export function getDisplayedConfidence(confidence: Confidence, tiltDeg: number | null): Confidence {
  return tiltDeg === null || isLevel(tiltDeg) ? confidence : LOWER_CONFIDENCE[confidence];
}

export type EstimationBlocker = 'notConfigured' | 'switchedOff' | 'offline';

/** Why no request may leave the device, or null when one may. */
export function getEstimationBlocker(conditions: {
  isConfigured: boolean;
  isAllowed: boolean;
  isOnline: boolean;
}): EstimationBlocker | null {
  if (!conditions.isConfigured) return 'notConfigured';
  if (!conditions.isAllowed) return 'switchedOff';
  return conditions.isOnline ? null : 'offline';
}

/** Null when `value` is unset. Throws unless it is an HTTPS URL without credentials. */
export function parseEstimationUrl(value: unknown): string | null {
  if (value === undefined || value === '') return null;
  if (typeof value === 'string' && /^https:\/\/[^\s/?#@]+([/?]\S*)?$/.test(value)) return value;
  throw new Error(
    `estimationUrl must be an https:// URL without credentials, received ${JSON.stringify(value)}`,
  );
}
