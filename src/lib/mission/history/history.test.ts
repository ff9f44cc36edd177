import { expect, test } from 'vitest';

import { aMission, aPose, aStep } from '@test/support/builders';
import { NO_ROUTE, SUCCEEDED } from '@test/support/scriptedRobot';
import { ScriptedRun } from '@test/support/scriptedRun';
import { saveMission } from '@test/support/storage';

import { resultWords, timelineTitle } from './stepWords';
import { deleteMission } from '../../db/missions';
import { readRun, readTrail } from '../../db/runRecords';
import { listRuns } from '../../db/runs';
import { PENDING } from '../../model/run';
import { statusWords, tallyWords } from '../../model/runSummary';
import { endedOffTarget } from '../findings/findingsOf';
import { requestAgain } from '../plan';

const waypoint = (id: string, changes = {}) =>
  aStep('waypoint', { id, label: id, onFailure: 'skip', ...changes });

test('the timeline holds attempts, pauses, outages, restarts and laps in order', async () => {
  const scene = await ScriptedRun.started([waypoint('A', { retries: 1 })], { loop: true });
  await scene.answer(NO_ROUTE);
  await scene.clock.advance(1000);
  await scene.setLink(false);
  await scene.clock.advance(5000);
  await scene.setLink(true);
  await scene.restart();
  await scene.answer(SUCCEEDED);
  await scene.act((runner) => runner.resume());
  await scene.act((runner) => runner.abort());
  const { plan, timeline } = await scene.history();
  expect(timeline.map((entry) => timelineTitle(plan, entry))).toEqual([
    'A',
    'A, attempt 2',
    'No link',
    'Paused',
    'App closed',
    'Lap 2',
    'A',
  ]);
  expect(timeline[2]).toMatchObject({ endedAt: timeline[2]!.startedAt + 5020 });
});

test('an aborted run does not call its unfinished waypoints missed', async () => {
  const scene = await ScriptedRun.started(['A', 'B', 'C'].map((id) => waypoint(id)));
  await scene.answer(SUCCEEDED);
  await scene.act((runner) => runner.abort());
  expect(tallyWords(scene.summary)).toBe('1 of 3 waypoints reached, 2 not done');
});

test('three laps and an Abort are three laps', async () => {
  const scene = await ScriptedRun.started([waypoint('A')], { loop: true });
  for (let lap = 1; lap <= 3; lap++) {
    await scene.answer(SUCCEEDED);
    await scene.clock.advance(1000);
  }
  await scene.act((runner) => runner.abort());
  const { summary, laps } = await scene.history();
  expect([summary.lap, laps.length, tallyWords(summary)]).toEqual([
    3,
    3,
    '3 of 3 waypoints reached',
  ]);
});

test.each([
  [[SUCCEEDED, SUCCEEDED], 'whole', 'Succeeded'],
  [[SUCCEEDED, NO_ROUTE], 'whole', 'Succeeded, 1 skipped'],
  [[NO_ROUTE, NO_ROUTE], 'whole', 'Finished, 0 of 2'],
  [[SUCCEEDED], 'fromStep', 'Succeeded, part only'],
] as const)('answers %j in a %s run read "%s"', async (answers, kind, words) => {
  const scene = await ScriptedRun.create();
  const left = [...answers];
  scene.script.onAsk = (ask) => ask.answer(ask.goal ? left.shift()! : SUCCEEDED);
  await scene.start(
    aMission([waypoint('A'), waypoint('B')]),
    kind === 'whole' ? { kind } : { kind, stepId: 'B' },
  );
  await scene.clock.advance(1000);
  expect(statusWords((await scene.history()).summary)).toBe(words);
});

test('a failure is stored with its codes beside the robot’s words', async () => {
  const scene = await ScriptedRun.started([waypoint('A')]);
  const why = { code: 'aborted', errorCode: 208, message: 'No route' } as const;
  await scene.answer({ kind: 'failed', ...why });
  const { laps, timeline } = await scene.history();
  expect([laps[0]![0], timeline[0]]).toMatchObject([why, why]);
});

test('an app killed 12 s into a leg is dated then, and keeps the trail so far', async () => {
  const scene = await ScriptedRun.started([waypoint('A', { pose: aPose(20, 0) })]);
  for (let x = 1; x <= 12; x++) {
    scene.script.moveTo(aPose(x, 0));
    await scene.clock.advance(1000);
  }
  await scene.restart(5000);
  const { plan, timeline } = await scene.history();
  const closed = timeline.find(({ kind }) => kind === 'appClosed')!;
  expect([closed.startedAt - plan.startedAt, closed.endedAt! - plan.startedAt]).toEqual([
    12_000, 17_020,
  ]);
  const trail = await readTrail(scene.storage.db, plan.id, 1);
  expect([trail.length, trail.at(-1)]).toEqual([12, { x: 12, y: 0 }]);
  expect(scene.runner.trail.getState()).toEqual(trail);
});

test('a run whose checkpoint is damaged is ended, and its results still show', async () => {
  const scene = await ScriptedRun.started([waypoint('A'), waypoint('B')]);
  await scene.answer(SUCCEEDED);
  const { db } = scene.storage;
  const { id } = scene.run.plan;
  await db.write([], (sql) => sql.run(`UPDATE run_checkpoints SET state = '{"index":'`));
  await scene.restart();
  const { summary, laps } = (await readRun(db, id))!;
  expect([summary.status, summary.endCode, laps[0]![0]?.state]).toEqual([
    'aborted',
    'damaged',
    'succeeded',
  ]);
  expect((await scene.start(aMission([waypoint('A')]))).kind).toBe('started');
});

test('a deleted mission keeps its runs, which can still be run again', async () => {
  const mission = aMission([waypoint('A')]);
  const scene = await ScriptedRun.create();
  const { db } = scene.storage;
  await saveMission(db, mission);
  await scene.start(mission);
  await scene.answer(SUCCEEDED);
  await deleteMission(db, mission.id);
  expect(await listRuns(db, { missionId: mission.id }, 10)).toEqual([scene.summary]);

  const { plan } = scene.run;
  const scope = { kind: 'fromStep', stepId: 'A' } as const;
  const mended = aMission([waypoint('A', { pose: aPose(5, 5) })]);
  expect(requestAgain(plan, mended, scope).mission).toBe(mended);
  expect(requestAgain(plan, aMission([waypoint('B')]), scope).mission).toBe(plan.mission);
  expect(requestAgain(plan, null, scope).mission).toBe(plan.mission);
});

test.each([
  [0.01, 0.5, 'On target'],
  [0.2, 1.57, '0.2 m from target'],
  [6, 1.57, '6 m from target'],
])('an offset of %f m and %f rad reads "%s"', (distanceM, turnRad, words) => {
  const result = { ...PENDING, state: 'succeeded', offset: { distanceM, turnRad } } as const;
  expect([resultWords(waypoint('A'), result), endedOffTarget(result)]).toEqual([
    words,
    distanceM > 1,
  ]);
});

test('a waypoint that failed where it stood is not called on target', () => {
  const offset = { distanceM: 0, turnRad: 0 };
  const result = { ...PENDING, state: 'failed', message: 'No route', offset } as const;
  expect(resultWords(waypoint('A'), result)).toBe('No route');
});
