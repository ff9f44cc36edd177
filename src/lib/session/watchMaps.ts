/* Knows the map that is shown, and gives it to the places that were made before any had come. */
import type { ShownMap } from './lastSeenMap';
import { logError } from '../base/diagnostics';
import { createLive, type Live } from '../base/live';
import { createSerialQueue } from '../base/time/serialQueue';
import { runSliced } from '../base/time/slices';
import { listKnownMaps, putKnownMap } from '../db/knownMaps';
import { hasPlacesWithoutMap, movePlaces, PLACE_KINDS } from '../db/places';
import type { Storage } from '../db/storage';
import type { Grid } from '../map/grid';
import { otherMapTest, recognize } from '../map/recognize';
import { type KnownMap, type MapIdentity, type MapWatch, NO_MAP } from '../model/knownMap';
import { placedOn } from '../model/place';

export interface SessionMaps extends MapWatch {
  /** For screens, which ask about many maps: `identity`, once every answer is at hand. */
  compared: Live<MapIdentity>;
  close(): void;
}

export function watchMaps(
  { db, clock }: Storage,
  profileId: string,
  shown: Live<ShownMap>,
): SessionMaps {
  const identity = createLive(NO_MAP);
  const compared = createLive(NO_MAP);
  const enqueue = createSerialQueue();
  const closed = new AbortController();
  let known: readonly KnownMap[] = [];
  /** They stay here while the disk is full. */
  let unstored: readonly KnownMap[] = [];
  let recognized: Grid | null = null;

  /** At once, so that no goal is sent on the word of the map before. */
  function compare(id = identity.getState().id): void {
    const { grid } = shown.getState();
    if (!grid) return;
    const isOther = otherMapTest(grid, [...unstored, ...known]);
    identity.set({ id: isOther(id) ? null : id, isOther });
  }

  async function load(): Promise<void> {
    const stored = await listKnownMaps(db, profileId);
    if (JSON.stringify(stored) === JSON.stringify(known)) return;
    known = stored;
    recognized = null;
    compare();
  }

  async function adoptPlaces(): Promise<void> {
    const { id } = identity.getState();
    if (id === null || !(await hasPlacesWithoutMap(db, profileId))) return;
    await db.write(PLACE_KINDS, (sql) =>
      movePlaces(sql, profileId, (pose) => (pose.mapId ? null : placedOn(id, pose))),
    );
  }

  async function look(): Promise<void> {
    const { grid } = shown.getState();
    if (!grid || grid === recognized) return;
    const all = [...unstored, ...known];
    const before = identity.getState();
    const found = await runSliced(clock, recognize(grid, all, before.isOther), closed.signal);
    if (!found) return;
    recognized = grid;
    unstored = [...found.learned, ...unstored];
    const { id } = found;
    if (shown.getState().grid === grid) {
      identity.set({ id, isOther: (mapId) => mapId !== id && before.isOther(mapId) });
      compared.set(identity.getState());
    } else compare(id);
    if (unstored.length > 0) await store();
    // Places from before maps were told apart belong to the one that was last seen.
    if (all.length === 0) await adoptPlaces();
  }

  async function store(): Promise<void> {
    await db.write([], async (sql) => {
      for (const map of unstored) await putKnownMap(sql, profileId, map);
    });
    known = await listKnownMaps(db, profileId);
    unstored = [];
  }

  const later = (...works: (() => Promise<void>)[]): void => {
    for (const work of works)
      enqueue(async () => (closed.signal.aborted ? undefined : work())).catch((error: unknown) =>
        logError('storage', 'tell which map this is', error),
      );
  };
  /** Only a map that the robot has sent since it connected is sure to be the one that it is on. */
  const adoptIfLive = async (): Promise<void> =>
    shown.getState().isLive ? adoptPlaces() : undefined;

  const unsubscribes = [
    shown.subscribe((now, before) => {
      if (now.grid !== before.grid) compare();
      const hadMap = before.isLive && identity.getState().id !== null;
      later(look, ...(hadMap ? [] : [adoptIfLive]));
    }),
    db.onChange((changes) => {
      if (changes.includes('maps')) later(load, look);
      if (changes.includes('bookmarks') || changes.includes('missions')) later(adoptIfLive);
    }),
  ];
  compare();
  later(load, look, adoptIfLive);

  return {
    identity,
    compared,
    settled: () => enqueue(async () => identity.getState()),
    close() {
      closed.abort();
      for (const unsubscribe of unsubscribes) unsubscribe();
    },
  };
}
