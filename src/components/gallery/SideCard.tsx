import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBreakpoints } from '@/theme';
import { gallerySize } from '@/theme/gallery';

import { Card } from '../ui/Surfaces';

/** The narrow card beside the photos. */
export function SideCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={useBreakpoints().isNarrow ? styles.narrow : styles.wide}>
      <Card>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  wide: { width: gallerySize.side },
  narrow: { width: gallerySize.narrowSide },
});
