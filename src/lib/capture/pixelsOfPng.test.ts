import { zlibSync } from 'fflate';
import { PNG, type PackerOptions } from 'pngjs';
import { expect, it } from 'vitest';

import { runWhole } from '@/lib/base/time/slices';
import { pngChunk } from '@/lib/sim/picture/png';
import { scatter } from '@/lib/sim/random';

import { pixelsOfPng } from './pixelsOfPng';
import { decodePixels } from '../../../cli/imaging';

const coloursOf = ({ data }: { data: Uint8Array }) => [...data].filter((_, at) => at % 4 !== 3);
const ours = (png: Uint8Array) => coloursOf(runWhole(pixelsOfPng(png)));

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
    expect(ours(png).join()).toBe(coloursOf(decodePixels(png)).join());
  }
});

it('reads 16 bits, which a phone with wide colour can write', () => {
  const png = noisePng({ bitDepth: 16, filterType: 4 });
  const expected = coloursOf(decodePixels(png));
  const errors = ours(png).map((value, at) => Math.abs(value - expected[at]!));
  expect(Math.max(...errors)).toBeLessThanOrEqual(1);
});

it('refuses a PNG that ends early', () => {
  expect(() => ours(noisePng({}).subarray(0, 5000))).toThrow('ends early');
});

it.each([1, 2, 4, 8])('reads a palette of %i bits, as iOS can hand back a small frame', (bits) => {
  const stride = Math.ceil((13 * bits) / 8) + 1;
  const noise = (length: number) => new Uint8Array(length).map((_, at) => 256 * scatter(at));
  const rows = noise(5 * stride).map((byte, at) => (at % stride ? byte : FILTERS[at / stride]!));
  const png = Buffer.concat([
    noisePng({}).subarray(0, 8),
    pngChunk('IHDR', Uint8Array.of(0, 0, 0, 13, 0, 0, 0, 5, bits, 3, 0, 0, 0)),
    pngChunk('PLTE', noise(3 * 2 ** bits)),
    pngChunk('IDAT', zlibSync(rows)),
    pngChunk('IEND', Uint8Array.of()),
  ]);
  expect(ours(png)).toEqual(coloursOf(decodePixels(png)));
});
