import { errorWords } from './text';

export type LogArea = 'link' | 'goal' | 'stop' | 'run' | 'storage' | 'app';

export interface LogEntry {
  at: number;
  area: LogArea;
  text: string;
}

const MAX_ENTRIES = 1000;
const MAX_CHARACTERS = 1000;

const entries: LogEntry[] = [];

/** For what happens now and then. An entry for each message would push the rest out of the ring. */
export function logEvent(area: LogArea, text: string): void {
  if (entries.length === MAX_ENTRIES) entries.shift();
  entries.push({ at: Date.now(), area, text: text.slice(0, MAX_CHARACTERS) });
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
