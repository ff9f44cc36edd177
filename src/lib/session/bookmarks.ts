import { type Checked, ready } from './checked';
import type { Session } from './session';
import type { Pose2D } from '../base/geometry/pose';
import { countOf } from '../base/text';
import { deleteBookmark, missionsUsingBookmark, saveBookmark } from '../db/bookmarks';
import type { Bookmark } from '../model/bookmark';

/** Not stored yet, and without a label. */
export function newBookmark({ profile, storage }: Session, pose: Pose2D): Bookmark {
  const createdAt = storage.clock.now();
  return { id: storage.newId(), profileId: profile.id, label: '', icon: 'pin', pose, createdAt };
}

export function keepBookmark({ storage }: Session, bookmark: Bookmark): Promise<void> {
  return saveBookmark(storage.db, bookmark);
}

export async function checkDeleteBookmark(session: Session, bookmark: Bookmark): Promise<Checked> {
  const { db } = session.storage;
  const names = (await missionsUsingBookmark(db, bookmark)).map(({ name }) => `“${name}”`);
  const message =
    names.length === 0
      ? 'No mission uses it.'
      : `It is used by ${countOf(names.length, 'mission')}: ${names.join(', ')}. Those waypoints will stay where they are, as fixed poses.`;
  const title = `Delete ${bookmark.label}?`;
  return ready([{ title, message, confirmLabel: 'Delete', isDestructive: true }], () =>
    deleteBookmark(db, bookmark),
  );
}
