import { describe, expect, test } from 'vitest';

import { aMission, aPose, aStep, aWaypoint } from '@test/support/builders';
import { NO_ROUTE, SUCCEEDED, UNKNOWN } from '@test/support/scriptedRobot';
import { ScriptedRun } from '@test/support/scriptedRun';

import { findRunSummary } from '../../db/runs';
import { statusWords } from '../../model/runSummary';
import { reasonWords } from '../history/stepWords';
import { shownResults } from '../history/visits';
import { pauseWords } from '../progress/pauseWords';
import { placeInRun } from '../progress/runLine';

describe('Pause', () => {
  test('cancels travel, and paused time does not count toward the timeout', async () => {
    const scene = await ScriptedRun.started([aWaypoint('A', 1, { timeoutSec: 10 })]);
    await scene.clock.advance(6000);
    scene.runner.pause();
    expect(scene.script.last.signal?.aborted).toBe(true);
    await scene.clock.advance(60_000);
    await scene.act((runner) => runner.resume());
    expect(scene.script.names).toEqual(['navigate A', 'navigate A']);
    await scene.clock.advance(3900);
    expect(scene.state.status).toBe('running');
    await scene.clock.advance(100);
    expect(scene.state.status).toBe('failed');
  });

  test('lets any other step finish, and holds the next', async () => {
    const scene = await ScriptedRun.started([aStep('service'), aStep('publish')]);
    await scene.act((runner) => runner.pause());
    await scene.answer(SUCCEEDED);
    expect([scene.state.status, scene.stepStates]).toEqual(['paused', ['succeeded', 'pending']]);
  });

  test('pressed while a step is being stored, keeps that step from being sent', async () => {
    const scene = await ScriptedRun.started([aStep('service'), aStep('publish')]);
    scene.beforeWrite = () => scene.runner.pause();
    await scene.answer(SUCCEEDED);
    expect([scene.script.asks.length, scene.state.doubt]).toEqual([1, null]);
  });

  test('a leg’s bar goes on from where it stood', async () => {
    const scene = await ScriptedRun.started([aWaypoint('A', 2)]);
    scene.script.moveTo(aPose(1, 0));
    await scene.clock.advance(500);
    await scene.act((runner) => runner.pause());
    await scene.act((runner) => runner.resume());
    expect(scene.runner.activity.getState()).toMatchObject({ fraction: 0.5 });
  });
});

describe('a robot driven off its waypoint', () => {
  async function drivenOff() {
    const scene = await ScriptedRun.started([aWaypoint('A', 1), aStep('capture')]);
    await scene.answer(SUCCEEDED);
    scene.script.takeOver('stick');
    expect(scene.script.last.signal?.aborted).toBe(true);
    expect(scene.runner.resumeQuestion()).toBeNull();
    scene.script.moveTo(aPose(3, 0));
    expect(scene.runner.resumeQuestion()).toMatchObject({ waypoint: { label: 'A' } });
    scene.script.asks = [];
    return scene;
  }

  test('can return there first', async () => {
    const scene = await drivenOff();
    await scene.act((runner) => runner.resume('return'));
    await scene.answer(SUCCEEDED);
    expect(scene.script.names).toEqual(['navigate A', 'capture step']);
    expect(scene.summary.waypointsReached).toBe(1);
  });

  test('takes no photo under that waypoint’s name from elsewhere', async () => {
    const scene = await drivenOff();
    await scene.act((runner) => runner.resume());
    expect([scene.state.status, scene.script.names]).toEqual(['paused', []]);
    await scene.act((runner) => runner.resume('stay'));
    expect(scene.script.names).toEqual(['capture notAtWaypoint']);
    await scene.answer(SUCCEEDED);
    expect(statusWords(scene.summary)).toBe('Succeeded, 1 elsewhere');
  });

  test('shows the return, and Skip then drops that drive alone', async () => {
    const scene = await drivenOff();
    await scene.act((runner) => runner.resume('return'));
    expect(placeInRun(scene.run).name).toBe('Returning to A');
    expect(shownResults(scene.run).map((result) => result?.state)).toEqual(['active', 'pending']);
    await scene.act((runner) => runner.skip());
    expect(scene.script.names).toEqual(['navigate A', 'capture notAtWaypoint']);
  });

  test('waits for the operator where it cannot get back', async () => {
    const scene = await drivenOff();
    await scene.act((runner) => runner.resume('return'));
    await scene.answer(NO_ROUTE);
    expect(pauseWords(scene.run)).toEqual({
      title: 'Could not return to the waypoint',
      hint: 'No route',
    });
  });
});

