import { useStore } from 'zustand';

import type { Bookmark } from '@/lib/model/bookmark';
import { type Dock, isDock } from '@/lib/robot/docking/dockActions';
import type { Contact } from '@/lib/robot/power/powerState';

import { useBookmarks } from './bookmarks';
import { useSession } from './session';

export function dockOf({ home, label, pose }: Bookmark): Dock | null {
  return isDock(home) ? { ...home, label, pose } : null;
}

/** Home, where that is a dock. */
export function useDock(): Dock | null {
  const home = useBookmarks().data?.find((bookmark) => bookmark.home);
  return home ? dockOf(home) : null;
}

export function useContact(dock: Dock | null): Contact {
  const { power } = useSession().robot;
  return useStore(power.state, () => power.contact(dock));
}
