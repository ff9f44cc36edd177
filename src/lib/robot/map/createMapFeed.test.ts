import { expect, test } from 'vitest';

import { aPose, aProfile } from '@test/support/builders';
import { aGrid, gridMessage } from '@test/support/grids';
import { ManualClock } from '@test/support/manualClock';

import { createMapFeed } from './createMapFeed';
import { FakeRobotLink } from '../../link/fakeRobotLink';
import type { Grid } from '../../map/grid';

function feedRig() {
  const clock = new ManualClock();
  const link = new FakeRobotLink(clock);
  const closer = new AbortController();
  const profile = aProfile({ namespace: '/robot1' });
  const feed = createMapFeed(
    { profile, link, clock, closed: closer.signal },
    { publishersOf: async () => null },
  );
  const shown: (number | undefined)[] = [];
  feed.grid.subscribe((grid) => shown.push(grid?.cells[0]));
  const publish = (grid: Grid) =>
    link.emitMessage('/robot1/map', { ...gridMessage(grid), data: grid.cells });
  return { clock, link, closer, feed, shown, publish };
}

test('a grid keeps its resolution as it was written, and its origin', () => {
  const { feed, publish } = feedRig();
  publish(aGrid(3, 2, () => 0, { resolution: 0.0504, origin: aPose(25.9, 48.5, 3.14) }));
  expect(feed.grid.getState()).toMatchObject({
    resolution: 0.0504,
    origin: { x: 25.9, y: 48.5, theta: expect.closeTo(3.14), frame: 'map' },
  });
});

test('it changes twice a second at most, ends on the newest, and skips repeats', async () => {
  const { clock, shown, publish } = feedRig();
  for (const value of [1, 2, 3, 4, 5, 6, 7, 8, 8, 8, 8, 8, 8, 8, 8, 8, 8, 8]) {
    publish(aGrid(2, 2, () => value));
    await clock.advance(100);
  }
  expect(shown).toEqual([1, 5, 8]);
});

test('a bad message keeps the last grid and says why, until a good one comes', () => {
  const { link, feed, shown, publish } = feedRig();
  publish(aGrid(2, 2));
  publish(aGrid(2, 2, () => 5, { resolution: 0 }));
  expect(feed.fault.getState()).toContain('resolution');
  link.emit('fault:/robot1/map', 'Too big');
  expect(feed.fault.getState()).toBe('Too big');
  publish(aGrid(2, 2));
  expect([feed.fault.getState(), shown]).toEqual([null, [0]]);
});

test('after a lost link the grid stays, unconfirmed until the robot sends it again', async () => {
  const { link, feed, shown, publish, clock } = feedRig();
  publish(aGrid(2, 2));
  link.setStatus('connecting');
  link.setStatus('connected');
  await clock.advance(1000);
  expect(feed.isConfirmed.getState()).toBe(false);
  publish(aGrid(2, 2));
  expect([feed.isConfirmed.getState(), shown]).toEqual([true, [0]]);
});

test('closing leaves no subscription or timer', () => {
  const { clock, link, closer, publish } = feedRig();
  publish(aGrid(2, 2));
  closer.abort();
  expect([link.subscriptions, clock.pendingTimers]).toEqual([[], 0]);
});
