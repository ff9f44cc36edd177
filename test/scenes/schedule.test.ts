import { describe, expect, test } from 'vitest';

import { duplicateProfile } from '@/lib/backup/backupStore';
import { formatTimeOfDay } from '@/lib/base/text';
import { listBookmarks } from '@/lib/db/bookmarks';
import { deleteMission, listMissions } from '@/lib/db/missions';
import { copyMission } from '@/lib/mission/editing/missionStore';
import { pauseWords } from '@/lib/mission/progress/pauseWords';
import { statusWords } from '@/lib/model/runSummary';
import { NEW_SCHEDULE } from '@/lib/model/schedule';
import { createRobot } from '@/lib/robot/createRobot';
import { backupOf, importRobotFile } from '@/lib/session/backups';
import { addDemo } from '@/lib/session/demo';
import { setHome } from '@/lib/session/home';
import { checkArm } from '@/lib/session/unattended/scheduler';
import { aPose, aProfile, aStep, aWaypoint } from '@test/support/builders';
import { bytesOf, picked } from '@test/support/exports';
import { homeRig, MINUTE_MS } from '@test/support/homeRig';
import { agree, sessionRig } from '@test/support/sessionRig';
import { saveMission } from '@test/support/storage';

type Rig = Awaited<ReturnType<typeof homeRig>>;

const round = () => [aWaypoint('A', 3), aWaypoint('B', -2)];
const EVERY_TWO_MINUTES = { every: 2, everyUnit: 'minutes' } as const;

async function results(rig: Rig) {
  return (await rig.runs()).map((run) => `${statusWords(run)} ${run.endMessage}`.trim());
}

function nudge(rig: Rig) {
  const grip = rig.motion().grabStick();
  grip.report(0.1, 0);
  grip.release();
}

