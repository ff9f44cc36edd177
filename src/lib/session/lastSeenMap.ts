/* Each profile keeps the last map that it received, to draw before the next one and offline. */
import { logError } from '../base/diagnostics';
import { profileFolder } from '../base/files';
import { createLive, type Live } from '../base/live';
import type { Unsubscribe } from '../base/time/clock';
import { runSliced } from '../base/time/slices';
import { findProfile } from '../db/profiles';
import type { Storage } from '../db/storage';
import { isSameGrid } from '../map/cells';
import type { Grid } from '../map/grid';
import { packGrid, unpackGrid } from '../map/mapFile';

/** A new map is drawn before it is stored, and one that grows under SLAM is stored now and then. */
const FIRST_WRITE_DELAY_MS = 300;
const WRITE_GAP_MS = 20_000;

export interface ShownMap {
  grid: Grid | null;
  /** Whether `grid` has come from the robot since the link last came up. */
  isLive: boolean;
  /** True until storage has been looked at. */
  isLoading: boolean;
}

export interface LastSeenMap {
  shown: Live<ShownMap>;
  /** Stores a map that was still waiting for its turn. */
  close(): void;
}

const FILE_NAME = 'last-seen.grid';
const lastSeenPath = (profileId: string): string => `${profileFolder(profileId)}/${FILE_NAME}`;

export function openLastSeenMap(
  storage: Storage,
  profileId: string,
  feed: { grid: Live<Grid | null>; isConfirmed: Live<boolean> },
): LastSeenMap {
  const { db, files, clock } = storage;
  const shown = createLive<ShownMap>({ grid: null, isLive: false, isLoading: true });
  let stored: Grid | null = null;
  let cancelWrite: Unsubscribe | null = null;
  let nextWriteAtMs = 0;

  const read = async (): Promise<Grid> =>
    runSliced(clock, unpackGrid(await files.read(lastSeenPath(profileId))));
  // This is only a copy of what the robot holds, so a file that cannot be read counts as none.
  let turn = files
    .list(profileFolder(profileId))
    .then((names) => (names.includes(FILE_NAME) ? read() : null))
    .catch((error: unknown) => {
      logError('storage', 'read the last map', error);
      return null;
    })
    .then((grid) => {
      stored = grid;
      if (shown.getState().isLoading) shown.set({ grid, isLive: false, isLoading: false });
    });

  const writeShown = async (): Promise<void> => {
    const { grid } = shown.getState();
    if (!grid || (stored && isSameGrid(stored, grid))) return;
    await files.write(lastSeenPath(profileId), await runSliced(clock, packGrid(grid)));
    stored = grid;
    // The profile may have been deleted meanwhile, and its folder with it.
    if (!(await findProfile(db, profileId))) await files.removeFolder(profileFolder(profileId));
  };
  const write = (): void => {
    cancelWrite = null;
    nextWriteAtMs = clock.uptimeMs() + WRITE_GAP_MS;
    turn = turn
      .then(writeShown)
      .catch((error: unknown) => logError('storage', 'keep the last map', error));
  };

  const show = (): void => {
    const grid = feed.grid.getState();
    if (!grid) return;
    shown.set({ grid, isLive: feed.isConfirmed.getState(), isLoading: false });
    const delayMs = Math.max(FIRST_WRITE_DELAY_MS, nextWriteAtMs - clock.uptimeMs());
    cancelWrite ??= clock.after(delayMs, write);
  };
  const unsubscribes = [feed.grid.subscribe(show), feed.isConfirmed.subscribe(show)];
  show();

  return {
    shown,
    close() {
      for (const unsubscribe of unsubscribes) unsubscribe();
      if (!cancelWrite) return;
      cancelWrite();
      write();
    },
  };
}
