/* Bookmarks and waypoints, and the maps that they are on. */
import { firstIdOf, type MapIdentity } from './knownMap';
import type { Pose2D } from '../base/geometry/pose';

/** A bookmark or a waypoint. */
export interface Place {
  label: string;
  pose: Pose2D;
}

/** Gives why a pose has no place on the map that is shown, or null where it has one. */
export type OffMap = (pose: Pose2D) => string | null;

export function offMapOf(identity: MapIdentity, mapFrame: string): OffMap {
  return (pose) => {
    if (pose.frame !== mapFrame) return `in frame ${pose.frame}`;
    return identity.isOther(pose.mapId) ? 'from another map' : null;
  };
}

/** A pose that has just been chosen on that map. With none, it gets the next that the robot sends. */
export function placedOn(mapId: string | null, { x, y, theta, frame }: Pose2D): Pose2D {
  return { x, y, theta, frame, ...(mapId !== null && { mapId }) };
}

/** It remembers where it came from, so that a wrong confirmation can be mended by a move. */
export function confirmedOn(mapId: string | null, pose: Pose2D): Pose2D {
  const madeOn = pose.madeOn ?? pose.mapId;
  return { ...placedOn(mapId, pose), ...(madeOn !== undefined && { madeOn }) };
}

/** Places that one move brings to where they belong. */
export interface PlaceGroup {
  key: string;
  /** From another map; confirmed on this one as they were; or made on it. */
  kind: 'stray' | 'confirmed' | 'own';
  /** The map on which they were right. Null for this one. */
  madeOn: string | null;
  places: Place[];
}

export function groupOf(identity: MapIdentity, pose: Pose2D): Omit<PlaceGroup, 'places'> {
  const isStray = identity.isOther(pose.mapId);
  const madeOn = (isStray ? pose.mapId : pose.madeOn) ?? null;
  if (madeOn === null) return { key: 'own', kind: 'own', madeOn };
  const kind = isStray ? 'stray' : 'confirmed';
  return { key: `${kind} ${firstIdOf(madeOn)}`, kind, madeOn };
}

const KINDS_BY_URGENCY: readonly PlaceGroup['kind'][] = ['stray', 'confirmed', 'own'];

export function groupPlaces(identity: MapIdentity, places: readonly Place[]): PlaceGroup[] {
  const groups = new Map<string, PlaceGroup>();
  for (const place of places) {
    const own = groupOf(identity, place.pose);
    const group = groups.get(own.key) ?? { ...own, places: [] };
    group.places.push(place);
    groups.set(own.key, group);
  }
  return KINDS_BY_URGENCY.flatMap((kind) =>
    [...groups.values()].filter((one) => one.kind === kind),
  );
}
