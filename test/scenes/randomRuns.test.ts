import fc from 'fast-check';
import { expect, test } from 'vitest';

import { distanceM } from '@/lib/base/geometry/pose';
import { readRun } from '@/lib/db/runRecords';
import { summaryOf } from '@/lib/mission/history/totals';
import { waypointOf } from '@/lib/mission/plan';
import { pauseWords } from '@/lib/mission/progress/pauseWords';
import type { LiveRun } from '@/lib/mission/runner/liveRun';
import { isUnfinished, type RunState } from '@/lib/mission/state';
import type { MissionStep, StepType } from '@/lib/model/mission';
import { joinPasses } from '@/lib/model/run';
import { statusWords } from '@/lib/model/runSummary';
import { poseOf } from '@/lib/robot/localization/localization';
import type { Outcome } from '@/lib/robot/outcome';
import { readRedo } from '@/lib/session/runAgain';
import { aMission, aPose, aStep } from '@test/support/builders';
import { type Ask, NO_ROUTE, SUCCEEDED, UNKNOWN } from '@test/support/scriptedRobot';
import { ScriptedRun } from '@test/support/scriptedRun';
import { seedOr, sized } from '@test/support/sizes';

const COMMANDS = ['service', 'publish', 'action'];

const aRandomMission = fc
  .record({
    loop: fc.integer({ min: 0, max: 4 }).map((roll) => roll === 0),
    carryOnAfterLinkLoss: fc.boolean(),
    steps: fc.array(
      fc.record({
        type: fc.constantFrom<StepType>(
          'waypoint',
          'waypoint',
          'service',
          'publish',
          'action',
          'wait',
          'capture',
        ),
        retries: fc.constantFrom(0, 0, 1, 2),
        onFailure: fc.constantFrom('stop', 'skip', 'skip', 'skipWithSteps'),
      }),
      { minLength: 1, maxLength: 8 },
    ),
  })
  .map(({ steps, ...changes }) => {
    const toStep = ({ type, retries, onFailure }: (typeof steps)[number], index: number) => ({
      ...aStep(type),
      id: `s${index}`,
      label: `/s${index}`,
      target: `/s${index}`,
      pose: aPose(index * 2, 0),
      timeoutSec: 4,
      retries,
      onFailure: onFailure === 'skipWithSteps' && type !== 'waypoint' ? 'skip' : onFailure,
    });
    return aMission(steps.map(toStep) as MissionStep[], changes);
  });

const REPLIES: Outcome[] = [
  ...Array<Outcome>(7).fill(SUCCEEDED),
  NO_ROUTE,
  NO_ROUTE,
  UNKNOWN,
  { kind: 'notSent', message: 'Not connected' },
  { kind: 'canceled' },
  { kind: 'replaced', by: 'anotherClient' },
];

const REJECTED: Outcome = { kind: 'failed', code: 'rejected', message: 'Rejected' };

const aMishap = fc.constantFrom(
  ...([
    'pause',
    'resume',
    'resume',
    'resume',
    'resumeAndReturn',
    'resumeHere',
    'resumeAndTakeOver',
    'skip',
    'retry',
    'markDone',
  ] as const),
  ...(['drop', 'reconnect', 'reconnect', 'leave', 'stick', 'fillDisk', 'freeDisk'] as const),
  ...(['kill', 'killBeforeWrite', 'killAfterWrite', 'killOnSend', 'wait', 'wait', 'wait'] as const),
  ...(['otherDrives', 'otherLeaves', 'otherCameAndWent', 'arrivalsLie', 'nav2Switches'] as const),
  ...(['redo', 'redoAndRepeat'] as const),
);

const aScene = fc.record({
  mission: aRandomMission,
  replies: fc.array(fc.tuple(fc.constantFrom(...REPLIES), fc.constantFrom(0, 300, 1500, 6000)), {
    minLength: 5,
  }),
  mishaps: fc.array(fc.tuple(aMishap, fc.constantFrom(0, 10, 400, 2000)), {
    maxLength: 25,
    size: 'max',
  }),
  ending: fc.constantFrom('leaveIt', 'leaveIt', 'abort', 'stop'),
});

