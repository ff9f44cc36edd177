import { describe, expect, test } from 'vitest';

import { MUTED_MS } from '@/lib/link/topicFeed';
import { isSameGrid } from '@/lib/map/cells';
import { BRIDGES } from '@/lib/sim/bridge/kinds';
import type { Fault } from '@/lib/sim/faults';
import { aGrid, haveSameCells } from '@test/support/grids';
import {
  ALL_BRIDGES,
  connectedRig,
  FULL_BRIDGES,
  holdStick,
  type RobotRig,
  robotRig,
} from '@test/support/robotRig';
import { hasSamples, sampleMapYaml } from '@test/support/samples';
import { ROOM } from '@test/support/simulator';

import { loadMap } from '../../cli/loadMap';

const gridOf = (rig: RobotRig) => rig.robot.map.grid.getState();
const mapRequests = ({ sent }: RobotRig) =>
  sent.filter(
    ({ frame }) =>
      frame.op === 'subscribe' &&
      /^\/?map$/.test(frame.topic ?? '') &&
      frame.throttle_rate !== MUTED_MS,
  );

/** 2.5 MB as JSON. */
const HALL = {
  ...ROOM,
  grid: aGrid(1100, 1100, (x, y) => (x % 90 === 89 && y % 7 > 2 ? 100 : 0), {
    origin: ROOM.grid.origin,
  }),
};

test.each([
  ...ALL_BRIDGES.map((name) => [name, BRIDGES[name]] as const),
  ['minimal with png', { ...BRIDGES.minimal, png: 'png' }] as const,
  ['minimal and unresponsive to png', { ...BRIDGES.minimal, png: 'nothing' }] as const,
])('%s: the map shows within 1.5 s, and is not asked for again', async (_, bridge) => {
  const rig = robotRig({ bridge, isRecording: true });
  await rig.clock.advanceUntil(() => gridOf(rig), bridge.png === 'nothing' ? 1500 : 200);
  expect(isSameGrid(gridOf(rig)!, ROOM.grid)).toBe(true);
  await rig.clock.advance(20_000);
  expect(mapRequests(rig).map(({ frame }) => frame.compression)).toEqual(
    bridge.png === 'nothing' ? ['png', 'none'] : bridge.isMinimal ? ['png'] : ['cbor', 'png'],
  );
  await rig.close();
  expect([rig.openTimerCount(), rig.sockets.size]).toEqual([0, 0]);
});

describe('L7: a map whose publisher starts late', () => {
  test.each(ALL_BRIDGES)('appears unasked on %s', async (bridge) => {
    const rig = await connectedRig({ bridge, faults: ['no-map'], isRecording: true });
    await rig.clock.advance(40_000);
    expect([gridOf(rig), rig.robot.map.fault.getState()]).toEqual([null, null]);
    rig.simulator.setFault('no-map', false);
    await rig.clock.advanceUntil(() => gridOf(rig), 7000);
    if (BRIDGES[bridge].png === 'png') {
      const [, ...later] = mapRequests(rig);
      expect(new Set(later.map(({ frame }) => frame.compression))).toEqual(new Set(['png']));
    }
  });

  test('appears although another client holds the early subscription', async () => {
    const rig = robotRig({ faults: ['no-map'] });
    const subscribe = { op: 'subscribe', topic: '/map', type: 'nav_msgs/msg/OccupancyGrid' };
    const holder = rig.simulator.dial('', {
      onOpen: () => holder.send(JSON.stringify(subscribe)),
      onText() {},
      onClose() {},
    });
    await rig.clock.advance(15_000);
    rig.simulator.setFault('no-map', false);
    await rig.clock.advanceUntil(() => gridOf(rig), 20_000);
    rig.simulator.replaceWorld(HALL);
    await rig.clock.advanceUntil(() => gridOf(rig)?.width === HALL.grid.width, 2000);
  });
});

describe('a big map on a slow link', () => {
  test.each(FULL_BRIDGES)(
    'is not asked for again while it is on its way, on %s',
    async (bridge) => {
      const isPng = BRIDGES[bridge].png === 'png';
      const rig = robotRig({
        bridge,
        world: HALL,
        bandwidthMbit: isPng ? 0.3 : 1,
        isRecording: true,
      });
      await rig.clock.advanceUntil(() => gridOf(rig), 30_000);
      await rig.clock.advance(10_000);
      expect(mapRequests(rig)).toHaveLength(isPng ? 1 : 2);
    },
  );

  test('on a bridge with no echo, the copies queued behind the first are dropped', async () => {
    const rig = robotRig({ bridge: 'minimal', world: HALL, bandwidthMbit: 1, isRecording: true });
    await rig.clock.advanceUntil(() => gridOf(rig), 25_000);
    const firstSocket = mapRequests(rig)[0]!.socket;
    await rig.clock.advance(60_000);
    expect(rig.sockets.has(firstSocket)).toBe(false);
    expect(mapRequests(rig).filter(({ socket }) => socket !== firstSocket)).toHaveLength(1);
  });
});

