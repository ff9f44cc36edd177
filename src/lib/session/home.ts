import type { LocalSession } from './localSession';
import { listBookmarks, putHome } from '../db/bookmarks';
import type { Bookmark } from '../model/bookmark';
import type { Home, HomeRole } from '../model/home';
import type { MissionContent } from '../model/mission';

export async function homeFor(
  { storage, profile }: Pick<LocalSession, 'storage' | 'profile'>,
  { usesHome }: Pick<MissionContent, 'usesHome'>,
): Promise<Home | null> {
  const bookmarks = usesHome ? await listBookmarks(storage.db, profile.id) : [];
  const bookmark = bookmarks.find(({ home }) => home);
  if (!bookmark?.home) return null;
  const { home, label, pose } = bookmark;
  const { lowBatteryPercent: lowPercent, chargedPercent } = profile;
  return { ...home, label, pose, lowPercent, chargedPercent };
}

/** Null leaves the robot without a Home. A run keeps the one that it began with. */
export function setHome(
  { storage }: LocalSession,
  bookmark: Bookmark,
  role: HomeRole | null,
): Promise<void> {
  return storage.db.write(['bookmarks'], (sql) =>
    putHome(sql, bookmark.profileId, role && { bookmarkId: bookmark.id, role }),
  );
}
