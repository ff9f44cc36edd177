import { expect, test } from 'vitest';

import { ManualClock } from '@test/support/manualClock';

import { FakeRobotLink } from './fakeRobotLink';

test.each([
  ['success', 'answered', ['succeeded']],
  ['failure', 'refused', ['aborted']],
  ['silence', 'unanswered', []],
] as const)('a script of %s serves calls and goals', async (script, replyKind, endKinds) => {
  const clock = new ManualClock();
  const link = new FakeRobotLink(clock);
  const ends: string[] = [];
  link.scripts.set('/work', script);
  link.sendGoal(
    { action: '/work', type: '', args: {} },
    { onFeedback: () => undefined, onEnd: ({ kind }) => ends.push(kind) },
  );
  const reply = link.callService({ service: '/work', args: {}, timeoutSec: 1 });
  expect((await clock.advanceThrough(reply)).kind).toBe(replyKind);
  expect(ends).toEqual(endKinds);
});

test('it has a 100 by 100 grid and a JPEG frame to give', () => {
  const link = new FakeRobotLink(new ManualClock());
  const heard: { data: { length: number } }[] = [];
  link.on('message:/any', (message) => heard.push(message as (typeof heard)[number]));
  link.emitGrid('/any');
  link.emitJpeg('/any');
  expect(heard[0]!.data).toHaveLength(10_000);
  expect(heard[1]!.data).toMatch(/^\/9j\//);
});
