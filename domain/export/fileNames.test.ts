import { createFileStem } from './fileNames';

const EXPORTED_AT = '2026-08-17T09:41:00+09:00';

describe('createFileStem', () => {
  it.each([
    ['Plot A', 'Plot A'],
    ['A|B:1/2 [north]', 'A_B_1_2 _north_'],
    ['../up', '_._up'],
    ['#1 100%', '_1 100_'],
    ['水'.repeat(60), '水'.repeat(60)],
  ])('turns "%s" into "%s"', (title, expectedStart) => {
    expect(createFileStem(title, EXPORTED_AT)).toBe(`${expectedStart}_20260817-0941`);
  });

  it('leaves room for a suffix within 255 bytes', () => {
    expect(
      Buffer.byteLength(`${createFileStem('🌾'.repeat(60), EXPORTED_AT)}_part10of12.zip`),
    ).toBeLessThanOrEqual(255);
  });
});
