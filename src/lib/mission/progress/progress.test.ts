import { expect, test } from 'vitest';

import { aMission, aPose, aStep } from '@test/support/builders';
import { NO_ROUTE, SUCCEEDED, UNKNOWN } from '@test/support/scriptedRobot';
import { ScriptedRun } from '@test/support/scriptedRun';

import { forecast, outlookOf } from './forecast';
import { lineWords, outlookWords, placeInRun } from './runLine';
import { uncheckedTravel } from './travel';
import { formatTimeOfDay } from '../../base/text';

const waypoint = (label: string, x: number) =>
  aStep('waypoint', { label, pose: aPose(x, 0), onFailure: 'skip' });

const forecastOf = ({ run, runner, clock }: ScriptedRun) =>
  forecast(run, outlookOf(run, uncheckedTravel(0.25)), runner.activity.getState(), clock.now());

function lineOf(scene: ScriptedRun) {
  const { run, runner, clock } = scene;
  const { leftMs } = forecastOf(scene);
  const outlook = outlookWords(run, runner.activity.getState(), leftMs, clock.now());
  return lineWords({ ...placeInRun(run), ...outlook });
}

test('the line gives the waypoint, the distance and a finish time from distance and speed', async () => {
  const scene = await ScriptedRun.started([
    waypoint('Pump 3', 6),
    aStep('wait', { durationSec: 600 }),
    waypoint('Dock', 106),
  ]);
  const finish = formatTimeOfDay(scene.clock.now() + 19 * 60_000 - 30_000);
  expect(lineOf(scene)).toBe(`Waypoint 1 of 2 · Pump 3 · 6 m to go · ends about ${finish}`);
  await scene.act((runner) => runner.pause());
  expect(lineOf(scene)).toBe('Waypoint 1 of 2 · Pump 3 · about 19 min left');
});

test('a mission without waypoints counts its steps', async () => {
  const scene = await ScriptedRun.started([aStep('publish'), aStep('wait'), aStep('capture')]);
  await scene.answer(SUCCEEDED);
  expect(lineOf(scene)).toMatch(/^Step 2 of 3 · Wait 2 s · ends about/);
});

async function runWithLegsOf(
  scene: ScriptedRun,
  steps: ReturnType<typeof waypoint>[],
  legMs: number,
) {
  scene.script.moveTo(aPose());
  scene.script.onAsk = (ask) => scene.clock.after(legMs, () => ask.answer(SUCCEEDED));
  await scene.start(aMission(steps));
  const { leftMs } = forecastOf(scene);
  await scene.clock.advanceUntil(() => scene.state.endedAt, 1e7);
  return leftMs;
}

test('earlier runs set the finish time by their median, until a waypoint is moved', async () => {
  const scene = await ScriptedRun.create();
  const steps = [waypoint('A', 2), waypoint('B', 4)];
  for (const legMs of [100_000, 290_000, 100_000]) await runWithLegsOf(scene, steps, legMs);
  expect(await runWithLegsOf(scene, steps, 100_000)).toBe(200_000);
  const moved = [steps[0]!, { ...steps[1]!, pose: aPose(40, 0) }];
  expect(await runWithLegsOf(scene, moved, 100_000)).toBeGreaterThan(1_000_000);
});

test('the overall bar never runs backwards through a pause, a miss and a wait', async () => {
  const scene = await ScriptedRun.started([waypoint('A', 4), waypoint('B', 8), aStep('wait')]);
  const shown: number[] = [];
  const note = () => shown.push(forecastOf(scene).fraction);
  scene.runner.run.subscribe(note);
  scene.runner.activity.subscribe(() => queueMicrotask(note));
  for (const x of [1, 2, 1, 3]) {
    scene.script.moveTo(aPose(x, 0));
    await scene.clock.advance(500);
  }
  await scene.act((runner) => runner.pause());
  await scene.act((runner) => runner.resume());
  await scene.act((runner) => runner.skip());
  await scene.answer(SUCCEEDED);
  await scene.clock.advance(2000);
  expect(shown).toEqual([...shown].sort((a, b) => a - b));
  expect(shown.at(-1)).toBe(1);
});

test('a sound is due when a run ends or needs the operator, and once only', async () => {
  const scene = await ScriptedRun.create();
  const heard: string[] = [];
  scene.runner.alert.subscribe((alert) => heard.push(alert!.attention));
  await scene.start(aMission([waypoint('A', 1)], { carryOnAfterLinkLoss: true }));
  await scene.act((runner) => runner.pause());
  await scene.act((runner) => runner.resume());
  await scene.setLink(false);
  await scene.setLink(true);
  await scene.answer(SUCCEEDED);
  await scene.carryOn();
  expect(heard.splice(0)).toEqual(['done']);

  await scene.start(aMission([waypoint('A', 1)]));
  await scene.setLink(false);
  await scene.answer(UNKNOWN);
  await scene.setLink(true);
  await scene.act((runner) => runner.resume());
  expect(heard.splice(0)).toEqual(['trouble']);
  await scene.listen();
  await scene.answer(NO_ROUTE);
  expect([scene.state.status, heard]).toEqual(['succeeded', ['trouble']]);
});
