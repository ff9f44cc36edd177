import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { PNG } from 'pngjs';
import { afterAll, describe, expect, it } from 'vitest';

import { distanceM } from '@/lib/base/geometry/pose';
import { findRound } from '@/lib/sim/world/places';
import { bridgeClient } from '@test/support/bridgeClient';
import { ManualClock } from '@test/support/manualClock';
import { hasSamples, sampleMapYaml } from '@test/support/samples';
import { testSimulator } from '@test/support/simulator';

import { loadMap } from './loadMap';

const folder = mkdtempSync(join(tmpdir(), 'maps-'));
afterAll(() => rmSync(folder, { recursive: true }));

const YAML = `image: floor
resolution: 0.05
origin: [-1.5, 2, 0.25]
negate: 0
occupied_thresh: 0.65
free_thresh: 0.196
`;
const LEVELS = [0, 205, 254, 255, 128, 50];
const P5 = Buffer.concat([Buffer.from('P5\n# a comment\n3 2\n255\n'), Buffer.from(LEVELS)]);
const TRINARY = [0, -1, 100, 100, -1, 0];

function load(yaml = YAML, image: Buffer | string = P5) {
  writeFileSync(join(folder, 'floor'), image);
  writeFileSync(join(folder, 'floor.yaml'), yaml);
  return loadMap(join(folder, 'floor.yaml'));
}

function png(alpha?: number[]) {
  const image = new PNG({ width: 3, height: 2 });
  image.data = Buffer.from(LEVELS.flatMap((grey, at) => [grey, grey, grey, alpha?.[at] ?? 255]));
  return PNG.sync.write(image, { colorType: alpha ? 6 : 2 });
}

it('puts the top row of the image last, and keeps the origin', () => {
  expect(load()).toEqual({
    width: 3,
    height: 2,
    resolution: 0.05,
    origin: { x: -1.5, y: 2, theta: 0.25, frame: 'map' },
    cells: Int8Array.from(TRINARY),
  });
});

it.each([
  ['P2', `P2 # text\r\n3 # wide\r\n2\r\n255\r\n${LEVELS.join(' ')}\r\n`],
  ['16-bit P5', Buffer.from([...Buffer.from('P5 3 2 65535\n'), ...LEVELS.flatMap((n) => [n, n])])],
  ['PNG', png()],
])('reads %s alike', (_, image) => {
  expect([...load(YAML, image).cells]).toEqual(TRINARY);
});

it.each([
  ['a byte order mark and CRLF', `\uFEFF${YAML.replaceAll('\n', '\r\n')}`],
  ['quotes, comments and other keys', `---\n# lab\n${YAML.replace('0.05', '"5e-2"')}note: x`],
  ['words for negate and capitals in mode', `${YAML.replace(': 0\n', ': False\n')}mode: Trinary`],
  ['a block list', YAML.replace('[-1.5, 2, 0.25]', '\n- -1.5\n- +2\n- .25')],
])('reads YAML with %s alike', (_, yaml) => {
  expect(load(yaml)).toEqual(load());
});

it.each([
  ['negate', YAML.replace('negate: 0', 'negate: 1'), P5, [100, -1, -1, 0, 100, 100]],
  ['scale', `${YAML}mode: scale`, P5, [0, 67, 100, 100, 0, 0]],
  ['scale, clear pixels', `${YAML}mode: scale`, png([0, 255, 254]), [0, 67, 100, -1, 0, -1]],
  ['raw', `${YAML}mode: raw`, P5, [-1, -1, 50, 0, -1, -1]],
])('follows Nav2 for %s', (_, yaml, image, cells) => {
  expect([...load(yaml, image).cells]).toEqual(cells);
});

it.each([
  [YAML.replace('0.05', '0,05'), P5, 'resolution must be a number such as 0.05'],
  [YAML.replace('0.05', '0'), P5, 'resolution must be above 0'],
  [YAML.replace(', 0.25', ''), P5, 'origin must be [x, y, yaw]'],
  [YAML.replace(/free.*/, ''), P5, 'free_thresh must be a number'],
  [YAML.replace('floor', 'gone.pgm'), P5, 'gone.pgm: it does not exist'],
  ['', P5, "it is not a map's YAML file"],
  ['image: [', P5, 'line 1'],
  [YAML, P5.subarray(0, -2), 'it ends after 4 of its 6 pixels'],
  [YAML, 'P2 1 1 255 x', '"x" is not a grey level'],
  [YAML, 'P5 5001 5000 255\n', 'over the limit of 25 million cells'],
  [YAML, png().subarray(0, 10), 'it is a damaged PNG'],
  [YAML, png().subarray(0, 50), 'it is a damaged PNG'],
  [YAML, 'GIF89a', 'neither a PGM'],
])('refuses bad file %#', (yaml, image, message) => {
  expect(() => load(yaml, image)).toThrow(message);
});

describe.skipIf(!hasSamples)('real maps', () => {
  it.each([
    ['nav2_tb3_sandbox', 7903, 870, 138_683],
    ['nav2_depot', 179_481, 5947, 0],
    ['nav2_warehouse', 1_422_292, 30_951, 230_801],
    ['aws_small_warehouse', 585_573, 14_173, 1_710_398],
    ['willow_garage', 109_207, 544, 234_377],
    ['cmu_nsh_floor3', 547_721, 42_450, 2_192_389],
    ['mit_stata_basement', 310_278, 18_384, 1_920_338],
  ])('%s has the cells that Nav2 reads, and can be driven round', async (name, ...counts) => {
    const grid = loadMap(sampleMapYaml(name));
    const count = (value: number) => grid.cells.reduce((sum, cell) => sum + +(cell === value), 0);
    expect([0, 100, -1].map(count)).toEqual(counts);

    const world = { grid, isUnknownBlocked: name === 'willow_garage' };
    const clock = new ManualClock();
    const simulator = testSimulator(clock, { world, speedMps: 20, turnRadps: 50 });
    const client = await bridgeClient(clock, simulator);
    for (const pose of findRound(world, 6)) {
      expect((await client.awaitReply(client.navigate(pose.x, pose.y))).status).toBe(4);
      expect(distanceM(simulator.pose(), pose)).toBeLessThanOrEqual(0.25);
    }
  });
});
