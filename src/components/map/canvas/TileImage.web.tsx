/* In a browser expo-image renders each picture three times, which for a large map delays the stick. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TileImageProps } from './TileImage';

export function TileImage({ uri, testID, style }: TileImageProps): ReactNode {
  return (
    <View testID={testID} style={style}>
      <img src={uri} alt="" width="100%" height="100%" draggable={false} />
    </View>
  );
}
