import { logError } from '../base/diagnostics';
import { runSliced } from '../base/time/slices';
import { deleteEvenIfFull } from '../db/fullDisk';
import { listKnownMaps } from '../db/knownMaps';
import {
  deleteMapRecord,
  insertMap,
  renameMap,
  listMapFiles,
  listMaps,
  mapsFolder,
  type SavedMap,
} from '../db/maps';
import type { Storage } from '../db/storage';
import { isSameGrid } from '../map/cells';
import type { Grid } from '../map/grid';
import { packGrid, unpackGrid } from '../map/mapFile';
import { isSameMap } from '../map/sameMap';
import { freeNameAmong } from '../model/freeName';

export async function saveMap(
  storage: Storage,
  profileId: string,
  name: string,
  grid: Grid,
): Promise<SavedMap> {
  const { db, files, clock } = storage;
  const { width, height, resolution, origin } = grid;
  const id = storage.newId();
  const cellsFile = `${mapsFolder(profileId)}/${id}.grid`;
  const map = {
    id,
    profileId,
    name: freeNameAmong(await listMaps(db, profileId), { id, name }),
    width,
    height,
    resolution,
    origin,
    cellsFile,
    createdAt: clock.now(),
  };
  const bytes = await runSliced(clock, packGrid(grid));
  // The record commits only once its file is whole. A kill in between leaves a stray file at worst.
  await db.write(['maps'], async (sql) => {
    await insertMap(sql, map);
    await files.write(cellsFile, bytes);
  });
  return map;
}

export async function readSavedGrid({ files, clock }: Storage, map: SavedMap): Promise<Grid> {
  const file = await files.read(map.cellsFile).catch((cause: unknown) => {
    throw new Error("This map's file could not be read.", { cause });
  });
  return runSliced(clock, unpackGrid(file));
}

/** The newest whose cells pass the test. One that cannot be read is passed over. */
async function findSavedGrid(
  storage: Storage,
  maps: readonly SavedMap[],
  isWanted: (grid: Grid) => boolean,
): Promise<Grid | null> {
  for (const map of maps) {
    const grid = await readSavedGrid(storage, map).catch((error: unknown) =>
      logError('storage', 'read a saved map', error),
    );
    if (grid && isWanted(grid)) return grid;
  }
  return null;
}

/** Null where no copy of that map is saved. */
export async function findKnownGrid(
  storage: Storage,
  profileId: string,
  mapId: string,
): Promise<Grid | null> {
  const map = (await listKnownMaps(storage.db, profileId)).find(({ id }) => id === mapId);
  if (!map) return null;
  const saved = await listMaps(storage.db, profileId);
  return findSavedGrid(storage, saved, (grid) => isSameMap(map.walls, grid));
}

/** Null where just this map has been saved already. */
export async function keepReplacedMap(
  storage: Storage,
  profileId: string,
  grid: Grid,
): Promise<SavedMap | null> {
  const ofItsSize = (await listMaps(storage.db, profileId)).filter(
    ({ width, height }) => width === grid.width && height === grid.height,
  );
  const twin = await findSavedGrid(storage, ofItsSize, (saved) => isSameGrid(saved, grid));
  return twin ? null : saveMap(storage, profileId, 'Replaced map', grid);
}

export function renameSavedMap({ db }: Storage, map: SavedMap, name: string): Promise<void> {
  return renameMap(db, map.id, name);
}

export async function deleteSavedMap({ db, files }: Storage, map: SavedMap): Promise<void> {
  const removeFile = (): Promise<void> => files.remove(map.cellsFile);
  await deleteEvenIfFull(() => deleteMapRecord(db, map.id), removeFile);
  await removeFile();
}

/** Removes the files that an interrupted save or delete left without a record. */
export async function removeStrayMapFiles(
  { db, files }: Storage,
  profileId: string,
): Promise<void> {
  const folder = mapsFolder(profileId);
  // Files are listed first, so that the records read next cover any save that was under way.
  const paths = (await files.list(folder)).map((name) => `${folder}/${name}`);
  const kept = new Set(await listMapFiles(db, profileId));
  for (const path of paths) if (!kept.has(path)) await files.remove(path);
}
