import { encode } from 'cbor2';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { aGrid, anyGrid, gridFrameText, gridMessage, haveSameCells } from '@test/support/grids';

import type { CellList } from './cellList';
import { GridError } from './gridFaults';
import { readCborGridFrame, readGridFrame } from './gridFrame';
import { runWhole } from '../../base/time/slices';

const read = (text: string, previous: CellList | null = null) =>
  runWhole(readGridFrame(text, previous)).cellList;

const frameWith = (data: string, width = 2, height = 2) =>
  `{"op":"publish","topic":"/map","msg":{"info":{"width":${width},"height":${height}},"data":${data}}}`;

test('any key order and spacing gives the same cells', () => {
  const anySpacing = fc.constantFrom('tight', 'spaced', 'indented');
  fc.assert(
    fc.property(anyGrid(200), anySpacing, fc.boolean(), (grid, spacing, isDataFirst) => {
      const { data, ...rest } = gridMessage(grid);
      const msg = isDataFirst ? { data, ...rest } : { ...rest, data };
      const text = JSON.stringify(
        { msg, topic: '/map', op: 'publish' },
        null,
        spacing === 'indented' ? 1 : 0,
      );
      const spaced = spacing === 'spaced' ? text.replace(/[,:]/g, '$& ') : text;
      return haveSameCells(read(spaced).cells, grid.cells);
    }),
    { seed: 2, numRuns: 80 },
  );
});

test('a frame name that looks like the cell list is not taken for it', () => {
  const grid = aGrid(2, 1, () => 7);
  grid.origin.frame = '"data":[1,2]';
  expect([...read(gridFrameText(grid)).cells]).toEqual([7, 7]);
});

test('a map read after others holds its own cells, whatever changed', () => {
  const anyEdit = fc.tuple(
    fc.nat(),
    fc.integer({ min: 1, max: 9000 }),
    fc.constantFrom(-1, 0, 1, 10, 100),
  );
  const anyVersions = fc.array(fc.array(anyEdit, { maxLength: 3 }), { minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(anyGrid(260), anyVersions, (grid, versions) => {
      let previous = read(gridFrameText(grid));
      for (const edits of versions) {
        const before = grid.cells.slice();
        for (const [at, length, value] of edits) {
          const start = at % grid.cells.length;
          grid.cells.fill(value, start, start + length);
        }
        const next = read(gridFrameText(grid), previous);
        expect(haveSameCells(next.cells, grid.cells)).toBe(true);
        expect(haveSameCells(previous.cells, before)).toBe(true);
        previous = next;
      }
    }),
    { seed: 3, numRuns: 100 },
  );
});

test('a last cell that gains a digit is not taken for the earlier one', () => {
  expect([...read(frameWith('[0,0,0,10]'), read(frameWith('[0,0,0,1]'))).cells]).toEqual([
    0, 0, 0, 10,
  ]);
});

test('only the pieces that changed are parsed again', () => {
  const grid = aGrid(1000, 1000, () => -1);
  const first = read(gridFrameText(grid));
  expect(read(gridFrameText(grid), first).cells).toBe(first.cells);
  grid.cells.fill(0, 1000, 1200);
  expect([...readGridFrame(gridFrameText(grid), first)]).toHaveLength(1);
  expect([...readGridFrame(gridFrameText(grid), null)].length).toBeGreaterThan(100);
});

test.each([
  ['[0,0,0]', 'The map says it is 2 × 2 cells, but holds 3.'],
  ['[]', 'holds 0'],
  ['[0,0,0,0,0]', 'holds more'],
  ['[0,0,0,null]', 'not numbers'],
  ['[0,0,0,"0"]', 'not numbers'],
  ['[0,0,true,false]', 'not numbers'],
  ['[0,0,0,{}]', 'not numbers'],
  ['[0,0,0,NaN]', 'not numbers'],
  ['[0,0,0,256]', 'not numbers'],
  ['[0,0,,0]', 'not numbers'],
  ['[[0,0],[0,0]]', 'not a well-formed'],
  ['"AAAAAA=="', 'no list of cells'],
])('cells %s are refused: %s', (data, words) => {
  expect(() => read(frameWith(data))).toThrow(words);
});

test('a grid of 25 million cells is read, and one more is refused before any cell', () => {
  const atLimit = read(frameWith(`[${'0,'.repeat(24_999_999)}100]`, 5000, 5000));
  expect([atLimit.cells.length, atLimit.cells.at(-1)]).toEqual([25_000_000, 100]);
  expect(() => readGridFrame(frameWith('[0]', 25_000_001, 1), null).next()).toThrow(
    'over the limit of 25 million cells',
  );
});

test('mutated text is refused in words, or read as JSON.parse reads it', () => {
  const clean = gridFrameText(aGrid(12, 9, (x, y) => [-1, 0, 100][(x + y) % 3]!));
  const previous = read(clean);
  const anyMutation = fc.tuple(
    fc.nat(clean.length),
    fc.nat(3),
    fc.stringMatching(/^[-\d,[\]{}" .e]{0,3}$/),
  );
  fc.assert(
    fc.property(
      fc.array(anyMutation, { minLength: 1, maxLength: 3 }),
      fc.boolean(),
      (mutations, isFirst) => {
        const text = mutations.reduce(
          (it, [at, cut, added]) => it.slice(0, at) + added + it.slice(at + cut),
          clean,
        );
        let cells: Int8Array;
        try {
          cells = read(text, isFirst ? null : previous).cells;
        } catch (error) {
          return error instanceof GridError;
        }
        return haveSameCells(cells, Int8Array.from(JSON.parse(text).msg.data));
      },
    ),
    { seed: 4, numRuns: 5000 },
  );
});

test('a CBOR frame gives its cells, and a wrong count or kind of cells is refused', () => {
  const grid = aGrid(3, 2, (x, y) => [-1, 100][y]! - x);
  const frameWith = (data: unknown) =>
    encode({ op: 'publish', topic: '/map', msg: { ...gridMessage(grid), data } });
  expect(readCborGridFrame(frameWith(grid.cells)).cellList.cells).toEqual(grid.cells);
  expect(() => readCborGridFrame(frameWith(new Int8Array(5)))).toThrow('3 × 2 cells, but holds 5');
  expect(() => readCborGridFrame(frameWith('cells'))).toThrow('holds no list of cells');
});
