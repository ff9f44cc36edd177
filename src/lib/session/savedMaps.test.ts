import { describe, expect, test } from 'vitest';

import { aGrid } from '@test/support/grids';
import { testStorage } from '@test/support/storage';

import { deleteProfile } from './deleteProfile';
import { openLastSeenMap } from './lastSeenMap';
import { deleteSavedMap, readSavedGrid, removeStrayMapFiles, saveMap } from './savedMaps';
import { createLive, type Live } from '../base/live';
import { listMaps, renameMap } from '../db/maps';
import type { Grid } from '../map/grid';

const filledWith = (value: number) => aGrid(20, 10, () => value);
const wallAt = (wall: number, height = 10) => aGrid(100, height, (x) => (x === wall ? 100 : 0));

describe('saved maps', () => {
  test('are listed newest first, renamed, and deleted with their files', async () => {
    const storage = await testStorage();
    const lab = await saveMap(storage, 'profile', 'Lab', filledWith(0));
    const hall = await saveMap(storage, 'profile', 'Hall', filledWith(100));
    await renameMap(storage.db, lab.id, "Lab'; --");
    expect(await listMaps(storage.db, 'profile')).toEqual([hall, { ...lab, name: "Lab'; --" }]);
    await deleteSavedMap(storage, lab);
    expect([...storage.files.contents.keys()]).toEqual([hall.cellsFile]);
    expect(await readSavedGrid(storage, hall)).toEqual(filledWith(100));
    await expect(readSavedGrid(storage, lab)).rejects.toThrow('could not be read');
  });

  test('a full disk, or a profile that is gone, leaves neither record nor file', async () => {
    const storage = await testStorage();
    await expect(saveMap(storage, 'gone', 'Lab', filledWith(0))).rejects.toThrow();
    storage.files.isFull = true;
    await expect(saveMap(storage, 'profile', 'Lab', filledWith(0))).rejects.toThrow('No space');
    expect([await listMaps(storage.db, 'profile'), storage.files.contents.size]).toEqual([[], 0]);
  });

  test('a stray file is removed, and that of a save under way is not', async () => {
    const storage = await testStorage();
    await storage.files.write('profiles/profile/maps/stray.grid', Uint8Array.of(1));
    const write = storage.files.write.bind(storage.files);
    let tidied: Promise<void> | undefined;
    storage.files.write = async (path, bytes) => {
      await write(path, bytes);
      tidied = removeStrayMapFiles(storage, 'profile');
    };
    const map = await saveMap(storage, 'profile', 'Lab', filledWith(0));
    await tidied;
    expect([...storage.files.contents.keys()]).toEqual([map.cellsFile]);
  });
});

