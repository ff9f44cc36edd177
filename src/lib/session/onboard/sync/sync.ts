/* Keeps a phone and the runner that it has joined in step, for as long as that is heard. */
import { firstCursors, readCursors } from './cursors';
import { createFileSync } from './fileSync';
import { createRecordSync, type RecordSync } from './recordSync';
import { logError } from '../../../base/diagnostics';
import { createLive, type Live } from '../../../base/live';
import { errorWords } from '../../../base/text';
import { createSerialQueue } from '../../../base/time/serialQueue';
import { sleep, waitUntil } from '../../../base/time/waiting';
import { listChangedIds, type Share } from '../../../merge/readChanges';
import type { FileKey } from '../../../merge/recordFiles';
import type { RobotProfile } from '../../../model/profile';
import { idSchema } from '../../../onboard/callFrames';
import { PARTS } from '../../../onboard/topics';
import type { Busy } from '../../busy';
import type { Device } from '../../device';
import { isJoined, type RunnerLink } from '../runnerLink';

export type SyncStatus =
  | { kind: 'idle' | 'records' }
  | { kind: 'files'; done: number; count: number }
  | { kind: 'failed'; message: string };

export interface Sync {
  status: Live<SyncStatus>;
  /** The missions that the robot has an older version of, or lacks, while they cannot be sent. */
  unsentMissionIds: Live<readonly string[]>;
  /** Counts the pages that changed a photo here, as another phone's review does. */
  photoChangeCount: Live<number>;
  /** Counts the times that records or files have come, each once no more are awaited. */
  arrivalCount: Live<number>;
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
  const [photoChangeCount, arrivalCount] = [createLive(0), createLive(0)];
  const files = createFileSync(storage, link, profile.id);
  const inTurn = createSerialQueue();
  const closed = new AbortController();
  const { signal } = closed;
  let records: RecordSync | null = null;
  let missing: FileKey[] = [];
  /** What has come about since it was last seen to. */
  const due = { round: false, upload: true, listing: true, reopening: false, telling: false };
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

  /** Each moves one page, and tells whether more are left. */
  async function push(sync: RecordSync, share: Share): Promise<boolean> {
    const { hasMore, mayWantFiles } = await sync.push(share);
    due.upload ||= mayWantFiles;
    return hasMore;
  }

  async function pull(sync: RecordSync, share: Share): Promise<boolean> {
    const { hasMore, tally } = await sync.pull(share);
    if (!tally) return hasMore;
    due.listing = due.telling = true;
    due.reopening ||= Boolean(tally.changed.profiles);
    if (tally.changed.photos) photoChangeCount.set(photoChangeCount.getState() + 1);
    return hasMore;
  }

  async function fetchFile(key: FileKey): Promise<boolean> {
    const isStored = await files.fetch(key);
    due.telling ||= isStored;
    return isStored;
  }

  async function exchangeSetup(): Promise<RecordSync> {
    const sync = await greet();
    while (await push(sync, 'setup'));
    while (await pull(sync, 'setup'));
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
      await Promise.all(keys.map(fetchFile));
      missing = missing.slice(keys.length);
      fetchedCount += keys.length;
    }
    await files.confirm();
  }

  /** The whole setup, a page of results each way, then a few files. True where more is left. */
  async function round(): Promise<boolean> {
    await giveWay();
    const sync = await inTurn(exchangeSetup);
    const hasMoreToPush = await inTurn(() => push(sync, 'results'));
    const hasMore = await inTurn(() => pull(sync, 'results'));
    if (hasMore) status.set({ kind: 'records' });
    else await fetchSome();
    if (due.reopening && busy.getState() === null) await reopen(profile.id);
    return hasMore || hasMoreToPush || due.upload || missing.length > 0;
  }

  function rest(): void {
    fetchedCount = 0;
    status.set({ kind: 'idle' });
    if (due.telling) arrivalCount.set(arrivalCount.getState() + 1);
    due.telling = false;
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
        if (!hasMore) rest();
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
    if (!isJoined(link.standing.getState())) return;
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
    photoChangeCount,
    arrivalCount,
    handOver: async () => void (await inTurn(exchangeSetup)),
    async fetchPhoto(id) {
      const isStored = isHeard() && (await fetchFile({ kind: 'photo', id }).catch(logFailure));
      wake();
      return isStored === true;
    },
    close() {
      closed.abort();
      for (const stop of subscriptions) stop();
    },
  };
}
