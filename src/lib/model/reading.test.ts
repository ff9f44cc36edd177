import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { alertFor, changeBetween, limitWords, parseReading } from './reading';

const NO_LIMITS = { unit: 'bar', low: null, high: null };

describe('a typed reading', () => {
  it.each([
    ['4,2', 4.2],
    ['-18', -18],
    ['.5', 0.5],
    ['-,5', -0.5],
    ['4.', 4],
    [' −3 ', -3],
    ['４２', 42],
    ['-0', 0],
    ['4.2 BAR', 4.2],
    ['123456789012.5', 123456789012.5],
    ['', null],
  ])('takes %j', (typed, value) => {
    expect(parseReading(typed, 'bar')).toEqual({ value });
  });

  it.each(['-', '.', 'bar', '4.2 psi', '4..2', '1e3', '0x10', '4 2', '9'.repeat(17)])(
    'refuses %j',
    (typed) => {
      expect(parseReading(typed, 'bar')).toEqual({ error: 'Enter a number, such as 4.2' });
    },
  );

  it('does not guess what 1,013 is', () => {
    expect(parseReading('1,013', '')).toEqual({ error: expect.stringContaining('1013 or 1.013') });
  });
});

it('gives a change without the noise of binary fractions', () => {
  const hundredths = fc.integer({ min: -1e9, max: 1e9 });
  fc.assert(
    fc.property(hundredths, hundredths, (before, after) => {
      expect(changeBetween(before / 100, after / 100)).toBe((after - before) / 100);
    }),
    { seed: 1 },
  );
});

describe('a reading that flags itself', () => {
  it('is outside its limits, which belong to the range, and says which', () => {
    const scale = { unit: '°C', low: -25, high: -15 };
    expect([-25, -15].map((value) => alertFor(value, [], scale))).toEqual([null, null]);
    expect(alertFor(-14.9, [], scale)?.words).toBe('Above its limit of -15 °C');
    expect(alertFor(-26, [], scale)?.words).toBe('Below its limit of -25 °C');
    expect(alertFor(0.1, [], { ...NO_LIMITS, high: 0 })?.kind).toBe('high');
    expect(limitWords(scale)).toBe('-25 to -15 °C');
  });

  it.each([
    ['9.9 after 4.1', [4.1], 9.9, 4.1],
    ['a lost point', [4.1, 4.2, 4.1], 42, 4.1],
    ['a lost minus', [-18, -19], 18, -19],
    ['a fall to nothing', [4.1, 4.2], 0, 4.1],
    ['a second odd night of three', [4.1, 9.9], 10.1, 4.1],
    ['a second odd night', [4.1, 4.2, 4.1, 9.9], 9.9, 4.1],
  ])('is far from its recent ones: %s', (_, earlier, value, usual) => {
    expect(alertFor(value, earlier, NO_LIMITS)?.words).toBe(`Far from its usual ${usual} bar`);
  });

  it.each([
    ['the first', [], 9.9],
    ['a small step', [4.1, 4.1, 4.1], 4.5],
    ['the night after an odd one', [4.1, 4.2, 4.1, 9.9], 4.2],
    ['a last digit, near zero', [0, 0, 0], 0.1],
    ['a gauge that always swings', [2.1, 8.4, 4.9, 1.2, 6.6], 9.5],
    ['a meter that counts up', [0, 100, 200, 300, 400], 500],
    ['a third reading at the pace of the second', [100, 200], 300],
    ['a new level that has held', [4.1, 4.2, 9.9, 9.8, 9.9], 9.9],
  ])('is not %s', (_, earlier, value) => {
    expect(alertFor(value, earlier, NO_LIMITS)).toBeNull();
  });

  it.each([[[0, 100, 200, 310, 400, 500, 600]], [[120, 190, 255, 330]]])(
    'never flags a meter that reads %j, but does flag a digit too many',
    (values) => {
      const scale = { ...NO_LIMITS, unit: 'kWh' };
      for (const [index, value] of values.entries())
        expect(alertFor(value, values.slice(0, index), scale)).toBeNull();
      expect(alertFor(1900, [120], scale)?.kind).toBe('jump');
      expect(alertFor(2550, [120, 190], scale)?.kind).toBe('jump');
    },
  );

  it('measures a jump by narrow limits', () => {
    const scale = { unit: 'hPa', low: 950, high: 1050 };
    expect(alertFor(1045, [1013, 1012], scale)?.kind).toBe('jump');
    expect(alertFor(1020, [1013, 1012], scale)).toBeNull();
  });
});
