/*
 * Each profile keeps the last map that it received, to draw before the next one and offline. It
 * may be the only copy, so it joins the saved maps before a different one takes its place.
 */
import { keepReplacedMap } from './savedMaps';
import { logError } from '../base/diagnostics';
import { profileFolder } from '../base/files';
import { createLive, type Live } from '../base/live';
import type { Unsubscribe } from '../base/time/clock';
import { runSliced } from '../base/time/slices';
import { findProfile } from '../db/profiles';
import type { Storage } from '../db/storage';
import { isSameGrid } from '../map/cells';
import { fingerprintOf } from '../map/fingerprint';
import type { Grid } from '../map/grid';
import { packGrid, unpackGrid } from '../map/mapFile';
import { isSameMap, keepsWalls } from '../map/sameMap';
import type { Motion } from '../robot/motion/motion';

/** A new map is drawn before it is stored, and one that grows under SLAM is stored now and then. */
const FIRST_WRITE_DELAY_MS = 300;
const WRITE_GAP_MS = 20_000;
/** Closing a loop shifts walls, and loses nothing. */
const LOOP_CLOSURE_M = 0.5;
/** Two publishers on one topic replace each other's map without end. */
const MOST_KEPT_PER_SESSION = 20;

export interface ShownMap {
  grid: Grid | null;
  /** Whether `grid` has come from the robot since the link last came up. */
  isLive: boolean;
  /** True until storage has been looked at. */
  isLoading: boolean;
}

export interface LastSeenMap {
  shown: Live<ShownMap>;
  /** The name under which the latest replaced map was saved. */
  keptAs: Live<string | null>;
  /** Stores a map that was still waiting for its turn. */
  flush(): void;
  close(): void;
}

const FILE_NAME = 'last-seen.grid';
const lastSeenPath = (profileId: string): string => `${profileFolder(profileId)}/${FILE_NAME}`;

const logFailure = (error: unknown): void => logError('storage', 'keep the last map', error);

export function openLastSeenMap(
  storage: Storage,
  profileId: string,
  feed: { grid: Live<Grid | null>; isConfirmed: Live<boolean> },
  commanded: Motion['velocity'],
): LastSeenMap {
  const { db, files, clock } = storage;
  const shown = createLive<ShownMap>({ grid: null, isLive: false, isLoading: true });
  const keptAs = createLive<string | null>(null);
  /** Oldest first. The file is not written over while one of them could not be saved. */
  const replaced: Grid[] = [];
  let keptCount = 0;
  let stored: Grid | null = null;
  let cancelWrite: Unsubscribe | null = null;
  let nextWriteAtMs = 0;
  let isPutOff = false;

  async function isReplacedBy(grid: Grid, before: Grid, wasLive: boolean): Promise<boolean> {
    const walls = await runSliced(clock, fingerprintOf(before));
    return !(wasLive ? keepsWalls(walls, grid, LOOP_CLOSURE_M) : isSameMap(walls, grid));
  }

  function isDriven(): boolean {
    const { linear, angular } = commanded.getState();
    return linear !== 0 || angular !== 0;
  }

  const read = async (): Promise<Grid> =>
    runSliced(clock, unpackGrid(await files.read(lastSeenPath(profileId))));
  let turn = files
    .list(profileFolder(profileId))
    .then((names) => (names.includes(FILE_NAME) ? read() : null))
    .catch((error: unknown) => {
      logError('storage', 'read the last map', error);
      return null;
    })
    .then(async (grid) => {
      stored = grid;
      const live = shown.getState().grid;
      if (!live) shown.set({ grid, isLive: false, isLoading: false });
      else if (grid && (await isReplacedBy(live, grid, false))) replaced.push(grid);
    });

  const writeShown = async (grid: Grid | null): Promise<void> => {
    // Storing shares its thread with the stick, whose commands it would hold up.
    isPutOff = isDriven();
    if (isPutOff) return;
    while (replaced[0]) {
      const kept = await keepReplacedMap(storage, profileId, replaced[0]);
      replaced.shift();
      if (kept) keptAs.set(kept.name);
    }
    if (!grid || (stored && isSameGrid(stored, grid))) return;
    await files.write(lastSeenPath(profileId), await runSliced(clock, packGrid(grid)));
    stored = grid;
    // The profile may have been deleted meanwhile, and its folder with it.
    if (!(await findProfile(db, profileId))) await files.removeFolder(profileFolder(profileId));
  };
  const write = (): void => {
    cancelWrite?.();
    cancelWrite = null;
    nextWriteAtMs = clock.uptimeMs() + WRITE_GAP_MS;
    const { grid } = shown.getState();
    turn = turn.then(() => writeShown(grid)).catch(logFailure);
  };

  const flush = (): void => {
    if (cancelWrite || isPutOff || replaced.length > 0) write();
  };

  const show = (): void => {
    const grid = feed.grid.getState();
    if (!grid) return;
    const before = shown.getState();
    const isLive = feed.isConfirmed.getState();
    shown.set({ grid, isLive, isLoading: false });
    const old = before.grid;
    if (old && old !== grid) {
      turn = turn.then(async () => {
        const isReplaced = await isReplacedBy(grid, old, before.isLive);
        if (!isReplaced || keptCount++ >= MOST_KEPT_PER_SESSION) return;
        replaced.push(old);
        await writeShown(grid).catch(logFailure);
      });
    }
    if (before.isLive && !isLive) return flush();
    const delayMs = Math.max(FIRST_WRITE_DELAY_MS, nextWriteAtMs - clock.uptimeMs());
    cancelWrite ??= clock.after(delayMs, write);
  };
  const catchUp = (): void => void (isPutOff && !isDriven() && write());
  const unsubscribes = [
    feed.grid.subscribe(show),
    feed.isConfirmed.subscribe(show),
    commanded.subscribe(catchUp),
  ];
  show();

  return {
    shown,
    keptAs,
    flush,
    close() {
      for (const unsubscribe of unsubscribes) unsubscribe();
      flush();
    },
  };
}
