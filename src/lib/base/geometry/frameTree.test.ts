import { expect, test } from 'vitest';

import { FrameTree } from './frameTree';
import { IDENTITY } from './transform';

function treeRig() {
  const time = { nowMs: 0 };
  const tree = new FrameTree(() => time.nowMs);
  const add = (parent: string, child: string, x: number, stampMs: number | null = null) =>
    tree.add({ parent, child, transform: { ...IDENTITY, x }, stampMs }, 'moving');
  const xOf = (within: string, frame: string, stampMs?: number) => {
    const lookup = tree.lookup(within, frame, stampMs);
    return lookup.kind === 'found' ? lookup.transform.x : lookup;
  };
  return { time, tree, add, xOf };
}

test('frames are joined through their nearest common ancestor', () => {
  const { add, xOf } = treeRig();
  add('earth', 'map', 100);
  add('map', 'odom', 1);
  add('odom', 'base', 2);
  add('map', 'dock', 10);
  expect([xOf('map', 'base'), xOf('dock', 'base'), xOf('base', 'map')]).toEqual([3, -7, -3]);
});

test('a child has the parent that it was last given', () => {
  const { add, xOf } = treeRig();
  add('map', 'base', 1);
  add('odom', 'base', 2);
  expect(xOf('map', 'base')).toEqual({ kind: 'missing', parent: 'map', child: 'odom' });
});

test('a cycle ends the search', () => {
  const { add, xOf } = treeRig();
  add('odom', 'base', 1);
  add('base', 'odom', -1);
  expect(xOf('map', 'base')).toMatchObject({ kind: 'missing' });
  expect(xOf('odom', 'base')).toBe(1);
});

test('a moving link grows stale by its arrival, and only matters on the path', () => {
  const { time, tree, add, xOf } = treeRig();
  add('map', 'odom', 1);
  tree.add({ parent: 'base', child: 'laser', transform: IDENTITY, stampMs: 1 }, 'fixed');
  time.nowMs = 3001;
  add('odom', 'base', 2);
  expect(xOf('map', 'laser')).toEqual({ kind: 'stale', parent: 'map', child: 'odom' });
  expect(xOf('odom', 'laser')).toBe(2);
});

test('a stamp between samples is interpolated, and any other gives the latest', () => {
  const { add, xOf } = treeRig();
  for (const step of [0, 1, 2]) add('odom', 'base', step, 5000 + step * 100);
  expect([5025, 5150, 9000, 10].map((ms) => xOf('odom', 'base', ms))).toEqual([0.25, 1.5, 2, 2]);
});

test('samples from before a clock reset are not used', () => {
  const { add, xOf } = treeRig();
  add('odom', 'base', 7, 500);
  add('odom', 'base', 8, 600);
  add('odom', 'base', 0, 550);
  expect([xOf('odom', 'base'), xOf('odom', 'base', 520)]).toEqual([0, 0]);
});

test('a flood of frames neither evicts the robot nor locks out later ones', () => {
  const { time, add, xOf } = treeRig();
  add('map', 'base', 1);
  for (let tag = 0; tag < 2100; tag++) add('camera', `tag${tag}`, tag);
  expect(xOf('map', 'base')).toBe(1);
  expect(xOf('camera', 'tag2099')).toMatchObject({ kind: 'missing' });
  time.nowMs = 4000;
  add('map', 'odom', 5);
  expect(xOf('map', 'odom')).toBe(5);
});
