/* The maps that a robot has been seen with. A place's pose holds the id of one as its `mapId`. */
import { z } from 'zod';

import type { Live } from '../base/live';

/** x and y in metres, and the way that the wall faces in degrees. Release 0.2 kept no facing. */
const wallSchema = z.tuple([z.number(), z.number(), z.number().optional()]);

export const wallsSchema = z.array(wallSchema);

/** A spot on a wall. */
export type Wall = z.output<typeof wallSchema>;

/** A map that has grown is known again under a new id, so that older places keep their own walls. */
export interface KnownMap {
  id: string;
  walls: readonly Wall[];
}

/** Which map the robot has now. One map can have several ids, so ask `isOther` and never compare. */
export interface MapIdentity {
  /** Null with no map, with one that has no walls, and for a moment after a new one has come. */
  id: string | null;
  /** False where it cannot be told: with no map, or for a place whose map is not known. */
  isOther(mapId: string | null | undefined): boolean;
}

export interface MapWatch {
  identity: Live<MapIdentity>;
  /** Once the map that has come has its id. */
  settled(): Promise<MapIdentity>;
}

export const NO_MAP: MapIdentity = { id: null, isOther: () => false };

/** The ids that a map gets as it grows all begin with its first. */
export function firstIdOf(mapId: string): string {
  return mapId.split('-')[0]!;
}
