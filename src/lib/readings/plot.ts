/* Where readings and their limits lie in a chart, for the screen and for the report. */
import type { Size } from '../base/geometry/viewport';
import {
  alertFor,
  changeBetween,
  changeWords,
  quantityWords,
  type Reading,
  RECENT_COUNT,
} from '../model/reading';
import type { Scale } from '../model/scale';

export interface Plot {
  /** Evenly spaced, so that two readings taken minutes apart can still be told apart. */
  points: { x: number; y: number; isFlagged: boolean }[];
  /** For an SVG polyline. */
  line: string;
  limits: { value: number; y: number }[];
  /** Between the limits, or from one to the edge. Null without any. */
  band: { y: number; height: number } | null;
  /** The least and the most that it shows. */
  ends: { value: number; y: number }[];
}

/**
 * Plots the last `count` readings, each flagged by its own limits. Those before them still decide
 * what is unusual. The limits that are drawn are those of `scale`.
 */
export function plotReadings(
  readings: readonly Reading<number>[],
  scale: Scale,
  { width, height, inset }: Size & { inset: number },
  count = readings.length,
): Plot {
  const values = readings.map(({ value }) => value);
  const first = Math.max(0, values.length - count);
  const shown = values.slice(first);
  const limits = [scale.low, scale.high].filter((limit) => limit !== null);
  const all = [...shown, ...limits];
  const least = all.reduce((a, b) => Math.min(a, b), Infinity);
  const most = all.reduce((a, b) => Math.max(a, b), -Infinity);
  const along = (share: number, length: number): number =>
    Math.round((inset + (Number.isNaN(share) ? 0.5 : share) * (length - 2 * inset)) * 10) / 10;
  const yOf = (value: number): number => along((most - value) / (most - least), height);
  const level = (value: number): Plot['limits'][number] => ({ value, y: yOf(value) });

  const points = shown.map((value, index) => {
    const at = first + index;
    const recent = values.slice(Math.max(0, at - RECENT_COUNT), at);
    const isFlagged = alertFor(value, recent, readings[at]!) !== null;
    return { x: along(index / (shown.length - 1), width), y: yOf(value), isFlagged };
  });
  const top = scale.high === null ? 0 : yOf(scale.high);
  const bottom = scale.low === null ? height : yOf(scale.low);
  return {
    points,
    line: points.map(({ x, y }) => `${x},${y}`).join(' '),
    limits: [...new Set(limits)].map(level),
    band: limits.length > 0 ? { y: top, height: bottom - top } : null,
    ends: all.length > 0 ? [...new Set([least, most])].map(level) : [],
  };
}

/** "+1.8 bar over 6 readings". */
export function driftWords(readings: readonly Reading<number>[], unit: string): string {
  const [first, last] = [readings[0], readings.at(-1)];
  if (!first || !last || first === last) return 'One reading so far';
  const change = changeWords(changeBetween(first.value, last.value));
  return `${quantityWords(change, unit)} over ${readings.length} readings`;
}
