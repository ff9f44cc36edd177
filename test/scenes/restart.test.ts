/* What a restart of the app must not forget. */
import { expect, test } from 'vitest';

import { readLog } from '@/lib/base/diagnostics';
import { checkGoal } from '@/lib/session/poses';
import { checkDeleteProfile } from '@/lib/session/profiles';
import { aPose, aProfile } from '@test/support/builders';
import { agree, sessionRig } from '@test/support/sessionRig';

type Rig = Awaited<ReturnType<typeof sessionRig>>;

const MINUTE_MS = 60_000;
/** A goal across the room then lasts over an hour. */
const CRAWLING = { speedMps: 0.001 };

async function stopWithNoLink() {
  const rig = await sessionRig(CRAWLING);
  rig.simulator.send('/spin', { target_yaw: 9000, time_allowance: { sec: 9000, nanosec: 0 } });
  await rig.clock.advance(1000);
  rig.simulator.refuseDials();
  rig.simulator.dropSockets();
  await rig.clock.advance(1000);
  rig.motion().stop();
  await rig.clock.advance(100);
  return rig;
}

async function linkReturns(rig: Rig) {
  rig.simulator.refuseDials(false);
  rig.session().robot.connection.retry();
  await rig.untilConnected();
}

/** Until then a Stop is kept, to be repeated to other consoles. */
async function keptHalfAnHourLater(rig: Rig) {
  rig.clock.jump(30 * MINUTE_MS);
  await rig.clock.advance(1100);
  return [...rig.values.keys()].filter((key) => key.startsWith('pending'));
}

test('a Stop with no link is delivered, and then forgotten', async () => {
  const rig = await stopWithNoLink();
  await rig.restart(MINUTE_MS);
  expect(rig.motion().stopState.getState()).toBe('pending');
  await linkReturns(rig);
  await rig.clock.advance(2000);
  expect(rig.simulator.liveGoals()).toEqual([]);
  expect(await keptHalfAnHourLater(rig)).toEqual([]);
});

test.each([
  ['stop', 0],
  ['dropStop', 1],
] as const)('after ten minutes it waits for the answer: %s', async (answer, goalsLeft) => {
  const rig = await stopWithNoLink();
  rig.clock.jump(11 * MINUTE_MS);
  await rig.restart(1000);
  await linkReturns(rig);
  expect(rig.motion().stopState.getState()).toBe('expired');
  expect(rig.simulator.liveGoals()).toHaveLength(1);
  rig.motion()[answer]();
  await rig.clock.advance(4000);
  expect(rig.simulator.liveGoals()).toHaveLength(goalsLeft);
  expect(await keptHalfAnHourLater(rig)).toEqual([]);
});

test("a Stop at a hung bridge, against another's goal, is kept until it is delivered", async () => {
  const rig = await sessionRig(CRAWLING);
  rig.simulator.send('/spin', { target_yaw: 9000, time_allowance: { sec: 9000, nanosec: 0 } });
  await rig.clock.advance(2000);
  rig.simulator.setUnresponsive();
  await rig.clock.advance(5000);
  rig.motion().stop();
  await rig.clock.advance(100);
  await rig.restart(1000);
  await rig.clock.advance(20_000);
  expect([rig.motion().stopState.getState(), rig.simulator.liveGoals().length]).toEqual([
    'pending',
    1,
  ]);
  rig.simulator.setUnresponsive(false);
  await rig.clock.advanceUntil(() => rig.motion().stopState.getState() === 'stopped', 20_000);
  expect(rig.simulator.liveGoals()).toEqual([]);
});

test('it belongs to the address, and goes with its profile', async () => {
  const rig = await stopWithNoLink();
  const stopStateOf = async (changes: Parameters<typeof aProfile>[0]) => {
    await rig.clock.advanceThrough(rig.sessions.switchTo(aProfile(changes)));
    return rig.motion().stopState.getState();
  };
  expect(await stopStateOf({ host: 'elsewhere' })).toBe('idle');
  expect(await stopStateOf({ id: 'copy' })).toBe('pending');
  expect(await stopStateOf({})).toBe('pending');
  await rig.clock.advanceThrough(agree(checkDeleteProfile(rig.sessions, aProfile())));
  expect([...rig.values]).toEqual([]);
});

test('our goal is still known as ours', async () => {
  const rig = await sessionRig(CRAWLING);
  void agree(checkGoal(rig.session(), aPose(5, 0), 'Far wall'));
  await rig.clock.advance(2000);
  await rig.restart(3000);
  await rig.untilConnected();
  expect(rig.motion().goal.getState()).toMatchObject({ owner: 'operator', label: 'Far wall' });
  expect(rig.session().busy.getState()).toBe('ownGoal');
});

test('a damaged entry keeps no robot from opening', async () => {
  const rig = await stopWithNoLink();
  for (const key of rig.values.keys()) rig.values.set(key, '{"goals":');
  await rig.restart(1000);
  expect(rig.motion().stopState.getState()).toBe('idle');
  expect(readLog().some(({ text }) => text.includes('read the pending Stop'))).toBe(true);
});

test('a robot that no longer names its velocity type is driven in the last one', async () => {
  const { values } = await sessionRig({ faults: ['stamped-velocity'] });
  const rig = await sessionRig({ faults: ['stamped-velocity'], rosapi: false });
  for (const [key, value] of values) rig.values.set(key, value);
  await rig.restart(1000);
  await rig.untilConnected();
  rig.motion().grabStick().report(1, 0);
  await rig.clock.advance(400);
  expect(rig.simulator.velocity().linear).toBeGreaterThan(0);
  await rig.clock.advanceThrough(agree(checkDeleteProfile(rig.sessions, aProfile())));
  expect([...rig.values]).toEqual([]);
});
