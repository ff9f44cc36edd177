import { router } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type SavedMap, useSavedMaps } from '@/store/map';
import { size, space } from '@/theme';

import { askToDeleteMap, askToRenameMap, describeMap, exportMap } from './savedMapActions';
import { IconButton } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Loaded } from '../ui/Loaded';
import { Card, Row } from '../ui/Surfaces';
import { Text } from '../ui/Text';
import { DELETE, EDIT, RowMenu } from '../ui/overlays/Menu';

function MapRow({ map, onOpen }: { map: SavedMap; onOpen(): void }): ReactNode {
  const open = (): void => {
    onOpen();
    router.push({ pathname: '/saved-map', params: { id: map.id } });
  };
  return (
    <ListRow
      testID="map-row"
      title={map.name}
      detail={describeMap(map)}
      leading={<Icon glyph={MapIcon} tone="second" />}
      onPress={open}
    >
      <RowMenu
        subject={map.name}
        items={[
          {
            label: 'Export for Nav2',
            icon: Share,
            testID: 'action-export',
            onPress: () => exportMap(map),
          },
          { ...EDIT, label: 'Rename', onPress: () => askToRenameMap(map) },
          { ...DELETE, onPress: () => askToDeleteMap(map) },
        ]}
      />
    </ListRow>
  );
}

/** Beside the tool strip. It is not an overlay, since its rows open menus of their own. */
export function SavedMapsPanel({ onClose }: { onClose(): void }): ReactNode {
  const query = useSavedMaps();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.area, insets]}>
      <Card style={styles.panel}>
        <Row style={styles.heading}>
          <Text variant="section" role="heading">
            Saved maps
          </Text>
          <IconButton label="Close" icon={X} onPress={onClose} />
        </Row>
        <Loaded query={query}>
          {(maps) =>
            maps.length > 0 ? (
              <FlatList
                data={maps}
                renderItem={({ item }) => <MapRow map={item} onOpen={onClose} />}
              />
            ) : (
              <EmptyState
                icon={MapIcon}
                title="No saved maps"
                hint="Save map keeps a copy of the robot's map here."
              />
            )
          }
        </Loaded>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', alignItems: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    width: size.dialog - space.xxl,
    marginTop: size.bar + space.xxs,
    marginRight: size.toolWidth + space.lg,
    marginBottom: space.sm,
  },
  heading: { justifyContent: 'space-between', paddingLeft: space.md, paddingRight: space.xs },
});
