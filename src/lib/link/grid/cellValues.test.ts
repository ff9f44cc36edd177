import fc from 'fast-check';
import { expect, test } from 'vitest';

import { parseCells } from './cellValues';

const anyRuns = fc.array(
  fc.tuple(fc.constantFrom(-1, 0, 1, 10, 11, 100, -128), fc.integer({ min: 1, max: 400 })),
  { minLength: 1 },
);

test('stretches of one value give the cells that JSON.parse gives', () => {
  fc.assert(
    fc.property(anyRuns, fc.constantFrom(',', ', ', ',\n   '), (runs, comma) => {
      const values = runs.flatMap(([value, length]) => Array<number>(length).fill(value));
      expect(parseCells(values.join(comma)).join()).toBe(values.join());
    }),
    { seed: 1, numRuns: 300 },
  );
});

test.each(['256,', 'null,', '"0",', ',', '0 0,', '[0],', '-,'])(
  'a long stretch of %s is refused',
  (cell) => {
    expect(() => parseCells(`${'0,'.repeat(300)}${cell.repeat(300)}0`)).toThrow('not numbers');
  },
);
