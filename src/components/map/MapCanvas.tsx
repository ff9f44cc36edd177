import { type ReactNode, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Point } from '@/lib/base/geometry/pose';
import type { Live } from '@/lib/base/live';
import type { Grid } from '@/lib/map/grid';
import { createMapTouches, type TouchListener } from '@/lib/map/view/mapTouches';
import { createMapView, type MapView } from '@/lib/map/view/mapView';
import { type PoseEstimate, poseOf } from '@/lib/robot/localization/localization';
import { size, space } from '@/theme';
import { useMapGreys } from '@/theme/map';

import { ScaleBar } from './canvas/ScaleBar';
import { Stage } from './canvas/Stage';
import { TouchSurface } from './canvas/TouchSurface';
import { ViewButtons } from './canvas/ViewButtons';
import { useCanvasFrame } from './canvas/useCanvasFrame';
import { DraftLayer } from './layers/PoseLayers';

const NO_POINTS: readonly Point[] = [];

/** Given `onPose`, the canvas is armed: one finger places a pose instead of panning. */
export interface MapCanvasProps extends TouchListener {
  grid: Grid | null;
  /** It opens on these instead of the known area, and again when they change, until it is moved. */
  fitPoints?: readonly Point[];
  /** The robot to keep in view, and for Recenter to follow. */
  estimate?: Live<PoseEstimate>;
  /** As a `CanvasScreen`'s canvas, it keeps clear of the bar, the tools and the stick. */
  isFullScreen?: boolean;
  hidesButtons?: boolean;
  hasScaleBar?: boolean;
  /** For a canvas that takes another's place, and goes on looking where that one did. */
  view?: MapView;
  /** Layers, from the bottom up. */
  children?: ReactNode;
}

/** A grid that can be panned and zoomed. It fills its parent. */
export function MapCanvas(props: MapCanvasProps): ReactNode {
  const { grid, fitPoints = NO_POINTS, estimate, onPose, onPress, children } = props;
  const { isFullScreen = false, hidesButtons = false } = props;
  const [view] = useState(() => props.view ?? createMapView());
  const [touches] = useState(() => createMapTouches(view));
  const opening = useStore(view.opening);
  const { insets, corner } = useCanvasFrame(isFullScreen, !hidesButtons);
  const { unknown } = useMapGreys();
  const backgroundColor = `rgb(${unknown},${unknown},${unknown})`;

  useLayoutEffect(() => touches.listen({ onPose, onPress }), [touches, onPose, onPress]);
  useLayoutEffect(() => view.update({ grid, fitPoints, insets }), [view, grid, fitPoints, insets]);
  useLayoutEffect(() => {
    const track = (now?: PoseEstimate): void => view.update({ robot: now ? poseOf(now) : null });
    track(estimate?.getState());
    return estimate?.subscribe(track);
  }, [view, estimate]);

  return (
    <View style={[styles.canvas, { backgroundColor }]}>
      <TouchSurface
        view={view}
        touches={touches}
        label={onPose ? 'Map: press to place, drag to aim' : 'Map'}
      >
        {opening && (
          <Stage view={view} opening={opening} grid={grid}>
            {children}
            <DraftLayer draft={touches.draft} />
          </Stage>
        )}
      </TouchSurface>
      {props.hasScaleBar && (
        <ScaleBar
          view={view}
          corner={{ right: insets.right, bottom: corner.bottom + size.target + space.xs }}
        />
      )}
      {!hidesButtons && <ViewButtons view={view} corner={corner} />}
    </View>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1, overflow: 'hidden' } });
