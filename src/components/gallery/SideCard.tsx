import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useBreakpoints } from '@/theme';
import { gallerySize } from '@/theme/gallery';

import { Card } from '../ui/Surfaces';

/** The narrow card beside the photos. Over or under them, it takes half the height. */
export function SideCard({ width, children }: { width?: number; children: ReactNode }): ReactNode {
  const { isNarrow, isStacked } = useBreakpoints();
  const usualWidth = isNarrow ? gallerySize.narrowSide : gallerySize.side;
  return (
    <View style={isStacked ? { flex: 1 } : { width: width ?? usualWidth }}>
      <Card>{children}</Card>
    </View>
  );
}
