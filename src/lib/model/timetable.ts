/*
 * Where an armed schedule stands. It counts in wall-clock times, so that each starts once whatever
 * the zone or the clock does, and their instants are worked out again as they near.
 */
import { z } from 'zod';

import { type Schedule, startAfter, startOnceArmed } from './schedule';
import { instantOf, MINUTE_MS, type TimeZone, type WallTime } from '../base/time/timeZone';

/** A clock that goes back by more than this was wrong before, and what it passed is still to come. */
const SETBACK_MS = 10 * MINUTE_MS;
const TRIED_KEPT = 100;

export const timetableSchema = z.object({
  next: z.number(),
  armedAt: z.number(),
  /** The instant up to which every start has been tried, or recorded as missed. */
  settledAt: z.number(),
  /** The latest starts that were tried. None is tried twice. */
  tried: z.array(z.number()),
});

export type Timetable = z.output<typeof timetableSchema>;

export interface ZonedSchedule {
  schedule: Schedule;
  zone: TimeZone;
}

/** A start that summer time skips is left out where it would land on the next one, or beyond. */
function isSkipped({ schedule, zone }: ZonedSchedule, wall: WallTime): boolean {
  return instantOf(zone, wall) >= instantOf(zone, startAfter(schedule, wall));
}

function firstOpen(
  zoned: ZonedSchedule,
  from: WallTime,
  after: number,
  tried: WallTime[],
): WallTime {
  let wall = from;
  while (instantOf(zoned.zone, wall) <= after || tried.includes(wall) || isSkipped(zoned, wall)) {
    wall = startAfter(zoned.schedule, wall);
  }
  return wall;
}

/** From two hours back, since a start that summer time skips comes after its wall time. */
function firstAfter(zoned: ZonedSchedule, after: number, tried: WallTime[]): WallTime {
  const wall = Math.min(zoned.zone(after), zoned.zone(after - 120 * MINUTE_MS) + 120 * MINUTE_MS);
  return firstOpen(zoned, startAfter(zoned.schedule, wall), after, tried);
}

export function openTimetable(zoned: ZonedSchedule, now: number): Timetable {
  const next = firstOpen(zoned, startOnceArmed(zoned.schedule, zoned.zone(now)), now, []);
  return { next, armedAt: now, settledAt: now, tried: [] };
}

/** Moves on from the next start, which is being tried. */
export function afterTry(zoned: ZonedSchedule, timetable: Timetable): Timetable {
  const settledAt = instantOf(zoned.zone, timetable.next);
  const tried = [...timetable.tried, timetable.next].slice(-TRIED_KEPT);
  return { ...timetable, next: firstAfter(zoned, settledAt, tried), settledAt, tried };
}

/** Moves on from all the starts up to `until`. */
export function afterMissing(zoned: ZonedSchedule, timetable: Timetable, until: number): Timetable {
  return { ...timetable, next: firstAfter(zoned, until, timetable.tried), settledAt: until };
}

/** Null unless the clock has been set back. */
export function afterSetback(
  zoned: ZonedSchedule,
  timetable: Timetable,
  now: number,
): Timetable | null {
  if (now >= timetable.settledAt - SETBACK_MS) return null;
  const { next: first, armedAt } = openTimetable(zoned, Math.min(timetable.armedAt, now));
  const from = Math.max(first, firstAfter(zoned, now, timetable.tried));
  return {
    ...timetable,
    next: firstOpen(zoned, from, now, timetable.tried),
    armedAt,
    settledAt: now,
  };
}

/** The instants of the next starts, as far as they can be told now. */
export function* startsOf(zoned: ZonedSchedule, timetable: Timetable): Generator<number, never> {
  for (let rest = timetable; ; rest = afterTry(zoned, rest)) yield instantOf(zoned.zone, rest.next);
}
