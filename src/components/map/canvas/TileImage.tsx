import { Image } from 'expo-image';
import { memo, type ReactNode } from 'react';

import type { ViewTransform } from '@/lib/base/geometry/viewport';

import { flatTransform } from './flatTransform';

export interface Placement extends ViewTransform {
  width: number;
  height: number;
}

export interface TileImageProps extends Placement {
  uri: string;
  testID: string;
}

/** Stretched to its size, at once and uncached. */
export const TileImage = memo(function TileImage(props: TileImageProps): ReactNode {
  const { uri, testID, width, height } = props;
  return (
    <Image
      testID={testID}
      source={{ uri }}
      accessibilityLabel=""
      contentFit="fill"
      cachePolicy="none"
      allowDownscaling={false}
      transition={0}
      style={{ position: 'absolute', width, height, transform: flatTransform(props) }}
    />
  );
});
