/* A dial unwrapped about its hub, where a needle is a line that stands out from both its sides. */
import { wrapAngle } from '../../base/geometry/pose';
import type { Sliced } from '../../base/time/slices';
import type { Grey } from '../subject/grey';
import { sampleLine, type Warp } from '../subject/warp';

export const RAY_COUNT = 300;
const RAY_RAD = (2 * Math.PI) / RAY_COUNT;

/** A needle stands above the face, so from aside its line misses the hub. In radii of the scale. */
const MISSES = [0, -0.025, 0.025, -0.05, 0.05, -0.08, 0.08, -0.11, 0.11];
/** What a line's score loses for each radius that it misses the hub by. */
const MISS_COST = 0.6;

/** A dial in a picture in which its needle is bright. */
export interface View {
  ink: Grey;
  /** From the dial's plane to the picture. */
  plane: Warp;
}

/** In the dial's plane. It passes the hub at `miss`, which is positive on its clockwise side. */
export interface Line {
  angleRad: number;
  miss: number;
}

/** Evenly spaced circles about the hub. */
export interface Rings {
  first: number;
  step: number;
  count: number;
}

export const radiiOf = ({ first, step, count }: Rings): number[] =>
  Array.from({ length: count }, (_, ring) => first + ring * step);

/** Ray after ray, each with a value for every ring. */
export function* unwrap({ ink, plane }: View, { first, step, count }: Rings): Sliced<Uint8Array> {
  const rays = new Uint8Array(RAY_COUNT * count);
  for (let ray = 0; ray < RAY_COUNT; ray++) {
    const [x, y] = [Math.cos(ray * RAY_RAD), Math.sin(ray * RAY_RAD)];
    const into = rays.subarray(ray * count, (ray + 1) * count);
    sampleLine(ink, plane, { x: x * first, y: y * first }, { x: x * step, y: y * step }, into);
    if (ray % 100 === 99) yield;
  }
  return rays;
}

export const raysAside = (clearance: number, radius: number): number =>
  Math.ceil(Math.atan(clearance / radius) / RAY_RAD);

/** How much brighter each spot is than both of those that lie its ring's `clearance` to its sides. */
export function ridgesOf(
  rays: Uint8Array,
  rings: Rings,
  clearances: readonly number[],
): Uint8Array {
  const size = rays.length;
  const ridges = new Uint8Array(size);
  radiiOf(rings).forEach((radius, ring) => {
    const aside = rings.count * raysAside(clearances[ring]!, radius);
    for (let at = ring; at < size; at += rings.count) {
      const one = rays[(at + aside) % size]!;
      const other = rays[(at + size - aside) % size]!;
      const ridge = rays[at]! - (one > other ? one : other);
      if (ridge > 0) ridges[at] = ridge;
    }
  });
  return ridges;
}

export interface ScoredLine extends Line {
  score: number;
}

/**
 * For each ray, the best line that crosses it on the middle ring. The score is the line's sum of
 * `votes` over its sum of `weights`, or over `leastWeight` if that is more.
 */
export function* scoreLines(
  { votes, weights }: Record<'votes' | 'weights', Uint8Array>,
  rings: Rings,
  leastWeight: number,
  mostMiss = Infinity,
): Sliced<ScoredLine[]> {
  const radii = radiiOf(rings);
  const [count, size, middle] = [rings.count, votes.length, radii[rings.count >> 1]!];
  const lines: ScoredLine[] = [];
  for (const miss of MISSES.filter((each) => Math.abs(each) <= mostMiss)) {
    const turn = Math.asin(miss / middle);
    const starts = radii.map(
      (radius, ring) =>
        size + ring + count * Math.round((Math.asin(miss / radius) - turn) / RAY_RAD),
    );
    const worth = 1 - MISS_COST * Math.abs(miss);
    for (let ray = 0; ray < RAY_COUNT; ray++) {
      let sum = 0;
      let weight = 0;
      for (let ring = 0, shift = ray * count; ring < count; ring++) {
        const at = (starts[ring]! + shift) % size;
        sum += votes[at]!;
        weight += weights[at]!;
      }
      const score = (worth * sum) / (weight > leastWeight ? weight : leastWeight);
      if (score > (lines[ray]?.score ?? -1))
        lines[ray] = { angleRad: ray * RAY_RAD - turn, miss, score };
    }
    yield;
  }
  return lines;
}

export const angleBetween = (one: number, other: number): number =>
  Math.abs(wrapAngle(one - other));
