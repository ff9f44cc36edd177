import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';
import { decode, encode } from 'jpeg-js';
import { PNG } from 'pngjs';
import { describe, expect, it } from 'vitest';

import { runWhole } from '@/lib/base/time/slices';
import { hasSamples, sampleFramesFolder } from '@test/support/samples';

import { wholeFrame } from './wholeFrame';

function mend(bytes: Buffer) {
  const format = bytes[0] === 0xff ? 'jpeg' : 'png';
  const base64 = bytes.toString('base64');
  const whole = runWhole(wholeFrame({ topic: '/camera', format, base64, stampMs: null }));
  return whole && Buffer.from(whole.bytes);
}

const END = Buffer.of(0xff, 0xd9);
const ZEROS = Buffer.alloc(20_000);
const pixels = Buffer.alloc(4 * 70 * 45).map((_, at) => (at * at) % 251);
const jpeg = encode({ width: 70, height: 45, data: pixels }, 90).data;
const png = PNG.sync.write(Object.assign(new PNG({ width: 70, height: 45 }), { data: pixels }));
const markerAt = (marker: number) => jpeg.indexOf(Buffer.of(0xff, marker));

describe('D10', () => {
  it.each([
    ['JPEG', jpeg],
    ['PNG', png],
  ])('a whole %s is kept as it is, without padding', (_, bytes) => {
    expect(mend(bytes)).toEqual(bytes);
    expect(mend(Buffer.concat([bytes, ZEROS]))).toEqual(bytes);
  });

  it.each([
    ['no end marker', [jpeg.subarray(0, -2)]],
    ['zeros in place of its end marker', [jpeg.subarray(0, -2), ZEROS]],
    ['bytes before its end marker', [jpeg.subarray(0, -2), Buffer.of(1, 2, 0), END]],
    ['no Huffman tables', [jpeg.subarray(0, markerAt(0xc4)), jpeg.subarray(markerAt(0xda))]],
    [
      'bytes between its segments',
      [jpeg.subarray(0, markerAt(0xc4)), Buffer.of(0, 0, 7), jpeg.subarray(markerAt(0xc4))],
    ],
  ])('a JPEG with %s is mended', (_, pieces) => {
    expect(mend(Buffer.concat(pieces))).toEqual(jpeg);
  });

  it('a cut frame is refused, whatever follows the cut', () => {
    const endings = fc.constantFrom([], [ZEROS], [END], [ZEROS, END], [END, ZEROS]);
    const shares = fc.double({ min: 0.01, max: 0.98, noNaN: true });
    const property = fc.property(
      fc.constantFrom(jpeg, png),
      shares,
      endings,
      (bytes, share, end) => {
        expect(mend(Buffer.concat([bytes.subarray(0, share * bytes.length), ...end]))).toBeNull();
      },
    );
    fc.assert(property, { seed: 1, numRuns: 300 });
  });

  it('restart markers are followed, and what lies before them is dropped', () => {
    const unit = encode({ width: 8, height: 8, data: pixels }).data;
    const scanAt = unit.indexOf(Buffer.of(0xff, 0xda));
    const coded = unit.subarray(scanAt + 14, -2);
    const head = Buffer.concat([
      unit.subarray(0, scanAt),
      Buffer.of(0xff, 0xdd, 0, 4, 0, 1),
      unit.subarray(scanAt, scanAt + 14),
    ]);
    head.writeUInt16BE(16, head.indexOf(Buffer.of(0xff, 0xc0)) + 7);
    const joined = (...between: number[]) =>
      Buffer.concat([head, coded, Buffer.from(between), coded, END]);
    expect(decode(joined(0xff, 0xd0), { tolerantDecoding: false }).width).toBe(16);
    expect(mend(joined(9, 9, 0xff, 0xd0))).toEqual(joined(0xff, 0xd0));
    expect(mend(joined(0xff, 0xd3))).toBeNull();
  });

  it.skipIf(!hasSamples)('half a real frame is refused, also under an end marker', () => {
    const real = readFileSync(join(sampleFramesFolder, 'gauges_pipe_1080p.jpg'));
    expect(mend(Buffer.concat([real.subarray(0, real.length / 2), END]))).toBeNull();
  });
});
