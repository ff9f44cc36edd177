import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import type { MapTouches } from '@/lib/map/view/mapTouches';
import type { MapView } from '@/lib/map/view/mapView';
import { watchWheelZoom } from '@/platform/pointer';

import { useDragSurface } from '../../ui/useDragSurface';

interface Props {
  view: MapView;
  touches: MapTouches;
  label: string;
  children: ReactNode;
}

/** It reads the fingers themselves, since a recognised pan or pinch loses the start of its travel. */
export function TouchSurface({ view, touches, label, children }: Props): ReactNode {
  const surface = useDragSurface();
  const gesture = usePanGesture({
    testID: 'map',
    runOnJS: true,
    minDistance: 0,
    onTouchesDown({ changedTouches, numberOfTouches }) {
      if (numberOfTouches === changedTouches.length) touches.cancel();
      for (const { id, x, y } of changedTouches) touches.down(id, { x, y });
    },
    onTouchesMove: ({ changedTouches }) => touches.move(changedTouches),
    onTouchesUp({ changedTouches }) {
      for (const { id } of changedTouches) touches.up(id);
    },
    onTouchesCancel: () => touches.cancel(),
  });
  useEffect(() => {
    if (!surface.current) return;
    return watchWheelZoom(surface.current, (at, factor) => view.move(at, at, factor));
  }, [surface, view]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        ref={surface}
        testID="map"
        accessible
        role="application"
        aria-label={label}
        collapsable={false}
        style={styles.surface}
        onLayout={({ nativeEvent: { layout } }) => {
          const { width, height } = layout;
          if (width > 0 && height > 0) view.update({ size: { width, height } });
        }}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1 } });
