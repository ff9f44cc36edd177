import { expect, test } from 'vitest';

import { aProfile } from '@test/support/builders';
import { ManualClock } from '@test/support/manualClock';

import type { FramedLocalization } from './localization/localization';
import type { Motion, NavGoal } from './motion/motion';
import { createTrouble } from './trouble';
import { createLive } from '../base/live';
import { FakeRobotLink } from '../link/fakeRobotLink';

const ROBOT_NOW_SEC = 5000;

function duringGoal(namespace = '') {
  const clock = new ManualClock();
  const link = new FakeRobotLink(clock);
  const goal = createLive<NavGoal | null>(null);
  const localization = { latestStampMs: () => ROBOT_NOW_SEC * 1000 };
  const trouble = createTrouble(
    { profile: aProfile({ namespace }), link, clock, closed: new AbortController().signal },
    {
      localization: localization as unknown as FramedLocalization,
      motion: { goal } as unknown as Motion,
    },
  );
  goal.set({ state: 'sending' } as NavGoal);
  const log = (level: number, name: string, msg: string, sec = ROBOT_NOW_SEC) =>
    link.emitMessage('/rosout', { stamp: { sec }, level, name, msg });
  return { clock, link, goal, log, warnings: trouble.warnings.getState };
}

test('only a log that floods is throttled, and its warnings are still heard', async () => {
  const { clock, link, log, warnings } = duringGoal();
  async function chatter(linesPerSec: number) {
    for (let line = 0; line < 3 * linesPerSec; line++) {
      log(20, 'driver', 'tick');
      await clock.advance(1000 / linesPerSec);
    }
    return link.subscriptions.map(({ topic, throttleMs }) => [topic, throttleMs]);
  }
  expect(await chatter(40)).toEqual([['/rosout', undefined]]);
  expect(await chatter(100)).toEqual([['/rosout', 200]]);
  log(30, 'controller_server', 'Failed to make progress');
  expect(warnings()).toEqual(['controller_server: Failed to make progress']);
});

test('the warnings of another robot in the same domain are left out', () => {
  const { log, warnings } = duringGoal('/r1');
  for (const robot of ['r1', 'r10', 'r2'])
    log(40, `${robot}.planner_server`, `No plan for ${robot}`);
  expect(warnings()).toEqual(['planner_server: No plan for r1']);
});

test('warnings from before a goal, and from well after it, are not its own', async () => {
  const { clock, goal, log, warnings } = duringGoal();
  log(30, 'amcl', 'Earlier', ROBOT_NOW_SEC - 3);
  goal.set({ state: 'aborted' } as NavGoal);
  log(30, 'planner_server', 'No plan');
  await clock.advance(3000);
  log(30, 'camera', 'Later', ROBOT_NOW_SEC + 3);
  expect(warnings()).toEqual(['planner_server: No plan']);
});
