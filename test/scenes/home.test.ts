import { describe, expect, test } from 'vitest';

import { duplicateProfile } from '@/lib/backup/backupStore';
import { distanceM } from '@/lib/base/geometry/pose';
import { listBookmarks } from '@/lib/db/bookmarks';
import { readRun } from '@/lib/db/runRecords';
import { liveHomeSteps, storedHomeSteps } from '@/lib/mission/history/homeSteps';
import { endWords } from '@/lib/mission/history/stepWords';
import { forecast, outlookOf } from '@/lib/mission/progress/forecast';
import { runPage } from '@/lib/report/page';
import { setHome } from '@/lib/session/home';
import { readRedo } from '@/lib/session/runAgain';
import { checkRun } from '@/lib/session/startRun';
import { aBookmark, aPose, aStep, aWaypoint } from '@test/support/builders';
import { bytesOf, readPage } from '@test/support/exports';
import { homeRig, MINUTE_MS } from '@test/support/homeRig';
import { agree } from '@test/support/sessionRig';

const [UNDOCK, DOCK] = ['/undock_robot', '/dock_robot'];
const round = () => [
  aWaypoint('A', 3),
  aStep('wait', { durationSec: 8 }),
  aStep('service'),
  aWaypoint('B', -2),
];

describe('Home', () => {
  test.each([
    [undefined, [3, -2]],
    ['none', [3, -2, 0]],
    ['nav2', [UNDOCK, 3, -2, DOCK]],
    ['turtlebot4', ['/undock', 3, -2, -0.6, '/dock']],
  ] as const)('with the dock %s, a round sends %j', async (dock, sent) => {
    const rig = await homeRig(round(), { dock });
    await rig.start();
    await rig.untilEnd();
    expect(rig.sent()).toEqual(sent);
    expect(await rig.runs()).toMatchObject([
      { status: 'succeeded', waypointCount: 2, waypointsReached: 2 },
    ]);
    expect(rig.simulator.isDocked()).toBe(dock === 'nav2' || dock === 'turtlebot4');
  });

  test('its legs show as steps, and a run from a step leaves the dock first', async () => {
    const rig = await homeRig(round(), { dock: 'nav2' });
    const rows = (steps: ReturnType<typeof liveHomeSteps>) =>
      steps.map(({ step, result, beforeIndex }) => `${step.label} ${result.state} ${beforeIndex}`);
    await rig.start({ kind: 'fromStep', stepId: rig.mission.steps[3]!.id });
    expect(rows(liveHomeSteps(rig.run()))).toEqual([
      'Leave the dock active 3',
      'Go home and dock pending 4',
    ]);
    await rig.untilEnd();
    await rig.clock.advance(100);
    const record = await readRun(rig.session().storage.db, rig.run().plan.id);
    expect(rows(storedHomeSteps(record!, 1))).toEqual([
      'Leave the dock succeeded 3',
      'Go home and dock succeeded 4',
    ]);
  });

  test('the report lists its legs, and how each ended', async () => {
    const rig = await homeRig(round(), { dock: 'nav2' });
    await rig.start();
    await rig.clock.advanceUntil(() => rig.sent().includes(DOCK), 5 * MINUTE_MS);
    rig.motion().stop();
    await rig.clock.advance(1000);
    const page = readPage(await bytesOf(await runPage(rig.session().storage, rig.run().plan.id)));
    expect(page.texts('#home th')).toEqual(['Leave the dock', 'Go home and dock']);
    expect(page.texts('#home p')).toEqual(['Succeeded', expect.stringMatching(/^Skipped: .*Stop/)]);
  });

  test.each(['none', 'nav2', 'turtlebot4'] as const)(
    'with the dock %s, the first finish time takes in the way home',
    async (dock) => {
      const rig = await homeRig([aWaypoint('A', 3), aWaypoint('B', 5)], { dock, speedMps: 0.1 });
      const { runner, routes } = rig.session();
      await rig.start();
      const outlook = outlookOf(rig.run(), routes.travel.getState());
      const { leftMs } = forecast(rig.run(), outlook, null, runner.now());
      await rig.untilEnd();
      const tookMs = rig.state().endedAt! - rig.run().plan.startedAt;
      expect(Math.abs(leftMs / tookMs - 1)).toBeLessThan(0.2);
    },
  );

  test('a mission can opt out, and a test of one step stays where it ends', async () => {
    const optedOut = await homeRig(round(), { dock: 'nav2', mission: { usesHome: false } });
    await optedOut.start();
    await optedOut.untilEnd();
    expect(optedOut.sent()).toEqual([3, -2]);
    const rig = await homeRig(round(), { dock: 'nav2' });
    for (const index of [2, 0]) {
      await rig.start({ kind: 'oneStep', stepId: rig.mission.steps[index]!.id });
      await rig.untilEnd();
    }
    expect(rig.sent()).toEqual([UNDOCK, 3]);
  });

  test('a failed run goes home, and stays failed', async () => {
    const rig = await homeRig(
      [aWaypoint('A', 3), aStep('service', { target: '/trigger_fail' }), aWaypoint('B', -2)],
      { dock: 'nav2' },
    );
    await rig.start();
    await rig.untilEnd();
    expect(rig.sent()).toEqual([UNDOCK, 3, DOCK]);
    expect(rig.state()).toMatchObject({ status: 'failed', endCode: 'stepFailed' });
  });

  test('a round that cannot dock has failed', async () => {
    const rig = await homeRig(round(), {
      dock: 'nav2',
      faults: ['dead-dock', 'dock-checks-charge'],
    });
    await rig.start();
    await rig.untilEnd();
    expect(rig.sent()).toEqual([UNDOCK, 3, -2, DOCK]);
    expect(rig.state().status).toBe('failed');
    expect(endWords(rig.state())).toBe('Not home. Could not charge at the dock (code 906)');
  });

  test.each(
    [1, 2, 4].flatMap((count) => ['stop', 'abort', 'stick'].map((by) => [by, count] as const)),
  )('nothing moves after %s during goal %i', async (by, count) => {
    const rig = await homeRig(round(), { dock: 'nav2' });
    await rig.start();
    await rig.clock.advanceUntil(() => rig.sent().length === count);
    await rig.clock.advance(500);
    if (by === 'stop') rig.motion().stop();
    if (by === 'abort') rig.session().runner.abort();
    if (by === 'stick') {
      const grip = rig.motion().grabStick();
      grip.report(0.1, 0);
      grip.release();
    }
    await rig.clock.advance(2 * MINUTE_MS);
    expect(rig.sent()).toHaveLength(count);
    expect(rig.simulator.liveGoals()).toEqual([]);
    expect(rig.state().status).toBe(by === 'stick' ? 'paused' : 'aborted');
  });

  test('docking outlasts an outage with one goal, and Abort after a restart cancels it', async () => {
    const rig = await homeRig([aWaypoint('A', 5)], {
      dock: 'nav2',
      mission: { carryOnAfterLinkLoss: true },
    });
    await rig.start();
    await rig.clock.advanceUntil(() => rig.sent().length === 3);
    await rig.clock.advance(1000);
    rig.simulator.dropSockets();
    await rig.untilEnd();
    expect([rig.sent(), rig.state().status]).toEqual([[UNDOCK, 5, DOCK], 'succeeded']);
    await rig.start();
    await rig.clock.advanceUntil(() => rig.sent().length === 6);
    await rig.clock.advance(1000);
    await rig.restart(500);
    await rig.untilConnected();
    rig.session().runner.abort();
    await rig.clock.advance(30_000);
    expect([rig.sent().length, rig.simulator.isDocked()]).toEqual([6, false]);
  });

  test('a redo after Home has been deleted stays out, and the first pass keeps its legs', async () => {
    const rig = await homeRig([aWaypoint('A', 3), aStep('service', { target: '/trigger_fail' })], {
      dock: 'nav2',
    });
    const session = rig.session();
    await rig.start();
    await rig.untilEnd();
    await rig.clock.advance(2000);
    await setHome(session, aBookmark(), null);
    const choice = { runId: rig.run().plan.id, lap: 1, repeatsCommands: true };
    const checked = checkRun(
      session,
      async () => (await readRedo(session.storage, choice)).request,
    );
    await rig.clock.advanceThrough(checked.then(agree));
    await rig.untilEnd();
    expect(rig.sent()).toEqual([UNDOCK, 3, DOCK, 3]);
    expect(storedHomeSteps((await readRun(session.storage.db, choice.runId))!, 1)).toHaveLength(2);
  });

  test('a copy of the robot has the same Home', async () => {
    const { session } = await homeRig(round(), { dock: 'nav2' });
    const { storage, profile } = session();
    const copy = await duplicateProfile(storage, profile);
    expect(await listBookmarks(storage.db, copy.id)).toMatchObject([{ home: { dock: 'nav2' } }]);
  });
});

