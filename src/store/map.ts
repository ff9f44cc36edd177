import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { createLive } from '@/lib/base/live';
import type { Unsubscribe } from '@/lib/base/time/clock';
import { findMap, listMaps, type SavedMap } from '@/lib/db/maps';
import type { Grid } from '@/lib/map/grid';
import { openLastSeenMap, type ShownMap } from '@/lib/savedMaps/lastSeenMap';
import { readSavedGrid, removeStrayMapFiles } from '@/lib/savedMaps/savedMaps';

import { type Session, sessionStore, useSession } from './session';
import { storage, useStored } from './stored';
import { attempt } from './toasts';

const NO_MAP: ShownMap = { grid: null, isLive: false, isLoading: false };

const shownMap = createLive(NO_MAP);
let leaveSession: Unsubscribe | undefined;

function enterSession({ profile, robot }: Session): Unsubscribe {
  const lastSeen = openLastSeenMap(storage(), profile.id, robot.map);
  shownMap.set(lastSeen.shown.getState());
  const unsubscribe = lastSeen.shown.subscribe(shownMap.set);
  void attempt('tidy the saved maps', () => removeStrayMapFiles(storage(), profile.id));
  return () => {
    unsubscribe();
    lastSeen.close();
    shownMap.set(NO_MAP);
  };
}

function followSession({ session }: { session: Session | null }): void {
  leaveSession?.();
  leaveSession = session ? enterSession(session) : undefined;
}

followSession(sessionStore.getState());
sessionStore.subscribe(followSession);

/** The robot's live map, else the last one seen. Goals and poses are placed only on a live one. */
export function useShownMap(): ShownMap {
  return useStore(shownMap);
}

/** It does not re-render as the map changes. */
export function useIsMapLive(): boolean {
  return useStore(shownMap, ({ isLive }) => isLive);
}

export function useSavedMaps(): UseQueryResult<SavedMap[]> {
  const { id } = useSession().profile;
  return useStored(['maps'], ['maps', id], (db) => listMaps(db, id));
}

export function useSavedMap(id: string): UseQueryResult<SavedMap | null> {
  return useStored(['maps'], ['map', id], (db) => findMap(db, id));
}

/** A map's cells never change, so they are read once. */
export function useSavedGrid(map: SavedMap): UseQueryResult<Grid> {
  return useStored([], ['grid', map.id], () => readSavedGrid(storage(), map));
}