describe('link loss', () => {
  test('pauses the run, leaves the goal alone and shows how it ended', async () => {
    const scene = await ScriptedRun.started([
      aWaypoint('A', 1, { timeoutSec: 5 }),
      aWaypoint('B', 2),
    ]);
    await scene.setLink(false);
    await scene.clock.advance(10_000);
    expect(pauseWords(scene.run)?.hint).toMatch(/may be driving on/);
    await scene.setLink(true);
    await scene.answer(SUCCEEDED);
    expect([scene.state.status, scene.stepStates]).toEqual(['paused', ['succeeded', 'pending']]);
    await scene.act((runner) => runner.setCarryOn(true));
    await scene.listen();
    expect(scene.script.last.name).toBe('B');
  });

  test('with carry on, a waypoint without evidence is sent again', async () => {
    const scene = await ScriptedRun.started([aWaypoint('A', 1)], { carryOnAfterLinkLoss: true });
    await scene.setLink(false);
    await scene.setLink(true);
    await scene.answer(UNKNOWN);
    await scene.carryOn();
    expect(scene.script.names).toEqual(['navigate A', 'navigate A']);
  });

  test.each([
    ['ownGoal', 'running'],
    ['nobody', 'paused'],
  ] as const)('carry on needs a countdown unless the leg drives on (%s)', async (mover, status) => {
    const scene = await ScriptedRun.started([aWaypoint('A', 1)], { carryOnAfterLinkLoss: true });
    scene.script.mover.set(mover);
    await scene.setLink(false);
    await scene.setLink(true);
    await scene.clock.advance(2000);
    const isCounting = scene.runner.countdown.shown.getState() !== null;
    expect([scene.state.status, isCounting]).toEqual([status, status === 'paused']);
  });

  test.each([
    ['Pause', (scene: ScriptedRun) => scene.runner.pause()],
    ['the stick', (scene: ScriptedRun) => scene.script.takeOver('stick')],
    [
      'leaving the screen',
      (scene: ScriptedRun) => [false, true].map(scene.script.isInForeground.set),
    ],
  ])('carry on does not outlast %s', async (_, interfere) => {
    const scene = await ScriptedRun.started([aWaypoint('A', 1)], { carryOnAfterLinkLoss: true });
    await scene.setLink(false);
    interfere(scene);
    await scene.setLink(true);
    await scene.carryOn();
    expect(scene.state.status).toBe('paused');
  });

  test('Abort does not claim to have halted a goal that is out of sight', async () => {
    const scene = await ScriptedRun.started([aWaypoint('A', 1)]);
    await scene.setLink(false);
    await scene.setLink(true);
    await scene.answer(UNKNOWN);
    await scene.act((runner) => runner.abort());
    expect(scene.script.last.signal?.aborted).toBe(true);
    expect(reasonWords(scene.state.results[0]!)).toMatch(/may have driven on/);
  });

  async function inDoubt() {
    const steps = [aStep('service', { retries: 3 }), aStep('publish')];
    const scene = await ScriptedRun.started(steps, { carryOnAfterLinkLoss: true });
    await scene.setLink(false);
    await scene.answer(UNKNOWN);
    await scene.setLink(true);
    await scene.act((runner) => runner.resume());
    await scene.listen();
    expect([scene.state.status, scene.script.asks.length]).toEqual(['paused', 1]);
    return scene;
  }

  test.each([
    ['retry', 'service', 'active'],
    ['markDone', 'publish', 'succeeded'],
    ['skip', 'publish', 'skipped'],
  ] as const)('a command in doubt waits for a choice: %s', async (choice, nextAsk, stepState) => {
    const scene = await inDoubt();
    await scene.act((runner) => (choice === 'skip' ? runner.skip() : runner.settleDoubt(choice)));
    await scene.act((runner) => runner.resume());
    expect([scene.script.asks[1]?.kind, scene.stepStates[0]]).toEqual([nextAsk, stepState]);
  });
});

