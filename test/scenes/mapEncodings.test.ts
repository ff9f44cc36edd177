import { expect, test } from 'vitest';

import type { Dial } from '@/lib/base/socket';
import { createRobot } from '@/lib/robot/createRobot';
import type { SimulatorOptions } from '@/lib/sim/simulator';
import { aProfile } from '@test/support/builders';
import { aGrid, haveSameCells } from '@test/support/grids';
import { ManualClock } from '@test/support/manualClock';
import { ROOM, testSimulator } from '@test/support/simulator';

const FAST = { bandwidthMbit: 50, latencyMs: 5 };
const SLOW = { bandwidthMbit: 5, latencyMs: 5 };
const SLAM_GAP_MS = 5000;

const version = (value: number, side: number) => ({
  ...ROOM,
  grid: aGrid(side, side, (x, y) => (x + y === 0 ? value : 0), { origin: ROOM.grid.origin }),
});

/** On the bridge that dies of a destroyed subscription. Each version's first cell is its number. */
async function mapping(settings: Partial<SimulatorOptions>, firstSide = 500) {
  const clock = new ManualClock();
  const world = version(0, firstSide);
  const simulator = testSimulator(clock, { bridge: 'fragile', world, ...settings });
  const arrivals: string[] = [];
  const dial: Dial = (url, handlers) =>
    simulator.dial(url, {
      ...handlers,
      onText(text) {
        if (handlers.onBytes && text.length > 600 && !text.includes('echo'))
          arrivals.push(text.includes('png') ? 'png' : 'json');
        handlers.onText(text);
      },
      onBytes: (bytes) => (arrivals.push('cbor'), handlers.onBytes?.(bytes)),
    });
  const { map } = createRobot({ profile: aProfile(), dial, clock });
  await clock.advance(SLAM_GAP_MS);
  let count = 0;
  async function update(side = firstSide) {
    simulator.replaceWorld(version(++count, side));
    await clock.advance(SLAM_GAP_MS);
  }
  const isCurrent = (side = firstSide) =>
    haveSameCells(map.grid.getState()!.cells, version(count, side).grid.cells);
  return { clock, simulator, arrivals, update, isCurrent };
}

test.each([
  [50, 'cbor'],
  [5, 'png'],
])('at %i Mbit/s a map that never changes comes once, as %s', async (bandwidthMbit, encoding) => {
  const { clock, arrivals, isCurrent } = await mapping({ ...FAST, bandwidthMbit });
  await clock.advance(30_000);
  expect([arrivals, isCurrent()]).toEqual([[encoding], true]);
});

test('updates follow the link from PNG to CBOR and back', async () => {
  const { simulator, arrivals, update, isCurrent } = await mapping(SLOW);
  const lastOfUpdates = async (count: number) => {
    for (let turn = 0; turn < count; turn++) await update();
    return [arrivals.at(-1), isCurrent()];
  };
  expect(await lastOfUpdates(2)).toEqual(['png', true]);
  Object.assign(simulator.settings, FAST);
  expect(await lastOfUpdates(3)).toEqual(['cbor', true]);
  simulator.settings.bandwidthMbit = 1.5;
  expect(await lastOfUpdates(2)).toEqual(['png', true]);
});

test('a bridge with no PNG sends updates as CBOR on a fast link', async () => {
  const { arrivals, update, isCurrent } = await mapping({ ...FAST, bridge: 'humble-old' });
  for (let turn = 0; turn < 2; turn++) await update();
  expect([arrivals[0], arrivals.at(-1), isCurrent()]).toEqual(['json', 'cbor', true]);
});

test('where only the robot’s sending is slow, the map comes as a PNG', async () => {
  expect((await mapping({ ...SLOW, hasFastUplink: true })).arrivals).toEqual(['png']);
});

test('a first map too large for CBOR comes as a PNG', async () => {
  const { arrivals, isCurrent } = await mapping({ ...FAST, maxMessageBytes: 200_000 });
  expect([arrivals, isCurrent()]).toEqual([['png'], true]);
});

test('a map that replaces the first is not lost to the limit on CBOR', async () => {
  const { arrivals, update, isCurrent } = await mapping({ ...FAST, maxMessageBytes: 300_000 });
  await update(600);
  expect([arrivals[0], isCurrent(600)]).toEqual(['cbor', true]);
});

test('the last update, grown past the limit on CBOR, is still fetched', async () => {
  const scene = await mapping({ ...FAST, maxMessageBytes: 300_000 });
  for (let turn = 0; turn < 2; turn++) await scene.update();
  expect(scene.arrivals.at(-1)).toBe('cbor');
  await scene.update(600);
  await scene.clock.advance(SLAM_GAP_MS);
  expect([scene.arrivals.at(-1), scene.isCurrent(600)]).toEqual(['png', true]);
});
