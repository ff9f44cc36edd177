import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Pose2D } from '@/lib/base/geometry/pose';
import type { PoseDraft } from '@/lib/map/view/mapTouches';
import { poseOf } from '@/lib/robot/localization/localization';
import { useShownMap } from '@/store/map';
import { useIsConnected, useRobotValue, useSession } from '@/store/session';
import { size, space } from '@/theme';

import { MapCanvas, type MapCanvasProps } from './MapCanvas';
import { MapNotices, useNoMapWords } from './MapNotices';
import { Island } from '../ui/Surfaces';
import { Text } from '../ui/Text';

interface Props extends Omit<MapCanvasProps, 'grid' | 'estimate' | 'onPose'> {
  /** Arms the map. A press without a drag faces away from the robot, as it would on arriving. */
  onPose?(pose: Pose2D): void;
  /** For a view of something past, which neither opens on the robot nor follows it. */
  ignoresRobot?: boolean;
}

function NoMap(): ReactNode {
  const fault = useRobotValue((robot) => robot.map.fault);
  const hint = useIsConnected()
    ? 'Start SLAM or a map server on the robot.'
    : 'Connect to see its map.';
  return (
    <Island style={styles.noMap}>
      <Text variant="strong" testID="map-empty" style={styles.centred}>
        {useNoMapWords()}
      </Text>
      <Text
        variant="secondary"
        tone={fault ? 'warning' : 'second'}
        testID={fault ? 'map-fault' : undefined}
        style={styles.centred}
      >
        {fault ?? hint}
      </Text>
    </Island>
  );
}

/** The live map of the robot in use, else the last one seen. Layers are its children. */
export function RobotMap({ onPose, ignoresRobot, ...canvas }: Props): ReactNode {
  const { profile, robot } = useSession();
  const { grid, isLoading } = useShownMap();
  const { estimate } = robot.localization;
  const place = ({ at, heading }: PoseDraft): void => {
    const from = poseOf(estimate.getState()) ?? at;
    const theta = heading ?? Math.atan2(at.y - from.y, at.x - from.x);
    onPose?.({ ...at, theta, frame: profile.mapFrame });
  };
  return (
    <View style={styles.fill}>
      <MapCanvas
        {...canvas}
        grid={grid}
        estimate={ignoresRobot ? undefined : estimate}
        onPose={onPose && place}
      />
      {!grid && !isLoading && (
        <View style={styles.middle}>
          <NoMap />
        </View>
      )}
      {!canvas.isFullScreen && (
        <View style={styles.notices}>
          <MapNotices isBrief />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  middle: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    // Above the middle, where the robot is drawn while there is no map.
    height: '50%',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: space.md,
    pointerEvents: 'none',
  },
  noMap: {
    flexDirection: 'column',
    maxWidth: size.dialog,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
  },
  centred: { textAlign: 'center' },
  notices: {
    position: 'absolute',
    top: space.xs,
    left: space.xs,
    right: space.xs,
    alignItems: 'flex-start',
    gap: space.xs,
    pointerEvents: 'none',
  },
});
