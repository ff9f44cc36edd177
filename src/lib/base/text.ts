/* How quantities read, the same on every screen and in reports. */
import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';

import { type Pose2D, wrapAngle } from './geometry/pose';

dayjs.extend(relativeTime);

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** "01:12", or "1:02:03" from an hour up. */
export function formatElapsed(durationMs: number): string {
  const seconds = Math.max(0, Math.floor(durationMs / 1000));
  const hours = Math.floor(seconds / 3600);
  const rest = `${twoDigits(Math.floor(seconds / 60) % 60)}:${twoDigits(seconds % 60)}`;
  return hours > 0 ? `${hours}:${rest}` : rest;
}

/** "0.4 s", "41 s", "3 min 5 s" or "1 h 2 min". */
export function formatDuration(durationMs: number): string {
  if (durationMs < 950) return `${(Math.max(0, durationMs) / 1000).toFixed(1)} s`;
  const seconds = Math.round(durationMs / 1000);
  if (seconds < 60) return `${seconds} s`;
  const minutes = Math.floor(seconds / 60);
  if (minutes < 60) return `${minutes} min ${seconds % 60} s`;
  return `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

/** "0.08 m", "2.4 m" or "17 m". */
export function formatDistance(metres: number): string {
  const decimals = metres < 0.995 ? 2 : metres < 4.95 ? 1 : 0;
  return `${Number(metres.toFixed(decimals))} m`;
}

export function toDegrees(radians: number): number {
  return Math.round((wrapAngle(radians) * 180) / Math.PI) + 0;
}

const MOST_TYPED_DECIMALS = 4;

/** A figure with few decimals was typed, and stays as it is. A measured one is rounded. */
function shortened(value: number, decimals: number): number {
  const typed = Number(value.toFixed(MOST_TYPED_DECIMALS));
  return (Math.abs(typed - value) < 1e-9 ? typed : Number(value.toFixed(decimals))) + 0;
}

/** In metres and degrees, as people read and type them. */
export function figuresOf({ x, y, theta }: Pose2D): { x: number; y: number; heading: number } {
  const heading = shortened((wrapAngle(theta) * 180) / Math.PI, 0);
  return { x: shortened(x, 2), y: shortened(y, 2), heading };
}

export function formatPose(pose: Pose2D): string {
  const { x, y, heading } = figuresOf(pose);
  const metres = (value: number): string => value.toFixed(MOST_TYPED_DECIMALS).replace(/00?$/, '');
  return `${metres(x)}, ${metres(y)} m · ${heading}°`;
}

export function formatBytes(byteCount: number): string {
  const megabytes = byteCount / 1024 ** 2;
  if (megabytes < 1) return `${Math.ceil(byteCount / 1024)} KB`;
  return megabytes < 1024 ? `${megabytes.toFixed(1)} MB` : `${(megabytes / 1024).toFixed(1)} GB`;
}

export function formatTimeOfDay(at: number): string {
  return dayjs(at).format('HH:mm');
}

export function formatDateTime(at: number): string {
  return dayjs(at).format('D MMM YYYY, HH:mm');
}

export function formatAgo(at: number, now: number): string {
  return dayjs(Math.min(at, now)).from(now);
}

/** "1 step", "2 steps". */
export function countOf(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function errorWords(error: unknown): string {
  // Chromium's QuotaExceededError has a name and no message.
  return error instanceof Error ? error.message || error.name : String(error);
}

const NAMES_LISTED = 3;

/** "A, B, C and 2 more", each name once. Empty for none. */
export function firstFew(names: readonly string[]): string {
  const distinct = [...new Set(names)];
  const more = distinct.length - NAMES_LISTED;
  return distinct.slice(0, NAMES_LISTED).join(', ') + (more > 0 ? ` and ${more} more` : '');
}
