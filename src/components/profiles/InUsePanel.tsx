import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useBookmarksOnMap } from '@/store/bookmarks';
import { useOptionalSession } from '@/store/session';
import { radius, size, space, themedStyles, useBreakpoints } from '@/theme';

import { PlacesMap } from '../bookmarks/PlacesMap';
import { bookmarkPins } from '../bookmarks/bookmarkIcons';
import { openSection, SECTIONS } from '../shell/navigation';
import { Icon } from '../ui/Icon';
import { Card } from '../ui/Surfaces';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function Whereabouts(): ReactNode {
  return (
    <Card>
      <PlacesMap pins={bookmarkPins(useBookmarksOnMap())} picking={null} />
    </Card>
  );
}

/** The robot in use, and the way to drive it. */
export function InUsePanel(): ReactNode {
  const styles = useStyles();
  const session = useOptionalSession();
  const { isRoomy, isStacked } = useBreakpoints();
  return (
    <View style={[styles.panel, isRoomy && styles.roomy, isStacked && styles.stacked]}>
      <Text variant="label" tone="second">
        {session ? 'IN USE' : 'NO ROBOT IN USE'}
      </Text>
      <Text variant="title" numberOfLines={2}>
        {session?.profile.name ?? 'Tap a robot to connect'}
      </Text>
      {isRoomy && session && <Whereabouts key={session.profile.id} />}
      <Touchable disabled={!session} onPress={() => openSection('control')} style={styles.control}>
        <Icon glyph={SECTIONS.control.icon} tone="primary" size={size.chip} />
        <Text variant="title">Control</Text>
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: { width: '32%', maxWidth: size.dialog, justifyContent: 'flex-end', gap: space.sm },
  roomy: { width: '62%', maxWidth: '62%' },
  stacked: { width: '100%', maxWidth: '100%' },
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
