import { expect, test } from 'vitest';

import { aMission, aPose, aStep, aWaypoint } from '@test/support/builders';
import { aPhoto } from '@test/support/photos';
import { NO_ROUTE, SUCCEEDED } from '@test/support/scriptedRobot';
import { ScriptedRun } from '@test/support/scriptedRun';

import { resultWords, timelineDetail, timelineTitle } from './history/stepWords';
import { planRedo, type RedoSource } from './redo';
import { listRuns } from '../db/runs';
import type { Mission, MissionStep } from '../model/mission';
import { statusWords, tallyWords } from '../model/runSummary';

const HOUR_MS = 3_600_000;
const stop = (label: string, x: number, ...steps: MissionStep[]) => [
  aWaypoint(label, x, { onFailure: 'skipWithSteps' }),
  ...steps,
];
const capture = () => aStep('capture', { onFailure: 'skip' });
const round = () =>
  aMission(['A', 'B', 'C'].flatMap((label, x) => stop(label, 2 * x + 2, capture())));

/** Goals fail by their label, and captures by their waypoint's in lower case. */
function failAt(scene: ScriptedRun, ...names: string[]) {
  scene.script.asks = [];
  scene.script.onAsk = (ask) => {
    const name = ask.capture?.filing.waypoint?.label.toLowerCase() ?? ask.name;
    ask.answer(names.includes(name) ? NO_ROUTE : SUCCEEDED);
  };
}

async function firstPass(mission: Mission, ...failing: string[]) {
  const scene = await ScriptedRun.create();
  failAt(scene, ...failing);
  await scene.start(mission);
  await scene.clock.advance(500);
  return scene;
}

async function plan(scene: ScriptedRun, source: Partial<RedoSource> = {}, repeats = false) {
  const record = await scene.history();
  const { lap = 1 } = source;
  const photos = record.plan.mission.steps.flatMap(({ id: stepId }, index) => {
    const id = record.laps[lap - 1]?.[index]?.photoId;
    const own = source.photos?.find((photo) => photo.id === id);
    return id ? aPhoto({ ...own, id, kind: 'step', stepId }) : [];
  });
  return planRedo({ record, saved: null, ...source, lap, photos }, repeats);
}

async function redo(scene: ScriptedRun, source: Partial<RedoSource> = {}, repeats = false) {
  const { request } = await plan(scene, source, repeats);
  expect((await scene.runner.start(request!)).kind).toBe('started');
  await scene.clock.advance(500);
}

test('a missed waypoint and a failed capture are redone into the same run', async () => {
  const scene = await firstPass(round(), 'a', 'C');
  const { durationMs } = scene.summary;
  expect(statusWords(scene.summary)).toBe('Succeeded, 2 skipped');
  await scene.clock.advance(HOUR_MS);
  failAt(scene);
  await redo(scene);

  expect(scene.script.names).toEqual(['navigate A', 'capture step', 'navigate C', 'capture step']);
  const { plan: runPlan, summary, timeline } = await scene.history();
  expect(scene.script.last.capture?.filing).toMatchObject({
    runId: summary.id,
    waypoint: { number: 3 },
  });
  expect(await listRuns(scene.storage.db, { missionId: 'mission' }, 9)).toEqual([summary]);
  expect([statusWords(summary), tallyWords(summary)]).toEqual([
    'Succeeded',
    '3 of 3 waypoints reached',
  ]);
  expect(summary.durationMs).toBe(durationMs + 60);
  const titles = timeline.map((entry) => timelineTitle(runPlan, entry));
  expect(titles.filter((title) => title !== 'Capture image')).toEqual([
    ...['A', 'B', 'C'],
    ...['Redo of what was missing', 'A', 'C'],
  ]);
  expect((await plan(scene)).request).toBeNull();
});

test('a capture that fails again keeps the run from turning green', async () => {
  const scene = await firstPass(round(), 'a', 'C');
  failAt(scene, 'a');
  await redo(scene);
  expect(statusWords((await scene.history()).summary)).toBe('Succeeded, 1 skipped');
});

test('a photo marked for a retake is taken again, and a redo that fails costs nothing', async () => {
  const scene = await firstPass(round());
  const [before] = (await scene.history()).laps;
  const photos = [aPhoto({ id: before![3]!.photoId!, verdict: 'retake' })];
  failAt(scene, 'B');
  await redo(scene, { photos });
  expect((await scene.history()).laps).toEqual([before]);
  failAt(scene);
  await redo(scene, { photos });
  expect(scene.script.names).toEqual(['navigate B', 'capture step']);
  expect((await scene.history()).laps[0]![3]!.photoId).not.toBe(photos[0]!.id);
});