describe('the battery', () => {
  async function runningLow(dock: 'none' | 'nav2') {
    const rig = await homeRig(round(), { dock, chargePerHour: 20 });
    await rig.start();
    await rig.clock.advanceUntil(() => rig.state().index === 1);
    rig.simulator.setBattery({ charge: 0.24 });
    await rig.untilPaused();
    expect(rig.simulator.log.calls).toHaveLength(1);
    expect(distanceM(rig.simulator.pose(), aPose())).toBeLessThan(0.3);
    return rig;
  }

  test('below 25% the run finishes its waypoint, docks, and goes on at 80% after a countdown', async () => {
    const rig = await runningLow('nav2');
    await rig.clock.advanceUntil(rig.counting, 10 * MINUTE_MS);
    expect(rig.simulator.charge()).toBeGreaterThan(0.79);
    await rig.clock.advance(9900);
    expect(rig.sent()).toEqual([UNDOCK, 3, DOCK]);
    await rig.untilEnd();
    expect(rig.sent()).toEqual([UNDOCK, 3, DOCK, UNDOCK, -2, DOCK]);
  });

  test('on a plain Home it waits for Resume, which holds even with a low battery', async () => {
    const rig = await runningLow('none');
    rig.simulator.setBattery({ charge: 0.95 });
    await rig.clock.advance(3 * MINUTE_MS);
    expect([rig.sent(), rig.state().pause?.reason]).toEqual([[3, 0], 'batteryLow']);
    rig.simulator.setBattery({ charge: 0.2 });
    await rig.clock.advance(10_000);
    rig.session().runner.resume();
    await rig.untilEnd();
    expect(rig.sent()).toEqual([3, 0, -2, 0]);
  });

  test.each(['Cancel', 'a restart', 'another client', 'being carried off'])(
    'after %s it does not leave the dock by itself',
    async (cause) => {
      const rig = await runningLow('nav2');
      if (cause === 'a restart') await rig.restart(1000);
      if (cause === 'another client') rig.simulator.send('/wait', { time: { sec: 2 } });
      if (cause === 'another client') rig.simulator.sendGoal(aPose(0.5, 0));
      if (cause === 'being carried off') rig.simulator.teleport(aPose(-3, 0));
      rig.simulator.setBattery({ charge: 0.9 });
      if (cause === 'Cancel') {
        await rig.clock.advanceUntil(rig.counting);
        rig.counting()!.cancel();
      }
      await rig.clock.advance(3 * MINUTE_MS);
      expect(rig.sent().slice(3)).toEqual(cause === 'another client' ? ['/wait', 0.5] : []);
      expect(rig.state().status).toBe('paused');
    },
  );

  test.each([
    [undefined, 0.1, 'warning The robot’s battery is at 10%'],
    ['none', 0.3, 'warning The charge will not last'],
    ['nav2', 0.3, 'note The charge will not last'],
    ['none', 0.6, undefined],
  ] as const)(
    'after a round, the preflight with the dock %s and a charge of %f says: %s',
    async (dock, charge, said) => {
      const rig = await homeRig(round(), { dock, drainPerHour: 15 });
      await rig.start();
      await rig.untilEnd();
      rig.simulator.settings.drainPerHour = 0;
      rig.simulator.setBattery({ charge });
      await rig.clock.advance(7000);
      const checked = await rig.check();
      const notices = checked.kind === 'ready' ? checked.questions : [];
      expect(notices.map(({ kind, title }) => `${kind} ${title}`)).toEqual(said ? [said] : []);
    },
  );

  test('one wild reading triggers nothing', async () => {
    const rig = await homeRig(round(), { dock: 'nav2' });
    const power = rig.session().robot.power.state;
    await rig.start();
    await rig.clock.advanceUntil(() => rig.state().index === 1);
    await rig.clock.advance(5500);
    rig.simulator.setBattery({ charge: 0.02 });
    await rig.clock.advanceUntil(() => power.getState().volts! < 21.1);
    rig.simulator.setBattery({ charge: 0.8 });
    await rig.untilEnd();
    expect(rig.sent()).toEqual([UNDOCK, 3, -2, DOCK]);
  });
});
