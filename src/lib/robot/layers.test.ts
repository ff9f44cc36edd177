import { expect, test } from 'vitest';

import { aProfile } from '@test/support/builders';
import { ManualClock } from '@test/support/manualClock';

import { createLayers } from './layers';
import type { FramedLocalization } from './localization/localization';
import { IDENTITY } from '../base/geometry/transform';
import { FakeRobotLink } from '../link/fakeRobotLink';

const ROBOT_NOW_SEC = 5000;
const info = { resolution: 0.05, width: 1, height: 1, origin: { position: {}, orientation: {} } };

function connected(namespace = '') {
  const clock = new ManualClock();
  const link = new FakeRobotLink(clock);
  const frames = { onMap: () => IDENTITY };
  const localization = { latestStampMs: () => ROBOT_NOW_SEC * 1000, frames };
  const layers = createLayers(
    { profile: aProfile({ namespace }), link, clock, closed: new AbortController().signal },
    {
      localization: localization as unknown as FramedLocalization,
      discovery: { publishersOf: async () => null },
    },
  );
  return { clock, link, layers };
}

test('a layer is asked for once, paced, and only while it is watched', () => {
  const { link, layers } = connected('/r1');
  expect(link.subscriptions).toEqual([]);
  const watchAll = () => Object.values(layers).map((layer) => layer.watch());
  const [first, second] = [watchAll(), watchAll()];
  first.forEach((stop) => stop());
  expect(link.subscriptions.map(({ topic, throttleMs }) => [topic, throttleMs])).toEqual([
    ['/r1/local_costmap/costmap', 900],
    ['/r1/global_costmap/costmap', 10_000],
    ['/r1/keepout_filter_mask', 10_000],
    ['/r1/particle_cloud', 1000],
  ]);
  second.forEach((stop) => stop());
  expect(link.subscriptions).toEqual([]);
});

test.each([
  [ROBOT_NOW_SEC - 600, 600_000],
  [ROBOT_NOW_SEC + 1, 0],
  [0, null],
])('N15: a costmap stamped %i is dated', (sec, ageMs) => {
  const { clock, link, layers } = connected();
  layers.localCostmap.watch();
  const header = { stamp: { sec }, frame_id: 'odom' };
  link.emitMessage('/local_costmap/costmap', { header, info, data: [100] });
  expect(layers.localCostmap.value.getState()?.drawnAt).toBe(
    ageMs === null ? null : clock.now() - ageMs,
  );
});

test('a large particle cloud is thinned evenly', () => {
  const { link, layers } = connected();
  layers.particles.watch();
  const particles = Array.from({ length: 2000 }, (_, x) => ({
    pose: { position: { x, y: 1 }, orientation: { w: 1 } },
  }));
  link.emitMessage('/particle_cloud', { header: { frame_id: 'map' }, particles });
  const points = layers.particles.value.getState();
  expect(points).toHaveLength(500);
  expect(points?.at(-1)).toEqual({ x: 1996, y: 1 });
});

test.each([
  ['map', true],
  ['odom', false],
])('a mask in the frame %s is drawn: %s', (frame_id, isDrawn) => {
  const { link, layers } = connected();
  layers.keepOut.watch();
  link.emitMessage('/keepout_filter_mask', { header: { frame_id }, info, data: Int8Array.of(100) });
  expect(layers.keepOut.value.getState() !== null).toBe(isDrawn);
});
