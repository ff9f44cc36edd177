import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { scaleBarM } from '@/lib/map/view/drawing';
import type { MapView } from '@/lib/map/view/mapView';
import { radius, space, themedStyles } from '@/theme';

import { Text } from '../../ui/Text';

const LONGEST_BAR = 100;

interface Props {
  view: MapView;
  corner: { right: number; bottom: number };
}

export function ScaleBar({ view, corner }: Props): ReactNode {
  const styles = useStyles();
  const pointsPerM = useStore(view.viewport, (viewport) => viewport?.pointsPerM);
  if (!pointsPerM) return null;
  const lengthM = scaleBarM(LONGEST_BAR / pointsPerM);
  return (
    <View style={[styles.scale, corner]}>
      <Text variant="label" testID="map-scale">
        {lengthM} m
      </Text>
      <View style={[styles.bar, { width: lengthM * pointsPerM }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  scale: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.xs,
    borderRadius: radius.chip,
    backgroundColor: colors.floating,
    pointerEvents: 'none',
  },
  bar: { height: space.sm, borderWidth: space.xxs, borderTopWidth: 0, borderColor: colors.text },
}));