describe('a schedule', () => {
  test('starts a run of its own at each time, after ten seconds of warning', async () => {
    const rig = await homeRig(round(), { dock: 'nav2' });
    await rig.arm(EVERY_TWO_MINUTES);
    const firstAt = rig.nextAt()!;
    await rig.clock.advanceUntil(rig.counting);
    await rig.clock.advance(9900);
    expect(rig.sent()).toEqual([]);
    await rig.clock.advance(3 * MINUTE_MS);
    const runs = await rig.runs();
    expect(
      runs.map(({ status, startedAt }) => [status, Math.floor((startedAt - firstAt) / 10_000)]),
    ).toEqual([
      ['succeeded', 0],
      ['succeeded', 12],
    ]);
  });

  test.each<[string, (rig: Rig) => unknown]>([
    ['It was canceled during the countdown.', (rig) => rig.counting()!.cancel()],
    ['Someone took the stick.', nudge],
    ['Stop was pressed.', (rig) => rig.motion().stop()],
    ['The app left the screen.', (rig) => rig.session().robot.setInForeground(false)],
    [
      'The schedule was changed or switched off.',
      (rig) => rig.session().scheduler.disarm('mission'),
    ],
    ['The app was closed or asleep', (rig) => rig.restart(1000)],
    ['The app was asleep, or its clock jumped.', (rig) => rig.clock.jump(180 * MINUTE_MS)],
    [
      'The robot was not connected.',
      ({ simulator }) => (simulator.refuseDials(), simulator.dropSockets()),
    ],
    ['It may be on a cable.', (rig) => rig.simulator.setBattery({ charge: 1, isCharging: true })],
    ['Someone else may be driving.', (rig) => rig.simulator.send('/spin', { target_yaw: 40 })],
    ['The robot is not at rest.', (rig) => rig.simulator.send('/spin', { target_yaw: 0.5 })],
    ['Nav2 is not active', (rig) => rig.simulator.nav2.deactivate()],
  ])('does not start, and records why: %s', async (why, disturb) => {
    const rig = await homeRig(round(), { dock: 'none' });
    await rig.arm();
    await rig.clock.advanceUntil(rig.counting);
    await rig.clock.advance(3000);
    await disturb(rig);
    await rig.clock.advance(30_000);
    rig.simulator.refuseDials(false);
    rig.session().robot.setInForeground(true);
    await rig.clock.advance(2 * MINUTE_MS);
    expect(rig.sent().filter((goal) => goal !== '/spin')).toEqual([]);
    expect(await results(rig)).toEqual([expect.stringMatching(`^Not started .*${why}`)]);
  });

  test('a link that is back before the time only puts the countdown off', async () => {
    const rig = await homeRig(round());
    await rig.arm();
    await rig.clock.advance(rig.nextAt()! - rig.clock.now() - 11_000);
    rig.simulator.refuseDials();
    rig.simulator.dropSockets();
    await rig.clock.advance(3000);
    rig.simulator.refuseDials(false);
    await rig.clock.advanceUntil(rig.counting, 8000);
    await rig.clock.advance(9900);
    expect(rig.sent()).toEqual([]);
    await rig.untilEnd();
    expect([rig.sent(), rig.state().status]).toEqual([[3, -2], 'succeeded']);
  });

  test('works on a minimal bridge', async () => {
    const rig = await homeRig(round(), { dock: 'none', bridge: 'minimal' });
    await rig.arm();
    await rig.untilEnd();
    expect([rig.sent(), rig.state().status]).toEqual([[3, -2, 0], 'succeeded']);
  });

  test('a warning that was read when it was armed holds up no start', async () => {
    const rig = await homeRig([
      aWaypoint('A', 3),
      aStep('service', { target: '/none', onFailure: 'skip' }),
    ]);
    await rig.arm();
    await rig.clock.advanceUntil(() => rig.sent().length > 0, 2 * MINUTE_MS);
    expect(rig.sent()).toEqual([3]);
  });

  test('a cart that is in the way at the start does not cost the round', async () => {
    const rig = await homeRig([aWaypoint('A', -2), aWaypoint('B', 3)]);
    await rig.arm();
    const takeAway = rig.simulator.block(aPose(3, 0));
    await rig.clock.advanceUntil(() => rig.sent().length > 0, 2 * MINUTE_MS);
    takeAway();
    await rig.untilEnd();
    expect([rig.sent(), rig.state().status]).toEqual([[-2, 3], 'succeeded']);
  });

  test('Stop while it is being checked leaves it off', async () => {
    const rig = await homeRig(round());
    const arming = rig.arm();
    rig.motion().stop();
    await expect(arming).rejects.toThrow('Stop was pressed');
    expect(rig.nextAt()).toBeNull();
  });

  test('starts that fell while the app was closed, or that the clock jumped, are never made up', async () => {
    const rig = await homeRig(round());
    await rig.arm({ every: 10, everyUnit: 'minutes' });
    await rig.restart(25 * MINUTE_MS);
    await rig.clock.advance(MINUTE_MS);
    rig.clock.jump(8 * MINUTE_MS);
    await rig.clock.advance(MINUTE_MS);
    rig.clock.jump(-6 * MINUTE_MS);
    await rig.clock.advance(4 * MINUTE_MS);
    expect(rig.sent()).toEqual([]);
    expect(await results(rig)).toEqual([
      expect.stringContaining('It missed 2 more'),
      expect.stringMatching(/jumped\.$/),
    ]);
    expect(rig.nextAt()).toBeGreaterThan(rig.clock.now());
  });

  test('a clock that was a year ahead does not put the next start off for a year', async () => {
    const rig = await homeRig(round());
    await rig.arm();
    const firstAt = rig.nextAt();
    for (const days of [365, -365]) {
      rig.clock.jump(days * 24 * 60 * MINUTE_MS + 5000);
      await rig.clock.advance(2000);
    }
    expect(rig.nextAt()).toBe(firstAt);
  });

  test.each<[string, (rig: Rig) => unknown]>([
    ['Stop', (rig) => rig.motion().stop()],
    [
      'Stop on another console',
      async ({ clock, simulator }) => {
        const other = createRobot({
          profile: aProfile(),
          dial: simulator.dial,
          clock,
        });
        await clock.advance(3000);
        other.motion.stop();
      },
    ],
    ['leaving the robot', (rig) => rig.clock.advanceThrough(rig.sessions.switchTo(aProfile()))],
    [
      'deleting the mission, even where it is imported again',
      async (rig) => {
        await deleteMission(rig.session().storage.db, rig.mission.id);
        await rig.clock.advance(100);
        await saveMission(rig.session().storage.db, rig.mission);
      },
    ],
  ])('is disarmed for good by %s', async (_, act) => {
    const rig = await homeRig(round());
    await rig.arm(EVERY_TWO_MINUTES);
    await act(rig);
    await rig.clock.advance(5000);
    expect(rig.nextAt()).toBeNull();
    await rig.restart(1000);
    await rig.clock.advance(3 * MINUTE_MS);
    expect([rig.nextAt(), rig.sent(), await rig.runs()]).toEqual([null, [], []]);
  });

  test.each([
    [[], [3, -2]],
    [['newerHere'], []],
  ] as const)(
    'where a backup has an older route, restoring %j sends %j',
    async (restores, sent) => {
      const rig = await homeRig([aWaypoint('Old', 5)]);
      const file = picked(await bytesOf(backupOf(rig.sessions, aProfile())));
      await saveMission(rig.session().storage.db, { ...rig.mission, steps: round() });
      await rig.arm();
      const { text } = await rig.clock.advanceThrough(
        importRobotFile(rig.sessions, file, { restores }),
      );
      await rig.clock.advance(2 * MINUTE_MS);
      expect(rig.sent()).toEqual(sent);
      expect(text.includes('Its schedule is now off')).toBe(sent.length === 0);
    },
  );

  test('a copy of the mission or of the robot is not armed', async () => {
    const rig = await homeRig(round());
    await rig.arm();
    const { storage, profile, scheduler } = rig.session();
    await copyMission(storage, rig.mission.id, profile.id);
    expect(scheduler.entries.getState()).toMatchObject([{ missionId: rig.mission.id }]);
    await rig.clock.advanceThrough(rig.sessions.switchTo(await duplicateProfile(storage, profile)));
    await rig.clock.advance(2 * MINUTE_MS);
    expect([rig.nextAt(), rig.sent()]).toEqual([null, []]);
  });
});

