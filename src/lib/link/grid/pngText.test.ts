import fc from 'fast-check';
import { expect, test } from 'vitest';

import { aGrid, anyGrid, gridFrameText, packAsPng } from '@test/support/grids';

import { textOfPng } from './pngText';
import { runWhole } from '../../base/time/slices';

const unpack = (base64: string) => runWhole(textOfPng(base64)).replace(/\n+$/, '');

test.each([-1, 0, 1, 2, 3, 4])('reads what pngjs packed with filter %i', (filterType) => {
  const anyText = fc.oneof(
    anyGrid(120).map((grid) => gridFrameText(grid)),
    fc.string({ unit: 'grapheme', maxLength: 400, size: 'max' }).map((text) => `{${text}}`),
  );
  fc.assert(
    fc.property(anyText, (text) => unpack(packAsPng(text, filterType)) === text),
    { seed: 1, numRuns: 60 },
  );
});

test('a picture that ends early is refused', () => {
  const png = Buffer.from(
    packAsPng(gridFrameText(aGrid(90, 90, (x, y) => (x * y) % 101))),
    'base64',
  );
  expect(() => unpack(png.subarray(0, png.length / 2).toString('base64'))).toThrow();
});

test('an oversized grid is refused from its first rows', () => {
  const text = gridFrameText(aGrid(700, 700, (x, y) => (x * y) % 101)).replaceAll(':700', ':5001');
  const work = textOfPng(packAsPng(text));
  expect(() => Array.from({ length: 10 }, () => work.next())).toThrow(
    'The map is 5001 × 5001 cells, over the limit of 25 million cells.',
  );
});
