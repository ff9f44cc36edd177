import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { listPlaces, PLACE_KINDS } from '@/lib/db/places';
import type { Grid } from '@/lib/map/grid';
import type { MapIdentity } from '@/lib/model/knownMap';
import { groupPlaces, type OffMap, offMapOf, type PlaceGroup } from '@/lib/model/place';
import { findKnownGrid } from '@/lib/session/savedMaps';

import { useShownMap } from './map';
import { useSession } from './session';
import { useStored } from './stored';

export function useMapIdentity(): MapIdentity {
  return useStore(useSession().maps.compared);
}

/** Those from other maps come first. Undefined while they are read. */
export function usePlaceGroups(): PlaceGroup[] | undefined {
  const { id } = useSession().profile;
  const identity = useMapIdentity();
  const places = useStored(PLACE_KINDS, ['places', id], (db) => listPlaces(db, id)).data;
  return useMemo(() => places && groupPlaces(identity, places), [identity, places]);
}

export function useStrayCount(): number {
  const strays = usePlaceGroups()?.filter(({ kind }) => kind === 'stray') ?? [];
  return strays.reduce((sum, { places }) => sum + places.length, 0);
}

export function useOffMap(): OffMap {
  const { mapFrame } = useSession().profile;
  const identity = useMapIdentity();
  return useMemo(() => offMapOf(identity, mapFrame), [identity, mapFrame]);
}

/** Null where no copy of that map is saved. */
export function useKnownGrid(mapId: string | null): UseQueryResult<Grid | null> {
  const { storage, profile } = useSession();
  return useStored(['maps'], ['knownGrid', profile.id, mapId], async () =>
    mapId === null ? null : findKnownGrid(storage, profile.id, mapId),
  );
}

/** The map to draw something from that map on: the one shown, else a saved copy, else none. */
export function useOwnGrid(mapId: string | null | undefined): Grid | null {
  const { grid } = useShownMap();
  const isOther = useMapIdentity().isOther(mapId);
  const saved = useKnownGrid(mapId && (isOther || !grid) ? mapId : null).data ?? null;
  return isOther ? saved : (grid ?? saved);
}
