import * as fc from 'fast-check';

import {
  formatDecimal,
  getMeanDecimals,
  getRateDecimals,
  parseConstrainedNumber,
  parseDecimalInput,
  roundToDecimals,
} from './numbers';
import { formatInputText } from './recordForm';

describe('parseDecimalInput', () => {
  describe.each(['.', ','])('on a device with the separator "%s"', (separator) => {
    it.each([
      ['2,5', 2.5],
      ['2.5', 2.5],
      ['２．５', 2.5],
      [' 2.5 ', 2.5],
      ['−3', -3],
      ['.5', 0.5],
      ['12.', 12],
      ['0,250', 0.25],
      ['1250,125', 1250.125],
      ['0', 0],
      ['  ', null],
    ])('reads "%s" as %s', (text, value) => {
      expect(parseDecimalInput(text, separator)).toEqual({ ok: true, value });
    });

    it.each(['12abc', '1e999', '0x10', '1.2.3', '5²', '-', 'Infinity', '1 2'])(
      'rejects "%s" as not a number',
      (text) => {
        expect(parseDecimalInput(text, separator).issue).toEqual({ code: 'notNumber' });
      },
    );

    it.each(['1,250,000', '1.250,5', '1,250.5', '1 250'])('names the grouping in "%s"', (text) => {
      expect(parseDecimalInput(text, separator).issue).toEqual({ code: 'ambiguousSeparator' });
    });
  });

  it.each([
    ['1,250', '.'],
    ['1.250', ','],
  ])('rejects "%s" as ambiguous with the separator "%s"', (text, separator) => {
    expect(parseDecimalInput(text, separator).issue).toEqual({ code: 'ambiguousSeparator' });
  });

  it('reads three decimals after the separator of the device', () => {
    expect(parseDecimalInput('1,250', ',').value).toBe(1.25);
  });

  it('rejects more digits than it can store exactly', () => {
    expect(parseDecimalInput('100000000000', '.').issue).toEqual({ code: 'numberTooLarge' });
  });

  it('reads back every stored value as the form shows it', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -1e10, max: 1e10 }),
        fc.nat(4),
        fc.constantFrom('.', ','),
        (digits, decimals, separator) => {
          const value = roundToDecimals(digits / 10 ** decimals, decimals);
          const text = formatInputText(value, separator);
          expect(
            parseConstrainedNumber(text, { decimals, min: null, max: null }, separator).value,
          ).toBe(value);
        },
      ),
    );
  });
});

describe('parseConstrainedNumber', () => {
  const constraints = { decimals: 1, min: 0, max: 300 };

  it('applies the range to the rounded value', () => {
    expect(parseConstrainedNumber('300.04', constraints, '.').value).toBe(300);
  });

  it('rejects a value that rounds above the maximum', () => {
    expect(parseConstrainedNumber('300.05', constraints, '.').issue).toEqual({
      code: 'aboveMaximum',
      limit: 300,
    });
  });

  it('rejects a value below the minimum', () => {
    expect(parseConstrainedNumber('-1', constraints, '.').issue).toEqual({
      code: 'belowMinimum',
      limit: 0,
    });
  });
});

describe('formatDecimal', () => {
  it.each([
    [1.005, 2, '1.01'],
    [-1.005, 2, '-1.01'],
    [-2.5, 0, '-3'],
    [-0.001, 1, '0.0'],
  ])('rounds %s to %s decimals as %s', (value, decimals, expectedText) => {
    expect(formatDecimal(value, decimals, '.')).toBe(expectedText);
  });
});

describe('display decimals', () => {
  it.each([
    [23, 0, 0],
    [23.4, 0, 1],
    [0.056, 0, 3],
    [23.44, 1, 1],
  ])('gives the mean %s of an item with %s decimals %s', (value, decimals, expectedDecimals) => {
    expect(getMeanDecimals(value, decimals)).toBe(expectedDecimals);
  });

  it.each([
    [1.333, 1, 2],
    [0.0042, 1, 4],
    [0, 0, 1],
  ])('gives the rate %s of an item with %s decimals %s', (value, decimals, expectedDecimals) => {
    expect(getRateDecimals(value, decimals)).toBe(expectedDecimals);
  });
});
