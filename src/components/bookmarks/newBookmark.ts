import type { Pose2D } from '@/lib/base/geometry/pose';
import type { Bookmark } from '@/lib/model/bookmark';
import { storage } from '@/store/stored';

/** Not stored yet, and without a label. */
export function newBookmark(profileId: string, pose: Pose2D): Bookmark {
  const { newId, clock } = storage();
  return { id: newId(), profileId, label: '', icon: 'pin', pose, createdAt: clock.now() };
}
