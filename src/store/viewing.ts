import type { UseQueryResult } from '@tanstack/react-query';

import type { SqlReader } from '@/lib/db/database';
import { findEarlierPhoto, findPlaceInAlbum, type PlaceInAlbum } from '@/lib/db/galleryPhotos';
import { findCaptureReference, findPhoto } from '@/lib/db/photos';
import { findRunSummary } from '@/lib/db/runs';
import { type Album, homeAlbumOf } from '@/lib/model/album';
import { type Observation, observe } from '@/lib/readings/observations';

import { useSession } from './session';
import { useStored } from './stored';

export interface Viewing {
  shown: Observation;
  place: PlaceInAlbum;
  missionName: string | undefined;
  /** What it can be compared with. */
  others: Record<'previous' | 'reference', Observation | undefined>;
}

async function readViewing(
  sql: SqlReader,
  profileId: string,
  id: string,
  isAlongCapture: boolean,
): Promise<Viewing | null> {
  const photo = await findPhoto(sql, id);
  if (photo?.profileId !== profileId) return null;
  const { runId, stepId } = photo;
  const album: Album =
    stepId !== null && isAlongCapture ? { kind: 'capture', id: stepId } : homeAlbumOf(photo);
  const previous = await findEarlierPhoto(sql, photo);
  const reference = stepId === null ? null : await findCaptureReference(sql, profileId, stepId);
  const others = [previous, reference].flatMap((other) => (other && other.id !== id ? other : []));
  const [shown, ...observed] = await observe(sql, [photo, ...others]);
  if (!shown) return null;
  return {
    shown,
    place: await findPlaceInAlbum(sql, { ...album, profileId }, id),
    missionName: runId === null ? undefined : (await findRunSummary(sql, runId))?.missionName,
    others: {
      previous: observed.find((other) => other.photo === previous),
      reference: observed.find((other) => other.photo === reference),
    },
  };
}

/** Null where this robot has no such photo. The last one stays on show while the next is read. */
export function useViewing(id: string, isAlongCapture: boolean): UseQueryResult<Viewing | null> {
  const profileId = useSession().profile.id;
  return useStored(
    ['photos', 'missions'],
    ['viewing', profileId, id, isAlongCapture],
    (db) => readViewing(db, profileId, id, isAlongCapture),
    { keepsLast: true },
  );
}
