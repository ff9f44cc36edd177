/* Bringing places from the map that they were made on to the one that is shown. */
import { type Checked, ready, refused } from './checked';
import { findSavedGrid } from './savedMaps';
import type { Session } from './session';
import { unfinishedRun } from './startRun';
import { PLACE_KINDS } from './watchPlaces';
import { logEvent } from '../base/diagnostics';
import { type Pose2D, type Shift, shifted } from '../base/geometry/pose';
import { listMaps } from '../db/maps';
import { movePlaces, putPlaceMaps, readPlaceMaps } from '../db/places';
import { isSameMap } from '../map/fingerprint';
import type { Grid } from '../map/grid';
import { type Strays, withPosesOn } from '../map/placesOnMaps';
import { type Place, type PlaceMap, poseKey } from '../model/placeMaps';

export type CheckUndo = () => Checked;

/** Null where no copy of it is saved. */
export async function findOldGrid(
  { storage, profile }: Session,
  map: PlaceMap,
): Promise<Grid | null> {
  const saved = await listMaps(storage.db, profile.id);
  return findSavedGrid(storage, saved, (grid) => isSameMap(map, grid));
}

/** A run keeps the places that it began with, and would file its photos under them. */
function unlessRunning<Result>(session: Session, work: () => Promise<Result>): Checked<Result> {
  const run = unfinishedRun(session);
  return run
    ? refused(`${run.plan.mission.name} is not finished. End that run first.`)
    : ready([], work);
}

/** Without a `shift` they are confirmed where they are. Nothing is sent to the robot. */
export function checkBringPlaces(
  session: Session,
  { madeOn, places }: Strays<Place>,
  shift: Shift | null,
): Checked<CheckUndo> {
  const { db } = session.storage;
  const { id, mapFrame } = session.profile;
  const { grid } = session.map.getState();
  if (!grid || withPosesOn(grid, [], []).length === 0) {
    return refused('This map has no walls yet. Map some more first.');
  }
  const kinds = [...PLACE_KINDS, 'photos'] as const;

  return unlessRunning(session, () =>
    db.write(kinds, async (sql) => {
      const mapsBefore = await readPlaceMaps(sql, id);
      const oldKeys = new Set(madeOn.poseKeys);
      for (const map of mapsBefore.filter((other) => isSameMap(other, grid)))
        for (const key of map.poseKeys) oldKeys.delete(key);
      const origins = new Map<string, Pose2D>();
      const brought = shift ? [] : places.map(({ pose }) => pose);
      if (shift) {
        await movePlaces(sql, id, (pose) => {
          if (!oldKeys.has(poseKey(pose))) return null;
          const moved = { ...shifted(pose, shift), frame: mapFrame };
          if (!origins.has(poseKey(moved))) {
            origins.set(poseKey(moved), pose);
            brought.push(moved);
          }
          return moved;
        });
      }
      await putPlaceMaps(sql, id, withPosesOn(grid, mapsBefore, brought));
      logEvent('storage', `${shift ? 'Moved' : 'Confirmed'} ${places.length} places`);

      return () =>
        unlessRunning(session, () =>
          db.write(kinds, async (undoing) => {
            await movePlaces(undoing, id, (pose) => origins.get(poseKey(pose)) ?? null);
            await putPlaceMaps(undoing, id, mapsBefore);
          }),
        );
    }),
  );
}
