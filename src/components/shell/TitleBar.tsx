import { useLocalSearchParams, usePathname } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import MenuIcon from 'lucide-react-native/icons/menu';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOptionalSession } from '@/store/session';
import { size, space, useBreakpoints } from '@/theme';

import { LinkBadge } from './LinkBadge';
import { goBack, openSection, type Section, SECTIONS } from './navigation';
import { IconButton } from '../ui/Button';
import { Island, Row } from '../ui/Surfaces';
import { Text } from '../ui/Text';
import { MenuButton } from '../ui/overlays/Menu';

export interface TitleBarProps {
  title?: string;
  /** For a screen inside a section: a Back button stands where the Control button would. */
  parent?: Section;
  /** Buttons or tabs, before the badge. */
  actions?: ReactNode;
}

function MainMenu(): ReactNode {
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

function WayBack({ parent }: Pick<TitleBarProps, 'parent'>): ReactNode {
  const pathname = usePathname();
  const session = useOptionalSession();
  // The menu opens a section bare. Another screen opens it with what it should show.
  const isOpenedByAnother = Object.keys(useLocalSearchParams()).length > 0;
  if (parent ?? isOpenedByAnother) {
    const back = (): void => goBack(parent ?? 'control');
    return <IconButton label="Back" icon={ChevronLeft} testID="back" onPress={back} />;
  }
  const { label, icon, path } = SECTIONS.control;
  if (!session || pathname === path || pathname === SECTIONS.profiles.path) return null;
  return (
    <IconButton
      label={label}
      icon={icon}
      testID="to-control"
      onPress={() => openSection('control')}
    />
  );
}

export function TitleBar({ title, parent, actions }: TitleBarProps): ReactNode {
  const { isStacked } = useBreakpoints();
  return (
    <View style={styles.bar}>
      <Island style={styles.lead}>
        <MainMenu />
        <WayBack parent={parent} />
        {title !== undefined && (
          <Text variant="section" role="heading" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
        )}
      </Island>
      <View style={styles.gap} />
      {!isStacked && actions}
      <LinkBadge />
    </View>
  );
}

/** The bar's actions, where it has no room for them. They go under the safety notices. */
export function ActionsUnderBar({ actions }: Pick<TitleBarProps, 'actions'>): ReactNode {
  return useBreakpoints().isStacked && actions && <Row style={styles.actions}>{actions}</Row>;
}

const styles = StyleSheet.create({
  bar: {
    height: size.bar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.sm,
    // Stop is drawn over this end.
    paddingRight: size.stopStrip,
    pointerEvents: 'box-none',
  },
  lead: { flexShrink: 1 },
  actions: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
    width: '100%',
  },
  title: { flexShrink: 1, paddingLeft: space.xs, paddingRight: space.lg },
  gap: { flex: 1, marginLeft: -space.sm, pointerEvents: 'none' },
});
