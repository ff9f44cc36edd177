import type { UseQueryResult } from '@tanstack/react-query';

import { listBookmarks } from '@/lib/db/bookmarks';
import type { Bookmark } from '@/lib/model/bookmark';

import { useOffMap } from './places';
import { useSession } from './session';
import { useStored } from './stored';

/** Those of the robot in use, oldest first. */
export function useBookmarks(): UseQueryResult<Bookmark[]> {
  const { id } = useSession().profile;
  return useStored(['bookmarks'], ['bookmarks', id], (db) => listBookmarks(db, id));
}

export function useBookmarksOnMap(): Bookmark[] {
  const offMap = useOffMap();
  return useBookmarks().data?.filter(({ pose }) => !offMap(pose)) ?? [];
}