describe('storage', () => {
  test('a failed write pauses the run before the step is sent, and nothing is lost', async () => {
    const scene = await ScriptedRun.started([aStep('service'), aStep('publish')]);
    scene.isDiskFull = true;
    await scene.answer(SUCCEEDED);
    await scene.act((runner) => runner.resume());
    expect([scene.state.pause?.reason, scene.script.asks.length]).toEqual(['storage', 1]);
    scene.isDiskFull = false;
    await scene.act((runner) => runner.resume());
    await scene.answer(SUCCEEDED);
    expect(scene.state.status).toBe('succeeded');
    await scene.expectStored();
  });

  test('Abort cancels at once on a full disk, and is stored when there is room', async () => {
    const scene = await ScriptedRun.started([aWaypoint('A', 1)]);
    scene.isDiskFull = true;
    scene.runner.abort();
    expect(scene.script.last.signal?.aborted).toBe(true);
    await scene.tick();
    scene.isDiskFull = false;
    await scene.clock.advance(5000);
    expect((await scene.history()).summary.status).toBe('aborted');
  });

  test('a run that is stopped on a full disk gives up its reserve, and does not come back', async () => {
    const scene = await ScriptedRun.started([aWaypoint('A', 1)]);
    const { contents } = scene.storage.files;
    scene.beforeWrite = () => (scene.isDiskFull = contents.size > 0);
    expect(contents.size).toBe(1);
    await scene.act(() => scene.script.takeOver('stop'));
    const { id } = scene.run.plan;
    await scene.restart();
    expect(scene.runner.run.getState()).toBeNull();
    expect(await findRunSummary(scene.storage.db, id)).toMatchObject({
      status: 'aborted',
      endCode: 'stop',
    });
  });

  test('no run starts until the end of the last one is stored', async () => {
    const scene = await ScriptedRun.started([aWaypoint('A', 1)]);
    const next = aMission([aStep('wait')]);
    scene.isDiskFull = true;
    await scene.act((runner) => runner.abort());
    expect(await scene.start(next)).toEqual({
      kind: 'refused',
      message: 'The last run could not be saved yet: this device’s storage is full',
    });
    scene.isDiskFull = false;
    expect((await scene.start(next)).kind).toBe('started');
    await scene.clock.advance(3000);
    await scene.restart();
    expect(scene.runner.run.getState()).toBeNull();
  });
});

describe('after a kill', () => {
  test('the run is back, paused, and picks up its goal without sending it', async () => {
    const scene = await ScriptedRun.started([aStep('publish'), aWaypoint('A', 1)]);
    await scene.answer(SUCCEEDED);
    await scene.restart(600_000);
    expect(pauseWords(scene.run)?.title).toBe('The app was closed during this run');
    expect(scene.stepStates).toEqual(['succeeded', 'active']);
    expect(scene.script.asks).toMatchObject([{ kind: 'rejoin', name: 'A' }]);
    expect((await scene.start(aMission([aStep('wait')]))).kind).toBe('refused');
    await scene.act((runner) => runner.resume());
    await scene.clock.advance(1000);
    expect(scene.state.status).toBe('running');
  });

  test('a command that was under way is in doubt', async () => {
    const scene = await ScriptedRun.started([aStep('action')]);
    await scene.restart();
    expect([scene.state.doubt, scene.script.asks]).toEqual(['mayHaveRun', []]);
  });

  test('a Wait counts the time that the app was closed', async () => {
    const scene = await ScriptedRun.started([aStep('wait', { durationSec: 60 }), aStep('publish')]);
    await scene.restart(50_000);
    await scene.clock.advance(10_000);
    expect(scene.stepStates).toEqual(['succeeded', 'pending']);
  });

  test('closing the robot cancels travel, and leaves the run to be resumed', async () => {
    const scene = await ScriptedRun.started([aWaypoint('A', 1)]);
    await scene.runner.close();
    expect([scene.script.last.signal?.aborted, scene.clock.pendingTimers]).toEqual([true, 0]);
    await scene.restart();
    expect(scene.state.pause?.reason).toBe('robotClosed');
    await scene.act((runner) => runner.resume());
    await scene.listen();
    expect(scene.script.names).toEqual(['navigate A']);
  });
});
