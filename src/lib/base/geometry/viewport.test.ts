import fc from 'fast-check';
import { expect, test } from 'vitest';

import { distanceM } from './pose';
import { drag, fitTo, toScreen, toWorld, transformBetween, ZOOM_RANGE } from './viewport';

const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const anyPoint = (reach: number) =>
  fc.record({ x: between(-reach, reach), y: between(-reach, reach) });
const anyViewport = fc.record({
  width: fc.constant(844),
  height: fc.constant(390),
  centre: anyPoint(1e5),
  pointsPerM: between(ZOOM_RANGE.leastPointsPerM, ZOOM_RANGE.mostPointsPerM),
});
const SEEDED = { seed: 8, numRuns: 2000 };

test('screen → world → screen and world → screen → world both round-trip', () => {
  fc.assert(
    fc.property(anyViewport, anyPoint(2000), (view, point) => {
      expect(distanceM(toScreen(view, toWorld(view, point)), point)).toBeLessThan(1e-6);
      expect(distanceM(toWorld(view, toScreen(view, point)), point)).toBeLessThan(1e-6);
    }),
    SEEDED,
  );
});

test("at one point a cell it is the spec's formula", () => {
  const [origin, resolution, width, height] = [{ x: -10, y: 4 }, 0.05, 200, 100];
  const view = { width, height, centre: { x: -5, y: 6.5 }, pointsPerM: 1 / resolution };
  expect(toScreen(view, { x: -9, y: 5.5 })).toEqual({
    x: (-9 - origin.x) / resolution,
    y: height - (5.5 - origin.y) / resolution,
  });
});

test('the place under the fingers stays under them, also at the ends of the zoom', () => {
  fc.assert(
    fc.property(
      anyViewport,
      anyPoint(900),
      anyPoint(900),
      between(0.01, 100),
      (view, from, to, factor) => {
        const moved = drag(view, from, to, factor);
        expect(distanceM(toScreen(moved, toWorld(view, from)), to)).toBeLessThan(1e-6);
        expect(moved.pointsPerM).toBeGreaterThanOrEqual(ZOOM_RANGE.leastPointsPerM);
        expect(moved.pointsPerM).toBeLessThanOrEqual(ZOOM_RANGE.mostPointsPerM);
      },
    ),
    SEEDED,
  );
});

test('a fitted view shows every point clear of the insets', () => {
  const insets = { top: 56, right: 92, bottom: 0, left: 10 };
  fc.assert(
    fc.property(fc.array(anyPoint(2000), { minLength: 1 }), (points) => {
      const view = fitTo({ width: 844, height: 390 }, insets, points);
      return points
        .map((point) => toScreen(view, point))
        .every(({ x, y }) => x > 9.99 && x < 752.01 && y > 55.99 && y < 390.01);
    }),
    SEEDED,
  );
});

test('a drawing for one viewport, transformed, lies where the other would draw it', () => {
  fc.assert(
    fc.property(anyViewport, anyViewport, anyPoint(1e5), (from, to, point) => {
      const { translateX, translateY, scale } = transformBetween(from, to);
      const drawn = toScreen(from, point);
      const shown = {
        x: 422 + (drawn.x - 422) * scale + translateX,
        y: 195 + (drawn.y - 195) * scale + translateY,
      };
      return distanceM(shown, toScreen(to, point)) < 1e-4;
    }),
    SEEDED,
  );
});
