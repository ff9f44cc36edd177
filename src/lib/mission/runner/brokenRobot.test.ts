/* A robot or a device that fails at everything holds the run, so that the round is still to be had. */
import { expect, test } from 'vitest';

import { aMission, aStep, aWaypoint } from '@test/support/builders';
import { type Ask, NO_ROUTE, SUCCEEDED } from '@test/support/scriptedRobot';
import { ScriptedRun } from '@test/support/scriptedRun';

import { findRunSummary } from '../../db/runs';
import type { MissionStep } from '../../model/mission';
import type { Outcome } from '../../robot/outcome';
import { pauseWords } from '../progress/pauseWords';
import { placeInRun } from '../progress/runLine';

const REJECTED: Outcome = { kind: 'failed', code: 'rejected', message: 'Rejected' };
const DISK_FULL: Outcome = { kind: 'failed', code: 'storage', message: 'The storage is full' };

const waypoints = (count: number, retries = 0) =>
  Array.from({ length: count }, (_, x) =>
    aWaypoint(`W${x + 1}`, x + 2, { onFailure: 'skip', retries }),
  );

async function heldRun(steps: MissionStep[], answer: (ask: Ask) => Outcome, loop = false) {
  const scene = await ScriptedRun.create();
  scene.script.onAsk = (ask) => ask.answer(answer(ask));
  await scene.start(aMission(steps, { loop }));
  await scene.clock.advance(60_000);
  expect(scene.runner.alert.getState()?.attention).toBe('trouble');
  const goals = () => scene.script.asks.flatMap(({ goal }) => goal?.label ?? []);
  return { scene, goals, title: pauseWords(scene.run)?.title };
}

test('a second rejection holds the run, and Resume spends no waypoint on a third', async () => {
  const { scene, goals, title } = await heldRun(waypoints(5, 1), () => REJECTED);
  expect([title, goals()]).toEqual(['Nav2 keeps refusing goals', ['W1', 'W1']]);
  await scene.act((runner) => runner.resume());
  expect([scene.state.pause?.reason, scene.summary.waypointsMissed]).toEqual(['goalsRejected', 0]);
});

test('three misses in a row hold the run, and Resume allows three more', async () => {
  const { scene, goals, title } = await heldRun(waypoints(8), () => NO_ROUTE);
  expect([title, goals().length]).toEqual(['Three waypoints missed in a row', 3]);
  await scene.act((runner) => runner.resume());
  await scene.clock.advance(60_000);
  expect([scene.state.pause?.reason, goals().length]).toEqual(['waypointsMissed', 6]);
});

test('misses with a success between them do not', async () => {
  const { scene } = await heldRun(waypoints(6), ({ name }) =>
    name === 'W3' ? SUCCEEDED : NO_ROUTE,
  );
  expect([scene.state.status, scene.summary.waypointsMissed]).toEqual(['succeeded', 5]);
});

test('a lap that reached nothing holds a loop, which does not read as done', async () => {
  const { scene, goals, title } = await heldRun(waypoints(2), () => NO_ROUTE, true);
  expect([title, goals().length]).toEqual(['A whole lap reached nothing', 2]);
  expect(placeInRun(scene.run).position).toBe('End of lap 1');
  await scene.act((runner) => runner.resume());
  await scene.clock.advance(60_000);
  expect([scene.state.status, scene.state.lap]).toEqual(['paused', 2]);
});

test('a photo that cannot be stored holds the run, and is taken after Resume', async () => {
  const steps = [aStep('capture', { onFailure: 'skip' })];
  const { scene } = await heldRun(steps, () => DISK_FULL);
  expect(pauseWords(scene.run)).toEqual({
    title: 'The photo could not be stored',
    hint: 'The storage is full',
  });
  scene.script.onAsk = (ask) => ask.answer(SUCCEEDED);
  await scene.act((runner) => runner.resume());
  expect([scene.script.names, scene.summary.stepsNotDone]).toEqual([
    ['capture step', 'capture step'],
    0,
  ]);
  expect(scene.stepStates[0]).toBe('succeeded');
});

test('a run that is stopped with no room even in its reserve does not come back paused', async () => {
  const scene = await ScriptedRun.started([aWaypoint('A', 1), aWaypoint('B', 2)]);
  const { id } = scene.run.plan;
  await scene.answer(SUCCEEDED);
  scene.isDiskFull = true;
  await scene.act(() => scene.script.takeOver('stop'));
  await scene.restart();
  expect(scene.state.status).toBe('aborted');
  scene.isDiskFull = false;
  await scene.clock.advance(3000);
  expect(await findRunSummary(scene.storage.db, id)).toMatchObject({
    status: 'aborted',
    endCode: 'endLost',
    waypointsReached: 1,
  });
});
