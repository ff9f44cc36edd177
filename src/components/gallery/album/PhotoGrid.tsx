import { type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { CapturedImage } from '@/lib/model/photo';
import { space, useBreakpoints } from '@/theme';
import { gallerySize } from '@/theme/gallery';

import { PhotoTile, type PhotoTileProps } from './PhotoTile';

interface Props extends Pick<PhotoTileProps, 'shownAs' | 'onPress' | 'onLongPress'> {
  photos: readonly CapturedImage[];
  selection: ReadonlySet<string> | null;
  onEndReached(): void;
}

export function PhotoGrid({ photos, selection, onEndReached, ...tile }: Props): ReactNode {
  const [width, setWidth] = useState(0);
  const leastWidth = useBreakpoints().isShort ? gallerySize.tile : gallerySize.tabletTile;
  const columnCount = Math.max(2, Math.floor(width / leastWidth));
  return (
    // A covered screen measures 0 in a browser, and must keep its list as it is.
    <View
      style={styles.fill}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      {width > 0 && (
        <FlatList
          key={columnCount}
          testID="photo-grid"
          data={photos}
          numColumns={columnCount}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
              <PhotoTile {...tile} photo={item} isChecked={selection?.has(item.id)} />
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