test('the demo shows a schedule, Home and the battery rule within minutes', async () => {
  const rig = await sessionRig();
  const { clock, sessions, session } = rig;
  const { db } = sessions.storage;
  const { profile } = await clock.advanceThrough(addDemo(sessions.storage));
  await clock.advanceThrough(sessions.switchTo(profile));
  await rig.untilConnected();
  const dock = (await listBookmarks(db, profile.id)).find(({ label }) => label === 'Dock')!;
  await setHome(session(), dock, { dock: 'nav2', dockId: '' });
  const [mission] = await listMissions(db, profile.id);
  const schedule = { ...NEW_SCHEDULE, startTime: formatTimeOfDay(clock.now() + MINUTE_MS) };
  await clock.advanceThrough(checkArm(session(), mission!.id, schedule).then(agree));
  const state = () => session().runner.run.getState()?.state;
  await clock.advanceUntil(() => state()?.pause?.reason === 'charging', 3 * MINUTE_MS);
  await clock.advanceUntil(() => state()?.endedAt, 3 * MINUTE_MS);
  expect(state()?.status).toBe('succeeded');
});

describe('with nobody to ask', () => {
  async function started(...setup: Parameters<typeof homeRig>) {
    const rig = await homeRig(...setup);
    await rig.arm();
    await rig.clock.advanceUntil(() => rig.sent().length > 0, 2 * MINUTE_MS);
    await rig.clock.advance(1000);
    return rig;
  }

  test('a held run tries again after a minute and a countdown', async () => {
    const rig = await started(round());
    rig.simulator.nav2.deactivate();
    await rig.untilPaused();
    expect(pauseWords(rig.run())?.hint).toContain('may set off again');
    rig.simulator.nav2.activate();
    await rig.clock.advance(69_000);
    expect([rig.sent(), rig.counting()?.what]).toEqual([[3], 'Patrol goes on']);
    await rig.untilEnd();
    expect([rig.sent(), rig.state().status]).toEqual([[3, 3, -2], 'succeeded']);
  });

  test('after three tries it goes home and ends', async () => {
    const rig = await started([aWaypoint('A', 3), aStep('capture'), aWaypoint('B', -2)], {
      dock: 'none',
    });
    rig.session().storage.files.write = () => Promise.reject(new Error('No space left on device'));
    await rig.untilEnd();
    expect(rig.sent()).toEqual([3, 0]);
    expect(rig.state()).toMatchObject({ status: 'failed', endCode: 'nobodyToAsk' });
    expect(rig.state().endMessage).toBe('The photo could not be stored');
  });

  test.each([
    ['skip', [3, -2, 0], 'succeeded'],
    ['stop', [3, 0], 'failed'],
  ] as const)(
    'a command in doubt is not repeated, and its rule %s decides',
    async (onFailure, sent, status) => {
      const call = aStep('service', { target: '/slow_7s', onFailure });
      const rig = await started([aWaypoint('A', 3), call, aWaypoint('B', -2)], { dock: 'none' });
      await rig.clock.advanceUntil(() => rig.simulator.log.calls.length > 0);
      rig.simulator.dropSockets();
      await rig.untilEnd();
      expect([rig.simulator.log.calls.length, rig.sent(), rig.state().status]).toEqual([
        1,
        sent,
        status,
      ]);
      expect(rig.state().results[1]).toMatchObject({ state: 'skipped', doubt: 'mayHaveRun' });
    },
  );

  test.each<[string, (rig: Rig) => unknown]>([
    ['Pause', (rig) => rig.session().runner.pause()],
    ['the stick', nudge],
    [
      'the stick and a restart',
      async (rig) => (nudge(rig), await rig.clock.advance(500), rig.restart(1000)),
    ],
  ])('after %s it waits for Resume', async (_, halt) => {
    const rig = await started(round(), { dock: 'none' });
    await halt(rig);
    await rig.clock.advance(6 * MINUTE_MS);
    expect([rig.sent(), rig.state().status]).toEqual([[3], 'paused']);
  });

  test('it never takes the robot from another driver, and ends where it is', async () => {
    const rig = await started(round(), { dock: 'none' });
    rig.simulator.settings.speedMps = 0.005;
    rig.simulator.sendGoal(aPose(-3, -2));
    await rig.untilEnd();
    await rig.clock.advance(5000);
    expect([rig.sent(), rig.state().endCode]).toEqual([[3, -3], 'nobodyToAsk']);
    expect(rig.simulator.liveGoals()).toHaveLength(1);
  });

  test.each([
    [20_000, [3, -2, 0], 'succeeded'],
    [6 * MINUTE_MS, [3], 'aborted'],
  ])('closed for %i ms, it sends %j', async (closedMs, sent, status) => {
    const rig = await started(round(), { dock: 'none' });
    await rig.restart(closedMs);
    await rig.clock.advance(MINUTE_MS);
    expect(rig.sent()).toEqual([3]);
    await rig.untilEnd();
    expect([rig.sent(), rig.state().status]).toEqual([sent, status]);
  });

  test('after a long outage it counts down before it carries on', async () => {
    const rig = await started(round());
    rig.simulator.refuseDials();
    rig.simulator.dropSockets();
    await rig.clock.advance(5 * MINUTE_MS);
    rig.simulator.refuseDials(false);
    await rig.clock.advanceUntil(rig.counting);
    expect(rig.sent()).toEqual([3]);
    await rig.untilEnd();
    expect(rig.state().status).toBe('succeeded');
  });
});
