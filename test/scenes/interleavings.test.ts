import fc from 'fast-check';
import { describe, test } from 'vitest';

import { type Interleaving, interleaving, playInterleaving } from '@test/support/interleavings';
import { ALL_BRIDGES } from '@test/support/robotRig';
import { seedOr, sized } from '@test/support/sizes';

const RUNS = Number(process.env.RUNS ?? sized(40, 400));

test.each(ALL_BRIDGES)(
  'interleavings on %s move nothing unasked, and Stop ends them',
  async (bridge) => {
    const property = fc.asyncProperty(interleaving, (scenario) =>
      playInterleaving(bridge, scenario),
    );
    await fc.assert(property, { seed: seedOr(1), numRuns: RUNS });
  },
);

type Step = Interleaving['steps'][number];
const step = (move: Step['move'], waitMs = 0, amount = 1): Step => ({ move, amount, waitMs });

describe.each(ALL_BRIDGES)('on %s, with a goal that is not yet accepted', (bridge) => {
  const play = (latencyMs: 1 | 30, ...steps: Step[]) =>
    playInterleaving(bridge, {
      latencyMs,
      velocityRoute: 'auto',
      hasEarlierGoal: false,
      isMendedBeforeStop: false,
      steps,
    });

  test('a cancel that finds nothing yet does not confirm Stop', () =>
    play(30, step('slowAccept'), step('goal', 3100), step('action', 1600, 0)));

  test('Stop is confirmed in the end where the goal went down with its socket', () =>
    play(1, step('goal'), step('drop', 3)));

  test('our goal does not outlive Stop behind two of another client’s', () =>
    play(1, step('othersGoal'), step('othersGoal'), step('slowAccept'), step('goal')));

  test('a race that an outage cuts short leaves no goal of ours running', () =>
    play(
      30,
      step('restart', 3100),
      step('othersGoal'),
      step('goal', 40),
      step('drop'),
      step('goal', 1600),
      step('goal'),
    ));

  test('Stop waits for a controller that its cancel has only just reached', () =>
    play(
      1,
      step('action'),
      step('stall'),
      step('push', 700),
      step('restartNavigator'),
      step('push', 40),
    ));

  test('the next goal waits for the result of ours, whose listed end may be another’s', () =>
    play(1, step('slowAccept'), step('othersGoal'), step('goal', 3100), step('goal')));

  test('our goal does not outlive Stop behind one of another client’s that is listed after an outage', () =>
    play(1, step('slowAccept'), step('othersGoal', 40), step('goal', 120), step('drop', 1600)));

  test('nor does it outlive a restart at which another client’s id stood for it', () =>
    play(
      1,
      step('goal'),
      step('othersGoal'),
      step('slowAccept', 120),
      step('goal'),
      step('restart'),
    ));

  test('the next goal waits for ours, which starts well after another client’s', () =>
    play(1, step('slowAccept'), step('othersGoal', 1600), step('goal', 1600), step('goal', 3100)));

  test('a goal that won a race just before a restart is ended before the next is sent', () =>
    playInterleaving(bridge, {
      latencyMs: 30,
      velocityRoute: 'auto',
      hasEarlierGoal: true,
      isMendedBeforeStop: false,
      steps: [step('othersGoal'), step('goal', 40), step('restart', 700), step('goal')],
    }));
});

test('velocity that a stalled socket delivers after two restarts still gets its zeros', () =>
  playInterleaving('jazzy', {
    latencyMs: 1,
    velocityRoute: 'auto',
    hasEarlierGoal: false,
    isMendedBeforeStop: true,
    steps: [step('push'), step('stallOpen', 120), step('restart', 300), step('restart')],
  }));
