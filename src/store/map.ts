import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { findMap, listMaps, type SavedMap } from '@/lib/db/maps';
import type { Grid } from '@/lib/map/grid';
import { type ShownMap } from '@/lib/session/lastSeenMap';
import { readSavedGrid } from '@/lib/session/savedMaps';

import { useSession } from './session';
import { storage, useStored } from './stored';

export type { SavedMap };

/** The robot's live map, else the last one seen. Goals and poses are placed only on a live one. */
export function useShownMap(): ShownMap {
  return useStore(useSession().map);
}

/** It does not re-render as the map changes. */
export function useIsMapLive(): boolean {
  return useStore(useSession().map, ({ isLive }) => isLive);
}

/** Without one, a press on the canvas means nothing. */
export function useHasMap(): boolean {
  return useStore(useSession().map, ({ grid }) => grid !== null);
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
