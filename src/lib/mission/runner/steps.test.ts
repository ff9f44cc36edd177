import { describe, expect, test } from 'vitest';

import { aMission, aStep, aWaypoint } from '@test/support/builders';
import { liveHeapBytes } from '@test/support/heap';
import { NO_ROUTE, SUCCEEDED } from '@test/support/scriptedRobot';
import { ScriptedRun } from '@test/support/scriptedRun';

import { findLastRun } from '../../db/runs';
import { statusWords, tallyWords } from '../../model/runSummary';

describe('going through the steps', () => {
  test('each step is active, then succeeded, and the next leaves without a wait', async () => {
    const scene = await ScriptedRun.started([aWaypoint('A', 1), aStep('wait'), aStep('capture')]);
    expect(scene.stepStates).toEqual(['active', 'pending', 'pending']);
    await scene.answer(SUCCEEDED);
    expect(scene.stepStates).toEqual(['succeeded', 'active', 'pending']);
    await scene.clock.advance(1980);
    expect(scene.script.names).toEqual(['navigate A', 'capture step']);
    expect(scene.script.last.capture?.filing).toMatchObject({ lap: 1, waypoint: { label: 'A' } });
    await scene.answer(SUCCEEDED);
    expect(scene.state.status).toBe('succeeded');
    await scene.expectStored();
    expect([scene.clock.pendingTimers, scene.script.linkKeepers]).toEqual([0, 0]);
  });

  test('a failure set to stop fails the run, and keeps what the robot saw', async () => {
    const scene = await ScriptedRun.started([aWaypoint('A', 1), aStep('service')]);
    await scene.answer(NO_ROUTE);
    expect(scene.state).toMatchObject({ status: 'failed', endMessage: 'A: No route' });
    expect(scene.stepStates).toEqual(['failed', 'pending']);
    expect(scene.script.names).toEqual(['navigate A', 'capture failure']);
    expect(tallyWords(scene.summary)).toBe('0 of 1 waypoint reached, 1 missed');
  });

  test('a photo after a missed waypoint is not filed as that waypoint’s', async () => {
    const scene = await ScriptedRun.started([
      aWaypoint('A', 1, { onFailure: 'skip' }),
      aStep('capture'),
    ]);
    await scene.answer(NO_ROUTE);
    expect(scene.script.last.capture?.timeoutSec).toBe(2);
    await scene.answer(NO_ROUTE);
    expect(scene.script.names).toEqual(['navigate A', 'capture failure', 'capture notAtWaypoint']);
  });

  test('a waypoint can be skipped with its steps', async () => {
    const steps = [
      aWaypoint('A', 1, { onFailure: 'skipWithSteps' }),
      aStep('service'),
      aWaypoint('B', 2),
    ];
    const scene = await ScriptedRun.started(steps);
    await scene.answer(NO_ROUTE);
    await scene.answer(SUCCEEDED);
    expect(scene.stepStates).toEqual(['skipped', 'skipped', 'active']);
    expect(scene.script.last.name).toBe('B');
  });

  test('a retry count sends a step that many more times, a second apart', async () => {
    const scene = await ScriptedRun.started([aStep('service', { retries: 2, onFailure: 'skip' })]);
    scene.script.onAsk = (ask) => ask.answer(NO_ROUTE);
    await scene.answer(NO_ROUTE);
    expect(scene.script.asks).toHaveLength(1);
    await scene.clock.advance(5000);
    expect(scene.script.asks).toHaveLength(3);
    expect(scene.state.results[0]).toMatchObject({ state: 'skipped', attemptNumber: 3 });
    expect(scene.state.status).toBe('succeeded');
  });

  test('a timeout cancels its goal', async () => {
    const scene = await ScriptedRun.started([aWaypoint('A', 1, { timeoutSec: 10 })]);
    await scene.clock.advance(10_000);
    expect(scene.script.asks[0]?.signal?.aborted).toBe(true);
    expect(scene.state.endMessage).toBe('A: Timed out after 10 s');
  });

  test('Skip on a waypoint cancels it and leaves out the steps meant for that place', async () => {
    const scene = await ScriptedRun.started([
      aWaypoint('A', 1),
      aStep('service'),
      aWaypoint('B', 2),
    ]);
    await scene.act((runner) => runner.skip());
    expect(scene.script.asks[0]?.signal?.aborted).toBe(true);
    expect(scene.script.names).toEqual(['navigate A', 'navigate B']);
  });

  test('a long reply is cut before it is stored', async () => {
    const scene = await ScriptedRun.started([aStep('service')]);
    await scene.answer({ kind: 'succeeded', message: '', reply: { map: 'x'.repeat(1e6) } });
    expect(scene.state.results[0]?.reply).toHaveLength(4001);
  });
});

