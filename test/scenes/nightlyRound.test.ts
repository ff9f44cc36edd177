import { beforeAll, describe, expect, test } from 'vitest';

import { summaryOf } from '@/lib/mission/history/totals';
import { visitsOfLap } from '@/lib/mission/history/visits';
import { forecast, outlookOf } from '@/lib/mission/progress/forecast';
import { uncheckedTravel } from '@/lib/mission/progress/travel';
import type { MissionStep } from '@/lib/model/mission';
import { seededRandom } from '@/lib/sim/random';
import { findRound, findStart } from '@/lib/sim/world/places';
import type { World } from '@/lib/sim/world/world';
import { aMission, aStep } from '@test/support/builders';
import { median } from '@test/support/median';
import { missionRig } from '@test/support/missionRig';
import { hasSamples, sampleMapYaml } from '@test/support/samples';
import { SUCCEEDED } from '@test/support/scriptedRobot';
import { ScriptedRun } from '@test/support/scriptedRun';
import { sized } from '@test/support/sizes';
import { SQL } from '@test/support/storage';

import { loadMap } from '../../cli/loadMap';

const HOUR_MS = 3_600_000;
describe.skipIf(!hasSamples)('a round of 40 waypoints on willow_garage', () => {
  let rig: Awaited<ReturnType<typeof missionRig>>;
  let steps: MissionStep[];
  let world: World;

  beforeAll(async () => {
    const floor = { grid: loadMap(sampleMapYaml('willow_garage')), isUnknownBlocked: true };
    world = { ...floor, start: findStart(floor) };
    const round = findRound(world, 40);
    steps = round.flatMap((pose, index) => [
      aStep('waypoint', { label: `Gauge ${index + 1}`, pose, onFailure: 'skipWithSteps' }),
      aStep('capture'),
    ]);
    rig = await missionRig({ world, rates: { tfHz: 4, poseHz: 1, scanHz: 0.1, feedbackHz: 1 } });
    const untilDrivingTo = async (number: number) => {
      await rig.clock.advanceUntil(() => rig.state().index === (number - 1) * 2, HOUR_MS);
      await rig.clock.advance(1500);
    };
    const removeCart = rig.simulator.block(round[16]!);

    await rig.start(steps, { carryOnAfterLinkLoss: true });
    await untilDrivingTo(8);
    await rig.outage(12_000);
    await untilDrivingTo(25);
    await rig.restart(20_000);
    expect([rig.state().pause?.reason, rig.state().index]).toEqual(['restarted', 48]);
    rig.runner.resume();
    await untilDrivingTo(33);
    await rig.outage(40_000);
    await rig.clock.advanceUntil(() => rig.state().endedAt, HOUR_MS);
    removeCart();
  });

  test('M9: with a blocked waypoint, two outages and a restart, its summary is right', async () => {
    const { plan, summary, laps, timeline } = await rig.history();
    expect([summary, laps]).toEqual([summaryOf(rig.run()), [rig.state().results]]);
    expect([summary.status, rig.tally()]).toEqual([
      'succeeded',
      '39 of 40 waypoints reached, 1 missed',
    ]);
    const missed = visitsOfLap(plan, laps[0]!, 1).filter(({ verdict }) => verdict !== 'reached');
    expect(missed).toMatchObject([
      { number: 17, result: { message: expect.stringMatching(/No route/) } },
    ]);
    const gaps = timeline.map(({ kind }) => kind).filter((kind) => /outage|appClosed/.test(kind));
    expect(gaps).toEqual(['outage', 'appClosed', 'outage']);
    expect(rig.simulator.log.goals).toHaveLength(40);

    const photos = await rig.photos();
    expect(photos.map(({ kind, waypoint }) => `${waypoint?.number} ${kind}`)).toEqual(
      Array.from({ length: 40 }, (_, at) => `${at + 1} ${at === 16 ? 'failure' : 'step'}`),
    );
    expect(
      photos.filter(({ kind, flags }) => kind === 'step' && flags.includes('offPose')),
    ).toEqual([]);
  });

  test('on the second run, with legs varied by ±20%, the first finish time is within 5%', async () => {
    const afterFirstRun = rig.storage.sqlite.export();

    // One undisturbed run gives each step's true time. The seeds then replay those, varied.
    rig.simulator.teleport(world.start!);
    await rig.clock.advance(2000);
    await rig.start(steps);
    await rig.untilHeld(HOUR_MS);
    const trueMs = rig.state().results.map((result) => result!.durationMs);
    expect(rig.tally()).toBe('40 of 40 waypoints reached');

    const errors: number[] = [];
    for (let seed = 1; seed <= sized(5, 20); seed++) {
      const random = seededRandom(seed);
      const scene = await ScriptedRun.create(new SQL.Database(afterFirstRun));
      await scene.clock.advance(24 * HOUR_MS);
      scene.script.moveTo(world.start!);
      scene.script.onAsk = (ask) => {
        const variation = ask.goal ? 0.8 + 0.4 * random() : 1;
        scene.clock.after(trueMs[scene.state.index]! * variation, () => ask.answer(SUCCEEDED));
      };
      await scene.start(aMission(steps));
      const { run, runner, clock } = scene;
      const { leftMs } = forecast(
        run,
        outlookOf(run, uncheckedTravel(0.2)),
        runner.activity.getState(),
        clock.now(),
      );
      await clock.advanceUntil(() => scene.state.endedAt, 2 * HOUR_MS);
      errors.push(Math.abs(leftMs / (scene.state.endedAt! - run.plan.startedAt) - 1));
    }
    expect(median(errors)).toBeLessThan(0.05);
  });
});
