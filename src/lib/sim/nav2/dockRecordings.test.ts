import { expect, test } from 'vitest';

import { bridgeClient } from '@test/support/bridgeClient';
import { ManualClock } from '@test/support/manualClock';
import { readLines, receivedIn, shapeOf } from '@test/support/recordings';
import { testSimulator } from '@test/support/simulator';

import type { Fault } from '../faults';
import { drawFloor, mapPose } from '../world/world';

type Frames = ReturnType<typeof receivedIn>;

const HALL = {
  grid: drawFloor({ x: -5, y: -4, widthM: 9, depthM: 8 }, [], 0.1),
  start: mapPose(-3, 0, Math.PI),
};
/** Where the recorded runs drove between their docking goals. */
const OUT = mapPose(-1, 0);
const LONGEST_GOAL_MS = 90_000;

const resultsIn = (frames: Frames) =>
  frames
    .filter(({ op }) => op === 'action_result')
    .map(({ id, status, values }) => ({
      id,
      status,
      values: 'success' in values ? values : values.error_code,
    }));
const statesIn = (frames: Frames) =>
  frames.flatMap(({ op, action, values }) =>
    op === 'action_feedback' && action === '/dock_robot' ? values.state : [],
  );

async function replay(
  name: string,
  start: 'docked' | 'byHand' | 'out' | 'staged',
  faults: Fault[],
) {
  const lines = readLines(`test/fixtures/nav2/${name}.jsonl`);
  const clock = new ManualClock();
  const simulator = testSimulator(clock, { world: HALL, turnRadps: 1 });
  const client = await bridgeClient(clock, simulator);
  client.subscribe('/battery_state');
  if (start === 'docked' || start === 'byHand')
    simulator.putOnDock({ isByHand: start === 'byHand' });
  else simulator.teleport(start === 'out' ? OUT : mapPose(-2.3, 0, Math.PI));
  for (const fault of faults) simulator.setFault(fault);
  let lastMs = 0;
  for (const { t, dir, frame } of lines) {
    await clock.advance(t - lastMs);
    lastMs = t;
    if (dir === 'send') client.socket.send(frame);
    if (frame.includes('"action_result"'))
      await client.awaitReply(JSON.parse(frame).id, LONGEST_GOAL_MS);
  }
  await clock.advance(1100);
  return { simulator, client, ours: client.frames(), theirs: receivedIn(lines) };
}

test.each<[string, Parameters<typeof replay>[1], Fault[], boolean]>([
  ['undock-refused-after-server-start', 'byHand', [], true],
  ['dock-in-place-then-undock-round-dock', 'byHand', [], true],
  ['dock-for-low-battery-and-go-on', 'docked', [], true],
  ['dock-succeeds-without-power', 'staged', ['dead-dock'], true],
  ['dock-906-no-charge', 'docked', ['dead-dock', 'dock-checks-charge'], true],
  ['dock-904-not-detected', 'out', ['hidden-dock'], false],
  ['stop-while-undocking', 'docked', [], false],
  ['stop-on-the-way-to-the-dock', 'out', [], false],
  ['stop-in-the-dock-approach', 'out', [], false],
])('%s ends as on real Nav2', async (name, start, faults, isDocked) => {
  const { simulator, ours, theirs } = await replay(name, start, faults);
  expect(resultsIn(ours)).toEqual(resultsIn(theirs));
  expect(statesIn(theirs)).toEqual(expect.arrayContaining(statesIn(ours)));
  expect([simulator.isDocked(), simulator.velocity().linear]).toEqual([isDocked, 0]);
});

test('on a dock without power the battery reads as the real one did', async () => {
  const { client, theirs } = await replay('dock-succeeds-without-power', 'staged', ['dead-dock']);
  const real = theirs.findLast(({ topic }) => topic === '/battery_state').msg;
  const ours = client.messages('/battery_state').at(-1);
  expect(shapeOf(ours)).toEqual(shapeOf(real));
  expect([ours.power_supply_status, Math.sign(ours.current)]).toEqual([
    real.power_supply_status,
    Math.sign(real.current),
  ]);
});
