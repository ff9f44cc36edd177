import type { UseQueryResult } from '@tanstack/react-query';

import { listBookmarks } from '@/lib/db/bookmarks';
import type { Bookmark } from '@/lib/model/bookmark';
import { isStray } from '@/lib/session/watchPlaces';

import { useStrayPlaces } from './places';
import { useSession } from './session';
import { useStored } from './stored';

/** Those of the robot in use, oldest first. */
export function useBookmarks(): UseQueryResult<Bookmark[]> {
  const { id } = useSession().profile;
  return useStored(['bookmarks'], ['bookmarks', id], (db) => listBookmarks(db, id));
}

/** One of another frame or another map has no place on the map that is shown. */
export function useBookmarksOnMap(): Bookmark[] {
  const { mapFrame } = useSession().profile;
  const strays = useStrayPlaces();
  const all = useBookmarks().data ?? [];
  return all.filter(({ pose }) => pose.frame === mapFrame && !isStray(strays, pose));
}
