import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  blend,
  compose,
  floorProjection,
  IDENTITY,
  invert,
  poseOfTransform,
  type Transform,
  transformOfPose,
} from './transform';

type Vector = [number, number, number];

const number = (limit: number) => fc.double({ min: -limit, max: limit, noNaN: true });
const placement = fc.record({
  shift: fc.tuple(number(50), number(50), number(50)),
  angles: fc.tuple(number(3.2), number(3.2), number(3.2)),
});

/** As a URDF gives it: roll, then pitch, then yaw, about fixed axes. */
function transformOf({ shift: [x, y, z], angles }: { shift: Vector; angles: Vector }): Transform {
  const [sr, sp, sy] = angles.map((angle) => Math.sin(angle / 2)) as Vector;
  const [cr, cp, cy] = angles.map((angle) => Math.cos(angle / 2)) as Vector;
  const rotation = {
    x: sr * cp * cy - cr * sp * sy,
    y: cr * sp * cy + sr * cp * sy,
    z: cr * cp * sy - sr * sp * cy,
    w: cr * cp * cy + sr * sp * sy,
  };
  return { x, y, z, rotation };
}

/** The same move by plane rotations, with no quaternion. */
function move({ shift, angles }: { shift: Vector; angles: Vector }, [x, y, z]: Vector): Vector {
  const turn = (a: number, b: number, by: number) =>
    [a * Math.cos(by) - b * Math.sin(by), a * Math.sin(by) + b * Math.cos(by)] as const;
  [y, z] = turn(y, z, angles[0]);
  [z, x] = turn(z, x, angles[1]);
  [x, y] = turn(x, y, angles[2]);
  return [x + shift[0], y + shift[1], z + shift[2]];
}

test('two transforms in 3D place a point where plane rotations do', () => {
  fc.assert(
    fc.property(placement, placement, number(10), number(10), (outer, inner, x, y) => {
      const point = floorProjection(compose(transformOf(outer), transformOf(inner)))(x, y);
      const [wantedX, wantedY] = move(outer, move(inner, [x, y, 0]));
      expect(Math.hypot(point.x - wantedX, point.y - wantedY)).toBeLessThan(1e-9);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a transform and its inverse cancel', () => {
  fc.assert(
    fc.property(placement, (given) => {
      const { x, y, z, rotation } = compose(invert(transformOf(given)), transformOf(given));
      expect(Math.hypot(x, y, z, rotation.x, rotation.y, rotation.z)).toBeLessThan(1e-9);
    }),
    { seed: 2, numRuns: 500 },
  );
});

test('a blend takes the short way across the half turn', () => {
  const facing = (theta: number, x: number) => transformOfPose({ x, y: 0, theta, frame: 'map' });
  const halfway = poseOfTransform(blend(facing(3.1, 0), facing(-3.1, 2), 0.5), 'map');
  expect(Math.abs(halfway.theta)).toBeCloseTo(Math.PI);
  expect(halfway.x).toBe(1);
  expect(blend(IDENTITY, IDENTITY, 0.3)).toEqual(IDENTITY);
});