test.each(ALL_BRIDGES)(
  'L6: a map in fragments stalls %s for 1 s, and driving goes on',
  async (bridge) => {
    const rig = await connectedRig({ bridge, faults: ['slow-map'], isRecording: true });
    await rig.clock.advanceUntil(() => gridOf(rig));
    await rig.clock.advance(2000);
    const statuses: string[] = [];
    rig.robot.connection.status.subscribe((status) => statuses.push(status));
    holdStick(rig, 0, 1);
    rig.simulator.replaceWorld(HALL);
    await rig.clock.advance(4000);
    expect(haveSameCells(gridOf(rig)!.cells, HALL.grid.cells)).toBe(true);
    expect(rig.sent.filter(({ frame }) => frame.msg?.angular?.z).length).toBeGreaterThanOrEqual(39);
    expect(statuses).toEqual([]);
  },
);

test.skipIf(!hasSamples).each(['humble-old', 'jazzy-old'] as const)(
  'L6: cmu_nsh_floor3 comes in fragments from %s while driving, which keeps its 10 Hz',
  async (bridge) => {
    const grid = loadMap(sampleMapYaml('cmu_nsh_floor3'));
    const faults: Fault[] = ['no-map', 'slow-map'];
    const rig = await connectedRig({ bridge, world: { grid }, faults, isRecording: true });
    const statuses: string[] = [];
    rig.robot.connection.status.subscribe((status) => statuses.push(status));
    await rig.clock.advance(15_000);
    holdStick(rig, 0, 1);
    rig.simulator.setFault('no-map', false);
    await rig.clock.advanceUntil(() => gridOf(rig));
    await rig.clock.advance(2000);
    const sent = rig.sent.filter(
      ({ frame }) => frame.op === 'publish' && frame.topic === '/cmd_vel_nav',
    );
    const gapsMs = sent.slice(1).map(({ atMs }, index) => Math.round(atMs - sent[index]!.atMs));
    expect(haveSameCells(gridOf(rig)!.cells, grid.cells)).toBe(true);
    expect(rig.fragmentCount()).toBeGreaterThan(5);
    expect(new Set(gapsMs)).toEqual(new Set([100]));
    expect(new Set(sent.map(({ frame }) => frame.msg?.angular?.z))).toEqual(new Set([0.8]));
    expect([statuses, rig.simulator.velocity().angular]).toEqual([[], 0.8]);
  },
);

test('after a reconnect the same map is not drawn again, and another one is', async () => {
  const rig = await connectedRig();
  const first = gridOf(rig);
  rig.simulator.dropSockets();
  await rig.clock.advance(5000);
  expect(gridOf(rig)).toBe(first);
  rig.simulator.dropSockets();
  rig.simulator.replaceWorld(HALL);
  await rig.clock.advance(5000);
  expect(gridOf(rig)?.width).toBe(HALL.grid.width);
});

describe('a map that is sent again every 2 s, as JSON of 300 KB', () => {
  const version = (value: number) => ({
    ...ROOM,
    grid: aGrid(380, 380, (x, y) => (x + y === 0 ? value : 0), { origin: ROOM.grid.origin }),
  });
  async function mapFor(bandwidthMbit: number) {
    const rig = await connectedRig({ bridge: 'humble-old', bandwidthMbit, isRecording: true });
    for (let value = 1; value <= 60; value++) {
      rig.simulator.replaceWorld(version(value));
      await rig.clock.advance(2000);
    }
    return { versionsBehind: 60 - gridOf(rig)!.cells[0]!, requestCount: mapRequests(rig).length };
  }

  test('does not fall ever further behind on a link that carries half of that', async () => {
    expect((await mapFor(0.7)).versionsBehind).toBeLessThanOrEqual(6);
  });

  test('stays on its socket where the link keeps up', async () => {
    expect(await mapFor(5)).toEqual({ versionsBehind: 0, requestCount: 2 });
  });
});
