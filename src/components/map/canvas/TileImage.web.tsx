/* In a browser expo-image renders each picture three times, which for a large map delays the stick. */
import { memo, type ReactNode } from 'react';

import type { TileImageProps } from './TileImage';

export const TileImage = memo(function TileImage(props: TileImageProps): ReactNode {
  const { uri, testID, width, height, translateX, translateY, scale } = props;
  const transform = `translate(${translateX}px, ${translateY}px) scale(${scale})`;
  return (
    <img
      data-testid={testID}
      src={uri}
      alt=""
      style={{ position: 'absolute', width, height, transform }}
    />
  );
});
