import { expect, test } from 'vitest';

import { advance, deadlineMs, type GoalEffect, type GoalEvent, newGoal } from './goalMachine';
import { NAVIGATOR } from '../../ros/navigation';

type Step = GoalEvent | number;

const [LIVE, SUCCEEDED, CANCELED, ABORTED] = [2, 4, 5, 6];
const list = (goals: Record<string, number>): GoalEvent => ({
  kind: 'listed',
  list: new Map(Object.entries({ earlier: SUCCEEDED, ...goals })),
  takenIds: [],
});
const result = (kind: 'succeeded' | 'canceled' | 'aborted', code = 0): GoalEvent => ({
  kind: 'replied',
  end: { kind, values: { error_code: code } },
});
const send: Step[] = [list({}), { kind: 'sent', expectsStatus: true }];
const run: Step[] = [...send, list({ a: LIVE }), 600];
const cancel: GoalEvent = { kind: 'cancel', isReplacement: false };
const feedback: GoalEvent = { kind: 'feedback' };
const unserved: GoalEvent = { kind: 'unserved' };
const down: GoalEvent = { kind: 'linkDown' };
const outage: Step[] = [down, { kind: 'replied', end: { kind: 'socketLost' } }, { kind: 'linkUp' }];

/** A number lets that many ms pass without news. */
function play(steps: Step[]) {
  let goal = newGoal(NAVIGATOR.type, false, null);
  let nowMs = 0;
  const effects = new Set<GoalEffect>();
  for (const step of steps) {
    if (typeof step === 'number') nowMs += step;
    const silence = nowMs >= deadlineMs(goal) ? 'silence' : 'tick';
    const [next, added] = advance(goal, typeof step === 'number' ? { kind: silence } : step, nowMs);
    goal = next;
    for (const effect of added) effects.add(effect);
  }
  const { outcome } = goal;
  const told = outcome && 'code' in outcome ? outcome.code : (outcome?.kind ?? 'nothing');
  const cancels = [...effects].filter((effect) => /cancel/i.test(effect)).sort();
  return { id: goal.id, summary: [goal.phase, told, ...cancels].join(' ') };
}

test.each<[string, Step[], string]>([
  ['a sole new id', run, 'running nothing'],
  ['its result', [...run, result('succeeded')], 'ended succeeded'],
  ['a result ahead of its id', [...send, result('succeeded')], 'ending succeeded'],
  ['a listed end', [...run, list({ a: SUCCEEDED })], 'ending nothing'],
  ['a listed end and no result', [...run, list({ a: SUCCEEDED }), 1000], 'sent nothing'],
  [
    'a listed end and a late result',
    [...run, list({ a: SUCCEEDED }), 1000, result('succeeded'), 1],
    'ended succeeded',
  ],
  [
    'a cancel that may have hit the wrong goal',
    [...run, cancel, ...outage, list({ a: CANCELED })],
    'unacknowledged canceled sendCancel',
  ],
  ['a listed end and an outage', [...run, list({ a: SUCCEEDED }), ...outage], 'ended succeeded'],
  ['an abort with a code', [...run, result('aborted', 208)], 'ended aborted'],
  [
    'an abort with no code',
    [...run, result('aborted'), list({ a: ABORTED })],
    'ended aborted cancelLeftovers',
  ],
  [
    'an abort with a newer goal listed',
    [...run, result('aborted'), list({ a: ABORTED, b: LIVE })],
    'ended replaced',
  ],
  ['a cancel', [...run, cancel, result('canceled')], 'ended canceled sendCancel'],
  ['an ignored cancel', [...run, cancel, 5000], 'running unknown cancelLeftovers sendCancel'],
  ['feedback that stops', [...run, feedback, 5000], 'lost unknown cancelLeftovers sendCancel'],
  [
    'feedback that stops, with no list',
    [{ kind: 'sent', expectsStatus: false }, feedback, 60_000],
    'running nothing',
  ],
  ['no cancel service, at first', [...run, cancel, unserved], 'running nothing sendCancel'],
  [
    'no cancel service, and feedback',
    [...run, cancel, 3000, feedback, unserved],
    'running nothing sendCancel',
  ],
  [
    'no cancel service, and no answer',
    [...run, cancel, 2000, unserved],
    'ended unknown cancelLeftovers sendCancel',
  ],
  ['a long goal that never had feedback', [...run, 600_000], 'running nothing'],
  ['an end during an outage', [...run, ...outage, list({ a: CANCELED })], 'ended canceled'],
  [
    'an abort and another goal during an outage',
    [...run, ...outage, list({ a: ABORTED, b: SUCCEEDED })],
    'ended unknown',
  ],
  ['an id that the robot has forgotten', [...run, ...outage, list({}), 1000], 'ended unknown'],
  ['no list after an outage', [...run, ...outage, 1000], 'lost unknown'],
  ['silence, with the list heard', [...send, 4000], 'unacknowledged rejected sendCancel'],
  ['a late start', [...send, 4000, list({ a: LIVE })], 'running rejected sendCancel'],
  ['a minute with no start', [...send, 4000, 60_000], 'ended rejected sendCancel'],
  ['silence, with no list', [{ kind: 'sent', expectsStatus: true }, 60_000], 'sent nothing'],
  ['the minimal bridge', [{ kind: 'sent', expectsStatus: false }, 250], 'running nothing'],
  ['an outage before any sign', [...send, down], 'lost unknown sendCancel'],
  [
    'a success that may be that of a goal sent during the outage',
    [...send, ...outage, list({ a: SUCCEEDED })],
    'unacknowledged unknown sendCancel',
  ],
  [
    'a restart',
    [{ kind: 'adopted', id: 'a', ageMs: 9000 }, list({ a: SUCCEEDED })],
    'ended succeeded',
  ],
])('%s', (_, steps, summary) => {
  expect(play(steps).summary).toBe(summary);
});

