/* Ties each new place to the map that is shown, and tells which places belong to another. */
import type { ShownMap } from './lastSeenMap';
import { logError } from '../base/diagnostics';
import type { Pose2D } from '../base/geometry/pose';
import { createLive, type Live } from '../base/live';
import { createSerialQueue } from '../base/time/serialQueue';
import type { RecordKind } from '../db/database';
import { listPlaces, putPlaceMaps, readPlaceMaps } from '../db/places';
import type { Storage } from '../db/storage';
import { type Strays, straysOn, withPosesOn } from '../map/placesOnMaps';
import { type Place, type PlaceMap, poseKey } from '../model/placeMaps';

export const PLACE_KINDS: readonly RecordKind[] = ['bookmarks', 'missions', 'drafts'];

export type StrayPlaces = readonly Strays<Place>[];

export interface PlacesWatch {
  /** Each pose once, the newest map first. */
  strays: Live<StrayPlaces>;
  close(): void;
}

export function isStray(strays: StrayPlaces, pose: Pose2D): boolean {
  const key = poseKey(pose);
  return strays.some(({ places }) => places.some((place) => poseKey(place.pose) === key));
}

/** Gives why a pose has no place on the map that is shown, or null where it has one. */
export type OffMap = (pose: Pose2D) => string | null;

export function offMapOf(strays: StrayPlaces, mapFrame: string): OffMap {
  const keys = new Set(strays.flatMap(({ places }) => places.map(({ pose }) => poseKey(pose))));
  return (pose) => {
    if (pose.frame !== mapFrame) return `in frame ${pose.frame}`;
    return keys.has(poseKey(pose)) ? 'from another map' : null;
  };
}

export function watchPlaces({ db }: Storage, profileId: string, map: Live<ShownMap>): PlacesWatch {
  const strays = createLive<StrayPlaces>([]);
  const enqueue = createSerialQueue();
  let stored: { places: Place[]; maps: readonly PlaceMap[]; untied: Pose2D[] } | null = null;
  let isEdited = false;

  async function read(): Promise<NonNullable<typeof stored>> {
    const byPose = new Map<string, Place>();
    for (const place of await listPlaces(db, profileId)) {
      if (!byPose.has(poseKey(place.pose))) byPose.set(poseKey(place.pose), place);
    }
    const maps = await readPlaceMaps(db, profileId);
    const tied = new Set(maps.flatMap(({ poseKeys }) => poseKeys));
    const untied = [...byPose].flatMap(([key, { pose }]) => (tied.has(key) ? [] : [pose]));
    return { places: [...byPose.values()], maps, untied };
  }

  async function look(isChanged: boolean): Promise<void> {
    const { grid, isLive } = map.getState();
    if (isChanged) stored = null;
    if (!grid) return;
    const { places, maps, untied } = (stored ??= await read());
    const found = straysOn(grid, maps, places);
    if (JSON.stringify(found) !== JSON.stringify(strays.getState())) strays.set(found);
    // Places that came from a file between sessions need not be of the map last seen here.
    const isTheirMap = isLive || isEdited || maps.length === 0;
    if (untied.length === 0 || !isTheirMap || withPosesOn(grid, maps, untied) === maps) return;
    stored = null;
    await db.write([], async (sql) =>
      putPlaceMaps(sql, profileId, withPosesOn(grid, await readPlaceMaps(sql, profileId), untied)),
    );
  }

  const lookSoon = (isChanged: boolean): void =>
    void enqueue(() => look(isChanged)).catch((error: unknown) =>
      logError('storage', 'tie places to their map', error),
    );
  const unsubscribes = [
    map.subscribe(() => lookSoon(false)),
    db.onChange((changes) => {
      if (!changes.some((kind) => PLACE_KINDS.includes(kind))) return;
      isEdited = true;
      lookSoon(true);
    }),
  ];
  lookSoon(true);
  return {
    strays,
    close() {
      for (const unsubscribe of unsubscribes) unsubscribe();
    },
  };
}
