import { describe, expect, test } from 'vitest';

import { aPose } from '@test/support/builders';
import { aGrid } from '@test/support/grids';

import { createMapTouches, type PoseDraft } from './mapTouches';
import { createMapView } from './mapView';
import type { Point } from '../../base/geometry/pose';
import { toScreen, toWorld } from '../../base/geometry/viewport';

const isInRoom = (x: number, y: number) => x >= 200 && x <= 400 && y >= 200 && y <= 300;
const room = (x: number, y: number) =>
  isInRoom(x, y) ? (x % 100 === 0 || y % 100 === 0 ? 100 : 0) : -1;
/** Known from 10 to 20 m across and from 10 to 15 m up. */
const GRID = aGrid(600, 600, room);
const near = ({ x, y }: Point) => ({ x: expect.closeTo(x, 3), y: expect.closeTo(y, 3) });

function openView() {
  const view = createMapView();
  view.update({ size: { width: 800, height: 400 }, grid: GRID });
  return { view, now: () => view.viewport.getState()! };
}

describe('the view', () => {
  test('opens on the known area, also when the grid comes after the robot', () => {
    const { now } = openView();
    expect(now().centre).toEqual(near({ x: 15.025, y: 12.525 }));
    expect(now().pointsPerM).toBeGreaterThan(70);
    const late = createMapView();
    late.update({ size: { width: 800, height: 400 }, robot: { x: 12, y: 12 } });
    late.update({ grid: GRID });
    expect(late.viewport.getState()).toEqual(now());
  });

  test('zooms out, by button or pinch, only until the map is small', () => {
    const { view, now } = openView();
    const fitted = now().pointsPerM;
    for (let count = 0; count < 20; count++) view.zoom(0.5);
    view.move({ x: 9, y: 9 }, { x: 9, y: 9 }, 0.01);
    expect(now().pointsPerM).toBeCloseTo(fitted * 0.4);
  });

  test('takes in a robot that is first seen outside it', () => {
    const { view, now } = openView();
    view.update({ robot: { x: 0, y: 12 } });
    expect(toScreen(now(), { x: 0, y: 12 }).x).toBeGreaterThan(0);
    expect(toScreen(now(), { x: 20, y: 12 }).x).toBeLessThan(815);
  });

  test('without a map, the robot is in the middle, clear of the notices', () => {
    const view = createMapView();
    view.update({ size: { width: 800, height: 400 } });
    view.update({ robot: { x: 1, y: 3 } });
    expect(view.viewport.getState()!.centre).toEqual(near({ x: 1, y: 3 }));
  });

  test('without a map, opens on the robot wherever it turns up, and is nudged by its driving', () => {
    const view = createMapView();
    const now = () => view.viewport.getState()!;
    view.update({ size: { width: 800, height: 400 } });
    view.update({ robot: { x: 70, y: 90 } });
    const opened = now();
    expect(opened.centre).toEqual(near({ x: 70, y: 90 }));
    for (let y = 90; y <= 100; y += 0.125) view.update({ robot: { x: 70, y } });
    expect(toScreen(now(), { x: 70, y: 100 })).toEqual(near({ x: 400, y: 16 }));
    expect(now().pointsPerM).toBe(opened.pointsPerM);
  });

  test('stays put while the robot drives within it and the map grows', () => {
    const { view, now } = openView();
    const opened = now();
    view.update({ robot: { x: 12, y: 12 } });
    view.update({ robot: { x: 18, y: 14 } });
    view.update({
      grid: aGrid(900, 700, (x, y) => Math.max(0, room(x - 100, y - 20)), {
        origin: aPose(-5, -1),
      }),
    });
    expect(now()).toBe(opened);
  });

  test('opens afresh on another map, unless the user has moved it', () => {
    const other = aGrid(100, 100);
    const [untouched, moved] = [openView(), openView()];
    moved.view.zoom(2);
    for (const { view } of [untouched, moved]) view.update({ grid: other });
    expect(untouched.now().centre).toEqual(near({ x: 2.5, y: 2.5 }));
    expect(moved.now().centre).toEqual(near({ x: 15.025, y: 12.525 }));
  });

  test('follows the robot after Recenter, through a zoom, until the user pans', () => {
    const { view, now } = openView();
    view.update({ robot: { x: 11, y: 11 } });
    view.recenter();
    view.zoom(2);
    view.update({ robot: { x: 12, y: 13 } });
    expect(now().centre).toEqual(near({ x: 12, y: 13 }));
    view.move({ x: 0, y: 0 }, { x: 30, y: 0 }, 1);
    const panned = now();
    view.update({ robot: { x: 99, y: 99 } });
    expect(now()).toBe(panned);
  });

  test('fits given points instead of the map', () => {
    const { view, now } = openView();
    view.update({ fitPoints: [aPose(0, 0), aPose(4, 40)] });
    expect(now().centre).toEqual(near({ x: 2, y: 20 }));
  });
});