test('of two goals listed together, ours is the one left live when no result has come', () => {
  const race = [...send, list({ a: LIVE }), list({ a: ABORTED, b: LIVE })];
  expect(play(race).id).toBeNull();
  expect(play([...race, 1000]).id).toBe('b');
  expect(play([...race, result('aborted'), 1000]).summary).toBe('ended replaced');
});

test('a goal listed seconds after the first may be ours, and the result decides', () => {
  const race = [...run, 1000, list({ a: ABORTED, b: LIVE })];
  expect(play([...race, result('aborted')]).summary).toBe('ended replaced');
  expect(play([...race, 1000, list({ a: ABORTED, b: LIVE })]).id).toBe('b');
  const lateResult = [...race, 1000, result('aborted')];
  expect(play([...lateResult, 500, feedback, 500])).toEqual({
    id: null,
    summary: 'ended replaced',
  });
  expect(play([...lateResult, list({ a: ABORTED, b: ABORTED })])).toEqual({
    id: 'b',
    summary: 'ended aborted cancelLeftovers',
  });
  expect(play([...run, 4000, list({ a: ABORTED, b: LIVE })]).id).toBe('a');
});

test('on a server that runs goals side by side, a later one leaves ours running', () => {
  const both = [...run, feedback, list({ a: LIVE, b: LIVE }), 1000];
  expect(play(both)).toEqual({ id: 'a', summary: 'running nothing' });
  expect(play([...both, result('succeeded')]).summary).toBe('ended succeeded');
});

test.each<[string, Step[]]>([
  ['the link', outage],
  ['its socket', [{ kind: 'replied', end: { kind: 'socketLost' } }]],
])('where %s drops before a result can decide, the first id holds', (_, drop) => {
  const race = [...run, list({ a: ABORTED, b: LIVE })];
  expect(play([...race, ...drop])).toEqual({ id: 'a', summary: 'ended replaced' });
  expect(play([...race, 1000, ...drop])).toEqual({ id: 'a', summary: 'ended replaced' });
  expect(play([...run, list({ a: SUCCEEDED, b: LIVE }), ...drop]).summary).toBe('ended succeeded');
});
