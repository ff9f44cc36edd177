import type { ReactNode } from 'react';

import { useOwnGrid } from '@/store/places';

import { MapCanvas, type MapCanvasProps } from './MapCanvas';

interface Props extends Pick<MapCanvasProps, 'fitPoints' | 'children'> {
  mapId: string | null | undefined;
}

/** For a run or a photo: the map that it was made on, or none where no copy of that is kept. */
export function PastMap({ mapId, ...canvas }: Props): ReactNode {
  return <MapCanvas {...canvas} grid={useOwnGrid(mapId)} hidesButtons />;
}
