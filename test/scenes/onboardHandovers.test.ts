/* Where what a phone does by itself meets what the runner on the robot does. */
import { describe, expect, test } from 'vitest';

import { formatTimeOfDay } from '@/lib/base/text';
import { putBookmark } from '@/lib/db/bookmarks';
import { putMission } from '@/lib/db/missions';
import { saveProfile } from '@/lib/db/profiles';
import { NEW_SCHEDULE } from '@/lib/model/schedule';
import { checkDocking } from '@/lib/session/dockByHand';
import { setHome } from '@/lib/session/home';
import { wholeRun } from '@/lib/session/missions';
import { startService } from '@/lib/session/onboard/service';
import { checkInitialPose } from '@/lib/session/poses';
import { aBookmark, aMission, aPose, aStep } from '@test/support/builders';
import { onboardRig } from '@test/support/onboardRig';
import { agree } from '@test/support/sessionRig';

const waypoint = (x: number) => aStep('waypoint', { pose: aPose(x, 0) });
const wait = (durationSec: number) => aStep('wait', { durationSec });
const DOCK = { dock: 'nav2', dockId: '', label: 'Home', pose: aPose() } as const;

async function joined(steps = [waypoint(-2)], options = {}) {
  const rig = await onboardRig(options);
  const { clock, runner } = rig;
  const phone = await rig.joinedPhone('a');
  const profileId = phone.session().profile.id;
  const mission = aMission(steps, { profileId });
  await phone.stored.db.write(['missions'], (sql) => putMission(sql, mission));
  await phone.inStep();
  const { runs } = phone.session();
  const checkRun = () => runs.checkRun(() => wholeRun(phone.session(), mission.id));
  const checkArm = () =>
    runs.checkArm(mission.id, {
      ...NEW_SCHEDULE,
      startTime: formatTimeOfDay(clock.now() + 90_000),
    });
  const sounded: string[] = [];
  runs.view.subscribe((view, before) => {
    if (view?.alert && view.alert.serial !== before?.alert?.serial) sounded.push(view.alert.kind);
  });
  return {
    ...rig,
    phone,
    mission,
    checkRun,
    checkArm,
    sounded,
    run: () => clock.advanceThrough(checkRun().then(agree)),
    state: () => runner.session().runner.run.getState()?.state,
    async setHome() {
      const bookmark = aBookmark({ profileId, pose: DOCK.pose });
      await phone.stored.db.write(['bookmarks'], (sql) => putBookmark(sql, bookmark));
      await setHome(phone.session(), bookmark, { dock: 'nav2', dockId: '' });
      await phone.inStep();
    },
  };
}

test.each(['checkRun', 'checkArm'] as const)(
  'a Stop while the mission is on its way to the robot refuses %s',
  async (check) => {
    const rig = await joined();
    const deliver = rig.phone.holdCalls();
    const checked = rig[check]();
    await rig.clock.advance(500);
    rig.phone.session().robot.motion.stop();
    await rig.clock.advance(1500);
    deliver();
    expect(await rig.clock.advanceThrough(checked)).toMatchObject({ kind: 'refused' });
  },
);

describe('Dock by hand', () => {
  test.each([
    ['drives', [waypoint(-4)]],
    ['waits', [waypoint(-2), wait(40), waypoint(-4)]],
  ])('while a scheduled run %s on the robot leaves the robot on its dock', async (_, steps) => {
    const { clock, simulator, phone, checkArm, state } = await joined(steps);
    await clock.advanceThrough(checkArm().then(agree));
    await clock.advanceUntil(() => state()?.index === Math.min(1, steps.length - 1), 180_000);
    await clock.advance(7000);
    const docked = agree(checkDocking(phone.session(), 'dock', DOCK));
    await clock.advance(1000);
    expect(state()!.pause?.reason).toBe('goal');
    expect(await clock.advanceThrough(docked)).toMatchObject({ kind: 'succeeded' });
    const goalCount = simulator.log.goals.length;
    await clock.advance(90_000);
    expect(simulator.log.goals).toHaveLength(goalCount);
  });

  test('gives way to a run that sets off on the robot while the charge is checked', async () => {
    const { clock, phone, run, setHome } = await joined([waypoint(-2), wait(60)]);
    await setHome();
    const { shown } = phone.session().robot.docking.byHand;
    await clock.advanceThrough(
      phone.session().robot.motion.navigate({ owner: 'operator', pose: aPose(-1, 0), label: '' }),
    );
    const docked = agree(checkDocking(phone.session(), 'dock', DOCK));
    await clock.advanceUntil(() => shown.getState()?.phase === 'checkingCharge', 120_000);
    await clock.advance(3000);
    await run();
    expect(await clock.advanceThrough(docked)).toMatchObject({ kind: 'canceled' });
  });
});

test('the pose cannot be set under the robot’s own run, even while it stands', async () => {
  const { clock, phone, run } = await joined([wait(60), waypoint(-2)]);
  await run();
  await clock.advance(1000);
  expect(checkInitialPose(phone.session(), aPose(1, 0)).kind).toBe('refused');
});

test('a phone’s own run ends in view, though a silent runner’s is unfinished', async () => {
  const { clock, runner, phone, run, sounded } = await joined([wait(10)]);
  await run();
  await clock.advance(1000);
  runner.kill();
  await clock.advance(6000);
  await run();
  await clock.advance(12_000);
  expect(phone.view()!.outline).toMatchObject({
    place: { kind: 'here' },
    summary: { status: 'succeeded' },
  });
  expect(sounded).toEqual(['ended']);
});

test('each end sounds once, through restarts of the runner and runs of the phone’s own', async () => {
  const { clock, runner, run, sounded } = await joined([wait(3)]);
  let ends = 0;
  async function expectOneMore() {
    await run();
    await clock.advance(1000);
    expect(sounded).toHaveLength(ends);
    await clock.advance(4000);
    expect(sounded).toHaveLength(++ends);
  }
  for (const runsItself of [false, true, true]) {
    await expectOneMore();
    runner.kill();
    await clock.advance(6000);
    if (runsItself) await expectOneMore();
    await runner.reopen();
    await clock.advance(5000);
  }
  expect(sounded).toHaveLength(ends);
});

test('a phone that has left the runner does not arm what is armed on the robot', async () => {
  const { clock, phone, checkArm } = await joined();
  await clock.advanceThrough(checkArm().then(agree));
  await phone.session().runnerLink.decline();
  await clock.advance(2000);
  expect(await clock.advanceThrough(checkArm())).toMatchObject({ kind: 'refused' });
});

test('settings that come during a countdown are taken up, though no run follows it', async () => {
  const { clock, runner, phone, checkArm } = await joined();
  const { runs, profile } = phone.session();
  await clock.advanceThrough(checkArm().then(agree));
  await clock.advanceUntil(() => runs.countdown.getState(), 120_000);
  await saveProfile(phone.stored.db, { ...profile, lowBatteryPercent: 40 });
  await clock.advance(3000);
  runs.countdown.getState()!.cancel();
  await clock.advance(5000);
  expect(runner.session().profile.lowBatteryPercent).toBe(40);
});

test('a low battery is told though there has been no run since the boot', async () => {
  const events = [];
  const { clock, simulator } = await onboardRig({}, (device, address) => {
    const tell = (event) => void events.push(event);
    return startService(device, { address, mostPhotoBytes: Infinity, tell, say() {} });
  });
  await clock.advance(10_000);
  expect(events).toEqual([]);
  simulator.setBattery({ charge: 0.12 });
  await clock.advance(60_000);
  expect(events).toMatchObject([{ event: 'batteryLow' }]);
});
