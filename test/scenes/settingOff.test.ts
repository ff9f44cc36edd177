/* When a run may set off, and what it does about its dock and battery, on the simulator. */
import { describe, expect, test } from 'vitest';

import { endWords } from '@/lib/mission/history/stepWords';
import { statusWords } from '@/lib/model/runSummary';
import { createRobot } from '@/lib/robot/createRobot';
import { readRedo } from '@/lib/session/runAgain';
import { checkRun } from '@/lib/session/startRun';
import { aProfile, aStep, aWaypoint } from '@test/support/builders';
import { homeRig, MINUTE_MS } from '@test/support/homeRig';
import { agree } from '@test/support/sessionRig';

type Rig = Awaited<ReturnType<typeof homeRig>>;

const [UNDOCK, DOCK] = ['/undock_robot', '/dock_robot'];
const round = (waitSec = 8) => [
  aWaypoint('A', 3),
  aStep('wait', { durationSec: waitSec }),
  aWaypoint('B', -2),
];
const until = (rig: Rig, condition: () => unknown) =>
  rig.clock.advanceUntil(condition, 20 * MINUTE_MS);
const view = (rig: Rig) => rig.session().runs.view.getState()!;
const untilPhase = (rig: Rig, kind: string) =>
  until(rig, () => rig.run()?.state.phase.kind === kind);
/** Without what the docking itself navigates, or tries again. */
const legs = (rig: Rig) =>
  rig
    .sent()
    .filter((goal) => typeof goal === 'string' || Number.isInteger(goal))
    .filter((goal, at, all) => goal !== all[at - 1]);

async function setBattery(rig: Rig, battery: Parameters<Rig['simulator']['setBattery']>[0]) {
  rig.simulator.setBattery(battery);
  await rig.clock.advance(12_000);
}

/** The app does not see the charge fall, which on a dock would be a fault. */
async function findOnDockAt(rig: Rig, charge: number) {
  rig.simulator.setBattery({ charge });
  await rig.restart(1000);
  await rig.clock.advance(12_000);
}

async function codesOf(rig: Rig, scope?: Parameters<Rig['check']>[0]) {
  const checked = await rig.check(scope);
  if (checked.kind === 'refused') return checked.message;
  return checked.questions.map(({ code }) => code).filter((code) => code !== 'firstRun');
}

function alertsOf(rig: Rig) {
  const kinds: string[] = [];
  rig.session().runner.alert.subscribe((alert) => kinds.push(alert!.kind));
  return kinds;
}

async function charging(charge: number) {
  const rig = await homeRig(round(20), { dock: 'nav2', chargePerHour: 0.05 });
  await rig.start();
  await until(rig, () => rig.state().index === 1);
  rig.simulator.setBattery({ charge });
  await rig.untilPaused();
  expect(rig.state().pause?.reason).toBe('charging');
  return rig;
}

