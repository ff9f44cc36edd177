import { expect, test } from 'vitest';

import { ManualClock } from '@test/support/manualClock';

import { createStickHold } from './stickHold';

function heldStick(speedShare = 1, isStrafing = false) {
  const clock = new ManualClock();
  const reports: (number[] | 'released')[] = [];
  const grabStick = () => ({
    report: (...parts: number[]) => void reports.push(parts),
    release: () => void reports.push('released'),
  });
  const hold = createStickHold({ grabStick }, clock, () => ({ speedShare, isStrafing }));
  hold.begin();
  return { clock, reports, hold };
}

test.each([
  ['up is forward', 0, -1, [1, 0]],
  ['past full travel is still full', 0, 3, [-1, 0]],
  ['right turns clockwise', 1, 0, [0, -1]],
  ['the dead zone is nothing', 0.15, -0.15, [0, 0]],
  ['the centre is nothing', 0, 0, [0, 0]],
])('%s', (_name, right, down, expected) => {
  const { hold, reports } = heldStick();
  hold.move(right, down);
  expect(reports).toEqual([expected]);
});

test('Slow scales the deflection', () => {
  const { hold, reports } = heldStick(0.4);
  hold.move(0, -1);
  expect(reports).toEqual([[0.4, 0]]);
});

test('a resting thumb goes on reporting, and a move after release is ignored', async () => {
  const { hold, reports, clock } = heldStick();
  hold.move(0, -1);
  await clock.advance(1000);
  hold.end();
  hold.move(0, -1);
  expect(reports).toEqual([...Array(11).fill([1, 0]), 'released']);
  expect(clock.pendingTimers).toBe(0);
});

test('while strafing, right slides to the right, and turns nothing', () => {
  const { hold, reports } = heldStick(0.4, true);
  hold.move(1, 0);
  expect(reports).toEqual([[0, 0, -0.4]]);
});
