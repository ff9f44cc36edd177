/* What Nav2 believes. Each of these asks the robot for its layer while it is drawn. */
import type { ReactNode } from 'react';

import { useLayer, useShownLayers } from '@/store/layers';
import { useSession } from '@/store/session';
import { useColors } from '@/theme';
import { MAP_TINTS, MAP_TONES, mapSize } from '@/theme/map';

import { DotLayer } from './Sheet';
import { useOverlayViewport } from '../canvas/Stage';
import { Tiles, useTileSet } from '../canvas/Tiles';

export function LocalCostmapLayer(): ReactNode {
  const costmap = useLayer(useSession().robot.layers.localCostmap);
  const { mapObstacle, mapTooNear } = useColors();
  const { pointsPerM } = useOverlayViewport();
  if (!costmap) return null;
  const dot = costmap.cellM * Math.SQRT2 * pointsPerM;
  return (
    <>
      <DotLayer points={costmap.tooNear} color={mapTooNear} size={dot} />
      <DotLayer points={costmap.obstacles} color={mapObstacle} size={dot} testID="map-costmap" />
    </>
  );
}

function GridLayer({ name }: { name: 'globalCostmap' | 'keepOut' }): ReactNode {
  const tileSet = useTileSet(useLayer(useSession().robot.layers[name]), MAP_TINTS[name]);
  const layout = useOverlayViewport();
  return tileSet && <Tiles tileSet={tileSet} layout={layout} testID={`map-${name}`} />;
}

function ParticleLayer(): ReactNode {
  const points = useLayer(useSession().robot.layers.particles) ?? [];
  const color = MAP_TONES.success;
  return <DotLayer points={points} color={color} size={mapSize.laserDot} testID="map-particles" />;
}

/** Those that are switched on under Layers. */
export function ChosenLayers(): ReactNode {
  const shown = useShownLayers();
  return (
    <>
      {shown.globalCostmap && <GridLayer name="globalCostmap" />}
      {shown.keepOut && <GridLayer name="keepOut" />}
      {shown.localCostmap && <LocalCostmapLayer />}
      {shown.particles && <ParticleLayer />}
    </>
  );
}
