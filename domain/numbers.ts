import round from 'lodash/round';

import { acceptValue, rejectValue, type ParseResult } from './validation';

export type DecimalSeparator = '.' | ',';

export const MAX_DECIMALS = 4;

/** Eleven integer digits and four decimals are the 15 digits that a double holds exactly. */
const MAGNITUDE_LIMIT = 1e11;

/** Results of float arithmetic that differ by less than this are equal. */
export const FLOAT_TOLERANCE = 1e-9;

const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_PATTERN = /^[+-]?[1-9]\d{0,2}([., '’]\d{3})+([.,]\d*)?$/;

/** Rounds half away from zero, by decimal value (1.005 gives 1.01), and never returns -0. */
export function roundToDecimals(value: number, decimals: number): number {
  const magnitude = round(Math.abs(value), decimals);
  return value < 0 && magnitude !== 0 ? -magnitude : magnitude;
}

/** Converts full-width forms only: NFKC on the whole text would read "5²" as 52. */
function normalizeNumberText(text: string): string {
  return text
    .replace(/[\uFF01-\uFF5E]/g, (character) => character.normalize('NFKC'))
    .replace(/[−–]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/**
 * Parses a typed number; blank text gives null. Either separator marks decimals, except where the
 * one that is not `decimalSeparator` could also group thousands ("1,250"). Pass null for a
 * quantity that never reaches 1,000.
 */
export function parseDecimalInput(
  input: string,
  decimalSeparator: DecimalSeparator | null,
): ParseResult<number | null> {
  const text = normalizeNumberText(input);
  if (text === '') return acceptValue(null);

  const isDecimal = DECIMAL_PATTERN.test(text);
  if (decimalSeparator !== null && GROUPED_PATTERN.test(text)) {
    const isUnambiguous = isDecimal && text.includes(decimalSeparator);
    if (!isUnambiguous) return rejectValue({ code: 'ambiguousSeparator' });
  }
  if (!isDecimal) return rejectValue({ code: 'notNumber' });

  const value = Number(text.replace(',', '.'));
  if (Math.abs(value) >= MAGNITUDE_LIMIT) return rejectValue({ code: 'numberTooLarge' });
  return acceptValue(value);
}

export interface NumberConstraints {
  decimals: number;
  min: number | null;
  max: number | null;
}

/** Parses, rounds to `decimals`, then checks the rounded value against the range. */
export function parseConstrainedNumber(
  input: string,
  { decimals, min, max }: NumberConstraints,
  decimalSeparator: DecimalSeparator | null,
): ParseResult<number | null> {
  const result = parseDecimalInput(input, decimalSeparator);
  if (!result.ok || result.value === null) return result;

  const value = roundToDecimals(result.value, decimals);
  if (min !== null && value < min) return rejectValue({ code: 'belowMinimum', limit: min });
  if (max !== null && value > max) return rejectValue({ code: 'aboveMaximum', limit: max });
  return acceptValue(value);
}

export function formatDecimal(
  value: number,
  decimals: number,
  decimalSeparator: DecimalSeparator,
): string {
  return roundToDecimals(value, decimals).toFixed(decimals).replace('.', decimalSeparator);
}

/** Shows at least `minDecimals`, and more for a value that was saved while its item allowed more. */
export function formatStoredDecimal(
  value: number,
  minDecimals: number,
  decimalSeparator: DecimalSeparator,
): string {
  const fraction = String(value).split('.')[1] ?? '';
  return formatDecimal(value, Math.max(minDecimals, fraction.length), decimalSeparator);
}

/** Decimals for a mean or a difference: the item's, and one for a fraction of an integer item. */
export function getMeanDecimals(value: number, decimals: number): number {
  const isInteger = Math.abs(value - Math.round(value)) < FLOAT_TOLERANCE;
  return decimals === 0 && !isInteger ? getRateDecimals(value, decimals) : decimals;
}

const MAX_RATE_DECIMALS = 8;

/** Decimals for a rate: one more than the item's, or enough for two significant digits. */
export function getRateDecimals(value: number, decimals: number): number {
  if (Math.abs(value) < FLOAT_TOLERANCE) return decimals + 1;
  const significantDecimals = 1 - Math.floor(Math.log10(Math.abs(value)));
  return Math.min(Math.max(decimals + 1, significantDecimals), MAX_RATE_DECIMALS);
}
