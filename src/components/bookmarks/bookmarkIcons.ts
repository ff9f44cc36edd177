import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Flag from 'lucide-react-native/icons/flag';
import Gauge from 'lucide-react-native/icons/gauge';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import Wrench from 'lucide-react-native/icons/wrench';

import type { Bookmark, BookmarkIcon } from '@/lib/model/bookmark';

import type { Pin } from '../map/layers/PinLayer';
import type { Glyph } from '../ui/Icon';

export const BOOKMARK_GLYPHS: Record<BookmarkIcon, Glyph> = {
  pin: MapPin,
  home: House,
  charger: BatteryCharging,
  box: Package,
  gauge: Gauge,
  door: DoorOpen,
  flag: Flag,
  tool: Wrench,
};

export function bookmarkPins(bookmarks: readonly Bookmark[]): Pin[] {
  return bookmarks.map(({ id, pose, icon, label }) => ({
    id,
    at: pose,
    icon: BOOKMARK_GLYPHS[icon],
    label,
  }));
}
