import type { RunClock } from './runClock';
import { logError } from '../../base/diagnostics';
import { profileFolder } from '../../base/files';
import type { Point } from '../../base/geometry/pose';
import { errorWords } from '../../base/text';
import { createSerialQueue } from '../../base/time/serialQueue';
import { isFullDiskError } from '../../db/fullDisk';
import { type RunChange, updateRun } from '../../db/runUpdates';
import type { Storage } from '../../db/storage';
import type { RunLog } from '../../model/run';
import { summaryOf } from '../history/totals';
import { isPersonsPause } from '../resumePolicy';
import { isUnfinished, type Run } from '../state';

/** Room held while a run goes, and given up to store a halt: else a full disk would forget a Stop. */
const ROOM_TO_END_BYTES = 256 * 1024;

const RESERVE_NAME = 'run-reserve';

/** Removing a file needs no room, so a reserve that has gone tells of an end that found none. */
export async function hasReserve({ files }: Storage, profileId: string): Promise<boolean> {
  return (await files.list(profileFolder(profileId))).includes(RESERVE_NAME);
}

/** Forgotten in a restart, this would let an unattended run go on by itself. */
function isHaltedByPerson({ plan, state }: Run): boolean {
  return plan.isUnattended && (isPersonsPause(state.pause) || state.consentEndsAt !== null);
}

/** Stores one pass of a run. What could not be stored goes out with the next write. */
export interface Journal {
  add(run: Run, log: RunLog): void;
  addToTrail(point: Point): void;
  /** Notes that the app is still at work, and resolves once all is stored: with null, or the reason. */
  flush(): Promise<string | null>;
}

export function createJournal({ db, files }: Storage, clock: RunClock, initial: Run): Journal {
  const reservePath = `${profileFolder(initial.plan.profileId)}/${RESERVE_NAME}`;
  const enqueue = createSerialQueue();
  const logs: RunLog[] = [];
  const trail: (Point & { lap: number })[] = [];
  let run = initial;
  let isPlanStored = false;
  let heldReserve = false;

  // Noise, since a browser compresses what it stores.
  const reserve = new Uint32Array(ROOM_TO_END_BYTES / 4).map(() => Math.random() * 2 ** 32);
  const holdReserve = (): Promise<void> =>
    files
      .write(reservePath, new Uint8Array(reserve.buffer))
      .then(() => void (heldReserve = true))
      .catch((error: unknown) => logError('storage', 'hold room for the end of the run', error));
  let reserving: Promise<void> | null = holdReserve();

  function backlog(): RunChange {
    const { results: _results, earlierResults: _earlier, ...checkpoint } = run.state;
    return {
      summary: summaryOf(run),
      plan: isPlanStored ? null : run.plan,
      checkpoint: isUnfinished(run.state.status) ? { ...checkpoint, heldReserve } : null,
      results: logs.flatMap(({ results }) => results),
      timeline: logs.flatMap(({ timeline }) => timeline),
      times: logs.flatMap(({ times }) => times),
    };
  }

  async function write(): Promise<string | null> {
    const [logCount, pointCount] = [logs.length, trail.length];
    if (logCount === 0 && !isUnfinished(run.state.status)) return null;
    const change = logCount > 0 ? backlog() : null;
    try {
      await updateRun(db, { runId: run.plan.id, seen: clock.seen(), trail: [...trail], change });
    } catch (error) {
      logError('storage', 'store the run', error);
      return isFullDiskError(error) ? 'this device’s storage is full' : errorWords(error);
    }
    isPlanStored ||= change !== null;
    logs.splice(0, logCount);
    trail.splice(0, pointCount);
    return null;
  }

  async function releaseReserve(): Promise<void> {
    const released = reserving?.then(() => files.remove(reservePath));
    reserving = null;
    await released?.catch((error: unknown) => logError('storage', 'free the run’s reserve', error));
    heldReserve = false;
  }

  async function writeToTheEnd(): Promise<string | null> {
    const fault = await write();
    const hasEnded = !isUnfinished(run.state.status);
    if (!hasEnded && fault === null) reserving ??= holdReserve();
    if (!hasEnded && (fault === null || !isHaltedByPerson(run))) return fault;
    await releaseReserve();
    return fault === null ? null : write();
  }

  return {
    add(next, log) {
      run = next;
      logs.push(log);
    },
    addToTrail: ({ x, y }) => void trail.push({ x, y, lap: run.state.lap }),
    flush: () => enqueue(writeToTheEnd),
  };
}
