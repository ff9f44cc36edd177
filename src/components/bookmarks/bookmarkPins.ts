import type { Bookmark } from '@/lib/model/bookmark';

import { BOOKMARK_GLYPHS } from './bookmarkIcons';
import type { Pin } from '../map/layers/PinLayer';

/** One in another frame has no place on this map. */
export function bookmarkPins(bookmarks: readonly Bookmark[], mapFrame: string): Pin[] {
  return bookmarks
    .filter(({ pose }) => pose.frame === mapFrame)
    .map(({ id, pose, icon, label }) => ({ id, at: pose, icon: BOOKMARK_GLYPHS[icon], label }));
}
