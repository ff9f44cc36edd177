import { describe, expect, test } from 'vitest';

import { endWords } from '@/lib/mission/history/stepWords';
import { pauseWords } from '@/lib/mission/progress/pauseWords';
import { checkDocking } from '@/lib/session/dockByHand';
import type { Fault } from '@/lib/sim/faults';
import { aPose, aStep, aWaypoint } from '@test/support/builders';
import { homeRig, MINUTE_MS } from '@test/support/homeRig';
import { agree } from '@test/support/sessionRig';

type Setup = NonNullable<Parameters<typeof homeRig>[1]>;
type Rig = Awaited<ReturnType<typeof homeRig>>;

const [UNDOCK, DOCK] = ['/undock_robot', '/dock_robot'];
const OUT = -2;

async function round(setup: Setup, prepare?: (rig: Rig) => unknown, x = OUT) {
  const rig = await homeRig([aWaypoint('A', x)], { dock: 'nav2', ...setup });
  await prepare?.(rig);
  await rig.clock.advance(5000);
  await rig.start();
  await rig.clock.advanceUntil(() => rig.state().endedAt ?? rig.state().pause, 10 * MINUTE_MS);
  return Object.assign(rig, {
    words: () => `${endWords(rig.state())} ${Object.values(pauseWords(rig.run()) ?? {})}`,
    contact: () => rig.session().robot.power.contact(rig.run().plan.home),
  });
}

const byHand = (rig: Rig) => rig.simulator.putOnDock({ isByHand: true });
const goalArgs = (rig: Rig, index: number) => rig.simulator.log.goals.at(index)!.args;

describe('N1: a docking that brings no charge', () => {
  test.each<[Setup, unknown[]]>([
    [{ faults: ['dead-dock'] }, [DOCK, UNDOCK, DOCK]],
    [{ faults: ['loose-dock'] }, [DOCK, UNDOCK, DOCK]],
    [
      { dock: 'turtlebot4', faults: ['loose-dock', 'battery-without-status'] },
      [-0.6, '/dock', '/undock', -0.6, '/dock'],
    ],
  ])('with %j is done again once, and then reported', async (setup, sent) => {
    const rig = await round({ ...setup, chargePerHour: 20 }, (each) => each.simulator.putOnDock());
    await rig.clock.advance(5 * MINUTE_MS);
    expect(rig.sent().slice(2)).toEqual(sent);
    expect(rig.words()).toContain('not charging');
    expect(rig.contact()).toBe('notCharging');
  });

  test('is mended where the second one holds', async () => {
    const rig = await homeRig([aWaypoint('A', OUT)], { dock: 'nav2', faults: ['dead-dock'] });
    await rig.start();
    await rig.clock.advanceUntil(() => rig.sent().length === 4, 5 * MINUTE_MS);
    rig.simulator.setFault('dead-dock', false);
    await rig.untilEnd();
    expect([rig.sent(), rig.state().status]).toEqual([
      [UNDOCK, OUT, DOCK, UNDOCK, DOCK],
      'succeeded',
    ]);
  });

  test.each<Fault>(['silent-battery', 'battery-without-status'])(
    'is never assumed: %s',
    async (fault) => {
      const rig = await round({ faults: [fault] });
      expect([rig.sent(), rig.state().status, rig.contact()]).toEqual([
        [UNDOCK, OUT, DOCK],
        'succeeded',
        'docked',
      ]);
    },
  );
});

describe('N2: a robot that Nav2 does not know to be docked', () => {
  test.each<[Fault[]]>([
    [[]],
    [['idle-undock-succeeds']],
    [['silent-battery']],
    [['dead-dock']],
    [['silent-battery', 'idle-undock-succeeds']],
  ])('is docked in place once, and then leaves: %j', async (faults) => {
    const rig = await round({ faults }, byHand);
    expect(rig.sent().slice(0, 5)).toEqual([UNDOCK, DOCK, UNDOCK, OUT, DOCK]);
    expect(goalArgs(rig, 1)).toMatchObject({ navigate_to_staging_pose: false });
  });

  test('is not made to creep where it stands 30 cm off, without power', async () => {
    const rig = await round({}, (each) => each.simulator.teleport(aPose(-0.3, 0)));
    expect([rig.sent(), rig.state().status]).toEqual([[UNDOCK, OUT, DOCK], 'succeeded']);
  });

  test('gets no navigation goal where that does not help', async () => {
    const rig = await round({ faults: ['hidden-dock'] }, byHand);
    expect(rig.sent()).toEqual([UNDOCK, DOCK, UNDOCK]);
    expect(rig.words()).toContain('Could not see the dock');
  });
});

test.each<[Fault[]]>([[[]], [['silent-battery']]])('N3: 906 stays a failure: %j', async (more) => {
  const rig = await round({ faults: ['dead-dock', 'dock-checks-charge', ...more] });
  const { docking, motion } = rig.session().robot;
  expect(rig.words()).toContain('Could not charge at the dock (code 906)');
  const again = docking.dock(rig.run().plan.home, { motion, signal: new AbortController().signal });
  expect(await rig.clock.advanceThrough(again, 5 * MINUTE_MS)).toMatchObject({ errorCode: 906 });
});

test.each(['nav2', 'turtlebot4'] as const)(
  'N4: off a %s dock it waits for its lidar',
  async (dock) => {
    const rig = await homeRig([aWaypoint('A', OUT)], { dock, faults: ['lidar-off-on-dock'] });
    await rig.arm();
    await rig.untilEnd();
    expect([endWords(rig.state()), rig.sent().filter((goal) => goal === OUT)]).toEqual(['', [OUT]]);
    expect([rig.state().status, rig.simulator.isDocked()]).toEqual(['succeeded', true]);
  },
);

