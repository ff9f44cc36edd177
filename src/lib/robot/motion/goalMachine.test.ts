import { expect, test } from 'vitest';

import { advance, deadlineMs, mayLeavePathRunning, QUEUED } from './goalMachine';
import type { Evidence, Goal, GoalEvent } from './goalMachine';
import { NAVIGATOR } from '../../ros/navigation';

/** An event, a change of the evidence, or that many ms without news. */
type Step = GoalEvent | Partial<Evidence> | number;

const [LIVE, SUCCEEDED, CANCELED, ABORTED] = [2, 4, 5, 6];
const list = (goals: Record<string, number>): Step => ({ listed: new Map(Object.entries(goals)) });
const result = (kind: 'succeeded' | 'canceled' | 'aborted', code = 0): Step => ({
  kind: 'replied',
  end: { kind, values: { error_code: code } },
});
const sent: Step = { kind: 'sent' };
const cancel: Step = { kind: 'cancel', cause: 'caller' };
const stop: Step = { kind: 'cancel', cause: 'stop' };
const feedback: Step = { kind: 'feedback', via: 'topic' };
const socketLost: Step = { kind: 'replied', end: { kind: 'socketLost' } };
const arrived: Step = { isAtGoal: true };
const minimal: Step = { statusTopic: 'none' };
const send: Step[] = [list({}), sent];
const young: Step[] = [...send, list({ a: LIVE }), 600];
const run: Step[] = [...young, 4000];
const hole: Step[] = [{ listed: null }, { kind: 'linkDown' }, { kind: 'linkUp' }];
const outage: Step[] = [...hole, socketLost];

function play(steps: Step[], start: Goal = QUEUED) {
  let goal = start;
  let evidence: Evidence = {
    ...{ nowMs: 0, type: NAVIGATOR.type, isExternal: false, listed: null },
    ...{ statusTopic: 'heard', isAtGoal: false, isNav2Busy: false },
  };
  for (const step of steps) {
    if (goal.phase === 'ended') break;
    if (typeof step === 'number') {
      evidence = { ...evidence, nowMs: evidence.nowMs + step };
      const kind = evidence.nowMs >= deadlineMs(goal, evidence) ? 'silence' : 'look';
      goal = advance(goal, { kind }, evidence);
    } else if ('kind' in step) {
      goal = advance(goal, step, evidence);
    } else {
      evidence = { ...evidence, ...step };
      goal = advance(goal, { kind: 'look' }, evidence);
    }
  }
  const { phase, outcome } = goal;
  const told = outcome && 'code' in outcome ? outcome.code : (outcome?.kind ?? 'nothing');
  const cancels = [goal.cancel && 'cancel', mayLeavePathRunning(goal) && 'leftovers'];
  return [phase, told, ...cancels].filter(Boolean).join(' ');
}

