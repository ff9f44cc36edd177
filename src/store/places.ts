import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Grid } from '@/lib/map/grid';
import type { PlaceMap } from '@/lib/model/placeMaps';
import { findOldGrid } from '@/lib/session/movePlaces';
import { type OffMap, offMapOf, type StrayPlaces } from '@/lib/session/watchPlaces';

import { useSession } from './session';
import { useStored } from './stored';

/** Those that were made on another map than the one shown. */
export function useStrayPlaces(): StrayPlaces {
  return useStore(useSession().strayPlaces);
}

export function useOffMap(): OffMap {
  const { mapFrame } = useSession().profile;
  const strays = useStrayPlaces();
  return useMemo(() => offMapOf(strays, mapFrame), [strays, mapFrame]);
}

export function useOldGrid(map: PlaceMap): UseQueryResult<Grid | null> {
  const session = useSession();
  return useStored(['maps'], ['oldGrid', map.walls], () => findOldGrid(session, map));
}
