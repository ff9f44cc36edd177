import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { distanceM, type Point } from '@/lib/base/geometry/pose';
import { toScreen } from '@/lib/base/geometry/viewport';
import type { Live } from '@/lib/base/live';
import type { PoseDraft } from '@/lib/map/view/mapTouches';
import { useColors } from '@/theme';
import { MAP_INK, mapOpacity, mapSize } from '@/theme/map';

import { Sheet } from './Sheet';
import { useOverlayViewport } from '../canvas/Stage';

interface PlacedProps {
  at: Point;
  turnRad: number;
  children: ReactNode;
}

/** Its children are drawn in screen points about `at`, with +x along the heading. */
export function Placed({ at, turnRad, children }: PlacedProps): ReactNode {
  const { x, y } = toScreen(useOverlayViewport(), at);
  const [cos, sin] = [Math.cos(turnRad), Math.sin(turnRad)];
  return <G transform={[cos, -sin, sin, cos, x, y]}>{children}</G>;
}

/** A tapering pointer out of a dot. Without a `length` it is the dot alone. */
function Target({ color, length }: { color: string; length: number | null }): ReactNode {
  const { goalDot, outline } = mapSize;
  const edged = { fill: color, stroke: MAP_INK.dark, strokeWidth: outline };
  return (
    <>
      <Circle r={goalDot * 2} fill={color} fillOpacity={mapOpacity.area} />
      {length !== null && (
        <Path {...edged} d={`M0 ${-goalDot}L${length} 0L0 ${goalDot}Z`} strokeLinejoin="round" />
      )}
      <Circle {...edged} r={goalDot} />
      <Circle r={goalDot / 3} fill={MAP_INK.dark} />
    </>
  );
}

interface PoseProps {
  pose: (Point & { theta: number }) | null;
  /** A `draft` is yellow: it has been placed, and not yet sent or saved. */
  kind: 'goal' | 'draft';
}

export function PoseLayer({ pose, kind }: PoseProps): ReactNode {
  const colors = useColors();
  if (!pose) return null;
  return (
    <Sheet testID={`map-${kind}`}>
      <Placed at={pose} turnRad={pose.theta}>
        <Target
          color={kind === 'goal' ? colors.mapGoal : colors.mapHeading}
          length={mapSize.goalArrow}
        />
      </Placed>
    </Sheet>
  );
}

/** The pose under a finger, with its arrow reaching to that finger. */
export function DraftLayer(props: { draft: Live<PoseDraft | null> }): ReactNode {
  const draft = useStore(props.draft);
  const { pointsPerM } = useOverlayViewport();
  const colors = useColors();
  if (!draft) return null;
  const length = Math.max(mapSize.goalArrow, distanceM(draft.at, draft.to) * pointsPerM);
  return (
    <Sheet testID="map-drag">
      <Placed at={draft.at} turnRad={draft.heading ?? 0}>
        <Target color={colors.mapHeading} length={draft.heading === null ? null : length} />
      </Placed>
    </Sheet>
  );
}
