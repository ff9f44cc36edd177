import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { aPose } from '@test/support/builders';
import { aGrid, anyGrid } from '@test/support/grids';

import { isSameGrid } from './cells';
import { packGrid, unpackGrid } from './mapFile';
import { runWhole } from '../base/time/slices';

const FIXTURE = readFileSync('test/fixtures/maps/version1.grid');
const unpack = (file: Uint8Array) => runWhole(unpackGrid(file));
const edited = (from: string, to: string) =>
  Buffer.from(FIXTURE.toString('latin1').replace(from, to), 'latin1');

test('a file of version 1 opens, and must for good', () => {
  const cellAt = (x: number, y: number) => (y < 10 ? -1 : x === 0 ? 100 : y === 20 ? x : 0);
  expect(unpack(FIXTURE)).toEqual(aGrid(40, 30, cellAt, { origin: aPose(-1, 2.5, 3.14) }));
});

test('any grid comes back the same, also one of noise that takes many slices', () => {
  const noise = aGrid(400, 400, (x, y) => ((x * x * 31 + y * x * 17 + y * y) % 257) - 128);
  fc.assert(
    fc.property(anyGrid(400), (grid) => isSameGrid(unpack(runWhole(packGrid(grid))), grid)),
    { seed: 10, numRuns: 60, examples: [[noise]] },
  );
});

test('a file from a newer version says so', () => {
  expect(() => unpack(edited('"version":1', '"version":2'))).toThrow('newer version');
});

test('a file that is cut short, changed or oversized is called damaged', () => {
  const cellsStart = FIXTURE.indexOf('\n') + 1;
  const broken = [
    ...Array.from(FIXTURE, (_, length) => FIXTURE.subarray(0, length)),
    ...Array.from(FIXTURE.subarray(cellsStart), (byte, at) =>
      Buffer.from(FIXTURE).fill(byte ^ 4, cellsStart + at, cellsStart + at + 1),
    ),
    edited('"width":40', '"width":41'),
    edited('"width":40', '"width":39'),
    edited('"width":40', '"width":4000000'),
  ];
  for (const file of broken) expect(() => unpack(file)).toThrow("This map's file is damaged.");
});
