import type { UseQueryResult } from '@tanstack/react-query';

import { findCaptureReference, findPhotoToMark, findWaypointReference } from '@/lib/db/photos';
import type { CapturedImage } from '@/lib/model/photo';

import { useSession } from './session';
import { useStored } from './stored';

export function useWaypointReference(
  waypointId: string,
  topic?: string,
): UseQueryResult<CapturedImage | null> {
  const { id } = useSession().profile;
  return useStored(['photos'], ['waypointReference', id, waypointId, topic], (db) =>
    findWaypointReference(db, id, waypointId, topic),
  );
}

export function usePhotoToMark(stepId: string): UseQueryResult<CapturedImage | null> {
  const { id } = useSession().profile;
  return useStored(['photos'], ['photoToMark', id, stepId], (db) =>
    findPhotoToMark(db, id, stepId),
  );
}

export function useReferenceOf(photo: CapturedImage): UseQueryResult<CapturedImage | null> {
  const { profileId, stepId } = photo;
  return useStored(['photos'], ['referenceOf', profileId, stepId], async (db) =>
    stepId === null ? null : findCaptureReference(db, profileId, stepId),
  );
}