describe('touches', () => {
  function touchRig(isArmed: boolean) {
    const { view, now } = openView();
    const poses: PoseDraft[] = [];
    const presses: Point[] = [];
    const touches = createMapTouches(view);
    touches.listen({
      onPose: isArmed ? (pose) => poses.push(pose) : undefined,
      onPress: (point) => presses.push(point),
    });
    return { view, now, opened: now(), touches, poses, presses };
  }

  test('a pose lies where the finger went down and heads where it was dragged', () => {
    const { view, now, touches, poses } = touchRig(true);
    view.update({ robot: { x: 12, y: 12 } });
    view.recenter();
    const pressed = now();
    touches.down(0, { x: 300, y: 200 });
    view.update({ robot: { x: 14, y: 12 } });
    touches.move([{ id: 0, x: 300, y: 120 }]);
    touches.up(0);
    expect(poses).toMatchObject([
      { at: toWorld(pressed, { x: 300, y: 200 }), heading: expect.closeTo(Math.PI / 2) },
    ]);
  });

  test('a shaky press gives no heading', () => {
    const { touches, poses } = touchRig(true);
    touches.down(0, { x: 300, y: 200 });
    touches.move([{ id: 0, x: 303, y: 204 }]);
    touches.up(0);
    expect(poses).toMatchObject([{ heading: null }]);
  });

  test('a second finger, or a cancelled touch, places nothing', () => {
    const { touches, poses } = touchRig(true);
    touches.down(0, { x: 300, y: 200 });
    touches.down(1, { x: 400, y: 200 });
    expect(touches.draft.getState()).toBeNull();
    touches.up(1);
    touches.up(0);
    touches.down(0, { x: 300, y: 200 });
    touches.cancel();
    touches.up(0);
    expect(poses).toEqual([]);
  });

  test('a pan keeps the place under the finger, and a pinch to twice the spread doubles', () => {
    const { now, opened, touches, presses } = touchRig(false);
    const held = toWorld(opened, { x: 300, y: 200 });
    touches.down(0, { x: 300, y: 200 });
    touches.move([{ id: 0, x: 304, y: 200 }]);
    touches.move([{ id: 0, x: 350, y: 220 }]);
    touches.down(1, { x: 450, y: 220 });
    touches.move([{ id: 1, x: 550, y: 220 }]);
    touches.up(1);
    touches.up(0);
    expect(now().pointsPerM).toBeCloseTo(opened.pointsPerM * 2);
    expect(toScreen(now(), held)).toEqual(near({ x: 350, y: 220 }));
    expect(presses).toEqual([]);
  });

  test('an unarmed press is reported and moves nothing', () => {
    const { now, opened, touches, presses } = touchRig(false);
    touches.down(3, { x: 300, y: 200 });
    touches.up(3);
    expect([presses, now()]).toEqual([[toWorld(opened, { x: 300, y: 200 })], opened]);
  });
});