type Scene = typeof aScene extends fc.Arbitrary<infer Value> ? Value : never;

/** Plays one scene, and keeps its own account of what the robot was asked and what it answered. */
async function play({ mission, replies, mishaps, ending }: Scene) {
  const scene = await ScriptedRun.create();
  const asks: (Ask & { key: string })[] = [];
  const allowedRepeats = new Map<string, number>();
  const markedDone = new Set<string>();
  const faults: string[] = [];
  let trap: string | null = null;
  let isDead = false;
  let isResuming = false;
  /** Since the last Resume, something other than the link has held the run. */
  let needsResume = false;
  /** The operator has started the run, or agreed to take the robot from whoever drives it. */
  let mayOverrule = true;
  let shown: LiveRun | null = null;
  const ranAway = new Set<string>();
  const truth = { pose: aPose(), isNav2Down: false };

  const keyOf = ({ lap, index }: RunState) => `${lap}/${index}`;
  const attemptKey = () => {
    const { state } = scene.runner.run.getState() ?? {};
    return state && `${state.lap}/${state.attempt?.index}`;
  };
  const die = () => {
    [trap, isDead, needsResume] = [null, true, true];
    scene.kill();
  };

  function noteAsk(ask: Ask) {
    const { state } = scene.runner.run.getState() ?? {};
    const key = ask.name === 'failure' ? '' : (attemptKey() ?? '');
    if (key && ask.kind !== 'rejoin' && state?.status !== 'running')
      faults.push(`${key} sent while held`);
    const isBusy = (other: Ask) => other.name !== 'failure' && !other.outcome && other !== ask;
    if (scene.script.asks.some(isBusy)) faults.push(`${key} sent beside another step`);
    const noted = Object.assign(ask, { key });
    asks.push(noted);
    // A restored run is shown just after it has asked for its goal.
    if (ask.kind === 'rejoin') queueMicrotask(() => (noted.key = attemptKey() ?? noted.key));
    if (key && ask.kind !== 'rejoin') checkPlace(ask, key);
    if (trap === 'killOnSend') return die();
    if (ask.kind === 'navigate' && truth.isNav2Down) return ask.answer(REJECTED);
    const [outcome, delayMs] = replies[asks.length % replies.length]!;
    const answer = () => !isDead && ask.answer(outcome);
    scene.clock.after(ask.name === 'failure' ? 0 : delayMs, answer);
  }

  function checkPlace(ask: Ask, key: string) {
    const { plan, state } = scene.run;
    const { index } = state.attempt!;
    const target = waypointOf(plan, index)?.taughtPose;
    if (!target) return;
    if (scene.script.mover.getState() !== 'nobody' && !mayOverrule) faults.push(`${key} cut in`);
    mayOverrule = false;
    if (ask.kind === 'navigate') return;
    if (distanceM(truth.pose, target) <= 1) return void ranAway.delete(key);
    ranAway.add(key);
    if (!state.results[index]?.isAway || ask.name === 'step') faults.push(`${key} away unmarked`);
  }

  async function redo(repeatsCommands: boolean) {
    const { plan, state } = scene.runner.run.getState() ?? {};
    if (!plan || !state || isUnfinished(state.status)) return;
    const choice = { runId: plan.id, lap: 1, repeatsCommands };
    const { request } = await readRedo(scene.storage, choice);
    if (!request) return;
    [mayOverrule, needsResume] = [true, false];
    request.redo!.results.forEach((result, index) => {
      if (result?.state !== 'pending' || !repeatsCommands) return;
      const key = `1/${index}`;
      allowedRepeats.set(key, (allowedRepeats.get(key) ?? 0) + 1);
    });
    void scene.runner.start(request);
  }

  function watch() {
    scene.script.moveTo(truth.pose);
    scene.script.navigatorState = truth.isNav2Down ? 'inactive' : 'unknown';
    scene.script.estimate.subscribe((estimate) => (truth.pose = poseOf(estimate)!));
    scene.script.onAsk = noteAsk;
    scene.runner.run.subscribe((run) => (shown = run));
    scene.runner.run.subscribe((run, before) => {
      if (run?.state.status !== 'running' || before?.state.status !== 'paused') return;
      if (isResuming) needsResume = false;
      else if (needsResume || !mission.carryOnAfterLinkLoss) faults.push('went on unasked');
    });
    scene.beforeWrite = () => {
      if (trap === 'killBeforeWrite') die();
      if (trap === 'killAfterWrite') queueMicrotask(die);
    };
  }

  async function reviveIfDead() {
    if (!isDead) return;
    for (const ask of scene.script.asks) ask.outcome ??= UNKNOWN;
    await scene.clock.advance(100);
    [isDead, shown] = [false, null];
    scene.open();
    watch();
    await scene.tick();
  }

  async function befall(mishap: Scene['mishaps'][number][0]) {
    const { runner, script } = scene;
    const state = runner.run.getState()?.state;
    if (state?.doubt === 'mayHaveRun' && mishap === 'markDone') markedDone.add(keyOf(state));
    if (state?.doubt === 'mayHaveRun' && mishap === 'retry') {
      allowedRepeats.set(keyOf(state), (allowedRepeats.get(keyOf(state)) ?? 0) + 1);
    }
    const consent = runner.resumeQuestion()?.consent;
    isResuming = mishap.startsWith('resume');
    mayOverrule ||= isResuming && mishap !== 'resume';
    needsResume ||= mishap === 'pause' || mishap === 'leave' || mishap === 'stick';
    if (mishap === 'pause' || mishap === 'resume' || mishap === 'skip') runner[mishap]();
    else if (mishap === 'resumeAndReturn') runner.resume('return', consent);
    else if (mishap === 'resumeHere') runner.resume('stay', consent);
    else if (mishap === 'resumeAndTakeOver') runner.resume(null, consent);
    else if (mishap === 'redo' || mishap === 'redoAndRepeat') await redo(mishap !== 'redo');
    else if (mishap === 'arrivalsLie') script.shortByM = 3 - script.shortByM;
    else if (mishap === 'nav2Switches') {
      truth.isNav2Down = !truth.isNav2Down;
      script.navigatorState = truth.isNav2Down ? 'inactive' : 'active';
    } else if (mishap.startsWith('other')) {
      if (mishap !== 'otherLeaves') {
        script.mover.set('externalGoal');
        script.asks.findLast(({ goal }) => goal)?.answer({ kind: 'replaced', by: 'anotherClient' });
        script.moveTo(aPose(-5, 5));
      }
      if (mishap !== 'otherDrives') script.mover.set('nobody');
    } else if (mishap === 'retry' || mishap === 'markDone') runner.settleDoubt(mishap);
    else if (mishap === 'drop') script.status.set('connecting');
    else if (mishap === 'reconnect') script.status.set('connected');
    else if (mishap === 'leave') [false, true].forEach(script.isInForeground.set);
    else if (mishap === 'fillDisk' || mishap === 'freeDisk')
      scene.isDiskFull = mishap === 'fillDisk';
    else if (mishap === 'stick') {
      script.takeOver('stick');
      script.moveTo(aPose(-5, -5));
    } else if (mishap === 'kill') die();
    else if (mishap !== 'wait') trap = mishap;
    isResuming = false;
  }

  watch();
  await scene.start(mission);
  const runId = scene.run.plan.id;
  for (const [mishap, afterMs] of mishaps) {
    await befall(mishap);
    await scene.clock.advance(afterMs);
    await reviveIfDead();
  }
  [trap, scene.isDiskFull] = [null, false];
  const isGoing = isUnfinished(scene.runner.run.getState()?.state.status ?? 'succeeded');
  if (isGoing && ending !== 'leaveIt') {
    if (ending === 'stop') scene.script.takeOver('stop');
    else scene.runner.abort();
    if (scene.state.endedAt === null) faults.push(`outlived its ${ending}`);
    const isLeftGoing = ({ name, outcome }: Ask) => name !== 'failure' && !outcome;
    if (scene.script.asks.some(isLeftGoing)) faults.push(`a step outlived the ${ending}`);
  }
  await scene.clock.advance(mission.loop ? 8000 : 200_000);
  if (mission.loop) await scene.act((runner) => runner.pause());
  await scene.clock.advance(8000);
  const record = (await readRun(scene.storage.db, runId))!;
  /** Null where the app was opened again after the run's end. */
  const run = shown as LiveRun | null;
  await scene.runner.close();
  return { scene, record, run, asks, allowedRepeats, markedDone, ranAway, faults };
}

