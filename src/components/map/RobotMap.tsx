import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Pose2D } from '@/lib/base/geometry/pose';
import type { PoseDraft } from '@/lib/map/view/mapTouches';
import { poseOf } from '@/lib/robot/localization/localization';
import { useShownMap } from '@/store/map';
import { useSession } from '@/store/session';
import { space } from '@/theme';

import { MapCanvas, type MapCanvasProps } from './MapCanvas';
import { MapNotices, NoMapNotice } from './MapNotices';

interface Props extends Omit<MapCanvasProps, 'grid' | 'estimate' | 'onPose'> {
  /** Arms the map. A press without a drag faces away from the robot, as it would on arriving. */
  onPose?(pose: Pose2D): void;
  /** For a view of something past, which neither opens on the robot nor follows it. */
  ignoresRobot?: boolean;
}

/** The live map of the robot in use, else the last one seen. Layers are its children. */
export function RobotMap({ onPose, ignoresRobot, ...canvas }: Props): ReactNode {
  const { profile, robot } = useSession();
  const { grid } = useShownMap();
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
      {!canvas.isFullScreen && (
        <View style={styles.notices}>
          <NoMapNotice isBrief />
          <MapNotices isBrief />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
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
