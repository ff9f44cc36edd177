import type { UseQueryResult } from '@tanstack/react-query';

import type { SqlReader } from '@/lib/db/database';
import { findEarlierPhoto, findPlaceInAlbum, type PlaceInAlbum } from '@/lib/db/galleryPhotos';
import { findPhoto, findReferencePhoto } from '@/lib/db/photos';
import { findRunSummary } from '@/lib/db/runs';
import { type Album, homeAlbumOf } from '@/lib/model/album';
import type { CapturedImage } from '@/lib/model/photo';

import { useSession } from './session';
import { useStored } from './stored';

export interface Viewing {
  photo: CapturedImage;
  place: PlaceInAlbum;
  missionName: string | undefined;
  /** What it can be compared with. */
  others: Record<'previous' | 'reference', CapturedImage | null>;
}

async function readViewing(
  sql: SqlReader,
  photo: CapturedImage,
  isAlongWaypoint: boolean,
): Promise<Viewing> {
  const { id, profileId, runId, waypoint } = photo;
  const album: Album =
    waypoint && isAlongWaypoint ? { kind: 'waypoint', id: waypoint.id } : homeAlbumOf(photo);
  const reference = waypoint && (await findReferencePhoto(sql, profileId, waypoint.id));
  return {
    photo,
    place: await findPlaceInAlbum(sql, { ...album, profileId }, id),
    missionName: runId === null ? undefined : (await findRunSummary(sql, runId))?.missionName,
    others: {
      previous: await findEarlierPhoto(sql, photo),
      reference: reference?.id === id ? null : reference,
    },
  };
}

/** Null where this robot has no such photo. The last one stays on show while the next is read. */
export function useViewing(id: string, isAlongWaypoint: boolean): UseQueryResult<Viewing | null> {
  const profileId = useSession().profile.id;
  const read = async (sql: SqlReader): Promise<Viewing | null> => {
    const photo = await findPhoto(sql, id);
    return photo?.profileId === profileId ? readViewing(sql, photo, isAlongWaypoint) : null;
  };
  return useStored(['photos'], ['viewing', profileId, id, isAlongWaypoint], read, {
    keepsLast: true,
  });
}
