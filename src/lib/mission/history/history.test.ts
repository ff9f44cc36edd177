import { expect, test } from 'vitest';

import { aMission, aPose, aStep } from '@test/support/builders';
import { NO_ROUTE, SUCCEEDED } from '@test/support/scriptedRobot';
import { ScriptedRun } from '@test/support/scriptedRun';
import { saveMission } from '@test/support/storage';

import { endedOffTarget, resultWords, timelineTitle } from './stepWords';
import { summaryOf, tallyWords } from './summary';
import { unreachedWaypointIds } from './visits';
import { deleteMission } from '../../db/missions';
import { listRuns } from '../../db/runs';
import { requestAgain } from '../plan';
import { PENDING } from '../state';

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

test('an aborted run does not call its unfinished waypoints missed, and offers them again', async () => {
  const scene = await ScriptedRun.started(['A', 'B', 'C'].map((id) => waypoint(id)));
  await scene.answer(SUCCEEDED);
  await scene.act((runner) => runner.abort());
  expect(tallyWords(summaryOf(scene.run))).toBe('1 of 3 waypoints reached, 2 not done');
  expect(unreachedWaypointIds(scene.run)).toEqual(['B', 'C']);
});

test('a loop offers again only what it missed when it last came by', async () => {
  const scene = await ScriptedRun.started(
    ['A', 'B', 'C'].map((id) => waypoint(id)),
    { loop: true },
  );
  await scene.answer(SUCCEEDED);
  await scene.answer(SUCCEEDED);
  await scene.act((runner) => runner.skip());
  await scene.clock.advance(1000);
  await scene.act((runner) => runner.abort());
  expect(tallyWords(summaryOf(scene.run))).toBe('2 of 3 waypoints reached, 1 missed');
  expect(unreachedWaypointIds(scene.run)).toEqual(['C']);
});

test('a deleted mission keeps its runs, which can still be run again', async () => {
  const mission = aMission([waypoint('A')]);
  const scene = await ScriptedRun.create();
  const { db } = scene.storage;
  await saveMission(db, mission);
  await scene.start(mission);
  await scene.answer(SUCCEEDED);
  await deleteMission(db, mission.id);
  expect(await listRuns(db, { missionId: mission.id }, 10)).toEqual([summaryOf(scene.run)]);

  const { plan } = scene.run;
  const scope = { kind: 'waypoints', waypointIds: ['A'] } as const;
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
