import { usePathname } from 'expo-router';
import MenuIcon from 'lucide-react-native/icons/menu';
import type { ReactNode } from 'react';

import { openSection, type Section, SECTIONS } from './navigation';
import { MenuButton } from '../ui/overlays/Menu';

export function MainMenu(): ReactNode {
  const pathname = usePathname();
  const items = (Object.keys(SECTIONS) as Section[]).map((section) => {
    const { label, icon, path } = SECTIONS[section];
    const isSelected = path === pathname;
    const onPress = (): unknown => isSelected || openSection(section);
    return { label, icon, isSelected, onPress, testID: `menu-${section}` };
  });
  return (
    <MenuButton
      label="Menu"
      icon={MenuIcon}
      hidesLabel="always"
      variant="bare"
      testID="menu"
      items={items}
    />
  );
}