describe('consent', () => {
  test('a Stop that a scheduled run was cut off from ends it, and disarms it', async () => {
    const rig = await homeRig(round(30));
    const { clock, simulator } = rig;
    const { dial } = simulator;
    const phone = createRobot({ profile: aProfile(), dial, clock });
    await rig.arm();
    await until(rig, () => rig.run()?.state.index === 1);
    simulator.dial = (_, { onClose }) => ({ send() {}, close: clock.after(10, onClose) });
    simulator.dropSockets();
    await clock.advance(5000);
    phone.motion.stop();
    await clock.advance(35_000);
    simulator.dial = dial;
    await clock.advance(2 * MINUTE_MS);
    expect([rig.sent(), rig.state().endCode, rig.nextAt()]).toEqual([[3], 'remoteStop', null]);
  });

  test.each([
    [
      'off the screen',
      (rig: Rig) =>
        [false, true].forEach(
          (isOn) => (
            rig.session().robot.setInForeground(isOn),
            isOn || rig.clock.jump(4320 * MINUTE_MS)
          ),
        ),
    ],
    ['closed', async (rig: Rig) => (rig.clock.jump(4320 * MINUTE_MS), rig.restart(1000))],
  ])('a run started by hand does not undock after three days %s', async (_, leave) => {
    const rig = await charging(0.2);
    await leave(rig);
    await setBattery(rig, { charge: 1 });
    await rig.clock.advance(MINUTE_MS);
    expect([legs(rig), rig.state().status]).toEqual([[UNDOCK, 3, DOCK], 'paused']);
    rig.session().runner.resume();
    await rig.untilEnd();
    expect(rig.state().status).toBe('succeeded');
  });

  test('a run whose schedule is switched off does not go on by itself', async () => {
    const rig = await homeRig(round(), { dock: 'nav2' });
    await findOnDockAt(rig, 0.15);
    await rig.arm();
    await untilPhase(rig, 'atHome');
    await rig.session().scheduler.disarm(rig.mission.id);
    await setBattery(rig, { charge: 1 });
    await rig.clock.advance(MINUTE_MS);
    expect([rig.sent(), rig.state().status]).toEqual([[], 'paused']);
  });

  test('a low battery that was agreed to holds up no start at another level', async () => {
    const rig = await homeRig(round());
    await setBattery(rig, { charge: 0.2 });
    await rig.arm();
    await setBattery(rig, { charge: 0.18 });
    await rig.untilEnd();
    expect(rig.sent()).toEqual([3, -2]);
  });

  test('the titles that release 0.2 stored become codes', async () => {
    const rig = await homeRig([
      aWaypoint('A', 3),
      aStep('service', { target: '/horn', onFailure: 'skip' }),
    ]);
    await rig.arm();
    const [key, text] = [...rig.values].find(([name]) => name.startsWith('schedules'))!;
    const { consent: _consent, ...entry } = JSON.parse(text)[0];
    const accepted = ['The robot has no service /horn', 'The robot’s battery is at 20%'];
    rig.values.set(key, JSON.stringify([{ ...entry, accepted }]));
    await rig.restart(1000);
    await until(rig, () => rig.sent().length > 0);
    expect(rig.state().consent.codes).toEqual(['noService', 'lowBattery']);
  });

  test('Run and Resume ask about a cable', async () => {
    const rig = await homeRig(round(), { dock: 'none' });
    await setBattery(rig, { charge: 0.9, isCharging: true });
    expect(await codesOf(rig)).toEqual(['cable']);
    await setBattery(rig, { charge: 0.9, isCharging: false });
    await rig.start();
    await until(rig, () => rig.state().index === 1);
    const { runner } = rig.session();
    runner.pause();
    await setBattery(rig, { charge: 0.9, isCharging: true });
    expect(runner.resumeQuestion()?.warnings).toEqual([{ code: 'cable' }]);
    runner.resume();
    await rig.untilPaused();
    expect([rig.sent(), rig.state().pause?.reason]).toEqual([[3], 'cable']);
    runner.resume(null, runner.resumeQuestion()!.consent);
    await rig.untilEnd();
    expect(rig.sent()).toEqual([3, -2, 0]);
  });
});

