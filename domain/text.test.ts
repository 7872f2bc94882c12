import {
  compareNames,
  createNameKey,
  parseOptionalName,
  parseRequiredName,
  truncateMiddle,
} from './text';

describe('names', () => {
  it.each([
    [' plot a ', 'Plot A'],
    ['Caf\u00E9', 'Cafe\u0301'],
    ['ÉTÉ', 'été'],
    ['Ｆ１', 'f1'],
    ['Plot  A', 'Plot A'],
  ])('treats "%s" and "%s" as duplicates', (left, right) => {
    expect(createNameKey(left)).toBe(createNameKey(right));
  });

  it('requires a name that is not blank', () => {
    expect(parseRequiredName('  ', 60).issue).toEqual({ code: 'required' });
  });

  it('reads a blank optional name as null', () => {
    expect(parseOptionalName(' ', 40)).toEqual({ ok: true, value: null });
  });

  it('counts a character outside the BMP once', () => {
    expect(parseRequiredName('𠮷'.repeat(60), 60).ok).toBe(true);
  });

  it('rejects a name past the limit', () => {
    expect(parseRequiredName('a'.repeat(61), 60).issue).toEqual({ code: 'tooLong', limit: 60 });
  });

  it('sorts naturally, with null last', () => {
    expect([null, 'F10', 'f3', 'F2'].sort(compareNames)).toEqual(['F2', 'f3', 'F10', null]);
  });

  it('keeps both ends when it truncates', () => {
    expect(truncateMiddle('Puddled N120 rep 4', 11)).toBe('Puddl…rep 4');
  });
});
