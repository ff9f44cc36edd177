import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/lib/base/geometry/viewport';

/** A view's size, and its `onLayout`. A covered screen measures 0 in a browser, which is ignored. */
export function useSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  return [
    size,
    ({ nativeEvent: { layout } }) => {
      if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
    },
  ];
}