describe('the battery rule', () => {
  test.each([0.12, 0.5])('holds through a reload and Resume at %f', async (charge) => {
    const rig = await charging(0.12);
    await setBattery(rig, { charge });
    await rig.restart(1000);
    await rig.untilConnected();
    rig.session().runner.resume();
    await rig.clock.advance(MINUTE_MS);
    expect([legs(rig), rig.state().pause?.reason]).toEqual([[UNDOCK, 3, DOCK], 'charging']);
    expect(view(rig).progress.line.finish).toMatch(/plus charging$/);
    rig.simulator.setBattery({ charge: 0.85 });
    await rig.untilEnd();
    expect(rig.state().status).toBe('succeeded');
  });

  test.each([
    [0.2, 0.22],
    [0.9, 0.24],
  ])('armed at %f, a start that falls due at %f off the dock charges first', async (armed, due) => {
    const rig = await homeRig(round(), { dock: 'nav2', chargePerHour: 20 });
    await rig.start({ kind: 'oneStep', stepId: rig.mission.steps[0]!.id });
    await rig.untilEnd();
    await setBattery(rig, { charge: armed });
    await rig.arm();
    rig.simulator.setBattery({ charge: due });
    await untilPhase(rig, 'atHome');
    await rig.untilEnd();
    expect(legs(rig)).toEqual([UNDOCK, 3, DOCK, UNDOCK, 3, -2, DOCK]);
  });

  test('on the dock at 15%, a run stays and charges', async () => {
    const rig = await homeRig([aStep('wait'), ...round()], { dock: 'nav2' });
    await findOnDockAt(rig, 0.15);
    expect(await codesOf(rig)).toEqual(['chargesFirst']);
    await rig.start();
    await rig.clock.advance(MINUTE_MS);
    expect([rig.sent(), rig.state().pause?.reason]).toEqual([[], 'charging']);
  });

  test('after a person’s pause, a falling battery raises alerts and moves nothing', async () => {
    const rig = await homeRig(round(), { dock: 'nav2' });
    const alerts = alertsOf(rig);
    await rig.arm();
    await until(rig, () => rig.run()?.state.index === 1);
    rig.session().runner.pause();
    for (const charge of [0.24, 0.23, 0.18]) await setBattery(rig, { charge });
    await rig.clock.advance(6 * MINUTE_MS);
    expect([legs(rig), alerts]).toEqual([
      [UNDOCK, 3],
      ['batteryLow', 'batteryLow'],
    ]);
  });

  test('a charge stop that is skipped leaves the battery to an alert', async () => {
    const rig = await homeRig(round(60), { dock: 'nav2' });
    await findOnDockAt(rig, 0.15);
    const alerts = alertsOf(rig);
    await rig.start();
    await rig.untilPaused();
    rig.session().runner.skip();
    rig.session().runner.resume();
    await until(rig, () => rig.state().index === 1);
    await rig.clock.advance(10_000);
    expect([legs(rig), alerts[0]]).toEqual([[UNDOCK, 3], 'batteryLow']);
  });

  test('the finish time says where it leaves a charge stop out', async () => {
    const rig = await homeRig(round(), { dock: 'nav2', drainPerHour: 15 });
    await rig.start();
    expect(view(rig).progress.line.finish).toMatch(/^ends about [\d:]+$/);
    await rig.untilEnd();
    rig.simulator.settings.drainPerHour = 0;
    await findOnDockAt(rig, 0.27);
    await rig.start();
    expect(view(rig).progress.line.finish).toMatch(/plus charging$/);
  });
});

describe('the way home', () => {
  test('has a finish time, and its share of the bar', async () => {
    const rig = await homeRig(round(), { dock: 'nav2' });
    await rig.start();
    await untilPhase(rig, 'toEnd');
    await rig.clock.advance(1000);
    expect(view(rig).progress.line).toMatchObject({
      position: 'Going home',
      finish: expect.stringMatching(/^ends about/),
    });
    expect(view(rig).outline.homeSteps.at(-1)?.result).toMatchObject({
      state: 'active',
      isAway: false,
    });
    expect(view(rig).progress.fraction).toBeLessThan(0.95);
  });

  test('needs no write, so an unattended round gets there on a full disk', async () => {
    const rig = await homeRig(round(), { dock: 'nav2' });
    await rig.arm();
    await until(rig, () => rig.run()?.state.index === 1);
    rig.session().storage.db.write = () => Promise.reject(new Error('database or disk is full'));
    await rig.untilEnd();
    expect([legs(rig), rig.simulator.isDocked()]).toEqual([[UNDOCK, 3, DOCK], true]);
    expect(rig.state()).toMatchObject({ endMessage: 'The run could not be saved', notHome: null });
  });

  test('is followed through a reload, as any leg is', async () => {
    const rig = await homeRig([aWaypoint('A', 5)], { dock: 'nav2', speedMps: 0.2 });
    await rig.start();
    await until(rig, () => rig.sent().includes(DOCK));
    await rig.restart(500);
    await rig.untilConnected();
    expect(view(rig).outline.pause?.hint).toBe('The robot may be driving on.');
    await rig.untilEnd();
    expect(rig.state()).toMatchObject({ status: 'succeeded', notHome: null });
  });

  test('is canceled where the app comes back too late to go on', async () => {
    const rig = await homeRig([aWaypoint('A', 5)], { dock: 'nav2' });
    await rig.arm();
    await until(rig, () => rig.sent().includes(DOCK));
    await rig.clock.advance(1000);
    rig.simulator.settings.speedMps = 0.001;
    rig.kill();
    rig.clock.jump(6 * MINUTE_MS);
    await rig.restart(1000);
    await rig.clock.advance(8000);
    expect(rig.state()).toMatchObject({ endCode: 'killed', notHome: { code: 'killed' } });
    expect(rig.simulator.liveGoals()).toEqual([]);
  });

  test('that is skipped leaves the run not home', async () => {
    const rig = await homeRig(round(), { dock: 'nav2' });
    await rig.start();
    await untilPhase(rig, 'toEnd');
    rig.session().runner.skip();
    await rig.clock.advance(1000);
    const [summary] = await rig.runs();
    expect([statusWords(summary!), endWords(summary!)]).toEqual([
      'Succeeded, not home',
      'Not home. Skipped by the operator',
    ]);
  });

  test('that is aborted leaves a failure standing, and so does an aborted redo', async () => {
    const rig = await homeRig([aWaypoint('A', 3), aStep('service', { target: '/trigger_fail' })], {
      dock: 'none',
    });
    const session = rig.session();
    await rig.start();
    await untilPhase(rig, 'toEnd');
    session.runner.abort();
    await rig.clock.advance(3000);
    const failed = { status: 'failed', endCode: 'stepFailed' };
    expect(await rig.runs()).toMatchObject([{ ...failed, notHome: { code: 'abortedByOperator' } }]);
    const choice = { runId: rig.run().plan.id, lap: 1, repeatsCommands: true };
    const checked = checkRun(
      session,
      async () => (await readRedo(session.storage, choice)).request,
    );
    await rig.clock.advanceThrough(checked.then(agree));
    session.runner.abort();
    await rig.clock.advance(1000);
    expect(await rig.runs()).toMatchObject([{ ...failed, passes: 2 }]);
  });
});

