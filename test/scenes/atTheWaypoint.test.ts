/* A waypoint's steps happen at the waypoint, whatever Nav2 says and whoever else drives. */
import { describe, expect, test } from 'vitest';

import { endedOffTarget } from '@/lib/mission/findings/findingsOf';
import { resultWords } from '@/lib/mission/history/stepWords';
import { aPose, aStep, aWaypoint } from '@test/support/builders';
import { missionRig } from '@test/support/missionRig';
import { FULL_BRIDGES } from '@test/support/robotRig';

const waitThenCall = (durationSec: number) => [
  aWaypoint('A', 1),
  aStep('wait', { durationSec }),
  aStep('service'),
  aWaypoint('B', 0),
];

type Rig = Awaited<ReturnType<typeof missionRig>>;

const calls = (rig: Rig) =>
  rig.simulator.log.calls.filter(({ service }) => service === '/trigger_ok');
const untilWaiting = (rig: Rig) => rig.clock.advanceUntil(() => rig.state().index === 1);

describe.each(FULL_BRIDGES)('on the %s bridge', (bridge) => {
  test('D8: success from 3 m away is a miss, and the service is not called', async () => {
    const rig = await missionRig({ bridge, faults: ['false-arrival'] });
    await rig.start([aWaypoint('A', 5), aStep('service')]);
    await rig.untilHeld();
    expect([rig.tally(), calls(rig)]).toEqual(['0 of 1 waypoint reached, 1 missed', []]);
    expect(rig.state().results[0]).toMatchObject({ code: 'notArrived' });
  });

  test('a goal sent by another client during a Wait holds the run, and is left alone', async () => {
    const rig = await missionRig({ bridge, speedMps: 0.3 });
    await rig.start(waitThenCall(2));
    await untilWaiting(rig);
    rig.simulator.sendGoal(aPose(5, 0));
    await rig.untilHeld();
    expect(rig.state().pause?.reason).toBe('otherDriver');
    rig.runner.resume();
    await rig.clock.advance(30_000);
    expect([rig.state().status, calls(rig), rig.simulator.log.cancels]).toEqual(['paused', [], []]);
    expect(rig.simulator.pose().x).toBeCloseTo(5, 0);

    rig.runner.resume('return');
    await rig.clock.advanceUntil(() => calls(rig).length === 1);
    expect(rig.simulator.pose().x).toBeCloseTo(1, 0);
  });

  test('a robot driven off during an outage is not carried on with', async () => {
    const rig = await missionRig({ bridge });
    await rig.start(waitThenCall(5), { carryOnAfterLinkLoss: true });
    await untilWaiting(rig);
    rig.clock.after(500, () => rig.simulator.sendGoal(aPose(5, 0)));
    await rig.outage(25_000);
    await rig.clock.advance(15_000);
    expect([rig.state().pause?.reason, calls(rig)]).toEqual(['leftWaypoint', []]);
  });

  test('the next leg does not cut off a goal that began during an outage', async () => {
    const rig = await missionRig({ bridge, speedMps: 0.1 });
    const steps = [aWaypoint('A', 1), aStep('wait', { durationSec: 3 }), aWaypoint('B', 0)];
    await rig.start(steps, { carryOnAfterLinkLoss: true });
    await untilWaiting(rig);
    rig.clock.after(500, () => rig.simulator.sendGoal(aPose(5, 0)));
    await rig.outage(6000);
    await rig.clock.advance(8000);
    expect([rig.state().pause?.reason, rig.runner.resumeQuestion()?.warnings]).toEqual([
      'otherDriver',
      [{ code: 'otherDriver' }],
    ]);
    rig.runner.resume(null, rig.runner.resumeQuestion()!.consent);
    await rig.untilHeld();
    expect(rig.tally()).toBe('2 of 2 waypoints reached');
  });

  test('Nav2 deactivated mid-leg holds the run with every waypoint still to come', async () => {
    const rig = await missionRig({ bridge });
    await rig.start([3, 2, 1, 0, -1].map((x) => aWaypoint(`x ${x}`, x, { onFailure: 'skip' })));
    await rig.clock.advance(1500);
    rig.simulator.nav2.deactivate();
    await rig.untilHeld();
    expect([rig.state().pause?.reason, rig.tally()]).toEqual([
      'navigatorInactive',
      '0 of 5 waypoints reached',
    ]);
    rig.simulator.nav2.activate();
    rig.runner.resume();
    await rig.untilHeld();
    expect(rig.tally()).toBe('5 of 5 waypoints reached');
  });
});

test('a robot that is driven off by hand before its frame comes gives no photo from there', async () => {
  const rig = await missionRig();
  await rig.start([aWaypoint('A', 1), aStep('capture')]);
  await rig.clock.advanceUntil(() => rig.runner.activity.getState()?.phase === 'settling');
  rig.simulator.teleport(aPose(4, 0));
  await rig.untilHeld();
  expect([rig.state().pause?.reason, await rig.photos()]).toEqual(['leftWaypoint', []]);
  rig.runner.resume('return');
  await rig.untilHeld();
  expect(await rig.photos()).toMatchObject([{ kind: 'step', flags: [] }]);
});

test('a step that moves the robot itself does not hold the steps after it', async () => {
  const rig = await missionRig();
  const forward = aStep('action', {
    target: '/drive_on_heading',
    msgType: 'nav2_msgs/action/DriveOnHeading',
    payload: '{"target":{"x":2},"speed":0.5,"time_allowance":{"sec":20}}',
  });
  await rig.start([aWaypoint('A', 1), forward, aStep('service')]);
  await rig.untilHeld();
  expect([rig.state().status, rig.simulator.pose().x > 2.5]).toEqual(['succeeded', true]);
});

test('an exact arrival at 2 m/s is not put off target by a pose that lags', async () => {
  const rig = await missionRig({ speedMps: 2, stopsExactly: true, faults: ['late-tf'] });
  const step = aWaypoint('A', 5);
  await rig.start([step]);
  await rig.untilHeld();
  const result = rig.state().results[0]!;
  expect([endedOffTarget(result), resultWords(step, result)]).toEqual([false, 'On target']);
});
