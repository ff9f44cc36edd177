import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import type { ImageStyle } from 'react-native';

export interface TileImageProps {
  uri: string;
  testID: string;
  style: ImageStyle;
}

/** Stretched to its style's size, at once and uncached. */
export function TileImage({ uri, testID, style }: TileImageProps): ReactNode {
  return (
    <Image
      testID={testID}
      source={{ uri }}
      accessibilityLabel=""
      contentFit="fill"
      cachePolicy="none"
      allowDownscaling={false}
      transition={0}
      style={style}
    />
  );
}
