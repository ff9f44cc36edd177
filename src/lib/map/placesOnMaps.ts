import { fingerprintOf, isSameMap } from './fingerprint';
import type { Grid } from './grid';
import type { Pose2D } from '../base/geometry/pose';
import { type PlaceMap, poseKey } from '../model/placeMaps';

export interface Strays<Place> {
  madeOn: PlaceMap;
  places: Place[];
}

/** The places that were made on other maps than this one, by map, the newest first. */
export function straysOn<Place extends { pose: Pose2D }>(
  grid: Grid,
  maps: readonly PlaceMap[],
  places: readonly Place[],
): Strays<Place>[] {
  const others = maps.filter((map) => !isSameMap(map, grid));
  if (others.length === 0) return [];
  const homes = new Map(others.flatMap((map) => map.poseKeys.map((key) => [key, map] as const)));
  for (const map of maps)
    if (!others.includes(map)) for (const key of map.poseKeys) homes.delete(key);
  return others
    .reverse()
    .map((madeOn) => ({
      madeOn,
      places: places.filter(({ pose }) => homes.get(poseKey(pose)) === madeOn),
    }))
    .filter((strays) => strays.places.length > 0);
}

/** Notes that these poses hold on this map. One without a wall cannot be told from any other. */
export function withPosesOn(
  grid: Grid,
  maps: readonly PlaceMap[],
  poses: readonly Pose2D[],
): readonly PlaceMap[] {
  const { walls } = fingerprintOf(grid);
  if (walls.length === 0) return maps;
  const own = maps.filter((map) => isSameMap(map, grid)).at(-1);
  const poseKeys = [...new Set([...(own?.poseKeys ?? []), ...poses.map(poseKey)])];
  return [...maps.filter((map) => map !== own), { walls, poseKeys }];
}