test.each([
  [true, ['navigate A', 'service /lamp', 'capture step', 'navigate B', 'service /horn']],
  [false, ['navigate A', 'capture step', 'navigate B', 'service /horn']],
])('a command that was sent before goes out again only if agreed: %s', async (isAgreed, names) => {
  const [lamp, horn] = ['/lamp', '/horn'].map((target) => aStep('service', { target }));
  const scene = await firstPass(
    aMission([...stop('A', 2, lamp!, capture()), ...stop('B', 4, horn!)]),
    'a',
    'B',
  );
  expect((await plan(scene, {}, true)).repeats).toEqual(['Lamp']);
  failAt(scene);
  await redo(scene, {}, isAgreed);
  expect(scene.script.names).toEqual(names);
});

test('it goes to a mended waypoint’s new place, and notes one that has been deleted', async () => {
  const mission = round();
  const scene = await firstPass(mission, 'A', 'C');
  const [a, ...rest] = mission.steps.slice(0, 4);
  const saved = aMission([{ ...a!, pose: aPose(9, 9) } as MissionStep, ...rest]);
  failAt(scene);
  await redo(scene, { saved });
  expect(scene.script.asks.map(({ goal }) => goal?.pose.x)).toEqual([9, undefined]);
  const { summary, timeline } = await scene.history();
  expect(timeline.map(timelineDetail)).toContain('Left out, since deleted from the mission: C');
  expect(tallyWords(summary)).toBe('2 of 3 waypoints reached, 1 missed');
  expect((await plan(scene, { saved })).request).toBeNull();
});

test('a miss stays where it happened, until a redo gets as far at the mended place', async () => {
  const mission = round();
  const scene = await firstPass(mission, 'A');
  const [a, ...rest] = mission.steps;
  const saved = aMission([{ ...a!, pose: aPose(9, 9) } as MissionStep, ...rest]);
  const place = async () => (await scene.history()).laps[0]![0]!.target;
  scene.script.onAsk = () => scene.runner.abort();
  await redo(scene, { saved });
  expect(await place()).toEqual(aPose(2, 0));
  failAt(scene);
  await redo(scene, { saved });
  expect(await place()).toEqual(aPose(9, 9));
});

test('what an Abort left undone is redone, also through a restart', async () => {
  const mission = round();
  const scene = await ScriptedRun.create();
  await scene.start(mission);
  await scene.answer(SUCCEEDED);
  await scene.act((runner) => runner.abort());
  await redo(scene);
  await scene.restart();
  expect([scene.state.status, scene.summary.waypointsReached]).toEqual(['paused', 1]);
  await scene.answer(SUCCEEDED);
  failAt(scene);
  await scene.act((runner) => runner.resume());
  await scene.clock.advance(2000);
  const { summary, laps } = await scene.history();
  expect([statusWords(summary), summary.passes]).toEqual(['Succeeded', 2]);
  expect(resultWords(mission.steps[1]!, laps[0]![1]!)).toBe('');
});

test('one lap of a loop is redone once, and the lap that was cut short owes nothing', async () => {
  const scene = await firstPass({ ...round(), loop: true }, 'B');
  scene.script.onAsk = (ask) => void (ask.name === 'B' || ask.answer(SUCCEEDED));
  await scene.clock.advance(2000);
  await scene.act((runner) => runner.abort());
  expect((await plan(scene, { lap: 2 })).request).toBeNull();
  failAt(scene);
  await redo(scene);
  await scene.clock.advance(5000);
  expect(scene.script.names).toEqual(['navigate B', 'capture step']);
  const { summary } = await scene.history();
  expect([summary.lap, tallyWords(summary)]).toEqual([2, '4 of 4 waypoints reached']);
});

test('a command that a redo was aborted in is not sent unasked by the next', async () => {
  const scene = await firstPass(aMission(stop('A', 2, aStep('service', { target: '/horn' }))), 'A');
  scene.script.onAsk = (ask) => (ask.goal ? ask.answer(SUCCEEDED) : scene.runner.abort());
  await redo(scene);
  expect([scene.script.names.at(-1), scene.state.status]).toEqual(['service /horn', 'succeeded']);
  expect((await plan(scene, {}, true)).repeats).toEqual(['Horn']);
  expect((await plan(scene)).request).toBeNull();
});
