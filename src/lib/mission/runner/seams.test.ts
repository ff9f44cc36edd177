/* Where a run meets the operator, an outage, a restart or the phone's clock at an awkward moment. */
import { describe, expect, test } from 'vitest';

import { aMission, aPose, aStep } from '@test/support/builders';
import { SUCCEEDED, UNKNOWN } from '@test/support/scriptedRobot';
import { ScriptedRun } from '@test/support/scriptedRun';

const CARRY_ON = { carryOnAfterLinkLoss: true };
const HOUR_MS = 3_600_000;
const waypoint = (changes = {}) => aStep('waypoint', { label: 'A', pose: aPose(1), ...changes });

async function outage(scene: ScriptedRun) {
  await scene.setLink(false);
  await scene.setLink(true);
  await scene.carryOn();
}

test.each(['stop', 'stick', 'goal', 'screen'] as const)(
  'a run that is being prepared is called off by: %s',
  async (cause) => {
    const scene = await ScriptedRun.create();
    const starting = scene.start(aMission([waypoint()]));
    if (cause === 'screen') [false, true].forEach(scene.script.isInForeground.set);
    else scene.script.takeOver(cause);
    expect([(await starting).kind, scene.script.asks]).toEqual(['refused', []]);
  },
);

test('the stick, pushed while a run is being read back, cancels that run’s goal', async () => {
  const scene = await ScriptedRun.started([waypoint()]);
  scene.kill();
  scene.open();
  scene.script.takeOver('stick');
  await scene.tick();
  expect([scene.script.last.kind, scene.script.last.signal?.aborted]).toEqual(['rejoin', true]);
});

test('Abort cancels an action that was marked done and may be running still', async () => {
  const scene = await ScriptedRun.started([aStep('action'), aStep('wait', { durationSec: 60 })]);
  await scene.answer(UNKNOWN);
  await scene.act((runner) => runner.settleDoubt('markDone'));
  await scene.act((runner) => runner.resume());
  expect(scene.script.last.signal?.aborted).toBe(false);
  scene.runner.abort();
  expect(scene.script.last.signal?.aborted).toBe(true);
});

test.each(['service', 'action'] as const)(
  'a %s whose time ran out while the app was away is in doubt, and not failed',
  async (type) => {
    const scene = await ScriptedRun.started([aStep(type, { retries: 1 })]);
    [false, true].forEach(scene.script.isInForeground.set);
    await scene.answer({ kind: 'failed', code: 'timeout', message: 'Timed out' });
    await scene.act((runner) => runner.resume());
    expect([scene.state.doubt, scene.script.asks.length]).toEqual(['mayHaveRun', 1]);
  },
);

describe('carry on after link loss', () => {
  test.each(['before', 'after'])(
    'sends nothing over another client’s goal, seen %s the link is back',
    async (when) => {
      const scene = await ScriptedRun.started([waypoint()], CARRY_ON);
      await scene.setLink(false);
      if (when === 'after') await scene.setLink(true);
      await scene.answer({ kind: 'unknown', message: 'Failed or replaced', sawOtherGoal: true });
      await scene.setLink(true);
      await outage(scene);
      expect([scene.state.status, scene.script.asks.length]).toEqual(['paused', 1]);
    },
  );

  test.each(['markDone', 'retry', 'skip'] as const)(
    'does not wake a run that the operator left waiting after %s',
    async (choice) => {
      const scene = await ScriptedRun.started([aStep('service'), waypoint()], CARRY_ON);
      await scene.setLink(false);
      await scene.answer(UNKNOWN);
      await scene.setLink(true);
      await scene.act((runner) => (choice === 'skip' ? runner.skip() : runner.settleDoubt(choice)));
      await scene.clock.advance(HOUR_MS);
      await outage(scene);
      expect([scene.state.status, scene.script.asks.length]).toEqual(['paused', 1]);
    },
  );

  test('does not wake a restored run', async () => {
    const scene = await ScriptedRun.started([waypoint(), aStep('publish')], CARRY_ON);
    await scene.setLink(false);
    await scene.restart();
    await scene.answer(SUCCEEDED);
    await outage(scene);
    expect([scene.state.status, scene.script.names]).toEqual(['paused', ['rejoin A']]);
  });

  test('does not wake an old pause because the clock was set back', async () => {
    const scene = await ScriptedRun.started([waypoint()], CARRY_ON);
    await scene.answer({ kind: 'notSent', message: 'The last cancel is not confirmed' });
    await scene.clock.advance(60_000);
    scene.clock.jump(-HOUR_MS);
    await outage(scene);
    expect([scene.state.status, scene.script.asks.length]).toEqual(['paused', 1]);
  });
});

test.each([HOUR_MS, -HOUR_MS])(
  'a clock that jumps %i ms mid-leg changes neither its timeout nor its duration',
  async (jumpMs) => {
    const scene = await ScriptedRun.started([waypoint({ timeoutSec: 60 })], CARRY_ON);
    scene.clock.jump(jumpMs);
    await scene.setLink(false);
    scene.script.status.set('connected');
    await scene.act((runner) => runner.resume());
    await scene.clock.advance(50_000);
    expect(scene.state.status).toBe('running');
    await scene.clock.advance(12_000);
    expect(scene.state.status).toBe('failed');
    expect([scene.state.results[0]?.durationMs, scene.summary.durationMs]).toEqual([
      60_020, 60_020,
    ]);
    await scene.expectStored();
  },
);
