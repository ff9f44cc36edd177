import { errorWords } from './text';
import type { Unsubscribe } from './time/clock';

export const LOG_AREAS = ['link', 'goal', 'stop', 'run', 'storage', 'app'] as const;
export type LogArea = (typeof LOG_AREAS)[number];

export interface LogEntry {
  at: number;
  area: LogArea;
  text: string;
}

const MAX_ENTRIES = 1000;
const MAX_CHARACTERS = 1000;

let entries: LogEntry[] = [];
const watchers = new Set<() => void>();

/** For what happens now and then. An entry for each message would push the rest out of the ring. */
export function logEvent(area: LogArea, text: string): void {
  if (entries.length >= MAX_ENTRIES) entries.shift();
  entries.push({ at: Date.now(), area, text: text.slice(0, MAX_CHARACTERS) });
  watchers.forEach((onEntry) => onEntry());
}

export function watchLog(onEntry: () => void): Unsubscribe {
  watchers.add(onEntry);
  return () => void watchers.delete(onEntry);
}

/** Puts entries of an earlier start ahead of this one's. */
export function restoreLog(earlier: readonly LogEntry[]): void {
  entries = [...earlier, ...entries];
}

export function forgetLog(): void {
  entries = [];
}

/** For an error that is caught and not shown. */
export function logError(area: LogArea, doing: string, error: unknown): void {
  logEvent(area, `Could not ${doing}: ${errorWords(error)}`);
}

/** The oldest first. */
export function readLog(): readonly LogEntry[] {
  return [...entries];
}

/** Runs another layer's code. If that throws, the sockets and the other listeners carry on. */
export function catchAndLog(action: () => void): void {
  try {
    action();
  } catch (error) {
    console.error(error);
    logError('app', 'run a listener', error);
  }
}