describe('N9: a battery that gives no percentage', () => {
  test('is said before the run', async () => {
    const rig = await homeRig(round(), { dock: 'nav2', faults: ['battery-nan'] });
    expect(await codesOf(rig)).toEqual(['batteryUnknown']);
  });

  test('sends the robot home where it fell silent at 27%', async () => {
    const rig = await homeRig(round(90), { dock: 'nav2' });
    const alerts = alertsOf(rig);
    await rig.start();
    await until(rig, () => rig.state().index === 1);
    await setBattery(rig, { charge: 0.27 });
    rig.simulator.setFault('silent-battery');
    await untilPhase(rig, 'atHome');
    expect([legs(rig), alerts]).toEqual([[UNDOCK, 3, DOCK], ['batteryUnknown']]);
  });
});

test('N1: a dock that loses its power during a charge stop is said, and left alone', async () => {
  const rig = await charging(0.2);
  const alerts = alertsOf(rig);
  const sentCount = rig.sent().length;
  await setBattery(rig, { isCharging: false });
  await rig.clock.advance(5 * MINUTE_MS);
  expect([rig.sent().length, rig.state().pause?.reason, alerts[0]]).toEqual([
    sentCount,
    'notCharging',
    'notCharging',
  ]);
  await setBattery(rig, { charge: 0.9, isCharging: true });
  await rig.untilEnd();
  expect(rig.state().status).toBe('succeeded');
});

test('N11: a localizer that stays lost pauses a run, and lets none start', async () => {
  const rig = await homeRig(round(), { speedMps: 0.2 });
  await rig.start();
  rig.simulator.setFault('lost-localizer');
  await rig.untilPaused();
  await rig.clock.advance(2000);
  expect([rig.state().pause?.reason, rig.simulator.liveGoals()]).toEqual(['lostLocalizer', []]);
  rig.session().runner.abort();
  expect(await codesOf(rig)).toMatch(/^The robot is lost/);
});

test('a test of a Spin on a docked robot says that it undocks, and does', async () => {
  const rig = await homeRig([aStep('action')], { dock: 'nav2' });
  const scope = { kind: 'oneStep', stepId: rig.mission.steps[0]!.id } as const;
  expect(await codesOf(rig, scope)).toEqual(['undocksFirst']);
  await rig.start(scope);
  await rig.untilEnd();
  expect(legs(rig)).toEqual([UNDOCK, '/spin']);
});
