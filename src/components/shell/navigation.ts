import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Bot from 'lucide-react-native/icons/bot';
import Gamepad from 'lucide-react-native/icons/gamepad-2';
import Images from 'lucide-react-native/icons/images';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapIcon from 'lucide-react-native/icons/map';
import Video from 'lucide-react-native/icons/video';

export const SECTIONS = {
  profiles: { label: 'Robots', icon: Bot, path: '/' },
  control: { label: 'Control', icon: Gamepad, path: '/control' },
  camera: { label: 'Camera', icon: Video, path: '/camera' },
  mapping: { label: 'Mapping', icon: MapIcon, path: '/mapping' },
  bookmarks: { label: 'Bookmarks', icon: Bookmark, path: '/bookmarks' },
  missions: { label: 'Missions', icon: ListChecks, path: '/missions' },
  gallery: { label: 'Gallery', icon: Images, path: '/gallery' },
} as const;

export type Section = keyof typeof SECTIONS;

/** Goes back to a section that is open, else shows it in place of this screen, over Robots. */
export function openSection(section: Section): void {
  const { path } = SECTIONS[section];
  if (router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}

/** After a reload there is no screen behind, so the parent section opens. */
export function goBack(parent: Section): void {
  if (router.canDismiss()) router.back();
  else router.replace(SECTIONS[parent].path);
}