test.each<[string, Step[], string]>([
  ['a listed goal', run, 'requested nothing'],
  ['its result', [...run, list({ a: SUCCEEDED }), result('succeeded')], 'ended succeeded'],
  ['a result ahead of the list', [...run, result('succeeded')], 'ending succeeded'],
  ['a listed end', [...run, list({ a: SUCCEEDED }), arrived, 1000], 'requested nothing'],
  ['a listed end and no result', [...run, list({ a: SUCCEEDED }), arrived, 4000], 'ended unknown'],
  [
    'a listed end and a late result',
    [...run, list({ a: SUCCEEDED }), 3000, result('succeeded')],
    'ended succeeded',
  ],
  [
    'a cancel that may have hit the wrong goal',
    [...young, cancel, ...outage, list({ a: CANCELED })],
    'abandoned canceled cancel',
  ],
  [
    'the same, once a slow server would have started ours',
    [...young, cancel, ...outage, list({ a: CANCELED }), 3400],
    'ended canceled cancel',
  ],
  ['an abort with a code', [...run, result('aborted', 208), list({ a: ABORTED })], 'ended aborted'],
  [
    'an abort with no code',
    [...run, result('aborted'), list({ a: ABORTED })],
    'ended aborted leftovers',
  ],
  [
    'an abort with a newer goal listed',
    [...run, result('aborted'), list({ a: ABORTED, b: LIVE }), 1],
    'ended replaced',
  ],
  [
    'an abort of the goal that won a race',
    [...young, result('aborted'), list({ a: ABORTED, b: ABORTED })],
    'ended aborted leftovers',
  ],
  [
    'a success beside a later goal, on a server that runs both',
    [...run, list({ a: LIVE, b: LIVE }), 1000, result('succeeded'), 1000],
    'ended succeeded',
  ],
  ['a cancel', [...run, cancel, result('canceled'), 1000], 'ended canceled cancel'],
  ['an ignored cancel', [...run, cancel, 5000], 'requested unknown cancel leftovers'],
  ['a Stop that is taken back', [...run, stop, { kind: 'stopTakenBack' }], 'requested nothing'],
  [
    'one that came after a cancel',
    [...run, cancel, stop, { kind: 'stopTakenBack' }],
    'requested nothing cancel',
  ],
  ['feedback that stops', [...run, feedback, 5000], 'requested unknown cancel leftovers'],
  ['feedback that stops, with no list', [minimal, sent, feedback, 60_000], 'requested nothing'],
  [
    'a server that does not have it',
    [...run, cancel, list({}), { kind: 'absent' }],
    'ended unknown cancel leftovers',
  ],
  ['a long goal that never had feedback', [...run, 600_000], 'requested nothing'],
  ['a cancel during an outage', [...run, ...outage, list({ a: CANCELED })], 'ended canceled'],
  [
    'a success during an outage',
    [...run, ...outage, list({ a: SUCCEEDED }), 500, arrived],
    'ended succeeded',
  ],
  [
    'one that no pose bears out',
    [...run, ...outage, list({ a: SUCCEEDED }), 1000],
    'ended unknown',
  ],
  [
    'an abort and another goal during an outage',
    [...run, ...outage, arrived, list({ a: ABORTED, b: SUCCEEDED }), 1000],
    'ended unknown',
  ],
  [
    "another's goal, which an orphan cannot tell from itself",
    [...run, ...outage, list({ a: ABORTED, b: LIVE }), 60_000],
    'orphaned nothing',
  ],
  [
    'a result that outlasts a radio hole',
    [...run, ...hole, list({ a: ABORTED }), result('aborted', 208)],
    'ended aborted',
  ],
  ['a goal that the robot has forgotten', [...run, ...outage, list({}), 1000], 'ended unknown'],
  ['no list after an outage', [...run, ...outage, 1000], 'orphaned unknown cancel leftovers'],
  ['the same, on the minimal bridge', [minimal, sent, 250, ...outage, 1000], 'orphaned unknown'],
  ['silence, with the list heard', [...send, 4000], 'abandoned rejected cancel'],
  ['a late start', [...send, 4000, list({ a: LIVE }), 90_000], 'abandoned rejected cancel'],
  ['a minute with no start', [...send, 4000, 60_000], 'ended rejected cancel'],
  ['silence, with no list', [sent, 60_000], 'requested nothing'],
  ['an outage before any sign', [...send, ...hole], 'orphaned unknown cancel'],
  [
    'a success that may be that of a goal sent during the outage',
    [...send, ...outage, arrived, list({ a: SUCCEEDED }), 4000],
    'abandoned unknown cancel',
  ],
])('%s', (_, steps, summary) => {
  expect(play(steps)).toBe(summary);
});

test.each<[string, Step[], string]>([
  ['a success at its pose', [arrived, list({ a: SUCCEEDED })], 'ended succeeded'],
  ['a success elsewhere', [list({ a: LIVE }), list({ a: SUCCEEDED }), 1000], 'ended unknown'],
  ["an abort that may be another's", [list({ a: ABORTED }), 1000], 'ended unknown'],
  ['an abort that is seen', [list({ a: LIVE }), list({ a: ABORTED })], 'ended aborted leftovers'],
])('after a restart, %s', (_, steps, summary) => {
  expect(play(steps, { ...QUEUED, phase: 'orphaned', start: 'likely' })).toBe(summary);
});
