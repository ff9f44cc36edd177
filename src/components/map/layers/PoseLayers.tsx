import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { distanceM, type Point } from '@/lib/base/geometry/pose';
import { toScreen } from '@/lib/base/geometry/viewport';
import type { Live } from '@/lib/base/live';
import type { PoseDraft } from '@/lib/map/view/mapTouches';
import { useColors } from '@/theme';
import { MAP_INK, mapOpacity, mapSize } from '@/theme/map';

import { useOverlayViewport } from '../canvas/Stage';

interface PlacedProps {
  at: Point;
  turnRad: number;
  /** Half the side of the square that its children are centred in. */
  reach: number;
  testID?: string;
  children: ReactNode;
}

/** Carries a small drawing to a pose by a transform, so that moving it draws nothing anew. */
export function Placed({ at, turnRad, reach, testID, children }: PlacedProps): ReactNode {
  const { x, y } = toScreen(useOverlayViewport(), at);
  const transform = [
    { translateX: x - reach },
    { translateY: y - reach },
    { rotate: `${-turnRad}rad` },
  ];
  const side = 2 * reach;
  return (
    <View testID={testID} style={[styles.placed, { width: side, height: side, transform }]}>
      {children}
    </View>
  );
}

const TARGET_REACH = mapSize.goalDot * 2;

/** A tapering pointer out of a dot. Without a `length` it is the dot alone. */
const Target = memo(function Target(props: { color: string; length: number | null }): ReactNode {
  const { color, length } = props;
  const { goalDot, outline } = mapSize;
  const edged = { fill: color, stroke: MAP_INK.dark, strokeWidth: outline };
  const [width, height] = [TARGET_REACH + (length ?? TARGET_REACH) + outline, 2 * TARGET_REACH];
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${-TARGET_REACH} ${-TARGET_REACH} ${width} ${height}`}
      style={styles.target}
    >
      <Circle r={TARGET_REACH} fill={color} fillOpacity={mapOpacity.area} />
      {length !== null && (
        <Path {...edged} d={`M0 ${-goalDot}L${length} 0L0 ${goalDot}Z`} strokeLinejoin="round" />
      )}
      <Circle {...edged} r={goalDot} />
      <Circle r={goalDot / 3} fill={MAP_INK.dark} />
    </Svg>
  );
});

interface PoseProps {
  pose: (Point & { theta: number }) | null;
  /** A `draft` is yellow: it has been placed, and not yet sent or saved. */
  kind: 'goal' | 'draft';
}

export function PoseLayer({ pose, kind }: PoseProps): ReactNode {
  const colors = useColors();
  if (!pose) return null;
  return (
    <Placed testID={`map-${kind}`} reach={TARGET_REACH} at={pose} turnRad={pose.theta}>
      <Target
        color={kind === 'goal' ? colors.mapGoal : colors.mapHeading}
        length={mapSize.goalArrow}
      />
    </Placed>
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
    <Placed testID="map-drag" reach={TARGET_REACH} at={draft.at} turnRad={draft.heading ?? 0}>
      <Target color={colors.mapHeading} length={draft.heading === null ? null : length} />
    </Placed>
  );
}

const styles = StyleSheet.create({
  placed: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  target: { position: 'absolute', left: 0, top: 0 },
});
