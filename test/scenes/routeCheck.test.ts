import { describe, expect, test } from 'vitest';

import { forecast, outlookOf } from '@/lib/mission/progress/forecast';
import { lengthM } from '@/lib/mission/progress/travel';
import type { MissionStep } from '@/lib/model/mission';
import { checkRun } from '@/lib/session/startRun';
import { findRound, findStart } from '@/lib/sim/world/places';
import { aMission, aPose, aStep } from '@test/support/builders';
import { connectedRig } from '@test/support/robotRig';
import { hasSamples, sampleMapNames, sampleMapYaml } from '@test/support/samples';
import { agree, sessionRig } from '@test/support/sessionRig';
import { sized } from '@test/support/sizes';

import { loadMap } from '../../cli/loadMap';

type Rig = Awaited<ReturnType<typeof sessionRig>>;

const waypoint = (label: string, x: number, y: number, onFailure: 'stop' | 'skip' = 'stop') =>
  aStep('waypoint', { label, pose: aPose(x, y), onFailure });

function preflight(rig: Rig, steps: MissionStep[]) {
  const request = { missionId: null, mission: aMission(steps), scope: { kind: 'whole' } } as const;
  return rig.clock.advanceThrough(checkRun(rig.session(), async () => request));
}

async function routeNotices(rig: Rig, steps: MissionStep[]) {
  const checked = await preflight(rig, steps);
  const notices = checked.kind === 'ready' ? checked.questions : [];
  return notices.filter(({ title }) => /route/.test(title)).map(({ kind, title }) => [kind, title]);
}

const check = (rig: Rig, ...poses: ReturnType<typeof aPose>[]) =>
  rig.session().routes.check({ poses, loop: false }, {});

/** How far the finish time is off as the run starts, as a share of the true one. */
async function firstForecastError(rig: Rig, steps: MissionStep[]) {
  const { runner, routes } = rig.session();
  await rig.clock.advanceThrough(agree(await preflight(rig, steps)));
  const run = runner.run.getState()!;
  const { leftMs } = forecast(run, outlookOf(run, routes.travel.getState()), null, runner.now());
  await rig.clock.advanceUntil(() => runner.run.getState()!.state.endedAt, 7_200_000);
  const { status, endedAt } = runner.run.getState()!.state;
  expect(status).toBe('succeeded');
  return leftMs / (endedAt! - run.plan.startedAt) - 1;
}

test('a leg goes round the pillar, and is not shown as the robot’s plan', async () => {
  const rig = await sessionRig();
  const [, leg] = await rig.clock.advanceThrough(check(rig, aPose(1, 2), aPose(4, 2)));
  expect(leg?.answer?.kind === 'found' && lengthM(leg.answer.points)).toBeGreaterThan(3.3);
  await rig.clock.advance(2500);
  expect(rig.session().robot.sensors.plan.getState()).toEqual([]);
  expect(rig.simulator.log.goals).toEqual([]);
});

test('the preflight names what is cut off, and asks again for that leg alone', async () => {
  const rig = await sessionRig();
  const steps = [waypoint('Door', -2, -1), waypoint('Pump', 4, -1), waypoint('Tank', -2, 2)];
  const removeCart = rig.simulator.block(aPose(4, -1));
  expect(await routeNotices(rig, steps)).toEqual([['warning', 'No route to Pump']]);
  const skipping = steps.with(1, waypoint('Pump', 4, -1, 'skip'));
  expect(await routeNotices(rig, skipping)).toEqual([['note', 'No route to Pump']]);
  expect(rig.simulator.log.questions).toHaveLength(4);
  removeCart();
  expect(await routeNotices(rig, steps)).toEqual([]);
});

test.each(['jazzy', 'humble'] as const)(
  'N16: on %s, a planner with two plugins is checked like any other',
  async (bridge) => {
    const rig = await sessionRig({ bridge, plannerPlugins: ['Lattice', 'GridBased'] });
    rig.simulator.block(aPose(4, -1));
    const legs = await rig.clock.advanceThrough(check(rig, aPose(-2, -1), aPose(4, -1)));
    expect(legs.map(({ answer }) => answer?.kind)).toEqual(['found', 'unreachable']);
    expect(rig.simulator.log.questions[0]).toMatchObject({ args: { planner_id: 'GridBased' } });
  },
);

