import { errorWords } from '../../base/text';
import { createSerialQueue } from '../../base/time/serialQueue';
import type { Database } from '../../db/database';
import { appendToRun } from '../../db/runLogs';
import type { RunEvent } from '../events';
import type { StepTime } from '../progress/stepTimes';
import type { Run } from '../state';

/** Stores one run's events in order. What could not be stored goes out with the next write. */
export interface Journal {
  add(run: Run, event: RunEvent, time: StepTime | null): void;
  /** Resolves once all that was added is stored: with null, or else with the reason. */
  flush(): Promise<string | null>;
}

export function createJournal(db: Database, storedCount: number): Journal {
  const backlog: { run: Run; event: RunEvent; time: StepTime | null }[] = [];
  let position = storedCount;
  const enqueue = createSerialQueue();

  async function writeBacklog(): Promise<string | null> {
    const run = backlog.at(-1)?.run;
    if (!run) return null;
    const events = backlog.map(({ event }) => event);
    const times = backlog.flatMap(({ time }) => time ?? []);
    try {
      await appendToRun(db, { run, position, events, times });
    } catch (error) {
      return errorWords(error);
    }
    backlog.splice(0, events.length);
    position += events.length;
    return null;
  }

  return {
    add: (run, event, time) => void backlog.push({ run, event, time }),
    flush: () => enqueue(writeBacklog),
  };
}