test.each([
  ['turtlebot4', '/undock', 'still on the dock'],
  ['nav2', UNDOCK, 'code 905'],
] as const)('N5: stuck on a %s dock, it gets no goal', async (dock, undock, words) => {
  const rig = await round({ dock, faults: ['stuck-on-dock', 'battery-without-status'] });
  expect(rig.sent()).toEqual([undock]);
  expect(rig.words()).toContain(words);
});

test.each([-0.8, -0.3])('N6: FULL with a drain, %f m from the dock, it docks', async (x) => {
  const rig = await round({ faults: ['battery-always-full'], stopsExactly: true }, undefined, x);
  expect([rig.state().status, rig.simulator.isDocked()]).toEqual(['succeeded', true]);
});

test('N7: a base that does not see its dock is staged before each try', async () => {
  const rig = await round({ dock: 'turtlebot4', faults: ['hidden-dock'] });
  expect(rig.sent().slice(2)).toEqual([-0.6, '/dock', -0.6, '/dock', -0.6, '/dock']);
  expect(rig.words()).toContain('does not see its dock');
  expect(rig.words()).not.toContain('Nav2');
});

test.each<Setup>([
  { bridge: 'humble' },
  { bridge: 'humble-old' },
  { bridge: 'humble', rosapi: false },
  { bridge: 'minimal' },
  { faults: ['backs-onto-dock'] },
  { faults: ['backs-onto-dock'], rosapi: false },
])('N8: it docks with %j', async (setup) => {
  const rig = await round(setup, byHand);
  expect([rig.words().trim(), rig.state().status, rig.simulator.isDocked()]).toEqual([
    '',
    'succeeded',
    true,
  ]);
});

test('N10: two packs that follow each other read as the emptier, also after a while', async () => {
  const rig = await homeRig([], { faults: ['two-packs'], drainPerHour: 0 });
  rig.simulator.setBattery({ charge: 0.15 });
  await rig.clock.advance(15_000);
  const seen = new Set();
  rig.session().robot.power.state.subscribe(({ charge }) => seen.add(charge.percent));
  await rig.clock.advance(MINUTE_MS);
  expect([...seen]).toEqual([15]);
});

describe('by hand', () => {
  const HOME = { dock: 'nav2', dockId: '', label: 'Dock', pose: aPose() } as const;
  const check = (rig: Rig, maneuver: 'dock' | 'undock') =>
    checkDocking(rig.session(), maneuver, HOME);
  const carryOut = (rig: Rig, maneuver: 'dock' | 'undock') =>
    rig.clock.advanceThrough(agree(check(rig, maneuver)), 5 * MINUTE_MS);

  test('it undocks and docks, and does neither twice', async () => {
    const rig = await homeRig([], { dock: 'nav2' });
    expect(await carryOut(rig, 'dock')).toMatchObject({ message: 'Already there' });
    expect(await carryOut(rig, 'undock')).toMatchObject({ kind: 'succeeded' });
    expect(check(rig, 'undock')).toMatchObject({ message: 'The robot is not on its dock.' });
    expect(await carryOut(rig, 'dock')).toMatchObject({ message: 'It is charging' });
    expect(rig.sent()).toEqual([UNDOCK, DOCK]);
  });

  test('it asks about a cable and a run, and pauses that', async () => {
    const rig = await homeRig(
      [aWaypoint('A', OUT), aStep('wait', { durationSec: 60 }), aWaypoint('B', 3)],
      { dock: 'nav2' },
    );
    await rig.start();
    await rig.clock.advanceUntil(() => rig.state().index === 1, MINUTE_MS);
    rig.simulator.setBattery({ isCharging: true });
    await rig.clock.advance(5000);
    expect(check(rig, 'dock').questions.map(({ title }) => title)).toEqual([
      'Patrol is running',
      'The robot may be on a cable',
    ]);
    rig.simulator.setBattery({ isCharging: false });
    await carryOut(rig, 'dock');
    await rig.clock.advance(3 * MINUTE_MS);
    expect([rig.sent(), rig.state().status]).toEqual([[UNDOCK, OUT, DOCK], 'paused']);
  });

  test.each<[string, (rig: Rig) => unknown, unknown[]]>([
    ['Stop', (rig) => rig.motion().stop(), []],
    ['Cancel', (rig) => rig.session().robot.docking.byHand.cancel(), []],
    ['an outage', (rig) => rig.simulator.dropSockets(), []],
    [
      'leaving the screen',
      ({ session }) => [false, true].map((isOn) => session().robot.setInForeground(isOn)),
      [],
    ],
    [
      'a goal',
      (rig) => void rig.motion().navigate({ owner: 'operator', pose: aPose(0, 0, 1), label: '' }),
      [0],
    ],
  ])('after %s it does not dock again', async (_, act, sent) => {
    const rig = await homeRig([], { dock: 'nav2', faults: ['dead-dock'] });
    rig.simulator.teleport(aPose(OUT));
    await rig.clock.advance(2000);
    void agree(check(rig, 'dock'));
    await rig.clock.advanceUntil(
      () => rig.session().robot.docking.byHand.shown.getState()?.phase === 'checkingCharge',
      MINUTE_MS,
    );
    act(rig);
    await rig.clock.advance(2 * MINUTE_MS);
    expect(rig.sent()).toEqual([DOCK, ...sent]);
  });
});
