import { expect, test } from 'vitest';

import type { RunOrder } from '@/lib/mission/view/runSource';
import { checkRun } from '@/lib/session/startRun';
import { aMission, aPose, aStep } from '@test/support/builders';
import { agree, sessionRig } from '@test/support/sessionRig';

const waypoint = (x: number) => aStep('waypoint', { label: `x ${x}`, pose: aPose(x, 0) });

async function watching(steps: ReturnType<typeof aStep>[]) {
  const rig = await sessionRig();
  const { runs, runner } = rig.session();
  const request = { missionId: null, mission: aMission(steps), scope: { kind: 'whole' } };
  const checked = await rig.clock.advanceThrough(checkRun(rig.session(), async () => request));
  await rig.clock.advanceThrough(agree(checked));
  const view = () => runs.view.getState()!;
  const commandFor = (order: RunOrder) => {
    const { plan, turn } = view().outline;
    return { ...order, runId: plan.id, turn };
  };
  const send = (order: RunOrder) => runs.send(commandFor(order));
  return { clock: rig.clock, runs, runner, view, commandFor, send };
}

test('every view of a run survives JSON, and a prompt is answered by a command', async () => {
  const prompt = aStep('wait', { until: 'person', prompt: 'Load it' });
  const { clock, runs, view, send } = await watching([waypoint(1), prompt, aStep('capture')]);
  const views = [view()];
  runs.view.subscribe((next) => views.push(next!));
  await clock.advanceUntil(() => view().progress.activity?.phase === 'waitingForPerson');
  await send({ type: 'pause' });
  await send({ type: 'resume', choice: null });
  await send({ type: 'confirmPrompt' });
  await clock.advanceUntil(() => view().outline.summary.endedAt !== null);
  expect(view().outline.summary.status).toBe('succeeded');
  expect(views.length).toBeGreaterThan(5);
  expect(JSON.parse(JSON.stringify(views))).toEqual(views);
});

test('screens hear of a step’s end after the next is sent, and of a halt at once', async () => {
  const { clock, runner, view } = await watching([waypoint(1), waypoint(3)]);
  const shownAtStepEnd: number[] = [];
  runner.run.subscribe((run) => {
    if (run!.state.index === 1) shownAtStepEnd.push(view().outline.summary.currentStep);
  });
  await clock.advanceUntil(() => shownAtStepEnd.length > 0);
  await clock.advance(60);
  expect([shownAtStepEnd[0], view().outline.summary.currentStep]).toEqual([0, 1]);
  runner.pause();
  expect(view().outline.summary.status).toBe('paused');
});

test('a command that comes twice, or late, does nothing more', async () => {
  const { clock, runs, view, commandFor, send } = await watching([1, 2, 3].map(waypoint));
  const skip = commandFor({ type: 'skip' });
  const replies = [await runs.send(skip), await runs.send(skip)];
  await clock.advance(100);
  expect(replies.map(({ kind }) => kind)).toEqual(['done', 'refused']);
  expect(view().outline.summary.currentStep).toBe(1);
  await send({ type: 'abort' });
  expect(await send({ type: 'resume', choice: null })).toMatchObject({ kind: 'refused' });
  expect(view().outline.summary.status).toBe('aborted');
});
