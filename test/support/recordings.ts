/* Recordings of real rosbridge releases, and a way to play their client's side at the simulator. */
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { BridgeKind } from '@/lib/sim/bridge/kinds';
import type { SimulatorOptions } from '@/lib/sim/simulator';
import { drawFloor, mapPose } from '@/lib/sim/world/world';

import { bridgeClient } from './bridgeClient';
import { ManualClock } from './manualClock';
import { testSimulator } from './simulator';

export interface Line {
  t: number;
  dir: 'send' | 'recv' | 'ws' | 'robot' | 'log' | 'note';
  c: string;
  frame: string;
  binary?: boolean;
  data?: unknown;
}

const HALL = {
  grid: drawFloor({ x: -2, y: -2, widthM: 14, depthM: 4 }, [], 0.1),
  start: mapPose(-1, 0),
};
const STATUS_TOPIC = '/navigate_to_pose/_action/status';
const USUAL_GOAL_SEC = 0.6;
const PLANNING_SEC = 0.1;

export function readLines(path: string): Line[] {
  const lines = readFileSync(path, 'utf8').trim().split('\n');
  return lines.map((line) => JSON.parse(line));
}

export function readRecording(bridge: BridgeKind, number: string): Line[] {
  const folder = join('test/fixtures/rosbridge', bridge);
  return readLines(
    join(
      folder,
      readdirSync(folder).find((file) => file.startsWith(number))!,
    ),
  );
}

export const receivedIn = (lines: Line[]) =>
  lines
    .filter((line) => line.dir === 'recv' && !line.binary)
    .map((line) => ({ socket: line.c, ...JSON.parse(line.frame) }));

/**
 * Sends what the recorded client sent, with the same pauses, and gives what came back on each side.
 * The recorded robot read its orders from `behavior_tree`: abort, reject, or the seconds to take.
 */
export async function replay(lines: Line[], options: Partial<SimulatorOptions>) {
  const clock = new ManualClock();
  const simulator = testSimulator(clock, {
    world: HALL,
    latencyMs: 0,
    turnRadps: 1000,
    ...options,
  });
  const clients = new Map<string, Awaited<ReturnType<typeof bridgeClient>>>();
  const received = () =>
    [...clients].flatMap(([socket, client]) =>
      client.frames().map((frame) => ({ socket, ...frame })),
    );

  let lastMs = 0;
  for (const { t, dir, c, frame } of lines) {
    await clock.advance(t - lastMs);
    lastMs = t;
    if (dir === 'recv' && frame.includes('"result":')) {
      const { id } = JSON.parse(frame);
      for (let tries = 0; tries < 50 && !clients.get(c)?.reply(id); tries++)
        await clock.advance(10);
    }
    if (dir === 'ws' && frame === 'closed') clients.get(c)?.socket.close();
    if (dir !== 'send') continue;
    if (!clients.has(c)) clients.set(c, await bridgeClient(clock, simulator));
    const { op, args } = JSON.parse(frame);
    if (op === 'send_action_goal' && args.pose) {
      const order: string = args.behavior_tree;
      simulator.setFault('abort-goals', order === 'abort');
      simulator.setFault('reject-goals', order === 'reject');
      const seconds = /^\d+$/.test(order) ? Number(order) : USUAL_GOAL_SEC;
      if (simulator.liveGoals().length === 0) simulator.teleport(HALL.start);
      const distanceM = Math.abs(args.pose.pose.position.x - simulator.pose().x);
      simulator.settings.speedMps = distanceM / Math.max(0.01, seconds - PLANNING_SEC);
    }
    const client = clients.get(c)!;
    const newestGoal = client.messages(STATUS_TOPIC).at(-1)?.status_list.at(-1).goal_info.goal_id;
    client.socket.send(frame.replace(/\{"uuid":".*?"\}/, JSON.stringify(newestGoal)));
  }
  await clock.advance(500);
  return { simulator, ours: received(), theirs: receivedIn(lines) };
}

/** A value's keys and types, without its contents. A list is shaped like its first item. */
export function shapeOf(value: unknown): unknown {
  if (Array.isArray(value)) return value.slice(0, 1).map(shapeOf);
  if (value === null || typeof value !== 'object') return value === null ? 'number' : typeof value;
  return Object.fromEntries(Object.entries(value).map(([key, inner]) => [key, shapeOf(inner)]));
}
