/*
 * Tiles are laid out once, about the place that the canvas opened on, and one animated transform
 * carries them to the present view. Overlays are redrawn a few times a second, and ride the same
 * transform in between. So a pan renders nothing at its own rate.
 */
import {
  createContext,
  type ReactNode,
  useContext,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { transformBetween, type Viewport } from '@/lib/base/geometry/viewport';
import { type Unsubscribe, systemClock } from '@/lib/base/time/clock';
import type { Grid } from '@/lib/map/grid';
import { needsRedraw, OVERSCAN, STAGE_POINTS_PER_M, withOverscan } from '@/lib/map/view/drawing';
import type { MapView } from '@/lib/map/view/mapView';
import { useMapGreys } from '@/theme/map';

import { CloseUp, FarWalls, Tiles, useTileSet } from './Tiles';
import { flatTransform } from './flatTransform';

const REDRAW_GAP_MS = 100;

const OverlayViewport = createContext<Viewport | null>(null);

/** For the layers of a `MapCanvas`: the viewport of the sheet that they draw on. */
export function useOverlayViewport(): Viewport {
  const viewport = useContext(OverlayViewport);
  if (!viewport) throw new Error('A map layer belongs inside a MapCanvas');
  return viewport;
}

function useDrawnViewport(view: MapView, opening: Viewport): Viewport {
  const [drawn, setDrawn] = useState(opening);
  useLayoutEffect(() => {
    let cancelGap: Unsubscribe | null = null;
    let last = opening;
    const redraw = (): void => {
      const now = view.viewport.getState();
      cancelGap = null;
      if (!now || !needsRedraw(last, now)) return;
      last = now;
      setDrawn(now);
      cancelGap = systemClock.after(REDRAW_GAP_MS, redraw);
    };
    redraw();
    const unsubscribe = view.viewport.subscribe(() => cancelGap ?? redraw());
    return () => {
      unsubscribe();
      cancelGap?.();
    };
  }, [view, opening]);
  return drawn;
}

interface Props {
  view: MapView;
  opening: Viewport;
  grid: Grid | null;
  children: ReactNode;
}

export function Stage({ view, opening, grid, children }: Props): ReactNode {
  const tileSet = useTileSet(grid, useMapGreys());
  const drawn = useDrawnViewport(view, opening);
  const sheet = useMemo(() => withOverscan(drawn), [drawn]);
  const { width, height } = drawn;
  const base = useMemo(() => ({ ...opening, pointsPerM: STAGE_POINTS_PER_M }), [opening]);
  const layout = useMemo(() => ({ ...base, width, height }), [base, width, height]);
  const placement = useSharedValue(transformBetween(base, opening));
  useLayoutEffect(() => {
    const place = (now: Viewport | null): void =>
      placement.set(transformBetween(base, now ?? opening));
    place(view.viewport.getState());
    return view.viewport.subscribe(place);
  }, [view, base, opening, placement]);
  const placed = useAnimatedStyle(() => ({ transform: flatTransform(placement.get()) }));

  return (
    <Animated.View aria-hidden style={[styles.stage, { width, height }, placed]}>
      {tileSet && (
        <>
          <Tiles tileSet={tileSet} layout={layout} testID="map-tile" />
          <FarWalls tileSet={tileSet} layout={layout} viewport={sheet} />
          <CloseUp tileSet={tileSet} layout={layout} viewport={sheet} />
        </>
      )}
      <View style={[styles.sheet, { transform: flatTransform(transformBetween(drawn, base)) }]}>
        <OverlayViewport value={sheet}>{children}</OverlayViewport>
      </View>
    </Animated.View>
  );
}

/** A browser then moves what it has painted, instead of painting the tiles for every frame. */
const OWN_LAYER = { backfaceVisibility: 'hidden' } as const;

const styles = StyleSheet.create({
  stage: { ...OWN_LAYER, position: 'absolute', pointerEvents: 'none' },
  sheet: { ...OWN_LAYER, position: 'absolute', inset: -OVERSCAN },
});
