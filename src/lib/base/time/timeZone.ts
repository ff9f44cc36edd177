/* Wall-clock times, and the instants at which a time zone's clocks show them. */
export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** What a clock on the wall shows, counted in ms as if it were UTC. */
export type WallTime = number;

/** Gives the wall time at an instant. */
export type TimeZone = (at: number) => WallTime;

export const deviceZone: TimeZone = (at) => at - new Date(at).getTimezoneOffset() * MINUTE_MS;

export const deviceZoneName = (): string => Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Throws a RangeError for a name that is no IANA zone. */
export function namedZone(timeZone: string): TimeZone {
  const format = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'medium',
  });
  return (at) => Date.parse(`${format.format(at).replace(' ', 'T')}Z`) + (at % 1000);
}

/** Of a time that summer time repeats, the first. One that it skips comes that much later. */
export function instantOf(zone: TimeZone, wall: WallTime): number {
  const byOffsetAt = (near: number): number => wall - (zone(near) - near);
  const [before, after] = [byOffsetAt(wall - DAY_MS), byOffsetAt(wall + DAY_MS)];
  return zone(before) !== wall && zone(after) === wall ? after : before;
}
