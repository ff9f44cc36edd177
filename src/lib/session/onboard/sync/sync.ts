/* Keeps a phone and the runner that it has joined in step, for as long as that is heard. */
import { firstCursors, readCursors } from './cursors';
import { createFileSync } from './fileSync';
import { createRecordSync, type RecordSync } from './recordSync';
import { logError } from '../../../base/diagnostics';
import { createLive, type Live } from '../../../base/live';
import { errorWords } from '../../../base/text';
import { createSerialQueue } from '../../../base/time/serialQueue';
import { sleep, waitUntil } from '../../../base/time/waiting';
import { listChangedIds } from '../../../merge/readChanges';
import type { FileKey } from '../../../merge/recordFiles';
import type { RobotProfile } from '../../../model/profile';
import { idSchema } from '../../../onboard/callFrames';
import { PARTS } from '../../../onboard/topics';
import type { Busy } from '../../busy';
import type { Device } from '../../session';
import type { RunnerLink } from '../runnerLink';

export type SyncStatus =
  | { kind: 'idle' | 'records' }
  | { kind: 'files'; done: number; count: number }
  | { kind: 'failed'; message: string };

export interface Sync {
  status: Live<SyncStatus>;
  /** The missions that the robot has an older version of, or lacks, while they cannot be sent. */
  unsentMissionIds: Live<readonly string[]>;
  /** Resolves once the robot has all that a round needs. */
  handOver(): Promise<void>;
  /** For a photo that is opened and is not here. False where it cannot be had. */
  fetchPhoto(id: string): Promise<boolean>;
  close(): void;
}

/** The session is opened anew: with the settings that came, or as the robot that the runner holds. */
export type Reopen = (profileId: string) => Promise<void>;

interface Parts {
  device: Device;
  profile: RobotProfile;
  link: RunnerLink;
  busy: Live<Busy | null>;
  reopen: Reopen;
}

/** An edit often comes with others. */
const GATHER_MS = 300;
const RETRY_MS = 5000;
const FILES_PER_ROUND = 10;
/** The link is left to whoever drives by hand, and to a Stop that is not confirmed. */
const YIELDS_TO: readonly (Busy | null)[] = ['stick', 'notSeenToStop'];

const logFailure = (error: unknown): void =>
  logError('storage', 'keep in step with the robot', error);