test('random missions with faults, kills, other clients and redos lose, repeat and overclaim nothing', async () => {
  const seen = new Set<string>();
  const property = fc.asyncProperty(aScene, async (given) => {
    const { scene, record, run, asks, allowedRepeats, markedDone, ranAway, faults } =
      await play(given);
    const { summary, laps } = record;
    scene.storage.sqlite.close();
    seen.add(run?.state.pause?.reason ?? summary.status).add(`pass ${Math.min(2, summary.passes)}`);
    for (const entry of record.timeline) if (entry.kind === 'pause') seen.add(entry.reason);

    expect(faults).toEqual([]);
    expect(summary.status).not.toBe('running');
    expect(scene.clock.pendingTimers).toBe(0);
    if (isUnfinished(summary.status)) expect(pauseWords(run!)?.title).toBeTruthy();
    if (run) {
      const { attempt, lap, earlierResults, results } = run.state;
      expect([summary, attempt]).toEqual([summaryOf(run), null]);
      if (lap <= laps.length) expect(laps[lap - 1]).toEqual(joinPasses(earlierResults, results));
    }
    if (statusWords(summary) === 'Succeeded' && summary.lap === 1) {
      expect(laps[0]!.filter((result) => result?.state !== 'succeeded' || result.isAway)).toEqual(
        [],
      );
    }

    laps.forEach((results, lap) =>
      results.forEach((result, index) => {
        const key = `${lap + 1}/${index}`;
        const step = given.mission.steps[index]!;
        const sent = asks.filter((ask) => ask.key === key && ask.outcome?.kind !== 'notSent');
        if (COMMANDS.includes(step.type)) {
          const failures = sent.filter(({ outcome }) => outcome?.kind === 'failed').length;
          const asked =
            1 + Math.min(failures, step.retries * summary.passes) + (allowedRepeats.get(key) ?? 0);
          expect(sent.length, `${key} was sent again unasked`).toBeLessThanOrEqual(asked);
        }
        if (result?.code) seen.add(result.code);
        if (result?.state === 'succeeded' && step.type === 'waypoint') {
          expect(result.offset!.distanceM, key).toBeLessThanOrEqual(1);
        }
        if (result?.state === 'succeeded' && summary.passes === 1 && ranAway.has(key)) {
          expect(result.isAway, key).toBe(true);
        }
        if (result?.state === 'succeeded' && step.type === 'wait') {
          expect(result.endedAt! - result.startedAt!).toBeGreaterThanOrEqual(
            step.durationSec * 1000,
          );
        }
        if (result?.state === 'succeeded' && step.type !== 'wait' && !markedDone.has(key)) {
          expect(
            sent.map(({ outcome }) => outcome?.kind),
            key,
          ).toContain('succeeded');
        }
      }),
    );
  });
  await fc.assert(property, { numRuns: sized(300, 2000), seed: seedOr(4) });
  expect([...seen]).toEqual(expect.arrayContaining(['succeeded', 'failed', 'aborted']));
  expect([...seen]).toEqual(
    expect.arrayContaining(
      sized(
        [],
        [
          'restarted',
          'storage',
          'linkLost',
          'otherDriver',
          'leftWaypoint',
          'navigatorInactive',
          'notArrived',
          'pass 2',
        ],
      ),
    ),
  );
});