test.each([
  [0.2, { kind: 'unreachable', message: expect.stringMatching(/ends 0\.[34]\d* m short/) }],
  [1, { kind: 'found' }],
])('N16: a route that ends short, with %f m allowed', async (arrivalToleranceM, answer) => {
  const rig = await connectedRig({ profile: { arrivalToleranceM } });
  rig.simulator.block(aPose(4, -1), 0.1);
  const asking = rig.robot.planner.findRoute(aPose(0, 0), aPose(4, -1));
  expect(await rig.clock.advanceThrough(asking)).toMatchObject(answer);
});

test('the planner is not asked during a goal, nor once one has begun', async () => {
  const rig = await sessionRig();
  const checking = check(rig, aPose(-2, -1), aPose(4, -1), aPose(-2, 2), aPose(0, 3));
  await rig.clock.advanceUntil(() => rig.simulator.log.questions.length === 2);
  void rig.motion().navigate({ owner: 'operator', pose: aPose(5, -2), label: '' });
  const legs = await rig.clock.advanceThrough(checking);
  expect(legs.map(({ answer }) => answer?.kind)).toEqual([
    'found',
    undefined,
    undefined,
    undefined,
  ]);
  await rig.clock.advanceThrough(check(rig, aPose(1, 1)));
  expect(rig.simulator.log.questions).toHaveLength(2);
  expect(rig.simulator.log.cancels).toEqual([]);
});

test('the finish time stands still while Nav2 gives up on a waypoint that is cut off', async () => {
  const rig = await sessionRig();
  const { runner, routes } = rig.session();
  rig.simulator.block(aPose(4, -1));
  await rig.clock.advanceThrough(agree(await preflight(rig, [waypoint('Pump', 4, -1)])));
  const finishAt = () => {
    const run = runner.run.getState()!;
    const outlook = outlookOf(run, routes.travel.getState());
    return runner.now() + forecast(run, outlook, runner.activity.getState(), runner.now()).leftMs;
  };
  const first = finishAt();
  await rig.clock.advance(10_000);
  expect(finishAt()).toBe(first);
});

test('an inactive planner is soon left alone, and no waypoint is blamed', async () => {
  const rig = await sessionRig();
  rig.simulator.nav2.deactivate();
  const steps = [-3, -2, -1, 1, 2].map((x) => waypoint(`At ${x}`, x, -1));
  expect(await routeNotices(rig, steps)).toEqual([]);
  expect(rig.simulator.log.questions).toHaveLength(2);
});

test('a robot that lists no planner is not asked, and nothing is said', async () => {
  const rig = await sessionRig({ bridge: 'minimal' });
  rig.simulator.block(aPose(4, -1));
  expect(await routeNotices(rig, [waypoint('Pump', 4, -1)])).toEqual([]);
  expect(rig.simulator.log.questions).toEqual([]);
});

test.each([0.26, 0.5, 1])(
  'a first run at %f m/s ends within a fifth of its forecast',
  async (speedMps) => {
    const rig = await sessionRig({ speedMps });
    const steps = [waypoint('A', 1, 2), waypoint('B', 4, 2), waypoint('C', -3, -2)];
    expect(Math.abs(await firstForecastError(rig, steps))).toBeLessThan(0.2);
  },
);

describe.skipIf(!hasSamples)('on a real map', () => {
  test.each([
    ...sampleMapNames()
      .slice(0, sized(1, Infinity))
      .map((name) => ({ name, count: 6, latencyMs: 0 })),
    // The planner gets to a quarter of these legs, whose detour then stands for the rest.
    ...sampleMapNames()
      .slice(sized(Infinity, -1))
      .map((name) => ({ name, count: 40, latencyMs: 150 })),
  ])(
    'a first run ends within a fifth of its forecast: $name, $count waypoints',
    async ({ name, count, latencyMs }) => {
      const floor = { grid: loadMap(sampleMapYaml(name)), isUnknownBlocked: true };
      const world = { ...floor, start: findStart(floor) };
      const rates = { tfHz: 2, odomHz: 2, poseHz: 1, scanHz: 0.1, feedbackHz: 1 };
      const rig = await sessionRig({ world, rates, latencyMs });
      await rig.clock.advanceUntil(() => rig.session().robot.map.grid.getState());
      const steps = findRound(world, count).map((pose) => aStep('waypoint', { pose }));
      const error = await firstForecastError(rig, steps);
      expect(Math.abs(error)).toBeLessThan(0.2);
    },
  );
});
