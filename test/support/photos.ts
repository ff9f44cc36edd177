import { photoPath } from '@/lib/capture/photoPaths';
import { MANUAL_FILING } from '@/lib/capture/photographer';
import type { Database } from '@/lib/db/database';
import { type CapturedImage, NO_REVIEW } from '@/lib/model/photo';

export function aPhoto(changes: Partial<CapturedImage> = {}): CapturedImage {
  const { id = 'photo', profileId = 'profile', format = 'jpeg' } = changes;
  return {
    ...MANUAL_FILING,
    id,
    profileId,
    format,
    filePath: photoPath({ id, profileId }, format),
    thumbnailPath: null,
    byteCount: 1000,
    width: 16,
    height: 8,
    topic: '/camera/image_raw/compressed',
    pose: null,
    offset: null,
    flags: [],
    subjectBox: null,
    isSearched: false,
    ...NO_REVIEW,
    takenAt: 0,
    ...changes,
  };
}

/** A bare run for photos to belong to. */
export const recordRun = (db: Database, id: string) =>
  db.write(['runs'], (sql) =>
    sql.run(
      `INSERT INTO runs (id, profile_id, mission_name, scope, status, started_at, lap, current_step,
         waypoint_count, waypoints_reached, waypoints_missed, steps_not_done)
       VALUES (?, 'profile', 'Patrol', 'whole', 'succeeded', 0, 1, 0, 0, 0, 0, 0)`,
      [id],
    ),
  );
