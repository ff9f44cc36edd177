/* Which of the known maps a grid is. */
import { strToU8 } from 'fflate';

import { fingerprintOf } from './fingerprint';
import type { Grid } from './grid';
import { hasFacings, isSameMap } from './sameMap';
import { crc32 } from '../base/bytes/crc32';
import type { Sliced } from '../base/time/slices';
import { firstIdOf, type KnownMap, type MapIdentity, type Wall } from '../model/knownMap';

/** Once a map's walls span this many times the area, those that were noted say too little of it. */
const MOST_GROWTH = 1.25;

/** Fewer would fit any map, as after SLAM's first few scans. */
const LEAST_WALLS = 12;
const ENOUGH_WALLS = 100;

/** Such a note is replaced when its map is next seen, or its places would pass on too many maps. */
function isOutdoneBy(noted: readonly Wall[], walls: readonly Wall[]): boolean {
  return !hasFacings(noted) || noted.length < Math.min(ENOUGH_WALLS, walls.length);
}

function spanM2(walls: readonly Wall[]): number {
  const extent = (values: number[]): number => Math.max(...values) - Math.min(...values);
  return extent(walls.map(([x]) => x)) * extent(walls.map(([, y]) => y));
}

/** Each map is compared when it is first asked about, which takes a few milliseconds. */
export function otherMapTest(grid: Grid, known: readonly KnownMap[]): MapIdentity['isOther'] {
  const verdicts = new Map<string, boolean>();
  return (mapId) => {
    if (!mapId) return false;
    if (!verdicts.has(mapId)) {
      const walls = known.find(({ id }) => id === mapId)?.walls;
      verdicts.set(mapId, !walls || !isSameMap(walls, grid));
    }
    return verdicts.get(mapId)!;
  };
}

export interface Recognition {
  /** Null for a grid with hardly a wall. */
  id: string | null;
  /** To be stored: this map where it is new or has grown, and poorer notes of it. */
  learned: KnownMap[];
}

/** An id comes from the walls, so two devices that see the same map give it the same one. */
export function* recognize(
  grid: Grid,
  known: readonly KnownMap[],
  isOther: MapIdentity['isOther'],
): Sliced<Recognition> {
  const walls = yield* fingerprintOf(grid);
  const same: KnownMap[] = [];
  for (const map of known) {
    if (!isOther(map.id)) same.push(map);
    yield;
  }
  if (walls.length < LEAST_WALLS) return { id: null, learned: [] };
  const learned = same
    .filter((map) => isOutdoneBy(map.walls, walls))
    .map(({ id }) => ({ id, walls }));
  const [fullest] = [...learned, ...same].sort((a, b) => spanM2(b.walls) - spanM2(a.walls));
  if (fullest && spanM2(walls) <= spanM2(fullest.walls) * MOST_GROWTH)
    return { id: fullest.id, learned };
  const digest = crc32(strToU8(JSON.stringify(walls))).toString(36);
  const id = fullest ? `${firstIdOf(fullest.id)}-${digest}` : digest;
  return { id, learned: [...learned, { id, walls }] };
}