describe('the last map seen', () => {
  const feedOf = (grid: Live<Grid | null>) => ({ grid, isConfirmed: createLive(true) });
  const standing = () => createLive({ linear: 0, angular: 0 });
  type TestStorage = Awaited<ReturnType<typeof testStorage>>;
  async function connect(storage: TestStorage) {
    const live = createLive<Grid | null>(null);
    const feed = feedOf(live);
    const velocity = standing();
    const { shown, close } = openLastSeenMap(storage, 'profile', feed, velocity);
    await storage.clock.advance(0);
    return { live, velocity, close, isConfirmed: feed.isConfirmed, shown: shown.getState };
  }
  async function receive(storage: TestStorage, ...grids: Grid[]) {
    const connection = await connect(storage);
    for (const grid of grids) {
      connection.live.set(grid);
      await storage.clock.advance(1000);
    }
    return connection;
  }
  async function savedGrids(storage: TestStorage) {
    const maps = await listMaps(storage.db, 'profile');
    return Promise.all(maps.map((map) => readSavedGrid(storage, map)));
  }

  test('is stored at once when the link drops', async () => {
    const storage = await testStorage();
    (await receive(storage, wallAt(5), wallAt(5, 20))).isConfirmed.set(false);
    await storage.clock.advance(0);
    expect((await connect(storage)).shown().grid).toEqual(wallAt(5, 20));
  });

  test('is saved when a different one replaces it, and not when it grows or closes a loop', async () => {
    const storage = await testStorage();
    await receive(storage, wallAt(5), wallAt(5, 20), wallAt(10, 20), wallAt(50));
    expect(await savedGrids(storage)).toEqual([wallAt(10, 20)]);
    await receive(storage, wallAt(90));
    expect(await savedGrids(storage)).toEqual([wallAt(50), wallAt(10, 20)]);
    openLastSeenMap(storage, 'profile', feedOf(createLive<Grid | null>(wallAt(30))), standing());
    await storage.clock.advance(1000);
    expect((await savedGrids(storage))[0]).toEqual(wallAt(90));
  });

  test('that is replaced while the stick is held is saved on its release', async () => {
    const storage = await testStorage();
    const { live, velocity } = await receive(storage, wallAt(5));
    velocity.set({ linear: 0.2, angular: 0 });
    live.set(wallAt(50));
    await storage.clock.advance(30_000);
    expect(await savedGrids(storage)).toEqual([]);
    velocity.set({ linear: 0, angular: 0 });
    await storage.clock.advance(0);
    expect(await savedGrids(storage)).toEqual([wallAt(5)]);
    expect((await connect(storage)).shown().grid).toEqual(wallAt(50));
  });

  test('of two floors is saved once each, however often they take turns', async () => {
    const storage = await testStorage();
    await receive(storage, ...[5, 50, 5, 50, 5, 50].map((wall) => wallAt(wall)));
    expect(await savedGrids(storage)).toEqual([wallAt(50), wallAt(5)]);
  });

  test('is not written over while a full disk keeps it from being saved', async () => {
    const storage = await testStorage();
    const { live, close } = await receive(storage, wallAt(5));
    storage.files.isFull = true;
    live.set(wallAt(50));
    await storage.clock.advance(1000);
    storage.files.isFull = false;
    expect((await connect(storage)).shown().grid).toEqual(wallAt(5));
    close();
    await storage.clock.advance(0);
    expect(await savedGrids(storage)).toEqual([wallAt(5)]);
  });

  test('is shown on a later connection, as not live, until the robot sends one', async () => {
    const storage = await testStorage();
    const first = await connect(storage);
    expect(first.shown()).toEqual({ grid: null, isLive: false, isLoading: false });
    first.live.set(filledWith(1));
    await storage.clock.advance(500);
    const later = await connect(storage);
    expect(later.shown()).toMatchObject({ grid: filledWith(1), isLive: false });
    later.live.set(filledWith(2));
    expect(later.shown()).toMatchObject({ grid: filledWith(2), isLive: true });
  });

  test('never replaces a live map that came first', async () => {
    const storage = await testStorage();
    (await connect(storage)).live.set(filledWith(1));
    await storage.clock.advance(500);
    const { shown } = openLastSeenMap(
      storage,
      'profile',
      feedOf(createLive<Grid | null>(filledWith(2))),
      standing(),
    );
    await storage.clock.advance(0);
    expect(shown.getState()).toMatchObject({ grid: filledWith(2), isLive: true });
  });

  test('under SLAM is written every 20 s, and once more on leaving', async () => {
    const storage = await testStorage();
    const { live, close } = await connect(storage);
    const written = new Set<unknown>();
    for (let second = 1; second <= 50; second++) {
      live.set(filledWith(second));
      await storage.clock.advance(1000);
      written.add([...storage.files.contents.values()][0]);
    }
    close();
    await storage.clock.advance(0);
    expect([written.size, storage.clock.pendingTimers]).toEqual([3, 0]);
    expect((await connect(storage)).shown().grid).toEqual(filledWith(50));
  });

  test('leaves no file when its profile is deleted during a write', async () => {
    const storage = await testStorage();
    const { live, close } = await connect(storage);
    live.set(filledWith(1));
    await deleteProfile(storage, 'profile');
    close();
    await storage.clock.advance(0);
    expect(storage.files.contents.size).toBe(0);
  });

  test('a damaged file or a full disk does not keep the live map from showing', async () => {
    const storage = await testStorage();
    await storage.files.write('profiles/profile/last-seen.grid', Uint8Array.of(1, 2));
    storage.files.isFull = true;
    const { live, shown } = await connect(storage);
    expect(shown()).toEqual({ grid: null, isLive: false, isLoading: false });
    live.set(filledWith(1));
    await storage.clock.advance(500);
    expect(shown().isLive).toBe(true);
  });
});
