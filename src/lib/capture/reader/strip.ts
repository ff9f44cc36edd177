/* A narrow picture along a line through the dial, in which a needle stands upright. */
import type { Line, View } from './rays';
import { meanOf, quantile } from '../subject/numbers';
import { boxWarp, compose, turnWarp, warped } from '../subject/warp';

/** In radii of the scale. Rows count from the hub towards the tip, and columns from the line. */
export const ROW = 0.04;
export const COLUMN = 0.014;
const LAST_ROW = 48;
const LAST_COLUMN = 17;
const WIDTH = 2 * LAST_COLUMN + 1;
const HEIGHT = 2 * LAST_ROW + 1;
/** How many columns a needle may lie beside the line that it is looked for on. */
const SLACK = 2;
export const MOST_CLEARANCE = LAST_COLUMN - SLACK;

export type Strip = Uint8Array;

export const indexOf = (row: number, column: number): number =>
  (row + LAST_ROW) * WIDTH + column + LAST_COLUMN;

export function stripAlong({ ink, plane }: View, { angleRad, miss }: Line): Strip {
  const [across, along] = [(WIDTH * COLUMN) / 2, (HEIGHT * ROW) / 2];
  const upright = compose(boxWarp({ x: 0, y: miss }, along, across), [0, 1, 0, 1, 0, 0, 0, 0, 1]);
  return warped([ink], compose(compose(plane, turnWarp(angleRad)), upright), WIDTH, HEIGHT).values;
}

/** A row of a strip, and how many columns to each side the needle is sure to have ended. */
export interface Section {
  row: number;
  clearance: number;
}

/** How much brighter the row is near the line than at both its sides. */
export function contrastAt(strip: Strip, { row, clearance }: Section): number {
  const middle = indexOf(row, 0);
  let most = 0;
  for (let at = middle - 1; at <= middle + 1; at++)
    most = Math.max(most, strip[at]! - Math.max(strip[at - clearance]!, strip[at + clearance]!));
  return most;
}

/** The column of the middle of what is bright, and how bright that is. */
function middleOf(strip: Strip, { row, clearance }: Section): { column: number; height: number } {
  const reach = clearance + SLACK;
  const values = rowOf(strip, row, reach);
  const [left, right] = [values.subarray(0, reach), values.subarray(reach + 1)];
  const ground = Math.max(Math.min(...left), Math.min(...right));
  const height = Math.max(...values.subarray(reach - SLACK, reach + SLACK + 1)) - ground;
  // Only the upper half counts, which leaves out the needle's shadow.
  let [sum, moment] = [0, 0];
  for (let at = 0; at < values.length; at++) {
    const share = Math.max(0, Math.min(values[at]! - ground, height) - height / 2);
    sum += share;
    moment += share * (at - reach);
  }
  return { column: moment / sum || 0, height: Math.max(0, height) };
}

/**
 * The line through the needle's middle. Rows where print pulls that aside lose their say.
 * Where the needle is known to pass through the hub, that counts as `hubRows` rows.
 */
export function refine(view: View, line: Line, sections: readonly Section[], hubRows = 0): Line {
  const strip = stripAlong(view, line);
  const middles = sections.map((section) => ({ ...section, ...middleOf(strip, section) }));
  const usual = quantile(
    middles.map(({ height }) => height),
    0.5,
  );
  // A row that is bolder than the needle has print in it.
  const trustOf = (height: number): number => Math.min(height / usual, (usual / height) ** 4) || 0;
  const hub = { row: 0, clearance: 0, column: -line.miss / COLUMN, height: usual };
  middles.push(...Array.from({ length: hubRows }, () => hub));
  let [offset, slope] = [0, 0];
  for (const tolerance of [3, 1.5, 0.8, 0.6]) {
    const weights = middles.map(
      ({ row, column, height }) =>
        trustOf(height) / (1 + ((column - offset - slope * row) / tolerance) ** 2) ** 2,
    );
    const mean = (of: (middle: (typeof middles)[number]) => number): number =>
      meanOf(middles.map((middle, at) => weights[at]! * of(middle))) / meanOf(weights) || 0;
    const [midRow, midColumn] = [mean(({ row }) => row), mean(({ column }) => column)];
    slope =
      mean(({ row, column }) => (row - midRow) * column) / mean(({ row }) => (row - midRow) ** 2) ||
      0;
    offset = midColumn - slope * midRow;
  }
  return {
    angleRad: line.angleRad + Math.atan((slope * COLUMN) / ROW),
    miss: line.miss + offset * COLUMN,
  };
}

/** Each row as it stands out from its ground. */
export function outlineOf(strip: Strip, sections: readonly Section[]): number[][] {
  return sections.map(({ row, clearance }) => {
    const [first, last] = [indexOf(row, -clearance), indexOf(row, clearance)];
    const ground = Math.max(strip[first]!, strip[last]!);
    const heights: number[] = [];
    for (let at = first; at <= last; at++)
      heights.push(strip[at]! > ground ? strip[at]! - ground : 0);
    return heights;
  });
}

export const rowOf = (strip: Strip, row: number, reach = LAST_COLUMN): Uint8Array =>
  strip.subarray(indexOf(row, -reach), indexOf(row, reach) + 1);
