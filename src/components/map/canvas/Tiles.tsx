import { memo, type ReactNode, useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { toScreen, type Viewport } from '@/lib/base/geometry/viewport';
import { systemClock } from '@/lib/base/time/clock';
import { runSliced } from '@/lib/base/time/slices';
import { pointOfCell } from '@/lib/map/cells';
import type { Grid, GridInfo } from '@/lib/map/grid';
import { closeUpPatches, type Patch } from '@/lib/map/tiles/closeUp';
import { cutPixels, type Palette, type TileBox, tilePng } from '@/lib/map/tiles/tilePng';
import type { TileSet } from '@/lib/map/tiles/tileSet';
import { createTiler } from '@/lib/map/tiles/tiler';
import { coarseWalls, wallCells } from '@/lib/map/tiles/walls';
import { MAP_TINTS } from '@/theme/map';

import { type Placement, TileImage } from './TileImage';

const CLOSE_UP_DELAY_MS = 130;

export function useTileSet(grid: Grid | null, palette: Palette): TileSet | null {
  const [tiler] = useState(() => createTiler(systemClock));
  useLayoutEffect(() => {
    if (grid) tiler.order({ grid, palette });
  }, [tiler, grid, palette]);
  // Not deferred: each pose and scan would restart that render, for up to 5 s on a slow phone.
  const tileSet = useStore(tiler.tileSet);
  return grid && tileSet;
}

/** By a transform, since layout rounds to whole pixels and zooming in would enlarge the error. */
function place(grid: GridInfo, box: TileBox, pixelsPerCell: number, layout: Viewport): Placement {
  const row = grid.height - box.top - box.height / 2;
  const middle = toScreen(layout, pointOfCell(grid, box.left + box.width / 2, row));
  const [width, height] = [box.width * pixelsPerCell, box.height * pixelsPerCell];
  const scale = (grid.resolution * layout.pointsPerM) / pixelsPerCell;
  return {
    width,
    height,
    translateX: middle.x - width / 2,
    translateY: middle.y - height / 2,
    scale,
  };
}

interface Props {
  tileSet: TileSet;
  /** The viewport that the pictures are laid out for. */
  layout: Viewport;
}

export const Tiles = memo(function Tiles(props: Props & { testID: string }): ReactNode {
  const { layout, testID } = props;
  const { grid, tiles } = props.tileSet;
  return tiles.map((tile) => (
    <TileImage
      key={`${tile.left},${tile.top}`}
      testID={testID}
      uri={tile.uri}
      {...place(grid, tile, 1, layout)}
    />
  ));
});

const CloseUpPatch = memo(function CloseUpPatch(props: Props & Patch): ReactNode {
  const { tileSet, layout, left, top, width, height, scale } = props;
  const uri = useMemo(() => {
    const box = { left, top, width, height };
    return tilePng(cutPixels(tileSet.grid, box), box, { palette: tileSet.palette, scale });
  }, [tileSet, left, top, width, height, scale]);
  return (
    <TileImage testID="map-close-up" uri={uri} {...place(tileSet.grid, props, scale, layout)} />
  );
});

/** Sharp patches over the tiles, made once the view has come to rest. */
export function CloseUp({ tileSet, layout, viewport }: Props & { viewport: Viewport }): ReactNode {
  const [rested, setRested] = useState(viewport);
  useEffect(() => systemClock.after(CLOSE_UP_DELAY_MS, () => setRested(viewport)), [viewport]);
  return closeUpPatches(tileSet.grid, rested).map((patch) => (
    <CloseUpPatch
      key={`${patch.scale},${patch.left},${patch.top}`}
      tileSet={tileSet}
      layout={layout}
      {...patch}
    />
  ));
}

/** The walls once more, while the map is zoomed out so far that its own fade. */
export function FarWalls({ tileSet, layout, viewport }: Props & { viewport: Viewport }): ReactNode {
  const { grid } = tileSet;
  const factor = wallCells(grid, viewport.pointsPerM);
  const [walls, setWalls] = useState<Grid | null>(null);
  if (factor === 1 && walls) setWalls(null);
  useEffect(() => {
    if (factor === 1) return;
    const outdated = new AbortController();
    void runSliced(systemClock, coarseWalls(grid, factor), outdated.signal).then(
      (made) => made && setWalls(made),
    );
    return () => outdated.abort();
  }, [grid, factor]);
  const wallTiles = useTileSet(walls, MAP_TINTS.walls);
  return wallTiles && <Tiles tileSet={wallTiles} layout={layout} testID="map-walls" />;
}
