import { PNG, type PackerOptions } from 'pngjs';
import { expect, it } from 'vitest';

import { runWhole } from '@/lib/base/time/slices';
import { scatter } from '@/lib/sim/random';

import { greyOfPng } from './greyOfPng';
import { decodeGrey } from '../../../../cli/imaging';

function noisePng(options: PackerOptions) {
  const png = new PNG({ width: 90, height: 70 });
  const byteCount = 90 * 70 * (options.bitDepth === 16 ? 8 : 4);
  png.data = Buffer.alloc(byteCount).map((_, at) => 256 * scatter(at)) as Buffer;
  return PNG.sync.write(png, options);
}

const FILTERS = [0, 1, 2, 3, 4];

it.each([0, 2, 4, 6] as const)('reads colour type %i as another decoder does', (colorType) => {
  for (const filterType of FILTERS) {
    const png = noisePng({ colorType, filterType });
    expect(runWhole(greyOfPng(png))).toEqual(decodeGrey(png));
  }
});

it('reads 16 bits, which a phone with wide colour can write', () => {
  const png = noisePng({ bitDepth: 16, filterType: 4 });
  const expected = decodeGrey(png).values;
  const errors = [...runWhole(greyOfPng(png)).values].map((value, at) =>
    Math.abs(value - expected[at]!),
  );
  expect(Math.max(...errors)).toBeLessThanOrEqual(1);
});

it('refuses a PNG that ends early', () => {
  expect(() => runWhole(greyOfPng(noisePng({}).subarray(0, 5000)))).toThrow('ends early');
});