describe('starting', () => {
  const round = () =>
    ['A', 'B', 'C'].flatMap((label, x) => [
      aWaypoint(label, x + 1, { onFailure: 'skipWithSteps' }),
      aStep('capture'),
    ]);

  test('one run at a time, however quickly the second is asked for', async () => {
    const scene = await ScriptedRun.create();
    const request = {
      missionId: null,
      mission: aMission(round()),
      scope: { kind: 'whole' },
    } as const;
    const results = await Promise.all([scene.runner.start(request), scene.runner.start(request)]);
    expect(results.map(({ kind }) => kind)).toEqual(['started', 'refused']);
  });

  test('nothing starts offline, or after a Stop pressed while it was being prepared', async () => {
    const scene = await ScriptedRun.create();
    const starting = scene.start(aMission(round()));
    scene.script.takeOver('stop');
    expect(await starting).toEqual({ kind: 'refused', message: 'Stop was pressed.' });
    await scene.setLink(false);
    expect((await scene.start(aMission(round()))).kind).toBe('refused');
    expect(scene.script.asks).toEqual([]);
  });

  test('later edits to the mission do not reach the run', async () => {
    const steps = [aWaypoint('A', 1), aWaypoint('B', 2)];
    const scene = await ScriptedRun.started(steps);
    steps[1]!.pose.x = 99;
    await scene.answer(SUCCEEDED);
    expect(scene.script.last.goal?.pose.x).toBe(2);
  });

  test('a loop started part-way drives to that step’s waypoint, and does its second lap in full', async () => {
    const steps = round();
    const scope = { kind: 'fromStep', stepId: steps[3]!.id } as const;
    const scene = await ScriptedRun.started(steps, { loop: true }, scope);
    for (let step = 0; step < 4; step++) await scene.answer(SUCCEEDED);
    await scene.clock.advance(1000);
    expect(scene.script.names).toEqual([
      'navigate B',
      'capture step',
      'navigate C',
      'capture step',
      'navigate A',
    ]);
  });

  test('a test of one step does not loop, and is not the mission’s last result', async () => {
    const steps = [aWaypoint('A', 1), aStep('service')];
    const scope = { kind: 'oneStep', stepId: steps[1]!.id } as const;
    const scene = await ScriptedRun.started(steps, { loop: true }, scope);
    await scene.answer(SUCCEEDED);
    expect([scene.state.status, scene.script.names]).toEqual([
      'succeeded',
      ['service /trigger_ok'],
    ]);
    expect(statusWords(scene.summary)).toBe('Succeeded, test only');
    expect(await findLastRun(scene.storage.db, 'mission')).toBeNull();
  });
});

describe('loops', () => {
  test('1,000 laps leave the run no larger than 10 do', async () => {
    const scene = await ScriptedRun.started(
      [aWaypoint('A', 1), aStep('capture'), aWaypoint('B', 2)],
      { loop: true },
    );
    scene.script.onAsk = (ask) => scene.clock.after(400, () => ask.answer(SUCCEEDED));
    await scene.answer(SUCCEEDED);
    const sizeAtLap = async (lap: number) => {
      await scene.clock.advanceUntil(() => scene.state.lap === lap, 2e6);
      const { state, times } = scene.run;
      return JSON.stringify([state, [...times], scene.runner.trail.getState()]).length;
    };
    const early = await sizeAtLap(10);
    const earlyTimers = scene.clock.pendingTimers;
    const heapWithoutTheScript = () => {
      scene.script.asks = [];
      return liveHeapBytes();
    };
    await sizeAtLap(200);
    const warmHeapBytes = heapWithoutTheScript();
    expect(await sizeAtLap(1000)).toBeLessThan(early * 1.02);
    expect(heapWithoutTheScript() - warmHeapBytes).toBeLessThan(1_000_000);
    expect(scene.clock.pendingTimers).toBe(earlyTimers);

    await scene.restart();
    expect(scene.summary).toMatchObject({ lap: 1000, waypointsReached: 1998 });
    expect((await scene.history()).laps).toHaveLength(1000);
  });

  test.each([
    [1, 11],
    [500, 501],
  ])(
    'a loop of %i instant steps sends at most %i in 10 s, and Stop ends it',
    async (count, most) => {
      const scene = await ScriptedRun.create();
      scene.script.onAsk = (ask) => ask.answer(SUCCEEDED);
      const steps = Array.from({ length: count }, () => aStep('publish'));
      await scene.start(aMission(steps, { loop: true }));
      await scene.clock.advance(9980);
      scene.script.takeOver('stop');
      expect(scene.state.status).toBe('aborted');
      await scene.clock.advance(5000);
      expect(scene.script.asks).toHaveLength(most);
    },
  );
});

test('a stored payload whose number would be rounded fails its step, and is not sent', async () => {
  const scene = await ScriptedRun.started([
    aStep('publish', { payload: '{"data": 1736156832123456789}' }),
  ]);
  expect([scene.state.status, scene.script.asks]).toEqual(['failed', []]);
  expect(scene.state.endMessage).toContain('1736156832123456789 has too many digits');
});