export function startSync({ device, profile, link, busy, reopen }: Parts): Sync {
  const { storage, keyValues } = device;
  const { db, clock } = storage;
  const status = createLive<SyncStatus>({ kind: 'idle' });
  const unsentMissionIds = createLive<readonly string[]>([]);
  const files = createFileSync(storage, link, profile.id);
  const inTurn = createSerialQueue();
  const closed = new AbortController();
  const { signal } = closed;
  let records: RecordSync | null = null;
  let missing: FileKey[] = [];
  /** What has come about since it was last seen to. */
  const due = { round: false, upload: true, listing: true, reopening: false };
  let [isWorking, fetchedCount] = [false, 0];

  const isHeard = (): boolean => link.standing.getState().kind === 'joined';
  const giveWay = (): Promise<void> =>
    waitUntil(clock, { signal }, () => !YIELDS_TO.includes(busy.getState()));

  /** The records of one robot have one id on every device, so this one may have to take the runner's. */
  async function greet(): Promise<RecordSync> {
    const { runner } = link.state.getState()!;
    if (records?.cursors().runner === runner) return records;
    const profileId = await link.bulk.call('hello', profile.id, idSchema);
    const stored = await readCursors(keyValues, profileId);
    const cursors = stored?.runner === runner ? stored : firstCursors(runner);
    const greeted = createRecordSync(
      { storage, keyValues, link, profileId, address: profile },
      cursors,
    );
    if (profileId === profile.id) return (records = greeted);
    while ((await greeted.pull('setup')).hasMore);
    await reopen(profileId);
    throw new Error('This device has just taken over the robot’s records. Try again.');
  }

  async function exchangeSetup(): Promise<RecordSync> {
    const sync = await greet();
    const { pushed } = sync.cursors();
    while (await sync.push('setup'));
    for (let hasMore = true; hasMore;) {
      const pulled = await sync.pull('setup');
      due.listing ||= pulled.tally !== null;
      due.reopening ||= Boolean(pulled.tally?.changed.profiles);
      hasMore = pulled.hasMore;
    }
    due.upload ||= JSON.stringify(pushed) !== JSON.stringify(sync.cursors().pushed);
    if (due.upload) await files.sendWanted();
    due.upload = false;
    return sync;
  }

  async function fetchSome(): Promise<void> {
    if (due.listing) missing = await files.listMissing();
    due.listing = false;
    for (let count = 0; count < FILES_PER_ROUND && missing.length > 0; count += PARTS.atOnce) {
      status.set({ kind: 'files', done: fetchedCount, count: fetchedCount + missing.length });
      await giveWay();
      const keys = missing.slice(0, PARTS.atOnce);
      await Promise.all(keys.map(files.fetch));
      missing = missing.slice(keys.length);
      fetchedCount += keys.length;
    }
    await files.confirm();
  }

  /** A little of each, so that nothing waits long. True where more is left. */
  async function round(): Promise<boolean> {
    await giveWay();
    const sync = await inTurn(exchangeSetup);
    const hasMoreToPush = await inTurn(() => sync.push('results'));
    const { hasMore, tally } = await inTurn(() => sync.pull('results'));
    due.listing ||= tally !== null;
    if (hasMore) status.set({ kind: 'records' });
    else await fetchSome();
    if (due.reopening && busy.getState() === null) await reopen(profile.id);
    return hasMore || hasMoreToPush || missing.length > 0;
  }

  async function noteUnsent(): Promise<void> {
    const { kind } = link.standing.getState();
    const isHeldUp = kind === 'silent' || status.getState().kind === 'failed';
    const cursors = isHeldUp && (await readCursors(keyValues, profile.id));
    const ids = cursors
      ? await listChangedIds(db, profile.id, 'missions', cursors.pushed.setup)
      : [];
    if (ids.join() !== unsentMissionIds.getState().join()) unsentMissionIds.set(ids);
  }

  async function work(): Promise<void> {
    while (due.round && (await sleep(clock, fetchedCount > 0 ? 0 : GATHER_MS, signal))) {
      due.round = false;
      try {
        const hasMore = isHeard() && (await round());
        due.round ||= hasMore;
        if (!hasMore) {
          fetchedCount = 0;
          status.set({ kind: 'idle' });
        }
        await noteUnsent();
      } catch (error) {
        if (signal.aborted) return;
        logFailure(error);
        status.set({ kind: 'failed', message: errorWords(error) });
        await noteUnsent().catch(logFailure);
        due.round = await sleep(clock, RETRY_MS, signal);
      }
    }
  }

  function wake(): void {
    if (!['joined', 'silent'].includes(link.standing.getState().kind)) return;
    due.round = true;
    if (isWorking) return;
    isWorking = true;
    void work().finally(() => (isWorking = false));
  }

  const subscriptions = [
    link.standing.subscribe(wake),
    link.state.subscribe((now, before) => now?.changeNumber !== before?.changeNumber && wake()),
    db.onChange((kinds) => kinds.length > 0 && wake()),
    busy.subscribe((now) => now === null && due.reopening && wake()),
  ];

  return {
    status,
    unsentMissionIds,
    handOver: async () => void (await inTurn(exchangeSetup)),
    async fetchPhoto(id) {
      const isStored = isHeard() && (await files.fetch({ kind: 'photo', id }).catch(logFailure));
      wake();
      return isStored === true;
    },
    close() {
      closed.abort();
      for (const stop of subscriptions) stop();
    },
  };
}
