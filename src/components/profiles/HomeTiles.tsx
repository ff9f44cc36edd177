import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useBookmarksOnMap } from '@/store/bookmarks';
import { useOptionalSession } from '@/store/session';
import { radius, size, space, themedStyles, useBreakpoints } from '@/theme';

import { PlacesMap } from '../bookmarks/PlacesMap';
import { bookmarkPins } from '../bookmarks/bookmarkIcons';
import { openSection, type Section, SECTIONS } from '../shell/navigation';
import { Icon } from '../ui/Icon';
import { Card } from '../ui/Surfaces';
import { Text } from '../ui/Text';
import { ToolButton } from '../ui/ToolButton';
import { Touchable } from '../ui/Touchable';

const TILE_ROWS: Section[][] = [
  ['camera', 'mapping', 'bookmarks'],
  ['missions', 'gallery'],
];

function Whereabouts(): ReactNode {
  return (
    <Card>
      <PlacesMap pins={bookmarkPins(useBookmarksOnMap())} picking={null} />
    </Card>
  );
}

/** The way into each section of the robot in use. They work offline too. */
export function HomeTiles(): ReactNode {
  const styles = useStyles();
  const session = useOptionalSession();
  const { isRoomy, isStacked } = useBreakpoints();
  return (
    <View style={[styles.tiles, isRoomy && styles.roomy, isStacked && styles.stacked]}>
      <Text variant="label" tone="second">
        {session ? 'IN USE' : 'NO ROBOT IN USE'}
      </Text>
      <Text variant="title" numberOfLines={1}>
        {session?.profile.name ?? 'Tap a robot to connect'}
      </Text>
      {isRoomy && session && <Whereabouts key={session.profile.id} />}
      {TILE_ROWS.map((sections, row) => (
        <View key={row} style={styles.row}>
          {sections.map((section) => (
            <ToolButton
              key={section}
              label={SECTIONS[section].label}
              icon={SECTIONS[section].icon}
              tone="primary"
              disabled={!session}
              onPress={() => openSection(section)}
              style={styles.tile}
            />
          ))}
        </View>
      ))}
      <Touchable disabled={!session} onPress={() => openSection('control')} style={styles.control}>
        <Icon glyph={SECTIONS.control.icon} tone="primary" size={size.chip} />
        <Text variant="title">Control</Text>
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tiles: { width: '42%', maxWidth: size.dialog, justifyContent: 'flex-end', gap: space.sm },
  roomy: { width: '62%', maxWidth: '62%' },
  stacked: { width: '100%', maxWidth: '100%' },
  row: { flexDirection: 'row', gap: space.sm, height: size.homeTile, flexShrink: 1 },
  tile: { flex: 1, backgroundColor: colors.card },
  control: {
    height: size.homeTile,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    borderRadius: radius.card,
    borderWidth: size.border,
    borderColor: colors.activeIcon,
    backgroundColor: colors.selectedFill,
  },
}));
