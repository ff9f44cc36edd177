import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Observation } from '@/lib/readings/observations';
import { space, useBreakpoints } from '@/theme';
import { gallerySize } from '@/theme/gallery';

import { PhotoTile, type PhotoTileProps } from './PhotoTile';
import { useSize } from '../../ui/useSize';

interface Props extends Pick<PhotoTileProps, 'isByCapture' | 'onPress' | 'onLongPress'> {
  observations: readonly Observation[];
  header?: ReactElement;
  selection: ReadonlySet<string> | null;
  onEndReached(): void;
}

export function PhotoGrid(props: Props): ReactNode {
  const { observations, header, selection, onEndReached, ...tile } = props;
  const [{ width }, onLayout] = useSize();
  const leastWidth = useBreakpoints().isShort ? gallerySize.tile : gallerySize.tabletTile;
  const columnCount = Math.max(2, Math.floor(width / leastWidth));
  return (
    <View style={styles.fill} onLayout={onLayout}>
      {width > 0 && (
        <FlatList
          key={columnCount}
          testID="photo-grid"
          data={observations}
          ListHeaderComponent={header}
          numColumns={columnCount}
          keyExtractor={({ photo }) => photo.id}
          renderItem={({ item }) => (
            <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
              <PhotoTile {...tile} observation={item} isChecked={selection?.has(item.photo.id)} />
            </View>
          )}
          contentContainerStyle={styles.cell}
          initialNumToRender={4}
          windowSize={5}
          onEndReached={onEndReached}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, cell: { padding: space.xs } });
